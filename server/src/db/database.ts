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

export interface Database extends Reader {
  transaction<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>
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
  run(statement: Statement): Promise<ArrayResult>
  /** Runs several statements that take no parameters, and gives the last one's rows. */
  script(text: string): Promise<unknown[]>
}

const fieldNames = new Map<string, string>()

function fieldName(column: string): string {
  let field = fieldNames.get(column)
  if (field === undefined) {
    field = column.replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase())
    fieldNames.set(column, field)
  }
  return field
}

function toRows<Row>(result: ArrayResult): Row[] {
  const fields = result.fields.map((field) => fieldName(field.name))
  return result.rows.map((values) => {
    const row: Record<string, unknown> = {}
    fields.forEach((field, index) => (row[field] = values[index]))
    return row as Row
  })
}

export function readerOver(run: Connection['run']): Reader {
  const rows = async <Row>(query: Sql): Promise<Row[]> => toRows(await run(compile(query)))
  return { rows, row: async <Row>(query: Sql) => (await rows<Row>(query))[0] }
}

export class Transaction implements Writer {
  private queued: Sql[] = []
  private ended = false

  constructor(private readonly connection: Connection) {}

  write(query: Sql): void {
    this.queued.push(query)
  }

  async rows<Row>(query: Sql): Promise<Row[]> {
    const [, result] = await Promise.all([this.sendWrites(), this.run(query)])
    return toRows(result)
  }

  async row<Row>(query: Sql): Promise<Row | undefined> {
    return (await this.rows<Row>(query))[0]
  }

  script(text: string): Promise<unknown[]> {
    return this.connection.script(text)
  }

  sendWrites(): Promise<unknown> {
    return Promise.all(this.queued.splice(0).map((query) => this.run(query)))
  }

  /** After this, a straggling read cannot reach a connection that another transaction now holds. */
  end(): void {
    this.ended = true
  }

  private run(query: Sql): Promise<ArrayResult> {
    if (this.ended) return Promise.reject(new Error('The transaction has ended'))
    return this.connection.run(compile(query))
  }
}
