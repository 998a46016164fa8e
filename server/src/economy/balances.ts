import { isoTime } from '@stamp/core/rules/dates'
import type { Balance } from '@stamp/core/rules/ledger'
import { rankForXp } from '@stamp/core/rules/ranks'
import type { Command } from '../command/command'
import type { Player } from '../command/player'
import { bulkInsert } from '../db/bulk'
import { refuse } from '../refusal'
import type { Cause } from './ledger'

const ENTRIES = bulkInsert('ledger', ['command_id', 'at', 'user_id', 'asset', 'amount', 'reason'])

/** Adds to a balance, or takes from it with no check, as a refund does. */
export function adjustBalance(
  tx: Command,
  player: Player,
  balance: Balance,
  amount: number,
  cause: Pick<Cause, 'reason'>,
): void {
  if (amount === 0) return
  const rankBefore = rankForXp(player.xp)
  player[balance] += amount
  const at = isoTime(tx.now.getTime())
  tx.writeRow(ENTRIES, {
    command_id: tx.id,
    at,
    user_id: player.id,
    asset: balance,
    amount,
    reason: cause.reason,
  })
  const rankIndex = rankForXp(player.xp)
  if (rankIndex > rankBefore) tx.report(player, { kind: 'ranked-up', rankIndex })
}

export function spend(
  tx: Command,
  player: Player,
  currency: 'gold' | 'silver',
  price: number,
  cause: Pick<Cause, 'reason'>,
): void {
  if (player[currency] < price) refuse(`not-enough-${currency}`, { missing: price - player[currency] })
  adjustBalance(tx, player, currency, -price, cause)
}
