import type { PlatformKey } from './platform-items'

export const CHECK_IN_XP = 10
export const STREAK_XP = { perDay: 5, cap: 50 } as const
export const MAX_ARMED_FREEZES = 2

const SILVER = { day: 3, amount: 20 } as const
const BOX_EVERY = 7
const FREEZE = { first: 10, every: 30 } as const
const BADGE_DAYS = [7, 30, 100, 365] as const

export interface Bonus {
  silver: number
  items: PlatformKey[]
}

/** One reward still ahead in a run. */
export interface Milestone {
  day: number
  prize: PlatformKey | 'silver'
}

/** Paid on top of the day's first check-in. */
export function streakXp(streakDays: number): number {
  return Math.min(STREAK_XP.cap, STREAK_XP.perDay * (streakDays - 1))
}

/** What reaching this day of a run pays. A badge comes once, so only past the best run so far. */
export function bonusOn(streakDays: number, bestBefore: number): Bonus {
  const items: PlatformKey[] = []
  if (streakDays % BOX_EVERY === 0) items.push('streak-box')
  if (streakDays === FREEZE.first || streakDays % FREEZE.every === 0) items.push('streak-freeze')
  const badge = BADGE_DAYS.find((day) => day === streakDays && day > bestBefore)
  if (badge) items.push(`streak-badge-${badge}`)
  return { silver: streakDays === SILVER.day ? SILVER.amount : 0, items }
}

export function paysAnything(bonus: Bonus): boolean {
  return bonus.silver > 0 || bonus.items.length > 0
}

/** The next reward of each kind, soonest first. */
export function milestonesAfter(streakDays: number, best: number): Milestone[] {
  const nextMultiple = (every: number): number => (Math.floor(streakDays / every) + 1) * every
  const badge = BADGE_DAYS.find((day) => day > best)
  const milestones: Milestone[] = [
    { day: SILVER.day, prize: 'silver' },
    { day: nextMultiple(BOX_EVERY), prize: 'streak-box' },
    { day: streakDays < FREEZE.first ? FREEZE.first : nextMultiple(FREEZE.every), prize: 'streak-freeze' },
  ]
  if (badge) milestones.push({ day: badge, prize: `streak-badge-${badge}` })
  return milestones.filter(({ day }) => day > streakDays).sort((a, b) => a.day - b.day)
}
