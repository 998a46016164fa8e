import type { Rarity } from './items'
import { perksForRank, RANKS } from './ranks'

export const CURRENCIES = ['gold', 'silver'] as const
export type Currency = (typeof CURRENCIES)[number]

export const PRICE = { min: 1, max: 1_000_000 } as const
export const FEE_PERCENT = 5

const TIER_OF_RARITY: Record<Rarity, number> = { common: 0, uncommon: 0, rare: 1, epic: 2, legendary: 2 }

/** The fee rounds down, in the seller's favour. */
export function splitPrice(price: number): { fee: number; net: number } {
  const fee = Math.floor((price * FEE_PERCENT) / 100)
  return { fee, net: price - fee }
}

/** The lowest rank whose market tier may buy this rarity. Any rank may sell it. */
export function minRankToBuy(rarity: Rarity): number {
  return RANKS.findIndex((_, rank) => perksForRank(rank).marketTier >= TIER_OF_RARITY[rarity])
}

interface Buyer extends Record<Currency, number> {
  id: string
  rankIndex: number
}

interface Offer {
  sellerId: string
  minRank: number
  currency: Currency
  price: number
}

export type BuyingObstacle = 'own-listing' | 'rank-too-low' | 'gold-owed' | `not-enough-${Currency}`

/** The first thing that stops this player from paying for this listing. */
export function buyingObstacle(buyer: Buyer, offer: Offer): BuyingObstacle | null {
  if (buyer.id === offer.sellerId) return 'own-listing'
  if (buyer.rankIndex < offer.minRank) return 'rank-too-low'
  if (buyer.gold < 0) return 'gold-owed'
  return buyer[offer.currency] < offer.price ? `not-enough-${offer.currency}` : null
}
