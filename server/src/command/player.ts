import type { Role } from '@stamp/core/rules/account'
import type { PlayerState } from '@stamp/core/rules/player'
import { bulkRead, type BulkWrite } from '../db/bulk'
import type { Transaction } from '../db/database'
import { sql, type Sql } from '../db/sql'

/**
 * A locked user. Change `streak`, `powerUps`, `counters` and `timeZone` in place, and balances through the
 * economy; the command saves the row once, at its end.
 */
export interface Player extends PlayerState {
  readonly id: string
  readonly handle: string
  readonly roles: Role[]
  readonly status: 'active' | 'suspended'
  merchantId: string | null
  partyId: string | null
}

export const PLAYER_COLUMNS = sql`id, handle, roles, status, merchant_id, party_id,
  xp, silver, gold, time_zone, streak, power_ups, counters`

export function lockedPlayer(id: string | Sql): Sql {
  return sql`SELECT ${PLAYER_COLUMNS} FROM users WHERE id = ${id} AND status <> 'deleted' FOR NO KEY UPDATE`
}

export const LOCKED_PLAYERS = bulkRead(['user_id'], lockedPlayer(sql`question.user_id`))

/** The list of ids keeps PostgreSQL to the index, where it would scan a small table for the join alone. */
const SAVED_PLAYERS: BulkWrite = {
  statement: (rows) => sql`
    WITH saved AS (SELECT * FROM json_populate_recordset(NULL::users, ${rows}))
    UPDATE users u SET merchant_id = s.merchant_id, party_id = s.party_id, xp = s.xp, silver = s.silver, gold = s.gold,
      time_zone = s.time_zone, streak = s.streak, power_ups = s.power_ups, counters = s.counters
    FROM saved s WHERE u.id = s.id AND u.id = ANY(ARRAY(SELECT id FROM saved))`,
}

export function savePlayer(tx: Transaction, player: Player): void {
  const { id, xp, silver, gold, streak, counters } = player
  tx.writeRow(SAVED_PLAYERS, {
    id,
    merchant_id: player.merchantId,
    party_id: player.partyId,
    xp,
    silver,
    gold,
    time_zone: player.timeZone,
    streak,
    power_ups: player.powerUps,
    counters,
  })
}
