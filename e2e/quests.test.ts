import { expect, test } from 'vitest'
import { startQuest } from '../server/test/support/quests'
import { visit } from '../server/test/support/shops'
import { addBranch } from '../server/test/support/till'
import { expectAccessible, fill, see, shot, tap, useApp } from './support'

const { world, open } = useApp()

test('a player finds a quest, accepts it, watches its steps fill and claims it', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const stamp = await shop.mint('stamp')
  await startQuest(shop, {
    steps: [
      { kind: 'checkin', count: 1 },
      { kind: 'collect', count: 2 },
    ],
    endsAt: '2027-03-31',
  })
  const page = await open(player, { path: 'quests' })
  await see(page, 'No quests yet – explore the map.')

  await visit(player, shop)
  await startQuest(shop, { title: 'Five to thrive', steps: [{ kind: 'checkin', count: 5 }] })
  await page.reload()
  await tap(page, 'Morning regular')
  await see(page, 'Collect 2 stamps')
  await shot(page, 'quest')
  await tap(page, 'Accept quest')
  await see(page, 'Abandon quest')
  await tap(page, 'Back')
  await see(page, '1 / 2 slots')

  await world.setClock('2027-03-11T12:00Z')
  await visit(player, shop)
  await world.give(player, stamp)
  await see(page, '1 of 2')
  await world.give(player, stamp)
  await see(page, 'Claim reward')
  await expectAccessible(page)
  await shot(page, 'quests')
  await tap(page, 'Claim reward')
  await see(page, 'Quest complete')
  await shot(page, 'quest-claimed')
  await tap(page, 'Done')
  await see(page, '0 / 2 slots')
  expect((await player.call('GET /me')).xp).toBe(10 + 15 + 40)
})

test('a player abandons a quest after a question', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  await startQuest(shop, {}, player)
  const page = await open(player, { path: 'quests', theme: 'light' })
  await see(page, '1 / 2 slots')
  await shot(page, 'quests-light')
  await tap(page, 'Morning regular')
  await tap(page, 'Abandon quest')
  await see(page, 'Abandon this quest?')
  await tap(page, 'Abandon')
  await see(page, '0 / 2 slots')
})

test('a merchant builds a quest with steps of all three kinds, and ends it', async () => {
  const shop = await world.shop()
  await addBranch(shop)
  const coupon = await shop.mint('coupon', { name: 'Free flat white' })
  const page = await open(shop.owner, { path: 'shop/quests', theme: 'light' })
  await tap(page, 'New quest')
  await fill(page, 'Title', 'From bean to cup')
  await tap(page, 'Quay Street', 'radio')
  await shot(page, 'quest-builder-light')
  await tap(page, 'Add a step')
  await tap(page, 'Add a step')
  await fill(page, 'Last day', '31 March 2027')
  await tap(page, 'Start quest')
  await see(page, 'Choose one.')
  await expectAccessible(page)
  await tap(page, /^Reward item/)
  await page.getByRole('dialog').waitFor()
  await tap(page, 'Free flat white')
  await tap(page, 'Start quest')
  await see(page, 'Check in 3 times at Quay Street · Collect a stamp · Redeem a coupon')
  await shot(page, 'own-quests-light')
  const { items } = await shop.owner.call('GET /merchants/:id/quests/all', { id: shop.merchantId })
  expect(items).toMatchObject([{ rewardTemplateId: coupon, xp: 50, lastDay: '2027-03-31' }])

  await tap(page, 'End quest')
  await tap(page, 'End now')
  await see(page, 'Ended')
})

test('a player sees achievements waiting, claims one and looks through the four tabs', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  await visit(player, shop)
  const page = await open(player, { path: 'quests' })
  await tap(page, '3 to claim')
  await see(page, /^Resets at midnight, in 1[12]\sh/)
  await expectAccessible(page)
  await shot(page, 'achievements')
  await tap(page, 'Claim Out the door')
  await see(page, 'Out the door: +5 XP · +2 silver')
  expect(await player.call('GET /me')).toMatchObject({ xp: 15, silver: 2 })
  await tap(page, /^Weekly/, 'tab')
  await see(page, /^Resets on Monday/)
  await tap(page, /^Milestone/, 'tab')
  await see(page, 'First step')
  await tap(page, /^Seasonal/, 'tab')
  await see(page, 'Green Trail runs until Apr 22')

  await world.setClock('2027-04-25T12:00Z')
  const spanish = await open(player, {
    path: 'achievements',
    language: 'es',
    theme: 'light',
    viewport: { width: 320, height: 640 },
  })
  await see(spanish, 'Pausa para comer')
  await shot(spanish, 'achievements-small')
  await tap(spanish, /^Temporada/, 'tab')
  await see(spanish, /^Días de mercado empieza el 1 may/)
})
