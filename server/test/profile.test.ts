import { expect, test } from 'vitest'
import { identifier, sql } from '../src/db/sql'
import { signIn } from '../src/stand-in/client'
import { contentsOf } from './support/contents'
import { holdingOf, partyOf } from './support/players'
import { visit } from './support/shops'
import { tillOf } from './support/till'
import { LISBON, useWorld } from './support/world'

const world = useWorld()

test('another player shows a rank and a streak, and nothing private', async () => {
  const [viewer, player, { branchId }] = [
    await world.player(),
    await world.player({ xp: 295, gold: 9 }),
    await world.shop(),
  ]
  await player.call('POST /check-ins', { branchId, ...LISBON })
  expect(await viewer.call('GET /players/:id', { id: player.id })).toEqual({
    id: player.id,
    handle: player.handle,
    rankIndex: 2,
    xp: 305,
    streakDays: 1,
    bestStreak: 1,
    createdAt: world.now.toISOString(),
  })
})

test('a balance’s history comes newest first, in pages, and adds up', async () => {
  const player = await world.player({ silver: 5 })
  for (let gold = 1; gold <= 12; gold++)
    await world.api.call('POST /stand-in/users/:id', { id: player.id, gold: gold * gold })
  const first = await player.call('GET /me/history', { balance: 'gold', limit: 7 })
  const rest = await player.call('GET /me/history', { balance: 'gold', cursor: first.next })
  expect([...first.items, ...rest.items].map(({ amount }) => amount)).toEqual([
    23, 21, 19, 17, 15, 13, 11, 9, 7, 5, 3, 1,
  ])
  expect(rest.next).toBeUndefined()
  expect((await player.send('GET /me/history', { balance: 'gold', cursor: 'x' })).status).toBe(400)
})

async function tablesMentioning(text: string) {
  const tables = await world.db.rows<{ tablename: string }>(
    sql`SELECT tablename FROM pg_tables WHERE schemaname = current_schema()`,
  )
  const found = []
  for (const { tablename } of tables) {
    if (
      await world.db.row(
        sql`SELECT FROM ${identifier(tablename)} whole WHERE strpos(whole::text, ${text}) > 0 LIMIT 1`,
      )
    )
      found.push(tablename)
  }
  return found
}

test('deleting an account ends all that it ran, and leaves its name in no table', async () => {
  const { owner, merchantId, mint } = await world.shop()
  const [friend, elsewhere] = [await world.player({ gold: 50 }), await world.shop({ name: 'Inkwell Books' })]
  await owner.call('PATCH /me', { handle: 'leaving_soon' }, { idempotencyKey: 'rename' })
  await partyOf(owner, friend)
  await owner.call('POST /check-ins', { branchId: elsewhere.branchId, ...LISBON })
  const [held = '', listed = '', given = '', sold = ''] = await world.give(
    owner,
    await elsewhere.mint('coupon'),
    4,
  )
  await world.give(friend, await mint('badge'))
  const { code } = await holdingOf(world, held)
  const listing = await owner.call('POST /listings', { itemInstanceId: listed, currency: 'gold', price: 5 })
  const sale = await owner.call('POST /listings', { itemInstanceId: sold, currency: 'gold', price: 20 })
  await friend.call('POST /listings/:id/buy', { id: sale.id })
  await owner.call('POST /items/:id/gift', { id: given, toUserId: friend.id })
  await friend.call('POST /reports', { targetKind: 'user', targetId: owner.id, category: 'spam' })
  expect(await tablesMentioning('leaving_soon')).toContain('users')

  await owner.call('DELETE /me')

  expect((await owner.send('GET /me')).status).toBe(401)
  expect((await friend.send('GET /players/:id', { id: owner.id })).status).toBe(404)
  expect((await friend.send('GET /merchants/:id', { id: merchantId })).status).toBe(404)
  expect((await friend.send('POST /listings/:id/buy', { id: listing.id })).status).toBeGreaterThanOrEqual(400)
  expect(
    (await elsewhere.owner.send('POST /till/lookup', { branchId: elsewhere.branchId, code: code ?? '' }))
      .status,
  ).toBeGreaterThanOrEqual(400)
  expect((await friend.call('GET /me')).partyId).not.toBeNull()
  expect((await friend.call('GET /inbox')).items).toMatchObject([{ kind: 'gift', fromHandle: null }])
  expect([...(await tablesMentioning('leaving_soon')), ...(await tablesMentioning(owner.email))]).toEqual([])

  const again = await signIn(world.url, owner.email, 'leaving_soon')
  expect(again.id).not.toBe(owner.id)
  expect(await again.call('GET /me')).toMatchObject({ xp: 0, gold: 0, merchantId: null })
})

test('deleting an account leaves no trace of where the player checked in', async () => {
  const [shop, player] = [await world.shop({ name: 'Telltale Tearoom' }), await world.player()]
  await partyOf(await world.player(), player)
  await visit(player, shop)
  await player.call('DELETE /me')
  const traces = Object.entries(await contentsOf(world.db)).filter(([, rows]) =>
    rows
      .map((row) => JSON.stringify(row))
      .some(
        (row) =>
          row.includes(player.id) &&
          [shop.branchId, shop.merchantId, 'Telltale'].some((mark) => row.includes(mark)),
      ),
  )
  expect(traces.map(([table]) => table)).toEqual([])
})

test("a shop's note to a player reaches no later holder, and goes with the account", async () => {
  const [shop, player, friend] = [await world.shop(), await world.player(), await world.player()]
  const [till, note] = [tillOf(shop), 'Happy birthday, Ana']
  const [stamp, coupon] = [await shop.mint('stamp'), await shop.mint('coupon')]
  await till.undo((await till.grant(player, coupon, { note })).body.id)
  await till.grant(player, stamp, { note })
  const card = await shop.owner.call('POST /merchants/:id/stamp-cards', {
    id: shop.merchantId,
    stampsRequired: 1,
    rewardTemplateId: coupon,
  })
  await player.call('POST /stamp-cards/:id/redeem', { id: card.id })
  await till.grant(player, await shop.mint('badge', { transferable: true }), { note })
  const [{ id }] = (await player.call('GET /inventory', { type: 'badge' })).items
  await partyOf(player, friend)
  await player.call('POST /items/:id/gift', { id, toUserId: friend.id })
  expect((await friend.call('GET /items/:id', { id })).note).toBeNull()

  await player.call('DELETE /me')
  expect(await world.db.rows(sql`SELECT id FROM items WHERE note = ${note}`)).toEqual([])
})
