import type { Partner } from '@stamp/core/contract/airdrops'
import { searchForm } from '@stamp/core/rules/inventory'
import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { merchantVisibleTo } from '../../db/visibility'

const MATCHES_SHOWN = 20

/** Only letters, marks, digits and symbols such as emoji remain, so a word is never query syntax. */
export function wordsOf(name: string): string[] {
  return (
    searchForm(name)
      .replaceAll("'", '')
      .match(/[\p{L}\p{M}\p{N}\p{So}]{1,80}/gu) ?? []
  )
}

/** Other owners' shops with an open branch, where each word typed begins a word of the name. */
export async function searchShops(db: Reader, search: string, viewerId: string): Promise<Partner[]> {
  const prefixes = wordsOf(search).map((word) => `'${word}':*`)
  if (prefixes.length === 0) return []
  const shops = await db.rows<Partner>(sql`
    SELECT m.id, m.name, m.category, m.logo_url, first.city FROM merchants m,
      LATERAL (SELECT city FROM branches WHERE merchant_id = m.id AND closed_at IS NULL ORDER BY id LIMIT 1) first
    WHERE array_to_tsvector(m.name_words) @@ ${prefixes.join(' & ')}::text::tsquery
      AND m.owner_user_id <> ${viewerId} AND ${merchantVisibleTo(viewerId)}
    LIMIT ${MATCHES_SHOWN}`)
  return shops.sort((one, other) => one.name.localeCompare(other.name))
}
