import { DAY_MS } from '@stamp/core/rules/dates'
import { beforeAll, describe, expect, it } from 'vitest'
import { sql } from '../src/db/sql'
import { sweep } from '../src/housekeeping'
import type { Person } from '../src/stand-in/client'
import { block, holdingOf, suspend } from './support/players'
import { useWorld, type Shop } from './support/world'

const world = useWorld()
let shop: Shop
let coupon: string

beforeAll(async () => {
  shop = await world.shop()
  coupon = await shop.mint('coupon', { terms: 'Weekdays only.' })
})

async function offer(template = coupon, price = 80, currency: 'gold' | 'silver' = 'gold', by?: Person) {
  const seller = by ?? (await world.player())
  const [itemId = ''] = await world.give(seller, template)
  const { id } = await seller.call('POST /listings', { itemInstanceId: itemId, currency, price })
  return { seller, itemId, id }
}

const buy = async (buyer: Person, id: string) => (await buyer.send('POST /listings/:id/buy', { id })).body
const sees = async (viewer: Person, id: string, filter = {}) =>
  (await viewer.call('GET /listings', filter)).items.some((listing) => listing.id === id)

describe('a trade', () => {
  it.each([
    [80, 76],
    [30, 29],
    [19, 19],
    [1_000_000, 950_000],
  ])('at %i pays the seller %i and moves the item', async (price, net) => {
    const { seller, itemId, id } = await offer(coupon, price)
    const buyer = await world.player({ gold: price + 20 })
    expect(await buy(buyer, id)).toMatchObject({ state: 'sold' })
    expect(await buyer.call('GET /me')).toMatchObject({ gold: 20, silver: 0 })
    expect(await seller.call('GET /me')).toMatchObject({ gold: net, silver: 0 })
    expect(await holdingOf(world, itemId)).toMatchObject({ ownerId: buyer.id, state: 'owned' })
    expect(await buyer.call('GET /listings/:id', { id })).toMatchObject({ boughtByCaller: true })
    expect(await seller.call('GET /listings/:id', { id })).toMatchObject({ boughtByCaller: false })
    expect(await buy(await world.player({ gold: price }), id)).toMatchObject({ code: 'listing-sold' })
    const { recentSales } = await buyer.call('GET /items/:id/sale', { id: itemId })
    expect(recentSales.length).toBeGreaterThan(0)
  })

  it('in silver leaves gold alone, and is paid once when the request is repeated', async () => {
    const { seller, id } = await offer(coupon, 40, 'silver')
    const buyer = await world.player({ gold: 5, silver: 100 })
    const attempt = () => buyer.call('POST /listings/:id/buy', { id }, { idempotencyKey: 'once' })
    expect(await attempt()).toEqual(await attempt())
    expect(await buyer.call('GET /me')).toMatchObject({ gold: 5, silver: 60 })
    expect(await seller.call('GET /me')).toMatchObject({ gold: 0, silver: 38 })
  })

  it("changes a coupon's code at every step, and never shows it in a listing", async () => {
    const seller = await world.player()
    const [itemInstanceId = ''] = await world.give(seller, coupon)
    const codes = [(await holdingOf(world, itemInstanceId)).code]
    const noteCode = async () => codes.push((await holdingOf(world, itemInstanceId)).code)
    const list = () => seller.call('POST /listings', { itemInstanceId, currency: 'gold', price: 1 })
    const first = await list()
    await noteCode()
    await seller.call('POST /listings/:id/cancel', { id: first.id })
    await noteCode()
    const { id } = await list()
    await noteCode()
    const buyer = await world.player({ gold: 1 })
    const detail = await buyer.call('GET /listings/:id', { id })
    expect(detail.terms).toBe('Weekdays only.')
    expect(JSON.stringify(detail)).not.toMatch(/RG[A-Z0-9]{8}/)
    await buy(buyer, id)
    await noteCode()
    expect(new Set(codes).size).toBe(5)
  })

  it('is refused with its reason, and moves nothing', async () => {
    const { seller, itemId, id } = await offer(coupon, 80, 'silver')
    const short = await world.player({ silver: 50, gold: 500 })
    const inDebt = await world.player({ silver: 100, gold: -1 })
    expect(await buy(seller, id)).toMatchObject({ code: 'own-listing' })
    expect(await buy(short, id)).toMatchObject({ code: 'not-enough-silver', missing: 30 })
    expect(await buy(inDebt, id)).toMatchObject({ code: 'gold-owed' })
    expect((await short.send('POST /listings/:id/cancel', { id })).body.code).toBe('not-allowed')
    expect(await holdingOf(world, itemId)).toMatchObject({ ownerId: seller.id, state: 'listed' })
    expect(await short.call('GET /me')).toMatchObject({ silver: 50, gold: 500 })
  })

  it.each([
    ['rare', 4, 1500],
    ['epic', 8, 14_000],
    ['legendary', 8, 14_000],
  ])('of a %s item needs rank %i to buy, and none to sell', async (rarity, minRank, xp) => {
    const { id } = await offer(await shop.mint('collectible', { rarity, supply: 5 }), 1)
    const below = await world.player({ gold: 1, xp: xp - 1 })
    expect(await sees(below, id)).toBe(true)
    expect(await buy(below, id)).toMatchObject({ code: 'rank-too-low', minRank })
    expect(await buy(await world.player({ gold: 1, xp }), id)).toMatchObject({ state: 'sold' })
  })

  it('cannot give a player a second copy of a badge', async () => {
    const badge = await shop.mint('badge', { transferable: true })
    const { id } = await offer(badge, 10)
    const buyer = await world.player({ gold: 10 })
    await world.give(buyer, badge)
    expect(await buyer.call('GET /listings/:id', { id })).toMatchObject({ alreadyHeld: true })
    expect(await buy(buyer, id)).toMatchObject({ code: 'already-held' })
    expect(await buyer.call('GET /me')).toMatchObject({ gold: 10 })
  })
})

describe('a listing', () => {
  it('needs a whole price in range and an unlisted, transferable item of your own', async () => {
    const { seller, itemId } = await offer()
    const [spare = ''] = await world.give(seller, coupon)
    const [bound = ''] = await world.give(seller, 'streak-badge-7')
    const attempt = async (by: Person, itemInstanceId: string, price = 5) =>
      (await by.send('POST /listings', { itemInstanceId, currency: 'gold', price })).body.code
    for (const price of [0, -1, 1.5, 1_000_001])
      expect(await attempt(seller, spare, price)).toBe('invalid-input')
    expect(await attempt(seller, itemId)).toBe('item-listed')
    expect(await attempt(seller, bound)).toBe('not-transferable')
    expect(await attempt(await world.player(), spare)).toBe('item-not-found')
  })

  it('is found by type, rarity and currency, page by page', async () => {
    const seller = await world.player()
    const stamp = await shop.mint('stamp', { rarity: 'uncommon' })
    const ids: string[] = []
    for (let made = 0; made < 3; made += 1) ids.unshift((await offer(stamp, 9, 'silver', seller)).id)
    const filter = { type: 'stamp', rarity: 'uncommon', currency: 'silver', limit: 2 } as const
    const first = await seller.call('GET /listings', filter)
    const second = await seller.call('GET /listings', { ...filter, cursor: first.next })
    expect([...first.items, ...second.items].map((listing) => listing.id)).toEqual(ids)
    expect(second.next).toBeUndefined()
    for (const other of [{ type: 'coupon' }, { rarity: 'common' }, { currency: 'gold' }]) {
      expect(await sees(seller, ids[0] ?? '', other)).toBe(false)
    }
  })

  it("shows among its seller's own, open before sold", async () => {
    const open = await offer()
    const sold = await offer(coupon, 1, 'gold', open.seller)
    const cancelled = await offer(coupon, 1, 'gold', open.seller)
    await buy(await world.player({ gold: 1 }), sold.id)
    await open.seller.call('POST /listings/:id/cancel', { id: cancelled.id })
    const first = await open.seller.call('GET /me/listings', { limit: 1 })
    const rest = await open.seller.call('GET /me/listings', { cursor: first.next })
    expect([...first.items, ...rest.items].map((listing) => listing.id)).toEqual([open.id, sold.id])
  })

  it('is hidden by a block either way and by suspension', async () => {
    const { seller, id } = await offer()
    const [blocker, blocked, other] = [
      await world.player({ gold: 80 }),
      await world.player({ gold: 80 }),
      await world.player({ gold: 80 }),
    ]
    await block(world, blocker, seller.id)
    await block(world, seller, blocked.id)
    expect(await sees(other, id)).toBe(true)
    for (const viewer of [blocker, blocked]) {
      expect(await sees(viewer, id)).toBe(false)
      expect(await buy(viewer, id)).toMatchObject({ code: 'listing-closed' })
    }
    await suspend(world, seller)
    expect(await sees(other, id)).toBe(false)
    expect(await buy(other, id)).toMatchObject({ code: 'listing-closed' })
  })

  it("cannot be bought or made once the item's shop has closed, but can be cancelled", async () => {
    const closing = await world.shop({ name: 'Last Orders' })
    const { seller, itemId, id } = await offer(await closing.mint('coupon'))
    await world.db.rows(sql`UPDATE merchants SET status = 'closed' WHERE id = ${closing.merchantId}`)
    expect(await buy(await world.player({ gold: 80 }), id)).toMatchObject({ code: 'listing-closed' })
    await seller.call('POST /listings/:id/cancel', { id })
    expect((await seller.send('GET /items/:id/sale', { id: itemId })).body.code).toBe('shop-not-trading')
  })

  it('ends when its item expires, whether or not the sweep has run', async () => {
    const { seller, itemId, id } = await offer(await shop.mint('coupon', { validDays: 2 }))
    const buyer = await world.player({ gold: 80 })
    await world.advance(2 * DAY_MS)
    expect(await sees(buyer, id)).toBe(false)
    expect(await buy(buyer, id)).toMatchObject({ code: 'listing-closed' })
    expect((await seller.call('GET /me/listings')).items).toEqual([])
    await sweep(world.server.services)
    expect(await holdingOf(world, itemId)).toMatchObject({ ownerId: seller.id, state: 'expired' })
    expect(await buyer.call('GET /listings/:id', { id })).toMatchObject({ state: 'cancelled' })
  })

  it("is cancelled when its seller's account is deleted", async () => {
    const { seller, id } = await offer()
    await seller.call('DELETE /me')
    expect(await world.db.row(sql`SELECT state FROM listings WHERE id = ${id}`)).toEqual({
      state: 'cancelled',
    })
  })
})
