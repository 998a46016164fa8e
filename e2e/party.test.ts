import type { Page, WebSocketRoute } from 'playwright-core'
import { expect, test } from 'vitest'
import { holdingOf, partyOf } from '../server/test/support/players'
import { expectAccessible, fill, see, seeNo, shot, tap, text, useApp } from './support/index'

const { world, open } = useApp()

test('two browsers form a party, see each other live, react, gift, hand over and leave', async () => {
  const shop = await world.shop()
  const [marlow, oak] = [await world.player({ handle: 'marlow' }), await world.player({ handle: 'oak' })]
  const [itemId = ''] = await world.give(marlow, 'streak-freeze')
  const [first, second] = await Promise.all([
    open(marlow, { path: 'party' }),
    open(oak, { path: 'party', theme: 'light' }),
  ])

  await tap(first, 'Start one', 'tab')
  await fill(first, 'Party name', 'Quayside Crew')
  await tap(first, 'Create party')
  const code = await text(first, /^[A-Z0-9]{4} [A-Z0-9]{4}$/).innerText()
  await fill(second, 'Invite code', 'uuuu-uuuu')
  await tap(second, 'Join party')
  await see(second, 'No party has that code. Check it and try again.')
  await shot(second, 'party-join')
  await fill(second, 'Invite code', ` ${code.toLowerCase()}`)
  await tap(second, 'Join party')
  await see(first, 'oak joined the party')
  await see(second, 'marlow joined the party')

  await oak.call('POST /check-ins', { branchId: shop.branchId, ...shop.place })
  await tap(first, 'React: oak checked in at Harbour Roasters')
  await tap(first, '🔥', 'checkbox')
  await tap(second, '🔥 1', 'checkbox')
  await first.getByRole('checkbox', { name: '🔥 2', checked: true }).waitFor()
  await shot(first, 'party-feed')
  await expectAccessible(first)

  await tap(first, 'Members', 'tab')
  await see(first, '2 of 10 members')
  await shot(first, 'party-members')
  await tap(first, 'Send oak a gift')
  await tap(first, 'Streak freeze')
  await tap(first, 'Give to oak')
  await see(first, 'Sent to oak')
  await shot(first, 'party-gift-sent')
  await see(second, 'marlow gave Streak freeze to oak')
  expect(await holdingOf(world, itemId)).toMatchObject({ ownerId: oak.id })

  await tap(first, 'Done')
  await tap(first, 'Make oak the owner')
  await tap(first, 'Hand over')
  await see(first, 'Owner · Newcomer')
  await tap(first, 'Leave party')
  await see(first, 'Leave this party?')
  await tap(first, 'Leave party')
  await see(first, 'Join party')
  await tap(second, 'Members', 'tab')
  await see(second, '1 of 10 members')
  await see(second, 'You · Owner · Newcomer')
})

test('a gift is offered to fellow members only', async () => {
  const [giver, friend] = [await world.player(), await world.player({ handle: 'juniper' })]
  await partyOf(await world.player({ handle: 'sable' }))
  const [itemId = ''] = await world.give(giver, 'double-xp')
  const page = await open(giver, { path: `items/${itemId}` })
  await see(page, 'Gifts go to party members only, and you have none yet.')
  await seeNo(page, 'Gift')

  const { inviteCode } = await partyOf(giver)
  await friend.call('POST /parties/join', { inviteCode })
  await tap(page, 'Gift')
  await tap(page, 'juniper', 'radio')
  await see(page, 'Give to juniper')
  await seeNo(page, 'sable')
  expect(await page.getByRole('radio').count()).toBe(1)
  await shot(page, 'party-gift')
  await expectAccessible(page)
  await tap(page, 'Give to juniper')
  await tap(page, 'Done')
  await page.getByRole('heading', { name: 'Inventory' }).waitFor()
  expect(await holdingOf(world, itemId)).toMatchObject({ ownerId: friend.id })
})

test('after a dropped socket, the app reconnects and reads what it missed', async () => {
  const [watcher, latecomer] = [await world.player(), await world.player({ handle: 'wren' })]
  const { inviteCode } = await partyOf(watcher)
  const sockets: WebSocketRoute[] = []
  let isDown = false
  const prepare = (page: Page) =>
    page.routeWebSocket(/socket\.io/, (socket) => {
      if (isDown) return socket.close()
      sockets.push(socket)
      socket.connectToServer()
    })
  const page = await open(watcher, { path: 'party', prepare })
  await see(page, `${watcher.handle} joined the party`)
  await expect.poll(() => sockets.length).toBeGreaterThan(0)

  isDown = true
  for (const socket of sockets) await socket.close()
  await latecomer.call('POST /parties/join', { inviteCode })
  isDown = false
  await see(page, 'wren joined the party')
})
