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
      SELECT s.*, u.* FROM unnest((SELECT ${tokenHashes}::text[])) wanted,
        LATERAL (SELECT * FROM sessions WHERE token_hash = wanted LIMIT 1) s,
        LATERAL (SELECT roles, merchant_id, status FROM users WHERE id = s.user_id LIMIT 1) u
      WHERE last_used_at > ${laterBy(now, -SIGN_IN.sessionIdleMs)} AND status <> 'deleted'),
    renewed AS (
      UPDATE sessions SET last_used_at = ${now} WHERE ctid = ANY(ARRAY(
        SELECT s.ctid FROM live,
          LATERAL (SELECT ctid FROM sessions WHERE token_hash = live.token_hash FOR UPDATE SKIP LOCKED) s
        WHERE last_used_at < ${laterBy(now, -HOUR_MS)})))
    SELECT 'user' AS kind, user_id, token_hash, roles, merchant_id, status FROM live`
}

/** Requests that arrive together have their sessions read together. */
export function sessionFinder(
  db: Reader,
  clock: () => Date,
): (tokenHash: string) => Promise<Session | undefined> {
  return gathering((tokenHashes: readonly string[]) => {
    const found = db.rows<Session>(liveSessions(tokenHashes, clock()))
    return tokenHashes.map(async (wanted) => (await found).find(({ tokenHash }) => tokenHash === wanted))
  }, MOST_AT_ONCE)
}
