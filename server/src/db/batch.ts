import pg from 'pg'
import type { ArrayResult } from './database'
import { PARSERS } from './parsers'
import type { Statement } from './sql'

type Parser = (text: string) => unknown

interface Prepared {
  name: string
  fields: pg.FieldDef[]
  parsers: Parser[]
}

interface Step extends Statement {
  prepared: Prepared
  rows: unknown[][]
}

/** The protocol messages of pg's connection, whose published types ask for an argument that it no longer has. */
type Wire = Record<'close' | 'parse' | 'bind' | 'describe' | 'execute', (message: object) => void> &
  Pick<pg.Connection, 'stream' | 'sync'>

const { prepareValue } = (pg as unknown as { utils: { prepareValue: (value: unknown) => unknown } }).utils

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
  private steps: Step[] = []
  private done = 0

  constructor(
    private readonly statements: Statement[],
    private readonly known: Map<string, Prepared>,
    private readonly resolve: (results: ArrayResult[]) => void,
    private readonly reject: (error: Error) => void,
  ) {}

  submit(connection: pg.Connection): void {
    const wire = connection as unknown as Wire
    wire.stream.cork()
    this.steps = this.statements.map(({ text, values }) => {
      const prepared = this.known.get(text) ?? this.prepare(wire, text)
      wire.bind({ statement: prepared.name, values, valueMapper: (value: unknown) => prepareValue(value) })
      wire.execute({})
      return { text, values, prepared, rows: [] }
    })
    wire.sync()
    wire.stream.uncork()
  }

  private prepare(wire: Wire, text: string): Prepared {
    const prepared = { name: nameOf(text), fields: [], parsers: [] }
    const target = { type: 'S', name: prepared.name }
    // It may still exist, if it was forgotten after a failure.
    wire.close(target)
    wire.parse({ name: prepared.name, text })
    wire.describe(target)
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
    for (const { text } of this.steps.slice(this.done)) this.known.delete(text)
    this.reject(error)
  }
}

export function runBatch(client: pg.ClientBase, statements: Statement[]): Promise<ArrayResult[]> {
  const known = preparedByClient.get(client) ?? new Map<string, Prepared>()
  preparedByClient.set(client, known)
  return new Promise((resolve, reject) => client.query(new Batch(statements, known, resolve, reject)))
}
