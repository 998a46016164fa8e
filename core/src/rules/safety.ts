export const REPORT_TARGETS = ['user', 'merchant', 'item'] as const
export type ReportTarget = (typeof REPORT_TARGETS)[number]

export const REPORT_CATEGORIES = ['spam', 'offensive', 'fraud', 'other'] as const
export type ReportCategory = (typeof REPORT_CATEGORIES)[number]

/** `open` until a moderator dismisses the report or suspends the account behind it. */
export const REPORT_STATES = ['open', 'dismissed', 'upheld'] as const

/** A moderator needs something to go on: a named category, or the reporter's own words. */
export function lacksReason(report: { category: ReportCategory | null; reason: string }): boolean {
  return report.category === 'other' && report.reason.trim() === ''
}
