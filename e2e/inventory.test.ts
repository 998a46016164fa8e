import { spacedCode } from '../core/src/rules/codes'
import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'
import { checkInAt, grantAtTill, shopWithCard, stacksOf } from '../server/test/support/holdings'
import { partyOf } from '../server/test/support/players'
import { expectAccessible, loseSignal, see, seeNo, shot, tap, useApp } from './support'

const { world, open } = useApp()
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })
const search = (page: Page, words: string) => page.getByRole('searchbox').fill(words)
const stored = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }))

test('acceptance 4: the tenth stamp lands live, Redeem enables, and ten stamps become the reward', async () => {
  const [shop, player] = await Promise.all([shopWithCard(world), world.player()])
  await grantAtTill(shop, player, shop.stamp, 8)
  const page = await open(player, { path: 'inventory', position: shop.place })
  await see(page, '8 of 10 · 2 more for “Free flat white”')

  await tap(page, 'My profile code')
  await grantAtTill(shop, player, shop.stamp)
  await see(page, 'New stamp')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Check in/ })
    .waitFor()
  await shot(page, 'stamp-landing')
  await tap(page, 'See card')
  await see(page, '9 / 10')
  expect(await button(page, 'Redeem · 1 more stamp needed').isDisabled()).toBe(true)
  await expectAccessible(page)

  await grantAtTill(shop, player, shop.stamp)
  await see(page, '10 / 10')
  await tap(page, 'Redeem')
  await see(page, 'Card complete')
  await shot(page, 'card-complete')
  expect(await stacksOf(player)).toEqual(['Free flat white ×1'])
  await tap(page, 'Show coupon')
  await see(page, 'From a full stamp card')
  await tap(page, 'Back')
  await see(page, '0 / 10')
  await see(page, '−10 stamps')
})

test('search, filters and new marks; a badge for the profile, the album, power-ups and past items', async () => {
  const [shop, player] = await Promise.all([world.shop({ name: 'Café Olé' }), world.player()])
  await grantAtTill(shop, player, await shop.mint('badge', { name: 'Regular' }), 1, 'For a hundred mornings')
  await world.give(player, await shop.mint('collectible', { name: 'Tide glass', rarity: 'epic', supply: 50 }))
  await shop.mint('collectible', { name: 'First roast', rarity: 'legendary', supply: 5 })
  await world.give(player, 'double-xp', 2)
  const page = await open(player, { path: 'inventory', theme: 'light' })
  await see(page, 'New')
  await expectAccessible(page)

  await search(page, 'GLASS cafe')
  await seeNo(page, 'Regular')
  await see(page, 'No. 1 of 50')
  await search(page, 'nothing like it')
  await see(page, 'Nothing matches')
  await tap(page, 'Clear filters')
  await tap(page, 'Sort and filter')
  await tap(page, 'Epic', 'radio')
  await tap(page, 'Done')
  await seeNo(page, 'Regular')

  await tap(page, 'Tide glass')
  await see(page, 'Gifts go to party members only, and you have none yet.')
  expect([await button(page, 'Gift').count(), await button(page, 'Sell').count()]).toEqual([0, 1])
  await tap(page, 'See album')
  await see(page, '1 of 2 found')
  await see(page, 'Missing')
  await expectAccessible(page)
  await tap(page, 'Back')
  await tap(page, 'Back')
  await tap(page, 'Sort and filter, some are on')
  await tap(page, 'Clear filters')
  await tap(page, 'Done')

  await tap(page, 'Regular')
  await see(page, 'For a hundred mornings')
  await see(page, /^This item stays with you/)
  await tap(page, 'Show on my profile')
  await see(page, 'Take off my profile')
  await expectAccessible(page)
  await tap(page, 'Back')
  await tap(page, 'Profile', 'tab')
  await button(page, 'Regular').waitFor()
  await tap(page, 'Inventory', 'tab')
  await seeNo(page, 'New')

  await tap(page, 'Consumables', 'radio')
  await tap(page, 'Double XP')
  await tap(page, 'Use')
  await seeNo(page, '×2')
  await tap(page, 'Double XP')
  await see(page, 'Double XP ready')
  await tap(page, 'Use')
  await see(page, 'Double XP is already waiting for your next check-in.')
  expect(await stacksOf(player, { type: 'consumable' })).toEqual(['Double XP ×1'])
  await tap(page, 'Back')
  await tap(page, 'Past items')
  await see(page, /^Used · /)
})

test('a claimed offer is a coupon that copies, turns to redeemed live and moves on through its stack', async () => {
  const [shop, player, mate] = await Promise.all([world.shop(), world.player(), world.player()])
  await partyOf(player, mate)
  const coupon = await shop.mint('coupon', {
    name: 'Extra shot',
    terms: 'Not on Sundays',
    onOffer: true,
    validDays: 2,
  })
  await world.give(player, coupon)
  await checkInAt(shop, player)
  const page = await open(player, {
    path: `merchants/${shop.merchantId}`,
    permissions: ['clipboard-read', 'clipboard-write'],
  })
  await tap(page, 'Claim Extra shot')
  await see(page, 'It’s yours')
  await tap(page, 'Show coupon')
  const [
    {
      code: older,
      spares: [{ code }],
    },
  ] = (await player.call('GET /inventory')).items
  await see(page, spacedCode(code))
  for (const words of ['Not on Sundays', 'Expires in 2 days', 'Coupon 2 of 2', 'Gift']) await see(page, words)
  await expectAccessible(page)
  await tap(page, 'Copy the code')
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code)

  await shop.owner.call('POST /till/redemptions', { branchId: shop.branchId, code, method: 'scan' })
  await seeNo(page, spacedCode(code))
  await see(page, 'Redeemed')
  await shot(page, 'coupon-redeemed')
  await tap(page, 'Show the next one (1 left)')
  await see(page, spacedCode(older))
})

test('with no signal, a restarted app searches its inventory and shows coupons and cards that were never opened', async () => {
  const [shop, player] = await Promise.all([shopWithCard(world), world.player()])
  await world.give(player, shop.stamp, 10)
  await world.give(player, shop.reward, 2)
  const [{ code, spares }] = (await player.call('GET /inventory', { type: 'coupon' })).items
  const page = await open(player, { path: 'quests' })
  await expect.poll(() => stored(page)).toContain(code)

  await loseSignal(page)
  await page.goto('/app/inventory')
  await see(page, 'Offline. This is what was last loaded.')
  await tap(page, /^Ready to redeem/)
  await tap(page, 'Redeem')
  await see(page, 'Connect to continue')
  await tap(page, 'Back')
  await search(page, 'FLAT')
  await seeNo(page, /^Ready to redeem/)
  await tap(page, '×2')
  await see(page, spacedCode(code))
  await page.getByRole('img', { name: /^QR code of coupon/ }).waitFor()
  await tap(page, 'Next coupon')
  await see(page, spacedCode(spares[0].code))
})

test('a covered inventory keeps its layout and its place, and takes no keyboard focus', async () => {
  const [shop, player] = await Promise.all([world.shop(), world.player()])
  for (let number = 1; number <= 12; number += 1)
    await world.give(player, await shop.mint('coupon', { name: `Treat ${number}` }))
  const page = await open(player, { path: 'inventory' })
  await see(page, /^Treat/)
  const field = await page.getByRole('searchbox').elementHandle()
  const takesFocus = () => field?.evaluate((input) => (input.focus(), document.activeElement === input))
  const list = await page.getByRole('heading', { name: 'Coupons' }).evaluateHandle((heading) => {
    let scroller: Element = heading
    while (getComputedStyle(scroller).overflowY !== 'auto' && scroller.parentElement)
      scroller = scroller.parentElement
    scroller.scrollTop = 300
    return scroller
  })
  const place = () => list.evaluate(({ scrollTop }) => scrollTop)

  await tap(page, 'Past items')
  await seeNo(page, /^Treat/)
  expect([await place(), await takesFocus()]).toEqual([300, false])
  await tap(page, 'Back')
  await tap(page, 'Quests', 'tab')
  await seeNo(page, /^Treat/)
  expect([await place(), await takesFocus()]).toEqual([300, false])
  await tap(page, 'Inventory', 'tab')
  await see(page, /^Treat/)
  expect([await place(), await takesFocus()]).toEqual([300, true])
  await tap(page, 'Coupons', 'radio')
  await expect.poll(place).toBe(0)
})
