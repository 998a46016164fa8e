import type { ClientEvents, ServerEvents } from '@stamp/core/contract/realtime'
import { createContext, use } from 'react'
import { io, type Socket } from 'socket.io-client'
import { probeServer } from './connection'
import { request, serverUrl } from './request'
import { statusChanged, wentStale, type Status } from './status'
import { currentStatus, store, watchStatus } from './store'

/** The first `changed` is acted on at once, and any that follow it this closely in one more round of reads. */
const COALESCE_MS = 250
const TURNED_AWAY_RETRY_MS = 10_000
/** One dropped request is no reason to close a working socket and miss what it brings. */
const OFFLINE_GRACE_MS = 3000

export type AppSocket = Socket<ServerEvents, ClientEvents>

export function createSocket(token: string): AppSocket {
  return io(serverUrl('/'), {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: 1000,
    reconnectionDelayMax: 30_000,
  })
}

function wishOf({ inForeground, online }: Status): 'open' | 'closed' | 'in-doubt' {
  if (!inForeground) return 'closed'
  return online ? 'open' : 'in-doubt'
}

/** Keeps the socket open while the app is in the foreground, until the returned function is called. */
export function keepConnected(socket: AppSocket): () => void {
  let pending: ReturnType<typeof setTimeout> | undefined
  let hasHeardMore = false
  const markStale = (): void => {
    hasHeardMore = pending !== undefined
    if (hasHeardMore) return
    pending = setTimeout(() => {
      pending = undefined
      if (hasHeardMore) markStale()
    }, COALESCE_MS)
    store.dispatch(wentStale())
  }
  // The refusal says whether the session ended or the account was suspended, and ends it here.
  const askWhy = (): void => void request(store, { route: 'GET /me', input: {} })

  socket.on('connect', () => {
    store.dispatch(statusChanged({ socketId: socket.id }))
    markStale()
  })
  socket.on('changed', markStale)
  socket.on('signed-out', askWhy)

  // One change waits at a time, so that a late retry never reopens a socket that was closed on purpose.
  let next: ReturnType<typeof setTimeout> | undefined
  const after = (delayMs: number, change: 'connect' | 'disconnect'): void => {
    clearTimeout(next)
    next = setTimeout(() => socket[change](), delayMs)
  }
  // Socket.IO retries a lost connection by itself, but not one that the server refused or closed.
  const turnedAway = (): void => {
    askWhy()
    if (wishOf(currentStatus()) === 'open') after(TURNED_AWAY_RETRY_MS, 'connect')
  }
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') turnedAway()
    else if (reason !== 'io client disconnect') void probeServer()
  })
  socket.on('connect_error', () => {
    if (!socket.active) turnedAway()
  })
  socket.connect()
  const stopWatching = watchStatus(wishOf, (wish) => {
    clearTimeout(next)
    if (wish === 'open') socket.connect()
    else if (wish === 'closed') socket.disconnect()
    else after(OFFLINE_GRACE_MS, 'disconnect')
  })

  return () => {
    stopWatching()
    clearTimeout(pending)
    clearTimeout(next)
    socket.removeAllListeners().disconnect()
  }
}

export const SocketContext = createContext<AppSocket | null>(null)

/** The session's socket. It reconnects by itself, and every read is refreshed when it does. */
export function useSocket(): AppSocket {
  const socket = use(SocketContext)
  if (!socket) throw new Error('useSocket needs a session')
  return socket
}
