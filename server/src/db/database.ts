import { remembered } from '@stamp/core/rules/remembered'
import type pg from 'pg'
import { compile, type Sql, type Statement } from './sql'

/** Rows come back in camelCase, with times as ISO strings, dates as `YYYY-MM-DD` and int8 as numbers. */
export interface Reader {
  rows<Row>(query: Sql): Promise<Row[]>
  row<Row>(query: Sql): Promise<Row | undefined>
}

export interface Writer extends Reader {
  /** Queues a write. It travels with the next read or with the commit, so it costs no round trip. */
  write(query: Sql): void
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
  private readonly last: { order: string; query: Sql }[] = []
  private ended = false

  constructor(private readonly connection: Connection) {}

  write(query: Sql): void {
    this.queued.push(query)
  }

  /** For rows that many players write: they are locked only at the commit, and always in this order. */
  writeLast(order: string, query: Sql): void {
    this.last.push({ order, query })
  }

  async rows<Row>(query: Sql): Promise<Row[]> {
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
    this.last.sort((one, other) => Number(one.order > other.order) - Number(one.order < other.order))
    for (const { query } of this.last.splice(0)) this.write(query)
    await this.send(...closing)
  }

  /** After this, a straggling read cannot reach a connection that another transaction now holds. */
  end(): void {
    this.ended = true
  }

  private send(...queries: Sql[]): Promise<ArrayResult> {
    if (this.ended) return Promise.reject(new Error('The transaction has ended'))
    return this.connection.run([...this.queued.splice(0), ...queries].map((query) => compile(query)))
  }
}
