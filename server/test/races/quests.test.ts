import { expect, test } from 'vitest'
import { accept, claim, claimAchievement, startQuest } from '../support/quests'
import { visit } from '../support/shops'
import { heldBy, tillOf } from '../support/till'
import { outcomes, useWorld } from '../support/world'

const world = useWorld()
const ROUNDS = 5
const times = <Value>(count: number, make: () => Value) => Array.from({ length: count }, make)

test('three claims at once of a 40 XP quest pay 40 XP and one item', { repeats: ROUNDS }, async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const rewardTemplateId = await shop.mint('coupon')
  const id = await startQuest(shop, { rewardTemplateId }, player)
  await visit(player, shop)
  expect(await outcomes(times(3, () => claim(player, id)))).toEqual(['ok', 'quest-claimed', 'quest-claimed'])
  expect((await player.call('GET /me')).xp).toBe(10 + 40)
  expect(await heldBy(player, rewardTemplateId)).toBe(1)
})

test(
  'of eight players who accept two quests that share the last reward, one gets it',
  { repeats: ROUNDS },
  async () => {
    const shop = await world.shop()
    const rewardTemplateId = await shop.mint('collectible', { supply: 1 })
    const quests = [
      await startQuest(shop, { rewardTemplateId }),
      await startQuest(shop, { rewardTemplateId }),
    ]
    const players = await Promise.all(times(8, () => world.player()))
    const replies = players.map((player, index) => accept(player, quests[index % 2] ?? ''))
    expect(await outcomes(replies)).toEqual(['ok', ...times(7, () => 'quest-reward-gone')])
  },
)

test('accepting five quests at once fills two slots', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const quests = await Promise.all(times(5, () => startQuest(shop)))
  expect(await outcomes(quests.map((id) => accept(player, id)))).toEqual([
    'ok',
    'ok',
    ...times(3, () => 'quest-slots-full'),
  ])
})

test('claiming three quests at once stays within the weekly limit', async () => {
  const [shop, player] = [await world.shop(), await world.player({ xp: 700 })]
  const quests = await Promise.all(times(3, () => startQuest(shop, { xp: 200 }, player)))
  await visit(player, shop)
  const paid = await Promise.all(quests.map(async (id) => (await claim(player, id)).body.xp))
  expect(paid.sort()).toEqual([100, 200, 200])
})

test('five claims at once of an achievement pay once', { repeats: ROUNDS }, async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  await visit(player, shop)
  const replies = times(5, () => claimAchievement(player, 'milestone-check-ins-1'))
  expect(await outcomes(replies)).toEqual([...times(4, () => 'achievement-not-ready'), 'ok'])
  expect(await player.call('GET /me')).toMatchObject({ xp: 20, silver: 5 })
})

test(
  'of a claim and the undo of the stamp that it rests on, only one happens',
  { repeats: ROUNDS },
  async () => {
    const [shop, player] = [await world.shop(), await world.player()]
    const id = await startQuest(shop, { steps: [{ kind: 'collect', count: 1 }] }, player)
    const grant = await tillOf(shop).grant(player, await shop.mint('stamp'))
    const results = await outcomes([claim(player, id), tillOf(shop).undo(grant.body.id)])
    expect([
      ['ok', 'undo-reward-claimed'],
      ['ok', 'quest-unfinished'],
    ]).toContainEqual(results)
  },
)
