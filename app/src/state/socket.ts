import type { ClientEvents, ServerEvents } from '@stamp/core/contract/realtime'
import { createContext, use } from 'react'
import { io, type Socket } from 'socket.io-client'
import { probeServer } from './connection'
import { request, serverUrl } from './request'
import { wentStale } from './status'
import { store, watchStatus } from './store'

/** A burst of `changed` events causes one round of reads. */
const COALESCE_MS = 120
const TURNED_AWAY_RETRY_MS = 10_000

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

/** Keeps the socket open while the app is in the foreground, until the returned function is called. */
export function keepConnected(socket: AppSocket): () => void {
  let pending: ReturnType<typeof setTimeout> | undefined
  const markStale = (): void => {
    pending ??= setTimeout(() => {
      pending = undefined
      store.dispatch(wentStale())
    }, COALESCE_MS)
  }
  // The refusal says whether the session ended or the account was suspended, and ends it here.
  const askWhy = (): void => void request(store, { route: 'GET /me', input: {} })

  socket.on('connect', markStale)
  socket.on('changed', markStale)
  socket.on('signed-out', askWhy)
  socket.on('disconnect', (reason) => {
    if (reason !== 'io client disconnect') void probeServer()
  })
  // Socket.IO retries a lost connection by itself, but not one that the server turned away.
  let retry: ReturnType<typeof setTimeout> | undefined
  socket.on('connect_error', () => {
    if (socket.active) return
    askWhy()
    clearTimeout(retry)
    retry = setTimeout(() => socket.connect(), TURNED_AWAY_RETRY_MS)
  })
  socket.connect()
  const stopWatching = watchStatus(
    (status) => status.inForeground && status.online,
    (isWanted) => (isWanted ? socket.connect() : socket.disconnect()),
  )

  return () => {
    stopWatching()
    clearTimeout(pending)
    clearTimeout(retry)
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
