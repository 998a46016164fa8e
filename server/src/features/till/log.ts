import { id } from '@stamp/core/contract/fields'
import type { DeviceTotals, TillEntry } from '@stamp/core/contract/till'
import type { LocalDate } from '@stamp/core/rules/dates'
import { dateIn } from '@stamp/core/rules/zones'
import type { Reader } from '../../db/database'
import { readCursor, toPage, type Page } from '../../db/paging'
import { NO_SQL, sql, type Sql } from '../../db/sql'
import type { Handler } from '../../http/feature'
import { ownBranch } from './branches'
import { readEntries } from './entries'

interface LogQuery {
  branchId: string
  device?: string
  cursor?: string
  limit: number
}

function fromDevice(device: string | undefined): Sql {
  if (device === undefined) return NO_SQL
  return device === 'owner' ? sql`AND e.device_id IS NULL` : sql`AND e.device_id = ${device}`
}

async function readDay(
  db: Reader,
  day: LocalDate,
  { branchId, device, cursor, limit }: LogQuery,
): Promise<Page<TillEntry>> {
  const before = readCursor(cursor, id)
  const entries = await readEntries(
    db,
    sql`e.branch_id = ${branchId} AND e.day = ${day} ${fromDevice(device)}
      ${before ? sql`AND e.id < ${before}` : NO_SQL} ORDER BY e.id DESC LIMIT ${limit + 1}`,
  )
  return toPage(entries, limit, (entry) => entry.id)
}

function readTotals(db: Reader, day: LocalDate, branchId: string): Promise<DeviceTotals[]> {
  const units = (which: Sql): Sql =>
    sql`coalesce(sum(cardinality(e.item_ids)) FILTER (WHERE e.undone_at IS NULL AND ${which}), 0)`
  return db.rows(sql`
    SELECT e.device_id, d.label, ${units(sql`t.type = 'stamp'`)} AS stamps,
      ${units(sql`e.kind = 'grant' AND t.type <> 'stamp'`)} AS other_items,
      ${units(sql`e.kind = 'redemption'`)} AS redemptions
    FROM till_entries e JOIN templates t ON t.id = e.template_id LEFT JOIN devices d ON d.id = e.device_id
    WHERE e.branch_id = ${branchId} AND e.day = ${day} GROUP BY e.device_id, d.label ORDER BY e.device_id NULLS FIRST`)
}

export const todaysLog: Handler<'GET /till/log'> = ({ db, caller, input, now }) =>
  readDay(db, dateIn(now, caller.timeZone), input)

export const ownersLog: Handler<'GET /merchants/:id/branches/:branchId/till-log'> = async ({
  db,
  caller,
  input,
  now,
}) => {
  const { timeZone } = await ownBranch(db, caller.merchantId, input.branchId)
  const today = dateIn(now, timeZone)
  const day = input.day ?? today
  const [page, devices] = await Promise.all([readDay(db, day, input), readTotals(db, day, input.branchId)])
  return { ...page, day, today, devices }
}
