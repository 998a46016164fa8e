import { addDays, weekdayOf, type LocalDate } from './dates'

export function mondayOf(date: LocalDate): LocalDate {
  return addDays(date, -weekdayOf(date))
}
