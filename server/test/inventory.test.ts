import { DAY_MS } from '@stamp/core/rules/dates'
import { INVENTORY_SORTS, searchForm } from '@stamp/core/rules/inventory'
import { ITEM_TYPES } from '@stamp/core/rules/items'
import { describe, expect, test } from 'vitest'
import { sql } from '../src/db/sql'
import { sweepInventory } from '../src/features/inventory/upkeep'
import { checkInAt, grantAtTill, shopWithCard, stacksOf } from './support/holdings'
import { block, holdingOf, partyOf } from './support/players'
import { useWorld } from './support/world'

const world = useWorld()
const sweep = () => sweepInventory(world.server.services, world.now)
const list = (player, itemInstanceId: string) =>
  player.call('POST /listings', { itemInstanceId, currency: 'silver', price: 10 })

describe('the list', () => {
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
    for (const type of [...ITEM_TYPES].reverse())
      await world.give(player, await shop.mint(type, fields[type]))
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
      expect((await player.call('GET /inventory/past')).items).toMatchObject([
        { id: early, state: 'expired' },
      ])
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
    await list(player, id)
    expect(await marks()).toEqual([false, false])
    expect((await player.call('GET /inventory', { only: 'listed' })).items[0]).not.toHaveProperty('code')
    await world.give(player, coupon)
    expect(await marks()).toContain(true)
  })
})

test('an item’s story names earlier holders but not where they stood, and no one who is blocked', async () => {
  const [shop, first, second] = await Promise.all([world.shop(), world.player(), world.player()])
  await grantAtTill(shop, first, await shop.mint('collectible', { supply: 50 }))
  const [{ id }] = (await first.call('GET /inventory')).items
  expect(await first.call('GET /items/:id', { id })).toMatchObject({
    serial: 1,
    supply: 50,
    hasPartyMate: false,
    story: [{ reason: 'till', mine: true, branchName: 'Quay Street' }],
  })
  await partyOf(first, second)
  await first.call('POST /items/:id/gift', { id, toUserId: second.id })
  expect((await first.send('GET /items/:id', { id })).body.code).toBe('item-not-found')
  expect(await second.call('GET /items/:id', { id })).toMatchObject({
    hasPartyMate: true,
    story: [
      { reason: 'gift', mine: true },
      { reason: 'till', holder: { handle: first.handle }, branchName: null },
    ],
  })
  await block(world, first, second.id)
  const hidden = await second.call('GET /items/:id', { id })
  expect(hidden).toMatchObject({ hasPartyMate: false, story: [{ mine: true }, { holder: null }] })
})

describe('stamp cards', () => {
  test('9 of 10 is refused; at 12, redeeming spends the ten oldest unlisted stamps and pays once', async () => {
    const [shop, player] = await Promise.all([shopWithCard(world), world.player()])
    const redeem = () =>
      player.send('POST /stamp-cards/:id/redeem', { id: shop.cardId }, { idempotencyKey: 'tap' })
    const [listed] = await world.give(player, shop.stamp, 10)
    await list(player, listed)
    expect((await redeem()).body).toMatchObject({ code: 'not-enough-stamps', missing: 1 })
    await world.advance(1000)
    await grantAtTill(shop, player, shop.stamp, 3)

    const [paid, repeat] = [await redeem(), await redeem()]
    expect(paid.body.item).toMatchObject({ templateId: shop.reward })
    expect(repeat.body).toEqual(paid.body)
    expect((await stacksOf(player)).sort()).toEqual([
      'Coffee stamp ×1 listed',
      'Coffee stamp ×2',
      'Free flat white ×1',
    ])
    expect((await player.call('GET /merchants/:id/stamp-book', { id: shop.merchantId })).stamps).toBe(2)
    const history = await player.call('GET /merchants/:id/stamp-book/history', { id: shop.merchantId })
    expect(history.items.map(({ change, reason }) => `${change} ${reason}`)).toEqual([
      '-10 stamp-card',
      '3 till',
      '-1 listing',
      '10 till',
    ])
  })

  test('a long history pages without splitting or losing an event', async () => {
    const [shop, player] = await Promise.all([shopWithCard(world), world.player()])
    for (let visit = 0; visit < 7; visit += 1) await world.give(player, shop.stamp, 90)
    const first = await player.call('GET /merchants/:id/stamp-book/history', { id: shop.merchantId })
    const rest = await player.call('GET /merchants/:id/stamp-book/history', {
      id: shop.merchantId,
      cursor: first.next,
    })
    expect([...first.items, ...rest.items].map((event) => event.change)).toEqual(Array(7).fill(90))
  })

  test('a retired card pays for 30 days even on a spent quota; after that, or at a closed shop, the stamps stay', async () => {
    const [shop, closed, player] = await Promise.all([
      shopWithCard(world, 2),
      shopWithCard(world, 2),
      world.player(),
    ])
    await world.give(player, shop.stamp, 4)
    await world.give(player, closed.stamp, 2)
    await shop.mint('collectible', { supply: 500 })
    await world.api.call('POST /stand-in/merchants/:id', { id: shop.merchantId, planTier: 'free' })
    await shop.owner.call('POST /merchants/:id/stamp-cards/:cardId/retire', {
      id: shop.merchantId,
      cardId: shop.cardId,
    })
    await world.db.rows(sql`UPDATE merchants SET status = 'suspended' WHERE id = ${closed.merchantId}`)
    const redeem = async (id: string) =>
      (await player.send('POST /stamp-cards/:id/redeem', { id })).body.code ?? 'ok'

    await world.advance(30 * DAY_MS - 1)
    expect(await redeem(shop.cardId)).toBe('ok')
    await world.advance(1)
    expect([await redeem(shop.cardId), await redeem(closed.cardId)]).toEqual([
      'card-ended',
      'shop-not-trading',
    ])
    expect(await stacksOf(player, { type: 'stamp' })).toEqual(['Coffee stamp ×2', 'Coffee stamp ×2'])
    expect((await player.call('GET /merchants/:id/stamp-book', { id: shop.merchantId })).cards).toEqual([])
  })

  test('a reward that can be held only once does not take the stamps a second time', async () => {
    const [shop, player] = await Promise.all([shopWithCard(world), world.player()])
    const card = { id: shop.merchantId, stampsRequired: 1, rewardTemplateId: await shop.mint('badge') }
    const { id } = await shop.owner.call('POST /merchants/:id/stamp-cards', card)
    await world.give(player, shop.stamp, 2)
    await player.call('POST /stamp-cards/:id/redeem', { id })
    expect((await player.send('POST /stamp-cards/:id/redeem', { id })).body.code).toBe('already-held')
    expect(await stacksOf(player, { type: 'stamp' })).toEqual(['Coffee stamp ×1'])
  })
})

test.each([
  ['streak-freeze', 2, 'freezes-full', { freezes: 2 }],
  ['double-xp', 1, 'double-xp-armed', { doubleXp: true }],
  ['extra-check-in', 1, 'extra-check-in-spent', { extraCheckIn: true }],
  ['double-stamps', 1, 'double-stamps-armed', { doubleStampsAt: [{ name: 'Harbour Roasters' }] }],
])('%s works %i time(s), and is then refused and kept', async (effect, works, refusal, active) => {
  const [shop, player] = await Promise.all([world.shop(), world.player()])
  const [kept, ...used] = await world.give(player, await shop.mint('consumable', { effect }), works + 1)
  for (const id of used) await player.call('POST /items/:id/use', { id })
  expect((await player.send('POST /items/:id/use', { id: kept })).body.code).toBe(refusal)
  expect(await stacksOf(player)).toEqual(['Sample consumable ×1'])
  expect((await player.call('GET /inventory/overview')).powerUps).toMatchObject(active)
})

test('used power-ups act on the next check-in and the next stamps, then end', async () => {
  const [shop, player] = await Promise.all([shopWithCard(world), world.player()])
  for (const template of ['double-xp', await shop.mint('consumable', { effect: 'double-stamps' })]) {
    await player.call('POST /items/:id/use', { id: (await world.give(player, template))[0] })
  }
  expect((await checkInAt(shop, player)).xpAwarded).toBe(20)
  await grantAtTill(shop, player, shop.stamp, 2)
  expect(await stacksOf(player)).toEqual(['Coffee stamp ×4'])
  expect((await player.call('GET /inventory/overview')).powerUps).toMatchObject({
    doubleXp: false,
    doubleStampsAt: [],
  })
})

test('three badges show in order; one that leaves the player leaves its slot for good', async () => {
  const [shop, player, mate] = await Promise.all([world.shop(), world.player(), world.player()])
  await partyOf(player, mate)
  const ids = []
  for (const name of 'ABCD')
    ids.push(...(await world.give(player, await shop.mint('badge', { name, transferable: true }))))
  const shown = async () =>
    (await mate.call('GET /users/:id/badges', { id: player.id })).items.map(({ name }) => name).join('')
  expect((await player.send('POST /me/badges', { itemIds: ids })).body.code).toBe('invalid-input')
  await player.call('POST /me/badges', { itemIds: [ids[2], ids[0], ids[1]] })
  expect((await mate.send('POST /me/badges', { itemIds: [ids[3]] })).body.code).toBe('item-not-found')
  expect(
    (await player.send('POST /me/badges', { itemIds: await world.give(player, 'double-xp') })).body.code,
  ).toBe('wrong-item-type')
  expect(await shown()).toBe('CAB')

  await player.call('POST /items/:id/gift', { id: ids[0], toUserId: mate.id })
  await mate.call('POST /items/:id/gift', { id: ids[0], toUserId: player.id })
  expect(await shown()).toBe('CB')
  await block(world, player, mate.id)
  expect((await mate.send('GET /users/:id/badges', { id: player.id })).body.code).toBe('not-found')
})

test('an album shows what is held and what is missing, for a shop and for the platform', async () => {
  const [shop, player, rival] = await Promise.all([world.shop(), world.player(), world.player()])
  const mint = (name: string, supply: number) => shop.mint('collectible', { name, supply })
  await world.give(player, await mint('Held', 5), 2)
  await mint('Missing', 5)
  await world.give(rival, await mint('Gone', 1))
  await shop.owner.call('POST /merchants/:id/templates/:templateId/retire', {
    id: shop.merchantId,
    templateId: await mint('Never issued', 5),
  })
  expect(await player.call('GET /album', { merchantId: shop.merchantId })).toMatchObject({
    found: 1,
    total: 3,
    items: [
      { name: 'Held', count: 2, held: { serial: 1 } },
      { name: 'Missing', held: null, obtainable: true },
      { name: 'Gone', held: null, obtainable: false },
    ],
  })
  await world.give(player, 'keepsake-key')
  expect(await player.call('GET /album')).toMatchObject({ shop: null, found: 1 })
})

describe('offers', () => {
  const claim = async (player, id: string) =>
    (await player.send('POST /offers/:id/claim', { id })).body.code ?? 'ok'

  test('an offer is free once per player after a check-in there, even if they give it away', async () => {
    const [shop, player, mate] = await Promise.all([shopWithCard(world), world.player(), world.player()])
    const offer = await shop.mint('coupon', { onOffer: true })
    const pass = await shop.mint('gacha', {
      stampCost: 1,
      gachaPool: [{ templateId: shop.reward, weight: 1 }],
    })
    const statuses = async () =>
      (await player.call('GET /merchants/:id/offers', { id: shop.merchantId })).items.map(
        ({ status }) => status,
      )
    expect(await statuses()).toEqual(['needs-check-in', 'needs-check-in'])
    expect(await claim(player, offer)).toBe('offer-needs-check-in')
    await checkInAt(shop, player)
    expect([await claim(player, offer), await claim(player, pass), await claim(player, shop.reward)]).toEqual(
      ['ok', 'ok', 'offer-ended'],
    )

    await partyOf(player, mate)
    const [coupon] = (await player.call('GET /inventory', { type: 'coupon' })).items
    await player.call('POST /items/:id/gift', { id: coupon.id, toUserId: mate.id })
    expect(await claim(player, offer)).toBe('offer-claimed')
    expect(await statuses()).toEqual(['claimed', 'claimed'])
  })

  test('a spent quota pauses offers without naming the plan, and a blocked shop offers nothing', async () => {
    const [shop, player] = await Promise.all([world.shop({ planTier: 'free' }), world.player()])
    const offer = await shop.mint('coupon', { onOffer: true })
    await shop.mint('collectible', { supply: 199 })
    await checkInAt(shop, player)
    expect(await claim(player, offer)).toBe('offer-paused')
    await block(world, player, shop.merchantId)
    expect(await claim(player, offer)).toBe('not-found')
  })
})

test('a blocked shop’s cards and album are hidden, but what the player holds of it still pays', async () => {
  const [shop, holder, stranger] = await Promise.all([shopWithCard(world, 1), world.player(), world.player()])
  await world.give(holder, shop.stamp)
  const statuses = []
  for (const player of [holder, stranger]) {
    await block(world, player, shop.merchantId)
    statuses.push((await player.send('GET /merchants/:id/stamp-book', { id: shop.merchantId })).status)
    statuses.push((await player.send('GET /album', { merchantId: shop.merchantId })).status)
  }
  expect(statuses).toEqual([200, 200, 404, 404])
  await holder.call('POST /stamp-cards/:id/redeem', { id: shop.cardId })
  expect(await stacksOf(holder)).toEqual(['Free flat white ×1'])
})

test('deleting an account voids its coupons, listed or not', async () => {
  const [shop, player] = await Promise.all([shopWithCard(world), world.player()])
  const [kept, listed] = await world.give(player, shop.reward, 2)
  const codes = [(await holdingOf(world, kept)).code, (await holdingOf(world, listed)).code]
  await list(player, listed)
  await player.call('DELETE /me')
  for (const code of codes) {
    expect(
      (await shop.owner.send('POST /till/lookup', { branchId: shop.branchId, code })).status,
    ).toBeGreaterThanOrEqual(400)
  }
})
