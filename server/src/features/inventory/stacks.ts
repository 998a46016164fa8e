// SQL over a row of `stacks` aliased `s`.
import { ITEM_TYPES, type ItemType } from '@stamp/core/rules/items'
import { sql, type Sql } from '../../db/sql'
import { merchantVisibleTo } from '../../db/visibility'

export const shelfOf = (type: ItemType): number => ITEM_TYPES.indexOf(type) + 1

const IN_STACK = sql`i.owner_id = s.owner_id AND i.template_id = s.template_id AND i.state = s.state
  AND i.state IN ('owned', 'listed')`
const EXPIRY = sql`coalesce(i.expires_at, 'infinity')`

/** The stack's unexpired units in the order to spend them: the first to expire, then the oldest. */
export function unitsOfStack(now: Date): Sql {
  return sql`SELECT i.id, i.code, i.serial, i.source, i.note, i.acquired_at, i.expires_at FROM items i
    WHERE ${IN_STACK} AND ${EXPIRY} > ${now} ORDER BY ${EXPIRY}, i.id`
}

/** How many of the stack's units have not expired. Only a stack with an expired unit needs counting. */
export function unitCount(now: Date): Sql {
  return sql`(CASE WHEN s.by_expiry > ${now.getTime()} THEN s.units
    ELSE s.units - (SELECT count(*) FROM items i WHERE ${IN_STACK} AND ${EXPIRY} <= ${now}) END)`
}

export function hasUnitExpiring(now: Date, by: Date): Sql {
  return sql`(s.by_expiry <= ${by.getTime()} AND (s.by_expiry > ${now.getTime()}
    OR EXISTS (SELECT FROM items i WHERE ${IN_STACK} AND ${EXPIRY} > ${now} AND ${EXPIRY} <= ${by})))`
}

/** True for `merchants m` unless it is hidden from the player. A block or a closure never hides what they hold. */
export function shopKnownTo(userId: string): Sql {
  return sql`(EXISTS (SELECT FROM stacks s WHERE s.owner_id = ${userId} AND s.merchant_id = m.id)
    OR ${merchantVisibleTo(userId)})`
}

/** The columns of a `ShopSummary`, from `merchants m`. */
export const SHOP_COLUMNS = sql`m.id, m.name, m.category, m.logo_url`
