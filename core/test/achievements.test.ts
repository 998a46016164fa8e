import { describe, expect, test } from 'vitest'
import { roundsOn } from '../src/rules/achievements/calendar'
import { ACHIEVEMENTS } from '../src/rules/achievements/catalogue'
import { MEASURES, type Measure } from '../src/rules/achievements/measures'
import { countActivity } from '../src/rules/achievements/progress'
import { SEASONS } from '../src/rules/achievements/seasons'
import type { Activity } from '../src/rules/activity'
import { addDays, daysBetween, type LocalDate } from '../src/rules/dates'
import { NO_STREAK, type Counters } from '../src/rules/player'
import { perksForRank, RANKS } from '../src/rules/ranks'

const daysFrom = (first: LocalDate, count: number) =>
  Array.from({ length: count }, (_, index) => addDays(first, index))
const newPlayer = () => ({ timeZone: 'UTC', streak: NO_STREAK, counters: {} as Counters, merchantId: null })

function checkIn(
  branchDay: LocalDate,
  branchHour: number,
  firstOfDay: boolean,
  streakDays: number,
): Activity {
  const place = { merchantId: 'shop', branchId: 'branch', merchantName: 'Shop' }
  return { kind: 'checked-in', ...place, branchDay, branchHour, firstOfDay, streakDays }
}

describe('the catalogue', () => {
  test('has at least 178, each with its own id and its own name in both languages', () => {
    expect(ACHIEVEMENTS.length).toBeGreaterThanOrEqual(178)
    for (const names of [
      ACHIEVEMENTS.map(({ id }) => id),
      ACHIEVEMENTS.map(({ names }) => names.en),
      ACHIEVEMENTS.map(({ names }) => names.es),
    ]) {
      expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([])
    }
  })

  test('has a milestone for each of at least 20 measures', () => {
    const measured = ACHIEVEMENTS.filter(({ period }) => period === 'milestone').map(({ measure }) => measure)
    expect(new Set(measured)).toEqual(new Set(MEASURES))
    expect(MEASURES.length).toBeGreaterThanOrEqual(20)
  })

  test('pays only once ever for what friends can repeat for free', () => {
    const free: Measure[] = ['listings', 'purchases', 'sales', 'gifts', 'parties', 'reactions']
    const goals = ACHIEVEMENTS.filter(({ measure }) => free.includes(measure))
    expect(goals.map(({ period, goal }) => `${period} ${goal}`)).toEqual(free.map(() => 'milestone 1'))
  })

  test('pays each exclusive item for one goal, and a badge only for a goal that never repeats', () => {
    const prizes = ACHIEVEMENTS.flatMap(({ item, period }) => (item ? [{ item, period }] : []))
    expect(new Set(prizes.map(({ item }) => item)).size).toBe(prizes.length)
    expect(
      prizes.filter(({ item, period }) => item.startsWith('honour') !== (period === 'milestone')),
    ).toEqual([])
  })
})

describe('seasonal events', () => {
  test('run one at a time, on most days of the year, from their first day to their last', () => {
    const year = daysFrom('2028-01-01', 366)
    const running = year.map((day) => roundsOn(day)[3]?.track)
    const byDates = year.map((day) => {
      const date = day.slice(5)
      const open = SEASONS.filter(({ from, to }) =>
        from <= to ? from <= date && date <= to : from <= date || date <= to,
      )
      return open.map(({ key }) => key).join() || undefined
    })
    expect(running).toEqual(byDates)
    expect(running.filter(Boolean).length).toBeGreaterThan(300)
  })

  test('keep one round across the new year', () => {
    expect(roundsOn('2028-01-06')[3]).toEqual(roundsOn('2027-12-27')[3])
    expect(roundsOn('2028-01-06')[3]?.key).not.toBe(roundsOn('2028-12-27')[3]?.key)
  })
})

describe('a year of checking in within the top rank’s allowance', () => {
  const HOURS = [8, 13, 19, 9, 14, 20].slice(0, perksForRank(RANKS.length - 1).dailyCheckIns)
  const player = newPlayer()
  const reached = new Set<string>()
  let largest = 0
  for (const day of daysFrom('2027-02-01', 365)) {
    HOURS.forEach((hour, index) => {
      const activity = checkIn(day, hour, index === 0, daysBetween('2027-02-01', day) + 1)
      for (const { achievement } of countActivity(player, activity, new Date(`${day}T12:00Z`)))
        reached.add(achievement.id)
    })
    largest = Math.max(largest, JSON.stringify(player.counters).length)
  }

  test('reaches every goal over check-ins', () => {
    const walked: Measure[] = [
      'check-ins',
      'days',
      'streak',
      'mornings',
      'lunches',
      'evenings',
      'weekends',
      'detours',
    ]
    const goals = ACHIEVEMENTS.filter(({ measure }) => walked.includes(measure))
    expect(goals.map(({ id }) => id).filter((id) => !reached.has(id))).toEqual([])
  })

  test('keeps the counters small', () => {
    expect(largest).toBeLessThan(700)
  })
})
