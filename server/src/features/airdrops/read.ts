import type { Airdrop } from '@stamp/core/contract/airdrops'
import type { ItemSummary } from '@stamp/core/contract/shapes'
import { airdropStatus, type AirdropTerms } from '@stamp/core/rules/airdrops'
import { z } from 'zod'
import type { Reader } from '../../db/database'
import { readCursor, toPage, type Page } from '../../db/paging'
import { NO_SQL, sql, type Sql } from '../../db/sql'
import { ITEM_SUMMARY_COLUMNS } from '../../economy/templates'
import { refuse } from '../../refusal'

export type AirdropRow = Omit<Airdrop, 'item' | 'status'> &
  ItemSummary &
  AirdropTerms & { reservationId: string | null }

/**
 * Follow it with a WHERE clause over the airdrop `a`, its template `t`, its merchant `m` and its reservation `r`.
 * Each LIMIT makes the planner start from the airdrop and look the rest up.
 */
export const SELECT_AIRDROPS = sql`
  SELECT a.id, a.quantity, coalesce(a.quantity - r.units, 0) AS claimed, a.audience, a.state, a.sent_at, a.ends_at,
    t.retired_at, a.reservation_id, a.partner_merchant_id, a.partner_visitors,
    (SELECT name FROM merchants WHERE id = a.partner_merchant_id) AS partner_name, ${ITEM_SUMMARY_COLUMNS}
  FROM airdrops a, LATERAL (SELECT * FROM templates WHERE id = a.template_id LIMIT 1) t,
    LATERAL (SELECT * FROM merchants WHERE id = a.merchant_id LIMIT 1) m
    LEFT JOIN LATERAL (SELECT units FROM reservations WHERE id = a.reservation_id LIMIT 1) r ON true`

export function toAirdrop(row: AirdropRow, now: Date): Airdrop {
  return { ...row, item: row, status: airdropStatus(row, now) }
}

export async function readAirdrop(db: Reader, id: string, now: Date): Promise<Airdrop> {
  const row = await db.row<AirdropRow>(sql`${SELECT_AIRDROPS} WHERE a.id = ${id}`)
  return toAirdrop(row ?? refuse('not-found'), now)
}

/** A page of the airdrops that match and have not reached their end, latest first. */
export async function readCurrent(
  db: Reader,
  matching: Sql,
  { cursor, limit }: { cursor?: string; limit: number },
  now: Date,
): Promise<Page<Airdrop>> {
  const after = readCursor(cursor, z.tuple([z.iso.datetime(), z.guid()]))
  // Subqueries hide the values from the planner. Seeing that few have not ended, it would plan every call afresh.
  const rows = await db.rows<AirdropRow>(sql`${SELECT_AIRDROPS}
    WHERE ${matching} AND a.ends_at > (SELECT ${now}::timestamptz) AND t.retired_at IS NULL
      ${after ? sql`AND (a.ends_at, a.id) < (${after[0]}, ${after[1]})` : NO_SQL}
    ORDER BY a.ends_at DESC, a.id DESC LIMIT (SELECT ${limit + 1}::int)`)
  return toPage(
    rows.map((row) => toAirdrop(row, now)),
    limit,
    (airdrop) => [airdrop.endsAt, airdrop.id],
  )
}
