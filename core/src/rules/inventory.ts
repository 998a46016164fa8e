import { DAY_MS } from './dates'

/** How stacks are ordered inside each type. */
export const INVENTORY_SORTS = ['newest', 'name', 'rarity', 'expiry'] as const
export type InventorySort = (typeof INVENTORY_SORTS)[number]

export const BADGE_SLOTS = 3
export const EXPIRING_SOON_MS = 7 * DAY_MS
/** Codes sent with a stack of coupons besides its first, so that several can be spent with no signal. */
export const SPARE_CODES = 4

const SEARCH_WORDS = 6

export function expiresSoon({ expiresAt }: { expiresAt: string | null }, now: Date): boolean {
  return expiresAt !== null && Date.parse(expiresAt) - now.getTime() <= EXPIRING_SOON_MS
}

/** Text without case or accents. The database's `search_form` does the same. */
export function searchForm(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/[øłđıς’]/g, (letter) => "oldiσ'".charAt('øłđıς’'.indexOf(letter)))
}

export function searchWords(search: string): string[] {
  return searchForm(search).split(/\s+/).filter(Boolean).slice(0, SEARCH_WORDS)
}

/** True when every word typed is somewhere in the text, in any order. */
export function matchesSearch(text: string, search: string): boolean {
  const searched = searchForm(text)
  return searchWords(search).every((word) => searched.includes(word))
}

/**
 * The card to put first, since one balance serves all of a shop's cards: the best one that the stamps
 * already fill, or else the nearest. Among equals, the first in the list.
 */
export function leadingCard<Card extends { stampsRequired: number }>(
  cards: readonly Card[],
  stamps: number,
): Card | undefined {
  const full = cards.filter((card) => card.stampsRequired <= stamps)
  const distance = (card: Card): number => Math.abs(card.stampsRequired - stamps)
  return [...(full.length > 0 ? full : cards)].sort((a, b) => distance(a) - distance(b))[0]
}
