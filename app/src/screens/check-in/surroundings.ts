import type { Pin, Standing } from '@stamp/core/contract/check-in'
import { HOUR_MS } from '@stamp/core/rules/dates'
import { distanceM, type Point } from '@stamp/core/rules/distance'
import { LIMITS } from '@stamp/core/rules/limits'
import { CHECK_IN_RADIUS_M, VAGUEST_FIX_M, type Fix } from '@stamp/core/rules/position'
import { useCallback } from 'react'
import {
  refreshReads,
  serverNow,
  useMe,
  useOnline,
  usePagedRead,
  useRead,
  useWhileVisible,
  type PagedRead,
  type Read,
} from '../../state'
import { savedAnswer } from '../../state/offline-cache'
import { isBlocked, usePosition, type Position } from '../../state/position'

/** About 50 m. The server is asked again only when the player enters another cell, and never sees a finer point. */
const CELLS_PER_DEGREE = 2000
const JUST_AFTER_MS = 1000

/** A pin as it stands to this player right now. */
export interface Shop extends Pin {
  distanceM: number | null
  state: 'near' | 'visited' | 'far'
}

export interface Surroundings extends Position {
  nearby: PagedRead<{ items: Pin[] }>
  /** Nearest first. */
  shops: Shop[]
  streak: Read<Standing>
  /** Missing when what was saved for offline use is about a day that has ended. */
  today: Standing | undefined
}

export function toShop(pin: Pin, fix: Fix | null, today: Standing | undefined): Shop {
  const distance = fix && distanceM(fix, pin)
  const isNear = distance !== null && distance <= CHECK_IN_RADIUS_M && (fix?.accuracyM ?? 0) <= VAGUEST_FIX_M
  const state = today?.visitedBranchIds.includes(pin.id) ? 'visited' : isNear ? 'near' : 'far'
  return { ...pin, distanceM: distance, state }
}

/** The shops where one tap would check the player in. */
export function openShops({ shops, today }: Surroundings): Shop[] {
  return today && today.checkInsLeft > 0 ? shops.filter((shop) => shop.state === 'near') : []
}

function cellOf({ lat, lng }: Point): Point {
  const snap = (degrees: number): number => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE
  return { lat: snap(lat), lng: snap(lng) }
}

/** Reads the streak by the day of the zone that the player stands in, and rolls the app over when it ends. */
function useStreak(localZone: string | undefined): Read<Standing> {
  const timeZone = localZone === useMe().timeZone ? undefined : localZone
  const streak = useRead('GET /streak', { timeZone }, { keepPrevious: true })
  const { data } = streak

  useWhileVisible(
    useCallback(() => {
      if (!data) return
      const left = Math.min(48 * HOUR_MS, Math.max(0, Date.parse(data.endsAt) - serverNow().getTime()))
      const timer = setTimeout(refreshReads, left + JUST_AFTER_MS)
      return () => clearTimeout(timer)
    }, [data]),
  )
  return streak
}

/** Where the player is, the shops around them and what a check-in would do. */
export function useSurroundings(): Surroundings {
  const { access, fix } = usePosition()
  const isOnline = useOnline()
  const query = fix && { ...cellOf(fix), limit: LIMITS.pageRows }
  const nearby = usePagedRead('GET /branches/nearby', query, { keepPrevious: true })

  // Until the first fix, the pins of last time stand in.
  const saved = isBlocked(access) ? undefined : savedAnswer('GET /branches/nearby', {})
  const pins = fix ? nearby.items : ((saved as { items: Pin[] } | undefined)?.items ?? [])
  const nearestFirst = fix ? [...pins].sort((a, b) => distanceM(fix, a) - distanceM(fix, b)) : pins

  const streak = useStreak(fix ? nearestFirst[0]?.timeZone : undefined)
  const hasEnded = !isOnline && streak.data && Date.parse(streak.data.endsAt) <= serverNow().getTime()
  const today = hasEnded ? undefined : streak.data
  return { access, fix, nearby, streak, today, shops: nearestFirst.map((pin) => toShop(pin, fix, today)) }
}
