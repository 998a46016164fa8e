import type { DayFigures, Figures } from '@stamp/core/contract/analytics'
import { OUTSTANDING_CEILING } from '@stamp/core/rules/analytics'
import { addDays } from '@stamp/core/rules/dates'
import { dateIn } from '@stamp/core/rules/zones'
import { NO_SQL, sql, type Sql } from '../../db/sql'
import { readPlan } from '../../economy/quota'
import { WAS_ISSUED } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { readBranches } from '../merchants/branches'

/** A branch takes one check-in a day from a player, so there its check-ins are its unique visitors. */
function sums(scope: 'branch' | 'merchant'): Sql {
  return sql`coalesce(sum(f.check_ins), 0) AS check_ins, coalesce(sum(f.redemptions), 0) AS redemptions,
    coalesce(sum(${scope === 'branch' ? sql`f.check_ins` : sql`f.arrivals`}), 0) AS visitors`
}

function countHeld(merchantId: string, type: Sql, now: Date): Sql {
  return sql`(SELECT count(*) FROM (SELECT FROM items
    WHERE merchant_id = ${merchantId} AND type = ${type} AND state IN ('owned', 'listed')
      AND coalesce(expires_at, 'infinity') > ${now} LIMIT ${OUTSTANDING_CEILING}) held)`
}

export const readAnalytics: Handler<'GET /merchants/:id/analytics'> = async ({ db, input, now }) => {
  const { id, branchId } = input
  const [{ limits }, open] = await Promise.all([readPlan(db, id, now), readBranches(db, id)])
  const branches = open.filter((branch) => !branchId || branch.id === branchId)
  if (branchId && branches.length === 0) refuse('not-found')
  // The latest of the branches' dates, so that none has figures past the chart's end.
  const todays = branches.map((branch) => dateIn(now, branch.timeZone))
  const last = todays.sort().at(-1) ?? dateIn(now, 'UTC')
  const length = Math.min(input.days, limits.analyticsDays)
  const first = addDays(last, 1 - length)

  const [counted, outstanding] = await Promise.all([
    db.rows<DayFigures>(sql`SELECT f.day, ${sums(branchId ? 'branch' : 'merchant')} FROM daily_figures f
      WHERE f.merchant_id = ${id} AND f.day BETWEEN ${first} AND ${last}
        ${branchId ? sql`AND f.branch_id = ${branchId}` : NO_SQL}
      GROUP BY f.day`),
    db.row<{ stamps: number; coupons: number }>(
      sql`SELECT ${countHeld(id, sql`'stamp'`, now)} AS stamps, ${countHeld(id, sql`'coupon'`, now)} AS coupons`,
    ),
  ])
  const byDay = new Map(counted.map((figures) => [figures.day, figures]))
  const days = Array.from({ length }, (_, index) => addDays(first, index)).map(
    (day) => byDay.get(day) ?? { day, checkIns: 0, redemptions: 0, visitors: 0 },
  )
  return { days, historyDays: limits.analyticsDays, outstanding: outstanding ?? refuse('not-found') }
}

export const readDashboard: Handler<'GET /merchants/:id/dashboard'> = async ({ db, input: { id }, now }) => {
  const branches = await readBranches(db, id)
  const branchIds = branches.map((branch) => branch.id)
  const todays = branches.map((branch) => dateIn(now, branch.timeZone))
  const row = await db.row<Figures & { hasStampCard: boolean; hasGivenStamp: boolean }>(sql`
    SELECT ${sums('merchant')},
      EXISTS (SELECT FROM stamp_cards WHERE merchant_id = ${id} AND retired_at IS NULL) AS has_stamp_card,
      EXISTS (SELECT FROM templates t WHERE t.merchant_id = ${id} AND t.type = 'stamp' AND ${WAS_ISSUED})
        AS has_given_stamp
    FROM unnest(${branchIds}::uuid[], ${todays}::text[]) today (branch_id, day)
    JOIN daily_figures f ON f.merchant_id = ${id} AND f.day = today.day::date AND f.branch_id = today.branch_id`)
  const { hasStampCard, hasGivenStamp, ...today } = row ?? refuse('not-found')
  return { today, hasStampCard, hasGivenStamp }
}
