// Two people in the demo town who between them can open every screen with something on it.
import type { ItemType } from '@stamp/core/rules/items'
import { sql } from '../../server/src/db/sql'
import type { RunningServer } from '../../server/src/serve'
import { signIn, type Person } from '../../server/src/stand-in/client'

/** Each screen's name, with its path under `/app/`. */
export interface Round {
  person: Person
  paths: Record<string, string>
}

function first<Item>(items: readonly Item[] | undefined): Item {
  if (items?.[0] === undefined) throw new Error('The demo town lacks a sample')
  return items[0]
}

export async function arrangeEveryScreen({ url, services }: RunningServer) {
  const player = await signIn(url, 'wren@example.com', 'wren', 'Europe/Lisbon')
  await player.call('POST /stand-in/sample-player')
  const town = await player.call('POST /stand-in/town')
  const { email, merchantId } = first(town.owners)
  const owner = await signIn(url, email)
  await services.db.rows(sql`UPDATE users SET roles = roles || '{moderator}' WHERE id = ${owner.id}`)

  const held = async (type: ItemType) =>
    first((await player.call('GET /inventory', { type, merchantId })).items)
  const [coupon, box, collectible] = [
    await held('coupon'),
    await held('mystery-box'),
    await held('collectible'),
  ]
  const pins = await player.call('GET /branches/nearby', { lat: town.lat, lng: town.lng })
  const branch = first(pins.items.filter((pin) => pin.merchantId === merchantId))
  const printed = await owner.call('GET /merchants/:id/branches/:branchId/qr', {
    id: merchantId,
    branchId: branch.id,
  })
  const friendId = first((await player.call('GET /party')).party?.memberIds)
  const listing = first((await player.call('GET /listings')).items)
  const quest = first((await player.call('GET /quests/active')).items)

  const playerRound: Round = {
    person: player,
    paths: {
      Inventory: 'inventory',
      Quests: 'quests',
      Market: 'market',
      Profile: 'profile',
      Map: 'map',
      Streak: 'streak',
      CheckInHistory: 'streak/history',
      Item: `items/${collectible.id}`,
      StampCard: `cards/${merchantId}`,
      Coupon: `coupons/${coupon.id}`,
      Draw: `draw/${box.id}`,
      Album: 'album',
      PastItems: 'past-items',
      ProfileCode: 'code',
      Counter: new URL(printed.url, url).pathname.replace('/app/', ''),
      Merchant: `merchants/${merchantId}`,
      Quest: `quests/${quest.id}`,
      Achievements: 'achievements',
      Listing: `listings/${listing.id}`,
      ChooseSale: 'sell',
      Sell: `sell/${collectible.id}`,
      GoldStore: 'gold',
      Party: 'party',
      ChooseGift: `party/gift/${friendId}`,
      Gift: `gift/${collectible.id}`,
      Inbox: 'inbox',
      Ranks: 'ranks',
      History: 'history',
      Player: `players/${friendId}`,
      Report: `report/user/${friendId}?name=friend`,
      Blocked: 'blocked',
      Settings: 'settings',
      Handle: 'settings/handle',
      DeleteAccount: 'delete-account',
      ShopSetup: 'shop/setup',
    },
  }
  const ownerRound: Round = {
    person: owner,
    paths: {
      Dashboard: 'shop',
      ShopProfile: 'shop/profile',
      Branches: 'shop/branches',
      Branch: `shop/branches/${branch.id}`,
      BranchEditor: `shop/branch-editor?branchId=${branch.id}`,
      Devices: `shop/branches/${branch.id}/devices`,
      BranchQr: `shop/branches/${branch.id}/qr`,
      Templates: 'shop/items',
      Minter: 'shop/mint',
      CardBuilder: 'shop/cards',
      NewCard: 'shop/cards/new',
      QuestBuilder: 'shop/quests',
      NewQuest: 'shop/quests/new',
      Airdrops: 'shop/airdrops',
      AirdropComposer: 'shop/airdrops/new',
      Sharing: 'shop/sharing',
      ShareComposer: 'shop/sharing/new',
      Analytics: 'shop/analytics',
      Plan: 'shop/plan',
      Moderation: 'moderation',
      TillLog: 'till/log',
      Till: `till?branchId=${branch.id}`,
    },
  }
  return { playerRound, ownerRound, branch, coupon }
}
