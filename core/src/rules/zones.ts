// Named zones are unreliable on Hermes, so only the server imports this file.
import { TZDate, tzOffset } from '@date-fns/tz'
import { addDays, MINUTE_MS, type LocalDate } from './dates'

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

/** The wall clock in a zone, as `YYYY-MM-DDTHH:mm:ss`. */
export function wallClock(instant: Date, timeZone: string): string {
  return new Date(instant.getTime() + tzOffset(timeZone, instant) * MINUTE_MS).toISOString().slice(0, 19)
}

export function dateIn(instant: Date, timeZone: string): LocalDate {
  return wallClock(instant, timeZone).slice(0, 10)
}

export function startOfDate(date: LocalDate, timeZone: string): Date {
  const day = new Date(date)
  return new Date(+new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), timeZone))
}

/** The first instant that is no longer this date. */
export function endOfDate(date: LocalDate, timeZone: string): Date {
  return startOfDate(addDays(date, 1), timeZone)
}
