import { reactionInput } from '@stamp/core/contract/party'
import type { RefusalBody } from '@stamp/core/refusals/index'
import { RateLimiterMemory } from 'rate-limiter-flexible'
import { runCommand } from '../../command/run'
import { sql } from '../../db/sql'
import type { UserCaller } from '../../http/callers'
import { invalidInput, toRefusal } from '../../http/failures'
import type { AppSocket, Services } from '../../http/feature'
import { refuse } from '../../refusal'
import { react } from './feed'
import { partyIdOf, partyRoom } from './members'

export const REACTION_LIMIT = { tries: 20, perSeconds: 10 } as const

/** Counted in memory, so that a flood never reaches the database. */
const reactionsSent = new RateLimiterMemory({
  points: REACTION_LIMIT.tries,
  duration: REACTION_LIMIT.perSeconds,
})

async function takeReaction(services: Services, userId: string, message: unknown): Promise<void> {
  const usage = await reactionsSent.penalty(userId)
  if (usage.consumedPoints > REACTION_LIMIT.tries) {
    refuse('too-many-requests', { seconds: Math.ceil(usage.msBeforeNext / 1000) })
  }
  const parsed = reactionInput.safeParse(message)
  if (!parsed.success) throw invalidInput(parsed.error)
  await runCommand(services, (tx) => react(tx, userId, parsed.data), { callerId: userId })
}

/** The server, never the client, decides which party's room a socket is in. */
export function servePartySocket(socket: AppSocket, { userId }: UserCaller, services: Services): void {
  const { db, log } = services
  db.row<{ partyId: string | null }>(sql`SELECT ${partyIdOf(userId)} AS party_id`)
    .then((row) => (row?.partyId && socket.connected ? socket.join(partyRoom(row.partyId)) : undefined))
    .catch((err: unknown) => {
      log.warn({ err }, "a socket could not join its party's room")
      // Closing the transport makes the client reconnect.
      socket.conn.close()
    })

  socket.on('reaction', (message: unknown, acknowledge: unknown) => {
    const answer = (refusal: RefusalBody | null): void => {
      if (typeof acknowledge === 'function') acknowledge(refusal)
    }
    takeReaction(services, userId, message).then(
      () => answer(null),
      (error: unknown) => answer(toRefusal(error, log).body),
    )
  })
}
