import type { ItemSummary } from '@stamp/core/contract/shapes'
import type { StampProgress, TillEntry } from '@stamp/core/contract/till'
import { formatDate, formatNumber, t } from '../../i18n'
import type { Failure } from '../../state'

/** "2 stamps", "Early bird" or "3 × Extra shot". */
export function unitsText(item: ItemSummary, count: number): string {
  if (item.type === 'stamp') return t('till.stamps', { count })
  return count === 1 ? item.name : `${formatNumber(count)} × ${item.name}`
}

export function entryText({ kind, item, quantity, handle }: TillEntry): string {
  return t(`till.entry.${kind}`, { what: unitsText(item, quantity), handle })
}

export function progressText({ stamps, card }: StampProgress): string {
  if (!card) return t('till.stamps', { count: stamps })
  const values = { stamps, required: card.stampsRequired, reward: card.rewardName }
  return t(stamps >= card.stampsRequired ? 'till.cardFull' : 'till.cardProgress', values)
}

/** What a cashier can say or do about a refusal that is only a word or two. */
export function adviceOn({ code, details: { redeemedAt, branchName } }: Failure): string | undefined {
  if (code === 'not-valid-here' || code === 'no-longer-valid' || code === 'expired')
    return t(`till.advice.${code}`)
  if (typeof redeemedAt !== 'string' || typeof branchName !== 'string') return undefined
  return t('till.advice.usedAt', { when: formatDate(redeemedAt, 'dayAndTime'), branch: branchName })
}
