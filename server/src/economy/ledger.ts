import type { LedgerReason } from '@stamp/core/rules/ledger'

/** Why something moved, and at which branch if it happened at one. */
export interface Cause {
  reason: LedgerReason
  branchId?: string | null
}
