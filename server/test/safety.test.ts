import { io } from 'socket.io-client'
import { describe, expect, test } from 'vitest'
import { Api, type Person } from '../src/stand-in/client'
import { moderatorOf, partyOf } from './support/players'
import { LISBON, useWorld } from './support/world'

const world = useWorld()
const NOBODY = '00000000-0000-4000-8000-000000000000'

async function listingBy(seller: Person) {
  const [itemInstanceId = ''] = await world.give(seller, 'double-xp')
  return (await seller.call('POST /listings', { itemInstanceId, currency: 'gold', price: 10 })).id
}

async function listingsSeenBy(person: Person) {
  return (await person.call('GET /listings', { limit: 100 })).items.map(({ id }) => id)
}

async function shopsSeenBy(person: Person) {
  return (await person.call('GET /branches/nearby', LISBON)).items.map(({ merchantId }) => merchantId)
}

describe('a block', () => {
  test('hides two users from each other and stops gifts and trades, until it is lifted', async () => {
    const [ann, ben] = [await world.player({ gold: 50 }), await world.player({ gold: 50 })]
    await partyOf(ann, ben)
    const [hers, his] = [await listingBy(ann), await listingBy(ben)]
    const [gift = ''] = await world.give(ben, 'double-xp')
    await ann.call('POST /blocks', { userId: ben.id })
    await ann.call('POST /blocks', { userId: ben.id })

    expect(await listingsSeenBy(ann)).not.toContain(his)
    expect(await listingsSeenBy(ben)).not.toContain(hers)
    expect((await ben.send('GET /players/:id', { id: ann.id })).status).toBe(404)
    expect((await ben.send('POST /listings/:id/buy', { id: hers })).status).toBeGreaterThanOrEqual(400)
    expect((await ben.send('POST /items/:id/gift', { id: gift, toUserId: ann.id })).body.code).toBe(
      'not-fellow-member',
    )
    expect((await ann.call('GET /blocks')).items).toMatchObject([{ kind: 'user', name: ben.handle }])
    expect((await ben.call('GET /blocks')).items).toEqual([])

    await ben.call('DELETE /blocks/:id', { id: ann.id })
    expect(await listingsSeenBy(ann)).not.toContain(his)
    await ann.call('DELETE /blocks/:id', { id: ben.id })
    expect(await listingsSeenBy(ann)).toContain(his)
  })

  test('of a merchant hides its pins but voids nothing that is held', async () => {
    const [player, shop, other] = [await world.player(), await world.shop(), await world.player()]
    await world.give(player, await shop.mint('coupon'))
    await player.call('POST /blocks', { merchantId: shop.merchantId })
    await player.call('POST /blocks', { userId: other.id })
    expect(await shopsSeenBy(player)).not.toContain(shop.merchantId)
    expect((await player.call('GET /inventory')).items).toMatchObject([{ state: 'owned' }])

    const first = await player.call('GET /blocks', { limit: 1 })
    const second = await player.call('GET /blocks', { limit: 1, cursor: first.next })
    expect([...first.items, ...second.items].map(({ kind }) => kind).sort()).toEqual(['merchant', 'user'])
    expect(second.next).toBeUndefined()
  })

  test('needs one target that exists and is someone else', async () => {
    const { owner, merchantId } = await world.shop()
    const inputs = [
      {},
      { userId: owner.id, merchantId },
      { userId: owner.id },
      { merchantId },
      { userId: NOBODY },
    ]
    const replies = await Promise.all(inputs.map((input) => owner.send('POST /blocks', input)))
    expect(replies.map(({ body }) => body.code)).toEqual([
      'invalid-input',
      'invalid-input',
      'target-is-own',
      'target-is-own',
      'not-found',
    ])
  })
})

describe('a report', () => {
  test('reaches moderators once, as the item was, and names the owner', async () => {
    const [player, shop, moderator] = [await world.player(), await world.shop(), await moderatorOf(world)]
    const templateId = await shop.mint('coupon', { name: 'Rude name' })
    const [unitId = ''] = await world.give(player, templateId)
    await player.call('POST /reports', { targetKind: 'item', targetId: unitId, category: 'spam' })
    await shop.owner.call('PATCH /merchants/:id/templates/:templateId', {
      id: shop.merchantId,
      templateId,
      name: 'Polite name',
    })
    await player.call('POST /reports', {
      targetKind: 'item',
      targetId: templateId,
      reason: ' Rude. ',
      block: true,
    })

    const { items } = await moderator.call('GET /reports')
    expect(items).toMatchObject([
      { targetName: 'Rude name', accountId: shop.owner.id, reporterHandle: player.handle, reason: 'Rude.' },
    ])
    expect((await player.call('GET /blocks')).items).toMatchObject([{ targetId: shop.merchantId }])
    await moderator.call('POST /reports/:id/dismiss', { id: items[0]?.id ?? '' })
    expect((await moderator.call('GET /reports')).items).toEqual([])
    expect((await moderator.call('GET /reports', { state: 'closed' })).items).toMatchObject([
      { state: 'dismissed' },
    ])
  })

  test('is refused without a reason, or for an item of the platform', async () => {
    const [player, other] = [await world.player(), await world.player()]
    const [targetId = ''] = await world.give(player, 'double-xp')
    expect(
      (await player.send('POST /reports', { targetKind: 'user', targetId: other.id, reason: ' ' })).body,
    ).toMatchObject({ code: 'reason-needed', field: 'reason' })
    expect(
      (await player.send('POST /reports', { targetKind: 'item', targetId, category: 'spam' })).body.code,
    ).toBe('platform-item')
  })
})

describe('a suspension', () => {
  test('is for moderators to give, and never to one', async () => {
    const [player, moderator] = [await world.player(), await moderatorOf(world)]
    expect((await player.send('POST /users/:id/suspend', { id: moderator.id })).status).toBe(403)
    expect((await player.send('GET /reports')).status).toBe(403)
    expect((await moderator.send('POST /users/:id/suspend', { id: moderator.id })).body.code).toBe(
      'moderator-protected',
    )
  })

  test('drops sockets, refuses requests and hides the shop and listings, until it ends', async () => {
    const [player, moderator] = [await world.player(), await moderatorOf(world)]
    const { owner, merchantId, branchId } = await world.shop()
    const pairing = await owner.call('POST /merchants/:id/branches/:branchId/pairing-codes', {
      id: merchantId,
      branchId,
      label: 'Counter',
    })
    const device = new Api(
      world.url,
      (await world.api.call('POST /devices/pair', { code: pairing.code })).token,
    )
    const listingId = await listingBy(owner)
    await player.call('POST /reports', { targetKind: 'merchant', targetId: merchantId, category: 'fraud' })
    const sockets = [owner, device].map(({ token }) =>
      io(world.url, { auth: { token }, transports: ['websocket'], forceNew: true }),
    )
    const each = (event: string) =>
      Promise.all(sockets.map((socket) => new Promise((resolve) => socket.once(event, resolve))))
    await each('connect')

    const dropped = each('disconnect')
    await moderator.call('POST /users/:id/suspend', { id: owner.id })
    expect(await dropped).toEqual(['io server disconnect', 'io server disconnect'])
    expect((await owner.send('GET /me')).body.code).toBe('suspended')
    expect((await device.send('POST /till/lookup', { branchId, code: 'RG70K1M4TX' })).body.code).toBe(
      'suspended',
    )
    expect(await shopsSeenBy(player)).not.toContain(merchantId)
    expect(await listingsSeenBy(player)).not.toContain(listingId)
    expect((await moderator.call('GET /reports')).items).toEqual([])
    expect((await moderator.call('GET /suspensions')).items).toEqual([
      { id: owner.id, handle: owner.handle, merchantName: 'Harbour Roasters' },
    ])

    await moderator.call('POST /users/:id/restore', { id: owner.id })
    expect((await owner.call('GET /me')).status).toBe('active')
    expect(await shopsSeenBy(player)).toContain(merchantId)
    expect(await listingsSeenBy(player)).toContain(listingId)
  })
})
