import type { PlatformKey } from '../platform-items'
import type { Measure } from './measures'

/** What each size of goal pays. */
export const PRIZES = {
  1: { xp: 5, silver: 2 },
  2: { xp: 10, silver: 5 },
  3: { xp: 20, silver: 10 },
  4: { xp: 40, silver: 20 },
  5: { xp: 75, silver: 40 },
  6: { xp: 150, silver: 75 },
  7: { xp: 300, silver: 150 },
  8: { xp: 600, silver: 300 },
} as const

type Goal = [goal: number, size: keyof typeof PRIZES, english: string, spanish: string, item?: PlatformKey]

/** Stored progress points at a goal's measure and number: add and rename freely, but change neither. */
export type Goals = Partial<Record<Measure, Goal[]>>
