import { cleanEmail, isEmail, SIGN_IN } from '@stamp/core/rules/account'
import { laterBy } from '@stamp/core/rules/dates'
import type { Command } from '../../command/command'
import { insertRow, sql } from '../../db/sql'
import { newToken } from '../../http/callers'
import type { Handler } from '../../http/feature'
import { hashOf } from '../../ids'
import { Refusal, refuse } from '../../refusal'
import { codeMail } from './code-mail'
import { createUser, readUser } from './users'

interface SignIn {
  email: string
  codeHash: string | null
  /** Null until the address first asks for a code. */
  codeExpiresAt: string | null
  resendAt: string | null
  failures: number
  lockedUntil: string | null
}

const codeHashOf = (email: string, code: string): string => hashOf(`${email} ${code}`)

function secondsUntil(instant: string | null, now: Date): number {
  return instant === null ? 0 : Math.ceil((Date.parse(instant) - now.getTime()) / 1000)
}

function locked(lockedUntil: string, now: Date): Refusal {
  const seconds = secondsUntil(lockedUntil, now)
  return new Refusal('sign-in-locked', { lockedUntil, seconds, minutes: Math.ceil(seconds / 60) })
}

/** Locks the address's row, so that simultaneous guesses are counted one by one. */
async function openSignIn(tx: Command, typed: string): Promise<SignIn> {
  if (!isEmail(typed)) refuse('email-invalid', { field: 'email' })
  const [signIn] = (await tx.rows<SignIn>(sql`
    INSERT INTO sign_ins (email, touched_at) VALUES (${cleanEmail(typed)}, ${tx.now})
    ON CONFLICT (email) DO UPDATE SET touched_at = excluded.touched_at RETURNING *`)) as [SignIn]
  if (signIn.lockedUntil && secondsUntil(signIn.lockedUntil, tx.now) > 0)
    throw locked(signIn.lockedUntil, tx.now)
  return signIn
}

function countFailure(tx: Command, { email, failures }: SignIn): Refusal {
  if (failures + 1 < SIGN_IN.failuresToLock) {
    tx.write(sql`UPDATE sign_ins SET failures = failures + 1 WHERE email = ${email}`)
    return new Refusal('code-incorrect', { triesLeft: SIGN_IN.failuresToLock - failures - 1 })
  }
  const lockedUntil = laterBy(tx.now, SIGN_IN.lockMs).toISOString()
  tx.write(sql`UPDATE sign_ins SET failures = 0, locked_until = ${lockedUntil} WHERE email = ${email}`)
  return locked(lockedUntil, tx.now)
}

export const sendCode: Handler<'POST /auth/code'> = async ({ command, input, db, services }) => {
  const email = cleanEmail(input.email)
  const code = services.ports.signInCodes.draw()
  const answer = await command(async (tx) => {
    const { resendAt } = await openSignIn(tx, email)
    const seconds = secondsUntil(resendAt, tx.now)
    if (seconds > 0) refuse('resend-too-soon', { seconds, retryAt: resendAt })
    tx.write(sql`UPDATE sign_ins SET code_hash = ${codeHashOf(email, code)},
      code_expires_at = ${laterBy(tx.now, SIGN_IN.codeLifeMs)}, resend_at = ${laterBy(tx.now, SIGN_IN.resendAfterMs)}
      WHERE email = ${email}`)
    return { resendAfterSeconds: SIGN_IN.resendAfterMs / 1000 }
  })
  try {
    await services.ports.mail(codeMail(email, code, input.language ?? 'en'))
  } catch (err) {
    services.log.error({ err }, 'a sign-in code could not be mailed')
    // Nothing was sent, so there is nothing to wait for.
    await db.rows(sql`UPDATE sign_ins SET resend_at = NULL WHERE email = ${email}`)
    refuse('mail-failed')
  }
  return answer
}

export const verifyCode: Handler<'POST /auth/verify'> = ({ command, input }) =>
  command(async (tx) => {
    const signIn = await openSignIn(tx, input.email)
    const { email, codeHash, codeExpiresAt } = signIn
    if (codeHash && secondsUntil(codeExpiresAt, tx.now) <= 0) refuse('code-expired')
    const correct = codeExpiresAt
      ? codeHash === codeHashOf(email, input.code)
      : input.code === tx.ports.signInCodes.standing
    if (!correct) return countFailure(tx, signIn)
    tx.write(sql`UPDATE sign_ins SET code_hash = NULL, resend_at = NULL, failures = 0, locked_until = NULL
      WHERE email = ${email}`)

    const known = await tx.row<{ id: string; status: string }>(
      sql`SELECT id, status FROM users WHERE email = ${email}`,
    )
    if (known?.status === 'suspended') return new Refusal('suspended')
    const userId = known?.id ?? (await createUser(tx, email, input))
    const { token, tokenHash } = newToken('user')
    tx.write(insertRow('sessions', { tokenHash, userId, lastUsedAt: tx.now }))
    return { token, user: await readUser(tx, userId, tx.now) }
  })
