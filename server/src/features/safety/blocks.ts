import type { OutputOf } from '@stamp/core/contract/index'
import { id } from '@stamp/core/contract/fields'
import type { Command } from '../../command/command'
import { readCursor, toPage } from '../../db/paging'
import { NO_SQL, sql } from '../../db/sql'
import type { Handler } from '../../http/feature'
import { userRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'
import { findTarget, type Target } from './targets'

/** Holds both players' locks, so a gift or a trade between them commits wholly before it or not at all. */
export async function blockTarget(tx: Command, blockerId: string, target: Target): Promise<void> {
  if (target.blockId === target.accountId) await tx.lockPair(blockerId, target.accountId)
  else await tx.lockPlayer(blockerId)
  tx.write(sql`INSERT INTO blocks (blocker_id, target_id, at) VALUES (${blockerId}, ${target.blockId}, ${tx.now})
    ON CONFLICT DO NOTHING`)
}

export const addBlock: Handler<'POST /blocks'> = ({ command, caller, input: { userId, merchantId } }) =>
  command(async (tx) => {
    const targetId = userId ?? merchantId
    if (!targetId || (userId && merchantId)) {
      refuse('invalid-input', { field: 'userId', reason: 'give either userId or merchantId' })
    }
    await blockTarget(
      tx,
      caller.userId,
      await findTarget(tx, caller.userId, userId ? 'user' : 'merchant', targetId),
    )
    return {}
  })

export const liftBlock: Handler<'DELETE /blocks/:id'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const lifted = await tx.row(
      sql`DELETE FROM blocks WHERE blocker_id = ${caller.userId} AND target_id = ${input.id} RETURNING at`,
    )
    if (lifted) tx.changed(userRoom(input.id))
    return {}
  })

export const listBlocks: Handler<'GET /blocks'> = async ({ db, caller, input }) => {
  const after = readCursor(input.cursor, id)
  const rows = await db.rows<OutputOf<'GET /blocks'>['items'][number]>(sql`
    SELECT b.target_id, b.at, coalesce(u.handle, m.name) AS name,
      CASE WHEN u.id IS NULL THEN 'merchant' ELSE 'user' END AS kind
    FROM blocks b LEFT JOIN users u ON u.id = b.target_id LEFT JOIN merchants m ON m.id = b.target_id
    WHERE b.blocker_id = ${caller.userId} ${after ? sql`AND b.target_id > ${after}` : NO_SQL}
    ORDER BY b.target_id LIMIT ${input.limit + 1}`)
  return toPage(rows, input.limit, (row) => row.targetId)
}
