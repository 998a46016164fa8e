export { TAB_BAR, withAlpha, type Tone } from './palettes'
export { makeStyles, ThemeProvider, useTheme, type Theme } from './theme'
export { FONT_FILES, type TextVariant } from './typography'
