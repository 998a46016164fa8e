import { gzipSync } from 'node:zlib'
import type { Page } from 'playwright-core'
import { expect, test } from 'vitest'
import { signIn } from '../server/src/stand-in/client'
import {
  atRest,
  expectAccessible,
  fill,
  leaveWaiting,
  loseSignal,
  see,
  shot,
  tap,
  toast,
  type,
  useApp,
} from './support'

const { world, open } = useApp()

async function askForCode(page: Page, email: string) {
  await fill(page, 'E-mail', email)
  await tap(page, 'Send code')
  await see(page, 'Enter the code')
}

function digits(page: Page) {
  return page.getByRole('textbox').evaluateAll((boxes: HTMLInputElement[]) => boxes.map((box) => box.value))
}

test('a new account opens with an empty inventory, rank 0 and 0 XP', async () => {
  await world.player({ handle: 'Juniper' })
  const page = await open(null)
  await fill(page, 'E-mail', 'marlow@')
  await tap(page, 'Send code')
  await see(page, 'Enter a valid e-mail address.')
  await shot(page, 'sign-in')
  await expectAccessible(page)
  await askForCode(page, ' Marlow@Example.com ')
  await type(page, '119')
  await page.keyboard.press('Backspace')
  await type(page, '2')
  expect(await digits(page)).toEqual(['1', '1', '2', '', '', ''])
  await type(page, '000')
  await see(page, 'Code incorrect.')
  await shot(page, 'sign-in-code')
  await expectAccessible(page)
  await type(page, '123456')

  await fill(page, 'Handle', 'juniper')
  await tap(page, 'Continue')
  await see(page, 'That handle is taken.')
  await shot(page, 'onboarding')
  await fill(page, 'Handle', '@marlow')
  await tap(page, 'Continue')
  await tap(page, 'Profile', 'tab')
  await see(page, '@marlow')
  await see(page, 'Rank 0 · Newcomer')
  await see(page, '0 / 100 XP')
  await tap(page, 'Inventory', 'tab')
  await see(page, /No items yet/)
})

test('a pasted code fills six boxes, keeps its zero and is sent once; a timeout offers a retry', async () => {
  const page = await open(null)
  await page.clock.install()
  await askForCode(page, 'paste@example.com')
  const sent: string[] = []
  await page.route('**/auth/verify', (route) => {
    sent.push(route.request().postDataJSON().code)
    return leaveWaiting(route)
  })
  await page.locator('input:focus').waitFor()
  await page.keyboard.insertText('048 213')
  await expect.poll(() => sent).toEqual(['048213'])
  expect(await digits(page)).toEqual([...'048213'])

  await atRest(page)
  await page.clock.fastForward(15_000)
  await see(page, 'The server took too long to answer. Try again.')
  expect(sent).toHaveLength(1)
  await page.unroute('**/auth/verify')
  await tap(page, 'Try again')
  await see(page, 'Code incorrect.')
})

test('a code can be sent again after a minute, and five wrong ones lock the sign-in', async () => {
  const page = await open(null)
  await page.clock.install()
  await askForCode(page, 'locked@example.com')
  expect(await page.getByRole('button', { name: /New code in \d+ s/ }).isDisabled()).toBe(true)
  await world.advance(61_000)
  await page.clock.fastForward(61_000)
  await tap(page, 'Send a new code')
  await see(page, 'A new code is on its way.')

  for (let tries = 0; tries < 5; tries++) {
    await page.getByRole('textbox').first().fill('000000')
    await expect.poll(() => digits(page)).toEqual(['', '', '', '', '', ''])
  }
  await see(page, 'Too many wrong codes. Sign-in is locked for 15 min.')
})

test('a link opened while signed out continues after signing in, and little script comes before that', async () => {
  const person = await world.player()
  const page = await open(null, { path: 'settings' })
  await see(page, 'Send code')
  const scripts = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name))
  const bodies = await Promise.all(
    scripts.filter((url) => url.endsWith('.js')).map(async (url) => (await fetch(url)).arrayBuffer()),
  )
  const gzippedBytes = bodies.reduce((sum, body) => sum + gzipSync(body).length, 0)
  expect(gzippedBytes).toBeGreaterThan(100_000)
  expect(gzippedBytes).toBeLessThan(400_000)

  await page.context().setOffline(true)
  await fill(page, 'E-mail', person.email)
  await tap(page, 'Send code')
  await see(page, 'Connect to continue')
  await page.context().setOffline(false)
  await tap(page, 'Try again')
  await see(page, 'Enter the code')
  await type(page, '123456')
  await see(page, 'Delete account')
})

test('an owner goes from the welcome straight to setting up a shop', async () => {
  const page = await open(await signIn(world.url, 'owner@example.com'), {
    viewport: { width: 1280, height: 800 },
  })
  await tap(page, 'As a shop owner', 'radio')
  await tap(page, 'Continue')
  await page.waitForURL('**/app/shop/setup')
  await shot(page, 'wide')
  await tap(page, 'Back')
  await tap(page, 'Profile', 'tab')
  await see(page, 'Set up your shop')
})

test('with the server out of reach the app opens from its cache, refuses actions, and recovers by itself', async () => {
  const person = await world.player({ handle: 'sable' })
  const page = await open(person, { path: 'settings' })
  await see(page, 'Market sales')
  await expect.poll(() => page.evaluate(() => JSON.stringify({ ...localStorage }))).toContain('sable')
  await loseSignal(page)
  await page.reload()
  await see(page, person.email)
  await tap(page, 'Merchant mode', 'switch')
  await toast(page, 'Connect to continue').waitFor({ state: 'attached' })
  await shot(page, 'offline')

  await page.unroute('**/*')
  await see(page, 'Market sales')
})
