import { setStringAsync } from 'expo-clipboard'

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (typeof navigator.share !== 'function') {
    await setStringAsync(text)
    return 'copied'
  }
  // Closing the sheet rejects, and is no failure.
  await navigator.share({ text }).catch(() => undefined)
  return 'shared'
}
