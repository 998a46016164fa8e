// Named zones are unreliable on Hermes, so only the server imports this file.
import { tzOffset } from '@date-fns/tz'
import { addDays, dateInUtc, DAY_MS, isoTime, midnightOf, MINUTE_MS, type LocalDate } from './dates'
import { remembered } from './remembered'

/** Accepts IANA names only: an offset such as `+05:30` ignores daylight saving. */
export function isTimeZone(name: string): boolean {
  if (!/^[A-Za-z][\w+/-]{1,63}$/.test(name)) return false
  try {
    new Intl.DateTimeFormat('en', { timeZone: name })
    return true
  } catch {
    return false
  }
}

/** A zone's offset on a UTC day, in minutes, or null if its clocks change on that day. Intl is slow. */
const steadyOffset = remembered((zoneAndDay: string): number | null => {
  const [timeZone = '', day] = zoneAndDay.split(' ')
  const start = Number(day) * DAY_MS
  const atStart = tzOffset(timeZone, new Date(start))
  return atStart === tzOffset(timeZone, new Date(start + DAY_MS)) ? atStart : null
})

/** How far a zone's clock is ahead of UTC. */
export function offsetMs(time: number, timeZone: string): number {
  const steady = steadyOffset(`${timeZone} ${Math.floor(time / DAY_MS)}`)
  return (steady ?? tzOffset(timeZone, new Date(time))) * MINUTE_MS
}

/** The wall clock in a zone, as `YYYY-MM-DDTHH:mm:ss`. */
export function wallClock(instant: Date, timeZone: string): string {
  return isoTime(instant.getTime() + offsetMs(instant.getTime(), timeZone)).slice(0, 19)
}

export function dateIn(instant: Date, timeZone: string): LocalDate {
  return dateInUtc(instant.getTime() + offsetMs(instant.getTime(), timeZone))
}

/** The date's first instant, also where a clock change skips midnight or repeats it. */
export function startOfDate(date: LocalDate, timeZone: string): Date {
  const midnight = midnightOf(date)
  const byOldClock = midnight - offsetMs(midnight - DAY_MS, timeZone)
  const byNewClock = midnight - offsetMs(midnight + DAY_MS, timeZone)
  const earlier = Math.min(byOldClock, byNewClock)
  const hasBegun = earlier + offsetMs(earlier, timeZone) >= midnight
  return new Date(hasBegun ? earlier : Math.max(byOldClock, byNewClock))
}

/** The first instant that is no longer this date. */
export function endOfDate(date: LocalDate, timeZone: string): Date {
  return startOfDate(addDays(date, 1), timeZone)
}
