import { AIRDROP } from '@stamp/core/rules/airdrops'
import { DAY_MS, laterBy } from '@stamp/core/rules/dates'
import { insertRow, sql, type Sql } from '../../db/sql'
import { merchantVisibleTo } from '../../db/visibility'
import { issueItems } from '../../economy/issue'
import { holds, requireNotHeld } from '../../economy/items'
import { takeReserved } from '../../economy/reservations'
import { lockTemplate } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { merchantRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'
import { hasVisited } from '../analytics/visitors'
import { readCurrent, SELECT_AIRDROPS, type AirdropRow } from './read'

function sentTo(userId: string, now: Date): Sql {
  const recently = laterBy(now, -AIRDROP.recentVisitDays * DAY_MS)
  const since = sql`CASE a.partner_visitors WHEN 'recent' THEN ${recently}::timestamptz ELSE '-infinity' END`
  return sql`a.state = 'sent' AND m.owner_user_id <> ${userId} AND ${merchantVisibleTo(userId)}
    AND (a.audience = 'all' OR (SELECT ${merchantVisibleTo(userId)} AND ${hasVisited(userId, sql`m.id`, since)}
      FROM merchants m WHERE m.id = a.partner_merchant_id))`
}

function claimOf(userId: string, airdropId: string | Sql): Sql {
  return sql`SELECT FROM airdrop_claims WHERE user_id = ${userId} AND airdrop_id = ${airdropId}`
}

/** True for the rows of `SELECT_AIRDROPS` that still have a unit which this user can take. */
function claimableBy(userId: string, now: Date): Sql {
  return sql`${sentTo(userId, now)} AND r.units > 0 AND NOT EXISTS (${claimOf(userId, sql`a.id`)})
    AND NOT (t.type IN ('badge', 'gacha') AND ${holds(userId, sql`t.id`, now)})`
}

export const listOpenAirdrops: Handler<'GET /airdrops'> = ({ db, caller, input, now }) =>
  readCurrent(db, claimableBy(caller.userId, now), input, now)

export const claimAirdrop: Handler<'POST /airdrops/:id/claim'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const [player, airdrop, claim] = await Promise.all([
      tx.lockPlayer(caller.userId),
      tx.row<AirdropRow>(
        sql`${SELECT_AIRDROPS} WHERE a.id = ${input.id} AND ${sentTo(caller.userId, tx.now)}`,
      ),
      tx.row(claimOf(caller.userId, input.id)),
    ])
    if (!airdrop?.reservationId) refuse('not-found')
    if (claim) refuse('airdrop-claimed')
    const template = await lockTemplate(tx, airdrop.templateId)
    if (template.retiredAt || Date.parse(airdrop.endsAt) <= tx.now.getTime()) refuse('airdrop-ended')
    await requireNotHeld(tx, player, template)
    if (!(await takeReserved(tx, template, airdrop.reservationId))) refuse('sold-out')
    tx.write(insertRow('airdrop_claims', { userId: player.id, airdropId: airdrop.id }))
    const [item] = issueItems(tx, player, template, { source: 'airdrop' })
    tx.changed(merchantRoom(airdrop.merchantId))
    return { item: item ?? refuse('sold-out'), progress: await tx.settle() }
  })
