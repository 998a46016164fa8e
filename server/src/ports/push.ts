import type { PushMessage } from '@stamp/core/contract/inbox'
import type { Logger } from 'pino'

/** Reaches a user whose app is closed. An open app gets the same message over its socket. */
export type Push = (userId: string, message: PushMessage) => Promise<void>

/** The local version, for a server with no push service. */
export function loggedPush(log: Logger): Push {
  return (userId, { kind }) => {
    log.debug({ userId, kind }, 'push')
    return Promise.resolve()
  }
}
