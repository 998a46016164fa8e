import { expect, test } from 'vitest'
import { outcomes, useWorld } from '../support/world'

const world = useWorld()

test('simultaneous mints stop exactly at the quota', async () => {
  const { owner, merchantId: id } = await world.shop({ planTier: 'free' })
  const mints = Array.from({ length: 8 }, () =>
    owner.send('POST /merchants/:id/templates', {
      id,
      type: 'collectible',
      name: 'Pin',
      rarity: 'common',
      supply: 50,
    }),
  )
  expect(await outcomes(mints)).toEqual([
    ...Array<string>(4).fill('ok'),
    ...Array<string>(4).fill('quota-spent'),
  ])
  expect((await owner.call('GET /merchants/:id/mint-allowance', { id })).quotaLeft).toBe(0)
})

test('three first cards at once share one stamp', async () => {
  const { owner, merchantId: id } = await world.shop()
  const card = { id, stampsRequired: 5, stampName: 'Stamp', newReward: { name: 'Tart' } }
  await Promise.all([1, 2, 3].map(() => owner.call('POST /merchants/:id/stamp-cards', card)))
  expect((await owner.call('GET /merchants/:id/templates', { id, type: 'stamp' })).items).toHaveLength(1)
})

test('cutting a supply while its first units are issued does one or the other', async () => {
  const { owner, merchantId: id, mint } = await world.shop()
  const player = await world.player()
  for (let round = 0; round < 10; round += 1) {
    const templateId = await mint('collectible', { supply: 5 })
    const cut = () => owner.call('PATCH /merchants/:id/templates/:templateId', { id, templateId, supply: 2 })
    const issue = async () => {
      // An HTTP call first, so that the two reach the database at about the same time.
      if (round % 2 === 0) await world.api.call('GET /health')
      return world.give(player, templateId, 4)
    }
    const results = await Promise.allSettled([cut(), issue()])
    const refused = results.flatMap((result) => (result.status === 'rejected' ? [String(result.reason)] : []))
    expect(refused).toEqual([expect.stringMatching(/terms-fixed|None of these are left/)])
  }
})
