import { createWriteStream, existsSync } from 'node:fs'
import { rename, rm } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { createGzip } from 'node:zlib'
import type { Database, Transaction } from '../db/database'
import { migrator } from '../db/migrate'
import { identifier, sql } from '../db/sql'
import { SetupError } from '../setup-error'
import { dataTables, FORMAT } from './format'

/** Small, because a row can hold a picture. */
const FETCH_BATCH = 'FETCH 200 FROM backup'

async function* lines(tx: Transaction, schemaVersion: number): AsyncGenerator<string> {
  yield `${JSON.stringify({ format: FORMAT, schemaVersion })}\n`
  for (const { name } of await dataTables(tx)) {
    await tx.rows(
      sql`DECLARE backup CURSOR FOR SELECT (stored.*)::text AS text FROM ${identifier(name)} stored`,
    )
    for (let rows = await tx.script(FETCH_BATCH); rows.length > 0; rows = await tx.script(FETCH_BATCH)) {
      yield `${JSON.stringify({ table: name, rows: (rows as { text: string }[]).map((row) => row.text) })}\n`
    }
    await tx.script('CLOSE backup')
  }
}

/** Saves one moment of the database, even while servers write to it. The file appears only when it is whole. */
export async function writeBackup(db: Database, file: string): Promise<void> {
  if (existsSync(file)) throw new SetupError(`${file} already exists. Choose another name.`)
  const draft = `${file}.partial`
  try {
    await db.transaction(async (tx) => {
      await tx.script('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY')
      const schemaVersion = await migrator(tx).getDatabaseVersion()
      if (schemaVersion === 0) throw new SetupError('This database holds nothing to back up.')
      await pipeline(
        lines(tx, schemaVersion),
        createGzip(),
        createWriteStream(draft, { mode: 0o600, flush: true }),
      )
    })
    await rename(draft, file)
  } catch (error) {
    await rm(draft, { force: true })
    throw error instanceof SetupError ? error : new SetupError(`No backup was written. ${String(error)}`)
  }
}
