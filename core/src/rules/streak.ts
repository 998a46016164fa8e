import type { LostRun } from '../contract/check-in'
import { addDays, daysBetween, HOUR_MS, type LocalDate } from './dates'
import type { LastCheckIn, MarkedDay, PlayerState } from './player'
import { dateIn, endOfDate, offsetMs } from './zones'

type StreakHolder = Pick<PlayerState, 'timeZone' | 'streak' | 'powerUps'>

const FLIGHT_APART_MS = 3 * HOUR_MS

/** Where a run stands on a given day, before that day's check-in. */
export interface Run {
  day: LocalDate
  days: number
  /** The days since the last check-in that a freeze or a journey covers. */
  covered: MarkedDay[]
  freezesNeeded: number
  lost: LostRun | null
}

/** A player's day only moves forward, even when they travel west. */
export function playerDay(
  player: Pick<PlayerState, 'timeZone' | 'streak'>,
  now: Date,
  timeZone = player.timeZone,
): LocalDate {
  const local = dateIn(now, timeZone)
  const last = player.streak.last?.day
  return last && last > local ? last : local
}

/** A flight can swallow a date, and a day still open in the player's own zone has not been missed. */
function daysForgiven(player: StreakHolder, last: LastCheckIn, now: Date, timeZone: string): number {
  const here = offsetMs(now.getTime(), timeZone)
  const hasFlown = [last.timeZone, player.timeZone].some(
    (zone) => Math.abs(here - offsetMs(Date.parse(last.at), zone)) >= FLIGHT_APART_MS,
  )
  return Math.max(hasFlown ? 1 : 0, daysBetween(playerDay(player, now), playerDay(player, now, timeZone)))
}

/** Each day needs its own freeze, armed before that day had ended in both zones. */
function freezesCover(player: StreakHolder, days: LocalDate[], timeZone: string): boolean {
  return days.every((day, index) => {
    const armedAt = player.powerUps.freezesArmedAt[index]
    return (
      armedAt !== undefined &&
      [timeZone, player.timeZone].some((zone) => Date.parse(armedAt) < endOfDate(day, zone).getTime())
    )
  })
}

/** The run as a branch in `timeZone` would find it now. */
export function runAt(player: StreakHolder, now: Date, timeZone = player.timeZone): Run {
  const { last, days } = player.streak
  const day = playerDay(player, now, timeZone)
  const unbroken: Run = { day, days, covered: [], freezesNeeded: 0, lost: null }
  const missedDays = last ? daysBetween(last.day, day) - 1 : 0
  if (!last || missedDays <= 0) return unbroken

  const freezesNeeded = Math.max(0, missedDays - daysForgiven(player, last, now, timeZone))
  if (freezesNeeded <= player.powerUps.freezesArmedAt.length) {
    const missed = Array.from({ length: missedDays }, (_, index) => addDays(last.day, index + 1))
    // The journey is taken to be the latest day, unless the freezes were armed too late for the earliest.
    const frozen = [missed.slice(0, freezesNeeded), missed.slice(missedDays - freezesNeeded)].find((choice) =>
      freezesCover(player, choice, timeZone),
    )
    if (frozen) {
      const covered = missed.map((date): MarkedDay => ({
        day: date,
        mark: frozen.includes(date) ? 'frozen' : 'travel',
      }))
      return { ...unbroken, covered, freezesNeeded }
    }
  }
  return { ...unbroken, days: 0, lost: { days, firstMissedDay: addDays(last.day, 1), missedDays } }
}

/** The streak to show: 0 once it can no longer be continued. */
export function streakAt(player: StreakHolder, now: Date): number {
  return runAt(player, now).days
}
