import { laterBy } from '@stamp/core/rules/dates'
import { PROFILE_CODE, TILL } from '@stamp/core/rules/till'
import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import type { RateLimit } from '../../http/rate-limits'
import {
  createPairingCode,
  labelDevice,
  listDevices,
  pairDevice,
  revokeDevice,
  unpairDevice,
} from './devices'
import { grant } from './grants'
import { ownersLog, todaysLog } from './log'
import { lookUp } from './lookup'
import { openLink, readLink, renewLink } from './printed-links'
import { createProfileCode, forgetProfileCodes, listProfileCodes, topUpProfileCodes } from './profile-codes'
import { redeem } from './redemptions'
import { listGrantable, listTills, readTill } from './setup'
import { undo } from './undo'

/** Every route that takes a code could be used to guess one, so they share their tries. */
const FAILED_LOOK_UPS: RateLimit = {
  by: 'caller',
  bucket: 'till-codes',
  tries: TILL.failedLookUpsPerMinute,
  perSeconds: 60,
  onlyFailures: ['not-valid-here'],
}

export const till: Feature = {
  handlers: {
    'POST /me/profile-code': createProfileCode,
    'GET /me/profile-codes': listProfileCodes,
    'POST /me/profile-codes': topUpProfileCodes,
    'GET /merchants/:id/tills': listTills,
    'GET /till': readTill,
    'GET /till/items': listGrantable,
    'POST /till/lookup': lookUp,
    'POST /till/grants': grant,
    'POST /till/redemptions': redeem,
    'POST /till/entries/:id/undo': undo,
    'GET /till/log': todaysLog,
    'GET /merchants/:id/branches/:branchId/till-log': ownersLog,
    'GET /merchants/:id/branches/:branchId/devices': listDevices,
    'POST /merchants/:id/branches/:branchId/pairing-codes': createPairingCode,
    'PATCH /merchants/:id/devices/:deviceId': labelDevice,
    'DELETE /merchants/:id/devices/:deviceId': revokeDevice,
    'POST /devices/pair': pairDevice,
    'GET /devices/me': async ({ caller }) => caller,
    'POST /devices/unpair': unpairDevice,
    'GET /merchants/:id/branches/:branchId/qr': readLink,
    'POST /merchants/:id/branches/:branchId/qr/renew': renewLink,
    'GET /branches/:branchId/counter': openLink,
  },
  rateLimits: {
    'POST /till/lookup': FAILED_LOOK_UPS,
    'POST /till/grants': FAILED_LOOK_UPS,
    'POST /till/redemptions': FAILED_LOOK_UPS,
    'POST /devices/pair': { by: 'address', tries: 20, perSeconds: 600, onlyFailures: ['pairing-code-wrong'] },
  },
  constraints: { pairing_codes_once: 'retry', till_entries_redeemed_once: 'already-used' },
  onAccountDeleted(tx, player) {
    tx.write(forgetProfileCodes(sql`WHERE user_id = ${player.id}`))
  },
  async sweep({ db }, now) {
    await db.rows(sql`DELETE FROM pairing_codes WHERE expires_at <= ${now}`)
    // Kept a while past their end, so that a till can still say why one does not work.
    await db.rows(forgetProfileCodes(sql`WHERE expires_at < ${laterBy(now, -PROFILE_CODE.lifeMs)}`))
  },
  audit: {
    'A standing redemption has a coupon that is not redeemed': sql`
      SELECT e.id FROM till_entries e JOIN items i ON i.id = e.item_ids[1]
      WHERE e.kind = 'redemption' AND e.undone_at IS NULL AND i.state <> 'redeemed'`,
    "A grant's units are not revoked exactly when it is undone": sql`
      SELECT e.id FROM till_entries e JOIN items i ON i.id = ANY(e.item_ids)
      WHERE e.kind = 'grant' AND (e.undone_at IS NOT NULL) <> (i.state = 'revoked')`,
  },
}
