import { describe, expect, test } from 'vitest'
import { milestonesAfter } from '../src/rules/bonuses'
import { DAY_MS } from '../src/rules/dates'
import { EARTH_RADIUS_M } from '../src/rules/distance'
import { standingAt } from '../src/rules/standing'
import { playerDay, streakAt } from '../src/rules/streak'
import { endOfDate, startOfDate } from '../src/rules/zones'
import { PLACES, TestWalker } from './support/walker'

const { lisbon, tokyo, newYork, auckland, honolulu } = PLACES
const nextDoor = { ...lisbon, id: 'next door' }

/** Noon in Lisbon on this day of January 2027. */
const noon = (day: number) => Date.UTC(2027, 0, day, 12)
const north = (metres: number) => ({
  ...lisbon,
  lat: lisbon.lat + (metres / EARTH_RADIUS_M) * (180 / Math.PI),
})

function walkerAfter(days: number) {
  const walker = new TestWalker()
  for (let day = 1; day <= days; day++) walker.checkIn(lisbon, noon(day))
  return walker
}

describe('the day', () => {
  test('lasts 25 hours when clocks go back', () => {
    const walker = new TestWalker()
    walker.checkIn(newYork, '2027-11-07T04:10Z')
    expect(walker.attempt(newYork, '2027-11-08T04:50Z').refusal).toMatchObject({
      code: 'already-checked-in',
      details: { opensAt: '2027-11-08T05:00:00.000Z' },
    })
  })

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('is the branch’s, for a player from %s', (zone) => {
    expect(new TestWalker(zone).checkIn(lisbon, '2027-06-01T10:30Z').day).toBe('2027-06-01')
  })

  test('turns at the branch’s midnight, to the second', () => {
    const walker = new TestWalker()
    for (const day of [7, 8, 9]) walker.checkIn(tokyo, `2027-05-0${day}T12:00+09:00`)
    expect(walker.checkIn(tokyo, '2027-05-10T23:59:59+09:00').payout).toMatchObject({ streakDays: 4, xp: 25 })
    expect(playerDay(walker.state, new Date('2027-05-11T00:00:00+09:00'))).toBe('2027-05-11')
    expect(walker.checkIn(tokyo, '2027-05-11T00:00:01+09:00').payout).toMatchObject({ streakDays: 5, xp: 30 })
  })

  test.each([
    ['America/Santiago', '2027-09-05', '2027-09-05T04:00:00.000Z'],
    ['America/Santiago', '2027-04-04', '2027-04-04T04:00:00.000Z'],
    ['America/Havana', '2027-11-07', '2027-11-07T04:00:00.000Z'],
    ['America/Nuuk', '2027-03-28', '2027-03-28T01:00:00.000Z'],
    ['Asia/Kathmandu', '2028-02-29', '2028-02-28T18:15:00.000Z'],
  ])('in %s, %s starts at %s', (zone, date, start) => {
    expect(startOfDate(date, zone).toISOString()).toBe(start)
  })

  test('that Samoa skipped breaks no streak', () => {
    const walker = new TestWalker()
    walker.checkIn(PLACES.apia, '2011-12-29T12:00-10:00')
    expect(endOfDate('2011-12-29', 'Pacific/Apia')).toEqual(new Date('2011-12-31T00:00+14:00'))
    expect(walker.checkIn(PLACES.apia, '2011-12-31T12:00+14:00').payout.streakDays).toBe(2)
  })
})

describe('the position', () => {
  test.each([
    [{ ...north(900), accuracyM: 1200 }, 'position-vague'],
    [{ ...north(60), accuracyM: 35 }, undefined],
    [{ ...north(99.9), accuracyM: 100 }, undefined],
    [{ ...north(101), accuracyM: 5 }, 'too-far'],
    [{ ...north(0), mocked: true }, 'position-mocked'],
  ])('%j gives %s', (fix, code) => {
    expect(new TestWalker().attempt(lisbon, noon(1), fix).refusal?.code).toBe(code)
  })

  test('a hair past the radius never reads as 100 m', () => {
    const { refusal } = new TestWalker().attempt(lisbon, noon(1), north(100.2))
    expect(refusal?.details).toEqual({ distanceM: 101, closerByM: 1 })
  })

  test('is refused when only a rocket could have reached it', () => {
    const walker = walkerAfter(1)
    expect(walker.attempt(newYork, '2027-01-01T16:00Z').refusal?.code).toBe('position-jumped')
    expect(walker.state.timeZone).toBe('Europe/Lisbon')
    expect(walker.attempt(newYork, '2027-01-01T17:00Z').refusal?.code).toBe('allowance-spent')
  })

  test('is judged before the day is', () => {
    expect(walkerAfter(1).attempt(lisbon, noon(1), north(500)).refusal?.code).toBe('too-far')
  })
})

describe('XP and bonuses', () => {
  test('climb by 5 a day to 60, on the day’s first check-in only', () => {
    const walker = new TestWalker()
    const paid = Array.from({ length: 12 }, (_, index) => walker.checkIn(lisbon, noon(index + 1)).payout.xp)
    expect(paid).toEqual([10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 60])
    expect(walker.checkIn(nextDoor, noon(12)).payout).toMatchObject({ xp: 10, streakDays: 12 })
  })

  test('a badge comes once, a box on every run', () => {
    const walker = walkerAfter(6)
    expect(walker.checkIn(lisbon, noon(7)).toIssue.items).toEqual(['streak-box', 'streak-badge-7'])
    for (let day = 11; day < 17; day++) walker.checkIn(lisbon, noon(day))
    expect(walker.checkIn(lisbon, noon(17)).toIssue.items).toEqual(['streak-box'])
  })

  test('the rewards ahead are listed soonest first', () => {
    expect(milestonesAfter(5, 9)).toEqual([
      { day: 7, prize: 'streak-box' },
      { day: 10, prize: 'streak-freeze' },
      { day: 30, prize: 'streak-badge-30' },
    ])
  })
})

describe('freezes', () => {
  test('cover a missed day, which the strip shows before and after', () => {
    const walker = walkerAfter(2)
    walker.use('streak-freeze', '2027-01-03T23:59:59Z')
    const before = standingAt(walker.state, new Date(noon(4)))
    expect(before).toMatchObject({ streakDays: 2, freezesReady: 0, next: { xp: 20 } })
    expect(before.week.map(({ state }) => state).join()).toBe('checked,checked,frozen,open,ahead,ahead,ahead')
    expect(walker.checkIn(lisbon, noon(4)).covered).toEqual([{ day: '2027-01-03', mark: 'frozen' }])
    expect(walker.state.powerUps.freezesArmedAt).toEqual([])
  })

  test('cannot reach back to a day that had ended', () => {
    const walker = walkerAfter(2)
    walker.use('streak-freeze', '2027-01-04T00:00:00Z')
    expect(streakAt(walker.state, new Date(noon(4)))).toBe(0)
    expect(walker.checkIn(lisbon, noon(4)).lost).toEqual({
      days: 2,
      firstMissedDay: '2027-01-03',
      missedDays: 1,
    })
  })

  test('stay armed when they cannot cover the whole gap', () => {
    const walker = walkerAfter(10)
    expect(walker.checkIn(lisbon, noon(10) + 3 * DAY_MS).payout.streakDays).toBe(1)
    expect(walker.state.powerUps.freezesArmedAt).toHaveLength(1)
  })
})

describe('travel', () => {
  test('a date swallowed by the date line is forgiven', () => {
    const walker = new TestWalker()
    walker.checkIn(honolulu, '2027-01-04T20:00-10:00')
    expect(walker.checkIn(auckland, '2027-01-06T09:00+13:00').covered).toEqual([
      { day: '2027-01-05', mark: 'travel' },
    ])
  })

  test('so is one swallowed on a round trip whose only check-in abroad was refused', () => {
    const walker = new TestWalker()
    walker.checkIn(auckland, '2027-01-05T09:00+13:00')
    expect(walker.attempt(honolulu, '2027-01-05T12:00-10:00').refusal?.code).toBe('allowance-spent')
    expect(walker.checkIn(auckland, '2027-01-07T09:00+13:00').payout.streakDays).toBe(2)
  })

  test('crossing a border before midnight does not end a day that was shown as open', () => {
    const walker = walkerAfter(2)
    expect(walker.checkIn(PLACES.badajoz, '2027-01-03T23:30Z').payout.streakDays).toBe(3)
    expect(walkerAfter(2).checkIn(PLACES.badajoz, noon(4)).payout.streakDays).toBe(1)
  })
})

describe('power-ups', () => {
  test('one that would do nothing is refused', () => {
    const walker = new TestWalker()
    const thrice = (...use: Parameters<TestWalker['use']>) => [1, 2, 3].map(() => walker.use(...use))
    expect(thrice('streak-freeze', noon(1))).toEqual([undefined, undefined, 'freezes-full'])
    expect(thrice('double-xp', noon(1))[1]).toBe('double-xp-armed')
    expect(thrice('extra-check-in', noon(1))[1]).toBe('extra-check-in-spent')
    expect(thrice('double-stamps', noon(1), 'bakery')[1]).toBe('double-stamps-armed')
    expect(walker.use('double-stamps', noon(1), 'florist')).toBeUndefined()
    expect(walker.use('double-stamps', noon(1))).toBe('double-stamps-shopless')
  })

  test('Double XP doubles the streak bonus too, once a day', () => {
    const walker = walkerAfter(2)
    walker.use('double-xp', noon(2))
    expect(standingAt(walker.state, new Date(noon(2))).tomorrow.xp).toBe(40)
    expect(walker.checkIn(lisbon, noon(3)).payout).toMatchObject({ baseXp: 10, streakXp: 10, doubledXp: 20 })
    expect(walker.use('double-xp', noon(3))).toBe('double-xp-spent')
  })

  test('an extra check-in opens another branch, today only', () => {
    const walker = walkerAfter(1)
    walker.use('extra-check-in', noon(1))
    expect(walker.attempt(lisbon, noon(1)).refusal?.code).toBe('already-checked-in')
    expect(walker.checkIn(nextDoor, noon(1)).usedExtraCheckIn).toBe(true)
    walker.checkIn(lisbon, noon(2))
    expect(walker.attempt(nextDoor, noon(2)).refusal?.code).toBe('allowance-spent')
  })
})
