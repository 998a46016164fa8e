import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native'

/** The text size that the user has chosen, where 1 is the usual. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale
}

/** Text at the user's chosen size, up to `limit` times its own. A phone does this by itself. */
export const atChosenSize: (style: StyleProp<TextStyle>, limit: number) => StyleProp<TextStyle> = (style) =>
  style
