import type { DrawOdds } from '@stamp/core/contract/draws'
import {
  oddsOf,
  winnable,
  type Candidate,
  type DrawKind,
  type DrawSetting,
  type Odds,
} from '@stamp/core/rules/draws'
import { isHeldOnce } from '@stamp/core/rules/items'
import type { PoolEntry } from '@stamp/core/rules/minting'
import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { isTrading } from '../../db/visibility'
import { heldAmong } from '../../economy/items'
import { readPlan } from '../../economy/quota'
import { summaryOf, unitsLeft, type Template } from '../../economy/templates'
import { hashOf } from '../../ids'
import { refuse } from '../../refusal'

type Prize = Template & Candidate & { inCollection: boolean }

/** A box's or a machine's pool as it stands for one player. */
export interface Pool {
  setting: DrawSetting
  odds: Odds<Prize>
  weights: PoolEntry[]
  /** Changes with the chances and the price, but not as stock merely runs lower. */
  oddsVersion: string
}

export function kindOf({ type }: Template): DrawKind {
  return type === 'mystery-box' || type === 'gacha' ? type : refuse('wrong-item-type')
}

export function prizeIdsOf(source: Template): string[] {
  return source.gachaPool?.map((entry) => entry.templateId) ?? []
}

/** `prizes` are the pool's templates: locked for a draw, and merely read for showing the odds. */
export async function readPool(
  db: Reader,
  userId: string,
  source: Template,
  prizes: Promise<Map<string, Template>>,
  now: Date,
): Promise<Pool> {
  const [templates, held, last] = await Promise.all([
    prizes,
    heldAmong(db, userId, prizeIdsOf(source), now),
    // As a range, so that only the index by template fits, and a first draw does not search all of the others.
    db.row<{ misses: number }>(sql`SELECT misses FROM draws
      WHERE user_id = ${userId} AND template_id BETWEEN ${source.id} AND ${source.id}
      ORDER BY template_id DESC, position DESC LIMIT 1`),
  ])
  const candidates = (source.gachaPool ?? []).flatMap(({ templateId, weight }): Prize[] => {
    const template = templates.get(templateId)
    if (!template) return []
    const inCollection = held.has(templateId)
    const heldOnce = inCollection && isHeldOnce(template.type)
    return [{ ...template, weight, unitsLeft: unitsLeft(template), inCollection, heldOnce }]
  })
  const setting = { kind: kindOf(source), guarantee: source.guarantee, misses: last?.misses ?? 0, now }
  const odds = oddsOf(candidates, setting)
  const weights = winnable(odds).map(({ id, weight }) => ({ templateId: id, weight }))
  return { setting, odds, weights, oddsVersion: hashOf(JSON.stringify([source.stampCost, weights])) }
}

export function shownOdds({ stampCost, guarantee }: Template, { odds, oddsVersion }: Pool): DrawOdds {
  return {
    oddsVersion,
    stampCost,
    prizes: odds.prizes.map((prize) => ({ ...prize, ...summaryOf(prize) })),
    guarantee: guarantee && { ...guarantee, playsLeft: odds.playsToGuarantee },
  }
}

/** A machine takes no stamps while its shop is closed or its quota overdrawn. A box always opens. */
export async function isPaused(db: Reader, { type, merchantId }: Template, now: Date): Promise<boolean> {
  if (type !== 'gacha' || merchantId === null) return false
  const [plan, open] = await Promise.all([readPlan(db, merchantId, now), isTrading(db, merchantId)])
  return !open || plan.quotaLeft < 0
}
