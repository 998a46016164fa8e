import type { Airdrop } from '@stamp/core/contract/airdrops'
import { airdropEnd, airdropStatus } from '@stamp/core/rules/airdrops'
import type { Command } from '../../command/command'
import { insertRow, sql, updateRow, type Sql, type SqlValue } from '../../db/sql'
import { merchantVisibleTo } from '../../db/visibility'
import type { UserCaller } from '../../http/callers'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { merchantRoom } from '../../realtime/rooms'
import { Refusal, refuse } from '../../refusal'
import { readAirdrop, readCurrent, SELECT_AIRDROPS, type AirdropRow } from './read'
import { launch, lockUnits } from './send'

function offeredTo({ merchantId, userId }: UserCaller): Sql {
  return sql`a.partner_merchant_id = ${merchantId} AND ${merchantVisibleTo(userId)}`
}

async function tellBothShops(tx: Command, airdropId: string): Promise<Airdrop> {
  const airdrop = await readAirdrop(tx, airdropId, tx.now)
  tx.changed(merchantRoom(airdrop.merchantId))
  if (airdrop.partnerMerchantId) tx.changed(merchantRoom(airdrop.partnerMerchantId))
  return airdrop
}

/** Sets nothing aside yet, but refuses now what could not be sent now. */
export const proposeShare: Handler<'POST /merchants/:id/shares'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const { id: merchantId, ...offer } = input
    const field = 'partnerMerchantId'
    if (offer.partnerMerchantId === merchantId) refuse('share-with-self', { field })
    const template = await lockUnits(tx, { merchantId, ...offer })
    const partner = await tx.row<{ isWaiting: boolean }>(sql`
      SELECT EXISTS (SELECT FROM airdrops a JOIN templates t ON t.id = a.template_id AND t.retired_at IS NULL
        WHERE a.partner_merchant_id = m.id AND a.state = 'proposed'
        AND a.ends_at > ${tx.now} AND a.merchant_id = ${merchantId}) AS is_waiting
      FROM merchants m WHERE m.id = ${offer.partnerMerchantId} AND ${merchantVisibleTo(caller.userId)}`)
    if (!partner) refuse('not-found')
    if (partner.isWaiting) refuse('share-waiting', { field })
    const id = newId()
    const endsAt = airdropEnd(template, tx.now)
    tx.write(
      insertRow('airdrops', { ...offer, id, merchantId, audience: 'cross-promo', state: 'proposed', endsAt }),
    )
    return tellBothShops(tx, id)
  })

export const listShareRequests: Handler<'GET /merchants/:id/share-requests'> = ({ db, caller, input, now }) =>
  readCurrent(db, sql`a.state = 'proposed' AND ${offeredTo(caller)}`, input, now)

async function lockProposal(tx: Command, airdropId: string, callersOwn: Sql): Promise<AirdropRow> {
  const proposal = await tx.row<AirdropRow>(
    sql`${SELECT_AIRDROPS} WHERE a.id = ${airdropId} AND ${callersOwn} FOR NO KEY UPDATE OF a`,
  )
  if (!proposal) refuse('not-found')
  return airdropStatus(proposal, tx.now) === 'proposed' ? proposal : refuse('share-closed')
}

function settleProposal(
  tx: Command,
  proposal: AirdropRow,
  outcome: Record<string, SqlValue>,
): Promise<Airdrop> {
  tx.write(updateRow('airdrops', proposal.id, outcome))
  return tellBothShops(tx, proposal.id)
}

/** The partner is told whether to come back tomorrow, and nothing of the sender's quota or stock. */
function refuseForPartner(error: unknown): never {
  if (!(error instanceof Refusal)) throw error
  refuse(error.code === 'airdrop-sent-today' ? 'share-sender-busy' : 'share-sender-short')
}

export const acceptShare: Handler<'POST /merchants/:id/share-requests/:airdropId/accept'> = (call) =>
  call.command(async (tx) => {
    const proposal = await lockProposal(tx, call.input.airdropId, offeredTo(call.caller))
    return settleProposal(tx, proposal, await launch(tx, proposal).catch(refuseForPartner))
  })

export const declineShare: Handler<'POST /merchants/:id/share-requests/:airdropId/decline'> = (call) =>
  call.command(async (tx) => {
    const proposal = await lockProposal(tx, call.input.airdropId, offeredTo(call.caller))
    return settleProposal(tx, proposal, { state: 'declined' })
  })

export const withdrawShare: Handler<'POST /merchants/:id/shares/:airdropId/withdraw'> = ({
  command,
  input,
}) =>
  command(async (tx) => {
    const proposal = await lockProposal(tx, input.airdropId, sql`a.merchant_id = ${input.id}`)
    return settleProposal(tx, proposal, { state: 'withdrawn' })
  })
