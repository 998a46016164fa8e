import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stamp/core/rules/dates'
import { currentLanguage, t } from './translate'

/** An instant, shown on the phone's clock, or a `YYYY-MM-DD` date, shown as it is. */
type When = Date | string

const DATE_STYLES = {
  day: { day: 'numeric', month: 'short' },
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  month: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
  dayAndTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

// Building a formatter is slow on Hermes, and lists format a date in every row.
const dateFormats = new Map<string, Intl.DateTimeFormat>()

export function formatDate(when: When, style: keyof typeof DATE_STYLES = 'full'): string {
  const key = `${currentLanguage()} ${style}`
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(currentLanguage(), DATE_STYLES[style])
  dateFormats.set(key, format)
  const isCalendarDate = typeof when === 'string' && !when.includes('T')
  return format.format(new Date(isCalendarDate ? `${when}T12:00:00` : when))
}

/** "45 s", "12 min", "6 h 12 min" or "3 days". */
export function formatDuration(milliseconds: number): string {
  const span = Math.max(0, milliseconds)
  if (span < MINUTE_MS) return t('time.seconds', { count: Math.ceil(span / 1000) })
  if (span >= DAY_MS) return t('time.days', { count: Math.round(span / DAY_MS) })
  const hours = Math.floor(span / HOUR_MS)
  const minutes = Math.floor((span % HOUR_MS) / MINUTE_MS)
  if (hours === 0) return t('time.minutes', { count: minutes })
  return minutes === 0 ? t('time.hours', { count: hours }) : t('time.hoursMinutes', { hours, minutes })
}

/** "just now", "14 min ago" or "in 2 days". */
export function formatRelative(when: When, now: Date): string {
  const ahead = new Date(when).getTime() - now.getTime()
  const distance = Math.abs(ahead)
  if (distance < MINUTE_MS) return t('time.now')
  const span = formatDuration(distance < HOUR_MS ? distance : Math.round(distance / HOUR_MS) * HOUR_MS)
  return t(ahead > 0 ? 'time.in' : 'time.ago', { span })
}

export function formatDistance(metres: number): string {
  if (metres < 999.5) return t('common.metres', { distance: Math.round(metres) })
  return t('common.kilometres', {
    distance: metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000),
  })
}

/** Joins the facts that apply into one line. */
export function joinFacts(...facts: (string | null | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ')
}
