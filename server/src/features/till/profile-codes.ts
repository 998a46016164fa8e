import type { ProfileCode } from '@stamp/core/contract/till'
import { newCode } from '@stamp/core/rules/codes'
import { laterBy } from '@stamp/core/rules/dates'
import { codesToTopUp, PROFILE_CODE } from '@stamp/core/rules/till'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import type { Reader } from '../../db/database'
import { insertRow, sql, type Sql } from '../../db/sql'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'

/** Takes the end of a query over `profile_codes`. Their rows there go with them. */
export function forgetProfileCodes(which: Sql): Sql {
  return sql`DELETE FROM codes WHERE code IN (SELECT code FROM profile_codes ${which})`
}

function issueCode(tx: Command, { id: userId }: Player): ProfileCode {
  const code = newCode(tx.ports.randomInt)
  const expiresAt = laterBy(tx.now, PROFILE_CODE.lifeMs).toISOString()
  tx.write(insertRow('codes', { code }))
  tx.write(insertRow('profile_codes', { id: newId(), code, userId, expiresAt }))
  tx.write(
    forgetProfileCodes(
      sql`WHERE user_id = ${userId} AND used_at IS NULL ORDER BY id DESC OFFSET ${PROFILE_CODE.perAccount}`,
    ),
  )
  return { code, expiresAt, used: false }
}

function readHand(db: Reader, userId: string, now: Date): Promise<ProfileCode[]> {
  const { inHand, graceMs } = PROFILE_CODE
  return db.rows(sql`
    (SELECT code, expires_at, false AS used FROM profile_codes
      WHERE user_id = ${userId} AND used_at IS NULL AND expires_at > ${now} ORDER BY id DESC LIMIT ${inHand})
    UNION ALL
    (SELECT code, used_at + ${graceMs}::int * interval '1 ms', true FROM profile_codes
      WHERE user_id = ${userId} AND used_at > ${laterBy(now, -graceMs)} ORDER BY used_at DESC LIMIT ${inHand})`)
}

export const createProfileCode: Handler<'POST /me/profile-code'> = ({ command, caller }) =>
  command(async (tx) => issueCode(tx, await tx.lockPlayer(caller.userId)))

export const topUpProfileCodes: Handler<'POST /me/profile-codes'> = ({ command, caller }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(caller.userId)
    const missing = codesToTopUp(await readHand(tx, player.id, tx.now), tx.now)
    for (let issued = 0; issued < missing; issued += 1) issueCode(tx, player)
    return {}
  })

export const listProfileCodes: Handler<'GET /me/profile-codes'> = async ({ db, caller, now }) => ({
  items: await readHand(db, caller.userId, now),
})
