import type { TillEntry } from '@stamp/core/contract/till'
import { MINUTE_MS, type LocalDate } from '@stamp/core/rules/dates'
import { canStillUndo, TILL } from '@stamp/core/rules/till'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { sql, updateRow } from '../../db/sql'
import { revokeItems } from '../../economy/issue'
import { readItem, setItemState, type Item } from '../../economy/items'
import { activityItemOf, lockTemplate } from '../../economy/templates'
import type { TillCaller } from '../../http/callers'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { announceEntry } from './entries'

interface StoredEntry extends Pick<TillEntry, 'kind' | 'doubled' | 'at' | 'undoneAt'> {
  userId: string
  templateId: string
  itemIds: [string, ...string[]]
  day: LocalDate
}

async function readUndoable(tx: Command, till: TillCaller, id: string): Promise<StoredEntry> {
  const entry = await tx.row<StoredEntry>(
    sql`SELECT * FROM till_entries WHERE id = ${id} AND branch_id = ${till.branchId}`,
  )
  if (!entry) refuse('not-found')
  if (entry.undoneAt) refuse('already-undone')
  if (!canStillUndo(entry, tx.now)) refuse('undo-too-late', { minutes: TILL.undoMs / MINUTE_MS })
  return entry
}

async function undoGrant(tx: Command, till: TillCaller, player: Player, entry: StoredEntry): Promise<void> {
  // A unit that was given away and given back has another source.
  const untouched = await tx.rows<Item>(sql`SELECT * FROM items
    WHERE id = ANY(${entry.itemIds}::uuid[]) AND owner_id = ${player.id} AND state = 'owned' AND source = 'till'`)
  if (untouched.length < entry.itemIds.length) refuse('undo-items-moved')
  revokeItems(tx, player, await lockTemplate(tx, entry.templateId), untouched, till.branchId)
  if (entry.doubled) {
    // If the player has armed another since, the two wait in line: a grant spends only one.
    player.powerUps = {
      ...player.powerUps,
      doubleStampsAt: [...player.powerUps.doubleStampsAt, till.merchantId],
    }
  }
}

async function undoRedemption(
  tx: Command,
  till: TillCaller,
  player: Player,
  entry: StoredEntry,
): Promise<void> {
  const { merchantId, branchId } = till
  const coupon = await readItem(tx, player.id, entry.itemIds[0], tx.now)
  setItemState(tx, [coupon], 'owned', { reason: 'undo', branchId })
  const item = activityItemOf(coupon.template)
  tx.report(player, {
    kind: 'coupon-redeemed',
    item,
    merchantId,
    branchId,
    branchDay: entry.day,
    undoes: entry.at,
  })
}

/** Quests and achievements hear of the reversal, and refuse it if they have paid a reward on it. */
export const undo: Handler<'POST /till/entries/:id/undo'> = ({ command, caller: till, input: { id } }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer((await readUndoable(tx, till, id)).userId)
    // Another till may have undone it while this one waited for the lock.
    const entry = await readUndoable(tx, till, id)
    await (entry.kind === 'grant' ? undoGrant : undoRedemption)(tx, till, player, entry)
    tx.write(updateRow('till_entries', id, { undoneAt: tx.now }))
    return announceEntry(tx, till, id)
  })
