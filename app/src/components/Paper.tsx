import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from './Text'
import { makeStyles, ThemeProvider } from '../theme'
import { PAPER } from '../theme/art'

/** Fits a sheet on a screen 320 wide. */
export const QR_SIZE = 256

/** A white sheet for a code, black on white in both themes. */
export function Paper({
  title,
  caption,
  children,
}: {
  title: string
  caption: string
  children: ReactNode
}): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.sheet}>
      <ThemeProvider name="light">
        <Text variant="name" center numberOfLines={2} style={styles.line}>
          {title}
        </Text>
        <Text tone="muted" center style={styles.line}>
          {caption}
        </Text>
        {children}
      </ThemeProvider>
    </View>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  sheet: {
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
    borderRadius: radius.tray,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: PAPER.sheet,
  },
  line: { alignSelf: 'stretch' },
}))
