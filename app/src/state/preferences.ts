import AsyncStorage from '@react-native-async-storage/async-storage'
import { LANGUAGES, THEMES } from '@stamp/core/rules/account'
import { getLocales } from 'expo-localization'
import { applyLanguage } from '../i18n'
import { parseSaved } from './shape'
import { statusChanged, type Preferences } from './status'
import { currentStatus, store, useStatus } from './store'

const STORAGE_KEY = 'preferences'

function apply(preferences: Preferences): void {
  applyLanguage(preferences.language)
  store.dispatch(statusChanged({ preferences }))
}

export async function restorePreferences(): Promise<void> {
  const text = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null)
  const saved = parseSaved<Preferences>(text, { theme: 'string', language: 'string' })
  const wanted = saved?.language ?? getLocales()[0]?.languageCode
  apply({
    theme: THEMES.find((theme) => theme === saved?.theme) ?? 'dark',
    language: LANGUAGES.find((language) => language === wanted) ?? 'en',
  })
}

/** Takes effect at once and is kept on the phone, where the splash can read it. */
export function setPreferences(change: Partial<Preferences>): void {
  const preferences = { ...currentStatus().preferences, ...change }
  apply(preferences)
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences))
}

export function usePreferences(): Preferences {
  return useStatus((status) => status.preferences)
}
