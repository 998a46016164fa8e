import type { StampProgress } from '@stamp/core/contract/till'
import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { readItem } from '../../economy/items'
import { stampBalance } from '../../economy/stamps'
import { summaryOf } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { readCode } from './codes'

/** Of several cards it picks the next one to be filled, or else the largest. */
export async function stampProgress(
  db: Reader,
  userId: string,
  merchantId: string,
  now: Date,
): Promise<StampProgress> {
  const [progress] = (await db.rows<StampProgress>(sql`
    WITH balance AS MATERIALIZED (SELECT ${stampBalance(userId, merchantId, now)} AS stamps)
    SELECT stamps, (
      SELECT jsonb_build_object('stampsRequired', c.stamps_required, 'rewardName', t.name)
      FROM stamp_cards c JOIN templates t ON t.id = c.reward_template_id
      WHERE c.merchant_id = ${merchantId} AND c.retired_at IS NULL
      ORDER BY c.stamps_required < stamps, abs(c.stamps_required - stamps), c.id LIMIT 1) AS card
    FROM balance`)) as [StampProgress]
  return progress
}

export const lookUp: Handler<'POST /till/lookup'> = async ({ db, caller, input: { code }, now }) => {
  const found = await readCode(db, caller, code, now)
  if (found.kind === 'profile') {
    return { ...found, code, ...(await stampProgress(db, found.userId, caller.merchantId, now)) }
  }
  const { template, expiresAt } = await readItem(db, found.userId, found.item.id, now)
  const { name: itemName, description, terms } = template
  return { ...found, code, item: summaryOf(template), itemName, description, terms, expiresAt }
}
