import type { PushMessage } from '@stamp/core/contract/inbox'

export type Message = PushMessage | { kind: 'test' }

/** What a push service has to provide. */
export interface Push {
  /** Resolves to whether messages will arrive. */
  register: () => Promise<boolean>
  /** Returns the way to stop listening. */
  onMessage: (listener: (message: Message) => void) => () => void
}

const listeners = new Set<(message: Message) => void>()

/** The local version. It reaches only a running app, with whatever `raisePush` is given. */
export const push: Push = {
  register: () => Promise.resolve(true),
  onMessage(listener) {
    listeners.add(listener)
    return () => void listeners.delete(listener)
  },
}

export function raisePush(message: Message): void {
  console.info('push', message.kind)
  listeners.forEach((listener) => listener(message))
}
