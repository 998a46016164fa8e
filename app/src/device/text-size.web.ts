// Sizes are in pixels, which the browser's text size setting would leave alone.
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native'

const USUAL_ROOT_PX = 16
const FONT_SCALE = Math.max(
  1,
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_PX,
)

export function useFontScale(): number {
  return FONT_SCALE
}

export function atChosenSize(style: StyleProp<TextStyle>, limit: number): StyleProp<TextStyle> {
  const scale = Math.min(FONT_SCALE, limit)
  if (scale === 1) return style
  const { fontSize, lineHeight } = StyleSheet.flatten(style)
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }]
}
