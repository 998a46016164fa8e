import type { Effect, ItemType, Rarity } from './items'

/** An item that belongs to no merchant. It has no supply, so issuing one locks no shared row. */
export interface PlatformItem {
  type: ItemType
  rarity: Rarity
  name: string
  description: string
  effect?: Effect
  /** Prize keys and their weights. */
  pool?: Record<string, number>
  transferable?: false
}

const streakBadge = (name: string, days: number, rarity: Rarity): PlatformItem => ({
  type: 'badge',
  rarity,
  name,
  description: `Earned by checking in ${days} days in a row.`,
  transferable: false,
})

const keepsake = (name: string, rarity: Rarity): PlatformItem => ({
  type: 'collectible',
  rarity,
  name,
  description: 'One of the four street keepsakes, found only in streak boxes.',
})

const honour = (name: string, rarity: Rarity): PlatformItem => ({
  type: 'badge',
  rarity,
  name,
  description: 'Earned only by reaching a milestone.',
  transferable: false,
})

const souvenir = (name: string): PlatformItem => ({
  type: 'collectible',
  rarity: 'epic',
  name,
  description: 'Earned only during its seasonal event.',
  transferable: false,
})

/** Stored items point at these keys: add freely, but never rename or remove one. */
export const PLATFORM_ITEMS = {
  'streak-freeze': {
    type: 'consumable',
    rarity: 'rare',
    name: 'Streak freeze',
    description: 'Once armed, it covers one missed day.',
    effect: 'streak-freeze',
  },
  'double-xp': {
    type: 'consumable',
    rarity: 'common',
    name: 'Double XP',
    description: 'Doubles the XP of your next check-in.',
    effect: 'double-xp',
  },
  'extra-check-in': {
    type: 'consumable',
    rarity: 'uncommon',
    name: 'Extra check-in',
    description: 'Gives you one more check-in today.',
    effect: 'extra-check-in',
  },
  'streak-box': {
    type: 'mystery-box',
    rarity: 'rare',
    name: 'Streak box',
    description: 'Earned on every seventh day of a streak.',
    pool: {
      'double-xp': 45,
      'extra-check-in': 25,
      'streak-freeze': 20,
      'keepsake-cobblestone': 4,
      'keepsake-lantern': 3,
      'keepsake-weathervane': 2,
      'keepsake-key': 1,
    },
  },
  'keepsake-cobblestone': keepsake('Lucky cobblestone', 'uncommon'),
  'keepsake-lantern': keepsake('Corner lantern', 'rare'),
  'keepsake-weathervane': keepsake('Copper weathervane', 'epic'),
  'keepsake-key': keepsake('Key to the town', 'legendary'),
  'streak-badge-7': streakBadge('Seven-day badge', 7, 'uncommon'),
  'streak-badge-30': streakBadge('Thirty-day badge', 30, 'rare'),
  'streak-badge-100': streakBadge('Hundred-day badge', 100, 'epic'),
  'streak-badge-365': streakBadge('Full-year badge', 365, 'legendary'),
  'honour-footsteps': honour('Golden footsteps', 'rare'),
  'honour-stamps': honour('Master of stamps', 'epic'),
  'honour-quests': honour('Town hero', 'epic'),
  'honour-collector': honour('Curator’s seal', 'epic'),
  'honour-overlord': honour('Overlord’s crown', 'legendary'),
  'souvenir-fresh-start': souvenir('Midnight sparkler'),
  'souvenir-carnival': souvenir('Carnival mask'),
  'souvenir-green-trail': souvenir('Pressed clover'),
  'souvenir-market-days': souvenir('Brass market bell'),
  'souvenir-grand-tour': souvenir('Pocket compass'),
  'souvenir-home-again': souvenir('Enamel house number'),
  'souvenir-lantern-nights': souvenir('Paper moon'),
  'souvenir-shop-small': souvenir('Snow-globe street'),
} satisfies Record<string, PlatformItem>

export type PlatformKey = keyof typeof PLATFORM_ITEMS
