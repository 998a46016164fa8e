/** Each rank's key (its name is in the app's catalogue) and the XP that reaches it. */
export const RANKS = [
  { key: 'newcomer', xp: 0 },
  { key: 'stroller', xp: 100 },
  { key: 'wanderer', xp: 300 },
  { key: 'regular', xp: 700 },
  { key: 'scout', xp: 1500 },
  { key: 'pathfinder', xp: 3000 },
  { key: 'insider', xp: 5500 },
  { key: 'trailblazer', xp: 9000 },
  { key: 'champion', xp: 14_000 },
  { key: 'legend', xp: 21_000 },
  { key: 'overlord', xp: 30_000 },
] as const

export interface Perks {
  dailyCheckIns: number
  questSlots: number
  marketTier: number
}

export function rankForXp(xp: number): number {
  return Math.max(0, RANKS.filter((rank) => xp >= rank.xp).length - 1)
}

export function perksForRank(rankIndex: number): Perks {
  return {
    dailyCheckIns: 1 + Math.floor(rankIndex / 2),
    questSlots: 2 + Math.floor(rankIndex / 3),
    marketTier: Math.floor(rankIndex / 4),
  }
}

/** The perks that grow on reaching this rank. Ranks 1, 5 and 7 have none. */
export function perksGainedAt(rankIndex: number): (keyof Perks)[] {
  if (rankIndex <= 0) return []
  const before = perksForRank(rankIndex - 1)
  const after = perksForRank(rankIndex)
  return (Object.keys(after) as (keyof Perks)[]).filter((perk) => after[perk] > before[perk])
}

/** The next rank above this one that raises the given perk, or any perk. */
export function nextRankWithPerk(rankIndex: number, perk?: keyof Perks): number | null {
  const next = RANKS.findIndex(
    (_, index) => index > rankIndex && perksGainedAt(index).some((gained) => !perk || gained === perk),
  )
  return next === -1 ? null : next
}
