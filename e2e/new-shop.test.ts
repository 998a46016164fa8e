import type { Page } from 'playwright-core'
import { test } from 'vitest'
import { LISBON } from '../server/test/support/world'
import { expectAccessible, fill, see, shot, tap, text, useApp } from './support'

const { world, open } = useApp()

/** Types the code that the customer's screen shows into the till. */
async function readOut(customer: Page, till: Page) {
  await fill(till, 'RG code', await text(customer, /^RG \w{4} \w{4}$/).innerText())
  await till.keyboard.press('Enter')
}

test('a new shop goes from an empty account to a redeemed card in its analytics', async () => {
  const baker = await world.player()
  const owner = await open(baker, {
    path: 'shop/setup',
    position: LISBON,
    permissions: ['clipboard-read', 'clipboard-write'],
  })
  await fill(owner, 'Shop name', 'Moon Crumb Bakery')
  await tap(owner, 'Food', 'radio')
  await fill(owner, 'Address', '12 Millstone Row')
  await fill(owner, 'City', 'Sampleton')
  await expectAccessible(owner)
  await shot(owner, 'merchant-setup')
  await tap(owner, 'Use my position')
  await owner.locator('input[value="38.707700, -9.136500"]').waitFor()
  await tap(owner, 'Open my shop')
  await owner.waitForURL('**/shop/cards')
  for (let fewer = 0; fewer < 8; fewer += 1) await tap(owner, 'Fewer: Stamps to fill it')
  await fill(owner, 'What a full card earns', 'A free bun')
  await tap(owner, 'Start the card')
  await see(owner, 'Add a card')
  await tap(owner, 'Back')

  await tap(owner, 'Staff devices')
  await tap(owner, 'Pair a device')
  await see(owner, 'Get a pairing code')
  await tap(owner, 'Get a pairing code')
  const till = await open(null)
  await tap(till, 'Use this device as a shop’s till')
  await fill(till, 'Pairing code', await text(owner, /^[0-9A-Z]{4} [0-9A-Z]{4}$/).innerText())
  await tap(till, 'Pair')
  await tap(till, 'Type', 'tab')
  await owner.getByRole('dialog').waitFor({ state: 'detached' })
  await tap(owner, 'Back')

  await tap(owner, 'Print your QR for the counter')
  await tap(owner, 'Share link')
  await see(owner, 'Link copied')
  const link = await owner.evaluate<string>('navigator.clipboard.readText()')
  await tap(owner, 'Back')
  await tap(owner, 'Analytics')

  const player = await open(await world.player(), { path: link.split('/app/')[1], position: LISBON })
  await tap(player, 'Moon Crumb Bakery')
  await tap(player, /^Check in/)
  await tap(player, 'Keep exploring')
  await tap(player, 'Back')
  await see(player, 'Coupons to use here')
  await readOut(player, till)
  await tap(player, /^2 stamps/)
  await tap(till, 'More: Quantity')
  await tap(till, 'Give 2 stamps')
  await see(till, /^Gave\s2 stamps/)
  await tap(player, /^Redeem$/)
  await see(player, 'Show coupon')
  await tap(player, 'Show coupon')
  await player.getByRole('img', { name: /^QR code of coupon/ }).waitFor()
  await readOut(player, till)
  await tap(till, 'Confirm')

  for (const metric of ['Check-ins', 'Redemptions', 'Unique visitors']) {
    await owner.getByRole('img', { name: new RegExp(`^${metric} by day.*The most was 1,`) }).waitFor()
  }
})
