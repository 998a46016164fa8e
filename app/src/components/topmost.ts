import { useEffect, useId, useSyncExternalStore } from 'react'

/**
 * A native modal hides all that lies outside it, so each one mounts its own host for toasts and
 * questions. This gives a hook that is true only in the host that was mounted last.
 */
export function createTopmost(): () => boolean {
  let hosts: string[] = []
  const listeners = new Set<() => void>()

  function setHosts(next: string[]): void {
    hosts = next
    listeners.forEach((listener) => listener())
  }

  function subscribe(listener: () => void): () => void {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  return function useIsTopmost() {
    const id = useId()
    useEffect(() => {
      setHosts([...hosts, id])
      return () => setHosts(hosts.filter((host) => host !== id))
    }, [id])
    return useSyncExternalStore(subscribe, () => hosts.at(-1) === id)
  }
}
