import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { createAdapter } from '@socket.io/postgres-adapter'
import type { Route } from '@stamp/core/contract/route'
import { LIMITS } from '@stamp/core/rules/limits'
import { Server } from 'socket.io'
import { startHousekeeping } from './housekeeping'
import { createApp } from './http/app'
import { authenticator } from './http/callers'
import type { Services } from './http/feature'
import { httpServerFor } from './http/server'
import { Realtime, type SocketServer } from './realtime/rooms'
import { acceptSockets } from './realtime/sockets'
import { listenHost } from './settings'
import { SetupError } from './setup-error'

/** How long requests under way may take to finish once the server is told to stop. */
const DRAIN_MS = 5000

export interface ServeOptions extends Omit<Services, 'realtime' | 'authenticate'> {
  routes: Record<string, Route>
  webDir?: string
}

export interface RunningServer {
  url: string
  services: Services
  /** Finishes the requests under way, then closes the sockets and the database. */
  close(): Promise<void>
}

export async function serve({ routes, webDir, ...parts }: ServeOptions): Promise<RunningServer> {
  const { db, log, settings } = parts
  // WebSocket only: long polling would need a load balancer with sticky sessions.
  const io: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBytes,
  })
  if (db.pool)
    io.adapter(createAdapter(db.pool, { errorHandler: (err) => log.warn({ err }, 'socket relay') }))
  const services: Services = {
    ...parts,
    realtime: new Realtime(io, db.pool !== undefined),
    authenticate: authenticator(db, parts.ports.clock),
  }
  const http = httpServerFor(createApp(services, routes, webDir))
  io.attach(http)
  acceptSockets(services)
  const stopHousekeeping = startHousekeeping(services)

  const close = async (): Promise<void> => {
    const drained = http.listening && once(http.close(), 'close')
    const sweeper = setInterval(() => http.closeIdleConnections(), 50)
    const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS)
    io.engine.close()
    await Promise.all([drained, stopHousekeeping()])
    clearInterval(sweeper)
    clearTimeout(deadline)
    services.realtime.broadcast()
    await io.close()
    await db.close()
  }

  const host = listenHost(settings)
  try {
    await once(http.listen(settings.PORT, host), 'listening')
  } catch (error) {
    await close()
    throw new SetupError(`Cannot listen on ${host}:${settings.PORT}. Set PORT or HOST. (${String(error)})`)
  }
  const shownHost =
    host === '0.0.0.0' || host === '::' ? 'localhost' : host.includes(':') ? `[${host}]` : host
  return { url: `http://${shownHost}:${(http.address() as AddressInfo).port}`, services, close }
}
