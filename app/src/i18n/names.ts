import { PLATFORM_ITEMS, type PlatformKey } from '@stamp/core/rules/platform-items'
import { RANKS } from '@stamp/core/rules/ranks'
import { platformItems as spanishItems } from './es/platform-items'
import { zonePlaces } from './es/zones'
import { currentLanguage, t } from './translate'

function isPlatformKey(key: string | null): key is PlatformKey {
  return key !== null && key in PLATFORM_ITEMS
}

function platformTexts(key: string | null): { name: string; description: string } | null {
  if (!isPlatformKey(key)) return null
  return { en: PLATFORM_ITEMS, es: spanishItems }[currentLanguage()][key]
}

/** The platform's own items are translated; a merchant's stay as the merchant wrote them. */
export function itemName(item: { name: string; platformKey: string | null }): string {
  return platformTexts(item.platformKey)?.name ?? item.name
}

export function itemDescription(item: { description: string; platformKey: string | null }): string {
  return platformTexts(item.platformKey)?.description ?? item.description
}

export function rankName(rankIndex: number): string {
  return t(`rank.${(RANKS[rankIndex] ?? RANKS[0]).key}`)
}

/** `America/New_York` as "New York" or "Nueva York". A zone at sea has only its offset. */
export function zonePlace(timeZone: string): string {
  // The sign in `Etc/GMT+3` is the reverse of the usual one.
  const [, sign, hours] = /^Etc\/GMT([+-])(\d+)$/.exec(timeZone) ?? []
  if (hours) return `UTC${sign === '+' ? '−' : '+'}${hours}`
  const place = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ')
  return currentLanguage() === 'es' ? (zonePlaces[place] ?? place) : place
}
