import type { LocalDate } from './dates'
import type { Point } from './distance'

export interface LastCheckIn {
  day: LocalDate
  at: string
  /** The branch's position; the player's is never stored. */
  place: Point
  timeZone: string
  /** Every branch checked in at on `day`. */
  branchIds: string[]
}

/** Why a day kept the streak going. */
export const DAY_MARKS = ['checked', 'frozen', 'travel'] as const
export type DayMark = (typeof DAY_MARKS)[number]

export interface MarkedDay {
  day: LocalDate
  mark: DayMark
}

export interface Streak {
  /** The run as of the last check-in. It may have lapsed since. */
  days: number
  best: number
  totalDays: number
  last: LastCheckIn | null
  /** Just enough days to draw the week strip without reading history. */
  recent: MarkedDay[]
}

export interface PowerUps {
  /** When each armed freeze was armed, oldest first. */
  freezesArmedAt: string[]
  doubleXpArmed: boolean
  /** The last day on which a check-in's XP was doubled. */
  doubleXpDay: LocalDate | null
  /** The day that has one more check-in. */
  extraCheckInDay: LocalDate | null
  /** The merchants whose next grant of stamps is doubled. */
  doubleStampsAt: string[]
}

/** Totals by period key, then by measure. Achievements are goals over these. */
export type Counters = Record<string, Record<string, number>>

/** All that the rules know of a player. It is one row, so one lock and one read cover it. */
export interface PlayerState {
  xp: number
  silver: number
  gold: number
  /** The zone of the branch where the player last stood, or the one given at sign-up. */
  timeZone: string
  streak: Streak
  powerUps: PowerUps
  counters: Counters
}

/** The part of a player that check-ins read and change. */
export type Walker = Pick<PlayerState, 'xp' | 'timeZone' | 'streak' | 'powerUps'>

export const NO_STREAK: Streak = { days: 0, best: 0, totalDays: 0, last: null, recent: [] }

export const NO_POWER_UPS: PowerUps = {
  freezesArmedAt: [],
  doubleXpArmed: false,
  doubleXpDay: null,
  extraCheckInDay: null,
  doubleStampsAt: [],
}
