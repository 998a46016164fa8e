export const ITEM_TYPES = [
  'stamp',
  'badge',
  'coupon',
  'collectible',
  'mystery-box',
  'gacha',
  'consumable',
] as const
export type ItemType = (typeof ITEM_TYPES)[number]

/** Lowest first. */
export const RARITIES = ['common', 'uncommon', 'rare', 'epic', 'legendary'] as const
export type Rarity = (typeof RARITIES)[number]

export const EFFECTS = ['streak-freeze', 'double-xp', 'extra-check-in', 'double-stamps'] as const
export type Effect = (typeof EFFECTS)[number]

export const ITEM_STATES = ['owned', 'listed', 'used', 'redeemed', 'expired'] as const
export type ItemState = (typeof ITEM_STATES)[number]

/** How an item reached its present holder. */
export const ITEM_SOURCES = [
  'till',
  'offer',
  'stamp-card',
  'quest',
  'mystery-box',
  'gacha',
  'airdrop',
  'gift',
  'trade',
  'streak',
  'achievement',
] as const
export type ItemSource = (typeof ITEM_SOURCES)[number]

export function rarityLevel(rarity: Rarity): number {
  return RARITIES.indexOf(rarity)
}

export function isHeldOnce(type: ItemType): boolean {
  return type === 'badge' || type === 'gacha'
}

export function hasExpired(thing: { expiresAt: string | null }, now: Date): boolean {
  return thing.expiresAt !== null && Date.parse(thing.expiresAt) <= now.getTime()
}

/** A template that its shop no longer gives out. */
export function isWithdrawn(
  template: { retiredAt: string | null; expiresAt: string | null },
  now: Date,
): boolean {
  return template.retiredAt !== null || hasExpired(template, now)
}

/** Expiry is worked out when read, so no job has to run on time. A spent item stays spent. */
export function stateAt(item: { state: ItemState; expiresAt: string | null }, now: Date): ItemState {
  const held = item.state === 'owned' || item.state === 'listed'
  return held && hasExpired(item, now) ? 'expired' : item.state
}
