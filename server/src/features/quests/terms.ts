import type { ShopSummary } from '@stamp/core/contract/merchants'
import type { OwnQuest } from '@stamp/core/contract/quests'
import { isWithdrawn } from '@stamp/core/rules/items'
import type { QuestObstacle, Step } from '@stamp/core/rules/quests'
import type { Reader } from '../../db/database'
import { sql, type Sql } from '../../db/sql'
import { readPlan } from '../../economy/quota'
import { isCurrent, readTemplates, summaryOf, unitsLeft, type Template } from '../../economy/templates'
import { refuse } from '../../refusal'
import { lastDayBefore, shopZone } from '../minting/shop-time'
import { isRunning } from './progress'

interface QuestRow extends Pick<
  OwnQuest,
  'id' | 'merchantId' | 'title' | 'rewardTemplateId' | 'xp' | 'endsAt'
> {
  steps: Step[]
  shop: ShopSummary
  ended: boolean
  acceptedCount: number
  claimedCount: number
}

/** A quest as it stands for everyone. */
export interface Terms extends OwnQuest {
  rewardTemplate: Template
}

interface Target {
  name: string
  isGone: boolean
}

async function readTargets(db: Reader, steps: Step[], now: Date): Promise<Map<string, Target>> {
  const ids = steps.flatMap((step) => step.targetId ?? [])
  if (ids.length === 0) return new Map()
  const rows = await db.rows<Target & { id: string }>(sql`
    SELECT id, name, closed_at IS NOT NULL AS is_gone FROM branches WHERE id = ANY(${ids}::uuid[])
    UNION ALL
    SELECT id, name, NOT ${isCurrent(now)} FROM templates t WHERE id = ANY(${ids}::uuid[])`)
  return new Map(rows.map((row) => [row.id, row]))
}

async function byMerchant<Value>(
  rows: QuestRow[],
  read: (id: string) => Promise<Value>,
): Promise<Map<string, Value>> {
  const ids = [...new Set(rows.map((row) => row.merchantId))]
  return new Map(await Promise.all(ids.map(async (id) => [id, await read(id)] as const)))
}

/** `rest` is the WHERE clause over `q` and its merchant `m`, and what follows it. */
export async function readTerms(db: Reader, now: Date, rest: Sql): Promise<Terms[]> {
  const rows = await db.rows<QuestRow>(sql`
    SELECT q.*, NOT (${isRunning(now)}) AS ended,
      jsonb_build_object('id', m.id, 'name', m.name, 'category', m.category, 'logoUrl', m.logo_url) AS shop
    FROM quests q JOIN merchants m ON m.id = q.merchant_id WHERE ${rest}`)
  if (rows.length === 0) return []
  const rewardIds = rows.map((row) => row.rewardTemplateId)
  const allSteps = rows.flatMap((row) => row.steps)
  const dated = rows.filter((row) => row.endsAt !== null)
  const [rewards, targets, plans, zones] = await Promise.all([
    readTemplates(db, rewardIds, now),
    readTargets(db, allSteps, now),
    byMerchant(rows, (id) => readPlan(db, id, now)),
    byMerchant(dated, (id) => shopZone(db, id)),
  ])

  function obstacleOf(row: QuestRow, reward: Template): QuestObstacle | null {
    if (isWithdrawn(reward, now) || unitsLeft(reward) === 0) return 'quest-reward-gone'
    if (row.steps.some((step) => step.targetId && targets.get(step.targetId)?.isGone))
      return 'quest-step-impossible'
    return (plans.get(row.merchantId)?.quotaLeft ?? 0) < 0 ? 'quest-paused' : null
  }

  return rows.map((row) => {
    const reward = rewards.get(row.rewardTemplateId) ?? refuse('not-found')
    const zone = zones.get(row.merchantId)
    return {
      ...row,
      steps: row.steps.map((step) => ({
        ...step,
        targetName: targets.get(step.targetId ?? '')?.name ?? null,
      })),
      reward: summaryOf(reward),
      rewardTemplate: reward,
      rewardsLeft: unitsLeft(reward),
      lastDay: row.endsAt && zone ? lastDayBefore(row.endsAt, zone) : null,
      obstacle: obstacleOf(row, reward),
    }
  })
}
