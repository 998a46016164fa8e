import type { Logger } from 'pino'

export interface PushMessage {
  kind: string
}

export type Push = (userId: string, message: PushMessage) => Promise<void>

export function loggedPush(log: Logger): Push {
  return (userId, { kind }) => {
    log.debug({ userId, kind }, 'push')
    return Promise.resolve()
  }
}
