import type { Purchase } from '@stamp/core/contract/billing'
import { PRODUCTS, type PaidTier, type ProductId } from '@stamp/core/rules/products'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { insertRow, sql, type Sql } from '../../db/sql'
import { adjustBalance } from '../../economy/balances'
import { lockPlan } from '../../economy/quota'
import { merchantRoom } from '../../realtime/rooms'

export type PurchaseRow = Omit<Purchase, 'isNew'> & {
  storeTransactionId: string | null
  subscriptionId: string | null
  userId: string | null
  merchantId: string | null
  amount: number
  expiresAt: string | null
  createdAt: string
}

export function amountOf(productId: ProductId): number {
  const product = PRODUCTS[productId]
  return product.kind === 'gold' ? product.gold : product.kind === 'quota' ? product.units : 0
}

/** When the merchant's last granted period of a tier ends: null with none, and infinity with no end. */
function paidUntil(merchantId: string, tier: PaidTier): Sql {
  return sql`(SELECT max(coalesce(expires_at, 'infinity')) FROM purchases
    WHERE merchant_id = ${merchantId} AND product_id = ${`plan-${tier}`} AND state = 'granted')`
}

/** The plan follows from all that stands granted, so the order in which the store's news arrives cannot matter. */
export function settlePlan(tx: Command, merchantId: string): void {
  tx.write(sql`
    UPDATE merchants SET
      plan_tier = CASE WHEN paid.on_pro THEN 'pro' WHEN paid.basic IS NULL THEN 'free' ELSE 'basic' END,
      plan_expires_at = nullif(CASE WHEN paid.on_pro THEN paid.pro ELSE paid.basic END, 'infinity'),
      basic_follows = coalesce(paid.basic > paid.pro, false), basic_expires_at = nullif(paid.basic, 'infinity')
    FROM (SELECT *, pro > least(coalesce(basic, '-infinity'), ${tx.now}) AS on_pro FROM (
      SELECT ${paidUntil(merchantId, 'pro')} AS pro, ${paidUntil(merchantId, 'basic')} AS basic) ends) paid
    WHERE id = ${merchantId}`)
}

/**
 * Saves a purchase in its new state, and gives or takes back what it stands for. `buyer` is the locked player,
 * or null when the account is deleted or not known.
 */
export async function savePurchase(
  tx: Command,
  buyer: Player | null,
  purchase: PurchaseRow,
  stateBefore?: Purchase['state'],
): Promise<void> {
  const { merchantId, state, productId } = purchase
  if (merchantId) await lockPlan(tx, merchantId)
  tx.write(sql`${insertRow('purchases', purchase)}
    ON CONFLICT (id) DO UPDATE SET state = excluded.state, expires_at = excluded.expires_at`)
  const change = purchase.amount * (Number(state === 'granted') - Number(stateBefore === 'granted'))
  const { kind } = PRODUCTS[productId]
  if (kind === 'gold' && buyer) {
    adjustBalance(tx, buyer, 'gold', change, { reason: change > 0 ? 'purchase' : 'refund' })
  }
  if (!merchantId) return
  if (kind === 'plan') settlePlan(tx, merchantId)
  else tx.write(sql`UPDATE merchants SET pack_quota = pack_quota + ${change} WHERE id = ${merchantId}`)
  tx.changed(merchantRoom(merchantId))
}
