// Named zones are unreliable on Hermes, so only the server imports this file.
import { tzOffset } from '@date-fns/tz'
import { addDays, DAY_MS, MINUTE_MS, type LocalDate } from './dates'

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

const REMEMBERED_OFFSETS = 20_000
const offsets = new Map<string, number | null>()

/** How far a zone's clock is ahead of UTC. Intl is slow, so days with no clock change are remembered. */
export function offsetMs(time: number, timeZone: string): number {
  const day = Math.floor(time / DAY_MS)
  const key = `${timeZone} ${day}`
  let allDay = offsets.get(key)
  if (allDay === undefined) {
    const atStart = tzOffset(timeZone, new Date(day * DAY_MS))
    allDay = atStart === tzOffset(timeZone, new Date((day + 1) * DAY_MS)) ? atStart : null
    if (offsets.size >= REMEMBERED_OFFSETS) offsets.clear()
    offsets.set(key, allDay)
  }
  return (allDay ?? tzOffset(timeZone, new Date(time))) * MINUTE_MS
}

/** The wall clock in a zone, as `YYYY-MM-DDTHH:mm:ss`. */
export function wallClock(instant: Date, timeZone: string): string {
  return new Date(instant.getTime() + offsetMs(instant.getTime(), timeZone)).toISOString().slice(0, 19)
}

export function dateIn(instant: Date, timeZone: string): LocalDate {
  return wallClock(instant, timeZone).slice(0, 10)
}

/** The date's first instant, also where a clock change skips midnight or repeats it. */
export function startOfDate(date: LocalDate, timeZone: string): Date {
  const midnight = Date.parse(date)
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
