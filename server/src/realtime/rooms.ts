import type { ClientEvents, ServerEvents } from '@stamp/core/contract/realtime'
import type { Server, Socket } from 'socket.io'

export const userRoom = (userId: string): string => `user:${userId}`
export const sessionRoom = (tokenHash: string): string => `session:${tokenHash}`
export const deviceRoom = (deviceId: string): string => `device:${deviceId}`
/** A merchant's owner and its paired devices. */
export const merchantRoom = (merchantId: string): string => `merchant:${merchantId}`

type Message = {
  [Event in keyof ServerEvents]: [Event, ...Parameters<ServerEvents[Event]>]
}[keyof ServerEvents]

interface News {
  rooms: string[]
  /** Only for the sockets that are also in one of these rooms. */
  audience?: string[]
  leftOut?: string
  message: Message
}

export type SocketServer = Server<ClientEvents, ServerEvents, { news: (news: News[]) => void }>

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
  private readonly unrelayed: News[] = []
  private timer: NodeJS.Timeout | undefined

  constructor(
    readonly io: SocketServer,
    private readonly mayHavePeers = false,
  ) {
    io.on('news', (news) => news.forEach((item) => this.deliver(item)))
  }

  /**
   * Gathered into one broadcast, so a busy server sends ten a second rather than one for each write.
   * The writer reads again on its reply, so it is left out, but never from another's change to the same room.
   */
  changed(room: string, origin?: Origin): void {
    const leftOut = origin?.rooms.includes(room) ? origin.socketId : undefined
    this.changedRooms.set(leftOut, (this.changedRooms.get(leftOut) ?? new Set<string>()).add(room))
    this.timer ??= setTimeout(() => this.broadcast(), GATHER_MS)
  }

  /** Reaches this server's sockets at once, and other servers with the next broadcast: a relay costs a commit. */
  tell(news: News): void {
    this.deliver(news)
    if (!this.mayHavePeers) return
    this.unrelayed.push(news)
    this.timer ??= setTimeout(() => this.broadcast(), GATHER_MS)
  }

  signOut(room: string): void {
    this.io.to(room).emit('signed-out')
  }

  broadcast(): void {
    for (const [leftOut, rooms] of this.changedRooms)
      this.tell({ rooms: [...rooms], leftOut, message: ['changed'] })
    this.changedRooms.clear()
    clearTimeout(this.timer)
    this.timer = undefined
    if (this.unrelayed.length > 0) this.io.serverSideEmit('news', this.unrelayed.splice(0))
  }

  private deliver({ rooms, audience, leftOut, message }: News): void {
    const { adapter, sockets } = this.io.sockets
    for (const id of new Set(rooms.flatMap((room) => [...(adapter.rooms.get(room) ?? [])]))) {
      const socket: Socket | undefined = sockets.get(id)
      if (!socket || id === leftOut) continue
      const [event, ...body] = message
      if (audience?.some((room) => socket.rooms.has(room)) ?? true) socket.emit(event, ...body)
    }
  }
}
