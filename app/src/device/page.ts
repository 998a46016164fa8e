import { setBackgroundColorAsync } from 'expo-system-ui'

/** Tells the system what lies behind the app, which shows during transitions and overscroll. */
export function describePage(page: { background: string; language: string }): void {
  void setBackgroundColorAsync(page.background)
}
