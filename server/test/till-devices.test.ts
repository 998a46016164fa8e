import { DAY_MS, MINUTE_MS } from '@stamp/core/rules/dates'
import { PLAN_TIERS, PLANS } from '@stamp/core/rules/plans'
import { describe, expect, test } from 'vitest'
import { updateRow } from '../src/db/sql'
import { addBranch, pairDevice, tillOf } from './support/till'
import { useWorld, type Shop } from './support/world'

const world = useWorld()

const at = (shop: Shop) => ({ id: shop.merchantId, branchId: shop.branchId })
const askToPair = (shop: Shop) =>
  shop.owner.send('POST /merchants/:id/branches/:branchId/pairing-codes', { ...at(shop), label: 'Counter' })
const pair = (code: string) => world.api.send('POST /devices/pair', { code })

describe('staff devices', () => {
  test('a pairing code works once, as typed, for ten minutes, until the next is made', async () => {
    const shop = await world.shop()
    const replaced = (await askToPair(shop)).body.code
    const { code } = (await askToPair(shop)).body
    expect((await pair(replaced)).body.code).toBe('pairing-code-wrong')
    await world.advance(10 * MINUTE_MS - 1)
    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase()
    expect((await pair(typed)).body.device).toMatchObject({ label: 'Counter', branchId: shop.branchId })
    expect((await pair(code)).body.code).toBe('pairing-code-wrong')
    const stale = (await askToPair(shop)).body.code
    await world.advance(10 * MINUTE_MS)
    expect((await pair(stale)).body.code).toBe('pairing-code-wrong')
  })

  test.each(PLAN_TIERS)('the %s plan holds its limit, and revoking frees a place', async (planTier) => {
    const shop = await world.shop({ planTier })
    const limit = PLANS[planTier].devicesPerBranch
    const first = await pairDevice(world, shop)
    for (let count = 1; count < limit; count += 1) await pairDevice(world, shop)
    expect((await askToPair(shop)).body).toMatchObject({ code: 'device-limit', limit })
    expect((await shop.owner.send('GET /till', at(shop))).status).toBe(200)
    await shop.owner.call('DELETE /merchants/:id/devices/:deviceId', {
      id: shop.merchantId,
      deviceId: first.id,
    })
    expect((await first.send('GET /till', at(shop))).status).toBe(401)
    await pairDevice(world, shop)
    expect(
      (await shop.owner.call('GET /merchants/:id/branches/:branchId/devices', at(shop))).items,
    ).toHaveLength(limit)
  })

  test('after a lapse the paired devices work on, and no more are added, even with a code in hand', async () => {
    const shop = await world.shop({ planTier: 'basic' })
    const devices = [await pairDevice(world, shop), await pairDevice(world, shop)]
    const { code } = (await askToPair(shop)).body
    await world.db.rows(updateRow('merchants', shop.merchantId, { planExpiresAt: world.now }))
    expect((await pair(code)).body).toMatchObject({ code: 'device-limit', limit: 1 })
    await world.advance(DAY_MS)
    for (const device of devices) expect((await device.send('GET /till', at(shop))).status).toBe(200)
  })

  test("a device can use its own branch's till and nothing else", async () => {
    const shop = await world.shop()
    const device = await pairDevice(world, shop)
    expect((await device.send('GET /till', { branchId: await addBranch(shop) })).status).toBe(403)
    expect((await device.send('GET /me')).status).toBe(403)
    expect((await device.send('GET /merchants/:id/branches/:branchId/till-log', at(shop))).status).toBe(403)
    await device.call('POST /devices/unpair')
    expect((await device.send('GET /till', at(shop))).status).toBe(401)
  })

  test('its entries keep its latest label after it is revoked, and only its owner manages it', async () => {
    const [shop, rival] = [await world.shop(), await world.shop()]
    const device = await pairDevice(world, shop)
    await tillOf(shop, device).grant(await world.player(), await shop.mint('stamp'))
    const asRival = { id: rival.merchantId, branchId: shop.branchId, deviceId: device.id, label: 'Mine' }
    for (const route of [
      'PATCH /merchants/:id/devices/:deviceId',
      'DELETE /merchants/:id/devices/:deviceId',
      'GET /merchants/:id/branches/:branchId/devices',
      'POST /merchants/:id/branches/:branchId/pairing-codes',
      'GET /merchants/:id/branches/:branchId/till-log',
      'GET /merchants/:id/branches/:branchId/qr',
      'POST /merchants/:id/branches/:branchId/qr/renew',
    ] as const) {
      expect((await rival.owner.send(route, asRival)).status, route).toBe(404)
    }
    const own = { id: shop.merchantId, deviceId: device.id }
    await shop.owner.call('PATCH /merchants/:id/devices/:deviceId', { ...own, label: 'Terrace' })
    await shop.owner.call('DELETE /merchants/:id/devices/:deviceId', own)
    expect(await tillOf(shop).log()).toMatchObject([{ deviceLabel: 'Terrace' }])
  })
})

test('a printed link opens only its own branch, until it is renewed', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const open = (url: string, branchId = shop.branchId) =>
    player.send('GET /branches/:branchId/counter', { branchId, signature: url.split('/').at(-1) ?? '' })
  const { url } = await shop.owner.call('GET /merchants/:id/branches/:branchId/qr', at(shop))
  expect(url).toContain(`/app/counter/${shop.branchId}/`)
  expect((await open(url)).body).toMatchObject({ merchantId: shop.merchantId, branchName: 'Quay Street' })
  expect((await open(url, await addBranch(shop))).body.code).toBe('print-retired')
  expect((await open(url.slice(0, -1))).body.code).toBe('print-retired')
  const renewed = await shop.owner.call('POST /merchants/:id/branches/:branchId/qr/renew', at(shop))
  expect((await open(url)).body.code).toBe('print-retired')
  expect((await open(renewed.url)).status).toBe(200)
})
