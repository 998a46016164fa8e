import type { DrawOdds } from '@stamp/core/contract/draws'
import { DAY_MS } from '@stamp/core/rules/dates'
import { describe, expect, test } from 'vitest'
import { sql } from '../src/db/sql'
import { giveOne, machine, poolOf, unlucky } from './support/machines'
import { block, partyOf } from './support/players'
import { useWorld, type Shop } from './support/world'

const world = useWorld({ ports: { randomInt: unlucky } })

const chances = ({ prizes }: DrawOdds) =>
  Object.fromEntries(prizes.map(({ templateId, chance, out }) => [templateId, out ?? chance]))
const retire = (shop: Shop, templateId: string) =>
  shop.owner.call('POST /merchants/:id/templates/:templateId/retire', { id: shop.merchantId, templateId })

describe('a mystery box', () => {
  test('opens once, and its prize waits to be seen', async () => {
    const shop = await world.shop()
    const coupon = await shop.mint('coupon')
    const player = await world.player()
    const [id = '', second] = await world.give(
      player,
      await shop.mint('mystery-box', { gachaPool: poolOf({ [coupon]: 1 }) }),
      2,
    )

    const draw = await player.call('POST /items/:id/open', { id })
    expect(draw).toMatchObject({
      prize: { templateId: coupon },
      newToCollection: true,
      chance: 1,
      stampsPaid: 0,
    })
    expect((await player.send('POST /items/:id/open', { id })).body.message).toBe('Already used')
    expect((await player.call('GET /inventory', { type: 'coupon' })).items).toMatchObject([{ count: 1 }])
    expect(await player.call('GET /items/:id/draw', { id })).toMatchObject({ itemId: second, usable: 1 })

    expect((await player.call('GET /draws/unseen')).items).toMatchObject([{ id: draw.id, prize: draw.prize }])
    expect((await shop.owner.send('POST /draws/:id/seen', { id: draw.id })).status).toBe(404)
    await player.call('POST /draws/:id/seen', { id: draw.id })
    expect((await player.call('GET /draws/unseen')).items).toEqual([])
    expect((await player.call('POST /items/:id/open', { id: second! })).newToCollection).toBe(false)
  })

  test('the streak box opens on its published odds', async () => {
    const player = await world.player()
    const id = await giveOne(world, player, 'streak-box')
    const { odds } = await player.call('GET /items/:id/draw', { id })
    expect(odds.prizes.map((prize) => prize.chance).sort()).toEqual([0.01, 0.02, 0.03, 0.04, 0.2, 0.25, 0.45])
    const { prize } = await player.call('POST /items/:id/open', { id, oddsVersion: odds.oddsVersion })
    expect(prize.platformKey).toBe('double-xp')
  })

  test('keeps its retired prizes, and is kept itself when there is nothing to win', async () => {
    const shop = await world.shop()
    const badge = await shop.mint('badge')
    const player = await world.player()
    const boxes = await world.give(
      player,
      await shop.mint('mystery-box', { gachaPool: poolOf({ [badge]: 1 }) }),
      2,
    )
    await retire(shop, badge)
    expect((await player.call('POST /items/:id/open', { id: boxes[0]! })).prize.templateId).toBe(badge)
    expect((await player.send('POST /items/:id/open', { id: boxes[1]! })).body.code).toBe('nothing-to-win')
    expect(await player.call('GET /items/:id/draw', { id: boxes[1]! })).toMatchObject({
      state: 'owned',
      usable: 1,
    })
  })

  test("is refused when listed, expired, someone else's or played like a gacha", async () => {
    const shop = await world.shop()
    const gachaPool = poolOf({ [await shop.mint('coupon')]: 1 })
    const player = await world.player()
    const id = await giveOne(world, player, await shop.mint('mystery-box', { gachaPool, validDays: 1 }))
    expect((await shop.owner.send('POST /items/:id/open', { id })).body.code).toBe('item-not-found')
    expect((await player.send('POST /items/:id/play', { id })).body.code).toBe('wrong-item-type')
    const listing = await player.call('POST /listings', { itemInstanceId: id, currency: 'gold', price: 5 })
    expect((await player.send('POST /items/:id/open', { id })).body.code).toBe('item-listed')
    await player.call('POST /listings/:id/cancel', { id: listing.id })
    await world.advance(DAY_MS)
    expect((await player.send('POST /items/:id/open', { id })).body.message).toBe('Expired')
    expect((await player.call('GET /draws')).items).toEqual([])
  })
})

describe('a gacha', () => {
  test('a retry after a lost reply gives the same prize, 4 of 7 stamps and one draw', async () => {
    const shop = await world.shop()
    const { player, id, offer } = await (
      await machine(world, shop, { [await shop.mint('coupon')]: 1 })
    ).seat(7)
    const { oddsVersion } = (await offer()).odds
    const play = () =>
      player.call('POST /items/:id/play', { id, oddsVersion }, { idempotencyKey: 'one-play' })
    expect(await play()).toEqual(await play())
    expect((await offer()).stamps).toBe(4)
    expect((await player.call('GET /draws')).items).toHaveLength(1)
  })

  test('takes nothing from a player who is short of stamps', async () => {
    const shop = await world.shop()
    const { play, offer } = await (await machine(world, shop, { [await shop.mint('coupon')]: 1 })).seat(2)
    expect((await play()).body).toMatchObject({ code: 'not-enough-stamps', missing: 1 })
    expect((await offer()).stamps).toBe(2)
  })

  test('its odds follow stock, expiry, retirement and badges held, and old odds charge nothing', async () => {
    const shop = await world.shop()
    const plain = await shop.mint('coupon')
    const limited = await shop.mint('collectible', { supply: 2 })
    const dated = await shop.mint('coupon', { expiresAt: '2027-03-10' })
    const [old, badge] = [await shop.mint('coupon'), await shop.mint('badge')]
    const { templateId, seat } = await machine(world, shop, {
      [plain]: 4,
      [limited]: 1,
      [dated]: 1,
      [old]: 1,
      [badge]: 1,
    })
    const { player, play, offer } = await seat(3)
    const first = (await offer()).odds
    expect(chances(first)).toEqual({
      [plain]: 0.5,
      [limited]: 0.125,
      [dated]: 0.125,
      [old]: 0.125,
      [badge]: 0.125,
    })

    await world.give(shop.owner, limited)
    expect((await offer()).odds.oddsVersion).toBe(first.oddsVersion)
    await world.give(shop.owner, limited)
    await world.give(player, badge)
    await retire(shop, old)
    await world.advance(DAY_MS)
    const gone = { [limited]: 'sold-out', [dated]: 'expired', [old]: 'retired' }
    expect((await play(first.oddsVersion)).body.code).toBe('odds-changed')
    const now = await offer()
    expect(now.stamps).toBe(3)
    expect(chances(now.odds)).toEqual({ ...gone, [plain]: 1, [badge]: 'already-held' })

    const onlooker = await world.player()
    const theirs = await onlooker.call('GET /templates/:id/odds', { id: templateId })
    expect(chances(theirs)).toEqual({ ...gone, [plain]: 0.8, [badge]: 0.2 })
    expect((await play(now.odds.oddsVersion)).body.odds).toEqual([{ templateId: plain, weight: 4 }])
  })

  test('the guarantee counts down for each player, shows its true odds, pays and starts again', async () => {
    const shop = await world.shop()
    const [plain, epic] = [
      await shop.mint('coupon'),
      await shop.mint('collectible', { rarity: 'epic', supply: 1 }),
    ]
    const guarantee = { rarity: 'epic', withinPlays: 3 }
    const { seat, templateId } = await machine(world, shop, { [plain]: 99, [epic]: 1 }, { guarantee })
    const { player, play, offer } = await seat(18)
    await play()
    await play()
    const { odds } = await offer()
    expect(odds.guarantee?.playsLeft).toBe(1)
    expect(chances(odds)).toEqual({ [plain]: 'below-guarantee', [epic]: 1 })
    expect((await (await seat(1)).offer()).odds.guarantee?.playsLeft).toBe(3)
    expect((await play(odds.oddsVersion)).body).toMatchObject({
      guaranteed: true,
      prize: { templateId: epic, serial: 1 },
    })

    expect((await offer()).odds.guarantee?.playsLeft).toBeNull()
    for (let plays = 0; plays < 3; plays += 1) expect((await play()).body.prize.templateId).toBe(plain)
    const page = await player.call('GET /draws', { templateId, limit: 4 })
    expect(page.items.map((draw) => draw.prize.templateId)).toEqual([plain, plain, plain, epic])
    const older = await player.call('GET /draws', { templateId, cursor: page.next })
    expect(older.items.map((draw) => draw.chance)).toEqual([0.99, 0.99])
  })

  test('a prize may overdraw the quota, which pauses the machine but not the boxes', async () => {
    const shop = await world.shop({ planTier: 'free' })
    const coupon = await shop.mint('coupon')
    const { player, play, offer } = await (await machine(world, shop, { [coupon]: 1 })).seat(6)
    const box = await giveOne(
      world,
      player,
      await shop.mint('mystery-box', { gachaPool: poolOf({ [coupon]: 1 }) }),
    )
    await shop.mint('collectible', { supply: 195 })
    expect((await play()).status).toBe(200)
    expect((await play()).body.code).toBe('machine-paused')
    expect(await offer()).toMatchObject({ paused: true, stamps: 3 })
    expect((await player.send('POST /items/:id/open', { id: box })).status).toBe(200)
  })

  test("a suspended shop's machine takes no stamps", async () => {
    const shop = await world.shop()
    const { play } = await (await machine(world, shop, { [await shop.mint('coupon')]: 1 })).seat(3)
    await world.db.rows(sql`UPDATE merchants SET status = 'suspended' WHERE id = ${shop.merchantId}`)
    expect((await play()).body.code).toBe('machine-paused')
  })
})

test("a blocked shop's odds are shown only to those who hold something of it", async () => {
  const [shop, stranger, holder] = [await world.shop(), await world.player(), await world.player()]
  const id = await shop.mint('mystery-box', { gachaPool: poolOf({ [await shop.mint('coupon')]: 1 }) })
  await world.give(holder, id)
  await block(world, shop.owner, stranger.id)
  await block(world, shop.owner, holder.id)
  expect((await stranger.send('GET /templates/:id/odds', { id })).status).toBe(404)
  expect((await holder.send('GET /templates/:id/odds', { id })).status).toBe(200)
})

test('the box offered next is the one that expires first, as in the inventory', async () => {
  const [shop, player, friend] = [await world.shop(), await world.player(), await world.player()]
  const box = await shop.mint('mystery-box', {
    validDays: 5,
    gachaPool: poolOf({ [await shop.mint('coupon')]: 1 }),
  })
  const older = await giveOne(world, friend, box)
  await world.advance(DAY_MS)
  const [id] = await world.give(player, box, 2)
  await world.advance(DAY_MS)
  await partyOf(player, friend)
  await friend.call('POST /items/:id/gift', { id: older, toUserId: player.id })
  await player.call('POST /items/:id/open', { id })
  expect(await player.call('GET /items/:id/draw', { id })).toMatchObject({ itemId: older, usable: 2 })
})
