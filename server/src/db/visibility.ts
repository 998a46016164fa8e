import type { Reader } from './database'
import { sql, type Sql } from './sql'

/** True unless either user has blocked the other. Each is an id or a column. */
export function notBlocked(one: string | Sql, other: string | Sql): Sql {
  return sql`(NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${one} AND target_id = ${other})
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${other} AND target_id = ${one}))`
}

/** True when the merchant aliased `m` is open, and no block stands between the viewer and it or its owner. */
export function merchantVisibleTo(viewerId: string | Sql): Sql {
  return sql`(m.status = 'active' AND ${notBlocked(viewerId, sql`m.owner_user_id`)}
    AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${viewerId} AND target_id = m.id))`
}

/** False while the shop is suspended, and once it is closed. */
export async function isTrading(db: Reader, merchantId: string | null): Promise<boolean> {
  return (
    (await db.row(sql`SELECT FROM merchants WHERE id = ${merchantId} AND status = 'active'`)) !== undefined
  )
}
