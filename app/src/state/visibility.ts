import { createContext, use } from 'react'
import { useStatus } from './store'

/** Set by the navigator for each screen. What lies outside any screen counts as focused. */
export const FocusContext = createContext(true)

/** False while the screen is covered or the app is in the background. */
export function useIsVisible(): boolean {
  const focused = use(FocusContext)
  return useStatus((status) => focused && status.inForeground)
}

/** Whether the server answered the last request. */
export function useOnline(): boolean {
  return useStatus((status) => status.online)
}
