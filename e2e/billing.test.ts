import { DAY_MS } from '@stamp/core/rules/dates'
import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'
import { expectAccessible, leaveWaiting, see, seeNo, shot, tap, useApp } from './support/index'

const { world, open } = useApp()
const VERIFY = '**/purchases/verify'

const holds = (page: Page, gold: number) => page.getByRole('img', { name: `You have ${gold} gold` }).waitFor()

test('gold rises by 350 only after the server confirms, and a refund takes it back', async () => {
  const buyer = await world.player()
  const page = await open(buyer, { path: 'gold' })
  let release = () => {}
  const released = new Promise<void>((resolve) => (release = resolve))
  await page.route(VERIFY, (route) =>
    Promise.all([leaveWaiting(route), released]).then(() => route.continue()),
  )
  await see(page, '3,000 gold')
  await shot(page, 'gold-store')
  await expectAccessible(page)

  const [request] = await Promise.all([page.waitForRequest(VERIFY), tap(page, /^Buy 350 gold/)])
  await holds(page, 0)
  expect(await buyer.call('GET /me')).toMatchObject({ gold: 0 })
  release()
  await holds(page, 350)
  await tap(page, 'Restore purchases')
  await see(page, 'There was nothing to restore.')

  await world.api.call('POST /stand-in/users/:id', { id: buyer.id, gold: 50 })
  await world.api.call('POST /stand-in/refunds', { receipt: request.postDataJSON().receipt })
  await holds(page, -300)
  await see(page, /^A refund left your gold below zero/)
})

test('a receipt that got no answer is sent again after a restart', async () => {
  const buyer = await world.player()
  const page = await open(buyer, { path: 'gold' })
  await page.route(VERIFY, (route) => route.abort())
  await tap(page, /^Buy 600 gold/)
  await see(page, /^1 purchase is waiting to be confirmed/)
  await page.goto('about:blank')
  await page.unroute(VERIFY)
  expect(await buyer.call('GET /me')).toMatchObject({ gold: 0 })
  await page.goto('/app/gold')
  await holds(page, 600)
  await seeNo(page, /waiting to be confirmed/)
})

test('an owner subscribes, upgrades, adds a pack, and sees the plan lapse', async () => {
  const shop = await world.shop({ planTier: 'free' })
  await shop.mint('collectible', { supply: 150 })
  const page = await open(shop.owner, { path: 'shop/plan' })
  await see(page, '150 of 200 mint quota used')
  await see(page, '50 left')
  await shot(page, 'plan')
  await expectAccessible(page)
  await tap(page, /^Buy Basic plan/)
  await see(page, 'You are on Basic')
  await see(page, 'Paid until Apr 9, 2027')
  await tap(page, /^Buy Pro plan/)
  await see(page, 'You are on Pro')
  await tap(page, /^Buy 500 mint quota/)
  await see(page, '20,350 left')

  await world.advance(30 * DAY_MS)
  await page.reload()
  await see(page, /^Your paid plan ended on Apr 9, 2027/)
  await see(page, '150 of 700 mint quota used')
})
