import { expect, it } from 'vitest'
import { outcomes, useWorld } from '../support/world'

const world = useWorld()

it('grants one receipt once when three accounts each send it three times', async () => {
  const buyers = await Promise.all([world.player(), world.player(), world.player()])
  const productId = 'gold-350'
  const { receipt } = await world.api.call('POST /stand-in/receipts', { productId })
  const sent = [...buyers, ...buyers, ...buyers].map((buyer) =>
    buyer.send('POST /purchases/verify', { productId, receipt }),
  )
  expect(await outcomes(sent)).toEqual([...Array(3).fill('ok'), ...Array(6).fill('receipt-used')])
  const balances = await Promise.all(buyers.map(async (buyer) => (await buyer.call('GET /me')).gold))
  expect(balances.sort()).toEqual([0, 0, 350])
})

it.each(['gold-600', 'quota-500', 'plan-pro'] as const)(
  'ends with nothing when %s is verified and refunded at once',
  async (productId) => {
    const { owner, merchantId } = await world.shop({ planTier: 'free' })
    for (let round = 0; round < 6; round += 1) {
      const { receipt } = await world.api.call('POST /stand-in/receipts', { productId })
      const verify = () => owner.call('POST /purchases/verify', { productId, receipt })
      const refund = () => world.api.call('POST /stand-in/refunds', { receipt })
      if (round % 2 === 1) await verify()
      await Promise.all([verify(), refund(), verify(), refund()])
    }
    expect(await owner.call('GET /me')).toMatchObject({ gold: 0 })
    const plan = await owner.call('GET /merchants/:id/subscription', { id: merchantId })
    expect(plan).toMatchObject({ planTier: 'free', mintQuotaTotal: 200 })
  },
)
