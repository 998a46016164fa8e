import { expect, test } from 'vitest'
import { giveOne, machine, poolOf, unlucky } from '../server/test/support/machines'
import { expectAccessible, see, seeNo, shot, tap, useApp } from './support'

const { world, open } = useApp({ ports: { randomInt: unlucky } })

test('a gacha shows its odds, charges once across a lost reply, and keeps its guarantee', async () => {
  const shop = await world.shop()
  const plain = await shop.mint('coupon', { name: 'Extra shot' })
  const epic = await shop.mint('collectible', { name: 'Tide glass', rarity: 'epic', supply: 50 })
  const fields = { name: 'Bean machine', rarity: 'epic', guarantee: { rarity: 'epic', withinPlays: 3 } }
  const { player, id, offer } = await (await machine(world, shop, { [plain]: 9, [epic]: 1 }, fields)).seat(10)
  const page = await open(player, { path: `draw/${id}` })
  await see(page, '90%')
  await see(page, 'within 3 plays')
  await shot(page, 'gacha')
  await expectAccessible(page)

  await page.route('**/play', async (route) => {
    await route.fetch()
    await route.abort()
  })
  await tap(page, 'Play for 3 stamps')
  await see(page, 'Connect to continue')
  await page.unroute('**/play')
  await tap(page, 'Play for 3 stamps')
  await see(page, 'New to your collection')
  expect((await offer()).stamps).toBe(7)

  await tap(page, 'Play again for 3 stamps')
  await tap(page, 'Next play: Epic or better')
  await see(page, '100%')
  await tap(page, 'Play for 3 stamps')
  await see(page, 'No. 1 of 50 · Harbour Roasters')
  await shot(page, 'gacha-prize')
  await expectAccessible(page)
  await tap(page, 'Close')
  await see(page, /2 more stamps needed/)
})

test('a box whose reveal was cut short shows its prize at the next launch, once', async () => {
  const shop = await world.shop()
  const prize = await shop.mint('coupon', { name: 'A year of coffee', rarity: 'legendary' })
  const player = await world.player()
  const box = await shop.mint('mystery-box', {
    name: 'Friday box',
    rarity: 'rare',
    gachaPool: poolOf({ [prize]: 1 }),
  })
  const page = await open(player, {
    path: `draw/${await giveOne(world, player, box)}`,
    motion: true,
    theme: 'light',
  })
  await see(page, '100%')
  await shot(page, 'box')
  // Held back, so that the test does not race the animation to the prize.
  await page.route('**/seen', (route) => route.abort())
  // The build-up passes by the clock, so the page itself watches for it.
  const buildUp = await page.evaluateHandle(() => ({
    began: new Promise<void>((resolve) => {
      const look = () => document.body.textContent.includes('Tap to skip') && resolve()
      new MutationObserver(look).observe(document.body, { subtree: true, childList: true })
    }),
  }))
  await tap(page, 'Open the box')
  await buildUp.evaluate(({ began }) => began)
  await page.close()

  const relaunched = await open(player, { theme: 'light' })
  await see(relaunched, 'Your prize from Friday box')
  await see(relaunched, 'A year of coffee')
  await shot(relaunched, 'box-prize')
  await expect.poll(async () => (await player.call('GET /draws/unseen')).items).toEqual([])
  await tap(relaunched, 'See it in my inventory')
  await seeNo(relaunched, 'Your prize from Friday box')
  await relaunched.waitForURL(/item/)
})
