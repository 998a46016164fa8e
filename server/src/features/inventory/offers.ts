import { id } from '@stamp/core/contract/fields'
import type { Offer } from '@stamp/core/contract/inventory'
import type { RefusalCode } from '@stamp/core/refusals/index'
import { isWithdrawn } from '@stamp/core/rules/items'
import { canBeOffered } from '@stamp/core/rules/minting'
import { quotaPerUnit } from '@stamp/core/rules/plans'
import { NIL } from 'uuid'
import type { Reader } from '../../db/database'
import { readCursor, toPage } from '../../db/paging'
import { insertRow, sql } from '../../db/sql'
import { merchantVisibleTo } from '../../db/visibility'
import { issueItems } from '../../economy/issue'
import { alreadyHeld } from '../../economy/items'
import { lockPlan, readPlan, type MerchantPlan } from '../../economy/quota'
import {
  isCurrent,
  lockTemplate,
  selectTemplates,
  summaryOf,
  unitsLeft,
  type Template,
} from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { hasVisited } from '../analytics/visitors'

/** A player never hears of the shop's plan, so a spent quota reads as a pause. */
const REFUSAL_BY_STATUS: Record<Exclude<Offer['status'], 'open'>, RefusalCode> = {
  claimed: 'offer-claimed',
  held: 'already-held',
  'sold-out': 'sold-out',
  paused: 'offer-paused',
  'needs-check-in': 'offer-needs-check-in',
}

/** Reads where a player stands with some of one shop's offers. The list and the claim both go by it. */
async function readStatuses(
  db: Reader,
  userId: string,
  plan: MerchantPlan,
  templates: Template[],
  now: Date,
): Promise<(template: Template) => Offer['status']> {
  const [held, player] = await Promise.all([
    alreadyHeld(db, userId, templates, now),
    db.row<{ visited: boolean; claimed: string[] }>(sql`
      SELECT ${hasVisited(userId, plan.merchantId)} AS visited, ARRAY(SELECT template_id::text FROM offer_claims
        WHERE user_id = ${userId} AND template_id = ANY(${templates.map((template) => template.id)}::uuid[])) AS claimed
      FROM merchants m WHERE m.id = ${plan.merchantId} AND ${merchantVisibleTo(userId)}`),
  ])
  if (!player) refuse('not-found')
  return (template) => {
    if (player.claimed.includes(template.id)) return 'claimed'
    if (held.has(template.id)) return 'held'
    if (unitsLeft(template) === 0) return 'sold-out'
    if (quotaPerUnit(template) > plan.quotaLeft) return 'paused'
    return player.visited ? 'open' : 'needs-check-in'
  }
}

export const listOffers: Handler<'GET /merchants/:id/offers'> = async ({ db, caller, input, now }) => {
  const [plan, templates] = await Promise.all([
    readPlan(db, input.id, now),
    db.rows<Template>(sql`${selectTemplates(now)}
      WHERE t.merchant_id = ${input.id} AND t.on_offer AND t.type <> 'stamp' AND ${isCurrent(now)}
        AND t.id > ${readCursor(input.cursor, id) ?? NIL}
      ORDER BY t.id LIMIT ${input.limit + 1}`),
  ])
  const statusOf = await readStatuses(db, caller.userId, plan, templates, now)
  const offers = templates.map((template) => ({
    ...summaryOf(template),
    description: template.description,
    left: unitsLeft(template),
    status: statusOf(template),
  }))
  return toPage(offers, input.limit, (offer) => offer.templateId)
}

export const claimOffer: Handler<'POST /offers/:id/claim'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(caller.userId)
    const template = await lockTemplate(tx, input.id)
    const { merchantId, onOffer, type } = template
    if (!merchantId || !onOffer || !canBeOffered(type) || isWithdrawn(template, tx.now)) refuse('offer-ended')
    const statusOf = await readStatuses(tx, player.id, await lockPlan(tx, merchantId), [template], tx.now)
    const status = statusOf(template)
    if (status !== 'open') refuse(REFUSAL_BY_STATUS[status])
    tx.write(insertRow('offer_claims', { userId: player.id, templateId: template.id }))
    const [item = refuse('sold-out')] = issueItems(tx, player, template, { source: 'offer' })
    return { item, progress: await tx.settle() }
  })
