// A browser has no keychain; its storage is private to the server's origin.
import AsyncStorage from '@react-native-async-storage/async-storage'

export function readSecret(name: string): Promise<string | null> {
  return AsyncStorage.getItem(name)
}

export function writeSecret(name: string, value: string | null): Promise<void> {
  return value === null ? AsyncStorage.removeItem(name) : AsyncStorage.setItem(name, value)
}
