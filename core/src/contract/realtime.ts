// Socket.IO events. A client connects with `auth: { token }` and is put in its own rooms.
import type { Grant } from './inventory'

export interface ServerEvents {
  /** Something this client can read has changed; reading it again over REST shows what. */
  changed: () => void
  /** A till has just given this player something. */
  granted: (grant: Grant) => void
  /** The session has ended or the account is suspended. The server then disconnects. */
  'signed-out': () => void
}

export type ClientEvents = Record<never, never>
