import { DAY_MS } from '@stamp/core/rules/dates'
import type { Page } from 'playwright-core'
import { test } from 'vitest'
import { sql } from '../server/src/db/sql'
import { signIn } from '../server/src/stand-in/client'
import { LISBON, START } from '../server/test/support/world'
import { tap, useApp } from './support'
import { expectEveryScreen, lengthenNames, PASSES, t, walk, type Stop } from './support/tour'

const { world, open } = useApp({ demo: true })
let tourists = 0

function first<Item>(items: Item[], isWanted: (item: Item) => boolean = () => true): Item {
  const item = items.find(isWanted)
  if (!item) throw new Error('The sample town lacks something that the tour shows')
  return item
}

/** Taps the buttons with these texts, in the language of the pass. */
function taps(...labels: (() => string)[]) {
  return async (page: Page) => {
    for (const label of labels) await tap(page, label())
  }
}

/** A player five days into a streak, with the demo's sample items, who is also a moderator. */
async function arrange() {
  const player = await world.player({ handle: `river_finch${++tourists}`, xp: 320 })
  await world.db.rows(sql`UPDATE users SET roles = '{player,moderator}' WHERE id = ${player.id}`)
  const {
    id: branchId,
    merchantId,
    lat,
    lng,
  } = first((await player.call('GET /branches/nearby', LISBON)).items)
  for (const daysAgo of [5, 4, 3, 2, 1]) {
    await world.setClock(new Date(Date.parse(START) - daysAgo * DAY_MS))
    await player.call('POST /check-ins', { branchId, lat, lng })
  }
  await world.setClock(START)
  await player.call('POST /stand-in/sample-player')
  await player.call('POST /blocks', { userId: (await world.player()).id })

  const held = (await player.call('GET /inventory')).items
  const item = (type: string) => ({ itemId: first(held, (stack) => stack.type === type).id })
  const quest = first((await player.call('GET /quests/available', LISBON)).items)
  const listing = first((await player.call('GET /listings')).items)
  const friend = await signIn(world.url, 'marlow@example.com')
  const { owners } = await player.call('POST /stand-in/town')
  const owner = await signIn(world.url, first(owners, (each) => each.merchantId === merchantId).email)
  const printed = await owner.call('GET /merchants/:id/branches/:branchId/qr', { id: merchantId, branchId })

  const stops: Stop[] = [
    { screen: 'Map' },
    { screen: 'Map', state: 'demo', act: taps(() => t('demo.title')) },
    { screen: 'Map', state: 'moment', act: taps(() => t('checkIn.action.checkInFor', { xp: 35 })) },
    {
      screen: 'Map',
      state: 'list',
      act: taps(
        () => t('common.close'),
        () => t('checkIn.map.showList'),
      ),
    },
    { screen: 'Streak' },
    { screen: 'CheckInHistory' },
    { screen: 'Merchant', params: { merchantId } },
    { screen: 'ProfileCode' },
    { screen: 'Counter', params: { branchId, signature: printed.url.split('/').at(-1) ?? '' } },
    { screen: 'Inventory' },
    { screen: 'Inventory', state: 'filters', act: taps(() => t('inventory.filter.title')) },
    ...['badge', 'coupon', 'collectible', 'mystery-box', 'consumable'].map((type) => ({
      screen: 'Item',
      state: type,
      params: item(type),
    })),
    { screen: 'StampCard', params: { merchantId } },
    { screen: 'Coupon', params: item('coupon') },
    { screen: 'Draw', state: 'box', params: item('mystery-box') },
    { screen: 'Draw', state: 'gacha', params: item('gacha') },
    { screen: 'Draw', state: 'prize', params: item('gacha'), act: taps(() => t('draws.play', { count: 2 })) },
    { screen: 'Album' },
    { screen: 'PastItems' },
    { screen: 'Quests' },
    { screen: 'Quest', params: { questId: quest.id } },
    { screen: 'Achievements' },
    { screen: 'Market' },
    { screen: 'Listing', params: { listingId: listing.id } },
    { screen: 'ChooseSale' },
    { screen: 'Sell', params: item('collectible') },
    { screen: 'GoldStore' },
    { screen: 'Party' },
    { screen: 'ChooseGift', params: { toUserId: friend.id } },
    { screen: 'Gift', params: item('collectible') },
    { screen: 'Inbox' },
    { screen: 'Profile' },
    { screen: 'Ranks' },
    { screen: 'History' },
    { screen: 'Player', params: { userId: friend.id } },
    { screen: 'Report', params: { targetKind: 'user', targetId: friend.id, name: friend.handle } },
    { screen: 'Blocked' },
    { screen: 'Moderation' },
    { screen: 'Settings' },
    { screen: 'Handle' },
    { screen: 'DeleteAccount' },
  ]
  return { player, stops }
}

test.for(PASSES)('every screen is accessible and fits: $name', { timeout: 600_000 }, async (pass) => {
  const { player, stops } = await arrange()
  expectEveryScreen('player', stops)
  if (pass.longNames) await lengthenNames(world)
  await walk(await open(player, { ...pass.phone, position: LISBON }), 'player', pass, stops)
})
