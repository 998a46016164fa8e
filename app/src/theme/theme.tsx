import type { ThemeName } from '@stamp/core/rules/account'
import { createContext, use, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { ART, PALETTES, RARITY_FILL } from './palettes'
import { TYPE } from './typography'

const shared = {
  art: ART,
  rarity: RARITY_FILL,
  type: TYPE,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radius: { inner: 10, card: 14, tray: 18, pill: 999 },
  size: { touch: 44, button: 50, column: 480 },
  pressed: { opacity: 0.6 },
}

const THEMES = {
  dark: { ...shared, name: 'dark' as ThemeName, color: PALETTES.dark },
  light: { ...shared, name: 'light' as ThemeName, color: PALETTES.light },
}

export type Theme = typeof THEMES.dark

const ThemeContext = createContext<Theme>(THEMES.dark)

/** Nest one to fix a part's theme, such as a coupon that is always black on white. */
export function ThemeProvider({ name, children }: { name: ThemeName; children: ReactNode }): ReactElement {
  return <ThemeContext value={THEMES[name]}>{children}</ThemeContext>
}

export function useTheme(): Theme {
  return use(ThemeContext)
}

/** Gives a hook for a style sheet that is built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<ThemeName, Styles>> = {}
  return function useStyles() {
    const theme = useTheme()
    return (sheets[theme.name] ??= StyleSheet.create(build(theme)))
  }
}
