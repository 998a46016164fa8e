import fc from 'fast-check'
import { expect, it } from 'vitest'
import { RARITIES } from '../src/rules/items'
import { minRankToBuy, PRICE, splitPrice } from '../src/rules/market'

it('takes a whole fee of at most 5%, and less than one coin short of it', () => {
  fc.assert(
    fc.property(fc.integer(PRICE), (price) => {
      const { fee, net } = splitPrice(price)
      expect(fee + net).toBe(price)
      expect(Number.isInteger(fee)).toBe(true)
      expect(fee * 20).toBeLessThanOrEqual(price)
      expect((fee + 1) * 20).toBeGreaterThan(price)
    }),
    { seed: 5 },
  )
})

it('opens rare items at rank 4, and epic and legendary ones at rank 8', () => {
  expect(RARITIES.map(minRankToBuy)).toEqual([0, 0, 4, 8, 8])
})
