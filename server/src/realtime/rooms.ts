import type { ClientEvents, ServerEvents } from '@stamp/core/contract/realtime'
import type { Server } from 'socket.io'

export const userRoom = (userId: string): string => `user:${userId}`
export const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`
export const deviceRoom = (deviceId: string): string => `device:${deviceId}`
/** A merchant's owner and its paired devices. */
export const merchantRoom = (merchantId: string): string => `merchant:${merchantId}`

export type SocketServer = Server<ClientEvents, ServerEvents>

const GATHER_MS = 100

/** Reaches sockets on every server that shares the database. */
export class Realtime {
  private readonly changedRooms = new Set<string>()
  private timer: NodeJS.Timeout | undefined

  constructor(readonly io: SocketServer) {}

  /** Gathered into one broadcast, so a busy server sends ten a second rather than one for each write. */
  changed(room: string): void {
    this.changedRooms.add(room)
    this.timer ??= setTimeout(() => this.broadcast(), GATHER_MS)
  }

  signOut(room: string): void {
    this.io.to(room).emit('signed-out')
  }

  broadcast(): void {
    clearTimeout(this.timer)
    this.timer = undefined
    if (this.changedRooms.size > 0) this.io.to([...this.changedRooms]).emit('changed')
    this.changedRooms.clear()
  }
}
