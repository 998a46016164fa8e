import { DAY_MS, laterBy, MINUTE_MS } from '@stamp/core/rules/dates'
import { PROFILE_CODE, TILL } from '@stamp/core/rules/till'
import { describe, expect, test } from 'vitest'
import { sweep } from '../src/housekeeping'
import { suspend } from './support/players'
import { addBranch, giveCoupon, heldBy, pairDevice, profileCodeOf, tillOf } from './support/till'
import { START, useWorld } from './support/world'

const world = useWorld()

async function counter(options?: Parameters<typeof world.shop>[0]) {
  const shop = await world.shop(options)
  const stamp = await shop.mint('stamp')
  const coupon = await shop.mint('coupon', { name: 'Free flat white', terms: 'Not on Sundays' })
  return { shop, stamp, coupon, player: await world.player(), till: tillOf(shop) }
}

describe('coupons', () => {
  test('a code is valid until it is confirmed, and then says when and where it was used', async () => {
    const { shop, coupon, player, till } = await counter()
    const { id, code } = await giveCoupon(world, player, coupon)
    for (let look = 0; look < 2; look += 1) {
      expect((await till.lookUp(code)).body).toMatchObject({
        kind: 'coupon',
        itemName: 'Free flat white',
        handle: player.handle,
        terms: 'Not on Sundays',
      })
    }
    const elsewhere = await addBranch(shop)
    expect((await tillOf(shop, shop.owner, elsewhere).redeem(code)).body).toMatchObject({
      itemInstanceId: id,
      branchId: elsewhere,
      deviceId: null,
      method: 'type',
      at: START,
    })
    const used = { message: 'Already used', redeemedAt: START, branchName: 'Station Square' }
    expect((await till.lookUp(code)).body).toMatchObject(used)
    expect((await till.redeem(code)).body).toMatchObject(used)
    expect(await heldBy(player, coupon)).toBe(0)
  })

  test('a code is read as people type it, and a malformed one is told apart', async () => {
    const { coupon, player, till } = await counter()
    const { code } = await giveCoupon(world, player, coupon)
    const typed = ` rg-${code.slice(2, 6)} ${code.slice(6)} `
      .replaceAll('0', 'O')
      .replaceAll('1', 'L')
      .toLowerCase()
    expect((await till.lookUp(typed)).body).toMatchObject({ kind: 'coupon', code })
    expect((await till.lookUp(code.slice(0, 9))).body).toMatchObject({ code: 'code-length', length: 9 })
    for (const other of ['XX70K1M4TX', 'https://example.com/menu', 'RG70K1M4T\0']) {
      expect((await till.lookUp(other)).body.code).toBe('code-format')
    }
  })

  test('an expired coupon is "Expired", unless it was used first', async () => {
    const { shop, player, till } = await counter()
    const daily = await shop.mint('coupon', { validDays: 1 })
    const [unused, used] = [await giveCoupon(world, player, daily), await giveCoupon(world, player, daily)]
    await world.advance(DAY_MS - 1)
    expect((await till.redeem(used.code)).status).toBe(200)
    await world.advance(1)
    expect((await till.redeem(unused.code)).body.message).toBe('Expired')
    expect((await till.lookUp(used.code)).body.message).toBe('Already used')
  })

  test("another shop's code looks exactly like one that was never issued, used or not", async () => {
    const { coupon, player, till } = await counter()
    const rival = tillOf(await world.shop())
    const { code } = await giveCoupon(world, player, coupon)
    const unknown = await rival.lookUp('RG00000000')
    expect(unknown.body).toEqual({ code: 'not-valid-here', message: 'Not valid here' })
    expect(await rival.redeem(code)).toEqual(unknown)
    expect((await till.redeem(code)).status).toBe(200)
    expect(await rival.lookUp(code)).toEqual(unknown)
  })

  test('a screenshot from before a listing is "No longer valid"', async () => {
    const { coupon, player, till } = await counter()
    const { id, code } = await giveCoupon(world, player, coupon)
    await player.call('POST /listings', { itemInstanceId: id, currency: 'gold', price: 5 })
    expect((await till.redeem(code)).body.message).toBe('No longer valid')
  })

  test('neither kind of code can stand in for the other', async () => {
    const { stamp, coupon, player, till } = await counter()
    const { code } = await giveCoupon(world, player, coupon)
    expect((await till.grant(code, stamp)).body.code).toBe('not-a-profile-code')
    expect((await till.redeem(await profileCodeOf(player))).body.code).toBe('not-a-coupon')
    expect(await till.log()).toEqual([])
  })

  test('failed look-ups are limited for that till alone, whichever route tries them', async () => {
    const { shop, stamp, coupon, player, till } = await counter()
    const device = tillOf(shop, await pairDevice(world, shop))
    const { code } = await giveCoupon(world, player, coupon)
    for (let guess = 0; guess < TILL.failedLookUpsPerMinute; guess += 1) {
      const reply = await (guess % 2 ? device.lookUp('RG00000000') : device.redeem('RG00000000'))
      expect(reply.body.code).toBe('not-valid-here')
    }
    expect((await device.lookUp(code)).status).toBe(429)
    expect((await device.grant('RG00000000', stamp)).status).toBe(429)
    expect((await till.lookUp(code)).status).toBe(200)
  })
})

describe('profile codes', () => {
  test('after its first grant a code works for two minutes, at that branch only', async () => {
    const { shop, stamp, player, till } = await counter()
    const code = await profileCodeOf(player)
    await till.lookUp(code)
    await world.advance(PROFILE_CODE.lifeMs - 1)
    expect((await till.grant(code, stamp)).status).toBe(200)
    const expiresAt = laterBy(world.now, 2 * MINUTE_MS).toISOString()
    expect((await player.call('GET /me/profile-codes')).items).toEqual([{ code, expiresAt, used: true }])
    expect((await till.lookUp(code)).body).toMatchObject({ justServed: true })
    const elsewhere = tillOf(shop, shop.owner, await addBranch(shop))
    expect((await elsewhere.grant(code, stamp)).body.code).toBe('profile-code-spent')
    await world.advance(2 * MINUTE_MS - 1)
    expect((await till.grant(code, stamp)).status).toBe(200)
    await world.advance(1)
    expect((await till.grant(code, stamp)).body.code).toBe('profile-code-spent')
    expect(await heldBy(player, stamp)).toBe(2)
  })

  test('an unused code lasts seven days, and is forgotten a week after that', async () => {
    const { player, till } = await counter()
    const code = await profileCodeOf(player)
    await world.advance(7 * DAY_MS)
    await sweep(world.server.services)
    expect((await till.lookUp(code)).body.message).toBe('Expired')
    await world.advance(8 * DAY_MS)
    await sweep(world.server.services)
    expect((await till.lookUp(code)).body.message).toBe('Not valid here')
  })

  test('topping up replaces only the codes that are used or end soon', async () => {
    const { stamp, player, till } = await counter()
    const topUp = async () => {
      await player.call('POST /me/profile-codes')
      return (await player.call('GET /me/profile-codes')).items
        .filter((held) => !held.used)
        .map((held) => held.code)
    }
    const [used = '', ...kept] = await topUp()
    expect(await topUp()).toEqual([used, ...kept])
    await till.grant(used, stamp)
    expect(await topUp()).toEqual([expect.not.stringMatching(used), ...kept])
    await world.advance(PROFILE_CODE.lifeMs - PROFILE_CODE.renewWithinMs)
    expect((await topUp()).filter((code) => !kept.includes(code))).toHaveLength(PROFILE_CODE.inHand)
  })

  test('the newest few are in hand, and an account holds only so many', async () => {
    const { player, till } = await counter()
    const codes: string[] = []
    while (codes.length <= PROFILE_CODE.perAccount) codes.push(await profileCodeOf(player))
    const inHand = (await player.call('GET /me/profile-codes')).items.map((held) => held.code)
    expect(inHand).toEqual(codes.slice(-PROFILE_CODE.inHand).reverse())
    expect((await till.lookUp(codes[0] ?? '')).status).toBe(404)
    expect((await till.lookUp(codes[1] ?? '')).status).toBe(200)
  })
})

describe('grants', () => {
  test('a look-up and a grant show the progress on the next card to fill', async () => {
    const { shop, stamp, coupon, player, till } = await counter()
    for (const stampsRequired of [10, 4]) {
      await shop.owner.call('POST /merchants/:id/stamp-cards', {
        id: shop.merchantId,
        stampsRequired,
        rewardTemplateId: coupon,
      })
    }
    const card = (stampsRequired: number) => ({ stampsRequired, rewardName: 'Free flat white' })
    const found = (await till.lookUp(await profileCodeOf(player))).body
    expect(found).toEqual({
      kind: 'profile',
      code: found.code,
      handle: player.handle,
      stamps: 0,
      card: card(4),
      doubleStamps: false,
      justServed: false,
    })
    expect((await till.grant(player, stamp, { quantity: 4 })).body).toMatchObject({
      stamps: 4,
      card: card(4),
    })
    expect((await till.grant(player, stamp)).body).toMatchObject({ stamps: 5, card: card(10) })
    expect((await till.grant(player, stamp, { quantity: 10 })).body).toMatchObject({
      stamps: 15,
      card: card(10),
    })
  })

  test.each([0, 11, 1.5, -1])('a quantity of %s is refused and leaves the code unspent', async (quantity) => {
    const { stamp, player, till } = await counter()
    expect((await till.grant(player, stamp, { quantity })).status).toBe(400)
    expect((await player.call('GET /me/profile-codes')).items).toMatchObject([{ used: false }])
  })

  test('a retry with the same key gives nothing more', async () => {
    const { shop, stamp, player } = await counter()
    const input = {
      branchId: shop.branchId,
      profileCode: await profileCodeOf(player),
      templateId: stamp,
      quantity: 2,
    }
    const send = () => shop.owner.call('POST /till/grants', input, { idempotencyKey: 'lost-reply' })
    expect(await send()).toEqual(await send())
    expect(await heldBy(player, stamp)).toBe(2)
  })

  test('a badge is given once, with its note', async () => {
    const { shop, player, till } = await counter()
    const badge = await shop.mint('badge')
    expect((await till.grant(player, badge, { quantity: 2 })).body.code).toBe('already-held')
    await till.grant(player, badge, { note: ' First in, every day ' })
    expect((await till.grant(player, badge)).body.code).toBe('already-held')
    const [held] = (await player.call('GET /inventory')).items
    expect(await player.call('GET /items/:id', { id: held?.id ?? '' })).toMatchObject({
      note: 'First in, every day',
    })
  })

  test("nobody gives to the owner, or gives another shop's item", async () => {
    const { shop, stamp, player, till } = await counter()
    const device = tillOf(shop, await pairDevice(world, shop))
    expect((await till.grant(shop.owner, stamp)).body.code).toBe('own-account')
    expect((await device.grant(shop.owner, stamp)).body.code).toBe('own-account')
    expect((await tillOf(await world.shop()).grant(player, stamp)).body.code).toBe('not-found')
  })

  test('staff give stamps, badges and what the owner has opened to them', async () => {
    const { shop, stamp, coupon, player } = await counter()
    const device = await pairDevice(world, shop)
    const allowed = [await shop.mint('badge'), await shop.mint('coupon', { staffCanGrant: true }), stamp]
    const offered = (await device.call('GET /till/items', { branchId: shop.branchId })).items
    expect(offered.map((item) => item.templateId)).toEqual(allowed)
    for (const id of allowed)
      expect((await tillOf(shop, device).grant(player, id)).body.deviceId).toBe(device.id)
    expect((await tillOf(shop, device).grant(player, coupon)).body.code).toBe('owner-only-item')
  })

  test('a limited item is not overdrawn, and leaves the list when it is gone', async () => {
    const { shop, stamp, coupon, player, till } = await counter()
    const gem = await shop.mint('collectible', { supply: 3 })
    expect((await till.grant(player, gem, { quantity: 4 })).body).toMatchObject({ code: 'sold-out', left: 3 })
    await till.grant(player, gem, { quantity: 3 })
    const first = await shop.owner.call('GET /till/items', { branchId: shop.branchId, limit: 1 })
    const rest = await shop.owner.call('GET /till/items', { branchId: shop.branchId, cursor: first.next })
    expect([...first.items, ...rest.items].map((item) => item.templateId)).toEqual([coupon, stamp])
  })

  test('a spent quota stops other items, but never stamps or units already paid for', async () => {
    const { shop, stamp, coupon, player, till } = await counter({ planTier: 'free' })
    const prepaid = await shop.mint('collectible', { supply: 196 })
    expect((await till.grant(player, coupon, { quantity: 3 })).body).toMatchObject({
      code: 'quota-spent',
      left: 2,
    })
    expect((await till.grant(player, coupon, { quantity: 2 })).status).toBe(200)
    expect((await till.grant(player, coupon)).body.code).toBe('quota-spent')
    expect((await till.grant(player, stamp, { quantity: 10 })).status).toBe(200)
    expect((await till.grant(player, prepaid)).status).toBe(200)
  })

  test("a suspended player's codes stop working", async () => {
    const { stamp, coupon, player, till } = await counter()
    const [{ code }, profileCode] = [await giveCoupon(world, player, coupon), await profileCodeOf(player)]
    await suspend(world, player)
    expect((await till.redeem(code)).body.code).toBe('no-longer-valid')
    expect((await till.grant(profileCode, stamp)).body.code).toBe('not-valid-here')
  })

  test('a block either way stops grants, but never voids a coupon already held', async () => {
    const { shop, stamp, coupon, player, till } = await counter()
    const other = await world.player()
    const { code } = await giveCoupon(world, player, coupon)
    await shop.owner.call('POST /blocks', { userId: player.id })
    await other.call('POST /blocks', { userId: shop.owner.id })
    for (const blocked of [player, other])
      expect((await till.grant(blocked, stamp)).body.code).toBe('not-valid-here')
    expect((await till.redeem(code)).status).toBe(200)
  })
})

describe('the log', () => {
  test("the owner reads it by the branch's day and by device, with totals that leave out what was undone", async () => {
    const { shop, stamp, coupon, player, till } = await counter({ place: { lat: 35.68, lng: 139.76 } })
    const paired = await pairDevice(world, shop)
    const device = tillOf(shop, paired)
    await world.setClock('2027-03-10T14:59:59Z')
    await till.grant(player, coupon)
    await device.grant(player, stamp, { quantity: 3 })
    await device.undo((await device.grant(player, stamp, { quantity: 5 })).body.id)
    await device.redeem((await giveCoupon(world, player, coupon)).code)
    await world.advance(1000)
    expect(await device.log()).toEqual([])

    const read = (more: object) =>
      shop.owner.call('GET /merchants/:id/branches/:branchId/till-log', {
        id: shop.merchantId,
        branchId: shop.branchId,
        day: '2027-03-10',
        ...more,
      })
    const first = await read({ device: paired.id, limit: 2 })
    expect(first.today).toBe('2027-03-11')
    expect(first.devices).toEqual([
      { deviceId: null, label: null, stamps: 0, otherItems: 1, redemptions: 0 },
      { deviceId: paired.id, label: 'Counter', stamps: 3, otherItems: 0, redemptions: 1 },
    ])
    const rest = await read({ device: paired.id, cursor: first.next })
    expect([...first.items, ...rest.items].map((entry) => entry.quantity)).toEqual([1, 5, 3])
    expect((await read({ device: 'owner' })).items).toMatchObject([{ item: { templateId: coupon } }])
    await expect(read({ day: '2027-02-30' })).rejects.toThrow('400')
  })
})

test("a till that has guessed too often is let back in when the stand-in's clock passes the minute", async () => {
  const { till, player } = await counter()
  for (let tries = 0; tries < TILL.failedLookUpsPerMinute; tries += 1) await till.lookUp('RG00000000')
  const code = await profileCodeOf(player)
  expect((await till.lookUp(code)).status).toBe(429)
  await world.advance(MINUTE_MS)
  expect((await till.lookUp(code)).status).toBe(200)
})
