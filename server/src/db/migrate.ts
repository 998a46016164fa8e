import Postgrator from 'postgrator'
import { MIGRATIONS_DIR } from '../paths'
import { SetupError } from '../setup-error'
import type { Database, Transaction } from './database'
import { sql } from './sql'

const MIGRATION_LOCK = 3050

export function migrator(tx: Transaction): Postgrator {
  return new Postgrator({
    driver: 'pg',
    // A glob needs forward slashes, and the folder's own name must not be read as a pattern.
    migrationPattern: `${MIGRATIONS_DIR.replaceAll('\\', '/').replace(/[*?[\]{}()]/g, '\\$&')}/*.sql`,
    schemaTable: 'schema_version',
    newline: 'LF',
    execQuery: async (query) => ({ rows: await tx.script(query) }),
    execSqlScript: async (script) => void (await tx.script(script)),
  })
}

/** Applies what is missing, all or nothing. Servers that start together take turns. */
export function migrate(db: Database): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.row(sql`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`)
    const postgrator = migrator(tx)
    if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
      throw new SetupError('This database was written by a newer release. Upgrade the server to open it.')
    }
    await postgrator.migrate()
  })
}
