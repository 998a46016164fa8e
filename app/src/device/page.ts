import type { Language, ThemeName } from '@stamp/core/rules/account'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { Appearance } from 'react-native'

export interface PageLook {
  theme: ThemeName
  background: string
  language: Language
}

/** Makes the system's own sheets, and what shows behind a transition, match the app. */
export function describePage({ theme, background }: PageLook): void {
  Appearance.setColorScheme(theme)
  void setBackgroundColorAsync(background)
}
