import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { runCommand } from '../../command/run'
import { sql, type Sql } from '../../db/sql'
import { setItemState, type Item } from '../../economy/items'
import type { Services } from '../../http/feature'
import { HAS_AN_END } from './list'

const SWEEP_BATCH = 1000

async function sweepExpired(services: Services, now: Date): Promise<void> {
  const expired = sql`items WHERE state = 'owned' AND expires_at <= ${now}`
  const nextOwners = (): Promise<{ ownerId: string }[]> =>
    services.db.rows(sql`SELECT DISTINCT owner_id FROM (SELECT owner_id FROM ${expired}
      AND EXISTS (SELECT FROM users u WHERE u.id = owner_id AND u.status <> 'deleted') LIMIT ${SWEEP_BATCH}) due`)
  for (let owners = await nextOwners(); owners.length > 0; owners = await nextOwners()) {
    for (const { ownerId } of owners) {
      await runCommand(services, async (tx) => {
        await tx.lockPlayer(ownerId)
        const items = await tx.rows<Item>(
          sql`SELECT * FROM ${expired} AND owner_id = ${ownerId} LIMIT ${SWEEP_BATCH}`,
        )
        setItemState(tx, items, 'expired', { reason: 'expiry' })
      })
    }
  }
}

/** One template at a time, so that few players' stacks are locked at once. */
async function sweepRenames({ db }: Services): Promise<void> {
  const renamed = await db.rows<{ templateId: string }>(
    sql`SELECT DISTINCT template_id FROM renamed_templates`,
  )
  for (const { templateId } of renamed) {
    await db.rows(sql`WITH done AS (DELETE FROM renamed_templates WHERE template_id = ${templateId})
      UPDATE stacks SET search_text = (SELECT search_text_of(${templateId})) WHERE template_id = ${templateId}`)
  }
}

export async function sweepInventory(services: Services, now: Date): Promise<void> {
  await sweepExpired(services, now)
  await sweepRenames(services)
}

/** A merchant's note may name the player, and a screenshot of a coupon must stop working. */
export async function clearInventory(tx: Command, player: Player): Promise<void> {
  const items = await tx.rows<Item>(
    sql`SELECT * FROM items WHERE owner_id = ${player.id} AND state = 'owned'`,
  )
  setItemState(tx, items, 'expired', { reason: 'account-deleted' })
  tx.write(sql`UPDATE items SET note = NULL WHERE owner_id = ${player.id} AND note IS NOT NULL`)
  tx.write(
    sql`UPDATE items i SET code = NULL WHERE owner_id = ${player.id} AND code IS NOT NULL AND ${HAS_AN_END}`,
  )
  tx.write(sql`DELETE FROM offer_claims WHERE user_id = ${player.id}`)
}

export const INVENTORY_CHECKS: Record<string, Sql> = {
  "A player's stack differs from their items": sql`
    SELECT owner_id AS id FROM stacks s FULL JOIN (
      SELECT owner_id, template_id, state, count(*) AS held FROM items
      WHERE state IN ('owned', 'listed') GROUP BY owner_id, template_id, state) i USING (owner_id, template_id, state)
    WHERE s.units IS DISTINCT FROM i.held`,
}
