import { DAY_MS } from '@stamp/core/rules/dates'
import { beforeAll, describe, expect, it } from 'vitest'
import { sweep } from '../src/housekeeping'
import type { Person } from '../src/stand-in/client'
import { listen } from './support/party-socket'
import { block, holdingOf, partyOf, suspend } from './support/players'
import { useWorld, type Shop } from './support/world'

const world = useWorld()
let shop: Shop

beforeAll(async () => {
  shop = await world.shop()
})

const trio = () => Promise.all([world.player(), world.player(), world.player()])
const checkIn = (person: Person) => person.call('POST /check-ins', { branchId: shop.branchId, ...shop.place })
const feedOf = async (person: Person) => (await person.call('GET /party/feed')).items
const partyNow = async (person: Person) => (await person.call('GET /party')).party
const join = async (person: Person, inviteCode: string) =>
  (await person.send('POST /parties/join', { inviteCode })).body

describe('membership', () => {
  it('starts from a code typed any way, and is one party at a time', async () => {
    const [ana, ben] = await trio()
    const { id, inviteCode } = await partyOf(ana)
    const typed = ` ${inviteCode.slice(0, 4)} - ${inviteCode.slice(4)} `.toLowerCase().replace(/0/g, 'o')
    expect(await join(ben, typed)).toMatchObject({ id, ownerId: ana.id, memberIds: [ana.id, ben.id] })
    expect(await ben.call('GET /me')).toMatchObject({ partyId: id })
    expect(await join(ben, inviteCode)).toMatchObject({ code: 'already-in-party' })
    expect((await ben.send('POST /parties', { name: 'Second' })).body.code).toBe('already-in-party')
  })

  it('cannot be found by guessing codes', async () => {
    const [ana, guesser] = await trio()
    const { inviteCode } = await partyOf(ana)
    for (let tries = 0; tries < 10; tries += 1) {
      expect(await join(guesser, 'UUUUUUUU')).toMatchObject({ code: 'invite-unknown' })
    }
    expect(await join(guesser, inviteCode)).toMatchObject({ code: 'too-many-requests' })
  })

  it('is handed over by the owner, passes on when the owner goes, and ends with the last member', async () => {
    const [ana, ben, cy] = await trio()
    const { inviteCode } = await partyOf(ana, ben, cy)
    expect((await ben.send('POST /party/hand-over', { userId: ben.id })).body.code).toBe('not-allowed')
    expect((await ana.send('POST /party/hand-over', { userId: shop.owner.id })).body.code).toBe(
      'not-fellow-member',
    )
    expect(await ana.call('POST /party/hand-over', { userId: cy.id })).toMatchObject({ ownerId: cy.id })
    await cy.call('POST /party/leave')
    expect(await partyNow(ben)).toMatchObject({ ownerId: ana.id, memberIds: [ana.id, ben.id] })
    await ana.call('DELETE /me')
    expect(await partyNow(ben)).toMatchObject({ ownerId: ben.id, placesTaken: 1 })
    await ben.call('POST /party/leave')
    expect(await partyNow(ben)).toBeNull()
    expect((await ben.send('POST /party/leave')).body.code).toBe('no-party')
    expect(await join(cy, inviteCode)).toMatchObject({ code: 'invite-unknown' })
  })
})

describe('a gift', () => {
  it('reaches a fellow member with a new code, and shows in the feed', async () => {
    const [ana, ben] = await trio()
    await partyOf(ana, ben)
    const [id = ''] = await world.give(ana, await shop.mint('coupon', { name: 'Free bun' }))
    const before = await holdingOf(world, id)
    await ana.call('POST /items/:id/gift', { id, toUserId: ben.id })
    const after = await holdingOf(world, id)
    expect(after).toMatchObject({ ownerId: ben.id, state: 'owned' })
    expect(after.code).not.toBe(before.code)
    expect((await feedOf(ben))[0]).toMatchObject({
      kind: 'gifted',
      handle: ana.handle,
      toHandle: ben.handle,
      payload: { item: { name: 'Free bun' } },
    })
  })

  it('is neither offered nor sent to a stranger, a leaver, a blocker, a suspended member or oneself', async () => {
    const [ana, friend, stranger] = await trio()
    const [leaver, blocker, suspended] = await trio()
    await partyOf(ana, friend, leaver, blocker, suspended)
    await partyOf(stranger)
    await leaver.call('POST /party/leave')
    await block(world, blocker, ana.id)
    await suspend(world, suspended)
    const [id = ''] = await world.give(ana, 'double-xp')
    const { recipients } = await ana.call('GET /items/:id/recipients', { id })
    expect(recipients.map((member) => member.id)).toEqual([friend.id])
    for (const other of [stranger, leaver, blocker, suspended, ana]) {
      expect((await ana.send('POST /items/:id/gift', { id, toUserId: other.id })).body.code).toBe(
        'not-fellow-member',
      )
    }
    expect(await holdingOf(world, id)).toMatchObject({ ownerId: ana.id })
  })

  it('is refused for a listed item, a bound one and a badge that the receiver has', async () => {
    const [ana, ben] = await trio()
    await partyOf(ana, ben)
    const badge = await shop.mint('badge', { transferable: true })
    const [[listed = ''], [bound = ''], [twin = '']] = await Promise.all([
      world.give(ana, 'double-xp'),
      world.give(ana, 'streak-badge-7'),
      world.give(ana, badge),
      world.give(ben, badge),
    ])
    await ana.call('POST /listings', { itemInstanceId: listed, currency: 'gold', price: 5 })
    const attempt = async (id: string) =>
      (await ana.send('POST /items/:id/gift', { id, toUserId: ben.id })).body.code
    expect(await attempt(listed)).toBe('item-listed')
    expect(await attempt(bound)).toBe('not-transferable')
    expect(await attempt(twin)).toBe('already-held')
    expect((await ana.call('GET /items/:id/recipients', { id: twin })).recipients).toMatchObject([
      { alreadyHeld: true },
    ])
  })
})

describe('the feed', () => {
  it('is paged newest first, is for members only, and is kept for 90 days', async () => {
    const [ana, ben, stranger] = await trio()
    await partyOf(ana, ben)
    await checkIn(ana)
    const first = await ben.call('GET /party/feed', { limit: 2 })
    const rest = await ben.call('GET /party/feed', { cursor: first.next })
    expect([...first.items, ...rest.items]).toMatchObject([
      { kind: 'checked-in', userId: ana.id, payload: { merchantName: 'Harbour Roasters', streakDays: 1 } },
      { kind: 'joined-party', userId: ben.id },
      { kind: 'joined-party', userId: ana.id },
    ])
    await ben.call('POST /party/leave')
    const eventId = first.items[0]?.id ?? ''
    for (const outsider of [ben, stranger]) {
      expect(await feedOf(outsider)).toEqual([])
      expect((await outsider.send('POST /party/reactions', { eventId, emoji: '🎉' })).body.code).toBe(
        'not-found',
      )
    }
    await world.advance(60 * DAY_MS)
    await checkIn(ana)
    await world.advance(31 * DAY_MS)
    await sweep(world.server.services)
    expect(await feedOf(ana)).toHaveLength(1)
  })

  it('keeps one reaction for each member, and hides those behind a block', async () => {
    const [ana, ben, cy] = await trio()
    await partyOf(ana, ben, cy)
    const eventId = (await feedOf(ana)).at(-1)?.id ?? ''
    const reactionsFor = async (viewer: Person) => (await feedOf(viewer)).at(-1)?.reactions
    await ben.call('POST /party/reactions', { eventId, emoji: '🎉' })
    await ben.call('POST /party/reactions', { eventId, emoji: '🔥' })
    await block(world, ben, cy.id)
    expect(await reactionsFor(ana)).toEqual([{ userId: ben.id, emoji: '🔥' }])
    expect(await reactionsFor(cy)).toEqual([])
    expect((await feedOf(cy)).map((event) => event.userId)).toEqual([cy.id, ana.id])
    expect((await feedOf(ben)).map((event) => event.userId)).toEqual([ben.id, ana.id])
    await ben.call('POST /party/reactions', { eventId, emoji: null })
    expect(await reactionsFor(ana)).toEqual([])
  })
})

describe('the socket', () => {
  it('carries events and reactions to members, and nothing to anyone else', async () => {
    const [ana, friend, stranger] = await trio()
    const [blocker, blocked, suspended] = await trio()
    const leaver = await world.player()
    const party = await partyOf(ana, friend, blocker, blocked, suspended, leaver)
    const [own, friends, leavers, ...others] = await Promise.all([
      listen(world, ana),
      listen(world, friend),
      listen(world, leaver),
      ...[blocker, blocked, suspended].map((person) => listen(world, person)),
    ])
    for (const member of [own, friends, leavers, ...others]) await member.inRoom(party.id)
    const strangers = await listen(world, stranger)
    strangers.socket.emit('join', `party:${party.id}`)
    await block(world, blocker, ana.id)
    await block(world, ana, blocked.id)
    await suspend(world, suspended)
    await leaver.call('POST /party/leave')
    await expect.poll(() => leavers.served?.rooms.has(`party:${party.id}`)).toBe(false)
    // As if the order to leave the room had yet to reach the leaver's server.
    await leavers.served?.join(`party:${party.id}`)

    await checkIn(ana)
    await friends.hears(1)
    const [event] = await feedOf(friend)
    expect(friends.heard).toEqual([{ name: 'feed:new', ...event }])
    friends.socket.emit('reaction', { eventId: event?.id, emoji: '👏' })
    await own.hears(2)
    expect(own.heard[1]).toEqual({
      name: 'feed:reaction',
      eventId: event?.id,
      userId: friend.id,
      emoji: '👏',
    })
    for (const outsider of [strangers, leavers, ...others]) {
      expect(
        await outsider.socket.emitWithAck('reaction', { eventId: event?.id, emoji: '🔥' }),
      ).not.toBeNull()
      expect(await outsider.drained()).toEqual([])
    }
  })

  it('refuses bad input and a flood, and the feed is unharmed', async () => {
    const [ana, ben] = await trio()
    await partyOf(ana, ben)
    const eventId = (await feedOf(ana))[0]?.id
    const { socket } = await listen(world, ana)
    socket.emit('reaction')
    socket.emit('reaction', 7, 'not a function')
    for (const bad of [
      'text',
      [],
      { eventId: 'x', emoji: '🎉' },
      { eventId, emoji: '<b>' },
      Buffer.from('x'),
    ]) {
      expect(await socket.emitWithAck('reaction', bad)).toMatchObject({ code: 'invalid-input' })
    }
    const flood = Array.from({ length: 200 }, () => socket.emitWithAck('reaction', { eventId, emoji: '🎉' }))
    const refused = (await Promise.all(flood)).filter((refusal) => refusal?.code === 'too-many-requests')
    expect(refused.length).toBeGreaterThanOrEqual(160)
    expect((await feedOf(ben))[0]?.reactions).toEqual([{ userId: ana.id, emoji: '🎉' }])
  })
})
