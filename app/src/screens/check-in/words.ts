import type { LostRun, Standing } from '@stamp/core/contract/check-in'
import type { Bonus } from '@stamp/core/rules/bonuses'
import { PLATFORM_ITEMS, type PlatformItem, type PlatformKey } from '@stamp/core/rules/platform-items'
import { formatDate, formatDistance, formatDuration, itemName, t } from '../../i18n'
import type { Shop } from './surroundings'

export function platformItem(platformKey: PlatformKey): PlatformItem & { platformKey: PlatformKey } {
  return { ...PLATFORM_ITEMS[platformKey], platformKey }
}

export function prizeNames({ silver, items }: Bonus): string[] {
  const names = items.map((key) => itemName(platformItem(key)))
  return silver > 0 ? [t('common.silver', { amount: silver }), ...names] : names
}

export function timeUntil(instant: string, now: Date): string {
  return formatDuration(Date.parse(instant) - now.getTime())
}

export function whereabouts({ name, city, distanceM }: Shop): string {
  if (distanceM === null) return `${name} · ${city}`
  return t('checkIn.map.away', { place: name, distance: formatDistance(distanceM) })
}

/** A single day is not yet a streak, so its end is not news. */
export function lostMessage(lost: LostRun | null): string | null {
  if (!lost || lost.days < 2) return null
  const { days, missedDays: missed, firstMissedDay: day } = lost
  const values = { days, missed, weekday: formatDate(day, 'weekday'), date: formatDate(day, 'day') }
  return missed === 1 ? t('checkIn.notice.lostOne', values) : t('checkIn.notice.lostMany', values)
}

/** The same news before the next check-in, with what the player keeps. */
export function lostNotice({ lost, freezesReady }: Standing): string | null {
  const ended = lostMessage(lost)
  return ended && `${ended} ${t(freezesReady > 0 ? 'checkIn.notice.freezesKept' : 'checkIn.notice.kept')}`
}
