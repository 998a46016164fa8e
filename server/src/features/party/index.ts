import { laterBy } from '@stamp/core/rules/dates'
import { PARTY } from '@stamp/core/rules/party'
import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import { postToFeed, react, readFeed } from './feed'
import { gift, recipients } from './gifts'
import { create, handOver, join, leaveParty, readParty } from './members'
import { REACTION_LIMIT, servePartySocket } from './socket'

export const party: Feature = {
  handlers: {
    'POST /parties': create,
    'POST /parties/join': join,
    'GET /party': async ({ db, caller }) => ({ party: await readParty(db, caller.userId) }),
    'POST /party/leave': ({ command, caller }) =>
      command(async (tx) => {
        await leaveParty(tx, await tx.lockPlayer(caller.userId))
        return {}
      }),
    'POST /party/hand-over': handOver,
    'GET /party/feed': readFeed,
    'POST /party/reactions': ({ command, caller, input }) =>
      command(async (tx) => {
        await react(tx, caller.userId, input)
        return {}
      }),
    'GET /items/:id/recipients': recipients,
    'POST /items/:id/gift': gift,
  },
  rateLimits: {
    'POST /parties/join': { by: 'caller', tries: 10, perSeconds: 600, onlyFailures: ['invite-unknown'] },
    'POST /party/reactions': { by: 'caller', ...REACTION_LIMIT },
  },
  constraints: { parties_code_unique: 'retry' },
  onActivity: postToFeed,
  onSocket: servePartySocket,
  async onAccountDeleted(tx, player) {
    tx.write(sql`DELETE FROM feed_events WHERE user_id = ${player.id}`)
    if (player.partyId) await leaveParty(tx, player)
  },
  async sweep({ db }, now) {
    await db.rows(sql`DELETE FROM feed_events WHERE at < ${laterBy(now, -PARTY.feedKeptMs)}`)
  },
  audit: {
    "A player's party differs from their membership": sql`
      SELECT u.id FROM users u LEFT JOIN party_members p ON p.user_id = u.id
      WHERE u.party_id IS DISTINCT FROM p.party_id`,
    'A party is over its size, or its owner is not a member': sql`
      SELECT party.id FROM parties party LEFT JOIN party_members p ON p.party_id = party.id
      GROUP BY party.id
      HAVING count(p.user_id) > ${PARTY.maxMembers} OR bool_or(p.user_id = party.owner_id) IS NOT TRUE`,
  },
}
