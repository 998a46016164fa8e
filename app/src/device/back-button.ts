import { BackHandler } from 'react-native'

/** Takes over Android's back button until the returned function is called. */
export function onBackButton(goBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    goBack()
    return true
  })
  return () => subscription.remove()
}
