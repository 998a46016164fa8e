import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../../components'
import { makeStyles } from '../../theme'

/** A disc with the first letter of a handle. */
export function Initial({ handle }: { handle: string }): ReactElement {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.disc}>
      <Text variant="button" tone="accent" maxFontSizeMultiplier={1}>
        {[...handle][0]?.toUpperCase()}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(({ color, radius }) => ({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.tray,
  },
}))
