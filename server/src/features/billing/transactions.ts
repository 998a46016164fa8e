import type { Purchase } from '@stamp/core/contract/billing'
import { PRODUCTS } from '@stamp/core/rules/products'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { runCommand, type CommandServices } from '../../command/run'
import { sql } from '../../db/sql'
import { newId } from '../../ids'
import type { StoreTransaction } from '../../ports/receipts'
import { refuse } from '../../refusal'
import { amountOf, savePurchase, type PurchaseRow } from './grants'

const STATE_FOR = { pending: 'pending', paid: 'granted', refunded: 'refunded' } as const
/** A purchase only moves forward through these, so stale or repeated news changes nothing. */
const STATE_ORDER: Purchase['state'][] = ['pending', 'granted', 'refunded']

interface Known {
  purchase: PurchaseRow | undefined
  /** The account that sent this transaction, or else the one that holds its subscription. */
  holderId: string | null
}

/** Comes before the player's lock, since several accounts and the store may all bring the same transaction. */
async function lockTransaction(tx: Command, transaction: StoreTransaction): Promise<Known> {
  const { storeTransactionId, subscriptionId = null } = transaction
  const [, purchase, subscriber] = await Promise.all([
    tx.rows(sql`SELECT FROM pg_advisory_xact_lock(hashtextextended(${storeTransactionId}, 0))`),
    tx.row<PurchaseRow>(sql`SELECT * FROM purchases WHERE store_transaction_id = ${storeTransactionId}`),
    tx.row<{ id: string }>(sql`SELECT u.id FROM purchases p JOIN users u ON u.id = p.user_id
      WHERE p.subscription_id = ${subscriptionId} AND u.status <> 'deleted' ORDER BY p.id DESC LIMIT 1`),
  ])
  return { purchase, holderId: purchase?.userId ?? subscriber?.id ?? null }
}

function newPurchase(tx: Command, buyer: Player | null, transaction: StoreTransaction): PurchaseRow {
  const { storeTransactionId, productId, subscriptionId = null } = transaction
  const forShop = buyer && PRODUCTS[productId].kind !== 'gold'
  return {
    id: newId(),
    storeTransactionId,
    subscriptionId,
    userId: buyer?.id ?? null,
    merchantId: forShop ? (buyer.merchantId ?? refuse('purchase-needs-shop')) : null,
    productId,
    state: 'pending',
    amount: amountOf(productId),
    expiresAt: null,
    createdAt: tx.now.toISOString(),
  }
}

async function advance(
  tx: Command,
  buyer: Player | null,
  stored: PurchaseRow | undefined,
  transaction: StoreTransaction,
): Promise<Purchase> {
  const before = stored ?? newPurchase(tx, buyer, transaction)
  const told = STATE_FOR[transaction.state]
  const state = STATE_ORDER.indexOf(told) > STATE_ORDER.indexOf(before.state) ? told : before.state
  // A store may lengthen a period under the same transaction, as in a grace period.
  const { expiresAt: toldEnd = null } = transaction
  const lengthened =
    toldEnd !== null && (!before.expiresAt || Date.parse(toldEnd) > Date.parse(before.expiresAt))
  const purchase = { ...before, state, expiresAt: lengthened ? toldEnd : before.expiresAt }
  const isNew = state !== stored?.state
  if (isNew || lengthened) await savePurchase(tx, buyer, purchase, stored?.state)
  return { id: purchase.id, productId: purchase.productId, state, isNew }
}

/** A verified receipt that an account sent. */
export async function claimTransaction(
  tx: Command,
  userId: string,
  transaction: StoreTransaction,
): Promise<Purchase> {
  const { purchase, holderId } = await lockTransaction(tx, transaction)
  if (holderId !== null && holderId !== userId) refuse('receipt-used')
  return advance(tx, await tx.lockPlayer(userId), purchase, transaction)
}

async function lockUnlessDeleted(tx: Command, userId: string | null): Promise<Player | null> {
  const user = await tx.row<{ id: string }>(
    sql`SELECT id FROM users WHERE id = ${userId} AND status <> 'deleted' FOR NO KEY UPDATE`,
  )
  return user ? tx.lockPlayer(user.id) : null
}

/** The store's own news: a refund, a renewal, or a pending payment that went through. */
export function hearFromStore(services: CommandServices, transaction: StoreTransaction): Promise<void> {
  return runCommand(services, async (tx) => {
    const { purchase, holderId } = await lockTransaction(tx, transaction)
    const buyer = await lockUnlessDeleted(tx, holderId)
    // A payment with no account waits for its receipt. A refund is kept, so that the receipt then grants nothing.
    if (buyer || transaction.state === 'refunded') await advance(tx, buyer, purchase, transaction)
  })
}
