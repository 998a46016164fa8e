import { useWindowDimensions } from 'react-native'
import { useFontScale } from '../device/text-size'
import { useTheme } from '../theme'

/** Less than the smallest phone has with the usual text. */
const CRAMPED_BELOW = 290

/** The width of the app's column. */
export function useColumnWidth(): number {
  return Math.min(useWindowDimensions().width, useTheme().size.column)
}

/** True when the text is so large that what stands side by side should be stacked. */
export function useIsCramped(): boolean {
  return useColumnWidth() / useFontScale() < CRAMPED_BELOW
}
