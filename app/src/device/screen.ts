import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useEffect, useId } from 'react'
import { brighten } from './brightness'

let lastChange: Promise<unknown> = Promise.resolve()

/**
 * Runs changes in order, so that one screen restores the brightness before the next one reads it.
 * A refusal, as from battery saving, only leaves the screen as it was.
 */
function inTurn(change: () => Promise<unknown> | undefined): void {
  lastChange = lastChange.then(change).catch(() => undefined)
}

export function useAwakeScreen(seen: boolean): void {
  const tag = useId()
  useEffect(() => {
    if (!seen) return
    inTurn(() => activateKeepAwakeAsync(tag))
    return () => inTurn(() => deactivateKeepAwake(tag))
  }, [seen, tag])
}

/** Full brightness and no sleep for as long as this screen is seen, so that a scanner can read it. */
export function useBrightScreen(seen: boolean): void {
  useAwakeScreen(seen)
  useEffect(() => {
    if (!seen) return
    let restore: (() => Promise<void>) | undefined
    inTurn(async () => (restore = await brighten()))
    return () => inTurn(() => restore?.())
  }, [seen])
}
