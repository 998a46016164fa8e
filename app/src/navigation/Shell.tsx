import Feather from '@expo/vector-icons/Feather'
import { useFonts } from 'expo-font'
import { hide as hideNativeSplash } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { ConfirmHost } from '../components/confirm'
import { ToastHost } from '../components/ToastHost'
import { describePage } from '../device/page'
import { usePreferences } from '../state'
import { useStatus } from '../state/store'
import { FONT_FILES, makeStyles, ThemeProvider, useTheme } from '../theme'
import { Root } from './Root'

/** The page behind every screen. In a wide window the app is a centred column. */
function Page(): ReactElement {
  const styles = useStyles()
  const { name, color } = useTheme()
  const { language } = usePreferences()

  useEffect(() => describePage({ theme: name, background: color.page, language }), [name, color, language])
  useEffect(hideNativeSplash, [])

  return (
    <View style={styles.window}>
      <StatusBar style={name === 'dark' ? 'light' : 'dark'} />
      <View role="main" style={styles.column}>
        <Root />
      </View>
      <ConfirmHost />
      <ToastHost />
    </View>
  )
}

/** Draws nothing until the saved theme and the fonts are known, so the first frame is the right one. */
export function Shell(): ReactNode {
  const restored = useStatus((status) => status.restored)
  const { theme } = usePreferences()
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Feather.font })
  if (!restored || !(fontsLoaded || fontError)) return null
  return (
    <ThemeProvider name={theme}>
      <Page />
    </ThemeProvider>
  )
}

const useStyles = makeStyles(({ color, size }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: color.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, overflow: 'hidden' },
}))
