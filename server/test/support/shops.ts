import type { Person } from '../../src/stand-in/client'
import { sql } from '../../src/db/sql'
import { LISBON, type Shop, type World } from './world'

export function branchFields({ merchantId }: Shop, place = LISBON) {
  return { id: merchantId, name: 'Station Square', address: '2 Station Square', city: 'Lisbon', ...place }
}

export function visit(player: Person, { branchId, place }: Pick<Shop, 'branchId' | 'place'>) {
  return player.call('POST /check-ins', { branchId, ...place })
}

/** Ends a paid plan at this instant. */
export async function lapse(world: World, { merchantId }: Shop) {
  await world.db.rows(sql`UPDATE merchants SET plan_expires_at = ${world.now} WHERE id = ${merchantId}`)
}

export function drop({ owner, merchantId }: Shop, templateId: string, quantity: number) {
  return owner.send('POST /merchants/:id/airdrops', { id: merchantId, templateId, quantity })
}

export function offerShare(
  { owner, merchantId }: Shop,
  partner: Shop,
  templateId: string,
  { quantity = 5, partnerVisitors = 'recent' as 'recent' | 'ever' } = {},
) {
  const offer = { templateId, quantity, partnerMerchantId: partner.merchantId, partnerVisitors }
  return owner.send('POST /merchants/:id/shares', { id: merchantId, ...offer })
}

export function answerShare({ owner, merchantId }: Shop, airdropId: string, answer: 'accept' | 'decline') {
  return owner.send(`POST /merchants/:id/share-requests/:airdropId/${answer}`, { id: merchantId, airdropId })
}

export async function quotaUsed({ owner, merchantId }: Shop) {
  return (await owner.call('GET /merchants/:id', { id: merchantId })).mintedCount
}
