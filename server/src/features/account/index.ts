import { SIGN_IN } from '@stamp/core/rules/account'
import { DAY_MS, laterBy } from '@stamp/core/rules/dates'
import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import { sessionRoom } from '../../realtime/rooms'
import { sendCode, verifyCode } from './sign-in'
import { readUser, updateMe } from './users'

export const account: Feature = {
  handlers: {
    'POST /auth/code': sendCode,
    'POST /auth/verify': verifyCode,
    'POST /auth/sign-out': async ({ db, caller, services }) => {
      await db.rows(sql`DELETE FROM sessions WHERE token_hash = ${caller.tokenHash}`)
      services.realtime.signOut(sessionRoom(caller.tokenHash))
      return {}
    },
    'GET /me': ({ db, caller, now }) => readUser(db, caller.userId, now),
    'PATCH /me': updateMe,
  },
  // Loose enough for a café full of new customers on one Wi-Fi address.
  rateLimits: {
    'POST /auth/code': { by: 'address', tries: 60, perSeconds: 600 },
    'POST /auth/verify': {
      by: 'address',
      tries: 60,
      perSeconds: 600,
      onlyFailures: ['code-incorrect', 'sign-in-locked'],
    },
  },
  constraints: { users_handle_unique: 'handle-taken' },
  async sweep({ db }, now) {
    await db.rows(sql`DELETE FROM sign_ins WHERE touched_at < ${laterBy(now, -DAY_MS)}`)
    await db.rows(sql`DELETE FROM sessions WHERE last_used_at <= ${laterBy(now, -SIGN_IN.sessionIdleMs)}`)
  },
}
