import { addNetworkStateListener } from 'expo-network'
import { AppState } from 'react-native'
import { request } from './request'
import { serverReached, statusChanged, wentStale } from './status'
import { store, watchStatus } from './store'

const PROBE_DELAY_MS = { first: 1000, longest: 15_000 }

/** Any answer marks the app online; no answer marks it offline. */
export async function probeServer(): Promise<void> {
  await request(store, { route: 'GET /config', input: {} })
}

let backoff = { delayMs: PROBE_DELAY_MS.first, since: 0 }

/** Probes until the returned function is called. The backoff outlasts a connection that is lost again at once. */
function keepProbing(): () => void {
  let timer: ReturnType<typeof setTimeout>
  const wait = (delayMs: number): void => {
    timer = setTimeout(() => {
      backoff = { delayMs: Math.min(delayMs * 2, PROBE_DELAY_MS.longest), since: Date.now() }
      void probeServer()
      wait(backoff.delayMs)
    }, delayMs)
  }
  wait(Date.now() - backoff.since < PROBE_DELAY_MS.longest ? backoff.delayMs : PROBE_DELAY_MS.first)
  return () => clearTimeout(timer)
}

/** Follows the network and the foreground for as long as the app runs. */
export function watchConnection(): void {
  addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) store.dispatch(serverReached(false))
    else void probeServer()
  })

  AppState.addEventListener('change', (state) =>
    store.dispatch(statusChanged({ inForeground: state !== 'background' })),
  )
  watchStatus(
    (status) => status.inForeground,
    (inForeground) => inForeground && store.dispatch(wentStale()),
  )

  let stopProbing: (() => void) | undefined
  watchStatus(
    (status) => !status.online && status.inForeground,
    (isWaiting) => {
      stopProbing?.()
      stopProbing = isWaiting ? keepProbing() : undefined
    },
  )
}
