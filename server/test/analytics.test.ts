import { DAY_MS, HOUR_MS, MINUTE_MS } from '@stamp/core/rules/dates'
import { PLAN_TIERS } from '@stamp/core/rules/plans'
import { expect, test } from 'vitest'
import type { Person } from '../src/stand-in/client'
import { branchFields, lapse, visit } from './support/shops'
import { LISBON, START, useWorld, type Shop } from './support/world'

const world = useWorld()

function report({ owner, merchantId }: Shop, query: { days?: number; branchId?: string } = {}) {
  return owner.call('GET /merchants/:id/analytics', { id: merchantId, ...query })
}

async function checkInsShown(shop: Shop, days: number) {
  return (await report(shop, { days })).days.reduce((sum, day) => sum + day.checkIns, 0)
}

async function redeemCoupon(shop: Shop, player: Person) {
  await world.give(player, await shop.mint('coupon'))
  const { items } = await player.call('GET /inventory', { type: 'coupon' })
  const code = items[0]?.code ?? ''
  return shop.owner.call('POST /till/redemptions', { branchId: shop.branchId, code, method: 'type' })
}

test('counts by day and by branch, and a visitor of two branches once', async () => {
  const shop = await world.shop()
  const { id: branchId } = await shop.owner.call('POST /merchants/:id/branches', branchFields(shop))
  const [regular, other] = [await world.player({ xp: 300 }), await world.player()]
  await visit(regular, shop)
  await world.advance(2 * DAY_MS)
  await visit(regular, shop)
  await visit(regular, { branchId, place: LISBON })
  await visit(other, { branchId, place: LISBON })
  await redeemCoupon(shop, other)
  await visit(await world.player(), await world.shop())

  const today = { checkIns: 3, visitors: 2, redemptions: 1 }
  expect((await report(shop, { days: 3 })).days).toEqual([
    { day: '2027-03-10', checkIns: 1, visitors: 1, redemptions: 0 },
    { day: '2027-03-11', checkIns: 0, visitors: 0, redemptions: 0 },
    { day: '2027-03-12', ...today },
  ])
  expect((await report(shop, { days: 1, branchId })).days).toEqual([
    { day: '2027-03-12', checkIns: 2, visitors: 2, redemptions: 0 },
  ])
  expect((await shop.owner.call('GET /merchants/:id/dashboard', { id: shop.merchantId })).today).toEqual(
    today,
  )
})

test('a day is the branch’s own', async () => {
  const shop = await world.shop()
  const place = { lat: 35.6812, lng: 139.7671 }
  const tokyo = await shop.owner.call('POST /merchants/:id/branches', branchFields(shop, place))
  await visit(await world.player(), { branchId: tokyo.id, place })
  await world.advance(4 * HOUR_MS)
  await visit(await world.player(), { branchId: tokyo.id, place })
  await visit(await world.player(), shop)
  expect((await report(shop, { days: 2 })).days).toMatchObject([
    { day: '2027-03-10', checkIns: 2 },
    { day: '2027-03-11', checkIns: 1 },
  ])
  const { today } = await shop.owner.call('GET /merchants/:id/dashboard', { id: shop.merchantId })
  expect(today.checkIns).toBe(2)
})

test('an undo takes a redemption off the day it happened on, even after midnight', async () => {
  const shop = await world.shop()
  await world.setClock('2027-03-10T23:58:00Z')
  const { id } = await redeemCoupon(shop, await world.player())
  await world.advance(4 * MINUTE_MS)
  expect((await report(shop, { days: 2 })).days.map((day) => day.redemptions)).toEqual([1, 0])
  await shop.owner.call('POST /till/entries/:id/undo', { id, branchId: shop.branchId })
  expect((await report(shop, { days: 2 })).days.map((day) => day.redemptions)).toEqual([0, 0])
})

test.each(PLAN_TIERS)(
  'the %s plan shows a day until its history ends, and not a day longer',
  async (planTier) => {
    const historyDays = { free: 7, basic: 90, pro: 365 }[planTier]
    const shop = await world.shop({ planTier })
    await world.setClock(new Date(Date.parse(START) - (historyDays - 1) * DAY_MS))
    await visit(await world.player(), shop)
    await world.setClock(START)
    expect(await checkInsShown(shop, historyDays)).toBe(1)
    await world.advance(DAY_MS)
    expect(await checkInsShown(shop, historyDays + 1)).toBe(0)
    expect(await report(shop, { days: 5000 })).toMatchObject({ historyDays, days: { length: historyDays } })
  },
)

test('a lapse hides older days, and a new plan shows them again', async () => {
  const shop = await world.shop()
  await visit(await world.player(), shop)
  await world.advance(20 * DAY_MS)
  await lapse(world, shop)
  expect(await checkInsShown(shop, 30)).toBe(0)
  await world.api.call('POST /stand-in/merchants/:id', { id: shop.merchantId, planTier: 'basic' })
  expect(await checkInsShown(shop, 30)).toBe(1)
})

test('outstanding stamps and coupons leave out the used and the expired', async () => {
  const shop = await world.shop()
  const player = await world.player()
  await redeemCoupon(shop, player)
  await world.give(player, await shop.mint('stamp'), 4)
  await world.give(player, await shop.mint('coupon', { validDays: 1 }), 2)
  await world.give(player, await shop.mint('coupon'))
  expect((await report(shop)).outstanding).toEqual({ stamps: 4, coupons: 3 })
  await world.advance(DAY_MS)
  expect((await report(shop)).outstanding).toEqual({ stamps: 4, coupons: 1 })
})

test('another shop’s branch is not found', async () => {
  const { branchId } = await world.shop()
  await expect(report(await world.shop(), { branchId })).rejects.toThrow('404')
})

test('a shop has still given its first stamp once that stamp is spent', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const id = shop.merchantId
  const card = await shop.owner.call('POST /merchants/:id/stamp-cards', {
    id,
    stampsRequired: 1,
    rewardTemplateId: await shop.mint('coupon'),
  })
  await world.give(player, await shop.mint('stamp'))
  await player.call('POST /stamp-cards/:id/redeem', { id: card.id })
  expect((await shop.owner.call('GET /merchants/:id/dashboard', { id })).hasGivenStamp).toBe(true)
})
