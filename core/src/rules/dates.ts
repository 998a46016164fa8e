import { remembered } from './remembered'

/** A calendar date with no zone, as `YYYY-MM-DD`. Such strings sort by date. */
export type LocalDate = string

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

export const isoTime = remembered((time: number) => new Date(time).toISOString())

/** The first instant of a date in UTC. */
export const midnightOf = remembered((date: LocalDate) => Date.parse(date))

const dateOfDay = remembered((day: number): LocalDate => isoTime(day * DAY_MS).slice(0, 10))

export function dateInUtc(time: number): LocalDate {
  return dateOfDay(Math.floor(time / DAY_MS))
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateInUtc(midnightOf(date) + days * DAY_MS)
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (midnightOf(to) - midnightOf(from)) / DAY_MS
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(date: LocalDate): number {
  return (new Date(midnightOf(date)).getUTCDay() + 6) % 7
}

export function laterBy(instant: Date, milliseconds: number): Date {
  return new Date(instant.getTime() + milliseconds)
}
