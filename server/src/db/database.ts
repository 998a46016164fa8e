import { remembered } from '@stamp/core/rules/remembered'
import type pg from 'pg'
import type { BulkRead, BulkWrite, Question } from './bulk'
import { compile, sql, type Sql, type Statement } from './sql'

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

interface Asking {
  questions: Question[]
  answers: Promise<{ asked: number }[]>
}

export class Transaction implements Writer {
  private readonly queued: Sql[] = []
  private readonly bulk = new Map<BulkWrite, object[]>()
  private readonly lastReads: (() => Promise<void>)[] = []
  private readonly asking = new Map<BulkRead, Asking>()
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

  /** Like `row`, but questions asked at the same moment share a statement, which runs after other reads of that moment. */
  async readRow<Row>(read: BulkRead, question: Question): Promise<Row | undefined> {
    const { questions, answers } = this.asking.get(read) ?? this.startAsking(read)
    const asked = questions.push(question)
    return (await answers).find((answer) => answer.asked === asked) as Row | undefined
  }

  /** A read that travels with the commit, so it costs no round trip. The array is filled by then. */
  rowsAtCommit<Row>(query: Sql): readonly Row[] {
    const rows: Row[] = []
    this.lastReads.push(async () => void rows.push(...(await this.rows<Row>(query))))
    return rows
  }

  script(text: string): Promise<unknown[]> {
    return this.connection.script(text)
  }

  /** Sends all that is still queued, and with it the statement, if any, that closes the transaction. */
  async sendAllWrites(...closing: Sql[]): Promise<void> {
    const reads = this.lastReads.splice(0).map((read) => read())
    this.queueBulk(false)
    this.queueBulk(true)
    await Promise.all([...reads, this.send(...closing)])
  }

  /** After this, a straggling read cannot reach a connection that another transaction now holds. */
  end(): void {
    this.ended = true
  }

  private startAsking(read: BulkRead): Asking {
    const questions: Question[] = []
    const answers = Promise.resolve().then(() => {
      this.asking.delete(read)
      return this.rows<{ asked: number }>(read(questions))
    })
    this.asking.set(read, { questions, answers })
    return { questions, answers }
  }

  private queueBulk(isCommitting: boolean): void {
    for (const [write, rows] of this.bulk) {
      if (write.waitsForCommit && !isCommitting) continue
      this.write(write.statement(sql`${JSON.stringify(rows)}::text::json`))
      this.bulk.delete(write)
    }
  }

  private send(...queries: Sql[]): Promise<ArrayResult> {
    if (this.ended) return Promise.reject(new Error('The transaction has ended'))
    return this.connection.run([...this.queued.splice(0), ...queries].map((query) => compile(query)))
  }
}
