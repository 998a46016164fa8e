// A backup is gzipped lines of JSON: a header, then batches of rows. A row is in PostgreSQL's own text form,
// which is exact for every type and the same on both databases. Gzip's checksum exposes a damaged file.
import { z } from 'zod'
import type { Reader } from '../db/database'
import { sql } from '../db/sql'

export const FORMAT = 'loyalty-stamp-backup'

export const header = z.object({ format: z.literal(FORMAT), schemaVersion: z.int().min(1) })
export const batch = z.object({ table: z.string(), rows: z.array(z.string()) })

export interface Table {
  name: string
  /** Without generated columns, which cannot be written. */
  columns: string[]
}

export function dataTables(db: Reader): Promise<Table[]> {
  return db.rows(sql`
    SELECT table_name::text AS name, array_agg(column_name::text ORDER BY ordinal_position) AS columns
    FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
    WHERE table_schema = current_schema() AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
      AND table_name <> 'schema_version'
    GROUP BY table_name ORDER BY table_name`)
}
