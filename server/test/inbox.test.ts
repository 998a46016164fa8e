import type { PushMessage } from '@stamp/core/contract/inbox'
import { expect, test } from 'vitest'
import type { Person } from '../src/stand-in/client'
import { partyOf } from './support/players'
import { useWorld } from './support/world'

const pushed: [string, PushMessage][] = []
const world = useWorld({ ports: { push: async (userId, message) => void pushed.push([userId, message]) } })

async function gift(from: Person, to: Person) {
  const [id = ''] = await world.give(from, 'double-xp')
  await from.call('POST /items/:id/gift', { id, toUserId: to.id })
}

async function sale(seller: Person, buyer: Person) {
  const [itemInstanceId = ''] = await world.give(seller, 'streak-box')
  await world.api.call('POST /stand-in/users/:id', { id: buyer.id, xp: 1500, gold: 80 })
  const { id } = await seller.call('POST /listings', { itemInstanceId, currency: 'gold', price: 80 })
  await buyer.call('POST /listings/:id/buy', { id })
}

async function pair() {
  const people = [await world.player(), await world.player()] as const
  await partyOf(...people)
  pushed.length = 0
  return people
}

test('a gift and a sale are filed and pushed, for the receiver and the seller only', async () => {
  const [ann, ben] = await pair()
  await gift(ben, ann)
  await sale(ann, ben)
  const notices = [
    { kind: 'gift', fromHandle: ben.handle, item: { platformKey: 'double-xp' } },
    { kind: 'sale', currency: 'gold', net: 76, item: { name: 'Streak box' } },
  ]
  expect((await ann.call('GET /inbox')).items.reverse()).toMatchObject(notices)
  expect(pushed).toMatchObject(notices.map((notice) => [ann.id, notice]))
  expect((await ben.call('GET /inbox')).items).toEqual([])
})

test('reading marks only what was seen, and a blocked user’s gifts are hidden', async () => {
  const [ann, ben] = await pair()
  await gift(ben, ann)
  const [seen] = (await ann.call('GET /inbox')).items
  await gift(ben, ann)
  await ann.call('POST /inbox/read', { upToId: seen?.id ?? '' })
  const first = await ann.call('GET /inbox', { limit: 1 })
  const second = await ann.call('GET /inbox', { cursor: first.next })
  expect([...first.items, ...second.items].map(({ unread }) => unread)).toEqual([true, false])
  expect(await ann.call('GET /inbox/summary')).toEqual({ hasUnread: true })

  await ann.call('POST /blocks', { userId: ben.id })
  expect((await ann.call('GET /inbox')).items).toEqual([])
  expect(await ann.call('GET /inbox/summary')).toEqual({ hasUnread: false })
})

test('a push that is switched off is not sent, but its notice is still filed', async () => {
  const [ann, ben] = await pair()
  expect(await ann.call('PATCH /me/notifications', { gift: false })).toEqual({ gift: false, sale: true })
  await gift(ben, ann)
  await sale(ann, ben)
  expect(pushed.map(([, { kind }]) => kind)).toEqual(['sale'])
  expect((await ann.call('GET /inbox')).items).toHaveLength(2)
})
