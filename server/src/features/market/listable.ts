import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { requireOwned, type ItemWithTemplate } from '../../economy/items'
import { refuse } from '../../refusal'

export async function requireListable(db: Reader, item: ItemWithTemplate, now: Date): Promise<void> {
  requireOwned(item, now)
  if (!item.template.transferable) refuse('not-transferable')
  if (item.merchantId === null) return
  const trading = await db.row(
    sql`SELECT id FROM merchants WHERE id = ${item.merchantId} AND status = 'active'`,
  )
  if (!trading) refuse('shop-not-open')
}
