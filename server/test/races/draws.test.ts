import { expect, test } from 'vitest'
import { giveOne, machine, poolOf, unlucky } from '../support/machines'
import { outcomes, useWorld } from '../support/world'

const world = useWorld({ ports: { randomInt: unlucky } })
const times = <Item>(count: number, make: () => Item) => Array.from({ length: count }, make)

test('eight players draw for the last unit of a prize: one wins it and no one pays for nothing', async () => {
  const shop = await world.shop()
  const [last, plain] = [
    await shop.mint('collectible', { supply: 1 }),
    await shop.mint('coupon', { rarity: 'rare' }),
  ]
  const { seat } = await machine(world, shop, { [last]: 1, [plain]: 1 })
  const seats = await Promise.all(times(8, () => seat(3)))
  const won = (await Promise.all(seats.map(({ play }) => play()))).map(({ body }) => body.prize.templateId)
  expect(won.sort()).toEqual([last, ...times(7, () => plain)].sort())
})

test('those who drew on the odds of the last unit, and lost it, keep their stamps', async () => {
  const shop = await world.shop()
  const [last, plain] = [
    await shop.mint('collectible', { supply: 1 }),
    await shop.mint('coupon', { rarity: 'rare' }),
  ]
  const { seat } = await machine(world, shop, { [last]: 1, [plain]: 1 })
  const seats = await Promise.all(times(6, () => seat(3)))
  const { oddsVersion } = (await seats[0]!.offer()).odds
  expect(await outcomes(seats.map(({ play }) => play(oddsVersion)))).toEqual([
    ...times(5, () => 'odds-changed'),
    'ok',
  ])
  const stamps = await Promise.all(seats.map(async ({ offer }) => (await offer()).stamps))
  expect(stamps.sort()).toEqual([0, 3, 3, 3, 3, 3])
})

test('a box opened six times at once gives one prize, and one opened while being listed does only one', async () => {
  const shop = await world.shop()
  const box = await shop.mint('mystery-box', { gachaPool: poolOf({ [await shop.mint('coupon')]: 1 }) })
  const player = await world.player()
  const open = (id: string) => player.send('POST /items/:id/open', { id })
  const first = await giveOne(world, player, box)
  expect(await outcomes(times(6, () => open(first)))).toEqual([...times(5, () => 'already-used'), 'ok'])
  for (const id of await world.give(player, box, 5)) {
    const list = player.send('POST /listings', { itemInstanceId: id, currency: 'gold', price: 5 })
    expect((await outcomes([open(id), list])).filter((outcome) => outcome === 'ok')).toHaveLength(1)
  }
})

test('five plays at once with 7 stamps make two draws, and five retries of one play make one', async () => {
  const shop = await world.shop()
  const { seat } = await machine(world, shop, { [await shop.mint('coupon')]: 1 })
  const eager = await seat(7)
  expect(await outcomes(times(5, () => eager.play()))).toEqual([
    ...times(3, () => 'not-enough-stamps'),
    'ok',
    'ok',
  ])
  const { player, id, offer } = await seat(7)
  const retries = await Promise.all(
    times(5, () => player.call('POST /items/:id/play', { id }, { idempotencyKey: 'k' })),
  )
  expect(new Set(retries.map((draw) => draw.prize.id)).size).toBe(1)
  expect((await offer()).stamps).toBe(4)
})

test('simultaneous plays meet the guarantee exactly as often as plays in a row', async () => {
  const shop = await world.shop()
  const [plain, epic] = [await shop.mint('coupon'), await shop.mint('coupon', { rarity: 'epic' })]
  const guarantee = { rarity: 'epic', withinPlays: 3 }
  const { play } = await (await machine(world, shop, { [plain]: 9, [epic]: 1 }, { guarantee })).seat(27)
  const draws = await Promise.all(times(9, () => play()))
  expect(draws.filter(({ body }) => body.prize.templateId === epic)).toHaveLength(3)
})
