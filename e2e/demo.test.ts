import { expect, test } from 'vitest'
import { expectAccessible, see, shot, tap, useApp } from './support'

const { world, open } = useApp({ demo: true })

test('the demo town comes to the visitor, who walks, skips a day, runs a shop and comes back', async () => {
  const player = await world.player()
  const page = await open(player, { position: { lat: 40.7128, lng: -74.006 } })
  await tap(page, 'Check in · +10 XP')
  await see(page, 'Checked in at Harbour Roasters')
  await tap(page, 'Keep exploring')

  await tap(page, 'Demo')
  await see(page, 'Iron Heron Gym')
  await expectAccessible(page)
  await shot(page, 'demo-panel')
  await tap(page, 'Move to the next day')
  await see(page, 'Check in before midnight to keep your streak')
  await tap(page, 'Demo')
  await tap(page, /Walk to Ropewalk/)
  await see(page, 'Ropewalk · 44 m away')
  await tap(page, 'Check in · +15 XP')
  await tap(page, 'Keep exploring')

  await tap(page, 'Demo')
  await tap(page, 'Be the owner of Moon Crumb Bakery')
  await see(page, /^You are this shop’s owner now/)
  await page.goto('/app/map')
  await tap(page, 'Demo')
  await tap(page, /Switch back to my player/)
  await page.getByRole('button', { name: 'Your streak: 2 days' }).waitFor()
  expect((await player.call('GET /me')).xp).toBe(25)
})

test('a visitor who shares no position is put in the town and gets sample items', async () => {
  const player = await world.player()
  const page = await open(player)
  await tap(page, 'Put me in the sample town')
  await see(page, 'Check in · +10 XP')
  await tap(page, 'Demo')
  await tap(page, /Give me sample items/)
  await page.getByRole('tab', { name: 'Inventory', selected: true }).waitFor()
  expect((await player.call('GET /inventory')).items.length).toBeGreaterThan(0)
})
