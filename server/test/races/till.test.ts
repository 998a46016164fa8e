import { expect, test } from 'vitest'
import { addBranch, giveCoupon, heldBy, pairDevice, profileCodeOf, tillOf } from '../support/till'
import { outcomes, START, useWorld } from '../support/world'

const world = useWorld()
const ROUNDS = 8

const times = <Result>(count: number, make: () => Result) => Array.from({ length: count }, make)
const players = (count: number) => Promise.all(times(count, () => world.player()))

test('two tills that both saw "Valid" redeem once, and the other learns when and where', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const branchId = await addBranch(shop)
  const tills = [tillOf(shop), tillOf(shop, await pairDevice(world, shop, { branchId }), branchId)]
  const coupon = await shop.mint('coupon')
  for (let round = 0; round < ROUNDS; round += 1) {
    const { code } = await giveCoupon(world, player, coupon)
    expect(await outcomes(tills.map((till) => till.lookUp(code)))).toEqual(['ok', 'ok'])
    const replies = await Promise.all(tills.map((till) => till.redeem(code)))
    const winner = replies.findIndex((reply) => reply.status === 200)
    const branchName = ['Quay Street', 'Station Square'][winner]
    expect(replies[1 - winner]?.body).toMatchObject({
      message: 'Already used',
      redeemedAt: START,
      branchName,
    })
  }
})

test('a coupon is redeemed or listed, never both', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const coupon = await shop.mint('coupon')
  for (let round = 0; round < ROUNDS; round += 1) {
    const { id, code } = await giveCoupon(world, player, coupon)
    const listing = player.send('POST /listings', { itemInstanceId: id, currency: 'gold', price: 5 })
    expect([
      ['already-used', 'ok'],
      ['no-longer-valid', 'ok'],
    ]).toContainEqual(await outcomes([tillOf(shop).redeem(code), listing]))
  }
})

test('one profile code is good at only one of two branches', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const tills = [tillOf(shop), tillOf(shop, shop.owner, await addBranch(shop))]
  const stamp = await shop.mint('stamp')
  for (let round = 0; round < ROUNDS; round += 1) {
    const code = await profileCodeOf(player)
    expect(await outcomes(tills.map((till) => till.grant(code, stamp)))).toEqual(['ok', 'profile-code-spent'])
  }
  expect(await heldBy(player, stamp)).toBe(ROUNDS)
})

test('simultaneous grants keep within the supply and the quota', async () => {
  const shop = await world.shop({ planTier: 'free' })
  const [gem, coupon] = [await shop.mint('collectible', { supply: 3 }), await shop.mint('coupon')]
  await shop.mint('collectible', { supply: 194 })
  const codes = await Promise.all((await players(6)).map(profileCodeOf))
  const grantAll = (templateId: string) => outcomes(codes.map((code) => tillOf(shop).grant(code, templateId)))
  expect(await grantAll(gem)).toEqual([...times(3, () => 'ok'), ...times(3, () => 'sold-out')])
  expect(await grantAll(coupon)).toEqual([...times(2, () => 'ok'), ...times(4, () => 'quota-spent')])
})

test('a badge is given once, and double stamps double one grant', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const [badge, stamp] = [await shop.mint('badge'), await shop.mint('stamp')]
  const [id = ''] = await world.give(player, await shop.mint('consumable', { effect: 'double-stamps' }))
  await player.call('POST /items/:id/use', { id })
  const code = await profileCodeOf(player)
  expect(await outcomes(times(4, () => tillOf(shop).grant(code, badge)))).toEqual([
    ...times(3, () => 'already-held'),
    'ok',
  ])
  await Promise.all(times(4, () => tillOf(shop).grant(code, stamp)))
  expect(await heldBy(player, stamp)).toBe(5)
})

test('an entry is undone once', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const till = tillOf(shop)
  const { code } = await giveCoupon(world, player, await shop.mint('coupon'))
  for (const { body } of [await till.redeem(code), await till.grant(player, await shop.mint('stamp'))]) {
    expect(await outcomes(times(4, () => till.undo(body.id)))).toEqual([
      ...times(3, () => 'already-undone'),
      'ok',
    ])
  }
})

test('stamps are undone or spent on a card, never both', async () => {
  const shop = await world.shop()
  const [stamp, rewardTemplateId] = [await shop.mint('stamp'), await shop.mint('coupon')]
  const card = await shop.owner.call('POST /merchants/:id/stamp-cards', {
    id: shop.merchantId,
    stampsRequired: 5,
    rewardTemplateId,
  })
  for (const player of await players(ROUNDS)) {
    const { body } = await tillOf(shop).grant(player, stamp, { quantity: 5 })
    const replies = [tillOf(shop).undo(body.id), player.send('POST /stamp-cards/:id/redeem', { id: card.id })]
    expect([
      ['not-enough-stamps', 'ok'],
      ['ok', 'undo-items-moved'],
    ]).toContainEqual(await outcomes(replies))
    expect(await heldBy(player, stamp)).toBe(0)
  }
})

test("devices that pair at once use a code once and keep within the plan's limit", async () => {
  const shop = await world.shop({ planTier: 'basic' })
  const branch = { id: shop.merchantId, branchId: shop.branchId }
  const ask = () =>
    shop.owner.send('POST /merchants/:id/branches/:branchId/pairing-codes', { ...branch, label: 'Counter' })
  const pair = (code: string) => world.api.send('POST /devices/pair', { code })
  const { code } = (await ask()).body
  expect(await outcomes(times(4, () => pair(code)))).toEqual(['ok', ...times(3, () => 'pairing-code-wrong')])

  const askAndPair = async () => {
    for (let round = 0; round < ROUNDS; round += 1) await pair((await ask()).body.code)
  }
  await Promise.all(times(4, askAndPair))
  await askAndPair()
  expect((await shop.owner.call('GET /merchants/:id/branches/:branchId/devices', branch)).items).toHaveLength(
    3,
  )
})
