import type { z } from 'zod'
import { refuse } from '../refusal'
import { sql, type Sql } from './sql'

export interface Page<Row> {
  items: Row[]
  next?: string
}

/** Turns rows read with `LIMIT limit + 1` into a page whose cursor is the last row's sort key. */
export function toPage<Row>(rows: Row[], limit: number, sortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit)
  const last = items.at(-1)
  if (rows.length <= limit || last === undefined) return { items }
  return { items, next: Buffer.from(JSON.stringify(sortKey(last))).toString('base64url') }
}

/** For a page with many joins. Seeing the number, PostgreSQL would plan on every call, at more cost than it saves. */
export function plannedOnceLimit(limit: number): Sql {
  return sql`LIMIT (SELECT ${limit + 1}::int)`
}

/** The sort key that `toPage` wrote, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, shape: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    return refuse('invalid-input', { field: 'cursor', reason: 'pass the `next` of the page before' })
  }
}
