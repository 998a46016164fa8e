import { createHmac, timingSafeEqual } from 'node:crypto'
import type { PrintedLink } from '@stamp/core/contract/till'
import { updateRow } from '../../db/sql'
import { merchantVisibleTo } from '../../db/visibility'
import type { Handler, Services } from '../../http/feature'
import { hashOf, newSecret } from '../../ids'
import { refuse } from '../../refusal'
import { findBranch, ownBranch, type Branch } from './branches'

/** 96 bits: past guessing, and short enough to keep the printed code coarse. */
const SIGNATURE_LENGTH = 16

function signatureOf({ qrSecret, branchId }: Branch): string {
  return createHmac('sha256', qrSecret).update(branchId).digest('base64url').slice(0, SIGNATURE_LENGTH)
}

/** Without `PUBLIC_URL` the link is a path, which the app completes with the address it calls. */
function linkOf(branch: Branch, { settings }: Services): PrintedLink {
  const path = `/app/counter/${branch.branchId}/${signatureOf(branch)}`
  // A command's answer is stored for replay, so the secret stays out of it.
  const { qrSecret, ...place } = branch
  return { ...place, url: settings.PUBLIC_URL ? new URL(path, settings.PUBLIC_URL).href : path }
}

export const readLink: Handler<'GET /merchants/:id/branches/:branchId/qr'> = async ({
  db,
  input,
  services,
}) => linkOf(await ownBranch(db, input.id, input.branchId), services)

export const renewLink: Handler<'POST /merchants/:id/branches/:branchId/qr/renew'> = ({
  command,
  input,
  services,
}) =>
  command(async (tx) => {
    const branch = await ownBranch(tx, input.id, input.branchId)
    const qrSecret = newSecret()
    tx.write(updateRow('branches', branch.branchId, { qrSecret }))
    return linkOf({ ...branch, qrSecret }, services)
  })

export const openLink: Handler<'GET /branches/:branchId/counter'> = async ({ db, caller, input }) => {
  const branch =
    (await findBranch(db, input.branchId, merchantVisibleTo(caller.userId))) ?? refuse('print-retired')
  const holds = timingSafeEqual(
    Buffer.from(hashOf(input.signature)),
    Buffer.from(hashOf(signatureOf(branch))),
  )
  return holds ? branch : refuse('print-retired')
}
