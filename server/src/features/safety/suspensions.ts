import { id } from '@stamp/core/contract/fields'
import type { OutputOf } from '@stamp/core/contract/index'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { readCursor, toPage } from '../../db/paging'
import { NO_SQL, sql, updateRow } from '../../db/sql'
import type { Handler } from '../../http/feature'
import { merchantRoom, userRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'

function setStatus(tx: Command, player: Player, status: Player['status']): void {
  tx.write(updateRow('users', player.id, { status }))
  if (player.merchantId) tx.write(updateRow('merchants', player.merchantId, { status }))
}

/** Drops the account's sockets, and those of its shop's devices, once the command has committed. */
export function dropSockets(tx: Command, { id: userId, merchantId }: Player): void {
  tx.afterCommit((realtime) => {
    realtime.signOut(userRoom(userId))
    if (merchantId) realtime.signOut(merchantRoom(merchantId))
  })
}

export const suspendUser: Handler<'POST /users/:id/suspend'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(input.id)
    if (player.roles.includes('moderator')) refuse('moderator-protected')
    setStatus(tx, player, 'suspended')
    tx.write(sql`UPDATE reports SET state = 'upheld', closed_by = ${caller.userId}, closed_at = ${tx.now}
      WHERE account_id = ${player.id} AND state = 'open'`)
    dropSockets(tx, player)
    return {}
  })

export const restoreUser: Handler<'POST /users/:id/restore'> = ({ command, input }) =>
  command(async (tx) => {
    setStatus(tx, await tx.lockPlayer(input.id), 'active')
    return {}
  })

export const listSuspensions: Handler<'GET /suspensions'> = async ({ db, input }) => {
  const after = readCursor(input.cursor, id)
  const rows = await db.rows<OutputOf<'GET /suspensions'>['items'][number]>(sql`
    SELECT u.id, u.handle, m.name AS merchant_name FROM users u LEFT JOIN merchants m ON m.id = u.merchant_id
    WHERE u.status = 'suspended' ${after ? sql`AND u.id > ${after}` : NO_SQL}
    ORDER BY u.id LIMIT ${input.limit + 1}`)
  return toPage(rows, input.limit, (row) => row.id)
}
