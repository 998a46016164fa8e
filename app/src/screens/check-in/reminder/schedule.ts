import type { Standing } from '@stamp/core/contract/check-in'
import { DAY_MS } from '@stamp/core/rules/dates'
import { addDays } from 'date-fns/addDays'
import { set } from 'date-fns/set'
import type { Reminder } from '../../../device/reminders'
import { t } from '../../../i18n'

/** A player who has stopped opening the app is left in peace after this many days. */
const DAYS_AHEAD = 3

/** A time on the phone's own clock, given in minutes after midnight. */
export function atMinute(day: Date, minute: number): Date {
  return set(day, { hours: Math.floor(minute / 60), minutes: minute % 60, seconds: 0, milliseconds: 0 })
}

/** One reminder for each day that has no check-in yet. It names the streak only while that is sure to be alive. */
export function remindersFor(
  standing: Standing,
  minute: number,
  phoneNow: Date,
  serverNow: Date,
): Reminder[] {
  const { checkedInToday, streakDays: count } = standing
  const dayEnds = phoneNow.getTime() + Date.parse(standing.endsAt) - serverNow.getTime()
  const from = checkedInToday ? Math.max(dayEnds, phoneNow.getTime()) : phoneNow.getTime()
  const aliveUntil = count === 0 ? 0 : dayEnds + (checkedInToday ? DAY_MS : 0)
  return Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => atMinute(addDays(phoneNow, days), minute))
    .filter((at) => at.getTime() > from)
    .map((at) => ({
      at,
      title: at.getTime() < aliveUntil ? t('checkIn.reminder.keep', { count }) : t('checkIn.reminder.visit'),
      body: t('checkIn.reminder.body'),
    }))
}
