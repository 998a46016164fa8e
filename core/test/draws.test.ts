import { describe, expect, test } from 'vitest'
import {
  missesAfter,
  oddsOf,
  percentOf,
  pickPrize,
  type Candidate,
  type DrawSetting,
  type Odds,
} from '../src/rules/draws'
import type { Rarity } from '../src/rules/items'
import { PLATFORM_ITEMS } from '../src/rules/platform-items'

const NOW = new Date('2027-03-10T12:00:00Z')
const GACHA: DrawSetting = { kind: 'gacha', guarantee: null, misses: 0, now: NOW }
const DRAWS = 100_000

function prize(name: string, rarity: Rarity, weight: number, rest: Partial<Candidate> = {}) {
  return { name, rarity, weight, unitsLeft: null, expiresAt: null, retiredAt: null, heldOnce: false, ...rest }
}
type Prize = ReturnType<typeof prize>

/** Mulberry32. */
function seeded(seed: number) {
  return (below: number) => {
    seed = (seed + 0x6d2b79f5) | 0
    let mixed = Math.imul(seed ^ (seed >>> 15), 1 | seed)
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed
    return Math.floor((((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32) * below)
  }
}

const chances = (pool: Prize[], setting: DrawSetting) =>
  Object.fromEntries(oddsOf(pool, setting).prizes.map(({ name, chance, out }) => [name, out ?? chance]))

/** Plays in a row, adding up the chance shown before each play as that prize's expected count. */
function play(pool: Prize[], start: DrawSetting, randomInt = seeded(2027)) {
  const tally = new Map(pool.map(({ name }) => [name, { expected: 0, won: 0 }]))
  let setting = start
  let longestWait = 0
  const oddsByMisses: Odds<Prize>[] = []
  for (let draw = 0; draw < DRAWS; draw += 1) {
    const odds = (oddsByMisses[setting.misses] ??= oddsOf(pool, setting))
    const won = pickPrize(odds, randomInt)!
    for (const { name, chance } of odds.prizes) tally.get(name)!.expected += chance
    tally.get(won.name)!.won += 1
    setting = { ...setting, misses: missesAfter(won.rarity, setting) }
    longestWait = Math.max(longestWait, setting.misses + 1)
  }
  const chiSquare = [...tally.values()]
    .filter(({ expected, won }) => expected + won > 0)
    .reduce((sum, { expected, won }) => sum + (won - expected) ** 2 / expected, 0)
  return { chiSquare, longestWait }
}

const POOL = [
  prize('shot', 'common', 700),
  prize('freeze', 'rare', 200),
  prize('glass', 'epic', 90),
  prize('roast', 'legendary', 10),
]

describe('100,000 seeded draws agree with the odds shown', () => {
  // The 99th percentiles of chi-square with 3 and 6 degrees of freedom.
  const [FOUR_PRIZES, SEVEN_PRIZES] = [11.34, 16.81]

  test('with a sold-out prize in the pool', () => {
    const pool = [...POOL, prize('gone', 'epic', 500, { unitsLeft: 0 })]
    expect(play(pool, GACHA).chiSquare).toBeLessThan(FOUR_PRIZES)
  })

  test('with a guarantee, which is never missed', () => {
    const { chiSquare, longestWait } = play(POOL, { ...GACHA, guarantee: { rarity: 'epic', withinPlays: 8 } })
    expect(chiSquare).toBeLessThan(FOUR_PRIZES)
    expect(longestWait).toBe(8)
  })

  test('for the streak box', () => {
    const pool = Object.entries(PLATFORM_ITEMS['streak-box'].pool).map(([key, weight]) =>
      prize(key, 'common', weight),
    )
    expect(play(pool, { ...GACHA, kind: 'mystery-box' }).chiSquare).toBeLessThan(SEVEN_PRIZES)
  })

  test('and the same check catches a source that is 1% short', () => {
    const random = seeded(2027)
    expect(play(POOL, GACHA, (below) => 2 + random(below - 10)).chiSquare).toBeGreaterThan(FOUR_PRIZES)
  })
})

test('each prize owns exactly its weight in tickets', () => {
  const odds = oddsOf(POOL, GACHA)
  const winners = Array.from({ length: 1000 }, (_, ticket) => pickPrize(odds, () => ticket)?.name)
  for (const { name, weight } of POOL) expect(winners.filter((won) => won === name)).toHaveLength(weight)
})

test('prizes leave the pool with a reason, and a box keeps its retired ones', () => {
  const pool = [
    prize('plain', 'common', 3),
    prize('gone', 'rare', 5, { unitsLeft: 0 }),
    prize('stale', 'rare', 5, { expiresAt: NOW.toISOString() }),
    prize('badge', 'rare', 5, { heldOnce: true }),
    prize('old', 'rare', 1, { retiredAt: NOW.toISOString() }),
  ]
  const out = { gone: 'sold-out', stale: 'expired', badge: 'already-held' }
  expect(chances(pool, GACHA)).toEqual({ ...out, plain: 1, old: 'retired' })
  expect(chances(pool, { ...GACHA, kind: 'mystery-box' })).toEqual({ ...out, plain: 0.75, old: 0.25 })
  expect(pickPrize(oddsOf(pool.slice(1), GACHA), () => 0)).toBeUndefined()
})

test('the guarantee narrows the last play, and waits while nothing in stock meets it', () => {
  const due: DrawSetting = { ...GACHA, guarantee: { rarity: 'epic', withinPlays: 3 }, misses: 2 }
  expect(chances(POOL, due)).toEqual({
    shot: 'below-guarantee',
    freeze: 'below-guarantee',
    glass: 0.9,
    roast: 0.1,
  })
  const bare = [prize('shot', 'common', 1), prize('glass', 'epic', 1, { unitsLeft: 0 })]
  expect(oddsOf(bare, due).playsToGuarantee).toBeNull()
  expect(chances(bare, due)).toEqual({ shot: 1, glass: 'sold-out' })
  expect(oddsOf(POOL, { ...due, misses: 40 }).playsToGuarantee).toBe(1)
})

test.each([
  [0, 0],
  [1, 100],
  [0.07, 7],
  [1 / 3, 33.3],
  [0.00123, 0.12],
  [1 / 1_000_001, 0.0001],
  [0.999999, 99.9999],
])('a chance of %d reads as %d%%', (chance, percent) => {
  expect(percentOf(chance)).toBe(percent)
})
