import { useId, useLayoutEffect, useSyncExternalStore } from 'react'
import { useIsFocused } from '../state/visibility'
import { createLine } from './line'

const floors = createLine()
const heights = new Map<string, number>()

/** Keeps toasts above this much of the bottom of its screen, where the main action is. */
export function ToastFloor({ height }: { height: number }): null {
  const id = useId()
  const isFocused = useIsFocused()
  useLayoutEffect(() => {
    if (!isFocused) return
    heights.set(id, height)
    const leave = floors.join(id)
    return () => {
      heights.delete(id)
      leave()
    }
  }, [id, height, isFocused])
  return null
}

export function useToastFloor(): number {
  return useSyncExternalStore(floors.subscribe, () => Math.max(0, ...heights.values()))
}
