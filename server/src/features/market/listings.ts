import { id } from '@stamp/core/contract/fields'
import type { Listing } from '@stamp/core/contract/market'
import { hasExpired } from '@stamp/core/rules/items'
import { minRankToBuy } from '@stamp/core/rules/market'
import { z } from 'zod'
import type { Reader } from '../../db/database'
import { readCursor, toPage } from '../../db/paging'
import { NO_SQL, sql, type Sql } from '../../db/sql'
import { merchantVisibleTo, notBlocked } from '../../db/visibility'
import { alreadyHeld, readItem } from '../../economy/items'
import { ITEM_SUMMARY_COLUMNS, readTemplates, summaryOf } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { requireListable } from './listable'

const RECENT_SALES = 3

type ListingRow = Omit<Listing, 'item' | 'minRank'> & Listing['item']

const SELECT_LISTINGS = sql`
  SELECT l.id, l.item_id AS item_instance_id, l.seller_id, u.handle AS seller_handle, l.currency, l.price, l.state,
    l.created_at, l.expires_at, i.serial, ${ITEM_SUMMARY_COLUMNS}
  FROM listings l JOIN users u ON u.id = l.seller_id JOIN items i ON i.id = l.item_id
    JOIN templates t ON t.id = l.template_id LEFT JOIN merchants m ON m.id = t.merchant_id`

function toListing(row: ListingRow, now: Date): Listing {
  const { id, itemInstanceId, sellerId, sellerHandle, currency, price, state, createdAt, ...item } = row
  return {
    ...{ id, itemInstanceId, sellerId, sellerHandle, currency, price, createdAt },
    state: state === 'open' && hasExpired(item, now) ? 'cancelled' : state,
    minRank: minRankToBuy(item.rarity),
    item: { ...item, id: itemInstanceId },
  }
}

async function readListings(db: Reader, clauses: Sql, now: Date): Promise<Listing[]> {
  const rows = await db.rows<ListingRow>(sql`${SELECT_LISTINGS} ${clauses}`)
  return rows.map((row) => toListing(row, now))
}

/** Sellers always see their own. Others do not past a block, or once the seller or the item's shop is suspended. */
function visibleTo(viewerId: string): Sql {
  return sql`(l.seller_id = ${viewerId} OR (u.status = 'active' AND ${notBlocked(viewerId, sql`l.seller_id`)}
    AND (t.merchant_id IS NULL OR ${merchantVisibleTo(viewerId)})))`
}

const unexpired = (now: Date): Sql => sql`(l.expires_at IS NULL OR l.expires_at > ${now})`

/** A hidden listing is refused like a closed one, which keeps a block private. */
export async function readListing(
  db: Reader,
  viewerId: string,
  listingId: string,
  now: Date,
): Promise<Listing> {
  const [listing] = await readListings(db, sql`WHERE l.id = ${listingId} AND ${visibleTo(viewerId)}`, now)
  return listing ?? refuse('listing-closed')
}

export const browse: Handler<'GET /listings'> = async ({ db, caller, input, now }) => {
  const { type, rarity, currency, limit } = input
  const before = readCursor(input.cursor, id)
  const listings = await readListings(
    db,
    sql`WHERE l.state = 'open' AND ${unexpired(now)} AND ${visibleTo(caller.userId)}
      ${type ? sql`AND l.type = ${type}` : NO_SQL}
      ${rarity ? sql`AND l.rarity = ${rarity}` : NO_SQL}
      ${currency ? sql`AND l.currency = ${currency}` : NO_SQL}
      ${before ? sql`AND l.id < ${before}` : NO_SQL}
      ORDER BY l.id DESC LIMIT ${limit + 1}`,
    now,
  )
  return toPage(listings, limit, (listing) => listing.id)
}

export const myListings: Handler<'GET /me/listings'> = async ({ db, caller, input, now }) => {
  const before = readCursor(input.cursor, z.tuple([z.boolean(), id]))
  const listings = await readListings(
    db,
    sql`WHERE l.seller_id = ${caller.userId} AND l.state <> 'cancelled' AND (l.state = 'sold' OR ${unexpired(now)})
      ${before ? sql`AND (l.state = 'open', l.id) < (${before[0]}, ${before[1]})` : NO_SQL}
      ORDER BY l.state = 'open' DESC, l.id DESC LIMIT ${input.limit + 1}`,
    now,
  )
  return toPage(listings, input.limit, (listing) => [listing.state === 'open', listing.id])
}

export const listingDetail: Handler<'GET /listings/:id'> = async ({ db, caller, input, now }) => {
  const listing = await readListing(db, caller.userId, input.id, now)
  const { templateId } = listing.item
  const template = (await readTemplates(db, [templateId], now)).get(templateId) ?? refuse('not-found')
  const [held, purchase] = await Promise.all([
    alreadyHeld(db, caller.userId, [template], now),
    db.row(sql`SELECT id FROM listings WHERE id = ${listing.id} AND buyer_id = ${caller.userId}`),
  ])
  const { description, terms } = template
  return {
    ...listing,
    description,
    terms,
    alreadyHeld: held.size > 0,
    boughtByCaller: purchase !== undefined,
  }
}

export const itemSale: Handler<'GET /items/:id/sale'> = async ({ db, caller, input, now }) => {
  const item = await readItem(db, caller.userId, input.id, now)
  const [[listing], recentSales] = await Promise.all([
    readListings(db, sql`WHERE l.item_id = ${item.id} AND l.state = 'open' AND ${unexpired(now)}`, now),
    db.rows<Pick<Listing, 'id' | 'currency' | 'price'> & { at: string }>(sql`
      SELECT id, currency, price, closed_at AS at FROM listings
      WHERE template_id = ${item.templateId} AND state = 'sold' ORDER BY closed_at DESC LIMIT ${RECENT_SALES}`),
  ])
  if (!listing) await requireListable(db, item, now)
  const { id, serial, expiresAt } = item
  return {
    item: { ...summaryOf(item.template), id, serial, expiresAt },
    listing: listing ?? null,
    recentSales,
  }
}
