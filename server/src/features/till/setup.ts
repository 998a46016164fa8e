import { id } from '@stamp/core/contract/fields'
import type { ItemSummary } from '@stamp/core/contract/shapes'
import { ITEM_TYPES } from '@stamp/core/rules/items'
import { STAFF_TYPES } from '@stamp/core/rules/till'
import { z } from 'zod'
import { readCursor, toPage } from '../../db/paging'
import { NO_SQL, sql, type Sql } from '../../db/sql'
import { isCurrent, ITEM_SUMMARY_COLUMNS } from '../../economy/templates'
import type { TillCaller } from '../../http/callers'
import type { Handler } from '../../http/feature'
import { ownBranch } from './branches'

function selectGrantable(till: TillCaller, now: Date): Sql {
  return sql`SELECT ${ITEM_SUMMARY_COLUMNS} FROM templates t JOIN merchants m ON m.id = t.merchant_id
    WHERE t.merchant_id = ${till.merchantId} AND ${isCurrent(now)}
      AND (t.supply IS NULL OR t.issued < t.supply)
      ${till.deviceId ? sql`AND (t.staff_can_grant OR t.type = ANY(${STAFF_TYPES}::text[]))` : NO_SQL}`
}

export const listTills: Handler<'GET /merchants/:id/tills'> = async ({ db, caller }) => ({
  items: await db.rows(sql`SELECT id AS branch_id, name, address FROM branches
    WHERE merchant_id = ${caller.merchantId} AND closed_at IS NULL ORDER BY id`),
})

export const readTill: Handler<'GET /till'> = async ({ db, caller: till, now }) => {
  const [branch, stamp, device] = await Promise.all([
    ownBranch(db, till.merchantId, till.branchId),
    db.row<ItemSummary>(sql`${selectGrantable(till, now)} AND t.type = 'stamp' ORDER BY t.id LIMIT 1`),
    db.row<{ label: string }>(sql`SELECT label FROM devices WHERE id = ${till.deviceId}`),
  ])
  return { ...branch, stamp: stamp ?? null, deviceLabel: device?.label ?? null }
}

export const listGrantable: Handler<'GET /till/items'> = async ({ db, caller: till, input, now }) => {
  const after = readCursor(input.cursor, z.tuple([z.enum(ITEM_TYPES), id]))
  const rows = await db.rows<ItemSummary>(sql`${selectGrantable(till, now)}
    ${after ? sql`AND (t.type, t.id) > (${after[0]}, ${after[1]})` : NO_SQL}
    ORDER BY t.type, t.id LIMIT ${input.limit + 1}`)
  return toPage(rows, input.limit, (item) => [item.type, item.templateId])
}
