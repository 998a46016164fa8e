import type { LocalDate } from '@stamp/core/rules/dates'
import { dateIn, endOfDate } from '@stamp/core/rules/zones'
import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { refuse } from '../../refusal'

const LAST_YEAR = 9000

/** The zone of the merchant's first branch, or its owner's while it has none. */
export async function shopZone(db: Reader, merchantId: string): Promise<string> {
  const row = await db.row<{ timeZone: string }>(sql`
    SELECT coalesce((SELECT time_zone FROM branches WHERE merchant_id = m.id
      ORDER BY closed_at IS NOT NULL, id LIMIT 1), u.time_zone) AS time_zone
    FROM merchants m JOIN users u ON u.id = m.owner_user_id WHERE m.id = ${merchantId}`)
  return row?.timeZone ?? refuse('not-found')
}

/** The instant that a contract's `dateOrInstant` stands for. */
export function deadlineOf(given: string, zone: string, field: string): string {
  if (Number.parseInt(given) > LAST_YEAR) refuse('invalid-input', { field, reason: 'that is too far ahead' })
  return (given.includes('T') ? new Date(given) : endOfDate(given, zone)).toISOString()
}

export function lastDayBefore(deadline: string, zone: string): LocalDate {
  return dateIn(new Date(Date.parse(deadline) - 1), zone)
}
