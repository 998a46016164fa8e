import type { ParsedInputOf } from '@stamp/core/contract/index'
import type { PastItem, Stack, Unit } from '@stamp/core/contract/inventory'
import type { ShopSummary } from '@stamp/core/contract/merchants'
import { id } from '@stamp/core/contract/fields'
import { laterBy } from '@stamp/core/rules/dates'
import { EXPIRING_SOON_MS, searchWords, SPARE_CODES, type InventorySort } from '@stamp/core/rules/inventory'
import { ITEM_TYPES, rarityLevel, stateAt } from '@stamp/core/rules/items'
import { LIMITS } from '@stamp/core/rules/limits'
import { NIL } from 'uuid'
import { z } from 'zod'
import type { Reader } from '../../db/database'
import { readCursor, toPage } from '../../db/paging'
import { joinSql, NO_SQL, sql, type Sql } from '../../db/sql'
import { ITEM_SUMMARY_COLUMNS } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { hasUnitExpiring, shelfOf, SHOP_COLUMNS, unitCount, unitsOfStack } from './stacks'
import { readStampBooks } from './stamp-books'

export type StoredUnit = Omit<Unit, 'code'> & { code: string | null }

type StackRow = Omit<Stack, 'code' | 'spares'> & StoredUnit & { shelf: number; sortKey: string | number }

const SORTS: Record<InventorySort, { column: Sql; key: z.ZodType<string | number> }> = {
  newest: { column: sql`s.by_newest`, key: z.int() },
  name: { column: sql`s.by_name`, key: z.string().refine((name) => !name.includes('\0')) },
  rarity: { column: sql`s.by_rarity`, key: z.int().min(-9).max(0) },
  expiry: { column: sql`s.by_expiry`, key: z.int() },
}

/** A code leaves the server only while its coupon can be spent. */
export function shownUnit<Row extends StoredUnit>(row: Row, spendable: boolean): Omit<Row, 'code'> & Unit {
  return { ...row, code: (spendable && row.code) || undefined }
}

function matching(search: string, platformKeys: string[]): Sql {
  const hasWords = (text: Sql): Sql =>
    joinSql(
      searchWords(search).map((word) => sql`${text} LIKE ${`%${word.replace(/[\\%_]/g, '\\$&')}%`}`),
      ' AND ',
    )
  const renamed = sql`SELECT template_id FROM renamed_templates`
  const translated = sql`OR s.template_id = ANY(ARRAY(SELECT id FROM templates WHERE platform_key = ANY(${platformKeys}::text[])))`
  return sql`CASE WHEN s.template_id = ANY(ARRAY(${renamed})) THEN ${hasWords(sql`search_text_of(s.template_id)`)}
    ELSE ${hasWords(sql`s.search_text`)} END
    ${platformKeys.length > 0 ? translated : NO_SQL}`
}

function filtersOf(input: ParsedInputOf<'GET /inventory'>, now: Date): Sql {
  const { type, rarity, merchantId, search = '', orPlatformKeys, only } = input
  const filters = [
    type && sql`s.shelf = ${shelfOf(type)}`,
    rarity && sql`s.by_rarity = ${-1 - rarityLevel(rarity)}`,
    merchantId && sql`s.merchant_id = ${merchantId}`,
    searchWords(search).length > 0 && sql`(${matching(search, orPlatformKeys?.split(',') ?? [])})`,
    only === 'listed' && sql`s.state = 'listed'`,
    only === 'expiring' && hasUnitExpiring(now, laterBy(now, EXPIRING_SOON_MS)),
    sql`${unitCount(now)} > 0`,
  ]
  return joinSql(
    filters.flatMap((filter) => filter || []),
    ' AND ',
  )
}

async function readSpares(
  db: Reader,
  userId: string,
  rows: StackRow[],
  now: Date,
): Promise<Map<string, Unit[]>> {
  const stacked = rows.filter((row) => row.type === 'coupon' && row.state === 'owned' && row.count > 1)
  const spares = new Map(stacked.map((row): [string, Unit[]] => [row.templateId, []]))
  if (spares.size === 0) return spares
  const units = await db.rows<StoredUnit & { templateId: string }>(sql`
    SELECT s.template_id, unit.*
    FROM (SELECT ${userId}::uuid AS owner_id, unnest(${[...spares.keys()]}::uuid[]) AS template_id, 'owned' AS state) s,
      LATERAL (${unitsOfStack(now)} OFFSET 1 LIMIT ${SPARE_CODES}) unit`)
  for (const unit of units) spares.get(unit.templateId)?.push(shownUnit(unit, true))
  return spares
}

export const listStacks: Handler<'GET /inventory'> = async ({ db, caller, input, now }) => {
  const { column, key } = SORTS[input.sort]
  const place = z.tuple([z.int().min(1).max(ITEM_TYPES.length), key, id, z.enum(['owned', 'listed'])])
  const after = readCursor(input.cursor, place)
  const order = sql`s.shelf, ${column}, s.template_id, s.state`
  // The page is chosen from the stacks alone, so that only its own rows are joined.
  const rows = await db.rows<StackRow>(sql`
    SELECT item.*, unit.*, s.state, s.is_new, s.shelf, ${column} AS sort_key, ${unitCount(now)} AS count
    FROM (SELECT * FROM stacks s WHERE s.owner_id = ${caller.userId} AND ${filtersOf(input, now)}
        ${after ? sql`AND (${order}) > (${joinSql(after, ', ')})` : NO_SQL}
        ORDER BY ${order} LIMIT ${input.limit + 1}) s,
      LATERAL (SELECT ${ITEM_SUMMARY_COLUMNS}, t.description, t.terms, t.transferable, t.stamp_cost
        FROM templates t LEFT JOIN merchants m ON m.id = t.merchant_id WHERE t.id = s.template_id LIMIT 1) item,
      LATERAL (${unitsOfStack(now)} LIMIT 1) unit
    ORDER BY ${order}`)
  const page = toPage(rows, input.limit, (row) => [row.shelf, row.sortKey, row.templateId, row.state])
  const stampShops = page.items.flatMap((row) => (row.type === 'stamp' && row.merchantId) || [])
  const [spares, books] = await Promise.all([
    readSpares(db, caller.userId, page.items, now),
    readStampBooks(db, caller.userId, stampShops, now),
  ])
  const items = page.items.map((row) => ({
    ...shownUnit(row, row.state === 'owned'),
    spares: (row.state === 'owned' && spares.get(row.templateId)) || [],
    stampBook: row.type === 'stamp' && row.merchantId ? books.get(row.merchantId) : undefined,
  }))
  return { ...page, items }
}

/** Steps from one shop to the next along the index, so a thousand stacks from one shop cost one step. */
export const listShops: Handler<'GET /inventory/shops'> = async ({ db, caller, input }) => {
  const shopAfter = (previous: string | Sql): Sql => sql`(
    SELECT s.merchant_id FROM stacks s WHERE s.owner_id = ${caller.userId} AND s.merchant_id > ${previous}
    ${input.type ? sql`AND s.shelf = ${shelfOf(input.type)}` : NO_SQL} ORDER BY s.merchant_id LIMIT 1)`
  const rows = await db.rows<ShopSummary>(sql`
    WITH RECURSIVE held(id) AS (
      SELECT ${shopAfter(readCursor(input.cursor, id) ?? NIL)}
      UNION ALL SELECT ${shopAfter(sql`held.id`)} FROM held WHERE held.id IS NOT NULL)
    SELECT ${SHOP_COLUMNS} FROM (SELECT id FROM held LIMIT ${input.limit + 1}) page JOIN merchants m USING (id)
    ORDER BY m.id`)
  return toPage(rows, input.limit, (shop) => shop.id)
}

// Both as in the index items_by_end.
const ENDS_AT = sql`(CASE WHEN i.state IN ('used', 'redeemed') THEN i.changed_at ELSE i.expires_at END)`
export const HAS_AN_END = sql`i.state <> 'revoked' AND (i.type <> 'stamp' OR i.state <> 'used')`

export const listPast: Handler<'GET /inventory/past'> = async ({ db, caller, input, now }) => {
  const before = readCursor(input.cursor, z.tuple([z.iso.datetime().startsWith('2'), id]))
  const rows = await db.rows<PastItem>(sql`
    SELECT ${ITEM_SUMMARY_COLUMNS}, i.id, i.serial, i.expires_at, i.state, ${ENDS_AT} AS ended_at
    FROM items i JOIN templates t ON t.id = i.template_id LEFT JOIN merchants m ON m.id = t.merchant_id
    WHERE i.owner_id = ${caller.userId} AND ${HAS_AN_END} AND ${ENDS_AT} <= ${now}
      ${before ? sql`AND (${ENDS_AT}, i.id) < (${joinSql(before, ', ')})` : NO_SQL}
    ORDER BY ${ENDS_AT} DESC, i.id DESC LIMIT ${input.limit + 1}`)
  const items = rows.map((row) => ({ ...row, state: stateAt(row, now) }))
  return toPage(items, input.limit, (item) => [item.endedAt, item.id])
}

export async function countExpiringSoon(db: Reader, userId: string, now: Date): Promise<number> {
  const rows = await db.rows(sql`
    SELECT FROM items i WHERE i.owner_id = ${userId} AND ${HAS_AN_END} AND i.state IN ('owned', 'listed')
      AND ${ENDS_AT} > ${now} AND ${ENDS_AT} <= ${laterBy(now, EXPIRING_SOON_MS)} LIMIT ${LIMITS.pageRows}`)
  return rows.length
}

export const markSeen: Handler<'POST /inventory/seen'> = ({ command, caller, input }) =>
  command(async (tx) => {
    await tx.lockPlayer(caller.userId)
    tx.write(sql`UPDATE stacks SET is_new = false
      WHERE owner_id = ${caller.userId} AND template_id = ANY(${input.templateIds}::uuid[]) AND is_new`)
    return {}
  })
