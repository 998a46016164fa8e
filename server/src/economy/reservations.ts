import { quotaPerUnit } from '@stamp/core/rules/plans'
import type { Command } from '../command/command'
import { insertRow, sql, type Sql } from '../db/sql'
import { newId } from '../ids'
import { requireStock, type Template } from './templates'

/** Holds units of a locked template until a time. Those of an unlimited one count against the quota meanwhile. */
export function setAside(tx: Command, template: Template, units: number, until: Date): string {
  requireStock(template, units)
  const id = newId()
  const { id: templateId, merchantId } = template
  tx.write(
    insertRow('reservations', {
      id,
      templateId,
      merchantId,
      units,
      quotaPerUnit: quotaPerUnit(template),
      expiresAt: until,
    }),
  )
  if (template.supply !== null) template.reserved += units
  return id
}

/** Frees one unit for the caller to issue at once. False when the reservation is used up or has ended. */
export async function takeReserved(tx: Command, template: Template, reservationId: string): Promise<boolean> {
  const taken = await tx.row(sql`UPDATE reservations SET units = units - 1
    WHERE id = ${reservationId} AND units > 0 AND expires_at > ${tx.now} RETURNING id`)
  if (taken && template.supply !== null) template.reserved -= 1
  return taken !== undefined
}

export function release(tx: Command, reservationId: string): void {
  tx.write(sql`UPDATE reservations SET units = 0 WHERE id = ${reservationId}`)
}

/** Frees the reservations whose ids the query selects, and leaves on record how many units went unclaimed. */
export function endHolds(tx: Command, ids: Sql): void {
  tx.write(sql`UPDATE reservations SET expires_at = ${tx.now} WHERE id IN (${ids})`)
}
