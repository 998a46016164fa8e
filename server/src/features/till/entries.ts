import type { ItemSummary } from '@stamp/core/contract/shapes'
import type { TillEntry } from '@stamp/core/contract/till'
import type { EntryMethod } from '@stamp/core/rules/till'
import { dateIn } from '@stamp/core/rules/zones'
import type { Command } from '../../command/command'
import type { Reader } from '../../db/database'
import { insertRow, sql, type Sql } from '../../db/sql'
import { ITEM_SUMMARY_COLUMNS } from '../../economy/templates'
import type { TillCaller } from '../../http/callers'
import { newId } from '../../ids'
import { merchantRoom } from '../../realtime/rooms'

/** Takes what follows WHERE, over `till_entries e`. */
export async function readEntries(db: Reader, which: Sql): Promise<TillEntry[]> {
  const rows = await db.rows<Omit<TillEntry, 'item'> & ItemSummary>(sql`
    SELECT e.id, e.kind, e.branch_id, e.device_id, d.label AS device_label, u.handle, e.doubled, e.method,
      cardinality(e.item_ids) AS quantity, e.at, e.undone_at, ${ITEM_SUMMARY_COLUMNS}
    FROM till_entries e JOIN users u ON u.id = e.user_id LEFT JOIN devices d ON d.id = e.device_id
      JOIN templates t ON t.id = e.template_id JOIN merchants m ON m.id = t.merchant_id
    WHERE ${which}`)
  // The contract keeps each field on its own side.
  return rows.map((row) => ({ ...row, item: row }))
}

/** Gives the entry as it now stands, and tells the shop's other screens of it. */
export async function announceEntry(tx: Command, till: TillCaller, id: string): Promise<TillEntry> {
  tx.changed(merchantRoom(till.merchantId))
  const [entry] = (await readEntries(tx, sql`e.id = ${id}`)) as [TillEntry]
  return entry
}

interface NewEntry {
  kind: TillEntry['kind']
  userId: string
  templateId: string
  itemIds: string[]
  doubled?: boolean
  method?: EntryMethod
}

export function logEntry(tx: Command, till: TillCaller, entry: NewEntry): Promise<TillEntry> {
  const { branchId, deviceId, timeZone } = till
  const id = newId()
  tx.write(
    insertRow('till_entries', {
      ...entry,
      id,
      branchId,
      deviceId,
      at: tx.now,
      day: dateIn(tx.now, timeZone),
    }),
  )
  return announceEntry(tx, till, id)
}
