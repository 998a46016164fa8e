import { useEffect, useId, useSyncExternalStore } from 'react'
import { createLine } from './line'

/**
 * A native modal hides all that lies outside it, so each one mounts its own host for toasts and
 * questions. This gives a hook that is true only in the host that was mounted last.
 */
export function createTopmost(): () => boolean {
  const hosts = createLine()
  return function useIsTopmost() {
    const id = useId()
    useEffect(() => hosts.join(id), [id])
    return useSyncExternalStore(hosts.subscribe, () => hosts.ids().at(-1) === id)
  }
}
