import { DAY_MS } from '@stamp/core/rules/dates'
import { PLAN_TIERS } from '@stamp/core/rules/plans'
import { describe, expect, test } from 'vitest'
import type { Person } from '../src/stand-in/client'
import { block } from './support/players'
import { answerShare, drop, lapse, offerShare, quotaUsed, visit } from './support/shops'
import { useWorld, type Shop } from './support/world'

const world = useWorld()

const claim = (player: Person, id: string) => player.send('POST /airdrops/:id/claim', { id })

async function sees(player: Person, id: string) {
  return (await player.call('GET /airdrops', { limit: 100 })).items.some((airdrop) => airdrop.id === id)
}

async function shopWithCoupon(options?: Parameters<typeof world.shop>[0]) {
  const shop = await world.shop(options)
  return { shop, coupon: await shop.mint('coupon') }
}

describe('an airdrop', () => {
  test('gives one each to the first who claim, including players who joined after it was sent', async () => {
    const { shop, coupon } = await shopWithCoupon()
    const { id } = (await drop(shop, coupon, 2)).body
    const [first, second, late] = [await world.player(), await world.player(), await world.player()]
    expect(await sees(first, id)).toBe(true)
    expect((await claim(first, id)).body.item).toMatchObject({ templateId: coupon })
    expect((await first.call('GET /inventory')).items).toMatchObject([{ templateId: coupon, count: 1 }])
    expect(await sees(first, id)).toBe(false)
    expect((await claim(first, id)).body.code).toBe('airdrop-claimed')
    await claim(second, id)
    expect(await sees(late, id)).toBe(false)
    expect((await claim(late, id)).body.code).toBe('sold-out')
    const { items } = await shop.owner.call('GET /merchants/:id/airdrops', { id: shop.merchantId })
    expect(items).toMatchObject([{ claimed: 2, status: 'ended', audience: 'all' }])
  })

  test('holds its quota for 7 days, and then gives back what nobody claimed', async () => {
    const { shop, coupon } = await shopWithCoupon()
    const { id } = (await drop(shop, coupon, 50)).body
    await world.advance(7 * DAY_MS - 1)
    await claim(await world.player(), id)
    expect(await quotaUsed(shop)).toBe(51)
    await world.advance(1)
    const late = await world.player()
    expect(await sees(late, id)).toBe(false)
    expect((await claim(late, id)).body.code).toBe('airdrop-ended')
    expect(await quotaUsed(shop)).toBe(2)
  })

  test('goes once a day by the shop’s clock, which a change of zone cannot turn back', async () => {
    const { shop, coupon } = await shopWithCoupon({ place: { lat: 35.6812, lng: 139.7671 } })
    await drop(shop, coupon, 1)
    await world.setClock('2027-03-10T14:59:59Z')
    const nextSendAt = '2027-03-10T15:00:00.000Z'
    expect((await drop(shop, coupon, 1)).body).toMatchObject({ code: 'airdrop-sent-today', nextSendAt })
    await world.setClock(nextSendAt)
    expect((await drop(shop, coupon, 1)).status).toBe(200)
    const { owner, merchantId: id, branchId } = shop
    await owner.call('PATCH /merchants/:id/branches/:branchId', {
      id,
      branchId,
      timeZone: 'Pacific/Honolulu',
    })
    expect((await drop(shop, coupon, 1)).body.code).toBe('airdrop-sent-today')
  })

  test.each(PLAN_TIERS)('can use the whole quota of the %s plan, and not one more', async (planTier) => {
    const quota = { free: 200, basic: 2000, pro: 20_000 }[planTier]
    const { shop, coupon } = await shopWithCoupon({ planTier })
    expect((await drop(shop, coupon, quota)).body).toMatchObject({ code: 'quota-spent', left: quota - 1 })
    expect((await drop(shop, coupon, quota - 1)).status).toBe(200)
    expect(await quotaUsed(shop)).toBe(quota)
  })

  test('stays open after a lapse, while the next one meets the free quota', async () => {
    const { shop, coupon } = await shopWithCoupon()
    const { id } = (await drop(shop, coupon, 500)).body
    await world.advance(DAY_MS)
    await lapse(world, shop)
    expect((await claim(await world.player(), id)).status).toBe(200)
    expect((await drop(shop, coupon, 1)).body.code).toBe('quota-spent')
  })

  test('of a limited item sets its supply aside, and is not charged twice', async () => {
    const shop = await world.shop()
    const pin = await shop.mint('collectible', { supply: 5 })
    const { id } = (await drop(shop, pin, 3)).body
    await world.advance(DAY_MS)
    expect((await drop(shop, pin, 3)).body).toMatchObject({ code: 'airdrop-over-supply', left: 2 })
    await world.give(await world.player(), pin, 2)
    expect((await claim(await world.player(), id)).body.item).toMatchObject({ serial: 3 })
    expect(await quotaUsed(shop)).toBe(5)
  })

  test('is never of stamps or of another shop’s item, and a refusal does not use up the day', async () => {
    const { shop, coupon } = await shopWithCoupon()
    expect((await drop(shop, await shop.mint('stamp'), 1)).body.code).toBe('airdrop-of-stamps')
    expect((await drop(shop, (await shopWithCoupon()).coupon, 1)).status).toBe(404)
    expect((await drop(shop, coupon, 0)).body.code).toBe('invalid-input')
    expect((await drop(shop, coupon, 1)).status).toBe(200)
  })

  test('passes over its owner, a player who blocked the shop, and one who holds the badge', async () => {
    const shop = await world.shop()
    const badge = await shop.mint('badge')
    const { id } = (await drop(shop, badge, 5)).body
    const [blocker, holder] = [await world.player(), await world.player()]
    await blocker.call('POST /blocks', { userId: shop.owner.id })
    await world.give(holder, badge)
    const people = [shop.owner, blocker, holder]
    expect(await Promise.all(people.map((person) => sees(person, id)))).toEqual([false, false, false])
    const replies = await Promise.all(people.map((person) => claim(person, id)))
    expect(replies.map((reply) => reply.body.code)).toEqual(['not-found', 'not-found', 'already-held'])
  })

  test('ends when its item expires or is retired', async () => {
    const shop = await world.shop()
    const templateId = await shop.mint('coupon', { expiresAt: '2027-03-11' })
    const { id, endsAt } = (await drop(shop, templateId, 5)).body
    expect(endsAt).toBe('2027-03-12T00:00:00.000Z')
    await shop.owner.call('POST /merchants/:id/templates/:templateId/retire', {
      id: shop.merchantId,
      templateId,
    })
    expect((await claim(await world.player(), id)).body.code).toBe('airdrop-ended')
    const { items } = await shop.owner.call('GET /merchants/:id/airdrops', { id: shop.merchantId })
    expect(items).toMatchObject([{ status: 'ended' }])
    expect(await quotaUsed(shop)).toBe(1)
  })

  test('lists are paged without a gap or a repeat', async () => {
    await world.advance(50 * DAY_MS)
    const { shop, coupon } = await shopWithCoupon()
    const sent: string[] = []
    for (let day = 0; day < 3; day += 1) {
      sent.unshift((await drop(shop, coupon, 1)).body.id)
      await world.advance(DAY_MS)
    }
    const player = await world.player()
    for (const page of [
      (cursor?: string) => player.call('GET /airdrops', { limit: 2, cursor }),
      (cursor?: string) =>
        shop.owner.call('GET /merchants/:id/airdrops', { id: shop.merchantId, limit: 2, cursor }),
    ]) {
      const first = await page()
      expect([...first.items, ...(await page(first.next)).items].map((airdrop) => airdrop.id)).toEqual(sent)
    }
  })
})

describe('item sharing', () => {
  async function requestsOf({ owner, merchantId }: Shop) {
    return (await owner.call('GET /merchants/:id/share-requests', { id: merchantId })).items
  }

  test.each([
    ['recent', [true, false, false]],
    ['ever', [true, true, false]],
  ] as const)(
    'reaches the partner’s visitors (%s), and only once the partner accepts',
    async (partnerVisitors, reached) => {
      const [{ shop, coupon }, partner] = [await shopWithCoupon(), await world.shop()]
      const [recent, former, stranger] = [await world.player(), await world.player(), await world.player()]
      await visit(former, partner)
      await world.advance(30 * DAY_MS + 1)
      await visit(recent, partner)
      await visit(stranger, shop)
      const { id } = (await offerShare(shop, partner, coupon, { partnerVisitors })).body
      expect((await claim(recent, id)).status).toBe(404)
      expect(await quotaUsed(shop)).toBe(1)
      expect(await requestsOf(partner)).toMatchObject([{ id, status: 'proposed', audience: 'cross-promo' }])

      expect((await answerShare(partner, id, 'accept')).body.status).toBe('open')
      expect([await quotaUsed(shop), await quotaUsed(partner)]).toEqual([6, 0])
      const people = [recent, former, stranger]
      expect(await Promise.all(people.map((person) => sees(person, id)))).toEqual(reached)
      const replies = await Promise.all(people.map((person) => claim(person, id)))
      expect(replies.map((reply) => reply.status === 200)).toEqual(reached)
      expect((await drop(shop, coupon, 1)).body.code).toBe('airdrop-sent-today')
    },
  )

  test('waits while the sender has used its day or lacks the quota, and tells the partner no figures', async () => {
    const [{ shop, coupon }, partner] = [await shopWithCoupon({ planTier: 'free' }), await world.shop()]
    const { id } = (await offerShare(shop, partner, coupon, { quantity: 100 })).body
    await drop(shop, coupon, 50)
    expect((await answerShare(partner, id, 'accept')).body.code).toBe('share-sender-busy')
    await world.advance(DAY_MS)
    await shop.mint('collectible', { supply: 100 })
    const short = await answerShare(partner, id, 'accept')
    expect(short.body).toEqual({ code: 'share-sender-short', message: expect.not.stringMatching(/\d/) })
    await world.api.call('POST /stand-in/merchants/:id', { id: shop.merchantId, planTier: 'basic' })
    expect((await answerShare(partner, id, 'accept')).status).toBe(200)
  })

  test('ends when declined, withdrawn or left unanswered, and then another can be made', async () => {
    const [{ shop, coupon }, partner] = [await shopWithCoupon(), await world.shop()]
    const endings = [
      (airdropId: string) => answerShare(partner, airdropId, 'decline'),
      (airdropId: string) =>
        shop.owner.call('POST /merchants/:id/shares/:airdropId/withdraw', { id: shop.merchantId, airdropId }),
      () => world.advance(7 * DAY_MS),
    ]
    for (const end of endings) {
      const { id } = (await offerShare(shop, partner, coupon)).body
      expect((await offerShare(shop, partner, coupon)).body.code).toBe('share-waiting')
      await end(id)
      expect((await answerShare(partner, id, 'accept')).body.code).toBe('share-closed')
      expect(await requestsOf(partner)).toEqual([])
    }
    const query = { id: shop.merchantId, audience: 'cross-promo' } as const
    const { items } = await shop.owner.call('GET /merchants/:id/airdrops', query)
    expect(items.map((share) => share.status)).toEqual(['unanswered', 'withdrawn', 'declined'])
  })

  test('is answered by the partner alone, and never offered to oneself or across a block', async () => {
    const [{ shop, coupon }, partner, other] = [
      await shopWithCoupon(),
      await world.shop(),
      await world.shop(),
    ]
    const { id } = (await offerShare(shop, partner, coupon)).body
    expect((await answerShare(shop, id, 'accept')).status).toBe(404)
    expect((await answerShare(other, id, 'decline')).status).toBe(404)
    expect((await offerShare(shop, shop, coupon)).body.code).toBe('share-with-self')
    await other.owner.call('POST /blocks', { userId: shop.owner.id })
    expect((await offerShare(shop, other, coupon)).status).toBe(404)
  })

  test('finds a partner by the start of its words, whatever the case, accents or punctuation', async () => {
    const { owner, merchantId: id } = await world.shop({ name: 'Café Mine' })
    const partner = await world.shop({ name: 'Old name', city: 'Porto' })
    await partner.owner.call('PATCH /merchants/:id', { id: partner.merchantId, name: 'Zoë’s Café & Bar' })
    const found = async (search: string) =>
      (await owner.call('GET /merchants/:id/partners', { id, search })).items
    for (const search of ['CAFE', "bar zoe's", 'zoes & caf', "café ':* | ! \\"]) {
      expect(await found(search)).toMatchObject([{ id: partner.merchantId, city: 'Porto' }])
    }
    for (const search of ['old', 'cafe pub', '%']) expect(await found(search)).toEqual([])
  })
})

test('retiring the item of an unanswered share leaves the shop free to offer another', async () => {
  const [{ shop, coupon }, partner] = [await shopWithCoupon(), await world.shop()]
  await offerShare(shop, partner, coupon)
  await shop.owner.call('POST /merchants/:id/templates/:templateId/retire', {
    id: shop.merchantId,
    templateId: coupon,
  })
  expect((await offerShare(shop, partner, await shop.mint('coupon'))).status).toBe(200)
})

test('a shared item does not name its partner to a player who has blocked that shop', async () => {
  const [{ shop, coupon }, partner, player] = [
    await shopWithCoupon(),
    await world.shop(),
    await world.player(),
  ]
  await visit(player, partner)
  const { id } = (await offerShare(shop, partner, coupon)).body
  await answerShare(partner, id, 'accept')
  expect(await sees(player, id)).toBe(true)
  await block(world, player, partner.merchantId)
  expect(await sees(player, id)).toBe(false)
})

test('stock that was released and given out stays sold out when the clock steps back', async () => {
  const shop = await world.shop()
  const templateId = await shop.mint('collectible', { supply: 2, onOffer: true })
  await drop(shop, templateId, 2)
  await world.advance(8 * DAY_MS)
  const player = await world.player()
  await world.give(player, templateId, 2)
  await world.advance(-8 * DAY_MS)
  const { items } = await player.call('GET /merchants/:id/offers', { id: shop.merchantId })
  expect(items).toMatchObject([{ left: 0, status: 'sold-out' }])
})
