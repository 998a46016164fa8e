import type { PaidReward, ReceivedItem } from '@stamp/core/contract/shapes'
import { newCode } from '@stamp/core/rules/codes'
import { DAY_MS, laterBy } from '@stamp/core/rules/dates'
import type { ItemSource } from '@stamp/core/rules/items'
import { quotaPerUnit } from '@stamp/core/rules/plans'
import type { Command } from '../command/command'
import type { Player } from '../command/player'
import { insertRows, sql } from '../db/sql'
import { newId } from '../ids'
import { adjustBalance } from './balances'
import { recordItems, setItemState, type Item } from './items'
import { chargeQuota } from './quota'
import { activityItemOf, requireStock, summaryOf, type Template } from './templates'

export interface Issue {
  source: Exclude<ItemSource, 'gift' | 'trade'>
  count?: number
  branchId?: string
  note?: string | null
}

function expiryOfUnit({ expiresAt, validDays }: Template, now: Date): string | null {
  return validDays === null ? expiresAt : laterBy(now, validDays * DAY_MS).toISOString()
}

/** Takes one unit from a limited template's supply, and gives its serial. */
function takeSerial(template: Template): number | null {
  if (template.supply === null) return null
  template.issued += 1
  return template.freeSerials.shift() ?? template.issued
}

/** Saves the supply and charges the quota for units that were issued, or revoked if negative. */
function account(tx: Command, template: Template, units: number): void {
  if (template.supply !== null) {
    tx.write(sql`UPDATE templates SET issued = issued + ${units}, free_serials = ${template.freeSerials}::int[]
      WHERE id = ${template.id}`)
  }
  if (template.merchantId) chargeQuota(tx, template.merchantId, units * quotaPerUnit(template))
}

/**
 * Creates units for a player from a locked template, counts them against supply and quota, and reports them
 * as collected. It never refuses for quota, and reads nothing: check `requireQuota` and `requireNotHeld` first.
 */
export function issueItems(tx: Command, player: Player, template: Template, issue: Issue): ReceivedItem[] {
  const { source, count = 1, branchId = null, note = null } = issue
  requireStock(template, count)
  const at = tx.now.toISOString()
  const items = Array.from({ length: count }, () => ({
    id: newId(),
    templateId: template.id,
    ownerId: player.id,
    merchantId: template.merchantId,
    type: template.type,
    state: 'owned' as const,
    code: template.type === 'coupon' ? newCode(tx.ports.randomInt) : null,
    serial: takeSerial(template),
    source,
    note,
    acquiredAt: at,
    changedAt: at,
    expiresAt: expiryOfUnit(template, tx.now),
  }))
  tx.write(insertRows('items', items))
  const codes = items.flatMap(({ id, code }) => (code ? [{ code, itemId: id }] : []))
  if (codes.length > 0) tx.write(insertRows('codes', codes))
  recordItems(tx, items, 'owned', 1, { reason: source, branchId })
  account(tx, template, count)
  tx.report(player, { kind: 'collected', item: activityItemOf(template), count, source, branchId })
  return items.map(({ id, serial, expiresAt }) => ({ ...summaryOf(template), id, serial, expiresAt }))
}

/** Reverses `issueItems` for units still as they were issued: supply, serials, quota and progress all go back. */
export function revokeItems(
  tx: Command,
  player: Player,
  template: Template,
  items: Item[],
  branchId: string,
): void {
  const [first] = items
  if (!first) return
  setItemState(tx, items, 'revoked', { reason: 'undo', branchId })
  if (template.supply !== null) {
    template.issued -= items.length
    template.freeSerials = [...template.freeSerials, ...items.flatMap((item) => item.serial ?? [])].sort(
      (a, b) => a - b,
    )
  }
  account(tx, template, -items.length)
  const { source, acquiredAt } = first
  const item = activityItemOf(template)
  tx.report(player, { kind: 'collected', item, count: items.length, source, branchId, undoes: acquiredAt })
}

/** What a streak, a card, a quest, a draw or an achievement pays. Each template gives one unit. */
export interface Reward {
  xp?: number
  silver?: number
  items?: Template[]
}

export function payReward(tx: Command, player: Player, reward: Reward, source: Issue['source']): PaidReward {
  const { xp = 0, silver = 0, items = [] } = reward
  adjustBalance(tx, player, 'xp', xp, { reason: source })
  adjustBalance(tx, player, 'silver', silver, { reason: source })
  return { xp, silver, items: items.flatMap((template) => issueItems(tx, player, template, { source })) }
}
