import { isDeepStrictEqual } from 'node:util'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import type { Place } from '../src/rules/check-in'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/rules/dates'
import { distanceM } from '../src/rules/distance'
import { streakAt } from '../src/rules/streak'
import { DiaryModel, wallMinutes, type Expected } from './support/diary-model'
import { PLACES, TestWalker } from './support/walker'

const YEARS_EACH = Number(process.env.JOURNEY_YEARS ?? 1000)
const places = Object.values(PLACES)
const EFFECTS = ['streak-freeze', 'streak-freeze', 'double-xp', 'extra-check-in'] as const

interface Visit {
  place: Place
  time: number
}

function dice(seed: number) {
  let state = seed
  const roll = () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32
  return { roll, pick: <T>(choices: readonly T[]) => choices[Math.floor(roll() * choices.length)]! }
}
type Dice = ReturnType<typeof dice>

/** One visit on each date lived in each place for a year, often in the date's first or last minute. */
function* yearOfVisits({ roll, pick }: Dice): Generator<Visit> {
  const restlessness = pick([0, 0.02, 0.3])
  let place = pick(places)
  // Any start in these 16 months puts 29 February 2028 in most years.
  let time = Date.UTC(2026, 11, 1) + Math.floor(roll() * 480 * 1440) * MINUTE_MS
  const end = time + 366 * DAY_MS

  while (time < end) {
    const minutes = wallMinutes(time, place.timeZone)
    const midnight = (Math.floor(minutes / 1440) + 1) * 1440
    let next = time + Math.max(1, midnight - minutes - 60) * MINUTE_MS
    for (let wall = wallMinutes(next, place.timeZone); wall < midnight;) {
      next += (wall === midnight - 1 ? 1 : midnight - wall - 1) * MINUTE_MS
      wall = wallMinutes(next, place.timeZone)
    }
    const share = pick([0, 1, roll(), roll()])
    const at = time + Math.floor(share * (next - time - 1))
    yield { place, time: at }

    time = next
    if (roll() < restlessness) {
      const from = place
      place = pick(places)
      const hours = Math.max(distanceM(from, place) / 1e6, pick([0.25, roll() * 20]))
      const departure = at + roll() * (next - at)
      time = Math.ceil((departure + hours * HOUR_MS) / MINUTE_MS) * MINUTE_MS
    }
  }
}

function forEachYear(live: (chance: Dice) => void) {
  const property = fc.property(fc.noBias(fc.noShrink(fc.nat())), (seed) => live(dice(seed)))
  fc.assert(property, { seed: 20_280_229, numRuns: YEARS_EACH })
}

test('whoever checks in on every date they live through keeps the streak, and no day pays twice', () => {
  forEachYear((chance) => {
    const walker = new TestWalker(chance.pick(places).timeZone)
    const paidDays = new Set<string>()
    for (const { place, time } of yearOfVisits(chance)) {
      const decision = walker.attempt(place, time)
      if (decision.refusal) {
        expect(['already-checked-in', 'allowance-spent']).toContain(decision.refusal.code)
        continue
      }
      const { payout, day, covered, lost } = decision
      const paysTwice = paidDays.has(day) && (payout.streakXp > 0 || payout.bonus.items.length > 0)
      paidDays.add(day)
      const neededFreeze = covered.some(({ mark }) => mark === 'frozen')
      if (lost || neededFreeze || paysTwice || payout.streakDays !== paidDays.size) {
        expect.fail(`${place.timeZone} at ${new Date(time).toISOString()}: ${JSON.stringify(decision)}`)
      }
    }
    expect(paidDays.size).toBeGreaterThan(250)
  })
})

test('missed days, freezes, power-ups and retries come out as in a naive diary', () => {
  const seen = new Set<string>()
  forEachYear((chance) => {
    const { roll, pick } = chance
    const { timeZone } = pick(places)
    const walker = new TestWalker(timeZone)
    const model = new DiaryModel(timeZone, 0)
    const forgetfulness = pick([0.01, 0.1, 0.4])

    const visit = (branch: Place, time: number) => {
      const shown = streakAt(walker.state, new Date(time))
      const decision = walker.attempt(branch, time)
      let actual: Expected = { refusal: decision.refusal?.code }
      if (decision.refusal) seen.add(decision.refusal.code)
      else {
        const { payout, toIssue } = decision
        const prizes = [...(toIssue.silver ? [`${toIssue.silver} silver`] : []), ...toIssue.items]
        actual = {
          day: Date.parse(decision.day) / DAY_MS,
          streakDays: payout.streakDays,
          xp: payout.xp,
          prizes,
        }
        for (const event of [...decision.covered.map(({ mark }) => mark), ...prizes]) seen.add(event)
        if (decision.lost) seen.add('lost')
        // A streak that the app shows as alive can be continued anywhere on earth.
        if (payout.streakDays < shown) expect.fail(`A streak shown as ${shown} ended`)
      }
      const expected = model.checkIn(branch, time)
      if (!isDeepStrictEqual(actual, expected)) expect(actual).toEqual(expected)
    }

    for (const { place, time } of yearOfVisits(chance)) {
      if (roll() < 0.1) {
        const effect = pick(EFFECTS)
        expect(walker.use(effect, time) === undefined).toBe(model.use(effect, time))
      }
      if (roll() < forgetfulness) continue
      visit(place, time)
      while (roll() < 0.1) visit({ ...place, id: pick([place.id, 'next door', 'over the road']) }, time)
    }
    expect(walker.state.powerUps.freezesArmedAt.map(Date.parse)).toEqual(model.freezes)
  })

  const everyOutcome = ['already-checked-in', 'allowance-spent', 'frozen', 'travel', 'lost', 'streak-freeze']
  expect([...seen]).toEqual(expect.arrayContaining([...everyOutcome, 'streak-badge-365']))
})
