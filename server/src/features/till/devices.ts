import type { Device } from '@stamp/core/contract/till'
import { randomCharacters } from '@stamp/core/rules/codes'
import { laterBy } from '@stamp/core/rules/dates'
import { PAIRING } from '@stamp/core/rules/till'
import type { Command } from '../../command/command'
import type { Reader } from '../../db/database'
import { insertRow, sql, type Sql } from '../../db/sql'
import { lockPlan, readPlan, type MerchantPlan } from '../../economy/quota'
import { newToken } from '../../http/callers'
import type { Handler } from '../../http/feature'
import { hashOf, newId } from '../../ids'
import { deviceRoom, merchantRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'
import { ownBranch } from './branches'

function readDevices(db: Reader, branchId: string): Promise<Device[]> {
  return db.rows(sql`SELECT id, branch_id, label, linked_at FROM devices
    WHERE branch_id = ${branchId} AND revoked_at IS NULL ORDER BY id`)
}

async function requireRoom(db: Reader, branchId: string, { limits }: MerchantPlan): Promise<void> {
  const limit = limits.devicesPerBranch
  if ((await readDevices(db, branchId)).length >= limit) refuse('device-limit', { limit })
}

async function changeDevice(tx: Command, merchantId: string, deviceId: string, change: Sql): Promise<Device> {
  const device = await tx.row<Device>(sql`
    UPDATE devices d SET ${change} FROM branches b
    WHERE d.id = ${deviceId} AND d.revoked_at IS NULL AND b.id = d.branch_id AND b.merchant_id = ${merchantId}
    RETURNING d.id, d.branch_id, d.label, d.linked_at`)
  tx.changed(merchantRoom(merchantId))
  return device ?? refuse('not-found')
}

async function revoke(tx: Command, merchantId: string, deviceId: string): Promise<Record<string, never>> {
  await changeDevice(tx, merchantId, deviceId, sql`revoked_at = ${tx.now}, token_hash = NULL`)
  tx.afterCommit((realtime) => realtime.signOut(deviceRoom(deviceId)))
  return {}
}

export const listDevices: Handler<'GET /merchants/:id/branches/:branchId/devices'> = async ({
  db,
  input,
  now,
}) => {
  const { branchName } = await ownBranch(db, input.id, input.branchId)
  const [items, plan] = await Promise.all([readDevices(db, input.branchId), readPlan(db, input.id, now)])
  return { items, branchName, limit: plan.limits.devicesPerBranch }
}

export const createPairingCode: Handler<'POST /merchants/:id/branches/:branchId/pairing-codes'> = ({
  command,
  input,
}) =>
  command(async (tx) => {
    const { branchId } = await ownBranch(tx, input.id, input.branchId)
    await requireRoom(tx, branchId, await readPlan(tx, input.id, tx.now))
    const code = randomCharacters(PAIRING.codeLength, tx.ports.randomInt)
    const expiresAt = laterBy(tx.now, PAIRING.lifeMs).toISOString()
    tx.write(sql`${insertRow('pairing_codes', { branchId, codeHash: hashOf(code), label: input.label, expiresAt })}
      ON CONFLICT (branch_id) DO UPDATE
      SET code_hash = excluded.code_hash, label = excluded.label, expires_at = excluded.expires_at`)
    return { code, expiresAt }
  })

export const pairDevice: Handler<'POST /devices/pair'> = ({ command, input }) =>
  command(async (tx) => {
    const pairing = await tx.row<{ branchId: string; label: string; merchantId: string }>(sql`
      DELETE FROM pairing_codes p USING branches b JOIN merchants m ON m.id = b.merchant_id
      WHERE p.code_hash = ${hashOf(input.code)} AND p.expires_at > ${tx.now}
        AND b.id = p.branch_id AND b.closed_at IS NULL AND m.status = 'active'
      RETURNING p.branch_id, p.label, b.merchant_id`)
    const { branchId, label, merchantId } = pairing ?? refuse('pairing-code-wrong')
    // The plan may have lapsed, or another device paired, since the code was made.
    await requireRoom(tx, branchId, await lockPlan(tx, merchantId))
    const { token, tokenHash } = newToken('device')
    const device = { id: newId(), branchId, label, linkedAt: tx.now.toISOString() }
    tx.write(insertRow('devices', { ...device, tokenHash }))
    tx.changed(merchantRoom(merchantId))
    return { token, device }
  })

export const labelDevice: Handler<'PATCH /merchants/:id/devices/:deviceId'> = ({ command, input }) =>
  command((tx) => changeDevice(tx, input.id, input.deviceId, sql`label = ${input.label}`))

export const revokeDevice: Handler<'DELETE /merchants/:id/devices/:deviceId'> = ({ command, input }) =>
  command((tx) => revoke(tx, input.id, input.deviceId))

export const unpairDevice: Handler<'POST /devices/unpair'> = ({ command, caller }) =>
  command((tx) => revoke(tx, caller.merchantId, caller.deviceId))
