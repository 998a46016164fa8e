import { expect, test } from 'vitest'
import { partyOf } from '../server/test/support/players'
import {
  atRest,
  expectAccessible,
  fill,
  leaveWaiting,
  see,
  seeNo,
  shot,
  tap,
  toast,
  type,
  useApp,
} from './support'

const { world, open } = useApp()

test('the profile leads to all eleven ranks and to each balance’s history', async () => {
  const person = await world.player({ handle: 'marlow', xp: 435, gold: 120, silver: 1240 })
  await world.give(person, 'streak-badge-7')
  for (let gold = 121; gold <= 175; gold++)
    await world.api.call('POST /stand-in/users/:id', { id: person.id, gold })
  const page = await open(person, { path: 'profile' })
  await see(page, '435 / 700 XP')
  await shot(page, 'profile')
  await expectAccessible(page)

  await tap(page, 'Ranks and perks')
  await see(page, 'Next perk, at Regular: 3 quest slots')
  await see(page, 'Overlord')
  await shot(page, 'ranks')
  await tap(page, 'Back')

  await tap(page, /175 Gold/)
  await see(page, '+1')
  await shot(page, 'history')
  await page.mouse.move(200, 500)
  await expect.poll(async () => (await page.mouse.wheel(0, 2000), page.getByText('+120').count())).toBe(1)
  await tap(page, 'Silver', 'tab')
  await see(page, '+1,240')
})

test('settings change the theme, language and handle, and ask before losing typed text', async () => {
  const person = await world.player({ handle: 'a_very_long_handle_x', xp: 31_000, gold: 123_456 })
  const page = await open(person, { path: 'settings', viewport: { width: 320, height: 640 } })
  await tap(page, 'Light', 'tab')
  await tap(page, 'Gifts', 'switch')
  await page.getByRole('switch', { name: 'Gifts', checked: false }).waitFor()
  await expectAccessible(page)

  await tap(page, person.handle)
  await fill(page, 'Handle', 'no spaces')
  await tap(page, 'Save')
  await see(page, 'Use only letters, digits and _.')
  await tap(page, 'Back')
  await see(page, 'Discard your changes?')
  await shot(page, 'discard')
  await tap(page, 'Keep editing')
  await fill(page, 'Handle', 'Ñandú_de_nombre_WWWW')
  await tap(page, 'Save')

  await tap(page, 'Español', 'tab')
  await see(page, 'Ajustes')
  await shot(page, 'settings-light-es')
  await tap(page, 'Atrás')
  await tap(page, 'Perfil', 'tab')
  await see(page, '@Ñandú_de_nombre_WWWW')
  await page.reload()
  await see(page, 'El rango más alto')
  await shot(page, 'profile-light-es')
  expect(await person.call('GET /me')).toMatchObject({ theme: 'light', language: 'es' })
})

test('a gift pops up and waits in the inbox beside an airdrop, until both are dealt with', async () => {
  const [ann, ben] = [await world.player(), await world.player({ handle: 'juniper' })]
  await partyOf(ann, ben)
  const [id = ''] = await world.give(ben, 'double-xp')
  const page = await open(ann, { path: 'profile' })
  await see(page, 'Gold store')
  await expect
    .poll(() => world.server.services.realtime.io.in(`user:${ann.id}`).fetchSockets())
    .toHaveLength(1)
  await ben.call('POST /items/:id/gift', { id, toUserId: ann.id })
  await toast(page, '@juniper sent you Double XP').waitFor({ state: 'attached' })
  const { owner, merchantId, mint } = await world.shop()
  const templateId = await mint('coupon', { name: 'Free flat white' })
  await owner.call('POST /merchants/:id/airdrops', { id: merchantId, templateId, quantity: 1 })
  await tap(page, 'Inbox, something new')
  await see(page, 'New')
  await see(page, 'Free flat white')
  await shot(page, 'inbox')
  await tap(page, 'Claim')
  await seeNo(page, 'Free flat white')
  await tap(page, 'Back')
  await page.getByRole('button', { name: 'Inbox', exact: true }).waitFor()
})

test('deleting an account warns an owner, then signs out for good', async () => {
  const { owner } = await world.shop()
  const page = await open(owner, { path: 'delete-account' })
  await see(page, 'Your shop closes')
  await see(page, 'Gold is not refunded')
  await shot(page, 'delete-account')
  await tap(page, 'Delete account')
  await tap(page, 'Delete for good')
  await see(page, 'Your account is deleted.')
  await see(page, 'Send code')
  expect((await owner.send('GET /me')).status).toBe(401)
})

test('a reply that outlives its session never reaches the next account, online or offline', async () => {
  const [first, second, shop] = [
    await world.player(),
    await world.player({ handle: 'second' }),
    await world.shop(),
  ]
  await world.give(first, await shop.mint('coupon', { name: 'First’s coupon' }))
  const code = (await first.call('GET /inventory')).items[0]?.code ?? ''
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }))
  const page = await open(first, { path: 'inventory' })
  await see(page, 'First’s coupon')
  await expect.poll(stored).toContain(code)

  // Holds the request past its time limit, however slowly the next steps run.
  await page.evaluate(() => (AbortController.prototype.abort = () => {}))
  const late: (() => Promise<void>)[] = []
  await page.route(/\/inventory(\?|$)/, async (route) => {
    if (
      !route
        .request()
        .headers()
        .authorization?.includes(first.token ?? '')
    )
      return route.continue()
    const response = await route.fetch()
    await leaveWaiting(route)
    late.push(() => route.fulfill({ response }))
  })
  await world.give(first, 'double-xp')
  await expect.poll(() => late.length).toBeGreaterThan(0)
  await tap(page, 'Profile', 'tab')
  await tap(page, 'Settings')
  await tap(page, 'Sign out')
  await fill(page, 'E-mail', second.email)
  await tap(page, 'Send code')
  await see(page, 'Enter the code')
  await type(page, '123456')
  await tap(page, 'Profile', 'tab')
  await see(page, '@second')

  for (const land of late) await land()
  await atRest(page)
  await page.context().setOffline(true)
  await tap(page, 'Inventory', 'tab')
  await see(page, /Connect to continue|Offline/)
  await seeNo(page, 'First’s coupon')
  expect(await stored()).not.toMatch(new RegExp(`${code}|${first.id}|First’s`))
})
