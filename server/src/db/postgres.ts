import pg from 'pg'
import { runBatch } from './batch'
import { readerOver, Transaction, type ArrayResult, type Connection, type Database } from './database'
import { isOutage } from './errors'
import { sharing } from './shared-transactions'
import { sql, type Statement } from './sql'

const POOL_SIZE = 20
const CONNECT_TIMEOUT_MS = 10_000
/** A new connection starts with cold caches and no prepared statements, so one is kept through a lull. */
const KEEP_IDLE_MS = 300_000
/** Frees the locks of a server that vanished in the middle of a transaction. */
const IDLE_IN_TRANSACTION_MS = 30_000

const BEGIN: Statement = { text: 'BEGIN', values: [] }

const nextTick = (): Promise<void> => new Promise((resolve) => process.nextTick(resolve))

/** Statements that start in the same tick, or while others are under way, share one round trip. */
function batching(client: pg.PoolClient): Connection {
  let last: Promise<unknown> = Promise.resolve()
  let open: { statements: Statement[]; results: Promise<ArrayResult[]> } | undefined

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = last.then(nextTick, nextTick).then(work)
    last = result
    return result
  }

  return {
    run(added) {
      if (!open) {
        const statements: Statement[] = []
        const results = inTurn(() => {
          if (open?.statements === statements) open = undefined
          return runBatch(client, statements)
        })
        open = { statements, results }
      }
      const index = open.statements.push(...added) - 1
      return open.results.then((results) => results[index] as ArrayResult)
    },
    script(text) {
      open = undefined
      return inTurn(async () => [await client.query<Record<string, unknown>>(text)].flat().at(-1)?.rows ?? [])
    },
  }
}

async function withClient<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect()
  try {
    const result = await work(client)
    client.release()
    return result
  } catch (error) {
    client.release(isOutage(error))
    throw error
  }
}

async function inTransaction<Result>(
  connection: Connection,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const tx = new Transaction(connection)
  try {
    const [, result] = await Promise.all([connection.run([BEGIN]), work(tx)])
    await tx.sendAllWrites(sql`COMMIT`)
    return result
  } catch (error) {
    tx.end()
    // As a script, so that it cannot be skipped behind a failing statement of the same batch.
    await connection.script('ROLLBACK')
    throw error
  } finally {
    tx.end()
  }
}

export function openPostgres(connectionString: string, onError: (error: Error) => void): Database {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    idleTimeoutMillis: KEEP_IDLE_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_MS,
    keepAlive: true,
  })
  // Without listeners, a dropped connection would end the process.
  pool.on('error', () => undefined)
  pool.on('connect', (client) => client.on('error', onError))

  const transaction: Database['transaction'] = (work) =>
    withClient(pool, (client) => inTransaction(batching(client), work))

  return {
    ...readerOver((statements) =>
      withClient(pool, async (client) => (await runBatch(client, statements)).at(-1) as ArrayResult),
    ),
    pool,
    transaction,
    sharedTransaction: sharing(transaction),
    async raw({ text, values }) {
      const { rows, rowCount } = await pool.query(text, values)
      return { rows, rowCount: rowCount ?? 0 }
    },
    close: () => pool.end(),
  }
}
