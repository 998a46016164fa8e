import type { ShownBadge } from '@stamp/core/contract/inventory'
import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { notBlocked } from '../../db/visibility'
import { usableItem } from '../../economy/items'
import { ITEM_SUMMARY_COLUMNS } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { unitsOfStack } from './stacks'

/** The slot is part of the stack, so a badge that is given away, listed or taken back leaves it by itself. */
function readBadges(db: Reader, userId: string, now: Date): Promise<ShownBadge[]> {
  return db.rows<ShownBadge>(sql`
    SELECT unit.id, ${ITEM_SUMMARY_COLUMNS}
    FROM stacks s JOIN templates t ON t.id = s.template_id LEFT JOIN merchants m ON m.id = t.merchant_id,
      LATERAL (${unitsOfStack(now)} LIMIT 1) unit
    WHERE s.owner_id = ${userId} AND s.profile_slot IS NOT NULL ORDER BY s.profile_slot`)
}

export const showBadges: Handler<'GET /users/:id/badges'> = async ({ db, caller, input, now }) => {
  const [visible, items] = await Promise.all([
    db.row(
      sql`SELECT FROM users WHERE id = ${input.id} AND status = 'active' AND ${notBlocked(caller.userId, input.id)}`,
    ),
    readBadges(db, input.id, now),
  ])
  return visible ? { items } : refuse('not-found')
}

export const chooseBadges: Handler<'POST /me/badges'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(caller.userId)
    tx.write(
      sql`UPDATE stacks SET profile_slot = NULL WHERE owner_id = ${player.id} AND profile_slot IS NOT NULL`,
    )
    for (const [slot, itemId] of [...new Set(input.itemIds)].entries()) {
      const { templateId } = await usableItem(tx, player, itemId, 'badge')
      tx.write(sql`UPDATE stacks SET profile_slot = ${slot}
        WHERE owner_id = ${player.id} AND template_id = ${templateId} AND state = 'owned'`)
    }
    return { items: await readBadges(tx, player.id, tx.now) }
  })
