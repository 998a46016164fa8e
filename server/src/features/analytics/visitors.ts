import { NO_SQL, sql, type Sql } from '../../db/sql'

/** True when the user has checked in at any of the merchant's branches, ever or since a time. Each is a value or a column. */
export function hasVisited(userId: string | Sql, merchantId: string | Sql, since?: Sql): Sql {
  return sql`EXISTS (SELECT FROM visitors visit WHERE visit.user_id = ${userId} AND visit.merchant_id = ${merchantId}
    ${since ? sql`AND visit.last_at >= ${since}` : NO_SQL})`
}
