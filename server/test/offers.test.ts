import { expect, test } from 'vitest'
import { checkInAt, shopWithCard } from './support/holdings'
import { block, partyOf } from './support/players'
import { useWorld } from './support/world'

const world = useWorld()

const claim = async (player, id: string) =>
  (await player.send('POST /offers/:id/claim', { id })).body.code ?? 'ok'

test('an offer is free once per player after a check-in there, even if they give it away', async () => {
  const [shop, player, mate] = await Promise.all([shopWithCard(world), world.player(), world.player()])
  const offer = await shop.mint('coupon', { onOffer: true })
  const pass = await shop.mint('gacha', {
    stampCost: 1,
    gachaPool: [{ templateId: shop.reward, weight: 1 }],
  })
  const statuses = async () =>
    (await player.call('GET /merchants/:id/offers', { id: shop.merchantId })).items.map(
      ({ status }) => status,
    )
  expect(await statuses()).toEqual(['needs-check-in', 'needs-check-in'])
  expect(await claim(player, offer)).toBe('offer-needs-check-in')
  await checkInAt(shop, player)
  expect([await claim(player, offer), await claim(player, pass), await claim(player, shop.reward)]).toEqual([
    'ok',
    'ok',
    'offer-ended',
  ])

  await partyOf(player, mate)
  const [coupon] = (await player.call('GET /inventory', { type: 'coupon' })).items
  await player.call('POST /items/:id/gift', { id: coupon.id, toUserId: mate.id })
  expect(await claim(player, offer)).toBe('offer-claimed')
  expect(await statuses()).toEqual(['claimed', 'claimed'])
})

test('a spent quota pauses offers without naming the plan, and a blocked shop offers nothing', async () => {
  const [shop, player] = await Promise.all([world.shop({ planTier: 'free' }), world.player()])
  const offer = await shop.mint('coupon', { onOffer: true })
  await shop.mint('collectible', { supply: 199 })
  await checkInAt(shop, player)
  expect(await claim(player, offer)).toBe('offer-paused')
  await block(world, player, shop.merchantId)
  expect(await claim(player, offer)).toBe('not-found')
})
