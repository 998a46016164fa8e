import type { Role } from '@stamp/core/rules/account'
import type { PlayerState } from '@stamp/core/rules/player'
import { json, sql, type Sql } from '../db/sql'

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

export function savePlayer(player: Player): Sql {
  return sql`UPDATE users SET merchant_id = ${player.merchantId}, party_id = ${player.partyId},
    xp = ${player.xp}, silver = ${player.silver}, gold = ${player.gold}, time_zone = ${player.timeZone},
    streak = ${json(player.streak)}, power_ups = ${json(player.powerUps)}, counters = ${json(player.counters)}
    WHERE id = ${player.id}`
}
