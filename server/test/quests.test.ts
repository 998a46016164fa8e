import { DAY_MS, MINUTE_MS } from '@stamp/core/rules/dates'
import { describe, expect, test } from 'vitest'
import { sql } from '../src/db/sql'
import type { Person } from '../src/stand-in/client'
import { block } from './support/players'
import { accept, claim, offerQuest, questOf, startQuest } from './support/quests'
import { visit } from './support/shops'
import { addBranch, giveCoupon, heldBy, tillOf } from './support/till'
import { metresNorthOf, useWorld, type Shop } from './support/world'

const world = useWorld()
const setUp = async () => ({ shop: await world.shop(), player: await world.player() })
const countsOf = async (player: Person, id: string) => (await questOf(player, id)).stepCounts
const idsOf = ({ items }: { items: { id: string }[] }) => items.map(({ id }) => id)
const end = ({ owner, merchantId }: Shop, questId: string) =>
  owner.send('POST /merchants/:id/quests/:questId/end', { id: merchantId, questId })

describe('playing', () => {
  test('steps of all three kinds count after accepting, and the claim pays once', async () => {
    const { shop, player } = await setUp()
    const [stamp, coupon, reward] = [
      await shop.mint('stamp'),
      await shop.mint('coupon'),
      await shop.mint('badge'),
    ]
    const till = tillOf(shop)
    await till.grant(player, stamp)
    const steps = [
      { kind: 'checkin', count: 1 },
      { kind: 'collect', count: 2 },
      { kind: 'redeem', targetId: coupon, count: 1 },
    ] as const
    const id = await startQuest(shop, { steps: [...steps], rewardTemplateId: reward }, player)
    expect(await countsOf(player, id)).toEqual([0, 0, 0])

    const { progress, xpAwarded } = await visit(player, shop)
    expect(xpAwarded).toBe(10)
    expect(progress).toContainEqual({ kind: 'quest', id, title: 'Morning regular', value: 1, goal: 4 })
    await till.grant(player, stamp, { quantity: 3 })
    expect(await countsOf(player, id)).toEqual([1, 2, 0])
    expect((await claim(player, id)).body.code).toBe('quest-unfinished')
    await till.redeem((await giveCoupon(world, player, coupon)).code)

    expect((await claim(player, id)).body).toMatchObject({ xp: 40, items: [{ templateId: reward }] })
    expect((await player.call('GET /me')).xp).toBe(50)
    expect((await claim(player, id)).body.code).toBe('quest-claimed')
    expect((await accept(player, id)).body.code).toBe('quest-claimed')
    expect(await player.call('GET /quests/active')).toEqual({ items: [], slots: 2, slotsUsed: 0 })
  })

  test('another shop, another branch, another item and a purchase do not count', async () => {
    const { shop } = await setUp()
    const [player, seller, other] = [
      await world.player({ xp: 300, silver: 5 }),
      await world.player(),
      await world.shop(),
    ]
    const [stamp, branchId] = [await shop.mint('stamp'), await addBranch(shop)]
    const id = await startQuest(
      shop,
      {
        steps: [
          { kind: 'checkin', targetId: branchId, count: 1 },
          { kind: 'collect', count: 1 },
        ],
      },
      player,
    )
    await visit(player, shop)
    await tillOf(other).grant(player, await other.mint('stamp'))
    await tillOf(shop).grant(player, await shop.mint('badge'))
    const [itemInstanceId = ''] = await world.give(seller, stamp)
    const listing = await seller.call('POST /listings', { itemInstanceId, currency: 'silver', price: 5 })
    await player.call('POST /listings/:id/buy', { id: listing.id })
    expect(await countsOf(player, id)).toEqual([0, 0])
    await visit(player, { ...shop, branchId })
    expect(await countsOf(player, id)).toEqual([1, 0])
  })

  test('slots follow the rank, and abandoning frees one and loses the progress', async () => {
    const { shop, player } = await setUp()
    const first = await startQuest(shop, { steps: [{ kind: 'checkin', count: 2 }] }, player)
    await startQuest(shop, {}, player)
    const third = await startQuest(shop)
    expect((await accept(player, first)).body.code).toBe('quest-accepted')
    expect((await accept(player, third)).body).toMatchObject({ code: 'quest-slots-full', slots: 2 })
    await visit(player, shop)
    await player.call('POST /quests/:id/abandon', { id: first })
    expect((await accept(player, first)).body.stepCounts).toEqual([0])
    await world.api.call('POST /stand-in/users/:id', { id: player.id, xp: 700 })
    expect((await accept(player, third)).status).toBe(200)
    expect(await player.call('GET /quests/active')).toMatchObject({ slots: 3, slotsUsed: 3 })
  })

  test('a quest ends with its last day at the shop, and only a finished one stays claimable', async () => {
    const shop = await world.shop({ place: { lat: 35.68, lng: 139.76 } })
    const [quick, slow, late] = [await world.player(), await world.player(), await world.player()]
    const id = await startQuest(shop, { endsAt: '2027-03-11' }, quick, slow)
    expect(await questOf(slow, id)).toMatchObject({
      endsAt: '2027-03-11T15:00:00.000Z',
      lastDay: '2027-03-11',
    })
    await world.setClock('2027-03-11T14:59:59Z')
    await visit(quick, shop)
    await world.advance(1000)
    await visit(slow, shop)
    expect((await claim(slow, id)).body.code).toBe('quest-ended')
    expect((await accept(late, id)).body.code).toBe('quest-ended')
    expect(await slow.call('GET /quests/active')).toMatchObject({ slotsUsed: 0, items: [{ ended: true }] })
    expect((await claim(quick, id)).body.items).toHaveLength(1)
    const next = await startQuest(shop, {}, slow)
    expect(idsOf(await slow.call('GET /quests/active'))).toEqual([next])
  })

  test('available quests come from shops near or visited, in pages, without the blocked or the taken', async () => {
    const here = { lat: 41.15, lng: -8.61 }
    const [near, blocked, far] = [
      await world.shop({ place: metresNorthOf(here, 4900) }),
      await world.shop({ place: here }),
      await world.shop({ place: metresNorthOf(here, -5100) }),
    ]
    const player = await world.player()
    const [older, newer, distant] = [await startQuest(near), await startQuest(near), await startQuest(far)]
    await startQuest(near, {}, player)
    const hidden = await startQuest(blocked)
    await block(world, player, blocked.merchantId)
    expect(idsOf(await player.call('GET /quests/available'))).toEqual([])
    expect((await accept(player, hidden)).status).toBe(404)

    const page = await player.call('GET /quests/available', { ...here, limit: 1 })
    const rest = await player.call('GET /quests/available', { ...here, cursor: page.next })
    expect([idsOf(page), idsOf(rest), rest.next]).toEqual([[newer], [older], undefined])
    await visit(player, far)
    expect(idsOf(await player.call('GET /quests/available', here))).toEqual([distant, newer, older])
    const atShop = await player.call('GET /merchants/:id/quests', { id: near.merchantId })
    expect(atShop.items.map(({ state }) => state)).toEqual(['active', 'available', 'available'])
  })
})

describe('rewards', () => {
  test('one shop pays at most 500 XP a week, and none to its owner', async () => {
    const { shop, player } = await setUp()
    const stamp = await shop.mint('stamp')
    async function earn() {
      const id = await startQuest(shop, { xp: 200, steps: [{ kind: 'collect', count: 1 }] }, player)
      await world.give(player, stamp)
      return (await claim(player, id)).body.xp
    }
    expect([await earn(), await earn(), await earn()]).toEqual([200, 200, 100])
    await world.setClock('2027-03-14T23:59:59Z')
    expect(await earn()).toBe(0)
    await world.advance(1000)
    expect(await earn()).toBe(200)

    const own = await startQuest(shop, {}, shop.owner)
    await visit(shop.owner, shop)
    expect((await claim(shop.owner, own)).body).toMatchObject({ xp: 0, items: [{ type: 'coupon' }] })
  })

  test('a limited reward is set aside, and comes back on abandoning, on ending and after 30 days', async () => {
    const { shop, player } = await setUp()
    const rival = await world.player()
    const rewardTemplateId = await shop.mint('collectible', { supply: 1 })
    const first = await startQuest(shop, { rewardTemplateId }, player)
    expect((await accept(rival, first)).body.code).toBe('quest-reward-gone')
    expect((await tillOf(shop).grant(rival, rewardTemplateId)).body.code).toBe('sold-out')
    await player.call('POST /quests/:id/abandon', { id: first })
    expect((await accept(rival, first)).body.heldUntil).toBe('2027-04-09T12:00:00.000Z')
    await end(shop, first)

    const second = await startQuest(shop, { rewardTemplateId }, player)
    await world.advance(30 * DAY_MS)
    await accept(rival, second)
    await Promise.all([visit(player, shop), visit(rival, shop)])
    await end(shop, second)
    expect((await claim(player, second)).body).toMatchObject({ xp: 40, items: [] })
    expect((await claim(rival, second)).body.items).toMatchObject([{ serial: 1 }])
  })

  test('a badge that is already held is not paid twice', async () => {
    const { shop, player } = await setUp()
    const badge = await shop.mint('badge')
    const id = await startQuest(shop, { rewardTemplateId: badge }, player)
    await world.give(player, badge)
    await visit(player, shop)
    expect((await questOf(player, id)).rewardHeld).toBe(true)
    expect((await claim(player, id)).body).toMatchObject({ xp: 40, items: [] })
    expect(await heldBy(player, badge)).toBe(1)
  })

  test('an earned reward overdraws the quota, which then pauses the quest for others', async () => {
    const [shop, player, late] = [
      await world.shop({ planTier: 'free' }),
      await world.player(),
      await world.player(),
    ]
    const id = await startQuest(shop)
    await shop.mint('collectible', { supply: 199 })
    await accept(player, id)
    await visit(player, shop)
    expect((await claim(player, id)).body.items).toHaveLength(1)
    expect((await accept(late, id)).body.code).toBe('quest-paused')
    expect(idsOf(await late.call('GET /merchants/:id/quests', { id: shop.merchantId }))).toEqual([])
  })

  test('deleting an account frees the reward that was set aside for it', async () => {
    const { shop, player } = await setUp()
    const id = await startQuest(
      shop,
      { rewardTemplateId: await shop.mint('collectible', { supply: 1 }) },
      player,
    )
    await player.call('DELETE /me')
    expect((await questOf(shop.owner, id)).rewardsLeft).toBe(1)
    expect(await world.db.rows(sql`SELECT FROM quest_progress WHERE user_id = ${player.id}`)).toEqual([])
  })
})

describe('undo at the till', () => {
  test('takes progress back, but not for what came before accepting', async () => {
    const { shop, player } = await setUp()
    const [stamp, coupon, till] = [await shop.mint('stamp'), await shop.mint('coupon'), tillOf(shop)]
    const earlier = await till.grant(player, stamp)
    await world.advance(MINUTE_MS)
    const id = await startQuest(
      shop,
      {
        steps: [
          { kind: 'collect', count: 1 },
          { kind: 'redeem', count: 1 },
        ],
      },
      player,
    )
    await till.grant(player, stamp)
    const redemption = await till.redeem((await giveCoupon(world, player, coupon)).code)
    await till.undo(earlier.body.id)
    expect((await questOf(player, id)).state).toBe('completed')
    await till.undo(redemption.body.id)
    expect(await questOf(player, id)).toMatchObject({ state: 'active', stepCounts: [1, 0] })
  })

  test('is refused once a claim rests on it, and allowed for a surplus', async () => {
    const { shop, player } = await setUp()
    const [stamp, till] = [await shop.mint('stamp'), tillOf(shop)]
    const id = await startQuest(shop, { steps: [{ kind: 'collect', count: 1 }] }, player)
    const [one, other] = [await till.grant(player, stamp), await till.grant(player, stamp)]
    await claim(player, id)
    expect((await till.undo(one.body.id)).status).toBe(200)
    expect((await till.undo(other.body.id)).body.code).toBe('undo-reward-claimed')
    expect(await heldBy(player, stamp)).toBe(1)
  })
})

describe('building', () => {
  test('each bad quest is refused on its field', async () => {
    const [shop, other] = [await world.shop(), await world.shop()]
    const [stamp, badge, foreign] = [
      await shop.mint('stamp'),
      await shop.mint('badge'),
      await other.mint('coupon'),
    ]
    const brief = await shop.mint('coupon', { expiresAt: '2027-03-20' })
    const checkIn = { kind: 'checkin', count: 1 } as const
    const cases: [Parameters<typeof offerQuest>[1], string, string][] = [
      [{ title: '  ' }, 'invalid-input', 'title'],
      [{ xp: 9 }, 'invalid-input', 'xp'],
      [{ xp: 201 }, 'invalid-input', 'xp'],
      [{ steps: [] }, 'invalid-input', 'steps'],
      [{ steps: Array(21).fill(checkIn) }, 'invalid-input', 'steps'],
      [{ steps: [{ ...checkIn, count: 0 }] }, 'invalid-input', 'steps.0.count'],
      [{ steps: [checkIn, checkIn] }, 'quest-step-repeated', 'steps.1.targetId'],
      [{ steps: [{ ...checkIn, targetId: other.branchId }] }, 'quest-step-branch', 'steps.0.targetId'],
      [{ steps: [{ kind: 'collect', targetId: foreign, count: 1 }] }, 'not-your-item', 'steps.0.targetId'],
      [{ steps: [{ kind: 'collect', targetId: badge, count: 2 }] }, 'quest-step-too-many', 'steps.0.count'],
      [{ steps: [{ kind: 'redeem', targetId: badge, count: 1 }] }, 'quest-step-coupon', 'steps.0.targetId'],
      [{ rewardTemplateId: foreign }, 'not-your-item', 'rewardTemplateId'],
      [{ rewardTemplateId: stamp }, 'stamps-only-at-till', 'rewardTemplateId'],
      [{ endsAt: '2027-03-09' }, 'expiry-in-past', 'endsAt'],
      [{ rewardTemplateId: brief, endsAt: '2027-03-21' }, 'quest-outlasts-reward', 'endsAt'],
    ]
    for (const [fields, code, field] of cases) {
      expect((await offerQuest(shop, { rewardTemplateId: badge, ...fields })).body).toMatchObject({
        code,
        field,
      })
    }
    expect((await offerQuest(shop, { rewardTemplateId: brief })).body.lastDay).toBe('2027-03-20')
  })

  test('a shop runs at most 20, ends only its own, and sees how many took part', async () => {
    const { shop, player } = await setUp()
    const rewardTemplateId = await shop.mint('coupon')
    for (let made = 1; made < 20; made += 1) await startQuest(shop, { rewardTemplateId })
    const id = await startQuest(shop, { rewardTemplateId }, player, shop.owner)
    expect((await offerQuest(shop)).body.code).toBe('too-many-quests')
    await visit(player, shop)
    await claim(player, id)
    expect((await end(await world.shop(), id)).status).toBe(404)
    expect((await end(shop, id)).body.ended).toBe(true)
    const { items } = await shop.owner.call('GET /merchants/:id/quests/all', {
      id: shop.merchantId,
      limit: 1,
    })
    expect(items).toMatchObject([{ id, acceptedCount: 2, claimedCount: 1 }])
    expect((await offerQuest(shop)).status).toBe(200)
  })

  test('a quest whose branch has closed can no longer be accepted', async () => {
    const { shop, player } = await setUp()
    const branchId = await addBranch(shop)
    const id = await startQuest(shop, { steps: [{ kind: 'checkin', targetId: branchId, count: 1 }] })
    await shop.owner.call('DELETE /merchants/:id/branches/:branchId', { id: shop.merchantId, branchId })
    expect((await accept(player, id)).body.code).toBe('quest-step-impossible')
  })
})
