// Shapes that several areas answer with.
import { z } from 'zod'
import { LANGUAGES } from '../rules/account'
import { EFFECTS, ITEM_TYPES, RARITIES } from '../rules/items'
import { instant } from './fields'

/** All that a screen needs to draw and name an item. */
export const itemSummary = z.object({
  templateId: z.string(),
  type: z.enum(ITEM_TYPES),
  name: z.string(),
  rarity: z.enum(RARITIES),
  imageUrl: z.string().nullable(),
  effect: z.enum(EFFECTS).nullable(),
  supply: z.int().nullable(),
  /** Null for the platform's own items, which have a `platformKey` instead. */
  merchantId: z.string().nullable(),
  merchantName: z.string().nullable(),
  platformKey: z.string().nullable(),
})
export type ItemSummary = z.infer<typeof itemSummary>

/** One unit that a player has just received. */
export const receivedItem = itemSummary.extend({
  id: z.string(),
  serial: z.int().nullable(),
  expiresAt: instant.nullable(),
})
export type ReceivedItem = z.infer<typeof receivedItem>

export const paidReward = z.object({ xp: z.int(), silver: z.int(), items: z.array(receivedItem) })
export type PaidReward = z.infer<typeof paidReward>

/** A quest or an achievement that an action moved forward. */
export const progressNote = z.object({
  kind: z.enum(['quest', 'achievement']),
  id: z.string(),
  title: z.string(),
  /** An achievement's title in each language. A quest's is the merchant's own text. */
  titles: z.record(z.enum(LANGUAGES), z.string()).optional(),
  value: z.int(),
  goal: z.int(),
})
export type ProgressNote = z.infer<typeof progressNote>
