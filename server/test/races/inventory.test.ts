import { expect, test } from 'vitest'
import { checkInAt, shopWithCard, stacksOf } from '../support/holdings'
import { holdingOf, partyOf } from '../support/players'
import { outcomes, useWorld } from '../support/world'

const ROUNDS = 8
const world = useWorld()
const times = <Result>(count: number, make: () => Result) => Array.from({ length: count }, make)
const wins = (results: (string | undefined)[]) => results.filter((result) => result === 'ok').length

test('25 stamps pay a card of 10 twice, however many taps arrive at once', async () => {
  const [shop, player] = await Promise.all([shopWithCard(world), world.player()])
  await world.give(player, shop.stamp, 25)
  const results = await outcomes(
    times(8, () => player.send('POST /stamp-cards/:id/redeem', { id: shop.cardId })),
  )
  expect(results).toEqual([...times(6, () => 'not-enough-stamps'), 'ok', 'ok'])
  expect(await stacksOf(player)).toEqual(['Coffee stamp ×5', 'Free flat white ×2'])
})

test('one freeze is used once, and five at once arm only two', async () => {
  const player = await world.player()
  const [first, ...rest] = await world.give(player, 'streak-freeze', 6)
  const use = (id: string) => player.send('POST /items/:id/use', { id })
  expect(await outcomes(times(4, () => use(first)))).toEqual([...times(3, () => 'already-used'), 'ok'])
  expect(await outcomes(rest.map(use))).toEqual([...times(4, () => 'freezes-full'), 'ok'])
  expect(await stacksOf(player)).toEqual(['Streak freeze ×4'])
})

test('a crowd claiming twice each passes neither the supply nor the quota', async () => {
  const shop = await world.shop({ planTier: 'free' })
  const limited = await shop.mint('collectible', { supply: 3, onOffer: true })
  const unlimited = await shop.mint('coupon', { onOffer: true })
  await shop.mint('collectible', { supply: 194 })
  const crowd = await Promise.all(times(6, () => world.player()))
  await Promise.all(crowd.map((player) => checkInAt(shop, player)))
  const rush = (id: string) =>
    outcomes([...crowd, ...crowd].map((player) => player.send('POST /offers/:id/claim', { id })))
  expect((await Promise.all([rush(limited), rush(unlimited)])).map(wins)).toEqual([3, 2])
  for (const player of crowd) expect((await stacksOf(player)).join()).not.toContain('×2')
})

test('a gift against a use: the power-up is either armed or given, never both', async () => {
  for (let round = 0; round < ROUNDS; round += 1) {
    const [player, mate] = await Promise.all([world.player(), world.player()])
    await partyOf(player, mate)
    const [id] = await world.give(player, 'double-xp')
    const results = await outcomes([
      player.send('POST /items/:id/gift', { id, toUserId: mate.id }),
      player.send('POST /items/:id/use', { id }),
    ])
    const armed = (await player.call('GET /inventory/overview')).powerUps.doubleXp
    expect(wins(results)).toBe(1)
    expect(await stacksOf(mate)).toEqual(armed ? [] : ['Double XP ×1'])
  }
})

test('a listing against the till, and against a card: one of each pair wins', async () => {
  const shop = await shopWithCard(world, 1)
  for (let round = 0; round < ROUNDS; round += 1) {
    const player = await world.player()
    const [coupon] = await world.give(player, shop.reward)
    const [stamp] = await world.give(player, shop.stamp)
    const { code } = await holdingOf(world, coupon)
    const list = (itemInstanceId: string) =>
      player.send('POST /listings', { itemInstanceId, currency: 'gold', price: 5 })
    const pairs = await Promise.all([
      outcomes([
        list(coupon),
        shop.owner.send('POST /till/redemptions', { branchId: shop.branchId, code, method: 'scan' }),
      ]),
      outcomes([list(stamp), player.send('POST /stamp-cards/:id/redeem', { id: shop.cardId })]),
    ])
    expect(pairs.map(wins)).toEqual([1, 1])
  }
})
