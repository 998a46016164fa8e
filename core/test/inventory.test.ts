import { expect, test } from 'vitest'
import { leadingCard, matchesSearch } from '../src/rules/inventory'

test.each([
  [0, 5],
  [4, 5],
  [9, 5],
  [10, 10],
  [30, 20],
])('with %i stamps, the card of %i leads', (stamps, required) => {
  const cards = [20, 5, 10].map((stampsRequired) => ({ stampsRequired }))
  expect(leadingCard(cards, stamps)?.stampsRequired).toBe(required)
})

test.each([
  ['cafe', true],
  ['  NIÑO   café ', true],
  ["joe's", true],
  ['', true],
  ['cafe tea', false],
])('searching "%s" in "Joe’s Café del Nino" gives %s', (search, found) => {
  expect(matchesSearch('Joe’s Café del Nino', search)).toBe(found)
})
