import type { LocalDate } from './dates'

export type TypedDate =
  | { date: LocalDate }
  /** Day first, then month first. */
  | { problem: 'ambiguous'; readings: [LocalDate, LocalDate] }
  | { problem: 'unreadable' | 'no-such-day' | 'needs-year' }

/** In English, then Spanish. Any first three or more letters name the month. */
const MONTH_NAMES = [
  'january enero',
  'february febrero',
  'march marzo',
  'april abril',
  'may mayo',
  'june junio',
  'july julio',
  'august agosto',
  'september septiembre setiembre',
  'october octubre',
  'november noviembre',
  'december diciembre',
].map((names) => names.split(' '))

const FILLER_WORDS = /^(st|nd|rd|th|of|the|de|del|el)$/

function monthNamed(word: string): number {
  return MONTH_NAMES.findIndex((names) => word.length >= 3 && names.some((name) => name.startsWith(word))) + 1
}

function dateOf(year: string, month: string | number, day: string): LocalDate | undefined {
  const date = `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`
  const time = Date.parse(date)
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(date) ? date : undefined
}

function oneOf(...candidates: (LocalDate | undefined)[]): TypedDate {
  const [date, other] = new Set(candidates.filter((candidate) => candidate !== undefined))
  if (date === undefined) return { problem: 'no-such-day' }
  return other === undefined ? { date } : { problem: 'ambiguous', readings: [date, other] }
}

/** Reads `2027-06-30`, `30/6/2027`, `6.30.2027`, `June 30th, 2027` or `30 de junio de 2027`. It never guesses. */
export function parseTypedDate(typed: string): TypedDate {
  const cleaned = typed
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3')
  const parts = (cleaned.match(/\d+|[^\d\s.,/\u2010-\u2015-]+/g) ?? []).filter(
    (part) => !FILLER_WORDS.test(part),
  )
  const words = parts.filter((part) => !/^\d/.test(part))
  const years = parts.filter((part) => /^[1-9]\d{3}$/.test(part))
  const small = parts.filter((part) => /^\d\d?$/.test(part))
  const known = words.length + years.length + small.length === parts.length
  const month = words[0] === undefined ? undefined : monthNamed(words[0])
  if (!known || month === 0 || words.length > 1 || years.length > 1 || parts.length < 2 || parts.length > 3) {
    return { problem: 'unreadable' }
  }

  const [year] = years
  const [first, second] = small
  if (year === undefined) return { problem: 'needs-year' }
  if (first === undefined) return { problem: 'unreadable' }
  if (month !== undefined) return oneOf(dateOf(year, month, first))
  if (second === undefined || parts[1] === year) return { problem: 'unreadable' }
  if (parts[0] === year) return oneOf(dateOf(year, first, second))
  return oneOf(dateOf(year, second, first), dateOf(year, first, second))
}
