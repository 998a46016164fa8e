import { isoTime } from '@stamp/core/rules/dates'
import { remembered } from '@stamp/core/rules/remembered'

/** A value for a jsonb column or parameter. */
export class Json {
  constructor(readonly value: unknown) {}

  toJSON(): unknown {
    return this.value
  }
}

type Scalar = string | number | boolean | null
export type SqlValue = Scalar | Date | Json | Uint8Array | readonly Scalar[]

/** A statement or a fragment of one. Values always travel as parameters, never as text. */
export class Sql {
  constructor(
    readonly strings: readonly string[],
    readonly parts: readonly (SqlValue | Sql)[],
  ) {}
}

export function sql(strings: TemplateStringsArray, ...parts: (SqlValue | Sql)[]): Sql {
  return new Sql(strings, parts)
}

export function json(value: unknown): Json {
  return new Json(value)
}

export const NO_SQL = sql``

export function joinSql(parts: readonly (SqlValue | Sql)[], separator: string): Sql {
  return new Sql(['', ...parts.map((_, index) => (index < parts.length - 1 ? separator : ''))], parts)
}

const columnName = remembered((field: string) =>
  field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
)

/** Several names make a list. */
export function identifier(...names: string[]): Sql {
  return new Sql([names.map((name) => `"${name.replaceAll('"', '""')}"`).join(', ')], [])
}

type Fields = Record<string, SqlValue | undefined>

function definedEntries(fields: Fields): [string, SqlValue][] {
  return Object.entries(fields).filter((entry): entry is [string, SqlValue] => entry[1] !== undefined)
}

/** Inserts one row, given in camelCase. An undefined field takes the column's default. */
export function insertRow(table: string, row: Fields): Sql {
  const entries = definedEntries(row)
  const columns = entries.map(([field]) => identifier(columnName(field)))
  const values = entries.map(([, value]) => value)
  return sql`INSERT INTO ${identifier(table)} (${joinSql(columns, ', ')}) VALUES (${joinSql(values, ', ')})`
}

/** Inserts rows that all have the same fields, in order, with one statement whatever their number. */
export function insertRows(table: string, rows: readonly Record<string, SqlValue>[]): Sql {
  const [first] = rows
  if (first && rows.length === 1) return insertRow(table, first)
  const names = Object.keys(first ?? {}).map(columnName)
  const columns = identifier(...names)
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([field, value]) => [columnName(field), value])),
  )
  return sql`INSERT INTO ${identifier(table)} (${columns})
    SELECT ${columns} FROM jsonb_populate_recordset(NULL::${identifier(table)}, ${json(records)})`
}

/** Updates the defined fields of the row with this id. */
export function updateRow(table: string, id: string, changes: Fields): Sql {
  const assignments = definedEntries(changes).map(
    ([field, value]) => sql`${identifier(columnName(field))} = ${value}`,
  )
  if (assignments.length === 0) return sql`SELECT`
  return sql`UPDATE ${identifier(table)} SET ${joinSql(assignments, ', ')} WHERE id = ${id}`
}

export interface Statement {
  text: string
  values: unknown[]
}

/** Dates and JSON travel as text, because the two drivers encode them differently. */
export function compile({ strings, parts }: Sql, into: Statement = { text: '', values: [] }): Statement {
  for (let index = 0; index < parts.length; index += 1) {
    const part = parts[index]
    into.text += strings[index]
    if (part instanceof Sql) compile(part, into)
    else if (part instanceof Json)
      into.text += `$${into.values.push(JSON.stringify(part.value))}::text::jsonb`
    else into.text += `$${into.values.push(part instanceof Date ? isoTime(part.getTime()) : part)}`
  }
  into.text += strings[parts.length]
  return into
}
