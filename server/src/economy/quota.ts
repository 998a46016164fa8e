import { PLANS, tierInForce, type PlanLimits, type PlanTier } from '@stamp/core/rules/plans'
import type { Command } from '../command/command'
import type { Reader } from '../db/database'
import { sql } from '../db/sql'
import { refuse } from '../refusal'

/** A merchant's plan as it stands now. */
export interface MerchantPlan {
  merchantId: string
  /** The tier in force: `free` after a lapse. */
  planTier: PlanTier
  planExpiresAt: string | null
  limits: PlanLimits
  mintQuotaTotal: number
  /** Includes units set aside for an airdrop that is still open. */
  mintedCount: number
  /** Below zero when rewards that players earned have overdrawn it. */
  quotaLeft: number
}

interface PlanRow extends Pick<MerchantPlan, 'planTier' | 'planExpiresAt' | 'mintedCount'> {
  packQuota: number
}

export async function readPlan(db: Reader, merchantId: string, now: Date): Promise<MerchantPlan> {
  const row = await db.row<PlanRow>(sql`
    SELECT CASE WHEN basic_follows AND plan_expires_at <= ${now} THEN 'basic' ELSE plan_tier END AS plan_tier,
      CASE WHEN basic_follows AND plan_expires_at <= ${now} THEN basic_expires_at ELSE plan_expires_at END
        AS plan_expires_at,
      pack_quota, minted_count + (
      SELECT coalesce(sum(r.units * r.quota_per_unit), 0) FROM reservations r
      WHERE r.merchant_id = m.id AND r.quota_per_unit > 0 AND r.units > 0 AND r.expires_at > ${now}) AS minted_count
    FROM merchants m WHERE id = ${merchantId}`)
  if (!row) refuse('not-found')
  const planTier = tierInForce(row, now)
  const limits = PLANS[planTier]
  const mintQuotaTotal = limits.includedQuota + row.packQuota
  const { planExpiresAt, mintedCount } = row
  const quotaLeft = mintQuotaTotal - mintedCount
  return { merchantId, planTier, planExpiresAt, limits, mintQuotaTotal, mintedCount, quotaLeft }
}

/** Take this last of all locks, before checking any limit of the plan. */
export async function lockPlan(tx: Command, merchantId: string): Promise<MerchantPlan> {
  const [, plan] = await Promise.all([
    tx.rows(sql`SELECT FROM merchants WHERE id = ${merchantId} FOR NO KEY UPDATE`),
    readPlan(tx, merchantId, tx.now),
  ])
  return plan
}

export function requireQuota(plan: MerchantPlan, needed: number): void {
  if (needed > plan.quotaLeft) refuse('quota-spent', { needed, left: Math.max(0, plan.quotaLeft) })
}

/** Issuing and revoking units call this themselves; minting a template must. */
export function chargeQuota(tx: Command, merchantId: string, units: number): void {
  if (units !== 0)
    tx.write(sql`UPDATE merchants SET minted_count = minted_count + ${units} WHERE id = ${merchantId}`)
}
