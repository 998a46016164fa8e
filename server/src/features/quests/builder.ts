import { id } from '@stamp/core/contract/fields'
import type { Branch } from '@stamp/core/contract/merchants'
import type { OwnQuest } from '@stamp/core/contract/quests'
import { isHeldOnce } from '@stamp/core/rules/items'
import { QUEST, repeatedStep, type Step } from '@stamp/core/rules/quests'
import type { Command } from '../../command/command'
import { readCursor, toPage } from '../../db/paging'
import { insertRow, json, NO_SQL, sql } from '../../db/sql'
import { lockPlan } from '../../economy/quota'
import { endHolds } from '../../economy/reservations'
import { readTemplates, unitsLeft, type Template } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { merchantRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'
import { readBranches } from '../merchants/branches'
import { requireStillGiven } from '../minting/checks'
import { deadlineOf, shopZone } from '../minting/shop-time'
import { isRunning } from './progress'
import { readTerms } from './terms'

type OwnItem = (templateId: string, field: string) => Template

async function readOwnQuest(tx: Command, merchantId: string, questId: string): Promise<OwnQuest> {
  const [terms] = await readTerms(tx, tx.now, sql`q.id = ${questId} AND q.merchant_id = ${merchantId}`)
  if (!terms) refuse('not-found')
  const { rewardTemplate, ...quest } = terms
  return quest
}

function requireDoable(
  { kind, targetId, count }: Step,
  index: number,
  branches: Branch[],
  ownItem: OwnItem,
): void {
  if (targetId === null) return
  const field = `steps.${index}.targetId`
  if (kind === 'checkin') {
    if (!branches.some((branch) => branch.id === targetId)) refuse('quest-step-branch', { field })
    return
  }
  const item = ownItem(targetId, field)
  if (kind === 'redeem' && item.type !== 'coupon') refuse('quest-step-coupon', { field })
  const max = isHeldOnce(item.type) ? 1 : item.supply
  if (max !== null && count > max) refuse('quest-step-too-many', { field: `steps.${index}.count`, max })
}

/** A quest never outlasts its reward. */
function endOf(given: string | null | undefined, zone: string, reward: Template, now: Date): string | null {
  if (!given) return reward.expiresAt
  const field = 'endsAt'
  const endsAt = deadlineOf(given, zone, field)
  if (Date.parse(endsAt) <= now.getTime()) refuse('expiry-in-past', { field })
  if (reward.expiresAt !== null && endsAt > reward.expiresAt) refuse('quest-outlasts-reward', { field })
  return endsAt
}

export const startQuest: Handler<'POST /merchants/:id/quests'> = ({ command, input }) =>
  command(async (tx) => {
    const { id: merchantId, title, rewardTemplateId, xp } = input
    const steps = input.steps.map((step) =>
      step.targetId === merchantId ? { ...step, targetId: null } : step,
    )
    const [, running, branches, templates, zone] = await Promise.all([
      lockPlan(tx, merchantId),
      tx.rows(sql`SELECT FROM quests q WHERE q.merchant_id = ${merchantId} AND ${isRunning(tx.now)}`),
      readBranches(tx, merchantId),
      readTemplates(tx, [rewardTemplateId, ...steps.flatMap((step) => step.targetId ?? [])], tx.now),
      shopZone(tx, merchantId),
    ])
    const ownItem: OwnItem = (templateId, field) => {
      const template = templates.get(templateId)
      if (template?.merchantId !== merchantId) refuse('not-your-item', { field })
      requireStillGiven(template, field, tx.now)
      return template
    }
    if (running.length >= QUEST.maxRunning) refuse('too-many-quests', { limit: QUEST.maxRunning })
    steps.forEach((step, index) => requireDoable(step, index, branches, ownItem))
    const repeated = repeatedStep(steps)
    if (repeated >= 0) refuse('quest-step-repeated', { field: `steps.${repeated}.targetId` })
    const field = 'rewardTemplateId'
    const reward = ownItem(rewardTemplateId, field)
    if (reward.type === 'stamp') refuse('stamps-only-at-till', { field })
    if (unitsLeft(reward) === 0) refuse('sold-out', { field })

    const quest = { id: newId(), merchantId, title, steps: json(steps), rewardTemplateId, xp }
    tx.write(
      insertRow('quests', { ...quest, createdAt: tx.now, endsAt: endOf(input.endsAt, zone, reward, tx.now) }),
    )
    tx.changed(merchantRoom(merchantId))
    return readOwnQuest(tx, merchantId, quest.id)
  })

export const endQuest: Handler<'POST /merchants/:id/quests/:questId/end'> = ({ command, input }) =>
  command(async (tx) => {
    const { id: merchantId, questId } = input
    const stopped = await tx.row(sql`UPDATE quests q SET ends_at = ${tx.now}
      WHERE q.id = ${questId} AND q.merchant_id = ${merchantId} AND ${isRunning(tx.now)} RETURNING id`)
    if (stopped) {
      // Those who have finished keep the reward that was set aside for them.
      const unfinished = sql`quest_id = ${questId} AND reservation_id IS NOT NULL AND claimed_at IS NULL
        AND state = 'active'`
      endHolds(tx, sql`SELECT reservation_id FROM quest_progress WHERE ${unfinished}`)
      tx.changed(merchantRoom(merchantId))
    }
    return readOwnQuest(tx, merchantId, questId)
  })

export const ownQuests: Handler<'GET /merchants/:id/quests/all'> = async ({ db, input, now }) => {
  const before = readCursor(input.cursor, id)
  const rest = sql`q.merchant_id = ${input.id} ${before ? sql`AND q.id < ${before}` : NO_SQL}
    ORDER BY q.id DESC LIMIT ${input.limit + 1}`
  return toPage(await readTerms(db, now, rest), input.limit, (quest) => quest.id)
}
