import pg from 'pg'

const { builtins, getTypeParser } = pg.types
const parseInstant = getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date

/** Both drivers use these, so a row reads the same on either database. */
export const PARSERS: Record<number, (text: string) => unknown> = {
  [builtins.INT8]: Number,
  [builtins.NUMERIC]: Number,
  [builtins.DATE]: (text) => text,
  [builtins.BYTEA]: getTypeParser(builtins.BYTEA) as (text: string) => Buffer,
  [builtins.TIMESTAMPTZ]: (text) => parseInstant(text).toISOString(),
}
