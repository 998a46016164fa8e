import pg from 'pg'
import { readerOver, Transaction, type ArrayResult, type Connection, type Database } from './database'
import { PARSERS } from './parsers'
import type { Statement } from './sql'

const POOL_SIZE = 20
const CONNECT_TIMEOUT_MS = 10_000
/** Frees the locks of a server that vanished in the middle of a transaction. */
const IDLE_IN_TRANSACTION_MS = 30_000

const statementNames = new Map<string, string>()

function prepared({ text, values }: Statement): pg.QueryArrayConfig {
  let name = statementNames.get(text)
  if (name === undefined) {
    name = `s${statementNames.size}`
    statementNames.set(text, name)
  }
  return { name, text, values, rowMode: 'array' }
}

/** Statements started in the same tick leave in one packet and share one round trip. */
function pipelined(client: pg.PoolClient): Connection {
  const { stream } = client.connection
  return {
    run(statement): Promise<ArrayResult> {
      if (!stream.writableCorked) {
        stream.cork()
        process.nextTick(() => stream.uncork())
      }
      return client.query(prepared(statement))
    },
    async script(text): Promise<unknown[]> {
      const results = [await client.query<Record<string, unknown>>(text)].flat()
      return results.at(-1)?.rows ?? []
    },
  }
}

async function inTransaction<Result>(
  pool: pg.Pool,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect()
  const connection = pipelined(client)
  const control = (text: string): Promise<unknown> => connection.run({ text, values: [] })
  const tx = new Transaction(connection)
  let broken = false
  try {
    const [, result] = await Promise.all([control('BEGIN'), work(tx)])
    // When a write fails, PostgreSQL turns the COMMIT behind it into a rollback.
    await Promise.all([tx.sendWrites(), control('COMMIT')])
    return result
  } catch (error) {
    tx.end()
    await control('ROLLBACK').catch(() => (broken = true))
    throw error
  } finally {
    tx.end()
    client.release(broken)
  }
}

export function openPostgres(connectionString: string, onError: (error: Error) => void): Database {
  const types = new pg.TypeOverrides()
  for (const [type, parser] of Object.entries(PARSERS)) types.setTypeParser(Number(type), parser)
  const pool = new pg.Pool({
    connectionString,
    types,
    pipeline: true,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_MS,
    keepAlive: true,
  })
  // Without listeners, a dropped connection would end the process.
  pool.on('error', () => undefined)
  pool.on('connect', (client) => client.on('error', onError))

  return {
    ...readerOver((statement) => pool.query(prepared(statement))),
    pool,
    transaction: (work) => inTransaction(pool, work),
    async raw({ text, values }) {
      const { rows, rowCount } = await pool.query(text, values)
      return { rows, rowCount: rowCount ?? 0 }
    },
    close: () => pool.end(),
  }
}
