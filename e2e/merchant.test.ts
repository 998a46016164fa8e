import type { Page } from 'playwright-core'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { branchFields, visit } from '../server/test/support/shops'
import { LISBON } from '../server/test/support/world'
import { expectAccessible, fill, see, seeNo, shot, tap, useApp } from './support'

const { world, open } = useApp()

const seeChart = (page: Page, name: RegExp) => page.getByRole('img', { name }).waitFor()

test('the dashboard counts a check-in live, and the profile editor saves a logo', async () => {
  const shop = await world.shop()
  const page = await open(shop.owner, { path: 'shop' })
  await see(page, 'Make your stamp card')
  await visit(await world.player(), shop)
  await page.getByRole('button', { name: /^1\s*Check-ins/ }).waitFor()
  await expectAccessible(page)
  await shot(page, 'merchant-dashboard')

  await tap(page, 'Shop profile')
  await fill(page, 'Description', 'Beans <b>&</b> buns')
  await tap(page, 'Café', 'radio')
  const buffer = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer()
  const chooser = page.waitForEvent('filechooser')
  await tap(page, 'Choose a picture')
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer })
  await see(page, 'Change')
  await shot(page, 'merchant-profile')
  await tap(page, 'Save')
  await see(page, 'Profile saved')
  await tap(page, 'See your page as players do')
  await see(page, 'Beans <b>&</b> buns')
  const saved = await shop.owner.call('GET /merchants/:id', { id: shop.merchantId })
  expect(saved).toMatchObject({ category: 'cafe', logoUrl: expect.stringMatching(/^\/pictures\//) })
})

test('an owner closes a branch at the limit, adds one from pasted coordinates, and edits it', async () => {
  const { owner, merchantId: id } = await world.shop({ planTier: 'free' })
  const branchNow = async () => (await owner.call('GET /merchants/:id', { id })).branches[0]
  const page = await open(owner, { path: 'shop/branches', theme: 'light' })
  await see(page, 'Your plan has room for no more branches.')
  await tap(page, 'Quay Street')
  await tap(page, 'Close this branch')
  await see(page, 'Close Quay Street?')
  await tap(page, 'Close branch')
  await see(page, 'No open branch')

  await tap(page, 'Add a branch')
  await fill(page, 'Address', '4 Border Road')
  await fill(page, 'City', 'Elvas')
  await fill(page, 'Map point', '38,7,9')
  await tap(page, 'Save')
  await see(page, /can be read in more than one way/)
  await fill(page, 'Map point', `38°52'48"N 7°18'W`)
  await see(page, /Read as 38.880000, -7.300000/)
  await shot(page, 'merchant-branch-editor')
  await tap(page, 'Save')
  await see(page, 'Branch saved')

  await tap(page, '4 Border Road')
  await tap(page, 'Time zone')
  await see(page, 'Madrid')
  await shot(page, 'merchant-zones')
  await tap(page, 'Madrid', 'radio')
  await seeNo(page, /It is .* there/)
  await shot(page, 'merchant-branch')
  await tap(page, 'Edit branch')
  await page
    .locator('.leaflet-container:has(.leaflet-marker-icon):not([aria-hidden=true] *)')
    .click({ position: { x: 60, y: 60 } })
  await tap(page, 'Save')
  await expect.poll(async () => (await branchNow())?.lat).toBeGreaterThan(38.8801)
  expect(await branchNow()).toMatchObject({ timeZone: 'Europe/Madrid', city: 'Elvas' })
})

test('a player reads a shop’s page, and blocks it', async () => {
  const shop = await world.shop()
  const { owner, merchantId: id } = shop
  await owner.call('PATCH /merchants/:id', {
    id,
    category: 'cafe',
    description: 'Roasted on the quay every morning.',
  })
  await shop.mint('stamp')
  const rewardTemplateId = await shop.mint('coupon', { name: 'Free flat white' })
  await owner.call('POST /merchants/:id/stamp-cards', { id, stampsRequired: 8, rewardTemplateId })
  await shop.mint('badge', { name: 'Early bird', onOffer: true })
  const player = await world.player()
  const page = await open(player, { path: `merchants/${id}`, position: LISBON })
  for (const words of [
    'Roasted on the quay every morning.',
    /Free flat white/,
    'Early bird',
    '1 Quay Street, Lisbon',
  ]) {
    await see(page, words)
  }
  await expectAccessible(page)
  await shot(page, 'merchant-page')
  await tap(page, 'Block this shop')
  await page.getByRole('dialog').waitFor()
  await tap(page, 'Block')
  await seeNo(page, 'Block this shop')
  expect((await player.send('GET /merchants/:id', { id })).status).toBe(404)
})

async function chooseUnits(page: Page, item: string, quantity: string) {
  await tap(page, 'Choose an item')
  await page.getByRole('dialog').waitFor()
  await tap(page, item)
  await fill(page, 'How many', quantity)
}

test('an airdrop goes once a day within the quota, and a player claims it from the inbox', async () => {
  const shop = await world.shop({ planTier: 'free' })
  await shop.mint('coupon', { name: 'Free cookie' })
  const page = await open(shop.owner, { path: 'shop/airdrops' })
  await tap(page, 'New airdrop')
  await chooseUnits(page, 'Free cookie', '1,000')
  await see(page, 'This needs 1,000 of your mint quota, and 199 is left.')
  await see(page, 'Upgrade plan')
  await fill(page, 'How many', '20')
  await see(page, /Uses 20 of the 199 left/)
  await shot(page, 'merchant-airdrop-composer')
  await tap(page, 'Send airdrop')
  await see(page, 'Send 20 × Free cookie?')
  await tap(page, 'Send airdrop')
  await see(page, /You have sent today’s airdrop/)

  const inbox = await open(await world.player(), { path: 'inbox', theme: 'light' })
  await see(inbox, /20 left/)
  await shot(inbox, 'merchant-inbox')
  await tap(inbox, 'Claim Free cookie')
  await see(inbox, 'Free cookie is in your inventory')
  await see(page, /1 of 20 claimed/)
  await expectAccessible(page)
  await shot(page, 'merchant-airdrops')
})

test('a shared item reaches the partner’s visitors once the partner accepts', async () => {
  const [shop, partner] = [await world.shop(), await world.shop({ name: 'Paper Lantern Books' })]
  await shop.mint('coupon', { name: 'Reader’s espresso' })
  const reader = await world.player()
  await visit(reader, partner)
  const page = await open(shop.owner, { path: 'shop/sharing/new' })
  await tap(page, 'Choose a shop')
  await page.getByRole('searchbox').fill('lantern pap')
  await seeNo(page, 'Shops near you')
  await tap(page, 'Paper Lantern Books')
  await chooseUnits(page, 'Reader’s espresso', '15')
  await shot(page, 'merchant-share-composer')
  await tap(page, 'Send offer')
  await see(page, 'Waiting for an answer')

  const partnerPage = await open(partner.owner, {
    path: 'shop/sharing',
    theme: 'light',
    viewport: { width: 320, height: 640 },
  })
  await see(partnerPage, /Harbour Roasters offers 15/)
  await expectAccessible(partnerPage)
  await shot(partnerPage, 'merchant-sharing')
  await tap(partnerPage, /^Accept Reader’s espresso/)
  await see(page, /0 of 15 claimed/)
  const { items } = await reader.call('GET /airdrops')
  expect(items.map(({ item }) => item.name)).toContain('Reader’s espresso')
})

test('analytics follow check-ins live, by branch, within the plan’s history', async () => {
  const shop = await world.shop({ planTier: 'basic' })
  const second = await shop.owner.call('POST /merchants/:id/branches', branchFields(shop))
  const regular = await world.player({ xp: 300 })
  await world.give(regular, await shop.mint('stamp'), 37)
  const page = await open(shop.owner, { path: 'shop/analytics' })
  await seeChart(page, /^Check-ins by day.*None yet/)
  await see(page, '37')
  await visit(regular, shop)
  await visit(regular, { branchId: second.id, place: LISBON })
  await seeChart(page, /^Check-ins by day.*The most was 2, on Mar 10/)
  await seeChart(page, /^Unique visitors by day.*The most was 1,/)
  await expectAccessible(page)
  await shot(page, 'merchant-analytics')
  await tap(page, 'Station Square', 'radio')
  await seeChart(page, /^Check-ins by day.*The most was 1,/)
  await tap(page, '365 days', 'radio')
  await see(page, /Your plan shows the last 90 days/)
  await tap(page, 'Day by day', 'tab')
  await see(page, 'Check-ins 1 · Redemptions 0 · Visitors 1')
})
