import { BALANCES } from '@stamp/core/rules/ledger'
import { sql, updateRow } from '../../db/sql'
import { adjustBalance } from '../../economy/balances'
import type { Handler } from '../../http/feature'
import { dropSockets } from '../safety/suspensions'

/** The row stays, without its identity, so that the ledger and other players' histories still add up. */
export const deleteAccount: Handler<'DELETE /me'> = ({ command, caller }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(caller.userId)
    dropSockets(tx, player)
    await tx.announceDeletion(player)
    for (const balance of BALANCES)
      adjustBalance(tx, player, balance, -player[balance], { reason: 'account-deleted' })
    player.counters = {}
    player.timeZone = 'UTC'

    tx.write(sql`DELETE FROM sign_ins WHERE email = (SELECT email FROM users WHERE id = ${player.id})`)
    tx.write(sql`DELETE FROM sessions WHERE user_id = ${player.id}`)
    tx.write(sql`DELETE FROM idempotency_keys WHERE caller_id = ${player.id}`)
    // No one can choose this handle, as it has a character that handles may not.
    tx.write(
      updateRow('users', player.id, {
        status: 'deleted',
        email: null,
        handle: '—',
        handleKey: null,
        roles: [],
      }),
    )
    return {}
  })
