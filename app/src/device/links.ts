import { Linking } from 'react-native'

// A link that arrives while nobody is signed in waits here for the navigator.
let waitingLink: Promise<string | null> = Promise.resolve(null)

export function watchLinks(): void {
  waitingLink = Linking.getInitialURL()
  Linking.addEventListener('url', ({ url }) => {
    waitingLink = Promise.resolve(url)
  })
}

export function launchLink(): Promise<string | null> {
  return waitingLink
}

/** Keeps one account's last link from opening for the next. */
export function forgetLink(): void {
  waitingLink = Promise.resolve(null)
}
