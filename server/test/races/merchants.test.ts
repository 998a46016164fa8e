import { expect, test } from 'vitest'
import { sql } from '../../src/db/sql'
import { answerShare, branchFields, drop, offerShare, quotaUsed, visit } from '../support/shops'
import { outcomes, useWorld } from '../support/world'

const world = useWorld()

const times = <Value>(length: number, make: () => Value) => Array.from({ length }, make)
const repeated = (length: number, outcome: string) => times(length, () => outcome)

test('an owner who asks eight times at once gets one shop', async () => {
  const owner = await world.player()
  const replies = times(8, () => owner.send('POST /merchants', { name: 'Twin' }))
  expect(await outcomes(replies)).toEqual(['ok', ...repeated(7, 'shop-exists')])
})

test.each([
  ['free', 1],
  ['basic', 5],
  ['pro', 25],
])('simultaneous branches on the %s plan stop at %i', async (planTier, limit) => {
  const shop = await world.shop({ planTier })
  await shop.owner.call('DELETE /merchants/:id/branches/:branchId', {
    id: shop.merchantId,
    branchId: shop.branchId,
  })
  const replies = times(limit + 7, () => shop.owner.send('POST /merchants/:id/branches', branchFields(shop)))
  expect(await outcomes(replies)).toEqual([...repeated(7, 'branch-limit'), ...repeated(limit, 'ok')])
})

test('simultaneous airdrops and an accepted share send one', async () => {
  const [shop, partner] = [await world.shop(), await world.shop()]
  const coupon = await shop.mint('coupon')
  const share = (await offerShare(shop, partner, coupon)).body
  const results = await outcomes([
    answerShare(partner, share.id, 'accept'),
    ...times(7, () => drop(shop, coupon, 5)),
  ])
  expect(results.filter((outcome) => outcome === 'ok')).toHaveLength(1)
  expect(await quotaUsed(shop)).toBe(6)
})

test('an airdrop and a mint cannot both take the last of the quota', async () => {
  for (let round = 0; round < 4; round += 1) {
    const shop = await world.shop({ planTier: 'free' })
    const coupon = await shop.mint('coupon')
    const pins = {
      id: shop.merchantId,
      type: 'collectible',
      name: 'Pin',
      rarity: 'common',
      supply: 199,
    } as const
    const replies = [drop(shop, coupon, 199), shop.owner.send('POST /merchants/:id/templates', pins)]
    expect(await outcomes(replies)).toEqual(['ok', 'quota-spent'])
  }
})

test.each([
  ['coupon', {}],
  ['collectible', { supply: 9 }],
])('24 players who each claim twice share out exactly 5 of a %s', async (type, fields) => {
  const shop = await world.shop()
  const templateId = await shop.mint(type, fields)
  const { id } = (await drop(shop, templateId, 5)).body
  const players = await Promise.all(times(24, () => world.player()))
  const twice = players.flatMap((player) => [player, player])
  const results = await outcomes(twice.map((player) => player.send('POST /airdrops/:id/claim', { id })))
  expect(results).toEqual([
    ...repeated(5, 'airdrop-claimed'),
    ...repeated(5, 'ok'),
    ...repeated(38, 'sold-out'),
  ])
  const holders = await world.db.rows(
    sql`SELECT DISTINCT owner_id FROM items WHERE template_id = ${templateId}`,
  )
  expect(holders).toHaveLength(5)
})

test('an offer that is accepted and withdrawn at once ends one way', async () => {
  const [shop, partner] = [await world.shop(), await world.shop()]
  const airdropId = (await offerShare(shop, partner, await shop.mint('coupon'))).body.id
  const accepted = answerShare(partner, airdropId, 'accept')
  const withdrawn = shop.owner.send('POST /merchants/:id/shares/:airdropId/withdraw', {
    id: shop.merchantId,
    airdropId,
  })
  expect(await outcomes([accepted, withdrawn])).toEqual(['ok', 'share-closed'])
  expect(await quotaUsed(shop)).toBe((await accepted).status === 200 ? 6 : 1)
})

test('simultaneous check-ins are all counted', async () => {
  const shop = await world.shop()
  const players = await Promise.all(times(24, () => world.player()))
  await Promise.all(players.map((player) => visit(player, shop)))
  const { today } = await shop.owner.call('GET /merchants/:id/dashboard', { id: shop.merchantId })
  expect(today).toEqual({ checkIns: 24, visitors: 24, redemptions: 0 })
})
