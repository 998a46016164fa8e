import type { PageLook } from './page'
import './page.css'

/** Makes the browser's scroll bars and margins match the app, and says which language to read it in. */
export function describePage({ theme, background, language }: PageLook): void {
  document.documentElement.lang = language
  document.documentElement.style.colorScheme = theme
  document.body.style.backgroundColor = background
}
