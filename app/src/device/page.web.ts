/** Tells the browser what lies behind the app, and which language to read it in. */
export function describePage(page: { background: string; language: string }): void {
  document.documentElement.lang = page.language
  document.body.style.backgroundColor = page.background
}
