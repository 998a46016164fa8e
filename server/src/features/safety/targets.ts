import type { ReportTarget } from '@stamp/core/rules/safety'
import type { Reader } from '../../db/database'
import { sql, type Sql } from '../../db/sql'
import { refuse } from '../../refusal'

/** Something that can be reported, and who answers for it. */
export interface Target {
  id: string
  name: string
  text: string
  imageUrl: string | null
  accountId: string
  /** What blocking it blocks: a user or a merchant. */
  blockId: string
}

const QUERIES: Record<ReportTarget, (id: string) => Sql> = {
  user: (id) => sql`SELECT id, handle AS name, '' AS text, NULL AS image_url, id AS account_id, id AS block_id
    FROM users WHERE id = ${id} AND status <> 'deleted'`,
  merchant: (id) => sql`SELECT id, name, description AS text, logo_url AS image_url,
      owner_user_id AS account_id, id AS block_id
    FROM merchants WHERE id = ${id} AND status <> 'closed'`,
  item: (id) => sql`SELECT t.id, t.name, t.description AS text, t.image_url,
      m.owner_user_id AS account_id, m.id AS block_id
    FROM templates t LEFT JOIN merchants m ON m.id = t.merchant_id
    WHERE t.id = coalesce((SELECT template_id FROM items WHERE id = ${id}), ${id})
      AND m.status IS DISTINCT FROM 'closed'`,
}

export async function findTarget(
  db: Reader,
  callerId: string,
  kind: ReportTarget,
  id: string,
): Promise<Target> {
  const target = (await db.row<Target>(QUERIES[kind](id))) ?? refuse('not-found')
  if (!target.accountId) refuse('platform-item')
  if (target.accountId === callerId) refuse('target-is-own')
  return target
}
