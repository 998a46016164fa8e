import type { Page } from 'playwright-core'
import { beforeAll, expect, test } from 'vitest'
import type { Person } from '../server/src/stand-in/client'
import { holdingOf } from '../server/test/support/players'
import type { Shop } from '../server/test/support/world'
import { expectAccessible, fill, see, seeNo, shot, tap, useApp } from './support/index'

const { world, open } = useApp()
let shop: Shop

beforeAll(async () => {
  shop = await world.shop()
})

const balanceShows = (page: Page, amount: string) =>
  page.getByRole('button', { name: amount, exact: true }).waitFor()

async function list(seller: Person, template: string, price: number, currency: 'gold' | 'silver') {
  const [itemInstanceId = ''] = await world.give(seller, template)
  return seller.call('POST /listings', { itemInstanceId, currency, price })
}

test('a seller sees the net and lists; a buyer with 100 gold pays 80; the seller gains 76', async () => {
  const [seller, buyer] = [await world.player({ handle: 'juniper' }), await world.player({ gold: 100 })]
  const coupon = await shop.mint('coupon', {
    name: 'Free flat white',
    terms: 'Weekdays only.',
    validDays: 14,
  })
  const [itemId = ''] = await world.give(seller, coupon)

  const selling = await open(seller, { path: 'market' })
  await tap(selling, 'Sell an item')
  await tap(selling, 'Free flat white')
  await fill(selling, 'Price', '1,000,001')
  await tap(selling, 'List for sale')
  await see(selling, 'Enter a number from 1 to 1,000,000.')
  await fill(selling, 'Price', '80')
  await see(selling, '76 gold')
  await shot(selling, 'market-sell')
  await expectAccessible(selling)
  await tap(selling, 'List · you receive 76 gold')
  await tap(selling, 'Done')
  await tap(selling, 'Mine', 'tab')
  await see(selling, 'Your listing')

  const buying = await open(buyer, { path: 'market', theme: 'light' })
  await tap(buying, 'Free flat white')
  await see(buying, 'Weekdays only.')
  await see(buying, /Expires Mar 24, 2027/)
  await shot(buying, 'market-listing')
  await expectAccessible(buying)
  await tap(buying, 'Buy for 80 gold')
  await see(buying, 'You pay 80 gold and will have 20 gold left.')
  // The payment goes through, but its reply is lost.
  await buying.route('**/buy', (route) => route.fetch().then(() => route.abort()))
  await tap(buying, 'Buy')
  await see(buying, 'It is yours now')
  await shot(buying, 'market-bought')
  await tap(buying, 'Back to the market')
  await balanceShows(buying, '20 gold')
  await seeNo(buying, 'Free flat white')

  await balanceShows(selling, '76 gold')
  await see(selling, 'Sold · you got 76 gold')
  expect(await holdingOf(world, itemId)).toMatchObject({ ownerId: buyer.id, state: 'owned' })
})

test('browsing filters, locks a tier, shows odds, and leads a short balance to the Gold store', async () => {
  const seller = await world.player()
  const gem = await shop.mint('collectible', { name: 'Tide glass', rarity: 'epic', supply: 50 })
  const prize = await shop.mint('coupon', { name: 'Extra shot' })
  const gachaPool = [
    { templateId: prize, weight: 9 },
    { templateId: gem, weight: 1 },
  ]
  await list(seller, gem, 900, 'gold')
  await list(seller, prize, 45, 'silver')
  await list(seller, await shop.mint('mystery-box', { name: 'Roaster box', gachaPool }), 60, 'gold')

  const page = await open(await world.player({ gold: 10 }), { path: 'market' })
  await page.getByRole('img', { name: 'Locked until rank 8' }).waitFor()
  await shot(page, 'market')
  await expectAccessible(page)
  await tap(page, 'Epic', 'radio')
  await seeNo(page, 'Extra shot')
  await tap(page, 'Tide glass')
  await see(page, /No\. 1 of 50/)
  await see(page, /^Locked until rank 8, Champion/)
  await tap(page, 'Back')
  await tap(page, 'Coupons', 'radio')
  await tap(page, 'Clear filters')
  await tap(page, 'Silver', 'tab')
  await seeNo(page, 'Roaster box')
  await tap(page, 'Extra shot')
  await see(page, 'You need 45 more silver. Earn it from streaks, achievements and sales.')
  await tap(page, 'Back')
  await tap(page, 'Gold', 'tab')
  await tap(page, 'Roaster box')
  await see(page, '90%')
  await see(page, 'You need 50 more gold.')
  await tap(page, 'Go to the Gold store')
  await tap(page, /^Buy 100 gold/)
  await see(page, 'Confirmed: 100 gold')
  await tap(page, 'Back')
  await see(page, 'Buy for 60 gold')
})

test('Sell shows a listed item with Cancel, which frees it', async () => {
  const seller = await world.player()
  const { itemInstanceId } = await list(seller, 'double-xp', 30, 'silver')
  const page = await open(seller, { path: `items/${itemInstanceId}` })
  await tap(page, /listing/)
  await see(page, '29 silver')
  await shot(page, 'market-on-sale')
  await tap(page, 'Cancel listing')
  await see(page, 'Double XP is back in your inventory')
  expect(await holdingOf(world, itemInstanceId)).toMatchObject({ state: 'owned' })
})
