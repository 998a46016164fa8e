import type { Reader } from '../../db/database'
import { isTrading } from '../../db/visibility'
import { requireOwned, type ItemWithTemplate } from '../../economy/items'
import { refuse } from '../../refusal'

export async function requireListable(db: Reader, item: ItemWithTemplate, now: Date): Promise<void> {
  requireOwned(item, now)
  if (!item.template.transferable) refuse('not-transferable')
  if (item.merchantId && !(await isTrading(db, item.merchantId))) refuse('shop-not-trading')
}
