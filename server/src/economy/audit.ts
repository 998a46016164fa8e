import type { Database } from '../db/database'
import { sql, type Sql } from '../db/sql'

const IDS_SHOWN = 10

const ECONOMY_CHECKS: Record<string, Sql> = {
  'A balance differs from its ledger': sql`
    SELECT u.id FROM users u LEFT JOIN (
      SELECT user_id, sum(amount) FILTER (WHERE asset = 'xp') AS xp,
        sum(amount) FILTER (WHERE asset = 'silver') AS silver, sum(amount) FILTER (WHERE asset = 'gold') AS gold
      FROM ledger WHERE asset <> 'item' GROUP BY user_id) l ON l.user_id = u.id
    WHERE (u.xp, u.silver, u.gold) <> (coalesce(l.xp, 0), coalesce(l.silver, 0), coalesce(l.gold, 0))`,
  "An item's owner or state differs from its last ledger entry": sql`
    SELECT coalesce(i.id, l.item_id) AS id FROM items i FULL JOIN (
      SELECT DISTINCT ON (item_id) item_id, user_id, item_state FROM ledger
      WHERE item_id IS NOT NULL ORDER BY item_id, id DESC) l ON l.item_id = i.id
    WHERE (i.owner_id, i.state) IS DISTINCT FROM (l.user_id, l.item_state)`,
  'An item is held or spent more than once': sql`
    SELECT i.id FROM ledger l JOIN items i ON i.id = l.item_id GROUP BY i.id, l.user_id
    HAVING sum(l.amount) <> (i.owner_id = l.user_id AND i.state IN ('owned', 'listed'))::int`,
  "A template's units differ from its count or exceed its supply": sql`
    SELECT t.id FROM templates t LEFT JOIN items i ON i.template_id = t.id AND i.state <> 'revoked'
    WHERE t.supply IS NOT NULL GROUP BY t.id HAVING count(i.id) <> t.issued OR max(i.serial) > t.supply`,
  "A merchant's spent quota differs from what it minted and issued": sql`
    SELECT m.id FROM merchants m LEFT JOIN (
      SELECT t.merchant_id, sum(coalesce(t.supply, 1 + coalesce(i.units, 0))) AS charged
      FROM templates t LEFT JOIN (
        SELECT template_id, count(*) AS units FROM items
        WHERE state <> 'revoked' AND type NOT IN ('stamp', 'gacha') GROUP BY template_id) i ON i.template_id = t.id
      GROUP BY t.merchant_id) c ON c.merchant_id = m.id
    WHERE m.minted_count <> coalesce(c.charged, 0)`,
  "A coupon's code is not registered to it": sql`
    SELECT i.id FROM items i LEFT JOIN codes c ON c.code = i.code
    WHERE i.code IS NOT NULL AND c.item_id IS DISTINCT FROM i.id`,
}

export interface AuditFault {
  fault: string
  ids: string[]
}

/** Each check is one statement and so sees one moment, which makes it safe on a busy server. */
export async function audit(
  db: Database,
  features: readonly { audit?: Record<string, Sql> }[],
): Promise<AuditFault[]> {
  const checks = [ECONOMY_CHECKS, ...features.map((feature) => feature.audit ?? {})].flatMap((set) =>
    Object.entries(set),
  )
  const faults: AuditFault[] = []
  for (const [fault, query] of checks) {
    // Materialised, so that the planner aims at the whole result and not at the first few rows.
    const rows = await db.rows<{ id: string }>(
      sql`WITH faulty AS MATERIALIZED (${query}) SELECT id FROM faulty LIMIT ${IDS_SHOWN}`,
    )
    if (rows.length > 0) faults.push({ fault, ids: rows.map((row) => row.id) })
  }
  return faults
}
