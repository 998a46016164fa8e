import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '../theme'
import { Text } from './Text'
import { Touchable } from './Touchable'
import type { PressHandler } from './usePress'

interface TileProps {
  picture: ReactNode
  title: string
  caption?: string
  /** A lime mark on the picture's corner, such as "×2". */
  badge?: string
  /** Goes under the caption, such as a rarity or a price. */
  children?: ReactNode
  onPress: PressHandler
}

/** A picture tile that fills its share of a row of two. */
export function Tile({ picture, title, caption, badge, children, onPress }: TileProps): ReactElement {
  const styles = useStyles()
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <View style={styles.well}>{picture}</View>
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
        {children}
      </View>
      {badge ? (
        <View style={styles.badge}>
          <Text variant="label" tone="onAccent">
            {badge}
          </Text>
        </View>
      ) : null}
    </Touchable>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  tile: {
    flex: 1,
    padding: space.xs,
    borderRadius: radius.tray,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.tile,
  },
  well: {
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: color.well,
  },
  texts: { gap: 2, padding: space.sm },
  badge: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: color.accentFill,
  },
}))
