import type { Quest } from '@stamp/core/contract/quests'
import type { Step } from '@stamp/core/rules/quests'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import type { Reader } from '../../db/database'
import { sql, type Sql } from '../../db/sql'
import { merchantVisibleTo } from '../../db/visibility'
import { release } from '../../economy/reservations'

/** A player's place in one quest, with what the rules need of the quest itself. */
export interface Progress {
  questId: string
  merchantId: string
  title: string
  steps: Step[]
  stepCounts: number[]
  state: Exclude<Quest['state'], 'available'>
  reservationId: string | null
  heldUntil: string | null
  acceptedAt: string
  claimedAt: string | null
  endsAt: string | null
  /** The quest is over for this player: by its date, or because the shop is closed or blocked. */
  ended: boolean
}

/** True while the quest aliased `q` runs. Written to match the `quests_running` index. */
export function isRunning(now: Date): Sql {
  return sql`coalesce(q.ends_at, 'infinity') > ${now}`
}

/** `which` is a condition on `p`. */
export function readProgress(db: Reader, userId: string, now: Date, which: Sql): Promise<Progress[]> {
  return db.rows(sql`
    SELECT p.quest_id, p.merchant_id, p.step_counts, p.state, p.reservation_id, p.held_until, p.accepted_at, p.claimed_at,
      q.title, q.steps, q.ends_at, NOT (${isRunning(now)} AND ${merchantVisibleTo(userId)}) AS ended
    FROM quest_progress p JOIN quests q ON q.id = p.quest_id JOIN merchants m ON m.id = q.merchant_id
    WHERE p.user_id = ${userId} AND ${which}`)
}

export const UNCLAIMED = sql`p.claimed_at IS NULL`

/** A quest that ended unfinished frees its slot. A finished one keeps it until it is claimed. */
export function usesSlot({ state, ended }: Pick<Quest, 'state' | 'ended'>): boolean {
  return state === 'completed' || (state === 'active' && !ended)
}

/** The player's row counts their unclaimed quests by merchant, so that activity elsewhere needs no read. */
export function questsAt(player: Player, merchantId: string): number {
  return player.counters.quests?.[merchantId] ?? 0
}

export function countQuestAt(player: Player, merchantId: string, change: 1 | -1): void {
  const counts = (player.counters.quests ??= {})
  counts[merchantId] = questsAt(player, merchantId) + change
  if (counts[merchantId] === 0) delete counts[merchantId]
}

export function dropProgress(tx: Command, player: Player, progress: Progress): void {
  tx.write(sql`DELETE FROM quest_progress WHERE user_id = ${player.id} AND quest_id = ${progress.questId}`)
  if (progress.reservationId) release(tx, progress.reservationId)
  countQuestAt(player, progress.merchantId, -1)
}
