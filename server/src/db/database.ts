import { remembered } from '@stamp/core/rules/remembered'
import type pg from 'pg'
import { compile, identifier, json, sql, type Json, type Sql, type Statement } from './sql'

/** Rows come back in camelCase, with times as ISO strings, dates as `YYYY-MM-DD` and int8 as numbers. */
export interface Reader {
  rows<Row>(query: Sql): Promise<Row[]>
  row<Row>(query: Sql): Promise<Row | undefined>
}

export interface Writer extends Reader {
  /** Queues a write. It travels with the next read or with the commit, so it costs no round trip. */
  write(query: Sql): void
}

/** One statement that writes any number of rows, given as a JSON array. Its place among other writes must not matter. */
export interface BulkWrite {
  statement: (rows: Json) => Sql
  /** For rows that many players write, so that they are locked only during the commit. No read sees them before. */
  waitsForCommit?: boolean
}

export function bulkInsert(table: string, columnNames: string[]): BulkWrite {
  const [name, columns] = [identifier(table), identifier(...columnNames)]
  return {
    statement: (rows) =>
      sql`INSERT INTO ${name} (${columns}) SELECT ${columns} FROM jsonb_populate_recordset(NULL::${name}, ${rows})`,
  }
}

type Work<Result> = (tx: Transaction) => Promise<Result>

/** `rowId` names the only row that the work may lock. The work may run twice, but commits at most once. */
export type SharedTransaction = <Result>(rowId: string, work: Work<Result>) => Promise<Result>

export interface Database extends Reader {
  transaction: <Result>(work: Work<Result>) => Promise<Result>
  /** Like `transaction`, but shared with whatever other such work arrives at the same moment. */
  sharedTransaction: SharedTransaction
  /** Runs a statement exactly as written, for libraries that bring their own SQL. */
  raw(statement: Statement): Promise<{ rows: unknown[]; rowCount: number }>
  /** Absent on the embedded database, which no other process can share. */
  readonly pool?: pg.Pool
  close(): Promise<void>
}

export interface ArrayResult {
  fields: { name: string }[]
  rows: unknown[][]
}

export interface Connection {
  /** Runs them in order, and gives the last one's result. */
  run(statements: Statement[]): Promise<ArrayResult>
  /** Runs several statements that take no parameters, and gives the last one's rows. */
  script(text: string): Promise<unknown[]>
}

const fieldName = remembered((column: string) =>
  column.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase()),
)

function toRows<Row>(result: ArrayResult): Row[] {
  const fields = result.fields.map((field) => fieldName(field.name))
  return result.rows.map((values) => {
    const row: Record<string, unknown> = {}
    fields.forEach((field, index) => (row[field] = values[index]))
    return row as Row
  })
}

export function readerOver(run: Connection['run']): Reader {
  const rows = async <Row>(query: Sql): Promise<Row[]> => toRows(await run([compile(query)]))
  return { rows, row: async <Row>(query: Sql) => (await rows<Row>(query))[0] }
}

export class Transaction implements Writer {
  private readonly queued: Sql[] = []
  private readonly bulk = new Map<BulkWrite, object[]>()
  private ended = false

  constructor(private readonly connection: Connection) {}

  write(query: Sql): void {
    this.queued.push(query)
  }

  /** Like `write`, but all rows queued for one `BulkWrite` travel as one statement. */
  writeRow(write: BulkWrite, row: object): void {
    const rows = this.bulk.get(write)
    if (rows) rows.push(row)
    else this.bulk.set(write, [row])
  }

  async rows<Row>(query: Sql): Promise<Row[]> {
    this.queueBulk(false)
    return toRows(await this.send(query))
  }

  async row<Row>(query: Sql): Promise<Row | undefined> {
    return (await this.rows<Row>(query))[0]
  }

  script(text: string): Promise<unknown[]> {
    return this.connection.script(text)
  }

  /** Sends all that is still queued, and with it the statement, if any, that closes the transaction. */
  async sendAllWrites(...closing: Sql[]): Promise<void> {
    this.queueBulk(false)
    this.queueBulk(true)
    await this.send(...closing)
  }

  /** After this, a straggling read cannot reach a connection that another transaction now holds. */
  end(): void {
    this.ended = true
  }

  private queueBulk(isCommitting: boolean): void {
    for (const [write, rows] of this.bulk) {
      if (write.waitsForCommit && !isCommitting) continue
      this.write(write.statement(json(rows)))
      this.bulk.delete(write)
    }
  }

  private send(...queries: Sql[]): Promise<ArrayResult> {
    if (this.ended) return Promise.reject(new Error('The transaction has ended'))
    return this.connection.run([...this.queued.splice(0), ...queries].map((query) => compile(query)))
  }
}
