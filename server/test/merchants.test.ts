import { PLAN_TIERS } from '@stamp/core/rules/plans'
import sharp from 'sharp'
import { io } from 'socket.io-client'
import { describe, expect, test, vi } from 'vitest'
import { Api } from '../src/stand-in/client'
import { branchFields, lapse, visit } from './support/shops'
import { LISBON, useWorld } from './support/world'

const world = useWorld()
const TOKYO = { lat: 35.6812, lng: 139.7671 }

describe('a shop', () => {
  test('opens on the free plan, makes its owner a merchant, and is their only one', async () => {
    const owner = await world.player()
    const shop = await owner.call('POST /merchants', { name: '  Moon   Crumb ' })
    expect(shop).toMatchObject({ name: 'Moon Crumb', planTier: 'free', mintQuotaTotal: 200, mintedCount: 0 })
    expect(await owner.call('GET /me')).toMatchObject({ merchantId: shop.id, roles: ['player', 'merchant'] })
    expect((await owner.send('POST /merchants', { name: 'Second' })).body.code).toBe('shop-exists')
  })

  test('shows its plan to nobody but its owner, and its QR secret to nobody', async () => {
    const { owner, merchantId: id } = await world.shop()
    const seen = await (await world.player()).call('GET /merchants/:id', { id })
    expect(Object.keys(seen).sort()).toEqual(
      ['branches', 'category', 'description', 'id', 'logoUrl', 'name', 'ownerUserId'].sort(),
    )
    expect(JSON.stringify(await owner.call('GET /merchants/:id', { id }))).not.toMatch(/secret/i)
  })

  test('takes as its logo only a picture that its owner sent', async () => {
    const { owner, merchantId: id } = await world.shop()
    const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .png()
      .toBuffer()
    const { url } = await owner.call('POST /pictures', {}, { picture: new Uint8Array(png) })
    const profile = { logoUrl: url, category: 'cafe', description: '<b>Beans</b>' } as const
    expect(await owner.call('PATCH /merchants/:id', { id, ...profile })).toMatchObject(profile)
    const refused = await owner.send('PATCH /merchants/:id', { id, logoUrl: 'https://example.com/a.png' })
    expect(refused.body).toMatchObject({ code: 'picture-unknown', field: 'logoUrl' })
    expect(await owner.call('PATCH /merchants/:id', { id, logoUrl: null })).toMatchObject({
      ...profile,
      logoUrl: null,
    })
  })

  test('is hidden from a player who blocked it', async () => {
    const { owner, merchantId: id } = await world.shop()
    const player = await world.player()
    await player.call('POST /blocks', { userId: owner.id })
    expect((await player.send('GET /merchants/:id', { id })).status).toBe(404)
  })

  test('closes with its owner’s account', async () => {
    const shop = await world.shop()
    const player = await world.player()
    await world.command(async (tx) => tx.announceDeletion(await tx.lockPlayer(shop.owner.id)))
    expect((await player.send('GET /merchants/:id', { id: shop.merchantId })).status).toBe(404)
    await expect(visit(player, shop)).rejects.toThrow('404')
  })

  test('tells a socket that was open before it existed of a check-in', async () => {
    const owner = await world.player()
    const socket = io(world.url, { auth: { token: owner.token }, transports: ['websocket'] })
    const heard = (event: string) => new Promise((resolve) => socket.once(event, () => resolve(event)))
    await heard('connect')
    const { id } = await owner.call('POST /merchants', { name: 'Live' })
    const added = heard('changed')
    const branch = await owner.call('POST /merchants/:id/branches', {
      id,
      name: 'A',
      address: 'B',
      city: 'C',
      ...LISBON,
    })
    await added
    const visited = heard('changed')
    await visit(await world.player(), { branchId: branch.id, place: LISBON })
    expect(await visited).toBe('changed')
    socket.close()
  })

  test('tells every socket of a write but the writer’s, and that one of anyone else’s', async () => {
    const { owner, merchantId: id, ...shop } = await world.shop()
    const { realtime } = world.server.services
    realtime.broadcast()
    async function listen() {
      const socket = io(world.url, { auth: { token: owner.token }, transports: ['websocket'] })
      await new Promise<void>((resolve) => socket.once('connect', resolve))
      const changed = vi.fn()
      return { socket: socket.on('changed', changed), changed }
    }
    const [writer, other] = [await listen(), await listen()]
    const rename = (name: string, socketId = '') =>
      owner.call('PATCH /merchants/:id', { id, name }, { headers: { 'Socket-Id': socketId } })
    /** Events arrive in order, so a later one shows that none is still on its way. */
    async function whoWasTold() {
      const both = [writer, other]
      const marks = both.map(({ socket }) => new Promise((resolve) => socket.once('granted', resolve)))
      realtime.broadcast()
      realtime.io.emit('granted', {} as never)
      await Promise.all(marks)
      const told = both.map(({ changed }) => changed.mock.calls.length > 0)
      for (const { changed } of both) changed.mockClear()
      return told
    }

    await rename('Alone', writer.socket.id)
    expect(await whoWasTold()).toEqual([false, true])
    await Promise.all([rename('With a visitor', writer.socket.id), visit(await world.player(), shop)])
    expect(await whoWasTold()).toEqual([true, true])
    await Promise.all([rename('One', writer.socket.id), rename('Two', other.socket.id)])
    expect(await whoWasTold()).toEqual([true, true])
    await rename('A room is no socket', `merchant:${id}`)
    expect(await whoWasTold()).toEqual([true, true])
    for (const { socket } of [writer, other]) socket.close()
  })
})

describe('a branch', () => {
  test('takes its zone from its position, and keeps a corrected zone until it moves to another', async () => {
    const { owner, merchantId: id, branchId } = await world.shop()
    const zoneAfter = async (changes: object) =>
      (await owner.call('PATCH /merchants/:id/branches/:branchId', { id, branchId, ...changes })).timeZone
    expect(await zoneAfter({})).toBe('Europe/Lisbon')
    expect(await zoneAfter({ timeZone: 'Europe/Madrid' })).toBe('Europe/Madrid')
    expect(await zoneAfter({ lat: LISBON.lat + 0.001 })).toBe('Europe/Madrid')
    expect(await zoneAfter(TOKYO)).toBe('Asia/Tokyo')
    const { branches } = await owner.call('GET /merchants/:id', { id })
    expect(branches).toMatchObject([{ ...TOKYO, timeZone: 'Asia/Tokyo', name: 'Quay Street' }])
  })

  test('is offered the zones on both sides of a border, with their clocks', async () => {
    const { owner, merchantId: id, branchId } = await world.shop({ place: { lat: 38.88, lng: -7.3 } })
    const { items } = await owner.call('GET /merchants/:id/branches/:branchId/time-zones', { id, branchId })
    expect(items.slice(0, 2)).toEqual([
      { timeZone: 'Europe/Lisbon', wallClock: '2027-03-10T12:00:00' },
      { timeZone: 'Europe/Madrid', wallClock: '2027-03-10T13:00:00' },
    ])
  })

  test.each([
    { lat: 91 },
    { lng: -181 },
    { timeZone: '+05:30' },
    { name: ' ' },
    { address: 'x'.repeat(201) },
  ])('refuses %j and names the field', async (bad) => {
    const shop = await world.shop()
    const { body } = await shop.owner.send('POST /merchants/:id/branches', { ...branchFields(shop), ...bad })
    expect(body).toMatchObject({ code: 'invalid-input', field: Object.keys(bad)[0] })
  })

  test('cannot be changed or closed through another shop', async () => {
    const { branchId } = await world.shop()
    const { owner, merchantId: id } = await world.shop()
    const edit = await owner.send('PATCH /merchants/:id/branches/:branchId', { id, branchId, name: 'Mine' })
    const close = await owner.send('DELETE /merchants/:id/branches/:branchId', { id, branchId })
    expect([edit.status, close.status]).toEqual([404, 404])
  })

  test('once closed, takes no check-in, signs its device out and frees its place', async () => {
    const shop = await world.shop({ planTier: 'free' })
    const { owner, merchantId: id, branchId } = shop
    const { code } = await owner.call('POST /merchants/:id/branches/:branchId/pairing-codes', {
      id,
      branchId,
      label: 'Counter',
    })
    const device = new Api(world.url, (await world.api.call('POST /devices/pair', { code })).token)
    await owner.call('DELETE /merchants/:id/branches/:branchId', { id, branchId })
    await expect(visit(await world.player(), shop)).rejects.toThrow('404')
    expect((await device.send('GET /till/log', { branchId })).status).toBe(401)
    expect((await owner.send('POST /merchants/:id/branches', branchFields(shop))).status).toBe(200)
  })

  test.each(PLAN_TIERS)('is added up to the limit of the %s plan, and not past it', async (planTier) => {
    const limit = { free: 1, basic: 5, pro: 25 }[planTier]
    const shop = await world.shop({ planTier })
    for (let open = 1; open < limit; open += 1)
      await shop.owner.call('POST /merchants/:id/branches', branchFields(shop))
    const { body } = await shop.owner.send('POST /merchants/:id/branches', branchFields(shop))
    expect(body).toMatchObject({
      code: 'branch-limit',
      limit,
      message: expect.stringContaining('Upgrade plan'),
    })
  })

  test('keeps working after a lapse, but none is added', async () => {
    const shop = await world.shop({ planTier: 'basic' })
    const second = await shop.owner.call('POST /merchants/:id/branches', branchFields(shop))
    await lapse(world, shop)
    expect(await visit(await world.player(), { branchId: second.id, place: LISBON })).toMatchObject({
      xpAwarded: 10,
    })
    const { body } = await shop.owner.send('POST /merchants/:id/branches', branchFields(shop))
    expect(body).toMatchObject({ code: 'branch-limit', limit: 1 })
  })
})
