import type { ProgressNote } from '@stamp/core/contract/shapes'
import type { Activity } from '@stamp/core/rules/activity'
import { countsAfter, deedOf, overall, type Deed } from '@stamp/core/rules/quests'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { sql } from '../../db/sql'
import { refuse } from '../../refusal'
import { questsAt, readProgress, UNCLAIMED, type Progress } from './progress'

/** A new deed counts while the quest runs. An undo counts if what it takes back did. */
function countsFor(progress: Progress, { merchantId, undoes }: Deed): boolean {
  const { acceptedAt, claimedAt, endsAt, ended } = progress
  if (merchantId !== progress.merchantId) return false
  if (!undoes) return !ended && claimedAt === null
  return (
    acceptedAt <= undoes &&
    (endsAt === null || undoes < endsAt) &&
    (claimedAt === null || undoes <= claimedAt)
  )
}

function advance(tx: Command, player: Player, progress: Progress, deeds: Deed[]): ProgressNote[] {
  const { questId, title, steps, stepCounts: before } = progress
  const after = deeds
    .filter((deed) => countsFor(progress, deed))
    .reduce((counts, deed) => countsAfter(steps, counts, deed), before)
  if (after.every((count, index) => count === before[index])) return []
  const { value, goal } = overall(steps, after)
  const isClaimed = progress.state === 'claimed'
  if (isClaimed && value < goal) refuse('undo-reward-claimed')
  const state = isClaimed ? 'claimed' : value < goal ? 'active' : 'completed'
  tx.write(sql`UPDATE quest_progress SET step_counts = ${after}::int[], state = ${state}
    WHERE user_id = ${player.id} AND quest_id = ${questId}`)
  return value > overall(steps, before).value ? [{ kind: 'quest', id: questId, title, value, goal }] : []
}

/** Reads nothing unless the player has a quest at the merchant, or the till is undoing something. */
export async function followActivity(
  tx: Command,
  player: Player,
  activities: Activity[],
): Promise<ProgressNote[]> {
  const deeds = activities
    .flatMap((activity) => deedOf(activity) ?? [])
    .filter((deed) => deed.undoes || questsAt(player, deed.merchantId) > 0)
  if (deeds.length === 0) return []
  const undone = deeds.find((deed) => deed.undoes)
  const which = undone?.undoes
    ? sql`(${UNCLAIMED} OR (p.merchant_id = ${undone.merchantId} AND p.claimed_at >= ${undone.undoes}))`
    : UNCLAIMED
  const rows = await readProgress(tx, player.id, tx.now, which)
  return rows.flatMap((progress) => advance(tx, player, progress, deeds))
}
