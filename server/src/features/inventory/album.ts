import { id } from '@stamp/core/contract/fields'
import type { AlbumEntry } from '@stamp/core/contract/inventory'
import type { ShopSummary } from '@stamp/core/contract/merchants'
import { NIL } from 'uuid'
import { readCursor, toPage } from '../../db/paging'
import { sql } from '../../db/sql'
import { ITEM_SUMMARY_COLUMNS } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { SHOP_COLUMNS, shopKnownTo, unitCount, unitsOfStack } from './stacks'

export const showAlbum: Handler<'GET /album'> = async ({ db, caller, input, now }) => {
  const { merchantId, limit } = input
  // One that has expired, or was retired before anyone had it, could never be found, so it leaves no gap.
  const inAlbum = sql`${merchantId ? sql`t.merchant_id = ${merchantId}` : sql`t.merchant_id IS NULL`}
    AND t.type = 'collectible' AND (t.retired_at IS NULL OR t.issued > 0)
    AND (t.expires_at IS NULL OR t.expires_at > ${now})`
  const held = sql`s.template_id = t.id AND s.owner_id = ${caller.userId}`
  const count = sql`(SELECT coalesce(sum(${unitCount(now)}), 0) FROM stacks s WHERE ${held})`
  const [shop, totals, entries] = await Promise.all([
    merchantId
      ? db.row<ShopSummary>(
          sql`SELECT ${SHOP_COLUMNS} FROM merchants m WHERE m.id = ${merchantId} AND ${shopKnownTo(caller.userId)}`,
        )
      : null,
    db.row<{ found: number; total: number }>(
      sql`SELECT count(*) FILTER (WHERE ${count} > 0) AS found, count(*) AS total FROM templates t WHERE ${inAlbum}`,
    ),
    db.rows<AlbumEntry>(sql`
      SELECT ${ITEM_SUMMARY_COLUMNS}, ${count} AS count,
        t.retired_at IS NULL AND (t.supply IS NULL OR t.issued < t.supply) AS obtainable,
        (SELECT json_build_object('id', unit.id, 'serial', unit.serial)
          FROM stacks s, LATERAL (${unitsOfStack(now)} LIMIT 1) unit WHERE ${held} ORDER BY s.state DESC LIMIT 1) AS held
      FROM templates t LEFT JOIN merchants m ON m.id = t.merchant_id
      WHERE ${inAlbum} AND t.id > ${readCursor(input.cursor, id) ?? NIL} ORDER BY t.id LIMIT ${limit + 1}`),
  ])
  if (shop === undefined || !totals) refuse('not-found')
  return { ...toPage(entries, limit, (entry) => entry.templateId), ...totals, shop }
}
