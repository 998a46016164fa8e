// The player's position lives in memory only, and is watched only while a screen that shows it is seen.
import { MINUTE_MS } from '@stamp/core/rules/dates'
import { VAGUEST_FIX_M, type Fix } from '@stamp/core/rules/position'
import { useCallback, useSyncExternalStore } from 'react'
import { shallowEqual } from 'react-redux'
import { watchLocation } from '../device/location'
import type { LocationAccess } from '../device/location-access'
import { useWhileVisible } from './visibility'

const WAIT_MS = { forAnyFix: 12_000, forSharperFix: 3000 }
const FORGET_AFTER_MS = 10 * MINUTE_MS

export interface Position {
  /** Null until the player has answered the permission prompt. */
  access: LocationAccess | null
  fix: Fix | null
}

let real: Position = { access: null, fix: null }
let pretended: Position | null = null
/** Whether `real.fix` came from the watch that is running now. */
let isLive = false
let watchers = 0
let pausedAt = 0
let stopWatching: (() => void) | undefined
const listeners = new Set<() => void>()

const current = (): Position => pretended ?? real
const announce = (): void => listeners.forEach((listener) => listener())

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export function isBlocked(access: LocationAccess | null): access is 'denied' | 'off' {
  return access === 'denied' || access === 'off'
}

/** Starts the watch afresh, which also reads the permission again. */
export function relocate(): void {
  stopWatching?.()
  stopWatching = undefined
  isLive = false
  if (watchers === 0 || pretended) return
  stopWatching = watchLocation(
    (access) => {
      if (access === real.access) return
      real = { access, fix: isBlocked(access) ? null : real.fix }
      announce()
    },
    (fix) => {
      isLive = true
      if (!shallowEqual(fix, real.fix)) real = { ...real, fix }
      announce()
    },
  )
}

function pause(): void {
  pausedAt = Date.now()
  relocate()
}

/** Yesterday's position would offer yesterday's shop. */
function resume(): void {
  if (real.fix && Date.now() - pausedAt > FORGET_AFTER_MS) {
    real = { ...real, fix: null }
    announce()
  }
  relocate()
}

function joinWatchers(): () => void {
  if (++watchers === 1) resume()
  return () => {
    if (--watchers === 0) pause()
  }
}

/** For the demo, whose visitors walk without moving. */
export function pretendPosition(fix: Fix | null): void {
  pretended = fix && { access: 'precise', fix }
  relocate()
  announce()
}

/** With `watch` off it gives the last known position, and neither prompts nor wakes the GPS. */
export function usePosition(watch = true): Position {
  useWhileVisible(useCallback(() => (watch ? joinWatchers() : undefined), [watch]))
  return useSyncExternalStore(subscribe, current)
}

/** Resolves once `isMet` holds, or when the time is up. */
function waitFor(isMet: () => boolean, milliseconds: number): Promise<void> {
  return new Promise((resolve) => {
    const finish = (): void => {
      clearTimeout(timer)
      unsubscribe()
      resolve()
    }
    const timer = setTimeout(finish, isMet() ? 0 : milliseconds)
    const unsubscribe = subscribe(() => isMet() && finish())
  })
}

/** The position to check in with. A GPS that has just woken sharpens within seconds, so it gets a few. */
export async function settledPosition(): Promise<Position> {
  if (pretended) return pretended
  const isSharp = (): boolean => (real.fix?.accuracyM ?? 0) <= VAGUEST_FIX_M
  if (!isLive || !isSharp()) relocate()
  await waitFor(() => isLive || isBlocked(real.access), WAIT_MS.forAnyFix)
  if (!isLive) return { access: real.access, fix: null }
  await waitFor(() => isSharp() || real.access !== 'precise', WAIT_MS.forSharperFix)
  return real
}
