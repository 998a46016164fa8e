import type { Command } from '../command/command'
import type { Player } from '../command/player'
import { sql, type Sql } from '../db/sql'
import { refuse } from '../refusal'
import { setItemState, type Item } from './items'
import type { Cause } from './ledger'

function spendableStamps(userId: string | Sql, merchantId: string | Sql, now: Date): Sql {
  return sql`items stamp WHERE stamp.owner_id = ${userId} AND stamp.merchant_id = ${merchantId}
    AND stamp.type = 'stamp' AND stamp.state = 'owned' AND (stamp.expires_at IS NULL OR stamp.expires_at > ${now})`
}

/** An expression for a user's stamps at a merchant: unlisted and unexpired. Each is an id or a column. */
export function stampBalance(userId: string | Sql, merchantId: string | Sql, now: Date): Sql {
  return sql`(SELECT count(*) FROM ${spendableStamps(userId, merchantId, now)})`
}

/** Spends the oldest first. */
export async function spendStamps(
  tx: Command,
  player: Player,
  merchantId: string,
  count: number,
  cause: Cause,
): Promise<void> {
  const stamps = await tx.rows<Item>(
    sql`SELECT * FROM ${spendableStamps(player.id, merchantId, tx.now)} ORDER BY acquired_at, id LIMIT ${count}`,
  )
  if (stamps.length < count) refuse('not-enough-stamps', { missing: count - stamps.length })
  setItemState(tx, stamps, 'used', cause)
}
