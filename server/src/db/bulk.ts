// Statements that serve many rows at once. Starting a statement costs PostgreSQL more than one more row does.
import { identifier, joinSql, sql, type Sql } from './sql'

/** One statement that writes any number of rows, given as a `json` array. Its place among other writes must not matter. */
export interface BulkWrite {
  statement: (rows: Sql) => Sql
  /** For rows that many players write, so that they are locked only during the commit. No read sees them before. */
  waitsForCommit?: boolean
}

export function bulkInsert(table: string, columnNames: string[]): BulkWrite {
  const [name, columns] = [identifier(table), identifier(...columnNames)]
  return {
    statement: (rows) =>
      sql`INSERT INTO ${name} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${name}, ${rows})`,
  }
}

/** A few ids, by name. */
export type Question = Record<string, string>

/** One statement that answers questions in order. Each row has its question's number, from 1, as `asked`. */
export type BulkRead = (questions: Question[]) => Sql

/** `findOne` reads the named ids as columns of `question`. */
export function bulkRead(names: string[], findOne: Sql): BulkRead {
  const columns = identifier(...names)
  return (questions) => {
    // The subquery hides how many there are, or PostgreSQL would plan the statement anew on every call.
    const lists = names.map(
      (name) => sql`(SELECT ${questions.map((question) => question[name] ?? null)}::uuid[])`,
    )
    return sql`SELECT asked, found.* FROM unnest(${joinSql(lists, ', ')}) WITH ORDINALITY question (${columns}, asked),
      LATERAL (${findOne} LIMIT 1) found`
  }
}
