import { EventEmitter } from 'node:events'
import type { ReactionInput } from '@stamp/core/contract/party'
import type { AppSocket } from '../../src/state/socket'

/** The stand-in for Socket.IO: a local emitter with the same event names. It echoes a reaction as the server does. */
export function localFeed(userId: string) {
  const emitter = new EventEmitter()
  emitter.on('reaction', (reaction: ReactionInput) => emitter.emit('feed:reaction', { ...reaction, userId }))
  const emitWithAck = async (name: string, message: unknown) => (emitter.emit(name, message), null)
  Object.assign(emitter, { connected: true, timeout: () => ({ emitWithAck }) })
  return { emitter, socket: emitter as unknown as AppSocket }
}
