import { dataTables } from '../../src/backup/format'
import type { Reader } from '../../src/db/database'
import { identifier, sql } from '../../src/db/sql'

/** Every row of every table, for comparing a database with itself or with another. */
export async function contentsOf(db: Reader, except: string[] = []) {
  const contents: Record<string, Record<string, unknown>[]> = {}
  for (const { name } of await dataTables(db)) {
    if (except.includes(name)) continue
    contents[name] = await db.rows(
      sql`SELECT * FROM ${identifier(name)} stored ORDER BY (stored.*)::text COLLATE "C"`,
    )
  }
  return contents
}
