import { DAY_MS } from '@stamp/core/rules/dates'
import { beforeAll, describe, expect, test } from 'vitest'
import { sql } from '../src/db/sql'
import type { Person } from '../src/stand-in/client'
import { checkInAt } from './support/check-ins'
import { LISBON, metresNorthOf, useWorld, type Shop } from './support/world'

const world = useWorld()
let shop: Shop
let nextDoor: Shop

beforeAll(async () => {
  shop = await world.shop()
  nextDoor = await world.shop({ name: 'Paper Boat Books', place: metresNorthOf(LISBON, 30) })
})

/** Checks in today and on each following day, and leaves the clock on the last. */
async function keepStreak(player: Person, days: number) {
  const answers = [(await checkInAt(player, shop)).body]
  while (answers.length < days) {
    await world.advance(DAY_MS)
    answers.push((await checkInAt(player, shop)).body)
  }
  return answers
}

describe('a check-in', () => {
  test('from 50 m pays 10 XP and starts a streak; a second is refused', async () => {
    const player = await world.player()
    const from = { branchId: shop.branchId, ...metresNorthOf(LISBON, 50) }
    expect(await player.call('POST /check-ins', from)).toMatchObject({ xpAwarded: 10, streakDays: 1 })
    expect(await player.send('POST /check-ins', from)).toMatchObject({
      status: 409,
      body: { message: 'Already checked in today', opensAt: '2027-03-11T00:00:00.000Z' },
    })
    expect(await player.call('GET /me')).toMatchObject({
      xp: 10,
      streakDays: 1,
      lastCheckInDate: '2027-03-10',
    })
  })

  test('that is refused for its position says why and spends nothing', async () => {
    const player = await world.player()
    const from = async (metres: number, fix: object) =>
      (
        await player.send('POST /check-ins', {
          branchId: shop.branchId,
          ...metresNorthOf(LISBON, metres),
          ...fix,
        })
      ).body
    expect((await from(900, { accuracyM: 1200 })).message).toMatch(/^Cannot place you, try again/)
    expect((await from(101, { accuracyM: 5 })).message).toBe('Too far: you are 101 m away. Get 1 m closer.')
    expect((await from(0, { mocked: true })).code).toBe('position-mocked')
    expect((await from(0, { lat: 91 })).code).toBe('invalid-input')
    expect((await from(0, { branchId: player.id })).code).toBe('branch-not-found')
    expect((await from(60, { accuracyM: 35 })).xpAwarded).toBe(10)
  })

  test('keeps the branch’s position, never the player’s', async () => {
    const player = await world.player()
    const fix = { branchId: shop.branchId, lat: 38.707912345, lng: -9.136554321 }
    await player.call('POST /check-ins', fix, { idempotencyKey: 'once' })
    const stored = await world.db.rows(sql`SELECT u::text AS u, c::text AS c, k::text AS k FROM users u
      JOIN check_ins c ON c.user_id = u.id JOIN idempotency_keys k ON k.caller_id = u.id WHERE u.id = ${player.id}`)
    expect(stored).toHaveLength(1)
    expect(JSON.stringify(stored)).not.toMatch(/707912|136554/)
  })

  test('that reaches rank 2 opens a second one at once, without a second bonus', async () => {
    const [newcomer, climber] = [await world.player(), await world.player({ xp: 295 })]
    await checkInAt(newcomer, shop)
    expect((await checkInAt(newcomer, nextDoor)).body).toMatchObject({
      code: 'allowance-spent',
      allowance: 1,
    })
    expect((await checkInAt(climber, shop)).body).toMatchObject({ xp: 305, checkInsLeft: 1 })
    expect((await checkInAt(climber, nextDoor)).body).toMatchObject({ xpAwarded: 10, firstOfDay: false })
  })

  test('repeated with its key gives the first answer, even on the next day', async () => {
    const player = await world.player()
    const first = await checkInAt(player, shop, 'tap-1')
    expect(await checkInAt(player, shop, 'tap-1')).toEqual(first)
    await world.advance(DAY_MS)
    expect(await checkInAt(player, shop, 'tap-1')).toEqual(first)
    expect((await player.call('GET /me')).xp).toBe(10)
  })

  test('follows the branch’s zone, whatever zone the app asks in', async () => {
    const player = await world.player({ timeZone: 'Pacific/Kiritimati' })
    await world.setClock('2027-06-01T10:30:00Z')
    expect((await checkInAt(player, shop)).body.day).toBe('2027-06-01')
    for (const timeZone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
      await player.call('GET /streak', { timeZone })
      expect((await checkInAt(player, shop)).body.code).toBe('already-checked-in')
    }
    expect((await player.call('GET /check-ins')).items).toHaveLength(1)
  })

  test('refused abroad still moves the player’s zone, so the flight home costs no streak', async () => {
    const auckland = await world.shop({ place: { lat: -36.85, lng: 174.76 } })
    const honolulu = await world.shop({ place: { lat: 21.31, lng: -157.86 } })
    const player = await world.player()
    await world.setClock('2027-03-09T09:00+13:00')
    await checkInAt(player, auckland)
    await world.setClock('2027-03-09T12:00-10:00')
    expect((await checkInAt(player, honolulu)).body.code).toBe('allowance-spent')
    await world.setClock('2027-03-11T09:00+13:00')
    expect((await checkInAt(player, auckland)).body).toMatchObject({
      streakDays: 2,
      covered: [{ day: '2027-03-10', mark: 'travel' }],
    })
  })
})

describe('a streak', () => {
  test('pays real silver and items, and arms the freeze that it earns', async () => {
    const player = await world.player()
    const days = await keepStreak(player, 10)
    expect(days[2]?.reward.silver).toBe(20)
    expect(days[6]?.reward.items.map((item) => item.platformKey)).toEqual(['streak-box', 'streak-badge-7'])
    expect(days[9]).toMatchObject({ freezeArmed: true, reward: { items: [] } })
    expect(await player.call('GET /me')).toMatchObject({ xp: 325, silver: 20 })
    expect(await world.db.rows(sql`SELECT FROM items WHERE owner_id = ${player.id}`)).toHaveLength(2)
    expect(await player.call('GET /streak')).toMatchObject({ freezesReady: 1, tomorrow: { xp: 60 } })
  })

  test('shows a frozen last day of the month in that month’s calendar', async () => {
    const player = await world.player()
    await world.setClock('2027-01-21T12:00:00Z')
    await keepStreak(player, 10)
    await world.advance(2 * DAY_MS)
    expect((await player.call('GET /me')).streakDays).toBe(10)
    expect((await checkInAt(player, shop)).body.streakDays).toBe(11)

    const { items } = await player.call('GET /streak/calendar', { month: '2027-01' })
    expect(items).toHaveLength(11)
    expect(items.slice(-2)).toMatchObject([
      { day: '2027-01-30', mark: 'checked', checkIns: [{ merchantName: 'Harbour Roasters', xpAwarded: 55 }] },
      { day: '2027-01-31', mark: 'frozen', checkIns: [] },
    ])
  })

  test('reads as 0 once a day is missed, and names that day', async () => {
    const player = await world.player()
    await keepStreak(player, 2)
    await world.setClock('2027-03-12T23:59:59Z')
    expect((await player.call('GET /streak')).streakDays).toBe(2)
    await world.advance(1000)
    expect(await player.call('GET /streak')).toMatchObject({
      streakDays: 0,
      best: 2,
      lost: { days: 2, firstMissedDay: '2027-03-12', missedDays: 1 },
    })
  })

  test('turns with the daily goals at the branch’s midnight, to the second', async () => {
    const tokyo = await world.shop({ place: { lat: 35.68, lng: 139.69 } })
    const player = await world.player()
    const at = async (time: string) => {
      await world.setClock(`2027-05-${time}+09:00`)
      return (await checkInAt(player, tokyo)).body
    }
    const [first] = [await at('07T12:00'), await at('08T12:00'), await at('09T12:00')]
    const [before, after] = [await at('10T23:59:59'), await at('11T00:00:01')]
    expect([before, after]).toMatchObject([
      { streakDays: 4, xpAwarded: 25 },
      { streakDays: 5, xpAwarded: 30 },
    ])
    const everyDay = first.progress.filter(({ id }) => before.progress.some((note) => note.id === id))
    expect(everyDay).not.toEqual([])
    expect(after.progress).toEqual(expect.arrayContaining(everyDay))
  })

  test('has a history that pages newest first', async () => {
    const player = await world.player({ xp: 300 })
    await keepStreak(player, 3)
    await checkInAt(player, nextDoor)
    const first = await player.call('GET /check-ins', { limit: 1 })
    const rest = await player.call('GET /check-ins', { cursor: first.next })
    expect([...first.items, ...rest.items].map(({ xpAwarded }) => xpAwarded)).toEqual([10, 20, 15, 10])
    expect(rest.next).toBeUndefined()
    expect((await player.send('GET /check-ins', { cursor: 'nonsense' })).status).toBe(400)
    expect((await player.send('GET /streak/calendar', { month: '2027-13' })).status).toBe(400)
  })
})

test('freezes that are covering missed days keep their slots, and the streak says so', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const [first, second, third] = await world.give(player, 'streak-freeze', 3)
  await checkInAt(player, shop)
  for (const id of [first, second]) await player.call('POST /items/:id/use', { id })
  await world.advance(3 * DAY_MS)
  expect(await player.call('GET /streak')).toMatchObject({ freezesReady: 0, canArmFreeze: false })
  expect((await player.send('POST /items/:id/use', { id: third })).body.code).toBe('freezes-full')
  await checkInAt(player, shop)
  expect(await player.call('GET /streak')).toMatchObject({ streakDays: 2, canArmFreeze: true })
})
