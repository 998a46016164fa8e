// In a browser the address bar holds the link until the navigator reads it.

export function watchLinks(): void {}

export function launchLink(): Promise<string | null> {
  return Promise.resolve(location.href)
}

/** Keeps one account's last page from opening for the next. */
export function forgetLink(): void {
  history.replaceState(null, '', '/')
}
