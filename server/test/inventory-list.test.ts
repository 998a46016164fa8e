import { DAY_MS } from '@stamp/core/rules/dates'
import { INVENTORY_SORTS, searchForm } from '@stamp/core/rules/inventory'
import { ITEM_TYPES } from '@stamp/core/rules/items'
import { expect, test } from 'vitest'
import { sql } from '../src/db/sql'
import { sweepInventory } from '../src/features/inventory/upkeep'
import { listForSale, stacksOf } from './support/holdings'
import { holdingOf } from './support/players'
import { useWorld } from './support/world'

const world = useWorld()
const sweep = () => sweepInventory(world.server.services, world.now)

test('stacks like items type by type, and pages through every order without a gap or a repeat', async () => {
  const [shop, player] = await Promise.all([world.shop(), world.player()])
  expect(await stacksOf(player)).toEqual([])
  const gachaPool = [{ templateId: await shop.mint('coupon'), weight: 1 }]
  await shop.mint('stamp')
  const fields = {
    collectible: { supply: 9 },
    'mystery-box': { gachaPool },
    gacha: { gachaPool, stampCost: 1 },
    consumable: { effect: 'double-xp' },
  }
  for (const type of [...ITEM_TYPES].reverse()) await world.give(player, await shop.mint(type, fields[type]))
  for (const [name, rarity, validDays] of [
    ['Zinc', 'epic', 9],
    ['Ámbar', 'rare', 30],
    ['moss', 'legendary', 3],
  ]) {
    await world.advance(1000)
    await world.give(player, await shop.mint('coupon', { name, rarity, validDays }), 2)
  }

  const { items } = await player.call('GET /inventory')
  expect([...new Set(items.map((item) => item.type))]).toEqual(ITEM_TYPES)
  const orders = {}
  for (const sort of INVENTORY_SORTS) {
    const paged = []
    let cursor
    do {
      const page = await player.call('GET /inventory', { sort, limit: 3, cursor })
      paged.push(...page.items)
      cursor = page.next
    } while (cursor)
    expect(paged.map((item) => item.id).sort()).toEqual(items.map((item) => item.id).sort())
    orders[sort] = paged
      .filter((item) => item.count === 2)
      .map((item) => item.name)
      .join()
  }
  expect(orders).toEqual({
    newest: 'moss,Ámbar,Zinc',
    name: 'Ámbar,moss,Zinc',
    rarity: 'moss,Zinc,Ámbar',
    expiry: 'moss,Zinc,Ámbar',
  })
  expect(await stacksOf(player, { rarity: 'epic' })).toEqual(['Zinc ×2'])
  expect(await stacksOf(player, { only: 'expiring' })).toEqual(['moss ×2'])
  expect((await player.send('GET /inventory', { limit: 101 })).body.code).toBe('invalid-input')
  expect((await player.send('GET /inventory', { cursor: 'nonsense' })).body.code).toBe('invalid-input')
})

test('searches names and shops blind to accents and case, and follows a rename before and after the sweep', async () => {
  const [shop, other, player] = await Promise.all([
    world.shop({ name: 'Pâtisserie Noël' }),
    world.shop(),
    world.player(),
  ])
  const templateId = await shop.mint('coupon', { name: 'Crème brûlée 10%' })
  await world.give(player, templateId)
  await world.give(player, await other.mint('badge', { name: 'Große Tasse' }))
  await world.give(player, 'streak-freeze')
  const found = (search: string, more = {}) => stacksOf(player, { search, ...more })

  for (const search of ['CREME', ' noel  brûl ', '%'])
    expect(await found(search)).toEqual(['Crème brûlée 10% ×1'])
  expect(await found('grosse')).toEqual(['Große Tasse ×1'])
  for (const search of ['_', '\\', 'creme tasse']) expect(await found(search)).toEqual([])
  expect(await found('protector', { orPlatformKeys: 'streak-freeze' })).toEqual(['Streak freeze ×1'])
  expect(await stacksOf(player, { merchantId: other.merchantId })).toEqual(['Große Tasse ×1'])
  const shops = await player.call('GET /inventory/shops', { type: 'coupon' })
  expect(shops.items.map(({ name }) => name)).toEqual(['Pâtisserie Noël'])

  await shop.owner.call('PATCH /merchants/:id/templates/:templateId', {
    id: shop.merchantId,
    templateId,
    name: 'Éclair',
  })
  await shop.owner.call('PATCH /merchants/:id', { id: shop.merchantId, name: 'Chez Léa' })
  for (const step of [() => undefined, sweep]) {
    await step()
    expect([await found('eclair lea'), await found('creme'), await found('noel')]).toEqual([
      ['Éclair ×1'],
      [],
      [],
    ])
  }
})

test('the database and the phone fold text alike', async () => {
  const text = 'Ñandú ÉCLAIR Größe Øl Łódź İzmir ΚΑΦΈΣ Чай ＡＢ Joe’s 珈琲'
  expect(await world.db.row(sql`SELECT search_form(${text}) AS folded`)).toEqual({
    folded: searchForm(text),
  })
})

test('expired units leave their stack at the instant, with or without the sweep', async () => {
  const [shop, player] = await Promise.all([world.shop(), world.player()])
  const coupon = await shop.mint('coupon', { name: 'Tea', validDays: 2 })
  const [early] = await world.give(player, coupon)
  await world.advance(DAY_MS)
  const later = await world.give(player, coupon, 6)
  const [stack] = (await player.call('GET /inventory')).items
  expect(stack).toMatchObject({ id: early, count: 7, code: expect.stringMatching(/^RG/) })
  expect(stack.spares.map((unit) => unit.id)).toEqual(later.slice(0, 4))
  expect((await player.call('GET /inventory/overview')).expiringSoon).toBe(7)

  await world.advance(DAY_MS)
  for (const step of [() => undefined, sweep]) {
    await step()
    expect((await player.call('GET /inventory')).items).toMatchObject([{ id: later[0], count: 6 }])
    expect((await player.call('GET /inventory/past')).items).toMatchObject([{ id: early, state: 'expired' }])
    expect(await player.call('GET /items/:id', { id: early })).not.toHaveProperty('code')
  }
  expect((await holdingOf(world, early)).state).toBe('expired')
  await world.advance(DAY_MS)
  expect(await stacksOf(player)).toEqual([])
  const page = await player.call('GET /inventory/past', { limit: 4 })
  expect((await player.call('GET /inventory/past', { cursor: page.next })).items).toHaveLength(3)
})

test('a stack is new until seen, again when a unit joins it, and not for being listed', async () => {
  const [shop, player] = await Promise.all([world.shop(), world.player()])
  const coupon = await shop.mint('coupon')
  const [id] = await world.give(player, coupon, 2)
  const marks = async () => (await player.call('GET /inventory')).items.map((item) => item.isNew)
  expect(await marks()).toEqual([true])
  await player.call('POST /inventory/seen', { templateIds: [coupon] })
  await listForSale(player, id)
  expect(await marks()).toEqual([false, false])
  expect((await player.call('GET /inventory', { only: 'listed' })).items[0]).not.toHaveProperty('code')
  await world.give(player, coupon)
  expect(await marks()).toContain(true)
})
