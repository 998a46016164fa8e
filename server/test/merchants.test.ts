import { expect, test } from 'vitest'
import { useWorld } from './support/world'
const world = useWorld()
test('an owner opens a shop with a branch', async () => {
  const { owner, merchantId } = await world.shop()
  expect(await owner.call('GET /merchants/:id', { id: merchantId })).toMatchObject({
    planTier: 'pro',
    branches: [{ timeZone: 'Europe/Lisbon' }],
  })
})
