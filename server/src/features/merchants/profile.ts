import type { Merchant } from '@stamp/core/contract/merchants'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import type { Reader } from '../../db/database'
import { insertRow, sql, updateRow } from '../../db/sql'
import { merchantVisibleTo } from '../../db/visibility'
import { readPlan } from '../../economy/quota'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { merchantRoom, userRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'
import { requirePicture } from '../minting/pictures'
import { closeBranches, readBranches } from './branches'
import { wordsOf } from './search'

export async function readMerchant(db: Reader, id: string, viewerId: string, now: Date): Promise<Merchant> {
  const [merchant, branches] = await Promise.all([
    db.row<Omit<Merchant, 'branches'>>(sql`SELECT id, owner_user_id, name, description, category, logo_url
      FROM merchants m WHERE id = ${id} AND ${merchantVisibleTo(viewerId)}`),
    readBranches(db, id),
  ])
  if (!merchant) refuse('not-found')
  return { ...merchant, branches, ...(merchant.ownerUserId === viewerId && (await readPlan(db, id, now))) }
}

export const openShop: Handler<'POST /merchants'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const owner = await tx.lockPlayer(caller.userId)
    if (owner.merchantId) refuse('shop-exists')
    const id = newId()
    const nameWords = wordsOf(input.name)
    owner.merchantId = id
    tx.write(insertRow('merchants', { ...input, id, nameWords, ownerUserId: owner.id, createdAt: tx.now }))
    tx.write(updateRow('users', owner.id, { roles: [...new Set([...owner.roles, 'merchant'])] }))
    tx.afterCommit(({ io }) => io.in(userRoom(owner.id)).socketsJoin(merchantRoom(id)))
    return readMerchant(tx, id, owner.id, tx.now)
  })

export const editShop: Handler<'PATCH /merchants/:id'> = ({ command, caller, input: { id, ...changes } }) =>
  command(async (tx) => {
    await requirePicture(tx, caller.userId, changes.logoUrl, 'logoUrl')
    const nameWords = changes.name === undefined ? undefined : wordsOf(changes.name)
    tx.write(updateRow('merchants', id, { ...changes, nameWords }))
    tx.changed(merchantRoom(id))
    return readMerchant(tx, id, caller.userId, tx.now)
  })

/** The name stays, since items that customers hold still carry it. */
export async function closeShop(tx: Command, { merchantId }: Player): Promise<void> {
  if (!merchantId) return
  tx.write(updateRow('merchants', merchantId, { status: 'closed', description: '', logoUrl: null }))
  const branches = await readBranches(tx, merchantId)
  await closeBranches(
    tx,
    branches.map((branch) => branch.id),
  )
}
