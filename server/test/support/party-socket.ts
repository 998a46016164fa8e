import { io } from 'socket.io-client'
import { expect, onTestFinished } from 'vitest'
import type { Person } from '../../src/stand-in/client'
import type { World } from './world'

/** A person's socket on this server, with the feed events that it has heard. */
export async function listen(world: World, person: Person) {
  const socket = io(world.url, { auth: { token: person.token }, transports: ['websocket'], forceNew: true })
  onTestFinished(() => void socket.disconnect())
  const heard: Record<string, unknown>[] = []
  for (const name of ['feed:new', 'feed:reaction']) socket.on(name, (body) => heard.push({ name, ...body }))
  await new Promise<void>((resolve) => socket.once('connect', resolve))
  const served = world.server.services.realtime.io.sockets.sockets.get(socket.id ?? '')

  const inRoom = (partyId: string) => expect.poll(() => served?.rooms.has(`party:${partyId}`)).toBe(true)
  const hears = (count: number) => expect.poll(() => heard.length).toBeGreaterThanOrEqual(count)
  /** A socket delivers in order, so after this round trip nothing sent earlier is still on its way. */
  const drained = async () => {
    await socket.emitWithAck('reaction', null)
    return heard
  }
  return { socket, served, heard, inRoom, hears, drained }
}
