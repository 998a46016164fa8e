import { z } from 'zod'
import { AIRDROP, AIRDROP_STATUSES, AUDIENCES, PARTNER_VISITORS } from '../rules/airdrops'
import { byId, id, instant, listOf, name, paging } from './fields'
import { shopSummary } from './merchants'
import type { RouteTable } from './route'
import { itemSummary, progressNote, receivedItem } from './shapes'

const airdrop = z.object({
  id: z.string(),
  merchantId: z.string(),
  templateId: z.string(),
  item: itemSummary,
  quantity: z.int(),
  claimed: z.int(),
  audience: z.enum(AUDIENCES),
  partnerMerchantId: z.string().nullable(),
  partnerName: z.string().nullable(),
  partnerVisitors: z.enum(PARTNER_VISITORS).nullable(),
  status: z.enum(AIRDROP_STATUSES),
  sentAt: instant.nullable(),
  endsAt: instant,
})
export type Airdrop = z.infer<typeof airdrop>

const partner = shopSummary.extend({ city: z.string() })
export type Partner = z.infer<typeof partner>

const units = z.object({ id, templateId: id, quantity: z.int().min(1).max(AIRDROP.maxQuantity) })
const oneShare = z.object({ id, airdropId: id })

export const airdropsRoutes = {
  'POST /merchants/:id/airdrops': {
    summary: 'Send an airdrop to all users. One a day; its units count against the quota while it is open.',
    access: 'owner',
    input: units,
    output: airdrop,
  },
  'GET /merchants/:id/airdrops': {
    summary: "The shop's airdrops or shared items, newest first.",
    access: 'owner',
    input: z.object({ id, audience: z.enum(AUDIENCES).default('all'), ...paging }),
    output: listOf(airdrop).extend({
      /** Null when the shop can send one now. */
      nextSendAt: instant.nullable(),
    }),
  },
  'GET /merchants/:id/partners': {
    summary: 'Other shops, by the start of any words of their name.',
    access: 'owner',
    input: z.object({ id, search: name }),
    output: listOf(partner),
  },
  'POST /merchants/:id/shares': {
    summary: "Offer an item to a partner's visitors. It is sent as an airdrop once the partner accepts.",
    access: 'owner',
    input: units.extend({ partnerMerchantId: id, partnerVisitors: z.enum(PARTNER_VISITORS) }),
    output: airdrop,
  },
  'POST /merchants/:id/shares/:airdropId/withdraw': {
    summary: 'Take back an offer that the partner has not answered.',
    access: 'owner',
    input: oneShare,
    output: airdrop,
  },
  'GET /merchants/:id/share-requests': {
    summary: "Other shops' offers that wait for this shop's answer.",
    access: 'owner',
    input: z.object({ id, ...paging }),
    output: listOf(airdrop),
  },
  'POST /merchants/:id/share-requests/:airdropId/accept': {
    summary: "Accept an offer, which sends it under the other shop's quota and daily limit.",
    access: 'owner',
    input: oneShare,
    output: airdrop,
  },
  'POST /merchants/:id/share-requests/:airdropId/decline': {
    summary: 'Decline an offer.',
    access: 'owner',
    input: oneShare,
    output: airdrop,
  },
  'GET /airdrops': {
    summary: 'The airdrops that the caller can claim now.',
    access: 'user',
    input: z.object(paging),
    output: listOf(airdrop),
  },
  'POST /airdrops/:id/claim': {
    summary: 'Claim one unit of an airdrop. First come, first served.',
    access: 'user',
    input: byId,
    output: z.object({ item: receivedItem, progress: z.array(progressNote) }),
  },
} satisfies RouteTable
