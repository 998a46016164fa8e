import type { LocalDate } from './dates'
import type { Effect, ItemSource, ItemType, Rarity } from './items'

export interface ActivityItem {
  templateId: string
  merchantId: string | null
  type: ItemType
  rarity: Rarity
  name: string
  platformKey: string | null
}

type Happening =
  | {
      kind: 'checked-in'
      merchantId: string
      branchId: string
      merchantName: string
      /** The date and hour on the branch's own clock. */
      branchDay: LocalDate
      branchHour: number
      firstOfDay: boolean
      streakDays: number
    }
  /** A new unit reached the player first-hand. Gifts and trades are never reported as this. */
  | { kind: 'collected'; item: ActivityItem; count: number; source: ItemSource; branchId: string | null }
  | {
      kind: 'coupon-redeemed'
      item: ActivityItem
      merchantId: string
      branchId: string
      branchDay: LocalDate
    }
  | { kind: 'card-redeemed'; merchantId: string; cardId: string; reward: ActivityItem }
  | { kind: 'drew'; from: 'mystery-box' | 'gacha'; prize: ActivityItem }
  | { kind: 'used'; effect: Effect; merchantId: string | null }
  | { kind: 'listed'; item: ActivityItem }
  | {
      kind: 'traded'
      role: 'buyer' | 'seller'
      item: ActivityItem
      currency: 'gold' | 'silver'
      price: number
      /** What the seller received: the price less the fee. */
      net: number
      withUserId: string
    }
  | { kind: 'gifted'; item: ActivityItem; toUserId: string }
  | { kind: 'gift-received'; item: ActivityItem; itemId: string; fromUserId: string; fromHandle: string }
  | { kind: 'ranked-up'; rankIndex: number }
  | { kind: 'quest-accepted'; merchantId: string }
  | { kind: 'quest-claimed'; merchantId: string; title: string }
  | { kind: 'achievement-claimed'; achievementId: string }
  | { kind: 'joined-party' }
  | { kind: 'reacted' }

/**
 * What a command says a player did. Quests, achievements, analytics and the party feed follow from it.
 * With `undoes`, it takes back the same activity that happened at that instant.
 */
export type Activity = Happening & { undoes?: string }
