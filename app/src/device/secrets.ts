import * as SecureStore from 'expo-secure-store'

export function readSecret(name: string): Promise<string | null> {
  return SecureStore.getItemAsync(name)
}

export function writeSecret(name: string, value: string | null): Promise<void> {
  return value === null ? SecureStore.deleteItemAsync(name) : SecureStore.setItemAsync(name, value)
}
