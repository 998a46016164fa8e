import { DAY_MS, laterBy } from '@stamp/core/rules/dates'
import type { Reader } from '../db/database'
import { sql, type Sql } from '../db/sql'
import { refuse } from '../refusal'

const KEEP_MS = 7 * DAY_MS

/** The client's name for one operation. */
export interface IdempotencyKey {
  callerId: string
  key: string
  requestHash: string
  /** The answer as it is sent. */
  textOf: (answer: unknown) => string
}

export function rememberAnswer(
  { callerId, key, requestHash, textOf }: IdempotencyKey,
  answer: unknown,
  now: Date,
): Sql {
  return sql`INSERT INTO idempotency_keys (caller_id, key, request_hash, answer, at)
    VALUES (${callerId}, ${key}, ${requestHash}, ${textOf(answer)}, ${now})`
}

export async function firstAnswer(
  db: Reader,
  { callerId, key, requestHash }: IdempotencyKey,
): Promise<unknown> {
  const stored = await db.row<{ requestHash: string; answer: string }>(
    sql`SELECT request_hash, answer FROM idempotency_keys WHERE caller_id = ${callerId} AND key = ${key}`,
  )
  if (!stored) return undefined
  return stored.requestHash === requestHash ? JSON.parse(stored.answer) : refuse('key-reused')
}

export function forgetOldAnswers(now: Date): Sql {
  return sql`DELETE FROM idempotency_keys WHERE at < ${laterBy(now, -KEEP_MS)}`
}
