import type { RandomInt } from './codes'
import { hasExpired, rarityLevel, type Rarity } from './items'
import { meetsGuarantee, type Guarantee } from './minting'

export const DRAW_KINDS = ['mystery-box', 'gacha'] as const
export type DrawKind = (typeof DRAW_KINDS)[number]

/** Why a prize of the pool cannot come out of the next draw. */
export const OUT_REASONS = ['sold-out', 'expired', 'retired', 'already-held', 'below-guarantee'] as const
export type OutReason = (typeof OUT_REASONS)[number]

export interface Candidate {
  rarity: Rarity
  weight: number
  unitsLeft: number | null
  expiresAt: string | null
  retiredAt: string | null
  /** A badge that this player holds, and so cannot receive again. */
  heldOnce: boolean
}

export interface DrawSetting {
  kind: DrawKind
  guarantee: Guarantee | null
  /** This player's plays since a prize last met the guarantee. */
  misses: number
  now: Date
}

export type Chance<Prize> = Prize & { out: OutReason | null; chance: number }

export interface Odds<Prize> {
  /** Rarest first, with those that cannot be won last. */
  prizes: Chance<Prize>[]
  /** The guarantee is met within this many plays. Null when there is none, or nothing in stock meets it. */
  playsToGuarantee: number | null
}

function outReason(prize: Candidate, { kind, now }: DrawSetting): OutReason | null {
  if (hasExpired(prize, now)) return 'expired'
  if (prize.unitsLeft !== null && prize.unitsLeft <= 0) return 'sold-out'
  // A box was packed when it was minted, so retiring a prize does not take it out.
  if (prize.retiredAt !== null && kind === 'gacha') return 'retired'
  return prize.heldOnce ? 'already-held' : null
}

export function totalWeight(prizes: readonly { weight: number }[]): number {
  return prizes.reduce((total, prize) => total + prize.weight, 0)
}

/** The true odds of one player's next draw: what is shown, what is drawn from and what is stored. */
export function oddsOf<Prize extends Candidate>(pool: readonly Prize[], setting: DrawSetting): Odds<Prize> {
  const { guarantee, misses } = setting
  const stocked = pool.map((prize) => ({ ...prize, out: outReason(prize, setting) }))
  const qualifies = (prize: Candidate): boolean =>
    guarantee !== null && meetsGuarantee(prize.rarity, guarantee)
  const canKeep = guarantee !== null && stocked.some((prize) => prize.out === null && qualifies(prize))
  const playsToGuarantee = canKeep ? Math.max(1, guarantee.withinPlays - misses) : null
  for (const prize of stocked) {
    if (playsToGuarantee === 1 && !qualifies(prize)) prize.out ??= 'below-guarantee'
  }
  const total = totalWeight(stocked.filter((prize) => prize.out === null))
  const prizes = stocked
    .map((prize) => ({ ...prize, chance: prize.out === null ? prize.weight / total : 0 }))
    .sort(
      (a, b) =>
        Number(a.out !== null) - Number(b.out !== null) ||
        rarityLevel(b.rarity) - rarityLevel(a.rarity) ||
        a.weight - b.weight,
    )
  return { prizes, playsToGuarantee }
}

export function winnable<Prize>(odds: Odds<Prize>): Chance<Prize>[] {
  return odds.prizes.filter((prize) => prize.out === null)
}

/** Whole-number weights, so no rounding favours a prize. Undefined when there is nothing to win. */
export function pickPrize<Prize extends Candidate>(
  odds: Odds<Prize>,
  randomInt: RandomInt,
): Prize | undefined {
  const prizes = winnable(odds)
  if (prizes.length === 0) return undefined
  let ticket = randomInt(totalWeight(prizes))
  return prizes.find((prize) => (ticket -= prize.weight) < 0)
}

export function missesAfter(won: Rarity, { guarantee, misses }: DrawSetting): number {
  return guarantee === null || meetsGuarantee(won, guarantee) ? 0 : misses + 1
}

/** A chance as a percentage, to as many places as keep it from reading as impossible or certain. */
export function percentOf(chance: number): number {
  const percent = chance * 100
  const nearestEnd = Math.min(percent, 100 - percent)
  if (nearestEnd === 0) return percent
  return Number(percent.toFixed(Math.max(1, 1 - Math.floor(Math.log10(nearestEnd)))))
}
