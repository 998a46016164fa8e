import { expect, test } from 'vitest'
import { parseDecimal, parseWholeNumber } from '../src/rules/numbers'

test.each(['1200', ' 1,200 ', '1.200', '1 200', '1\u00a0200', '１２００', '+1200'])('%j is 1200', (typed) => {
  expect(parseWholeNumber(typed)).toBe(1200)
})

test.each(['', '1.5', '1,20', '0.500', '1,200.000', '1e3', '12 gold'])('%j is no whole number', (typed) => {
  expect(parseWholeNumber(typed)).toBeNaN()
})

test('a decimal takes either separator and either minus sign', () => {
  expect(['-9.13', '−9,13', '1,2,3', ''].map(parseDecimal)).toEqual([-9.13, -9.13, NaN, NaN])
})
