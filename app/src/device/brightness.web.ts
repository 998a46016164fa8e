/** A page cannot change the screen's brightness. */
export function brighten(): Promise<() => Promise<void>> {
  return Promise.resolve(() => Promise.resolve())
}
