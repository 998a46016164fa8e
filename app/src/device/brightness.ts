import * as Brightness from 'expo-brightness'
import { Platform } from 'react-native'

/** Turns the screen fully up, and resolves to a function that puts it back. */
export async function brighten(): Promise<() => Promise<void>> {
  const before = await Brightness.getBrightnessAsync()
  await Brightness.setBrightnessAsync(1)
  // Setting a level on Android would keep automatic brightness switched off.
  return Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync
    : () => Brightness.setBrightnessAsync(before)
}
