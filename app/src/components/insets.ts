import { createContext, use } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TAB_BAR, useTheme } from '../theme'

/** True under the floating tab bar. */
export const InTabsContext = createContext(false)

/** The gap between the screen's bottom edge and whatever floats or is pinned there. */
export function useBottomGap(): number {
  return Math.max(useSafeAreaInsets().bottom, useTheme().space.md)
}

/** The room that content must leave for the home bar and, on a tab, the tab bar. */
export function useBottomClearance(): number {
  const { space } = useTheme()
  return useBottomGap() + (use(InTabsContext) ? TAB_BAR.height + space.md : space.xs)
}
