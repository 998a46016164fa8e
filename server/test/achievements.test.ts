import { MEASURES } from '@stamp/core/rules/achievements/measures'
import type { Period } from '@stamp/core/rules/achievements/periods'
import { DAY_MS } from '@stamp/core/rules/dates'
import { expect, test, vi } from 'vitest'
import { compile } from '../src/db/sql'
import { Transaction } from '../src/db/database'
import type { Person } from '../src/stand-in/client'
import { partyOf } from './support/players'
import { claim, claimAchievement, startQuest } from './support/quests'
import { drop, visit } from './support/shops'
import { addBranch, giveCoupon, tillOf } from './support/till'
import { useWorld } from './support/world'

const world = useWorld()
const listOf = (player: Person, period: Period) => player.call('GET /achievements', { period })
const find = async (player: Person, period: Period, id: string) =>
  (await listOf(player, period)).items.find((achievement) => achievement.id === id)

test('every measure is advanced by playing, through the routes', async () => {
  const shop = await world.shop()
  const [player, friend] = [await world.player({ xp: 300, gold: 10 }), await world.player({ gold: 10 })]
  const { merchantId, owner } = shop
  const till = tillOf(shop)
  const give = async (templateId: string) => {
    await till.grant(player, templateId)
    return (await player.call('GET /inventory')).items.find((row) => row.templateId === templateId)?.id ?? ''
  }
  const [stamp, coupon] = [await shop.mint('stamp'), await shop.mint('coupon', { onOffer: true })]
  const gachaPool = [{ templateId: coupon, weight: 1 }]
  const quest = await startQuest(shop, {}, player)

  for (const time of ['2027-03-10T08:00Z', '2027-03-11T13:00Z', '2027-03-13T19:00Z']) {
    await world.setClock(time)
    await visit(player, shop)
  }
  await visit(player, { ...shop, branchId: await addBranch(shop) })
  await claim(player, quest)
  await claimAchievement(player, 'milestone-check-ins-1')
  await player.call('POST /offers/:id/claim', { id: coupon })
  await player.call('POST /airdrops/:id/claim', { id: (await drop(shop, coupon, 1)).body.id })

  await till.grant(player, stamp, { quantity: 3 })
  const card = { id: merchantId, stampsRequired: 2, rewardTemplateId: coupon }
  await player.call(
    'POST /stamp-cards/:id/redeem',
    await owner.call('POST /merchants/:id/stamp-cards', card).then(({ id }) => ({ id })),
  )
  await give(await shop.mint('badge'))
  await till.redeem((await giveCoupon(world, player, coupon)).code)
  await player.call('POST /items/:id/open', { id: await give(await shop.mint('mystery-box', { gachaPool })) })
  await player.call('POST /items/:id/play', {
    id: await give(await shop.mint('gacha', { gachaPool, stampCost: 1 })),
  })
  await player.call('POST /items/:id/use', {
    id: await give(await shop.mint('consumable', { effect: 'streak-freeze' })),
  })

  await partyOf(friend, player)
  const legend = await give(await shop.mint('collectible', { supply: 5, rarity: 'legendary' }))
  await player.call('POST /items/:id/gift', { id: legend, toUserId: friend.id })
  const [event] = (await player.call('GET /party/feed')).items
  await player.call('POST /party/reactions', { eventId: event?.id ?? '', emoji: '🎉' })
  const itemInstanceId = await give(await shop.mint('coupon'))
  for (const [seller, buyer] of [
    [player, friend],
    [friend, player],
  ] as const) {
    const { id } = await seller.call('POST /listings', { itemInstanceId, currency: 'gold', price: 1 })
    await buyer.call('POST /listings/:id/buy', { id })
  }

  // Each measure has a milestone, which the catalogue's own test proves.
  const moved = (await listOf(player, 'milestone')).items.filter(({ value }) => value > 0)
  expect(new Set(moved.map(({ metric }) => metric))).toEqual(new Set(MEASURES))
  const theirs = (await listOf(friend, 'milestone')).items
  expect(theirs.find(({ metric }) => metric === 'collectibles')?.value).toBe(0)
})

test('daily goals roll at the same instant as the streak, and a finished one stays claimable', async () => {
  const shop = await world.shop({ place: { lat: 35.68, lng: 139.76 } })
  const player = await world.player()
  const daily = () => find(player, 'daily', 'daily-check-ins-1')
  for (const day of ['07', '08', '09']) {
    await world.setClock(`2027-05-${day}T12:00:00+09:00`)
    await visit(player, shop)
  }
  expect((await claimAchievement(player, 'daily-check-ins-1')).body).toEqual({ xp: 15, silver: 6, items: [] })

  await world.setClock('2027-05-10T23:59:59+09:00')
  expect(await daily()).toMatchObject({ value: 0, unclaimed: 0 })
  expect(await visit(player, shop)).toMatchObject({ streakDays: 4, xpAwarded: 25 })
  expect(await daily()).toMatchObject({ value: 1, unclaimed: 1 })
  expect((await listOf(player, 'daily')).endsAt).toBe('2027-05-10T15:00:00.000Z')

  await world.setClock('2027-05-11T00:00:01+09:00')
  expect(await daily()).toMatchObject({ value: 0, unclaimed: 1 })
  expect(await visit(player, shop)).toMatchObject({ streakDays: 5, xpAwarded: 30 })
  expect(await daily()).toMatchObject({ value: 1, unclaimed: 2 })
})

test('weekly goals reset on Monday, and a claim pays once', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  await world.setClock('2027-03-14T23:59:59Z')
  await visit(player, shop)
  expect(await find(player, 'weekly', 'weekly-days-3')).toMatchObject({ value: 1 })
  await world.advance(1000)
  expect(await find(player, 'weekly', 'weekly-days-3')).toMatchObject({ value: 0 })

  expect((await claimAchievement(player, 'weekly-days-3')).body.code).toBe('achievement-not-ready')
  expect((await claimAchievement(player, 'no-such-goal')).status).toBe(404)
  expect((await player.call('GET /achievements/summary')).claimableByPeriod.weekly).toBe(1)
  expect((await claimAchievement(player, 'weekly-weekends-1')).status).toBe(200)
  expect((await claimAchievement(player, 'weekly-weekends-1')).body.code).toBe('achievement-not-ready')
  expect(await player.call('GET /me')).toMatchObject({ xp: 15, silver: 2 })
})

test('a seasonal event hides when it ends, keeps what was earned, and returns the next year', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const id = 'home-again-days-12'
  await world.setClock('2027-05-30T12:00Z')
  await player.call('GET /me')
  await world.setClock('2027-08-25T12:00Z')
  expect(await listOf(player, 'seasonal')).toMatchObject({
    items: [],
    endsAt: null,
    season: { firstDay: '2027-09-01' },
  })
  for (let day = 19; day <= 30; day += 1) {
    await world.setClock(`2027-09-${day}T09:00Z`)
    await visit(player, shop)
  }
  expect((await listOf(player, 'seasonal')).items).toHaveLength(5)
  await claimAchievement(player, 'home-again-days-3')

  await world.setClock('2027-09-30T23:00Z')
  expect((await listOf(player, 'seasonal')).items).toMatchObject([{ id, unclaimed: 1 }])
  expect((await claimAchievement(player, id)).body.items).toMatchObject([
    { platformKey: 'souvenir-home-again' },
  ])
  expect((await listOf(player, 'seasonal')).items).toEqual([])

  // In steps, because a session ends after 90 idle days.
  for (let step = 0; step < 4; step += 1) await world.advance(85 * DAY_MS).then(() => player.call('GET /me'))
  expect(await find(player, 'seasonal', id)).toMatchObject({
    value: 0,
    seasonEnds: '2028-09-30T23:00:00.000Z',
  })
})

test('an undo takes a goal back, also across midnight, and is refused once it is claimed', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const [stamp, till] = [await shop.mint('stamp'), tillOf(shop)]
  await world.setClock('2027-03-10T23:58Z')
  const late = await till.grant(player, stamp)
  await world.setClock('2027-03-11T00:01Z')
  await visit(player, shop)
  const early = await till.grant(player, stamp)
  expect((await till.undo(late.body.id)).status).toBe(200)
  expect(await find(player, 'daily', 'daily-stamps-1')).toMatchObject({ value: 1, unclaimed: 1 })

  await claimAchievement(player, 'daily-stamps-1')
  expect((await till.undo(early.body.id)).body.code).toBe('undo-reward-claimed')
  expect(await find(player, 'milestone', 'milestone-stamps-1')).toMatchObject({ value: 1, unclaimed: 1 })
})

test('what an owner takes from their own shop does not count', async () => {
  const shop = await world.shop()
  const quest = await startQuest(shop, {}, shop.owner)
  await visit(shop.owner, shop)
  await claim(shop.owner, quest)
  expect(await find(shop.owner, 'milestone', 'milestone-quests-1')).toMatchObject({ value: 0 })
  expect(await find(shop.owner, 'milestone', 'milestone-coupons-1')).toMatchObject({ value: 0 })
  const [id] = await world.give(shop.owner, await shop.mint('consumable', { effect: 'double-xp' }))
  await shop.owner.call('POST /items/:id/use', { id })
  expect(await find(shop.owner, 'milestone', 'milestone-power-ups-1')).toMatchObject({ value: 0 })
})

test('a check-in adds one statement when it crosses goals, and none when it moves no quest or goal', async () => {
  const [shop, elsewhere, player] = [await world.shop(), await world.shop(), await world.player({ xp: 9000 })]
  await startQuest(elsewhere, {}, player)
  const branchIds = [
    shop.branchId,
    await addBranch(shop, 'A'),
    await addBranch(shop, 'B'),
    await addBranch(shop, 'C'),
  ]
  async function statementsOfVisit(branchId: string) {
    const spies = [vi.spyOn(Transaction.prototype, 'write'), vi.spyOn(Transaction.prototype, 'rows')]
    await visit(player, { ...shop, branchId })
    const texts = spies.flatMap((spy) => spy.mock.calls.map(([query]) => compile(query).text))
    vi.restoreAllMocks()
    return texts.filter((text) => /quest[s_]|achievement/.test(text)).length
  }
  const counts = []
  for (const days of [0, 1]) {
    await world.advance(days * DAY_MS)
    for (const branchId of branchIds) counts.push(await statementsOfVisit(branchId))
  }
  // The second day's fourth visit is the first that reaches no goal.
  expect(counts).toEqual([1, 1, 1, 1, 1, 1, 1, 0])
})
