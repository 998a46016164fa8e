import { distanceM } from '@stamp/core/rules/distance'
import { beforeAll, expect, test } from 'vitest'
import { sql } from '../src/db/sql'
import type { Person } from '../src/stand-in/client'
import { checkInAt } from './support/check-ins'
import { metresNorthOf, useWorld } from './support/world'

const world = useWorld()
let player: Person

beforeAll(async () => {
  player = await world.player()
})

const namesNear = async (place: { lat: number; lng: number }, who = player) =>
  (await who.call('GET /branches/nearby', place)).items.map((pin) => pin.merchantName)

test('pins reach 5 km, nearest first, and carry no secret', async () => {
  const here = { lat: 41.15, lng: -8.61 }
  for (const metres of [4990, 5010, -40, 800]) {
    await world.shop({ name: `At ${metres}`, place: metresNorthOf(here, metres) })
  }
  const { items } = await player.call('GET /branches/nearby', here)
  expect(items.map((pin) => pin.distanceM)).toEqual([40, 800, 4990])
  expect(items[0]).not.toHaveProperty('qrSecret')
})

test.each([
  ['the antimeridian, looking east', { lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 }],
  ['the antimeridian, looking west', { lat: 66, lng: -179.99 }, { lat: 66, lng: 179.92 }],
  ['the South Pole', { lat: -89.99, lng: 10 }, { lat: -89.98, lng: -165 }],
  ['the North Pole', { lat: 90, lng: 0 }, { lat: 89.97, lng: 180 }],
])('a shop is found across %s', async (name, here, place) => {
  await world.shop({ name, place })
  const { items } = await player.call('GET /branches/nearby', here)
  expect(items).toMatchObject([{ merchantName: name, distanceM: Math.round(distanceM(here, place)) }])
})

test('a dense city pages through every branch once, ties included', async () => {
  const here = { lat: 35.68, lng: 139.69 }
  const { merchantId } = await world.shop({ place: here, city: 'Tokyo' })
  await world.db.rows(sql`
    INSERT INTO branches (id, merchant_id, name, address, city, lat, lng, time_zone, qr_secret, created_at)
    SELECT gen_random_uuid(), ${merchantId}, 'Kiosk', 'Platform', 'Tokyo', 35.68 + (n / 3) ^ 2 * 4e-6, 139.69,
      'Asia/Tokyo', 'secret', ${world.now} FROM generate_series(1, 299) n`)
  const pins = []
  for (let cursor: string | undefined, more = true; more; more = cursor !== undefined) {
    const page = await player.call('GET /branches/nearby', { ...here, limit: 70, cursor })
    pins.push(...page.items)
    cursor = page.next
  }
  expect(pins).toHaveLength(300)
  expect(new Set(pins.map((pin) => pin.id)).size).toBe(300)
  expect(pins).toEqual(pins.toSorted((a, b) => a.distanceM - b.distanceM))
})

test('closed, suspended and blocked shops are hidden everywhere and take no check-in', async () => {
  const place = { lat: 52.52, lng: 13.4 }
  const viewer = await world.player()
  const open = (name: string) => world.shop({ name, place, city: 'Berlin' })
  const [closed, suspended, blocked, blocking] = [
    await open('A'),
    await open('B'),
    await open('C'),
    await open('D'),
  ]
  await open('Open')
  await world.db.rows(sql`UPDATE branches SET closed_at = ${world.now} WHERE id = ${closed.branchId}`)
  await world.db.rows(sql`UPDATE merchants SET status = 'suspended' WHERE id = ${suspended.merchantId}`)
  await world.db.rows(sql`INSERT INTO blocks (blocker_id, target_id, at)
    VALUES (${viewer.id}, ${blocked.merchantId}, ${world.now}), (${blocking.owner.id}, ${viewer.id}, ${world.now})`)

  expect(await namesNear(place, viewer)).toEqual(['Open'])
  expect((await namesNear(place)).sort()).toEqual(['C', 'D', 'Open'])
  expect((await viewer.call('GET /branches', { city: 'Berlin' })).items).toHaveLength(1)
  for (const shop of [closed, suspended, blocked, blocking]) {
    expect((await viewer.send('GET /branches/:id/pin', { id: shop.branchId })).status).toBe(404)
    expect((await checkInAt(viewer, shop)).body.code).toBe('branch-not-found')
  }
})

test('the list by city ignores case and accents, and pages', async () => {
  for (const city of ['Exeter', 'Évora', 'elvas']) await world.shop({ city })
  const cities = async (input: object) => {
    const { items, next } = await player.call('GET /branches', input)
    return { next, cities: items.map((pin) => pin.city) }
  }
  const first = await cities({ city: ' E', limit: 2 })
  expect(first.cities).toEqual(['elvas', 'Évora'])
  expect(await cities({ city: 'e', cursor: first.next })).toEqual({ cities: ['Exeter'] })
  expect((await cities({ city: 'EVO' })).cities).toEqual(['Évora'])
  expect((await cities({ city: '%' })).cities).toEqual([])
})

test.each([
  { lat: 'north', lng: 0 },
  { lat: 0, lng: 181 },
  { lat: '', lng: '' },
])('%j is refused', async (input) => {
  expect((await player.send('GET /branches/nearby', input)).body.code).toBe('invalid-input')
})

test('a city is found without the letters that a keyboard may lack', async () => {
  await world.shop({ city: 'Łódź', place: { lat: 51.76, lng: 19.46 } })
  expect((await player.call('GET /branches', { city: 'lodz' })).items).toMatchObject([{ city: 'Łódź' }])
})
