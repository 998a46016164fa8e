import { SIGN_IN, type Role } from '@stamp/core/rules/account'
import { HOUR_MS, laterBy } from '@stamp/core/rules/dates'
import type { Reader } from '../db/database'
import { gathering } from '../db/gather'
import { sql, type Sql } from '../db/sql'

const MOST_AT_ONCE = 100

export interface UserCaller {
  kind: 'user'
  userId: string
  tokenHash: string
  roles: Role[]
  merchantId: string | null
}

type Session = UserCaller & { status: string }

/**
 * Also renews them, at most once an hour. A locked one is already being renewed or ended, and waiting for it could
 * deadlock. The subquery hides how many there are, or PostgreSQL would plan the statement anew on every call.
 */
function liveSessions(tokenHashes: readonly string[], now: Date): Sql {
  return sql`
    WITH live AS (
      SELECT s.* FROM unnest((SELECT ${tokenHashes}::text[])) token_hash JOIN sessions s USING (token_hash)
      WHERE last_used_at > ${laterBy(now, -SIGN_IN.sessionIdleMs)}),
    renewed AS (
      UPDATE sessions SET last_used_at = ${now} WHERE token_hash IN (
        SELECT token_hash FROM live JOIN sessions s USING (token_hash)
        WHERE live.last_used_at < ${laterBy(now, -HOUR_MS)} FOR UPDATE OF s SKIP LOCKED))
    SELECT 'user' AS kind, s.user_id, s.token_hash, u.roles, u.merchant_id, u.status
    FROM live s JOIN users u ON u.id = s.user_id WHERE u.status <> 'deleted'`
}

/** Requests that arrive together have their sessions read together. */
export function sessionFinder(
  db: Reader,
  clock: () => Date,
): (tokenHash: string) => Promise<Session | undefined> {
  return gathering(async (tokenHashes: readonly string[]) => {
    const sessions = await db.rows<Session>(liveSessions(tokenHashes, clock()))
    return tokenHashes.map((wanted) => sessions.find(({ tokenHash }) => tokenHash === wanted))
  }, MOST_AT_ONCE)
}
