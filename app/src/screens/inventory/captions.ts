import type { Stack } from '@stamp/core/contract/inventory'
import { expiresSoon } from '@stamp/core/rules/inventory'
import { ITEM_SOURCES } from '@stamp/core/rules/items'
import type { LedgerReason } from '@stamp/core/rules/ledger'
import { formatRelative, t } from '../../i18n'

const LATER_EVENTS = [
  'listing',
  'unlisting',
  'redemption',
  'expiry',
  'undo',
  'stamp-card',
  'gacha',
  'mystery-box',
  'gift',
  'trade',
] as const satisfies LedgerReason[]

export function serialText({
  serial,
  supply,
}: {
  serial: number | null
  supply: number | null
}): string | null {
  return serial !== null && supply !== null ? t('inventory.serial', { serial, supply }) : null
}

export function expiryText(expiresAt: string, now: Date): string {
  return t('inventory.expires', { when: formatRelative(expiresAt, now) })
}

export function issuerName(item: { merchantName: string | null }): string {
  return item.merchantName ?? t('common.appName')
}

/** The one fact that matters most about a stack just now. */
export function stackCaption(stack: Stack, now: Date): string {
  if (stack.state === 'listed') return t('inventory.listed')
  if (stack.expiresAt && expiresSoon(stack, now)) return expiryText(stack.expiresAt, now)
  return (stack.type === 'collectible' ? serialText(stack) : null) ?? issuerName(stack)
}

/** One reason can mean two things: a gacha both gives prizes and takes stamps. */
export function eventText(reason: LedgerReason, arrived: boolean): string {
  const source = ITEM_SOURCES.find((candidate) => candidate === reason)
  if (arrived && source) return t(`inventory.story.${source}`)
  return t(`inventory.event.${LATER_EVENTS.find((candidate) => candidate === reason) ?? 'use'}`)
}

export function albumProgress({ found, total }: { found: number; total: number }): string {
  return found === total
    ? t('inventory.album.complete', { total })
    : t('inventory.album.found', { found, total })
}
