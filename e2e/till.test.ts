import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { spacedCode } from '@stamp/core/rules/codes'
import { PLANS } from '@stamp/core/rules/plans'
import type { Page } from 'playwright-core'
import sharp from 'sharp'
import { afterAll, expect, test } from 'vitest'
import { readQrInPhoto } from '../app/src/device/qr/decode'
import { openPhoto } from '../bench/sharp-photo'
import { addBranch, giveCoupon, heldBy, profileCodeOf, tillOf } from '../server/test/support/till'
import { expectAccessible, fill, see, seeNo, shot, tap, text, type, useApp } from './support'
import { photoOf, photoOfCode } from './support/qr-pictures'

const { world, open } = useApp()
const folder = mkdtempSync(join(tmpdir(), 'till-camera-'))
const camera = join(folder, 'view.mjpeg')
afterAll(() => rmSync(folder, { recursive: true }))

/** The camera sees this from the next time it is switched on. */
function holdUp(jpeg: Buffer) {
  writeFileSync(`${camera}.next`, jpeg)
  renameSync(`${camera}.next`, camera)
}

async function cafe() {
  const shop = await world.shop()
  const stamp = await shop.mint('stamp')
  const coupon = await shop.mint('coupon', { name: 'Free flat white', terms: 'Any size. Not on Sundays.' })
  await shop.owner.call('POST /merchants/:id/stamp-cards', {
    id: shop.merchantId,
    stampsRequired: 10,
    rewardTemplateId: coupon,
  })
  return { shop, stamp, coupon, player: await world.player() }
}

function countLookUps(page: Page) {
  const sent: unknown[] = []
  page.on('request', (request) => request.url().endsWith('/till/lookup') && sent.push(request))
  return () => sent.length
}

/** The live scanner takes a frame and cannot finish reading it, from the start or from `hold` until `release`. */
function scannerFrames() {
  let isHeld = true
  const waiting: (() => void)[] = []
  async function prepare(page: Page) {
    await page.exposeFunction('frameTaken', () => isHeld && new Promise<void>((go) => waiting.push(go)))
    await page.addInitScript(`{
      const take = createImageBitmap
      createImageBitmap = (video) => take(video).then((frame) => frameTaken().then(() => frame))
    }`)
  }
  function hold() {
    isHeld = true
    return expect.poll(() => waiting).not.toEqual([])
  }
  function release() {
    isHeld = false
    for (const go of waiting.splice(0)) go()
  }
  return { prepare, hold, release }
}

/** As a barcode scanner does: into whatever has the focus. */
async function keyIn(page: Page, code: string) {
  await type(page, code)
  await page.keyboard.press('Enter')
}

test('a typed coupon is "Valid" once, then "Already used", and an undo brings it back', async () => {
  const { shop, coupon, player } = await cafe()
  const { code } = await giveCoupon(world, player, coupon)
  const page = await open(shop.owner, { path: 'till' })
  const lookUps = countLookUps(page)
  await see(page, /^The camera is blocked/)
  await tap(page, 'Type', 'tab')

  await keyIn(
    page,
    ` rg-${code.slice(2, 6)} ${code.slice(6, 9)}`.replaceAll('0', 'o').replaceAll('1', 'l').toLowerCase(),
  )
  await see(page, /This one has 9/)
  expect(lookUps()).toBe(0)
  await keyIn(page, code.slice(9))
  await see(page, `Valid – Free flat white, @${player.handle}`)
  await see(page, 'Terms: Any size. Not on Sundays.')
  await shot(page, 'till-valid')
  await tap(page, 'Confirm')
  await see(page, `Redeemed Free flat white for @${player.handle}`)

  await keyIn(page, code)
  await see(page, 'Already used')
  await see(page, /at Quay Street$/)
  await shot(page, 'till-already-used')
  await expectAccessible(page)

  await keyIn(page, 'RG00000000')
  await see(page, 'Not valid here')
  await tap(page, /^Undo: Free flat white/)
  await tap(page, 'Undo')
  await see(page, /^Undone · /)
  expect(await heldBy(player, coupon)).toBe(1)
})

test('a photographed coupon is found, and a blurred photo leads to the typed field', async () => {
  const { shop, coupon, player } = await cafe()
  const { code } = await giveCoupon(world, player, coupon)
  // Each photo has its own camera, since Chromium may keep showing the file that it has open.
  const photograph = async (name: string, jpeg: Buffer) => {
    writeFileSync(join(folder, name), jpeg)
    const { prepare, hold, release } = scannerFrames()
    const page = await open(shop.owner, { path: 'till', camera: join(folder, name), theme: 'light', prepare })
    // The till opens on Scan. A frame that is read only after the cashier has left that tab must not count.
    await hold()
    await tap(page, 'Photo', 'tab')
    release()
    await page.waitForFunction(() => document.querySelector('video')?.readyState === 4)
    await tap(page, 'Take photo')
    return page
  }
  const blurred = await photograph('blurred.mjpeg', await photoOfCode(code, { blur: 1.5 }))
  await see(blurred, 'The photo could not be read. Type the code instead.')
  await blurred.getByRole('textbox', { name: 'RG code' }).waitFor()

  const page = await photograph('sharp.mjpeg', await photoOfCode(code))
  await see(page, `Valid – Free flat white, @${player.handle}`)
  await shot(page, 'till-photo')
  await tap(page, 'Confirm')
  await see(page, `Redeemed Free flat white for @${player.handle}`)
  expect(await tillOf(shop).log()).toMatchObject([{ method: 'photo' }])
})

test("a player's screen, scanned with no signal, takes one tap and gives one stamp", async () => {
  const { shop, stamp, player } = await cafe()
  const phone = await open(player, { path: 'code' })
  const qr = phone.getByRole('img', { name: 'Your code as a QR code' })
  const shownCode = () => text(phone, /^RG \w{4} \w{4}$/).innerText()
  const first = await shownCode()
  await shot(phone, 'profile-code')
  await phone.context().setOffline(true)
  await tap(phone, 'Show another code')
  await seeNo(phone, first)
  await see(phone, /^RG \w{4} \w{4}$/)

  holdUp(await photoOf(await qr.screenshot()))
  const frames = scannerFrames()
  const page = await open(shop.owner, { path: 'till', camera, prepare: frames.prepare })
  const lookUps = countLookUps(page)
  frames.release()
  await see(page, '0 of 10 for Free flat white')
  await shot(page, 'till-customer')
  await expectAccessible(page)
  // On a machine that stalls between two frames, the code would count as shown anew.
  await frames.hold()
  await tap(page, 'Give stamp')
  await see(page, `Gave 1 stamp to @${player.handle}`)
  await see(page, '1 of 10 for Free flat white')
  await page.getByRole('button', { name: /^Undo: 1 stamp/ }).waitFor()
  await shot(page, 'till-stamped')
  expect(lookUps()).toBe(1)
  expect(await heldBy(player, stamp)).toBe(1)

  const badge = await shop.mint('badge', { name: 'Early bird' })
  await tap(page, 'Give them something more')
  await see(page, 'This customer was served a moment ago.')
  await tap(page, 'Choose another item')
  await tap(page, /Early bird/)
  await fill(page, 'Note for the customer (optional)', 'First in, every day')
  await tap(page, 'Give Early bird')
  await see(page, `Gave Early bird to @${player.handle}`)
  expect((await player.call('GET /inventory', { type: 'badge' })).items).toMatchObject([
    { templateId: badge, note: 'First in, every day' },
  ])
})

test('with the quota spent, the till gives no coupon and says why, and still gives stamps', async () => {
  const shop = await world.shop({ planTier: 'free' })
  const [stamp, coupon] = [await shop.mint('stamp'), await shop.mint('coupon', { name: 'Extra shot' })]
  await shop.mint('collectible', { supply: PLANS.free.includedQuota - 2 })
  const player = await world.player()
  const page = await open(shop.owner, { path: 'till' })
  await tap(page, 'Type', 'tab')
  await keyIn(page, await profileCodeOf(player))
  await tap(page, 'Choose another item')
  await tap(page, /Extra shot/)
  await tap(page, 'Give Extra shot')
  await see(page, 'Nothing was given: the shop has too little mint quota left. Stamps need none.')
  await see(page, 'Upgrade plan')
  await shot(page, 'till-quota-spent')

  await tap(page, 'Choose another item')
  await tap(page, /Sample stamp/)
  await tap(page, 'Give stamp')
  await see(page, `Gave 1 stamp to @${player.handle}`)
  expect([await heldBy(player, coupon), await heldBy(player, stamp)]).toEqual([0, 1])
})

test('a device is paired, gives stamps once despite a lost reply, shows in the log, and is revoked', async () => {
  const { shop, stamp, player } = await cafe()
  await addBranch(shop)
  const owner = await open(shop.owner, { path: `shop/branches/${shop.branchId}/devices` })
  await tap(owner, 'Pair a device')
  await fill(owner, 'Label', 'Terrace')
  await tap(owner, 'Get a pairing code')
  const pairingCode = await text(owner, /^[0-9A-Z]{4} [0-9A-Z]{4}$/).innerText()
  await shot(owner, 'devices-pairing')

  const device = await open(null)
  await tap(device, 'Use this device as a shop’s till')
  await fill(device, 'Pairing code', pairingCode.toLowerCase())
  await tap(device, 'Pair')
  await tap(device, 'Type', 'tab')
  await keyIn(device, await profileCodeOf(player))
  await tap(device, 'More: Quantity')
  await device.route('**/till/grants', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await tap(device, 'Give 2 stamps')
  await see(device, 'Connect to continue')
  await tap(device, 'Give 2 stamps')
  await see(device, `Gave 2 stamps to @${player.handle}`)
  expect(await heldBy(player, stamp)).toBe(2)
  await shot(device, 'device-till')

  await seeNo(owner, pairingCode)
  await tap(owner, /Terrace/)
  await tap(owner, 'Revoke')
  await see(owner, 'Revoke Terrace?')
  await tap(owner, 'Revoke')
  await see(device, 'Use this device as a shop’s till')

  await owner.goto('/app/till/log')
  await see(owner, '2 stamps · 0 coupons · 0 other items')
  await shot(owner, 'till-log')
  await tap(owner, /^Branch: Quay Street/)
  await tap(owner, /Station Square/)
  await see(owner, 'Nothing on this day')
})

test('the printed page leads a customer, after signing in, to their code and coupons, until it is renewed', async () => {
  const { shop, coupon, player } = await cafe()
  await shop.owner.call('PATCH /merchants/:id', { id: shop.merchantId, name: 'Bean <b>&</b> Leaf' })
  const { code } = await giveCoupon(world, player, coupon)
  const owner = await open(shop.owner, { path: `shop/branches/${shop.branchId}/qr` })
  await tap(owner, 'Print')
  await shot(owner, 'branch-qr')
  const sheet = await owner.context().newPage()
  await sheet.setViewportSize({ width: 794, height: 1123 })
  await sheet.setContent((await owner.locator('#page-to-print').getAttribute('srcdoc')) ?? '')
  expect(await sheet.locator('h1').textContent()).toBe('Bean <b>&</b> Leaf')
  const link = await readQrInPhoto(await openPhoto(await sheet.locator('svg').last().screenshot()))

  const phone = await open(null, { path: link?.split('/app/')[1] })
  await fill(phone, 'E-mail', player.email)
  await phone.keyboard.press('Enter')
  await phone.getByRole('textbox').nth(5).waitFor()
  await type(phone, '123456')
  await see(phone, 'Coupons to use here')
  await see(phone, /^RG \w{4} \w{4}$/)
  await shot(phone, 'counter')
  await tap(phone, /^Free flat white/)
  await see(phone, spacedCode(code))

  // The coupon in the dark theme: version 2 is 25 modules, so a margin of 4 is 4/33 of the white square.
  const picture = await phone.getByRole('img', { name: /QR/ }).last().screenshot()
  const { width } = await sharp(picture).metadata()
  const { info } = await sharp(picture).trim({ background: 'white' }).toBuffer({ resolveWithObject: true })
  expect(((width - info.width) / 2 / width) * 33).toBeCloseTo(4, 0)
  expect((await readQrInPhoto(await openPhoto(picture)))?.trim()).toBe(code)

  await tap(owner, 'Renew link')
  await owner.getByRole('dialog').waitFor()
  await tap(owner, 'Renew link')
  await see(owner, 'Link renewed. Print the new page.')
  await phone.goto(link ?? '')
  await see(phone, 'This link no longer works')
})
