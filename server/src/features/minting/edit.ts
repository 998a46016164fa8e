import { isDeepStrictEqual } from 'node:util'
import type { ItemTemplate, TemplateFields } from '@stamp/core/contract/minting'
import { canEdit, templateProblems } from '@stamp/core/rules/minting'
import { quotaToMint } from '@stamp/core/rules/plans'
import { canBeCardReward } from '@stamp/core/rules/stamp-cards'
import type { Command } from '../../command/command'
import { json, sql, updateRow } from '../../db/sql'
import { chargeQuota, lockPlan, requireQuota } from '../../economy/quota'
import type { Handler } from '../../http/feature'
import { merchantRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'
import { releaseAirdropsOf } from '../airdrops/retiring'
import { isCardReward } from './cards'
import { readOwnTemplate } from './catalogue'
import { requireFutureExpiry, requireNoProblems, requireRarity, requireSoundPool } from './checks'
import { requirePicture } from './pictures'
import { deadlineOf, shopZone } from './shop-time'

/** Sending a field's present value is no change, so a client may send the whole form. */
function changesTo(template: ItemTemplate, fields: TemplateFields): TemplateFields {
  const differing = Object.entries(fields).filter(
    ([field, value]) => !isDeepStrictEqual(value, template[field as keyof TemplateFields]),
  )
  return Object.fromEntries(differing)
}

async function requireAllowed(
  tx: Command,
  merchantId: string,
  before: ItemTemplate,
  changes: TemplateFields,
): Promise<void> {
  const after = { ...before, ...changes }
  requireNoProblems(templateProblems(after))
  const field = Object.keys(changes).find((changed) => !canEdit(before, changed))
  if (field) refuse(field === 'gachaPool' ? 'box-pool-sealed' : 'terms-fixed', { field })
  // Pools, cards and the quota all lean on which kind it is, and an unlimited one is issued without a lock.
  if ((before.supply === null) !== (after.supply === null)) refuse('supply-kind-fixed', { field: 'supply' })
  if (changes.expiresAt) requireFutureExpiry(after, tx.now)
  if (!canBeCardReward(after) && (await isCardReward(tx, merchantId, before.id))) {
    refuse('card-reward-unfit', { field: 'expiresAt' })
  }
  if (changes.gachaPool ?? changes.guarantee) await requireSoundPool(tx, merchantId, after, before)
}

export const editTemplate: Handler<'PATCH /merchants/:id/templates/:templateId'> = ({
  command,
  caller,
  input: { id: merchantId, templateId, ...given },
}) =>
  command(async (tx) => {
    // FOR UPDATE also waits for a unit that is being issued, whose foreign key holds this row.
    const [, plan, before, zone] = await Promise.all([
      tx.rows(sql`SELECT FROM templates WHERE id = ${templateId} AND merchant_id = ${merchantId} FOR UPDATE`),
      lockPlan(tx, merchantId),
      readOwnTemplate(tx, merchantId, templateId, tx.now),
      shopZone(tx, merchantId),
    ])
    if (before.retiredAt) refuse('item-retired')
    const deadline = given.expiresAt && { expiresAt: deadlineOf(given.expiresAt, zone, 'expiresAt') }
    const changes = changesTo(before, { ...given, ...deadline })
    await requireAllowed(tx, merchantId, before, changes)
    await requirePicture(tx, caller.userId, changes.imageUrl, 'imageUrl')

    const extraQuota = quotaToMint({ ...before, ...changes }) - quotaToMint(before)
    if (changes.rarity || extraQuota > 0) requireRarity(plan, changes.rarity ?? before.rarity)
    if (extraQuota > 0) requireQuota(plan, extraQuota)

    const gachaPool = changes.gachaPool && json(changes.gachaPool)
    const guarantee = changes.guarantee && json(changes.guarantee)
    tx.write(updateRow('templates', templateId, { ...changes, gachaPool, guarantee }))
    chargeQuota(tx, merchantId, extraQuota)
    tx.changed(merchantRoom(merchantId))
    return readOwnTemplate(tx, merchantId, templateId, tx.now)
  })

export const retireTemplate: Handler<'POST /merchants/:id/templates/:templateId/retire'> = ({
  command,
  input,
}) =>
  command((tx) => {
    tx.write(sql`UPDATE templates SET retired_at = ${tx.now}
      WHERE id = ${input.templateId} AND merchant_id = ${input.id} AND retired_at IS NULL`)
    releaseAirdropsOf(tx, input.id, input.templateId)
    tx.changed(merchantRoom(input.id))
    return readOwnTemplate(tx, input.id, input.templateId, tx.now)
  })
