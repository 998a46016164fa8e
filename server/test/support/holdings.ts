import type { Person } from '../../src/stand-in/client'
import type { Shop, World } from './world'

/** A shop with a stamp, a coupon as its reward, and a card. */
export async function shopWithCard(world: World, stampsRequired = 10, name = 'Harbour Roasters') {
  const shop = await world.shop({ name })
  const stamp = await shop.mint('stamp', { name: 'Coffee stamp' })
  const reward = await shop.mint('coupon', { name: 'Free flat white', rarity: 'uncommon' })
  const { id: cardId } = await shop.owner.call('POST /merchants/:id/stamp-cards', {
    id: shop.merchantId,
    stampsRequired,
    rewardTemplateId: reward,
  })
  return { ...shop, stamp, reward, cardId }
}

/** Gives through the till, as at a purchase. */
export async function grantAtTill(
  shop: Shop,
  player: Person,
  templateId: string,
  quantity = 1,
  note?: string,
) {
  const { code: profileCode } = await player.call('POST /me/profile-code')
  return shop.owner.call('POST /till/grants', {
    branchId: shop.branchId,
    profileCode,
    templateId,
    quantity,
    note,
  })
}

export function checkInAt(shop: Shop, player: Person) {
  return player.call('POST /check-ins', { branchId: shop.branchId, ...shop.place })
}

export function listForSale(player: Person, itemInstanceId: string) {
  return player.call('POST /listings', { itemInstanceId, currency: 'silver', price: 10 })
}

/** Each stack as `name ×count`, in the order served. */
export async function stacksOf(player: Person, input: object = {}) {
  const { items } = await player.call('GET /inventory', input)
  return items.map(({ name, count, state }) => `${name} ×${count}${state === 'listed' ? ' listed' : ''}`)
}
