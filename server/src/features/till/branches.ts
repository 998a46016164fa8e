import type { Place } from '@stamp/core/contract/till'
import type { Reader } from '../../db/database'
import { sql, type Sql } from '../../db/sql'
import { refuse } from '../../refusal'

export interface Branch extends Place {
  timeZone: string
  qrSecret: string
}

/** An open branch, if it also meets a condition over `b` and its merchant `m`. */
export function findBranch(db: Reader, branchId: string, condition: Sql): Promise<Branch | undefined> {
  return db.row(sql`
    SELECT b.id AS branch_id, b.name AS branch_name, b.time_zone, b.qr_secret,
      m.id AS merchant_id, m.name AS merchant_name, m.logo_url, m.category
    FROM branches b JOIN merchants m ON m.id = b.merchant_id
    WHERE b.id = ${branchId} AND b.closed_at IS NULL AND ${condition}`)
}

export async function ownBranch(db: Reader, merchantId: string, branchId: string): Promise<Branch> {
  return (await findBranch(db, branchId, sql`m.id = ${merchantId}`)) ?? refuse('not-found')
}
