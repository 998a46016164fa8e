// What a player sees before drawing.
import type { DrawOdds } from '@stamp/core/contract/draws'
import { stateAt } from '@stamp/core/rules/items'
import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { readItem } from '../../economy/items'
import { stampBalance } from '../../economy/stamps'
import { readTemplates, summaryOf, type Template } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { isPaused, isUnexpired, kindOf, prizeIdsOf, readPool, shownOdds } from './pool'

async function readOdds(db: Reader, userId: string, source: Template, now: Date): Promise<DrawOdds> {
  const prizes = readTemplates(db, prizeIdsOf(source), now)
  return shownOdds(source, await readPool(db, userId, source, prizes, now))
}

export const showOdds: Handler<'GET /templates/:id/odds'> = async ({ db, caller, input, now }) => {
  const source = (await readTemplates(db, [input.id], now)).get(input.id) ?? refuse('not-found')
  return readOdds(db, caller.userId, source, now)
}

interface Holdings {
  usable: number
  nextId: string | null
  stamps: number
  cardStamps: number | null
}

export const showOffer: Handler<'GET /items/:id/draw'> = async ({ db, caller: { userId }, input, now }) => {
  const item = await readItem(db, userId, input.id, now)
  const { template } = item
  const kind = kindOf(template)
  const usable = sql`items WHERE owner_id = ${userId} AND template_id = ${template.id}
    AND state = 'owned' AND ${isUnexpired(now)}`
  const [odds, paused, holdings] = await Promise.all([
    readOdds(db, userId, template, now),
    isPaused(db, template, now),
    db.row<Holdings>(sql`SELECT (SELECT count(*) FROM ${usable}) AS usable,
      (SELECT id FROM ${usable} ORDER BY acquired_at, id LIMIT 1) AS next_id,
      ${stampBalance(userId, sql`${template.merchantId}`, now)} AS stamps,
      (SELECT min(stamps_required) FROM stamp_cards
        WHERE merchant_id = ${template.merchantId} AND retired_at IS NULL) AS card_stamps`),
  ])
  const { nextId, ...counts } = holdings ?? refuse('not-found')
  const state = stateAt(item, now)
  const unit =
    state === 'used' && nextId ? { itemId: nextId, state: 'owned' as const } : { itemId: item.id, state }
  return { kind, item: { ...template, ...summaryOf(template) }, ...unit, ...counts, paused, odds }
}
