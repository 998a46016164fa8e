import { DAY_MS } from './dates'
import type { ItemType } from './items'
import { canBeOffered } from './minting'

export const AIRDROP = {
  /** How long an airdrop can be claimed, and how long a partner has to answer. */
  openDays: 7,
  recentVisitDays: 30,
  maxQuantity: 100_000,
} as const

export function canAirdrop({ type }: { type: ItemType }): boolean {
  return canBeOffered(type)
}

export const AUDIENCES = ['all', 'cross-promo'] as const

/** Which of a partner's visitors a shared item is for. */
export const PARTNER_VISITORS = ['recent', 'ever'] as const
export type PartnerVisitors = (typeof PARTNER_VISITORS)[number]

export const AIRDROP_STATUSES = ['proposed', 'declined', 'withdrawn', 'unanswered', 'open', 'ended'] as const
export type AirdropStatus = (typeof AIRDROP_STATUSES)[number]

export interface AirdropTerms {
  state: 'proposed' | 'sent' | 'declined' | 'withdrawn'
  quantity: number
  claimed: number
  endsAt: string
  /** When its item was retired, which ends it early. */
  retiredAt: string | null
}

export function airdropStatus(terms: AirdropTerms, now: Date): AirdropStatus {
  const { state, quantity, claimed, endsAt, retiredAt } = terms
  if (state === 'proposed' && retiredAt !== null) return 'withdrawn'
  const isOver = retiredAt !== null || Date.parse(endsAt) <= now.getTime()
  if (state === 'sent') return isOver || claimed >= quantity ? 'ended' : 'open'
  return state === 'proposed' && isOver ? 'unanswered' : state
}

/** An airdrop never outlasts its item. */
export function airdropEnd(item: { expiresAt: string | null }, now: Date): Date {
  const itemEnd = item.expiresAt === null ? Infinity : Date.parse(item.expiresAt)
  return new Date(Math.min(now.getTime() + AIRDROP.openDays * DAY_MS, itemEnd))
}
