import type { z } from 'zod'
import { refuse } from '../refusal'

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

/** The sort key that `toPage` wrote, or undefined on the first page. */
export function readCursor<Key>(cursor: string | undefined, shape: z.ZodType<Key>): Key | undefined {
  if (cursor === undefined) return undefined
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()))
  } catch {
    return refuse('invalid-input', { field: 'cursor', reason: 'pass the `next` of the page before' })
  }
}
