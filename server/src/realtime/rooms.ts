import type { ClientEvents, ServerEvents } from '@stamp/core/contract/realtime'
import type { Server } from 'socket.io'

export const userRoom = (userId: string): string => `user:${userId}`
export const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`
export const deviceRoom = (deviceId: string): string => `device:${deviceId}`
/** A merchant's owner and its paired devices. */
export const merchantRoom = (merchantId: string): string => `merchant:${merchantId}`

export type SocketServer = Server<ClientEvents, ServerEvents>

/** The socket of the app that sent a write, and the rooms that its caller is in. */
export interface Origin {
  socketId: string
  rooms: string[]
}

const GATHER_MS = 100

/** Reaches sockets on every server that shares the database. */
export class Realtime {
  /** By the socket to leave out, if any. */
  private readonly changedRooms = new Map<string | undefined, Set<string>>()
  private timer: NodeJS.Timeout | undefined

  constructor(readonly io: SocketServer) {}

  /**
   * Gathered into one broadcast, so a busy server sends ten a second rather than one for each write.
   * The writer reads again on its reply, so it is left out, but never from another's change to the same room.
   */
  changed(room: string, origin?: Origin): void {
    const leftOut = origin?.rooms.includes(room) ? origin.socketId : undefined
    this.changedRooms.set(leftOut, (this.changedRooms.get(leftOut) ?? new Set<string>()).add(room))
    this.timer ??= setTimeout(() => this.broadcast(), GATHER_MS)
  }

  signOut(room: string): void {
    this.io.to(room).emit('signed-out')
  }

  broadcast(): void {
    clearTimeout(this.timer)
    this.timer = undefined
    for (const [leftOut, rooms] of this.changedRooms)
      this.io
        .to([...rooms])
        .except(leftOut ?? [])
        .emit('changed')
    this.changedRooms.clear()
  }
}
