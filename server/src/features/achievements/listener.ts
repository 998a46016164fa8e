import type { ProgressNote } from '@stamp/core/contract/shapes'
import { countActivity, type Crossing } from '@stamp/core/rules/achievements/progress'
import type { Activity } from '@stamp/core/rules/activity'
import { isoTime } from '@stamp/core/rules/dates'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import type { BulkWrite } from '../../db/bulk'
import { sql } from '../../db/sql'
import { refuse } from '../../refusal'

const COMPLETIONS: BulkWrite = {
  statement: (rows) => sql`
    INSERT INTO achievement_progress AS p (user_id, achievement_id, round, completed_at)
    SELECT * FROM json_to_recordset(${rows}) AS reached (user_id uuid, id text, round text, at timestamptz)
    ON CONFLICT (user_id, achievement_id) DO UPDATE
    SET completions = p.completions + 1, round = excluded.round, completed_at = excluded.completed_at
    WHERE p.round IS DISTINCT FROM excluded.round`,
}

async function takeBackCompletions(tx: Command, player: Player, lost: Crossing[]): Promise<void> {
  const ids = lost.map(({ achievement }) => achievement.id)
  const takenBack = await tx.rows(sql`
    UPDATE achievement_progress SET completions = completions - 1, round = NULL
    WHERE user_id = ${player.id} AND achievement_id = ANY(${ids}::text[]) AND completions > claims
    RETURNING achievement_id`)
  if (takenBack.length < ids.length) refuse('undo-reward-claimed')
}

/** The counters travel with the player's row, so this adds a statement only when a goal is crossed. */
export async function followActivity(
  tx: Command,
  player: Player,
  activities: Activity[],
): Promise<ProgressNote[]> {
  const reached: Crossing[] = []
  const lost: Crossing[] = []
  for (const activity of activities) {
    const crossings = activity.undoes ? lost : reached
    crossings.push(...countActivity(player, activity, tx.now))
  }
  if (lost.length > 0) await takeBackCompletions(tx, player, lost)
  const at = isoTime(tx.now.getTime())
  for (const { achievement, roundKey } of reached) {
    tx.writeRow(COMPLETIONS, { user_id: player.id, id: achievement.id, round: roundKey, at })
  }
  return reached.map(({ achievement: { id, names, goal } }) => ({
    kind: 'achievement',
    id,
    title: names.en,
    titles: names,
    value: goal,
    goal,
  }))
}
