import type { ReactElement } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { KeyboardRoot } from './src/device/keyboard'
import { Shell } from './src/navigation/Shell'
import { store } from './src/state/store'

export function App(): ReactElement {
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <KeyboardRoot>
          <Shell />
        </KeyboardRoot>
      </SafeAreaProvider>
    </Provider>
  )
}
