import pg from 'pg'
import { serialize } from 'pg-protocol'
import type { ArrayResult } from './database'
import { PARSERS } from './parsers'
import type { Statement } from './sql'

type Parser = (text: string) => unknown

interface Prepared {
  name: string
  fields: pg.FieldDef[]
  parsers: Parser[]
}

interface Step {
  prepared: Prepared
  rows: unknown[][]
}

const { prepareValue } = (pg as unknown as { utils: { prepareValue: (value: unknown) => unknown } }).utils
const valueMapper = (value: unknown): unknown => prepareValue(value)

const preparedByClient = new WeakMap<pg.ClientBase, Map<string, Prepared>>()
const statementNames = new Map<string, string>()

function nameOf(text: string): string {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`)
  return statementNames.get(text) ?? ''
}

/**
 * Prepared statements that travel as one packet each way, through pg's interface for custom queries. pg's own
 * pipeline has each statement described and answered on its own, which cost more than the rest of a check-in.
 * When one fails, PostgreSQL skips those after it.
 */
class Batch implements pg.Submittable {
  private readonly messages: Buffer[] = []
  private steps: Step[] = []
  private done = 0

  constructor(
    private readonly statements: Statement[],
    private readonly known: Map<string, Prepared>,
    private readonly resolve: (results: ArrayResult[]) => void,
    private readonly reject: (error: Error) => void,
  ) {}

  submit(connection: pg.Connection): void {
    this.steps = this.statements.map(({ text, values }) => {
      const prepared = this.known.get(text) ?? this.prepare(text)
      this.messages.push(
        serialize.bind({ statement: prepared.name, values, valueMapper }),
        serialize.execute(),
      )
      return { prepared, rows: [] }
    })
    connection.stream.write(Buffer.concat([...this.messages, serialize.sync()]))
  }

  private prepare(text: string): Prepared {
    const prepared = { name: nameOf(text), fields: [], parsers: [] }
    const target = { type: 'S', name: prepared.name } as const
    // It may still exist, if it was forgotten after a failure.
    this.messages.push(
      serialize.close(target),
      serialize.parse({ name: prepared.name, text }),
      serialize.describe(target),
    )
    this.known.set(text, prepared)
    return prepared
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    const parsers = fields.map(
      ({ dataTypeID }) => PARSERS[dataTypeID] ?? (pg.types.getTypeParser(dataTypeID) as Parser),
    )
    Object.assign(this.steps[this.done]?.prepared ?? {}, { fields, parsers })
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    const step = this.steps[this.done]
    step?.rows.push(
      fields.map((text, index) => (text === null ? null : step.prepared.parsers[index]?.(text))),
    )
  }

  handleCommandComplete(): void {
    this.done += 1
  }

  handleReadyForQuery(): void {
    this.resolve(this.steps.map(({ prepared, rows }) => ({ fields: prepared.fields, rows })))
  }

  /** The rest may never have been prepared, and this one may have been outdated by a migration. */
  handleError(error: Error): void {
    for (const { text } of this.statements.slice(this.done)) this.known.delete(text)
    this.reject(error)
  }
}

export function runBatch(client: pg.ClientBase, statements: Statement[]): Promise<ArrayResult[]> {
  const known = preparedByClient.get(client) ?? new Map<string, Prepared>()
  preparedByClient.set(client, known)
  return new Promise((resolve, reject) => client.query(new Batch(statements, known, resolve, reject)))
}
