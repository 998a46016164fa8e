import { DAY_MS } from '@stamp/core/rules/dates'
import type { ProductId } from '@stamp/core/rules/products'
import { describe, expect, it } from 'vitest'
import { sql } from '../src/db/sql'
import type { StoreTransaction } from '../src/ports/receipts'
import type { Person } from '../src/stand-in/client'
import { useWorld, type Shop } from './support/world'

const goldOf = async (person: Person) => (await person.call('GET /me')).gold
const planOf = ({ owner, merchantId }: Shop) =>
  owner.call('GET /merchants/:id/subscription', { id: merchantId })

describe('with the fake store', () => {
  const world = useWorld()
  const pay = async (productId: ProductId) => ({
    productId,
    ...(await world.api.call('POST /stand-in/receipts', { productId })),
  })
  const refund = ({ receipt }: { receipt: string }) => world.api.call('POST /stand-in/refunds', { receipt })
  async function purchase(buyer: Person, productId: ProductId) {
    const paid = await pay(productId)
    expect(await buyer.call('POST /purchases/verify', paid)).toMatchObject({ state: 'granted', isNew: true })
    return paid
  }

  it.each([100, 350, 600, 1300, 3000] as const)(
    'grants the %i gold pack once, to one account',
    async (gold) => {
      const [buyer, other] = [await world.player(), await world.player()]
      const paid = await purchase(buyer, `gold-${gold}`)
      expect(await buyer.call('POST /purchases/verify', paid)).toMatchObject({
        state: 'granted',
        isNew: false,
      })
      expect((await other.send('POST /purchases/verify', paid)).body.code).toBe('receipt-used')
      expect([await goldOf(buyer), await goldOf(other)]).toEqual([gold, 0])
    },
  )

  it('refuses a receipt that is made up, altered or for a cheaper product', async () => {
    const buyer = await world.player()
    const { receipt } = await pay('gold-100')
    for (const bad of ['made-up', 'fake..', receipt.replace('.ey', '.ez'), receipt]) {
      const { body } = await buyer.send('POST /purchases/verify', { productId: 'gold-3000', receipt: bad })
      expect(body.code).toBe('receipt-invalid')
    }
    expect(await goldOf(buyer)).toBe(0)
  })

  it('claws a refund back once, below zero, and still sells gold', async () => {
    const buyer = await world.player()
    const paid = await purchase(buyer, 'gold-350')
    await world.api.call('POST /stand-in/users/:id', { id: buyer.id, gold: 50 })
    await refund(paid)
    await refund(paid)
    expect(await buyer.call('POST /purchases/verify', paid)).toMatchObject({ state: 'refunded' })
    expect(await goldOf(buyer)).toBe(-300)
    await purchase(buyer, 'gold-600')
    expect(await goldOf(buyer)).toBe(300)
  })

  it('grants nothing for a receipt that was refunded before it was sent', async () => {
    const buyer = await world.player()
    const paid = await pay('gold-100')
    await refund(paid)
    expect(await buyer.call('POST /purchases/verify', paid)).toMatchObject({ state: 'refunded' })
    expect(await goldOf(buyer)).toBe(0)
  })

  it("takes a deleted account's refund, and lets no other account use its receipt", async () => {
    const buyer = await world.player()
    const paid = await purchase(buyer, 'gold-100')
    await buyer.call('DELETE /me')
    expect((await (await world.player()).send('POST /purchases/verify', paid)).body.code).toBe('receipt-used')
    await refund(paid)
    expect(await world.db.row(sql`SELECT state FROM purchases WHERE user_id = ${buyer.id}`)).toEqual({
      state: 'refunded',
    })
  })

  it("keeps a plan's receipt good until its buyer has a shop", async () => {
    const buyer = await world.player()
    const paid = await pay('plan-pro')
    expect((await buyer.send('POST /purchases/verify', paid)).body.code).toBe('purchase-needs-shop')
    await buyer.call('POST /merchants', { name: 'Late Starter' })
    expect(await buyer.call('POST /purchases/verify', paid)).toMatchObject({ state: 'granted' })
  })

  it('renews a plan, lets it lapse, and keeps the packs', async () => {
    const shop = await world.shop({ planTier: 'free' })
    const { receipt } = await purchase(shop.owner, 'plan-basic')
    await purchase(shop.owner, 'quota-500')
    await purchase(shop.owner, 'quota-2500')
    await refund(await purchase(shop.owner, 'quota-10000'))
    expect(await planOf(shop)).toMatchObject({
      planTier: 'basic',
      planExpiresAt: '2027-04-09T12:00:00.000Z',
      mintQuotaTotal: 5000,
    })
    await world.api.call('POST /stand-in/renewals', { receipt })
    await world.advance(60 * DAY_MS - 1)
    await shop.mint('badge', { rarity: 'rare' })
    await world.advance(1)
    expect(await planOf(shop)).toMatchObject({ planTier: 'free', mintQuotaTotal: 3200, mintedCount: 1 })
    await expect(shop.mint('badge', { rarity: 'rare' })).rejects.toThrow('Upgrade plan')
  })

  it('upgrades at once, and a refund falls back to what is still paid for', async () => {
    const shop = await world.shop({ planTier: 'free' })
    const basic = await purchase(shop.owner, 'plan-basic')
    const pro = await purchase(shop.owner, 'plan-pro')
    expect(await planOf(shop)).toMatchObject({ planTier: 'pro', mintQuotaTotal: 20_000 })
    await refund(pro)
    expect(await planOf(shop)).toMatchObject({ planTier: 'basic' })
    await refund(basic)
    expect(await planOf(shop)).toMatchObject({ planTier: 'free', planExpiresAt: null })
  })

  it('moves down to Basic only when the paid time on Pro is over', async () => {
    const shop = await world.shop({ planTier: 'free' })
    await purchase(shop.owner, 'plan-pro')
    await world.advance(29 * DAY_MS)
    await purchase(shop.owner, 'plan-basic')
    expect(await planOf(shop)).toMatchObject({ planTier: 'pro' })
    await world.advance(DAY_MS)
    expect(await planOf(shop)).toMatchObject({ planTier: 'basic', planExpiresAt: '2027-05-08T12:00:00.000Z' })
    await world.advance(29 * DAY_MS)
    expect(await planOf(shop)).toMatchObject({ planTier: 'free' })
  })
})

describe("with an operator's verifier", () => {
  // Its receipts and notices are plain JSON, so each test says what the store answers.
  const world = useWorld({
    ports: {
      receipts: {
        verify: async (receipt) => JSON.parse(receipt),
        readNotice: async ({ headers, body }) =>
          headers['x-signature'] === 'good' ? JSON.parse(String(body)) : null,
      },
    },
  })
  const verify = (buyer: Person, told: StoreTransaction) =>
    buyer.send('POST /purchases/verify', { productId: told.productId, receipt: JSON.stringify(told) })
  const notify = async (told: StoreTransaction, signature = 'good') => {
    const request = { method: 'POST', headers: { 'x-signature': signature }, body: JSON.stringify([told]) }
    return (await fetch(`${world.url}/purchases/notices`, request)).status
  }

  it('grants a pending payment when the store says that it went through, and ignores stale news', async () => {
    const buyer = await world.player()
    const pending = { storeTransactionId: 'slow-1', productId: 'gold-100', state: 'pending' } as const
    expect((await verify(buyer, pending)).body.state).toBe('pending')
    expect(await notify({ ...pending, state: 'paid' }, 'forged')).toBe(403)
    expect(await goldOf(buyer)).toBe(0)
    expect(await notify({ ...pending, state: 'paid' })).toBe(200)
    await notify(pending)
    expect(await goldOf(buyer)).toBe(100)
    await notify({ ...pending, state: 'refunded' })
    await notify({ ...pending, state: 'paid' })
    expect(await goldOf(buyer)).toBe(0)
  })

  it('keeps a subscription with its first account, and follows a lengthened period', async () => {
    const [shop, rival] = [await world.shop({ planTier: 'free' }), await world.shop({ planTier: 'free' })]
    const first = {
      storeTransactionId: 's-1',
      subscriptionId: 's',
      productId: 'plan-pro',
      state: 'paid',
    } as const
    await verify(shop.owner, { ...first, expiresAt: '2027-04-01T00:00:00Z' })
    const second = { ...first, storeTransactionId: 's-2', expiresAt: '2027-05-01T00:00:00Z' }
    expect((await verify(rival.owner, second)).body.code).toBe('receipt-used')
    await notify({ ...first, expiresAt: '2027-04-17T02:00:00+02:00' })
    await notify({ ...first, expiresAt: '2027-04-01T00:00:00Z' })
    expect(await planOf(shop)).toMatchObject({ planTier: 'pro', planExpiresAt: '2027-04-17T00:00:00.000Z' })
  })

  it('asks for another try when the verifier throws or breaks its contract', async () => {
    world.server.services.log.level = 'silent'
    const buyer = await world.player()
    const endless = { storeTransactionId: 'x', productId: 'plan-pro', state: 'paid' }
    for (const receipt of ['not JSON', JSON.stringify(endless)]) {
      const reply = await buyer.send('POST /purchases/verify', { productId: 'plan-pro', receipt })
      expect(reply).toMatchObject({ status: 503, body: { code: 'store-unreachable' } })
    }
  })
})
