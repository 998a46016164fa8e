import type { Command } from '../../command/command'
import { sql } from '../../db/sql'
import { endHolds } from '../../economy/reservations'

/** Retiring an item ends its airdrops, so their unclaimed units go back to the supply and the quota. */
export function releaseAirdropsOf(tx: Command, merchantId: string, templateId: string): void {
  endHolds(
    tx,
    sql`SELECT reservation_id FROM airdrops
    WHERE merchant_id = ${merchantId} AND template_id = ${templateId} AND state = 'sent' AND ends_at > ${tx.now}`,
  )
}
