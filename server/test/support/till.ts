import type { InputOf } from '@stamp/core/contract/index'
import { readItem } from '../../src/economy/items'
import { Api, type Person } from '../../src/stand-in/client'
import type { Shop, World } from './world'

export async function profileCodeOf(player: Person) {
  return (await player.call('POST /me/profile-code')).code
}

/** A staff device paired with one of the shop's branches. */
export async function pairDevice(
  world: World,
  shop: Shop,
  { label = 'Counter', branchId = shop.branchId } = {},
) {
  const { code } = await shop.owner.call('POST /merchants/:id/branches/:branchId/pairing-codes', {
    id: shop.merchantId,
    branchId,
    label,
  })
  const { token, device } = await world.api.call('POST /devices/pair', { code })
  return Object.assign(new Api(world.url, token), { id: device.id })
}

export async function addBranch(shop: Shop, name = 'Station Square') {
  const branch = { id: shop.merchantId, name, address: `2 ${name}`, city: 'Lisbon', ...shop.place }
  return (await shop.owner.call('POST /merchants/:id/branches', branch)).id
}

export async function heldBy(player: Person, templateId: string) {
  const rows = (await player.call('GET /inventory')).items.filter((row) => row.templateId === templateId)
  return rows.reduce((count, row) => count + row.count, 0)
}

/** The till's actions, for the owner at the first branch unless told otherwise. Each gives the whole reply. */
export function tillOf(shop: Shop, cashier: Api = shop.owner, branchId = shop.branchId) {
  return {
    lookUp: (code: string) => cashier.send('POST /till/lookup', { branchId, code }),
    redeem: (code: string) => cashier.send('POST /till/redemptions', { branchId, code, method: 'type' }),
    undo: (id: string) => cashier.send('POST /till/entries/:id/undo', { branchId, id }),
    log: async () => (await cashier.call('GET /till/log', { branchId })).items,
    grant: async (
      to: Person | string,
      templateId: string,
      more: Partial<InputOf<'POST /till/grants'>> = {},
    ) => {
      const profileCode = typeof to === 'string' ? to : await profileCodeOf(to)
      return cashier.send('POST /till/grants', { branchId, profileCode, templateId, quantity: 1, ...more })
    },
  }
}

/** Puts a coupon in the player's hands. */
export async function giveCoupon(world: World, player: Person, templateId: string) {
  const [id = ''] = await world.give(player, templateId)
  const { code } = await readItem(world.db, player.id, id, world.now)
  return { id, code: code ?? '' }
}
