import type { Page } from 'playwright-core'
import { beforeAll, describe, expect, test } from 'vitest'
import { applyLanguage } from '../app/src/i18n/translate'
import { signIn } from '../server/src/stand-in/client'
import { giveCoupon, profileCodeOf } from '../server/test/support/till'
import { LISBON } from '../server/test/support/world'
import { fill, see, tap, useApp } from './support'
import { expectEveryScreen, inspect, lengthenNames, PASSES, t, walk, type Stop } from './support/tour'

const { world, open } = useApp({ demo: true })
const NEWCOMER_STOPS = [{ screen: 'ShopSetup' }]
let cafe: Awaited<ReturnType<typeof arrange>>

async function typeCode(page: Page, code: string) {
  await tap(page, t('till.method.type'), 'tab')
  await fill(page, t('till.type.label'), code)
  await page.keyboard.press('Enter')
}

/** The sample café, with a staff device, and a customer who has just been stamped and holds a coupon. */
async function arrange() {
  const owner = await signIn(world.url, 'roasters@example.com')
  const id = (await owner.call('GET /me')).merchantId ?? ''
  const branchId = (await owner.call('GET /merchants/:id', { id })).branches[0]?.id ?? ''
  const { items } = await owner.call('GET /merchants/:id/templates', { id })
  const idOf = (type: string) => items.find((template) => template.type === type)?.id ?? ''
  const pairing = { id, branchId, label: 'Terrace' }
  const { code } = await owner.call('POST /merchants/:id/branches/:branchId/pairing-codes', pairing)
  const { token: deviceToken } = await world.api.call('POST /devices/pair', { code })

  const customer = await world.player({ handle: 'river_finch' })
  const stamps = { branchId, templateId: idOf('stamp'), quantity: 7 }
  await owner.call('POST /till/grants', { ...stamps, profileCode: await profileCodeOf(customer) })
  const profileCode = await profileCodeOf(customer)
  const coupon = await giveCoupon(world, customer, idOf('coupon'))

  const here = { branchId }
  const stops: Stop[] = [
    { screen: 'Dashboard' },
    { screen: 'Till' },
    { screen: 'Till', state: 'coupon', act: (page) => typeCode(page, coupon.code) },
    { screen: 'Till', state: 'refused', act: (page) => typeCode(page, 'RG00000000') },
    { screen: 'Till', state: 'customer', act: (page) => typeCode(page, profileCode) },
    { screen: 'Till', state: 'chooser', act: (page) => tap(page, t('till.otherItem')) },
    { screen: 'TillLog' },
    { screen: 'ShopProfile' },
    { screen: 'Branches' },
    { screen: 'Branch', params: here },
    { screen: 'Branch', params: here, state: 'zone', act: (page) => tap(page, t('merchants.branch.zone')) },
    { screen: 'BranchEditor', params: here },
    { screen: 'BranchQr', params: here },
    { screen: 'Devices', params: here },
    { screen: 'Devices', params: here, state: 'pair', act: (page) => tap(page, t('till.devices.pair')) },
    { screen: 'Minter', params: { type: 'coupon' } },
    { screen: 'Templates' },
    { screen: 'Minter', params: { templateId: idOf('gacha') }, state: 'gacha' },
    { screen: 'CardBuilder' },
    { screen: 'NewCard' },
    { screen: 'QuestBuilder' },
    { screen: 'NewQuest' },
    { screen: 'Airdrops' },
    { screen: 'AirdropComposer' },
    { screen: 'AirdropComposer', state: 'item', act: (page) => tap(page, t('minting.picker.choose')) },
    { screen: 'Sharing' },
    { screen: 'ShareComposer' },
    {
      screen: 'ShareComposer',
      state: 'partner',
      act: (page) => tap(page, t('airdrops.sharing.choosePartner')),
    },
    { screen: 'Analytics' },
    { screen: 'Analytics', state: 'table', act: (page) => tap(page, t('analytics.table'), 'tab') },
    { screen: 'Plan' },
  ]
  return { owner, deviceToken, profileCode, stops }
}

beforeAll(async () => {
  cafe = await arrange()
})

describe.for(PASSES)('$name', { timeout: 600_000 }, (pass) => {
  const phone = { ...pass.phone, position: LISBON }
  beforeAll(async () => {
    if (pass.longNames) await lengthenNames(world)
  })

  test('every screen of an owner is accessible and fits', async () => {
    expectEveryScreen('shop', [...cafe.stops, ...NEWCOMER_STOPS])
    await walk(await open(cafe.owner, phone), 'shop', pass, cafe.stops)
  })

  test('so is the form that opens a shop', async () => {
    await walk(await open(await world.player(), phone), 'shop', pass, NEWCOMER_STOPS)
  })

  test('so is every screen of a staff device', async () => {
    applyLanguage(phone.language ?? 'en')
    const look = (page: Page, name: string) => inspect(page, `shop/${pass.name}/${name}`)
    const unpaired = await open(null, phone)
    await tap(unpaired, t('account.pairDevice'))
    await see(unpaired, t('till.pair.intro'))
    const faults = await look(unpaired, 'PairDevice')

    const till = await open({ deviceToken: cafe.deviceToken }, phone)
    await see(till, t('time.today'))
    await till.context().setOffline(pass.offline ?? false)
    await typeCode(till, cafe.profileCode)
    await see(till, t(pass.offline ? 'common.retry' : 'till.giveStamp'))
    faults.push(...(await look(till, 'DeviceTill')))
    await tap(till, t('till.device.settings'))
    await see(till, t('till.device.unpair'))
    faults.push(...(await look(till, 'DeviceTill-settings')))
    expect(faults).toEqual([])
  })
})
