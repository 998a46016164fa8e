// Reading a merchant's own templates.
import { id } from '@stamp/core/contract/fields'
import type { ItemTemplate } from '@stamp/core/contract/minting'
import { dateIn } from '@stamp/core/rules/zones'
import type { Reader } from '../../db/database'
import { readCursor, toPage } from '../../db/paging'
import { NO_SQL, sql, type Sql } from '../../db/sql'
import { readPlan } from '../../economy/quota'
import { isCurrent, selectTemplates, unitsLeft, WAS_ISSUED, type Template } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { lastDayBefore, shopZone } from './shop-time'

/** `rest` continues the WHERE clause over `t`. */
async function readOwn(db: Reader, merchantId: string, now: Date, rest: Sql): Promise<ItemTemplate[]> {
  const [zone, rows] = await Promise.all([
    shopZone(db, merchantId),
    db.rows<Template & { termsFixed: boolean }>(sql`
      SELECT t.*, ${WAS_ISSUED}
        OR EXISTS (SELECT FROM reservations WHERE template_id = t.id AND expires_at > ${now} AND units > 0)
        AS terms_fixed
      FROM (${selectTemplates(now)} WHERE t.merchant_id = ${merchantId} ${rest}) t ORDER BY t.id DESC`),
  ])
  return rows.map((row) => ({
    ...row,
    templateId: row.id,
    unitsLeft: unitsLeft(row),
    expiresOn: row.expiresAt && lastDayBefore(row.expiresAt, zone),
  }))
}

export function readOwnTemplates(
  db: Reader,
  merchantId: string,
  ids: string[],
  now: Date,
): Promise<ItemTemplate[]> {
  return readOwn(db, merchantId, now, sql`AND t.id = ANY(${ids}::uuid[])`)
}

export async function readOwnTemplate(
  db: Reader,
  merchantId: string,
  templateId: string,
  now: Date,
): Promise<ItemTemplate> {
  const [template] = await readOwnTemplates(db, merchantId, [templateId], now)
  return template ?? refuse('not-found')
}

export async function hasStamp(db: Reader, merchantId: string, now: Date): Promise<boolean> {
  const stamp = await db.row(sql`SELECT t.id FROM templates t WHERE t.merchant_id = ${merchantId}
    AND t.type = 'stamp' AND ${isCurrent(now)} AND (t.supply IS NULL OR t.issued < t.supply) LIMIT 1`)
  return stamp !== undefined
}

export const listTemplates: Handler<'GET /merchants/:id/templates'> = async ({ db, input, now }) => {
  const before = readCursor(input.cursor, id)
  const byStatus = { current: sql`AND ${isCurrent(now)}`, past: sql`AND NOT ${isCurrent(now)}` }
  const rest = sql`${input.type ? sql`AND t.type = ${input.type}` : NO_SQL}
    ${input.status ? byStatus[input.status] : NO_SQL} ${before ? sql`AND t.id < ${before}` : NO_SQL}
    ORDER BY t.id DESC LIMIT ${input.limit + 1}`
  return toPage(await readOwn(db, input.id, now, rest), input.limit, (template) => template.id)
}

export const showTemplate: Handler<'GET /merchants/:id/templates/:templateId'> = async ({
  db,
  input,
  now,
}) => {
  const template = await readOwnTemplate(db, input.id, input.templateId, now)
  const prizeIds = template.gachaPool?.map((entry) => entry.templateId)
  return { ...template, prizes: prizeIds ? await readOwnTemplates(db, input.id, prizeIds, now) : [] }
}

export const showAllowance: Handler<'GET /merchants/:id/mint-allowance'> = async ({ db, input, now }) => {
  const [plan, stamped, zone] = await Promise.all([
    readPlan(db, input.id, now),
    hasStamp(db, input.id, now),
    shopZone(db, input.id),
  ])
  return { ...plan, hasStamp: stamped, today: dateIn(now, zone) }
}
