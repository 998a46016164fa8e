import { expect, test } from 'vitest'
import { moderatorOf } from '../server/test/support/players'
import { expectAccessible, fill, see, seeNo, shot, tap, useApp } from './support'

const { world, open } = useApp()

test('blocking a seller takes their listings out of the market, and unblocking brings them back', async () => {
  const [buyer, seller, other] = [
    await world.player(),
    await world.player({ handle: 'oak' }),
    await world.player(),
  ]
  for (const [person, key] of [
    [seller, 'double-xp'],
    [other, 'extra-check-in'],
  ] as const) {
    const [itemInstanceId = ''] = await world.give(person, key)
    await person.call('POST /listings', { itemInstanceId, currency: 'gold', price: 10 })
  }
  const page = await open(buyer, { path: 'market' })
  await tap(page, 'Double XP')
  await tap(page, /oak Seller/)
  await see(page, 'Best streak')
  await shot(page, 'player')
  await tap(page, 'Block')
  await see(page, 'Block @oak?')
  await tap(page, 'Block')
  await see(page, '@oak is blocked.')
  await see(page, 'Extra check-in')
  await seeNo(page, 'Double XP')

  await tap(page, 'Profile', 'tab')
  await tap(page, 'Blocked')
  await see(page, '@oak')
  await shot(page, 'blocked')
  await tap(page, 'Unblock @oak')
  await see(page, 'You have blocked nobody')
  await tap(page, 'Back')
  await tap(page, 'Market', 'tab')
  await see(page, 'Double XP')
})

test('a report reaches a moderator, whose suspension signs the account out at once', async () => {
  const [reporter, offender] = [await world.player(), await world.player({ handle: 'free_gold_here' })]
  const [reporting, offending] = [
    await open(reporter, { path: `players/${offender.id}` }),
    await open(offender, { path: 'profile' }),
  ]
  await tap(reporting, 'Report')
  await tap(reporting, 'Something else', 'radio')
  await tap(reporting, 'Send report')
  await see(reporting, 'Say what is wrong.')
  await shot(reporting, 'report')
  await expectAccessible(reporting)
  await fill(reporting, 'Details', 'The handle is <b>an advert</b>.')
  await tap(reporting, 'Send report')
  await see(reporting, 'Thank you. A moderator will look at it.')

  const moderating = await open(await moderatorOf(world), { path: 'profile', theme: 'light' })
  await tap(moderating, 'Moderation')
  await see(moderating, 'The handle is <b>an advert</b>.')
  await shot(moderating, 'moderation-light')
  await see(offending, '@free_gold_here')
  await tap(moderating, 'Suspend')
  await see(moderating, 'Suspend @free_gold_here?')
  await tap(moderating, 'Suspend')
  await see(offending, 'This account is suspended.')
  await tap(moderating, 'Suspended', 'tab')
  await tap(moderating, 'Restore @free_gold_here')
  await see(moderating, 'Nobody is suspended')
  expect((await offender.call('GET /me')).status).toBe('active')
})
