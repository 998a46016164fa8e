import { DAY_MS } from '@stamp/core/rules/dates'
import type { Page } from 'playwright-core'
import { beforeAll, expect, test } from 'vitest'
import { checkInAt } from '../server/test/support/check-ins'
import { LISBON, metresNorthOf, type Shop } from '../server/test/support/world'
import {
  atRest,
  expectAccessible,
  leaveWaiting,
  loseSignal,
  see,
  seeNo,
  shot,
  tap,
  text,
  useApp,
} from './support'
import { inspect, TAKES_PICTURES } from './support/tour'

const { world, open } = useApp()
let shop: Shop
let bookshop: Shop

beforeAll(async () => {
  shop = await world.shop()
  bookshop = await world.shop({ name: 'Paper Lantern Books', place: metresNorthOf(LISBON, -200) })
  await world.shop({ name: 'Moon Crumb Bakery', city: 'Évora', place: { lat: 38.57, lng: -7.91 } })
})

const away = (metres: number) => ({ position: metresNorthOf(LISBON, metres) })

function walk(page: Page, metres: number, accuracy = 10) {
  const { lat, lng } = metresNorthOf(LISBON, metres)
  return page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy })
}

/** Taps check-in, and lets the request hang for the app's whole 15 seconds. */
async function timeOutCheckIn(page: Page) {
  await page.clock.install()
  await page.route('**/check-ins', leaveWaiting, { times: 1 })
  await Promise.all([page.waitForRequest('**/check-ins'), tap(page, 'Check in · +10 XP')])
  await atRest(page)
  await page.clock.fastForward(15_000)
}

/** As when the player puts the phone away and takes it out again. */
function returnToApp(page: Page) {
  return page.evaluate(`for (const state of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }`)
}

test('50 m from a shop, one tap gives 10 XP and a streak; a second is refused', async () => {
  const player = await world.player()
  const page = await open(player, away(50))
  await see(page, 'Quay Street · 50 m away')
  await see(page, '1 of 1 check-in left today')
  await expectAccessible(page)
  await tap(page, 'Check in · +10 XP')
  await page
    .getByRole('dialog', { name: 'Checked in at Harbour Roasters. Plus 10 XP. Day 1 of your streak.' })
    .waitFor()
  await see(page, '+10 XP')
  await expectAccessible(page)
  await tap(page, 'Keep exploring')

  await page.getByRole('button', { name: /Harbour Roasters.*Visited today/ }).waitFor()
  await tap(page, 'Check in')
  await see(page, 'Already checked in today')
  expect(await player.call('GET /me')).toMatchObject({ xp: 10, streakDays: 1 })

  await walk(page, -190)
  await tap(page, /Paper Lantern Books.*In range/)
  await tap(page, 'Check in')
  await see(page, /Rank 2 \(Wanderer\) or an Extra check-in item gives one more a day/)
})

test('with location denied, shops are listed by city and check-in is off', async () => {
  const page = await open(await world.player())
  await see(page, /^Location is not allowed, so shops are listed by city/)
  await see(page, 'Moon Crumb Bakery')
  expect(await page.getByRole('heading', { level: 2 }).allTextContents()).toEqual(['Évora', 'Lisbon'])
  await expectAccessible(page)
  await tap(page, 'Harbour Roasters')
  await page.getByRole('button', { name: 'Check in', exact: true, disabled: true }).waitFor()
})

test('a check-in at 95 XP reaches rank 1 and names the next perk', async () => {
  const player = await world.player({ xp: 95 })
  const page = await open(player, { ...away(50), motion: true })
  await tap(page, 'Check in · +10 XP')
  await see(page, 'You are now rank 1: Stroller')
  await see(page, 'Next perk at rank 2: 2 check-ins a day')
  await see(page, '105 / 300')
  expect(await player.call('GET /me')).toMatchObject({ rankIndex: 1, dailyCheckIns: 1, questSlots: 2 })
})

test('a vague fix and a far one each get their own words, and the sheet follows the walk', async () => {
  const player = await world.player()
  const page = await open(player, { position: { ...metresNorthOf(LISBON, 900), accuracy: 1200 } })
  await tap(page, /Harbour Roasters.*Out of range/)
  await tap(page, 'Check in')
  await see(page, /^Cannot place you, try again/)
  await see(page, /check that precise location is on/)
  expect(await text(page, /Location is not allowed/).count()).toBe(0)

  await walk(page, 101, 5)
  await see(page, 'Quay Street · 101 m away')
  await tap(page, 'Check in')
  await see(page, 'Too far: you are 101 m away.')

  await walk(page, 60, 35)
  await seeNo(page, /^Too far/)
  await tap(page, 'Check in · +10 XP')
  await see(page, 'Streak started')
})

test('offline, the saved pins show with a badge and a check-in asks to connect', async () => {
  const player = await world.player()
  const page = await open(player, away(50))
  await see(page, '1 of 1 check-in left today')
  await loseSignal(page)
  await page.goto(`/app/map?branchId=${bookshop.branchId}`)

  await see(page, 'Offline')
  await see(page, 'Quay Street · 250 m away')
  await tap(page, /Harbour Roasters.*In range/)
  await tap(page, 'Check in · +10 XP')
  await see(page, 'Connect to continue')
  expect((await player.call('GET /me')).xp).toBe(0)
})

test('a check-in whose reply is lost is celebrated, and paid once', async () => {
  const player = await world.player()
  const page = await open(player, away(50))
  await page.route('**/check-ins', (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await tap(page, 'Check in · +10 XP')
  await see(page, 'Streak started')
  expect((await player.call('GET /me')).xp).toBe(10)
})

test('a check-in that times out says that trying again is safe, and the retry pays once', async () => {
  const player = await world.player()
  const page = await open(player, away(50))
  await see(page, 'Check in · +10 XP')
  await timeOutCheckIn(page)
  await see(page, 'The server took too long to answer. Try again.')
  await see(page, 'Trying again is safe: a check-in never counts twice.')
  await tap(page, 'Check in · +10 XP')
  await see(page, 'Streak started')
  expect((await player.call('GET /me')).xp).toBe(10)
})

const THEMES = TAKES_PICTURES ? (['dark', 'light'] as const) : (['light'] as const)

test.for(THEMES)('every failure fits and reads: %s', async (theme) => {
  const player = await world.player()
  const page = await open(player, { ...away(50), theme })
  const faults: string[] = []
  async function look(name: string, message: string | RegExp, at = page) {
    await see(at, message)
    faults.push(...(await inspect(at, `check-in/${theme}/${name}`)))
  }

  await see(page, 'Check in · +10 XP')
  await timeOutCheckIn(page)
  await look('timeout', /^The server took too long/)
  await tap(page, 'Check in · +10 XP')
  await tap(page, 'Keep exploring')
  await tap(page, 'Check in')
  await look('already', 'Already checked in today')
  await tap(page, /Paper Lantern Books.*Out of range/)
  await tap(page, 'Check in')
  await look('far', /^Too far/)
  await walk(page, -190, 1200)
  await see(page, 'Quay Street · 10 m away')
  await tap(page, 'Check in')
  await look('vague', /^Cannot place you/)
  await walk(page, -180)
  await see(page, 'Quay Street · 20 m away')
  await tap(page, 'Check in')
  await look('spent', /or an Extra check-in item/)
  await page.context().setOffline(true)
  await tap(page, 'Check in')
  await look('offline', 'We could not reach the server.')
  await page.context().setOffline(false)
  await walk(page, -170, 1200)
  await see(page, 'Quay Street · 30 m away')
  await page.evaluate('navigator.geolocation.watchPosition = () => 0')
  await tap(page, 'Check in')
  await page.clock.fastForward(12_000)
  await look('slow', 'Your position is taking too long.')
  const denied = await open(player, { theme })
  await tap(denied, 'Harbour Roasters')
  await look('denied', 'Check-in needs your location.', denied)
  expect(faults).toEqual([])
})

test('the app rolls over by itself at the shop’s midnight, whatever the phone’s zone', async () => {
  const player = await world.player()
  await world.setClock('2027-03-10T23:00:00Z')
  await checkInAt(player, shop)
  const page = await open(player, { ...away(50), timeZone: 'Pacific/Kiritimati' })
  await page.getByRole('button', { name: /Harbour Roasters.*Visited today/ }).waitFor()
  // The app reads the streak a second before midnight, and nothing tells it when that second has passed.
  await world.setClock('2027-03-10T23:59:59Z')
  await page.route(
    (url) => url.pathname === '/streak',
    async (route) => {
      const response = await route.fetch()
      await world.setClock('2027-03-11T00:00:01Z')
      await route.fulfill({ response })
    },
    { times: 1 },
  )
  await returnToApp(page)
  await see(page, 'Check in before midnight to keep your streak')
  await see(page, 'Check in · +15 XP')
})

test('twelve days, with one frozen and one missed, pay and show what the rules say', async () => {
  const player = await world.player()
  await world.give(player, 'streak-freeze')
  const page = await open(player, away(50))
  const MARKS = { 'Checked in': 'x', 'Covered by a freeze': 'F', 'No check-in': '-', 'Still to come': '.' }

  async function strip() {
    const days = await page.getByRole('dialog').getByRole('img', { name: /day: / }).all()
    const labels = await Promise.all(days.map((day) => day.getAttribute('aria-label')))
    return labels
      .map((label) => (label?.endsWith('reward') ? 'g' : MARKS[label?.split(': ')[1] as keyof typeof MARKS]))
      .join('')
  }
  async function passDays(days = 1) {
    await world.advance(days * DAY_MS)
    await returnToApp(page)
  }
  async function checkIn(xp: number, week: string, ...shown: (string | RegExp)[]) {
    await tap(page, `Check in · +${xp} XP`)
    for (const wanted of ['+10 XP', ...shown]) await see(page, wanted)
    expect(await strip()).toBe(week)
    await shot(page, `check-in-day-${world.now.getUTCDate() - 9}`)
    await tap(page, 'Keep exploring')
    await see(page, /^Visited today/)
  }

  await checkIn(10, 'x.g...g', 'Streak started', 'Tomorrow: +15 XP')
  await passDays()
  await checkIn(15, 'xxg...g', '2-day streak', '+5 XP', 'Plus: 20 silver')
  await passDays()
  await checkIn(20, 'xxx...g', '3-day streak', '20 silver')
  await passDays()
  await tap(page, 'Arm a freeze')
  await see(page, 'Check in today, or a freeze will cover it')
  await passDays()
  await see(page, 'Check in before midnight to keep your streak')
  await checkIn(25, 'xxxFx..', '4-day streak', 'A freeze covered Saturday')
  await passDays()
  await checkIn(30, 'xxxFxx.', '5-day streak', 'You are now rank 1: Stroller')
  await passDays()
  await checkIn(35, 'xxFxxxg', '6-day streak', 'Plus: Streak box, Seven-day badge')
  await passDays()
  await checkIn(40, 'xFxxxx.', '7-day streak', 'Streak box', 'Seven-day badge')
  await passDays()
  await checkIn(45, 'Fxxxxx.', '8-day streak', '220 / 300')
  await passDays(2)
  await see(page, /^Your 8-day streak ended: Friday, Mar 19 had no check-in/)
  await shot(page, 'check-in-lost')
  await checkIn(10, 'xxxx-x.', 'Streak started', /^Your 8-day streak ended/)
  await passDays()
  await checkIn(15, 'xxx-xxg', '2-day streak')
  expect(await player.call('GET /me')).toMatchObject({ xp: 245, silver: 20, streakDays: 2 })

  await tap(page, 'Your streak: 2 days')
  await see(page, /^Today counts. Tomorrow opens in (12\sh|11\sh\s5\d\smin), Lisbon time$/)
  await tap(page, 'Mar 13: Covered by a freeze')
  await tap(page, 'Mar 17: Checked in')
  await see(page, /^Quay Street · 12:00\sPM, Lisbon time$/)
  await see(page, '+40 XP')
  await expectAccessible(page)
  await tap(page, 'Check-in history')
  await see(page, /^Quay Street · Mar 21, 12:00\sPM, Lisbon time$/)
})
