import type { Quest } from '@stamp/core/contract/quests'
import { laterBy } from '@stamp/core/rules/dates'
import { hasExpired } from '@stamp/core/rules/items'
import { QUEST } from '@stamp/core/rules/quests'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { insertRow, sql } from '../../db/sql'
import { payReward } from '../../economy/issue'
import { release, setAside, takeReserved } from '../../economy/reservations'
import { lockTemplate, unitsLeft, type Template } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { countQuestAt, dropProgress, readProgress, UNCLAIMED, usesSlot, type Progress } from './progress'
import { readQuest, slotsOf, weekOf } from './reads'

/** Locks a quest and its reward, so that what is read next stays true until the commit. */
async function lockQuest(tx: Command, questId: string): Promise<Template> {
  const quest = await tx.row<{ rewardTemplateId: string }>(
    sql`SELECT reward_template_id FROM quests WHERE id = ${questId} FOR NO KEY UPDATE`,
  )
  return lockTemplate(tx, quest?.rewardTemplateId ?? refuse('not-found'))
}

async function unclaimedProgress(tx: Command, player: Player, questId: string): Promise<Progress> {
  const [progress] = await readProgress(tx, player.id, tx.now, sql`p.quest_id = ${questId}`)
  if (!progress) refuse('quest-not-accepted')
  if (progress.state === 'claimed') refuse('quest-claimed')
  return progress
}

function holdReward(
  tx: Command,
  quest: Quest,
  reward: Template,
): { reservationId?: string; heldUntil?: Date } {
  if (reward.supply === null || quest.rewardHeld) return {}
  const longest = laterBy(tx.now, QUEST.holdMs)
  const heldUntil = quest.endsAt && new Date(quest.endsAt) < longest ? new Date(quest.endsAt) : longest
  return { reservationId: setAside(tx, reward, 1, heldUntil), heldUntil }
}

export const acceptQuest: Handler<'POST /quests/:id/accept'> = ({ command, caller, input: { id } }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(caller.userId)
    const reward = await lockQuest(tx, id)
    const [quest, taken] = await Promise.all([
      readQuest(tx, player, id, tx.now),
      readProgress(tx, player.id, tx.now, UNCLAIMED),
    ])
    if (quest.state === 'claimed') refuse('quest-claimed')
    if (quest.ended) refuse('quest-ended')
    if (quest.state !== 'available') refuse('quest-accepted')
    if (quest.obstacle) refuse(quest.obstacle)
    const slots = slotsOf(player)
    if (taken.filter(usesSlot).length >= slots) refuse('quest-slots-full', { slots })
    // Clearing these keeps the player's list bounded, and stops a lifted block from overfilling the slots.
    for (const lapsed of taken.filter((progress) => !usesSlot(progress))) dropProgress(tx, player, lapsed)

    const { merchantId } = quest
    tx.write(
      insertRow('quest_progress', {
        userId: player.id,
        questId: id,
        merchantId,
        stepCounts: quest.stepCounts,
        state: 'active',
        acceptedAt: tx.now,
        ...holdReward(tx, quest, reward),
      }),
    )
    tx.write(sql`UPDATE quests SET accepted_count = accepted_count + 1 WHERE id = ${id}`)
    countQuestAt(player, merchantId, 1)
    tx.report(player, { kind: 'quest-accepted', merchantId })
    return readQuest(tx, player, id, tx.now)
  })

export const abandonQuest: Handler<'POST /quests/:id/abandon'> = ({ command, caller, input: { id } }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(caller.userId)
    const progress = await unclaimedProgress(tx, player, id)
    if (!progress.ended) tx.write(sql`UPDATE quests SET accepted_count = accepted_count - 1 WHERE id = ${id}`)
    dropProgress(tx, player, progress)
    return {}
  })

/** Once its hold has run out, a limited reward is paid only while one is left. */
async function itemsEarned(
  tx: Command,
  quest: Quest,
  reward: Template,
  { reservationId }: Progress,
): Promise<Template[]> {
  if (quest.rewardHeld || hasExpired(reward, tx.now)) {
    if (reservationId) release(tx, reservationId)
    return []
  }
  if (reservationId) await takeReserved(tx, reward, reservationId)
  return unitsLeft(reward) === 0 ? [] : [reward]
}

export const claimQuest: Handler<'POST /quests/:id/claim'> = ({ command, caller, input: { id } }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(caller.userId)
    const reward = await lockQuest(tx, id)
    const progress = await unclaimedProgress(tx, player, id)
    if (progress.state !== 'completed') refuse(progress.ended ? 'quest-ended' : 'quest-unfinished')
    const quest = await readQuest(tx, player, id, tx.now)
    const { merchantId, title, payableXp: xp } = quest
    const items = await itemsEarned(tx, quest, reward, progress)

    tx.write(sql`UPDATE quest_progress
      SET state = 'claimed', claimed_at = ${tx.now}, claimed_week = ${weekOf(player, tx.now)}, xp_paid = ${xp}
      WHERE user_id = ${player.id} AND quest_id = ${id}`)
    tx.write(sql`UPDATE quests SET claimed_count = claimed_count + 1 WHERE id = ${id}`)
    countQuestAt(player, merchantId, -1)
    tx.report(player, { kind: 'quest-claimed', merchantId, title })
    return payReward(tx, player, { xp, items }, 'quest')
  })
