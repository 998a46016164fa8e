import type { ItemSummary } from '@stamp/core/contract/shapes'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { formatNumber, itemName, t } from '../../i18n'
import { makeStyles } from '../../theme'
import { Text } from '../Text'
import { Tile } from '../Tile'
import type { PressHandler } from '../usePress'
import { ItemArt } from './ItemArt'
import { RarityTag } from './RarityTag'

interface ItemTileProps {
  item: ItemSummary
  caption?: string
  /** Shown from two up. */
  count?: number
  isNew?: boolean
  /** Goes under the rarity, such as a price. */
  footer?: ReactNode
  onPress: PressHandler
}

export function ItemTile({ item, caption, count = 1, isNew, footer, onPress }: ItemTileProps): ReactElement {
  const styles = useStyles()
  const picture = (
    <>
      <ItemArt item={item} size={108} glow />
      {isNew && (
        <Text variant="tag" tone="accent" style={styles.newMark}>
          {t('till.newItem')}
        </Text>
      )}
    </>
  )
  return (
    <Tile
      picture={picture}
      title={itemName(item)}
      caption={caption}
      badge={count > 1 ? `×${formatNumber(count)}` : undefined}
      onPress={onPress}
    >
      <View style={styles.foot}>
        <RarityTag rarity={item.rarity} />
        {footer}
      </View>
    </Tile>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  newMark: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.inner,
    borderWidth: 1,
    borderColor: color.accent,
    backgroundColor: color.well,
  },
  foot: { alignItems: 'flex-start', gap: 6, marginTop: 2 },
}))
