import { createReadStream } from 'node:fs'
import { createInterface } from 'node:readline'
import { pipeline } from 'node:stream'
import { createGunzip } from 'node:zlib'
import type { Database, Transaction } from '../db/database'
import { migrator } from '../db/migrate'
import { identifier, sql } from '../db/sql'
import { SetupError } from '../setup-error'
import { batch, dataTables, header } from './format'

async function* records(file: string): AsyncGenerator<unknown> {
  // A failure of either stream reaches the loop below, so the callback has nothing to do.
  const input = pipeline(createReadStream(file), createGunzip(), () => undefined)
  for await (const line of createInterface({ input })) yield JSON.parse(line)
}

/** Drops the foreign keys so that tables can load in any order, and gives the script that puts them back. */
async function dropForeignKeys(tx: Transaction): Promise<string> {
  const keys = await tx.rows<{ drop: string; add: string }>(sql`
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I;', conrelid::regclass, conname) AS drop,
      format('ALTER TABLE %s ADD CONSTRAINT %I %s;', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS add
    FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace`)
  await tx.script(keys.map((key) => key.drop).join(''))
  return keys.map((key) => key.add).join('')
}

async function advanceSequences(tx: Transaction): Promise<void> {
  const sequences = await tx.rows<{ advance: string }>(sql`
    SELECT format('SELECT setval(%L, max(%I)) FROM %I;', sequence, column_name, table_name) AS advance
    FROM information_schema.columns,
      pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) AS sequence
    WHERE table_schema = current_schema() AND sequence IS NOT NULL`)
  await tx.script(sequences.map((sequence) => sequence.advance).join(''))
}

async function load(tx: Transaction, source: AsyncGenerator<unknown>): Promise<void> {
  const first = header.safeParse((await source.next()).value)
  if (!first.success) throw new Error('It is not a Loyalty Stamp backup.')
  const postgrator = migrator(tx)
  if ((await postgrator.getDatabaseVersion()) > 0) {
    throw new Error(
      'This database is already in use. Restore into a new DATA_DIR or an empty PostgreSQL database.',
    )
  }
  const { schemaVersion } = first.data
  if (schemaVersion > (await postgrator.getMaxVersion())) throw new Error('A newer release wrote it.')
  await postgrator.migrate(String(schemaVersion))

  const tables = new Map((await dataTables(tx)).map(({ name, columns }) => [name, columns]))
  const addForeignKeys = await dropForeignKeys(tx)
  for await (const record of source) {
    const { table, rows } = batch.parse(record)
    const columns = identifier(...(tables.get(table) ?? []))
    await tx.rows(sql`INSERT INTO ${identifier(table)} (${columns}) OVERRIDING SYSTEM VALUE
      SELECT ${columns} FROM unnest(${rows}::text[]::${identifier(table)}[])`)
  }
  await tx.script(addForeignKeys)
  await advanceSequences(tx)
  await postgrator.migrate()
  await tx.script('ANALYZE')
}

/** Loads a backup of this or any earlier release into an unused database, all or nothing. */
export async function restoreBackup(db: Database, file: string): Promise<void> {
  try {
    await db.transaction((tx) => load(tx, records(file)))
  } catch (error) {
    throw new SetupError(`Nothing was restored from ${file}. ${error instanceof Error ? error.message : ''}`)
  }
}
