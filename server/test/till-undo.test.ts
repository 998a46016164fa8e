import { MINUTE_MS } from '@stamp/core/rules/dates'
import { expect, test } from 'vitest'
import type { Person } from '../src/stand-in/client'
import { addBranch, giveCoupon, heldBy, profileCodeOf, tillOf } from './support/till'
import { useWorld } from './support/world'

const world = useWorld()

async function counter() {
  const shop = await world.shop()
  const [stamp, coupon] = [await shop.mint('stamp'), await shop.mint('coupon')]
  return { shop, stamp, coupon, player: await world.player(), till: tillOf(shop) }
}

async function firstHeld(player: Person, templateId: string) {
  const row = (await player.call('GET /inventory')).items.find((item) => item.templateId === templateId)
  return row ?? expect.fail('nothing of that template is held')
}

test('a grant can be undone once, for ten minutes, at its own branch', async () => {
  const { shop, stamp, player, till } = await counter()
  const early = (await till.grant(player, stamp, { quantity: 2 })).body
  await world.advance(1)
  const late = (await till.grant(player, stamp, { quantity: 3 })).body
  await world.advance(10 * MINUTE_MS)
  expect((await till.undo(early.id)).body.code).toBe('undo-too-late')
  expect((await tillOf(shop, shop.owner, await addBranch(shop)).undo(late.id)).status).toBe(404)
  expect((await till.undo(late.id)).body.undoneAt).toBe(world.now.toISOString())
  expect((await till.undo(late.id)).body.code).toBe('already-undone')
  expect(await heldBy(player, stamp)).toBe(2)
})

test('an undone redemption gives back the coupon, and its code works once more', async () => {
  const { coupon, player, till } = await counter()
  const { code } = await giveCoupon(world, player, coupon)
  const first = (await till.redeem(code)).body
  await till.undo(first.id)
  expect((await firstHeld(player, coupon)).code).toBe(code)
  expect((await till.redeem(code)).status).toBe(200)
  expect((await till.undo(first.id)).body.code).toBe('already-undone')
  expect((await till.redeem(code)).body.code).toBe('already-used')
})

test('an undone grant gives back quota, supply and serials, and voids its coupon', async () => {
  const { shop, coupon, player, till } = await counter()
  const gem = await shop.mint('collectible', { supply: 2 })
  const minted = async () =>
    (await shop.owner.call('GET /merchants/:id', { id: shop.merchantId })).mintedCount
  const before = await minted()
  const given = (await till.grant(player, coupon)).body
  const { code } = await firstHeld(player, coupon)
  expect(await minted()).toBe(Number(before) + 1)
  await till.undo(given.id)
  expect(await minted()).toBe(before)
  expect((await till.redeem(code ?? '')).body.message).toBe('No longer valid')

  await till.undo((await till.grant(player, gem, { quantity: 2 })).body.id)
  await till.grant(player, gem)
  expect((await firstHeld(player, gem)).serial).toBe(1)
})

test('double stamps count once, at their own shop, and an undo arms them again', async () => {
  const { shop, stamp, coupon, player, till } = await counter()
  const rival = await counter()
  const powerUps = await world.give(player, await shop.mint('consumable', { effect: 'double-stamps' }), 2)
  const use = () => player.call('POST /items/:id/use', { id: powerUps.pop() ?? '' })
  const given = async (quantity: number) => (await till.grant(player, stamp, { quantity })).body

  await use()
  expect((await rival.till.grant(player, rival.stamp)).body.quantity).toBe(1)
  expect((await till.grant(player, coupon)).body.quantity).toBe(1)
  expect((await till.lookUp(await profileCodeOf(player))).body).toMatchObject({ doubleStamps: true })
  const doubled = await given(10)
  expect(doubled).toMatchObject({ quantity: 20, doubled: true, stamps: 20 })

  await use()
  await till.undo(doubled.id)
  expect([(await given(1)).quantity, (await given(1)).quantity, (await given(1)).quantity]).toEqual([2, 2, 1])
})

test('stamps that were spent on a card stay spent', async () => {
  const { shop, stamp, coupon, player, till } = await counter()
  const card = await shop.owner.call('POST /merchants/:id/stamp-cards', {
    id: shop.merchantId,
    stampsRequired: 3,
    rewardTemplateId: coupon,
  })
  const spent = (await till.grant(player, stamp, { quantity: 4 })).body
  const spare = (await till.grant(player, stamp)).body
  await player.call('POST /stamp-cards/:id/redeem', { id: card.id })
  expect((await till.undo(spent.id)).body.code).toBe('undo-items-moved')
  expect((await till.undo(spare.id)).status).toBe(200)
  expect(await heldBy(player, stamp)).toBe(1)
})

test('an item that is listed, sold or redeemed cannot be taken back', async () => {
  const { coupon, player, till } = await counter()
  const buyer = await world.player({ gold: 10 })
  const sold = (await till.grant(player, coupon)).body
  const listing = await player.call('POST /listings', {
    itemInstanceId: (await firstHeld(player, coupon)).id,
    currency: 'gold',
    price: 10,
  })
  expect((await till.undo(sold.id)).body.code).toBe('undo-items-moved')
  await buyer.call('POST /listings/:id/buy', { id: listing.id })
  expect((await till.undo(sold.id)).body.code).toBe('undo-items-moved')
  expect(await heldBy(buyer, coupon)).toBe(1)

  const redeemed = (await till.grant(player, coupon)).body
  await till.redeem((await firstHeld(player, coupon)).code ?? '')
  expect((await till.undo(redeemed.id)).body.code).toBe('undo-items-moved')
})

test('an undo takes back quest progress, and is refused once the reward is claimed', async () => {
  const { shop, stamp, coupon, player, till } = await counter()
  const steps = [
    { kind: 'collect' as const, count: 2 },
    { kind: 'redeem' as const, count: 1 },
  ]
  const quest = { id: shop.merchantId, title: 'Regular', steps, rewardTemplateId: coupon, xp: 40 }
  const { id } = await shop.owner.call('POST /merchants/:id/quests', quest)
  await player.call('POST /quests/:id/accept', { id })
  const { code } = await giveCoupon(world, player, coupon)
  const visit = async () => [
    (await till.grant(player, stamp, { quantity: 2 })).body,
    (await till.redeem(code)).body,
  ]

  for (const entry of await visit()) await till.undo(entry.id)
  expect((await player.call('GET /quests/:id', { id })).stepCounts).toEqual([0, 0])

  const entries = await visit()
  await player.call('POST /quests/:id/claim', { id })
  for (const entry of entries) expect((await till.undo(entry.id)).body.code).toBe('undo-reward-claimed')
  expect(await heldBy(player, stamp)).toBe(2)
  expect((await till.lookUp(code)).body.code).toBe('already-used')
})
