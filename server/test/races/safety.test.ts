import { expect, test } from 'vitest'
import { holdingOf, partyOf } from '../support/players'
import { useWorld } from '../support/world'

const world = useWorld()

test('an account that is deleted while it sells and receives ends with nothing', async () => {
  for (let round = 0; round < 8; round++) {
    const [leaver, friend] = [await world.player(), await world.player({ gold: 80 })]
    await partyOf(leaver, friend)
    const [forSale = ''] = await world.give(leaver, 'double-xp')
    const [present = ''] = await world.give(friend, 'extra-check-in')
    const listing = await leaver.call('POST /listings', {
      itemInstanceId: forSale,
      currency: 'gold',
      price: 80,
    })

    const [bought, gifted, ...deletions] = await Promise.all([
      friend.send('POST /listings/:id/buy', { id: listing.id }),
      friend.send('POST /items/:id/gift', { id: present, toUserId: leaver.id }),
      leaver.send('DELETE /me'),
      leaver.send('DELETE /me'),
    ])

    expect(deletions.filter(({ status }) => status < 400)).toHaveLength(1)
    expect(Math.max(...[bought, gifted, ...deletions].map(({ status }) => status))).toBeLessThan(500)
    const kept = { ownerId: friend.id, state: 'owned' }
    const voided = { ownerId: leaver.id, state: 'expired' }
    expect(await holdingOf(world, forSale)).toMatchObject(bought.status < 400 ? kept : voided)
    expect(await holdingOf(world, present)).toMatchObject(gifted.status < 400 ? voided : kept)
    expect((await friend.call('GET /me')).gold).toBe(bought.status < 400 ? 0 : 80)
  }
})

test('two users who block and report each other at once both succeed, once each', async () => {
  const [ann, ben] = [await world.player(), await world.player()]
  const reports = [ann, ben, ann, ben, ann, ben].map((from) =>
    from.call('POST /reports', {
      targetKind: 'user',
      targetId: (from === ann ? ben : ann).id,
      category: 'spam',
      block: true,
    }),
  )
  await Promise.all(reports)
  for (const person of [ann, ben]) expect((await person.call('GET /blocks')).items).toHaveLength(1)
})
