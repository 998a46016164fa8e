import { quotaPerUnit } from '@stamp/core/rules/plans'
import { maxQuantity, STAFF_TYPES } from '@stamp/core/rules/till'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { sql } from '../../db/sql'
import { issueItems } from '../../economy/issue'
import { requireNotHeld } from '../../economy/items'
import { lockPlan, requireQuota } from '../../economy/quota'
import { lockTemplate, requireAvailable, unitsLeft, type Template } from '../../economy/templates'
import type { TillCaller } from '../../http/callers'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { lockCode } from './codes'
import { logEntry } from './entries'
import { stampProgress } from './lookup'

async function requireGrantable(
  tx: Command,
  till: TillCaller,
  player: Player,
  template: Template,
  quantity: number,
): Promise<void> {
  if (template.merchantId !== till.merchantId) refuse('not-found')
  if (till.deviceId && !STAFF_TYPES.includes(template.type) && !template.staffCanGrant)
    refuse('owner-only-item')
  if (quantity > maxQuantity(template.type)) refuse('already-held')
  requireAvailable(template, quantity, tx.now)
  await requireNotHeld(tx, player, template)
  if (template.type !== 'stamp')
    requireQuota(await lockPlan(tx, till.merchantId), quantity * quotaPerUnit(template))
}

/** The power-up stays armed when a limited stamp has too few left to double. */
function spendDoubleStamps(player: Player, till: TillCaller, template: Template, quantity: number): boolean {
  const armed = player.powerUps.doubleStampsAt
  const index = armed.indexOf(till.merchantId)
  if (template.type !== 'stamp' || index < 0 || (unitsLeft(template) ?? Infinity) < 2 * quantity) return false
  player.powerUps = { ...player.powerUps, doubleStampsAt: armed.toSpliced(index, 1) }
  return true
}

export const grant: Handler<'POST /till/grants'> = ({ command, caller: till, input }) =>
  command(async (tx) => {
    const { branchId, profileCode, templateId, quantity, note } = input
    const [player, found] = await lockCode(tx, till, profileCode)
    if (found.kind !== 'profile') refuse('not-a-profile-code')
    const template = await lockTemplate(tx, templateId)
    await requireGrantable(tx, till, player, template, quantity)

    const doubled = spendDoubleStamps(player, till, template, quantity)
    const count = doubled ? 2 * quantity : quantity
    const items = issueItems(tx, player, template, { source: 'till', count, branchId, note: note || null })
    tx.write(sql`UPDATE profile_codes SET used_at = ${tx.now}, used_at_branch_id = ${branchId}
      WHERE code = ${profileCode} AND used_at IS NULL`)
    const itemIds = items.map((item) => item.id)
    const [entry, progress] = await Promise.all([
      logEntry(tx, till, { kind: 'grant', userId: player.id, templateId, itemIds, doubled }),
      stampProgress(tx, player.id, till.merchantId, tx.now),
    ])
    return { ...entry, ...progress }
  })
