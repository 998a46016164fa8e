import { DAY_MS, laterBy } from './dates'
import { isHeldOnce, type ItemType } from './items'

export const STAMP_CARD = {
  stampsRequired: { min: 1, max: 100 },
  /** Cards that one merchant can run at once. */
  maxRunning: 20,
  redeemableDaysAfterRetiring: 30,
} as const

/** When a retired card stops paying. Null while the card is running. */
export function redeemableUntil(card: { retiredAt: string | null }): string | null {
  if (card.retiredAt === null) return null
  return laterBy(new Date(card.retiredAt), STAMP_CARD.redeemableDaysAfterRetiring * DAY_MS).toISOString()
}

/** A card is redeemable while it is running, or was retired after this instant. */
export function retiredCardCutoff(now: Date): Date {
  return laterBy(now, -STAMP_CARD.redeemableDaysAfterRetiring * DAY_MS)
}

/** A full card always pays, so its reward cannot run out, pass a date, or be refused as a second copy. */
export function canBeCardReward(reward: {
  type: ItemType
  supply: number | null
  expiresAt: string | null
}): boolean {
  const { type, supply, expiresAt } = reward
  return type !== 'stamp' && !isHeldOnce(type) && supply === null && expiresAt === null
}
