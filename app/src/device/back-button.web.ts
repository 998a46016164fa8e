/** A browser's back button belongs to its history. */
export function onBackButton(): () => void {
  return () => {}
}
