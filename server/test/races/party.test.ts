import { expect, it, onTestFinished } from 'vitest'
import { openPostgres } from '../../src/db/postgres'
import { upgraded } from '../../src/open-database'
import { newPostgresUrl } from '../support/databases'
import { listen } from '../support/party-socket'
import { partyOf } from '../support/players'
import { outcomes, useWorld, World } from '../support/world'

const world = useWorld()
const crowd = (size: number) => Promise.all(Array.from({ length: size }, () => world.player()))

it('admits nine of fourteen who join at once', async () => {
  const owner = await world.player()
  const { inviteCode } = await partyOf(owner)
  const results = await outcomes(
    (await crowd(14)).map((person) => person.send('POST /parties/join', { inviteCode })),
  )
  expect(results).toEqual([...Array(9).fill('ok'), ...Array(5).fill('party-full')])
  expect((await owner.call('GET /party')).party?.memberIds).toHaveLength(10)
})

it('puts a player who tries several parties at once in one', async () => {
  const parties = await Promise.all((await crowd(4)).map((owner) => partyOf(owner)))
  const joiner = await world.player()
  const results = await outcomes(
    parties.map(({ inviteCode }) => joiner.send('POST /parties/join', { inviteCode })),
  )
  expect(results).toEqual([...Array(3).fill('already-in-party'), 'ok'])
})

it('leaves the party to whoever stays when the rest leave at once', async () => {
  const [owner, stayer, leavers] = [await world.player(), await world.player(), await crowd(5)]
  await partyOf(owner, ...leavers, stayer)
  await Promise.all([owner, ...leavers].map((person) => person.call('POST /party/leave')))
  expect((await stayer.call('GET /party')).party).toMatchObject({ ownerId: stayer.id, placesTaken: 1 })
})

it('gives a player one of two like badges gifted at once', async () => {
  const badge = await (await world.shop()).mint('badge', { transferable: true, validDays: 30 })
  const [receiver, givers] = [await world.player(), await crowd(2)]
  await partyOf(receiver, ...givers)
  const ids = await Promise.all(givers.map(async (giver) => (await world.give(giver, badge))[0] ?? ''))
  const gifts = givers.map((giver, index) =>
    giver.send('POST /items/:id/gift', { id: ids[index] ?? '', toUserId: receiver.id }),
  )
  expect(await outcomes(gifts)).toEqual(['already-held', 'ok'])
})

it('carries the feed between two servers, and stops at once for a member who left', async () => {
  const url = await newPostgresUrl()
  const startServer = async () => {
    const server = await new World().start({ db: await upgraded(openPostgres(url, () => undefined)) })
    onTestFinished(() => server.server.close())
    return server
  }
  const [here, there] = [await startServer(), await startServer()]
  const [ana, ben, leaver] = [await here.player(), await here.player(), await here.player()]
  const party = await partyOf(ana, leaver)
  const [bens, leavers] = [await listen(there, ben), await listen(there, leaver)]
  await leavers.inRoom(party.id)
  await ben.call('POST /parties/join', { inviteCode: party.inviteCode })
  await bens.inRoom(party.id)
  const joining = expect.objectContaining({ kind: 'joined-party', handle: ben.handle })
  await expect.poll(() => leavers.heard).toContainEqual(joining)

  await leaver.call('POST /party/leave')
  const [id = ''] = await here.give(ana, 'double-xp')
  await ana.call('POST /items/:id/gift', { id, toUserId: ben.id })
  const gift = expect.objectContaining({ name: 'feed:new', kind: 'gifted', handle: ana.handle })
  await expect.poll(() => bens.heard).toContainEqual(gift)
  expect(await leavers.drained()).not.toContainEqual(gift)
})
