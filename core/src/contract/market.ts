import { z } from 'zod'
import { ITEM_TYPES, RARITIES } from '../rules/items'
import { CURRENCIES, PRICE } from '../rules/market'
import { byId, id, instant, listOf, paging } from './fields'
import type { RouteTable } from './route'
import { receivedItem } from './shapes'

const currency = z.enum(CURRENCIES)

const listing = z.object({
  id: z.string(),
  itemInstanceId: z.string(),
  sellerId: z.string(),
  sellerHandle: z.string(),
  currency,
  price: z.int(),
  /** A listing whose item has expired reads as cancelled. */
  state: z.enum(['open', 'sold', 'cancelled']),
  minRank: z.int(),
  createdAt: instant,
  item: receivedItem,
})
export type Listing = z.infer<typeof listing>

const listingDetail = listing.extend({
  description: z.string(),
  terms: z.string(),
  /** True for a badge or a gacha pass of which the caller already holds one. */
  alreadyHeld: z.boolean(),
  boughtByCaller: z.boolean(),
})
export type ListingDetail = z.infer<typeof listingDetail>

export const marketRoutes = {
  'GET /listings': {
    summary: 'Open listings that the caller may see, newest first. Those above their rank are included.',
    access: 'user',
    input: z.object({
      type: z.enum(ITEM_TYPES).optional(),
      rarity: z.enum(RARITIES).optional(),
      currency: currency.optional(),
      ...paging,
    }),
    output: listOf(listing),
  },
  'GET /me/listings': {
    summary: "The caller's open listings, then those that sold, newest first.",
    access: 'user',
    input: z.object(paging),
    output: listOf(listing),
  },
  'GET /listings/:id': {
    summary: "One listing in any state, with its item's terms.",
    access: 'user',
    input: byId,
    output: listingDetail,
  },
  'GET /items/:id/sale': {
    summary:
      "One of the caller's items as the market sees it: its open listing, and what its like last sold for.",
    access: 'user',
    input: byId,
    output: z.object({
      item: receivedItem,
      listing: listing.nullable(),
      recentSales: z.array(z.object({ id: z.string(), currency, price: z.int(), at: instant })),
    }),
  },
  'POST /listings': {
    summary:
      'Offer an item for sale. Until it is sold or the listing is cancelled, it cannot be used or gifted.',
    access: 'user',
    input: z.object({ itemInstanceId: id, currency, price: z.int().min(PRICE.min).max(PRICE.max) }),
    output: listing,
  },
  'POST /listings/:id/buy': {
    summary: 'Pay the price and take the item. The seller is paid the price less the fee.',
    access: 'user',
    input: byId,
    output: listing,
  },
  'POST /listings/:id/cancel': {
    summary: "Take one of the caller's listings off the market.",
    access: 'user',
    input: byId,
    output: listing,
  },
} satisfies RouteTable
