import { z } from 'zod'
import type { ActivityItem } from '../rules/activity'
import { BADGE_SLOTS, INVENTORY_SORTS } from '../rules/inventory'
import { ITEM_SOURCES, ITEM_STATES, ITEM_TYPES, RARITIES } from '../rules/items'
import { LEDGER_REASONS } from '../rules/ledger'
import { LIMITS } from '../rules/limits'
import { byId, id, instant, listOf, nothing, paging, text } from './fields'
import { shopSummary } from './merchants'
import type { RouteTable } from './route'
import { itemSummary, progressNote, receivedItem } from './shapes'

const card = z.object({
  id: z.string(),
  stampsRequired: z.int(),
  reward: itemSummary,
  endsAt: instant.nullable().describe('Set once the card is retired: it can be redeemed until then.'),
})
export type Card = z.infer<typeof card>

/** A player's stamps at one shop, and the cards that they can fill. */
const stampBook = z.object({
  shop: shopSummary,
  stamps: z.int().describe('Unlisted and unexpired.'),
  cards: z.array(card),
})
export type StampBook = z.infer<typeof stampBook>

const unit = z.object({
  id: z.string(),
  code: z.string().optional().describe('Only on a coupon that can be spent.'),
  serial: z.int().nullable(),
  source: z.enum(ITEM_SOURCES),
  note: z.string().nullable(),
  acquiredAt: instant,
  expiresAt: instant.nullable(),
})
export type Unit = z.infer<typeof unit>

const heldItem = itemSummary.extend({
  ...unit.shape,
  state: z.enum(ITEM_STATES),
  description: z.string(),
  terms: z.string(),
  transferable: z.boolean(),
  stampCost: z.int().nullable(),
})

/** Like items in one state. The unit's own fields are those of the one to spend first. */
const stack = heldItem.extend({
  count: z.int(),
  isNew: z.boolean(),
  spares: z.array(unit).describe('The next few coupons of the stack.'),
  stampBook: stampBook.optional(),
})
export type Stack = z.infer<typeof stack>

const pastItem = receivedItem.extend({ state: z.enum(ITEM_STATES), endedAt: instant })
export type PastItem = z.infer<typeof pastItem>

const storyEvent = z.object({
  id: z.int(),
  at: instant,
  reason: z.enum(LEDGER_REASONS),
  arrived: z.boolean().describe('The item reached this holder, rather than changing in their hands.'),
  mine: z.boolean(),
  holder: z
    .object({ id: z.string(), handle: z.string() })
    .nullable()
    .describe('Null for a blocked, suspended or deleted account.'),
  branchName: z.string().nullable().describe('Only on the caller’s own events.'),
})
export type StoryEvent = z.infer<typeof storyEvent>

const itemDetail = heldItem.extend({
  count: z.int().describe('Like items that the player holds unlisted, this one included if it is such.'),
  others: z.array(unit).describe('Some of those, in the order to spend them, without this one.'),
  story: z.array(storyEvent).describe('The latest events, newest first.'),
  hasPartyMate: z.boolean().describe('The player’s party has someone whom they may give to.'),
  onProfile: z.boolean(),
})
export type ItemDetail = z.infer<typeof itemDetail>

const activePowerUps = z.object({
  freezes: z.int(),
  doubleXp: z.boolean(),
  extraCheckIn: z.boolean(),
  doubleStampsAt: z.array(shopSummary),
})
export type ActivePowerUps = z.infer<typeof activePowerUps>

const stampEvent = z.object({
  id: z.int(),
  at: instant,
  change: z.int(),
  reason: z.enum(LEDGER_REASONS),
  branchName: z.string().nullable(),
})
export type StampEvent = z.infer<typeof stampEvent>

const shownBadge = itemSummary.extend({ id: z.string() })
export type ShownBadge = z.infer<typeof shownBadge>

const albumEntry = itemSummary.extend({
  count: z.int(),
  held: z.object({ id: z.string(), serial: z.int().nullable() }).nullable(),
  obtainable: z.boolean().describe('False when no more will be issued, so that only another player has one.'),
})
export type AlbumEntry = z.infer<typeof albumEntry>

const offer = itemSummary.extend({
  description: z.string(),
  left: z.int().nullable(),
  status: z.enum(['open', 'needs-check-in', 'claimed', 'held', 'sold-out', 'paused']),
})
export type Offer = z.infer<typeof offer>

const reward = z.object({ item: receivedItem, progress: z.array(progressNote) })
export type ItemReward = z.infer<typeof reward>

/** What the socket's `granted` event carries. */
export interface Grant {
  id: string
  item: ActivityItem
  count: number
}

const type = z.enum(ITEM_TYPES).optional()

export const inventoryRoutes = {
  'GET /inventory': {
    summary: 'Held items in stacks, type by type. `search` ignores case and accents.',
    access: 'user',
    input: z.object({
      type,
      rarity: z.enum(RARITIES).optional(),
      merchantId: id.optional(),
      search: text(LIMITS.name).optional(),
      orPlatformKeys: text(LIMITS.description)
        .optional()
        .describe('Keys, with commas between, of platform items that match `search` in the app’s language.'),
      only: z.enum(['expiring', 'listed']).optional(),
      sort: z.enum(INVENTORY_SORTS).default('newest'),
      ...paging,
    }),
    output: listOf(stack),
  },
  'GET /inventory/overview': {
    summary: 'Active power-ups, and how many items (up to 100) expire within a week.',
    access: 'user',
    input: nothing,
    output: z.object({ powerUps: activePowerUps, expiringSoon: z.int() }),
  },
  'GET /inventory/shops': {
    summary: 'The shops whose items the player holds.',
    access: 'user',
    input: z.object({ type, ...paging }),
    output: listOf(shopSummary),
  },
  'GET /inventory/past': {
    summary: 'Used, redeemed and expired items, latest first. Spent stamps are in their card’s history.',
    access: 'user',
    input: z.object(paging),
    output: listOf(pastItem),
  },
  'POST /inventory/seen': {
    summary: 'Take the "new" mark off these stacks.',
    access: 'user',
    input: z.object({ templateIds: z.array(id).max(LIMITS.pageRows) }),
    output: nothing,
  },
  'GET /items/:id': {
    summary: 'One of the player’s items, in any state, with its story.',
    access: 'user',
    input: byId,
    output: itemDetail,
  },
  'POST /items/:id/use': {
    summary: 'Use a consumable. One that would do nothing is refused and kept.',
    access: 'user',
    input: byId,
    output: z.object({ powerUps: activePowerUps, progress: z.array(progressNote) }),
  },
  'GET /merchants/:id/stamp-book': {
    summary: 'The player’s stamps at a shop, and its cards.',
    access: 'user',
    input: byId,
    output: stampBook,
  },
  'GET /merchants/:id/stamp-book/history': {
    summary: 'How the player’s stamps at a shop came and went, newest first.',
    access: 'user',
    input: byId.extend(paging),
    output: listOf(stampEvent),
  },
  'POST /stamp-cards/:id/redeem': {
    summary: 'Spend the oldest stamps on a card’s reward.',
    access: 'user',
    input: byId,
    output: reward,
  },
  'GET /users/:id/badges': {
    summary: 'The badges on a player’s profile.',
    access: 'user',
    input: byId,
    output: listOf(shownBadge),
  },
  'POST /me/badges': {
    summary: 'Choose the badges on the profile, in order.',
    access: 'user',
    input: z.object({ itemIds: z.array(id).max(BADGE_SLOTS) }),
    output: listOf(shownBadge),
  },
  'GET /album': {
    summary: 'A shop’s collectibles, held and missing; without `merchantId`, the platform’s.',
    access: 'user',
    input: z.object({ merchantId: id.optional(), ...paging }),
    output: listOf(albumEntry).extend({ shop: shopSummary.nullable(), found: z.int(), total: z.int() }),
  },
  'GET /merchants/:id/offers': {
    summary: 'What a shop gives free, once to each player who has checked in there.',
    access: 'user',
    input: byId.extend(paging),
    output: listOf(offer),
  },
  'POST /offers/:id/claim': {
    summary: 'Claim an offer by its template’s id.',
    access: 'user',
    input: byId,
    output: reward,
  },
} satisfies RouteTable
