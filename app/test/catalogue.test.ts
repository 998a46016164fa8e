import { expect, test } from '@jest/globals'
import { REFUSALS } from '@stamp/core/refusals/index'
import {
  applyLanguage,
  formatDate,
  formatDistance,
  formatRelative,
  itemName,
  refusalText,
  t,
} from '../src/i18n'
import { en } from '../src/i18n/en'
import { es, esRefusals } from '../src/i18n/es'

function texts(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : texts(value, `${prefix}${key}.`),
  )
}

function placeholders(text = '') {
  return [...new Set(text.match(/{{\w+}}/g))].sort()
}

test('every text is in Spanish too, with the same values', () => {
  const spanish = new Map(texts(es))
  const outline = (entries: [string, string | undefined][]) =>
    // A singular may spell its one out.
    entries.map(([key, text]) => [
      key,
      Boolean(text),
      placeholders(text).filter((name) => !key.endsWith('_one') || name !== '{{count}}'),
    ])
  expect(outline(texts(en).map(([key]) => [key, spanish.get(key)]))).toEqual(outline(texts(en)))
})

test('every refusal is in Spanish too, and asks only for details that the English one has', () => {
  const faulty = texts(esRefusals).filter(([code, text]) => {
    const english = placeholders(REFUSALS[code as keyof typeof REFUSALS][1])
    return text === '' || placeholders(text).some((name) => !english.includes(name))
  })
  expect(faulty).toEqual([])
  expect(Object.keys(esRefusals).sort()).toEqual(Object.keys(REFUSALS).sort())
})

test('plurals, numbers, dates and the platform’s items follow the language', () => {
  const now = new Date('2027-03-10T12:00:00Z')
  const samples = () => [
    t('time.days', { count: 1 }),
    t('time.days', { count: 1_000_000 }),
    formatDistance(1250),
    formatDate('2027-03-01', 'weekday'),
    formatRelative('2027-03-10T11:46:00Z', now),
    itemName({ name: 'Streak freeze', platformKey: 'streak-freeze' }),
    refusalText('not-enough-gold', { missing: 20 }),
  ]
  expect(samples()).toEqual([
    '1 day',
    '1,000,000 days',
    '1.3\u00a0km',
    'Monday',
    '14 min ago',
    'Streak freeze',
    'You need 20 more gold.',
  ])
  applyLanguage('es')
  expect(samples()).toEqual([
    '1 día',
    '1.000.000 días',
    '1,3\u00a0km',
    'lunes',
    'hace 14 min',
    'Protector de racha',
    'Te faltan 20 de oro.',
  ])
  applyLanguage('en')
})

test('what a user typed stays text', () => {
  const name = '<b>{{index}} $t(common.back) $&'
  expect(t('common.rank', { index: 1, name })).toBe(`Rank 1 · ${name}`)
})
