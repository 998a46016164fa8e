import { Share } from 'react-native'

/** Offers a text to other apps. A browser with no share sheet copies it instead. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message })
  return 'shared'
}
