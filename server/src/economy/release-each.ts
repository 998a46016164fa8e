import type { Command } from '../command/command'
import { sql, type Sql } from '../db/sql'

/** Frees every reservation whose id the query selects, in one statement however many there are. */
export function releaseEach(tx: Command, ids: Sql): void {
  tx.write(sql`UPDATE reservations SET units = 0 WHERE id IN (${ids})`)
}
