import type { ProfileCode } from '@stamp/core/contract/till'
import { newCode } from '@stamp/core/rules/codes'
import { laterBy } from '@stamp/core/rules/dates'
import { PROFILE_CODE } from '@stamp/core/rules/till'
import { insertRow, sql, type Sql } from '../../db/sql'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'

/** Takes the end of a query over `profile_codes`. Their rows there go with them. */
export function forgetProfileCodes(which: Sql): Sql {
  return sql`DELETE FROM codes WHERE code IN (SELECT code FROM profile_codes ${which})`
}

export const createProfileCode: Handler<'POST /me/profile-code'> = ({ command, caller }) =>
  command(async (tx) => {
    const { id: userId } = await tx.lockPlayer(caller.userId)
    const code = newCode(tx.ports.randomInt)
    const expiresAt = laterBy(tx.now, PROFILE_CODE.lifeMs).toISOString()
    tx.write(insertRow('codes', { code }))
    tx.write(insertRow('profile_codes', { id: newId(), code, userId, expiresAt }))
    tx.write(
      forgetProfileCodes(
        sql`WHERE user_id = ${userId} AND used_at IS NULL ORDER BY id DESC OFFSET ${PROFILE_CODE.perAccount}`,
      ),
    )
    return { code, expiresAt }
  })

export const listProfileCodes: Handler<'GET /me/profile-codes'> = async ({ db, caller, now }) => ({
  items: await db.rows<ProfileCode>(sql`
    SELECT code, expires_at FROM profile_codes
    WHERE user_id = ${caller.userId} AND used_at IS NULL AND expires_at > ${now}
    ORDER BY id DESC LIMIT ${PROFILE_CODE.inHand}`),
})
