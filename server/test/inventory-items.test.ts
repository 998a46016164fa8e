import { expect, test } from 'vitest'
import { checkInAt, grantAtTill, listForSale, shopWithCard, stacksOf } from './support/holdings'
import { block, holdingOf, partyOf } from './support/players'
import { useWorld } from './support/world'

const world = useWorld()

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

test('deleting an account voids its coupons, listed or not', async () => {
  const [shop, player] = await Promise.all([shopWithCard(world), world.player()])
  const [kept, listed] = await world.give(player, shop.reward, 2)
  const codes = [(await holdingOf(world, kept)).code, (await holdingOf(world, listed)).code]
  await listForSale(player, listed)
  await player.call('DELETE /me')
  for (const code of codes) {
    expect(
      (await shop.owner.send('POST /till/lookup', { branchId: shop.branchId, code })).status,
    ).toBeGreaterThanOrEqual(400)
  }
})
