import type { BalanceEntry } from '@stamp/core/contract/profile'
import { rankForXp } from '@stamp/core/rules/ranks'
import { streakAt } from '@stamp/core/rules/streak'
import { z } from 'zod'
import { PLAYER_COLUMNS, type Player } from '../../command/player'
import { readCursor, toPage } from '../../db/paging'
import { NO_SQL, sql } from '../../db/sql'
import { notBlocked } from '../../db/visibility'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'

export const readPlayer: Handler<'GET /players/:id'> = async ({ db, caller, input, now }) => {
  const player = await db.row<Player & { createdAt: string }>(sql`
    SELECT ${PLAYER_COLUMNS}, created_at FROM users
    WHERE id = ${input.id} AND status = 'active' AND ${notBlocked(caller.userId, input.id)}`)
  if (!player) refuse('not-found')
  return {
    ...player,
    rankIndex: rankForXp(player.xp),
    streakDays: streakAt(player, now),
    bestStreak: player.streak.best,
  }
}

export const readHistory: Handler<'GET /me/history'> = async ({ db, caller, input }) => {
  const before = readCursor(input.cursor, z.int())
  const rows = await db.rows<BalanceEntry>(sql`
    SELECT l.id::text AS id, l.at, l.amount, l.reason FROM ledger l
    WHERE l.user_id = ${caller.userId} AND l.asset = ${input.balance} AND l.asset <> 'item'
      ${before === undefined ? NO_SQL : sql`AND l.id < ${before}`}
    ORDER BY l.id DESC LIMIT ${input.limit + 1}`)
  return toPage(rows, input.limit, (row) => Number(row.id))
}
