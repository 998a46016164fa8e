import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react'
import { currentStatus, store, useStatus } from './store'

interface Visibility {
  isFocused: () => boolean
  isVisible: () => boolean
  /** Also calls back on any change in the store. Returns the way to stop. */
  subscribe: (listener: () => void) => () => void
}

function createVisibility(focused: boolean): Visibility & { setFocused: (next: boolean) => void } {
  const listeners = new Set<() => void>()
  return {
    isFocused: () => focused,
    isVisible: () => focused && currentStatus().inForeground,
    subscribe(listener) {
      listeners.add(listener)
      const unsubscribe = store.subscribe(listener)
      return () => {
        listeners.delete(listener)
        unsubscribe()
      }
    },
    setFocused(next) {
      focused = next
      listeners.forEach((listener) => listener())
    },
  }
}

// Not a plain flag, which would draw both screens again in full each time that one covers the other.
const VisibilityContext = createContext<Visibility>(createVisibility(true))

/** The navigator puts one around each screen. What lies outside any counts as focused. */
export function Focus({ value, children }: { value: boolean; children: ReactNode }): ReactElement {
  const [visibility] = useState(() => createVisibility(value))
  useLayoutEffect(() => visibility.setFocused(value), [visibility, value])
  return <VisibilityContext value={visibility}>{children}</VisibilityContext>
}

/** For following the screen's visibility without being drawn again when it changes. */
export function useVisibility(): Visibility {
  return use(VisibilityContext)
}

/** False while the screen is covered. */
export function useIsFocused(): boolean {
  const { subscribe, isFocused } = useVisibility()
  return useSyncExternalStore(subscribe, isFocused)
}

/** False while the screen is covered or the app is in the background, and for as long as it does not matter. */
export function useIsVisible(matters = true): boolean {
  const { subscribe, isVisible } = useVisibility()
  return useSyncExternalStore(subscribe, () => matters && isVisible())
}

/** An effect that runs only while the screen is seen, without drawing it again. A new `start` runs it afresh. */
export function useWhileVisible(start: () => (() => void) | undefined): void {
  const { subscribe, isVisible } = useVisibility()
  useEffect(() => {
    let isRunning = false
    let stop: (() => void) | undefined
    const follow = (shouldRun: boolean): void => {
      if (shouldRun === isRunning) return
      isRunning = shouldRun
      if (shouldRun) stop = start()
      else stop?.()
    }
    follow(isVisible())
    const unsubscribe = subscribe(() => follow(isVisible()))
    return () => {
      unsubscribe()
      follow(false)
    }
  }, [start, subscribe, isVisible])
}

/** Whether the server answered the last request. */
export function useOnline(): boolean {
  return useStatus((status) => status.online)
}
