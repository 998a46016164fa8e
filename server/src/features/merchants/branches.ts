import timeZoneAt from '@photostructure/tz-lookup'
import type { Branch } from '@stamp/core/contract/merchants'
import type { Command } from '../../command/command'
import type { Reader } from '../../db/database'
import { insertRow, sql, updateRow, type Sql } from '../../db/sql'
import { lockPlan } from '../../economy/quota'
import type { Handler } from '../../http/feature'
import { newId, newSecret } from '../../ids'
import { deviceRoom, merchantRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'

function selectOpenBranches(merchantId: string): Sql {
  return sql`SELECT id, merchant_id, name, address, city, lat, lng, time_zone FROM branches
    WHERE merchant_id = ${merchantId} AND closed_at IS NULL`
}

export function readBranches(db: Reader, merchantId: string): Promise<Branch[]> {
  return db.rows(sql`${selectOpenBranches(merchantId)} ORDER BY id`)
}

async function lockBranch(tx: Command, merchantId: string, branchId: string): Promise<Branch> {
  const query = sql`${selectOpenBranches(merchantId)} AND id = ${branchId} FOR NO KEY UPDATE`
  return (await tx.row<Branch>(query)) ?? refuse('not-found')
}

export const addBranch: Handler<'POST /merchants/:id/branches'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const { merchantId } = caller
    const { limits } = await lockPlan(tx, merchantId)
    const open = await readBranches(tx, merchantId)
    if (open.length >= limits.branches) refuse('branch-limit', { limit: limits.branches })
    const timeZone = input.timeZone ?? timeZoneAt(input.lat, input.lng)
    const branch = { ...input, id: newId(), merchantId, timeZone }
    tx.write(insertRow('branches', { ...branch, qrSecret: newSecret(), createdAt: tx.now }))
    tx.changed(merchantRoom(merchantId))
    return branch
  })

export const editBranch: Handler<'PATCH /merchants/:id/branches/:branchId'> = ({ command, input }) =>
  command(async (tx) => {
    const { id: merchantId, branchId, ...changes } = input
    const before = await lockBranch(tx, merchantId, branchId)
    const after = { ...before, ...changes }
    const zoneThere = timeZoneAt(after.lat, after.lng)
    // Nudging the pin must not undo a zone that the owner corrected.
    if (!changes.timeZone && zoneThere !== timeZoneAt(before.lat, before.lng)) after.timeZone = zoneThere
    tx.write(updateRow('branches', branchId, { ...changes, timeZone: after.timeZone }))
    tx.changed(merchantRoom(merchantId))
    return after
  })

export async function closeBranches(tx: Command, branchIds: string[]): Promise<void> {
  tx.write(sql`UPDATE branches SET closed_at = ${tx.now} WHERE id = ANY(${branchIds}::uuid[])`)
  const devices = await tx.rows<{ id: string }>(
    sql`SELECT id FROM devices WHERE branch_id = ANY(${branchIds}::uuid[]) AND revoked_at IS NULL`,
  )
  for (const device of devices) tx.afterCommit((realtime) => realtime.signOut(deviceRoom(device.id)))
}

export const closeBranch: Handler<'DELETE /merchants/:id/branches/:branchId'> = ({ command, input }) =>
  command(async (tx) => {
    const branch = await lockBranch(tx, input.id, input.branchId)
    await closeBranches(tx, [branch.id])
    tx.changed(merchantRoom(branch.merchantId))
    return {}
  })
