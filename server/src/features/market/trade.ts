import type { Listing } from '@stamp/core/contract/market'
import { buyingObstacle, splitPrice } from '@stamp/core/rules/market'
import { rankForXp } from '@stamp/core/rules/ranks'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { insertRow, sql, updateRow, type Sql } from '../../db/sql'
import { adjustBalance, spend } from '../../economy/balances'
import { readItem, setItemState, transferItem, type Item } from '../../economy/items'
import { activityItemOf } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { refuse } from '../../refusal'
import { requireListable } from './listable'
import { readListing } from './listings'

function requireOpen({ state }: Listing): void {
  if (state !== 'open') refuse(state === 'sold' ? 'listing-sold' : 'listing-closed')
}

export const list: Handler<'POST /listings'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const seller = await tx.lockPlayer(caller.userId)
    const item = await readItem(tx, seller.id, input.itemInstanceId, tx.now)
    await requireListable(tx, item, tx.now)
    const id = newId()
    setItemState(tx, [item], 'listed', { reason: 'listing' })
    tx.write(
      insertRow('listings', {
        id,
        itemId: item.id,
        sellerId: seller.id,
        currency: input.currency,
        price: input.price,
        state: 'open',
        templateId: item.templateId,
        type: item.type,
        rarity: item.template.rarity,
        expiresAt: item.expiresAt,
        createdAt: tx.now,
      }),
    )
    tx.report(seller, { kind: 'listed', item: activityItemOf(item.template) })
    return readListing(tx, seller.id, id, tx.now)
  })

export const buy: Handler<'POST /listings/:id/buy'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const { sellerId } = await readListing(tx, caller.userId, input.id, tx.now)
    const [buyer, seller] = await tx.lockPair(caller.userId, sellerId)
    const listing = await readListing(tx, buyer.id, input.id, tx.now)
    requireOpen(listing)
    const { currency, price, minRank } = listing
    const obstacle = buyingObstacle({ ...buyer, rankIndex: rankForXp(buyer.xp) }, listing)
    if (obstacle) refuse(obstacle, { minRank, missing: Math.max(0, price - buyer[currency]) })

    const item = await readItem(tx, seller.id, listing.itemInstanceId, tx.now)
    const { fee, net } = splitPrice(price)
    await transferItem(tx, item, buyer, 'trade')
    spend(tx, buyer, currency, price, { reason: 'trade' })
    adjustBalance(tx, seller, currency, net, { reason: 'trade' })
    const sale = { state: 'sold', buyerId: buyer.id, fee, commandId: tx.id, closedAt: tx.now }
    tx.write(updateRow('listings', listing.id, sale))

    const trade = { kind: 'traded', item: activityItemOf(item.template), currency, price, net } as const
    tx.report(buyer, { ...trade, role: 'buyer', withUserId: seller.id })
    tx.report(seller, { ...trade, role: 'seller', withUserId: buyer.id })
    return { ...listing, state: 'sold' as const }
  })

/** Cancels those of a locked seller's open listings that match, and gives their items, still listed. */
function cancelListings(tx: Command, seller: Player, matching: Sql): Promise<Item[]> {
  return tx.rows(sql`
    WITH cancelled AS (
      UPDATE listings SET state = 'cancelled', closed_at = ${tx.now}
      WHERE seller_id = ${seller.id} AND state = 'open' AND ${matching} RETURNING item_id)
    SELECT i.* FROM items i JOIN cancelled ON i.id = cancelled.item_id WHERE i.state = 'listed'`)
}

export async function cancelExpired(tx: Command, sellerId: string): Promise<void> {
  const items = await cancelListings(tx, await tx.lockPlayer(sellerId), sql`expires_at <= ${tx.now}`)
  setItemState(tx, items, 'expired', { reason: 'expiry' })
}

export async function cancelAllOfDeleted(tx: Command, seller: Player): Promise<void> {
  setItemState(tx, await cancelListings(tx, seller, sql`true`), 'expired', { reason: 'account-deleted' })
}

export const cancel: Handler<'POST /listings/:id/cancel'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const seller = await tx.lockPlayer(caller.userId)
    const listing = await readListing(tx, seller.id, input.id, tx.now)
    if (listing.sellerId !== seller.id) refuse('not-allowed')
    requireOpen(listing)
    const items = await cancelListings(tx, seller, sql`id = ${listing.id}`)
    setItemState(tx, items, 'owned', { reason: 'unlisting' })
    return { ...listing, state: 'cancelled' as const }
  })
