// Socket.IO events. A client connects with `auth: { token }` and is put in its own rooms, `party:{id}` among them.
import type { RefusalBody } from '../refusals/index'
import type { PushMessage } from './inbox'
import type { Grant } from './inventory'
import type { FeedEvent, ReactionInput } from './party'

export interface ServerEvents {
  /**
   * Something this client can read has changed; reading it again over REST shows what.
   * A socket is not told of a write that carried its id in the `Socket-Id` header.
   */
  changed: () => void
  /** A till has just given this player something. */
  granted: (grant: Grant) => void
  /** A gift or a sale that this user has asked to be told of. */
  push: (message: PushMessage) => void
  /** The session has ended or the account is suspended. The server then disconnects. */
  'signed-out': () => void
  'feed:new': (event: FeedEvent) => void
  'feed:reaction': (reaction: ReactionInput & { userId: string }) => void
}

export interface ClientEvents {
  /** The acknowledgement is optional, and carries null on success. */
  reaction: (reaction: ReactionInput, acknowledge: (refusal: RefusalBody | null) => void) => void
}
