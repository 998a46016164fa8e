import { ITEM_SOURCES } from './items'

export const BALANCES = ['xp', 'silver', 'gold'] as const
export type Balance = (typeof BALANCES)[number]

export const LEDGER_REASONS = [
  ...ITEM_SOURCES,
  'check-in',
  'purchase',
  'refund',
  'listing',
  'unlisting',
  'use',
  'redemption',
  'expiry',
  'undo',
  'adjustment',
  'account-deleted',
] as const
export type LedgerReason = (typeof LEDGER_REASONS)[number]
