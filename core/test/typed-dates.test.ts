import { expect, test } from 'vitest'
import { parseTypedDate } from '../src/rules/typed-dates'

test.each([
  '2027-06-30',
  ' 2027/6/30 ',
  '20270630',
  '30/6/2027',
  '6/30/2027',
  '30.06.2027',
  '30 06 2027',
  '30–06–2027',
  '30 June 2027',
  '30JUN2027',
  'June 30th, 2027',
  'the 30th of jun. 2027',
  '30 de junio de 2027',
  '２０２７－０６－３０',
])('%j is 30 June 2027', (typed) => {
  expect(parseTypedDate(typed)).toEqual({ date: '2027-06-30' })
})

test('a day and a month that could swap are never guessed', () => {
  expect(parseTypedDate('3/4/2027')).toEqual({ problem: 'ambiguous', readings: ['2027-04-03', '2027-03-04'] })
  expect(parseTypedDate('4/4/2027')).toEqual({ date: '2027-04-04' })
  expect(parseTypedDate('2027-03-04')).toEqual({ date: '2027-03-04' })
})

test.each([
  ['31 June 2027', 'no-such-day'],
  ['29/2/2027', 'no-such-day'],
  ['13/13/2027', 'no-such-day'],
  ['2027-30-06', 'no-such-day'],
  ['0 May 2027', 'no-such-day'],
  ['30 June', 'needs-year'],
  ['30/6/27', 'needs-year'],
  ['', 'unreadable'],
  ['soon', 'unreadable'],
  ['June 2027', 'unreadable'],
  ['6/2027', 'unreadable'],
  ['30 ju 2027', 'unreadable'],
  ['May June 2027', 'unreadable'],
  ['30/6/20277', 'unreadable'],
  ['1 2 3 2027', 'unreadable'],
])('%j is refused as %s', (typed, problem) => {
  expect(parseTypedDate(typed)).toEqual({ problem })
})
