import { expect, test } from 'vitest'
import { codeProblem, codeToShow, isNewSighting, type Sighting } from '../src/rules/till'

test.each([
  [' rg-7ok l m4tx ', null],
  ['RG70K1M4TX\r\n', null],
  ['ＲＧ７０Ｋ１Ｍ４ＴＸ', null],
  ['RG70K1M4T', 'code-length'],
  ['RG70K1M4TXX', 'code-length'],
  ['', 'code-length'],
  ['AB70K1M4TX', 'code-format'],
  ['RG70K1M4T!', 'code-format'],
  ['https://example.com', 'code-format'],
])('%j has the problem %s', (typed, problem) => {
  expect(codeProblem(typed)).toBe(problem)
})

test('with no signal, every unused code is shown before any is shown again', () => {
  const hand = ['a', 'b', 'used', 'c'].map((code) => ({
    code,
    expiresAt: '2027-03-17T12:00:00Z',
    used: code === 'used',
  }))
  const shown = ['b']
  while (shown.length < 4) shown.push(codeToShow(hand, shown) ?? '')
  expect(shown).toEqual(['b', 'a', 'c', 'b'])
})

function scansAmong(sightings: Sighting[]) {
  return sightings
    .filter((next, index) => isNewSighting(sightings[index - 1] ?? null, next))
    .map(({ text }) => text)
}

test('a code held up for a minute is one scan, and the next customer scans at once', () => {
  const held = Array.from({ length: 1200 }, (_, frame) => ({ text: 'first', seenAt: frame * 50 }))
  expect(scansAmong([...held, { text: 'second', seenAt: 60_000 }])).toEqual(['first', 'second'])
})

test('a code that is taken away and shown again is a new scan', () => {
  expect(scansAmong([0, 1000, 5000].map((seenAt) => ({ text: 'same', seenAt })))).toEqual(['same', 'same'])
})
