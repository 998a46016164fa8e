import { refusalMessage, type RefusalCode, type RefusalDetails } from '@stamp/core/refusals/index'
import type { Language } from '@stamp/core/rules/account'
import { createInstance } from 'i18next'
import { en } from './en'
import { es, esRefusals } from './es'
import type { ValueNames } from './types'

type Catalogue = ValueNames<typeof en>
export type TextKey = keyof Catalogue

type Values<Names extends string> = [Names] extends [never]
  ? [values?: Record<string, string | number>]
  : [values: Record<Names, string | number> & Record<string, string | number>]

/** Spanish has a third plural form for whole millions, which reads like `other` beside digits. */
function withMillions(tree: object): object {
  return Object.fromEntries(
    Object.entries(tree).flatMap(([key, text]: [string, string | object]): [string, string | object][] => {
      if (typeof text !== 'string') return [[key, withMillions(text)]]
      return [key, key.replace(/_other$/, '_many')].map((form) => [form, text])
    }),
  )
}

const i18next = createInstance()
void i18next.init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, es: { translation: { ...withMillions(es), refusal: esRefusals } } },
  interpolation: { escapeValue: false },
})

let language: Language = 'en'
let numbers = new Intl.NumberFormat(language)
/** The texts that take no values, which i18next would look up afresh on every render. */
const plainTexts = new Map<string, string>()

export function currentLanguage(): Language {
  return language
}

export function applyLanguage(next: Language): void {
  language = next
  plainTexts.clear()
  numbers = new Intl.NumberFormat(next)
  void i18next.changeLanguage(next)
}

export function formatNumber(value: number): string {
  return numbers.format(value)
}

function translate(key: string, values: RefusalDetails): string {
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(value) : value,
    ]),
  )
  return i18next.t(key, { replace, ...(typeof values.count === 'number' && { count: values.count }) })
}

/** Call it while rendering, never at a module's top level: screens mount again when the language changes. */
export function t<Key extends TextKey>(key: Key, ...[values]: Values<Catalogue[Key]>): string {
  if (values) return translate(key, values)
  const text = plainTexts.get(key) ?? translate(key, {})
  plainTexts.set(key, text)
  return text
}

export function refusalText(code: RefusalCode, details: RefusalDetails = {}): string {
  return language === 'en' ? refusalMessage(code, details) : translate(`refusal.${code}`, details)
}
