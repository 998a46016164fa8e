// What a player sees before drawing.
import type { DrawOdds } from '@stamp/core/contract/draws'
import { stateAt } from '@stamp/core/rules/items'
import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { readItem } from '../../economy/items'
import { stampBalance } from '../../economy/stamps'
import { readTemplates, selectTemplates, summaryOf, type Template } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { shopKnownTo, unitCount, unitsOfStack } from '../inventory/stacks'
import { isPaused, kindOf, prizeIdsOf, readPool, shownOdds } from './pool'

async function readOdds(db: Reader, userId: string, source: Template, now: Date): Promise<DrawOdds> {
  const prizes = readTemplates(db, prizeIdsOf(source), now)
  return shownOdds(source, await readPool(db, userId, source, prizes, now))
}

export const showOdds: Handler<'GET /templates/:id/odds'> = async ({ db, caller, input, now }) => {
  const source = await db.row<Template>(sql`${selectTemplates(now)}
    WHERE t.id = ${input.id} AND (t.merchant_id IS NULL OR ${shopKnownTo(caller.userId)})`)
  return readOdds(db, caller.userId, source ?? refuse('not-found'), now)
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
  const stack = sql`s.owner_id = ${userId} AND s.template_id = ${template.id} AND s.state = 'owned'`
  const [odds, paused, holdings] = await Promise.all([
    readOdds(db, userId, template, now),
    isPaused(db, template, now),
    db.row<Holdings>(sql`SELECT coalesce((SELECT ${unitCount(now)} FROM stacks s WHERE ${stack}), 0) AS usable,
      (SELECT unit.id FROM stacks s, LATERAL (${unitsOfStack(now)} LIMIT 1) unit WHERE ${stack}) AS next_id,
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
