import { DAY_MS } from '@stamp/core/rules/dates'
import { expect, test } from 'vitest'
import { sql } from '../src/db/sql'
import { grantAtTill, listForSale, shopWithCard, stacksOf } from './support/holdings'
import { block } from './support/players'
import { useWorld } from './support/world'

const world = useWorld()

test('9 of 10 is refused; at 12, redeeming spends the ten oldest unlisted stamps and pays once', async () => {
  const [shop, player] = await Promise.all([shopWithCard(world), world.player()])
  const redeem = () =>
    player.send('POST /stamp-cards/:id/redeem', { id: shop.cardId }, { idempotencyKey: 'tap' })
  const [listed] = await world.give(player, shop.stamp, 10)
  await listForSale(player, listed)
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
  expect([await redeem(shop.cardId), await redeem(closed.cardId)]).toEqual(['card-ended', 'shop-not-trading'])
  expect(await stacksOf(player, { type: 'stamp' })).toEqual(['Coffee stamp ×2', 'Coffee stamp ×2'])
  expect((await player.call('GET /merchants/:id/stamp-book', { id: shop.merchantId })).cards).toEqual([])
})

test('a reward that can be held only once does not take the stamps a second time', async () => {
  const [shop, player] = await Promise.all([shopWithCard(world, 1), world.player()])
  const id = shop.cardId
  // A new card refuses a badge, but one in older data may have it.
  await world.db.rows(
    sql`UPDATE stamp_cards SET reward_template_id = ${await shop.mint('badge')} WHERE id = ${id}`,
  )
  await world.give(player, shop.stamp, 2)
  await player.call('POST /stamp-cards/:id/redeem', { id })
  expect((await player.send('POST /stamp-cards/:id/redeem', { id })).body.code).toBe('already-held')
  expect(await stacksOf(player, { type: 'stamp' })).toEqual(['Coffee stamp ×1'])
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
