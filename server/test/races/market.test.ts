import { beforeAll, expect, it } from 'vitest'
import { holdingOf, partyOf } from '../support/players'
import { outcomes, useWorld } from '../support/world'

const ROUNDS = 8
const world = useWorld()
let coupon: string

beforeAll(async () => {
  coupon = await (await world.shop()).mint('coupon')
})

async function offer(price = 80) {
  const seller = await world.player()
  const [itemInstanceId = ''] = await world.give(seller, coupon)
  const { id } = await seller.call('POST /listings', { itemInstanceId, currency: 'gold', price })
  return { seller, itemInstanceId, id }
}

it('sells a listing to one of six buyers', async () => {
  const { seller, id } = await offer()
  const buyers = await Promise.all(Array.from({ length: 6 }, () => world.player({ gold: 100 })))
  const results = await outcomes(buyers.map((buyer) => buyer.send('POST /listings/:id/buy', { id })))
  expect(results).toEqual([...Array(5).fill('listing-sold'), 'ok'])
  const balances = await Promise.all(
    [seller, ...buyers].map(async (person) => (await person.call('GET /me')).gold),
  )
  expect(balances.sort((a, b) => a - b)).toEqual([20, 76, 100, 100, 100, 100, 100])
})

it('lets one balance pay for only what it covers', async () => {
  const offers = await Promise.all([offer(), offer(), offer(), offer()])
  const buyer = await world.player({ gold: 170 })
  const results = await outcomes(offers.map(({ id }) => buyer.send('POST /listings/:id/buy', { id })))
  expect(results).toEqual(['not-enough-gold', 'not-enough-gold', 'ok', 'ok'])
  expect(await buyer.call('GET /me')).toMatchObject({ gold: 10 })
})

it('ends sold or cancelled when the seller cancels while a buyer pays', async () => {
  for (let round = 0; round < ROUNDS; round += 1) {
    const { seller, itemInstanceId, id } = await offer()
    const buyer = await world.player({ gold: 100 })
    const buying = buyer.send('POST /listings/:id/buy', { id })
    // A varying head start lets each side win.
    for (let wait = 0; wait < round % 3; wait += 1) await world.api.call('GET /health')
    const results = await outcomes([buying, seller.send('POST /listings/:id/cancel', { id })])
    const sold = (await buying).status === 200
    expect(results).toEqual([sold ? 'listing-sold' : 'listing-closed', 'ok'])
    expect(await holdingOf(world, itemInstanceId)).toMatchObject({
      ownerId: (sold ? buyer : seller).id,
      state: 'owned',
    })
    expect(await seller.call('GET /me')).toMatchObject({ gold: sold ? 76 : 0 })
    expect(await buyer.call('GET /me')).toMatchObject({ gold: sold ? 20 : 100 })
  }
})

it('lets two players buy from each other at once', async () => {
  const [one, other] = await Promise.all([offer(20), offer(20)])
  for (const { seller } of [one, other])
    await world.api.call('POST /stand-in/users/:id', { id: seller.id, gold: 20 })
  const buys = [
    one.seller.send('POST /listings/:id/buy', { id: other.id }),
    other.seller.send('POST /listings/:id/buy', { id: one.id }),
  ]
  expect(await outcomes(buys)).toEqual(['ok', 'ok'])
  expect(await one.seller.call('GET /me')).toMatchObject({ gold: 19 })
})

it('lets only one of listing twice, gifting twice and using win an item', async () => {
  for (let round = 0; round < ROUNDS; round += 1) {
    const [owner, ben, cy] = await Promise.all([world.player(), world.player(), world.player()])
    await partyOf(owner, ben, cy)
    const [id = ''] = await world.give(owner, 'streak-freeze')
    const actions = [
      () => owner.send('POST /listings', { itemInstanceId: id, currency: 'gold', price: 5 }),
      () => owner.send('POST /items/:id/gift', { id, toUserId: ben.id }),
      () => owner.send('POST /items/:id/use', { id }),
      () => owner.send('POST /listings', { itemInstanceId: id, currency: 'silver', price: 6 }),
      () => owner.send('POST /items/:id/gift', { id, toUserId: cy.id }),
    ]
    const inTurn = [...actions.splice(round % actions.length), ...actions]
    const results = await outcomes(inTurn.map((action) => action()))
    expect(results.join()).toMatch(/^((item-listed|item-not-found|already-used),){4}ok$/)
  }
})
