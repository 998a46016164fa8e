import type { ItemSummary } from '@stamp/core/contract/shapes'
import type { Category } from '@stamp/core/rules/merchants'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { itemName } from '../../i18n'
import { makeStyles } from '../../theme'
import { Row, type RowProps } from '../Row'
import { Text } from '../Text'
import { ItemArt } from './ItemArt'
import { RarityTag } from './RarityTag'

interface ItemRowProps extends Omit<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  item: ItemSummary
  /** Gives a stamp its shop's glyph. */
  category?: Category
  /** Follows the rarity. */
  subtitle?: string
}

export function ItemRow({ item, category, subtitle, ...row }: ItemRowProps): ReactElement {
  const styles = useStyles()
  const facts = (
    <View style={styles.facts}>
      <RarityTag rarity={item.rarity} />
      {subtitle ? (
        <Text variant="caption" style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  )
  return (
    <Row
      {...row}
      title={itemName(item)}
      subtitle={facts}
      leading={<ItemArt item={item} size={40} category={category} />}
    />
  )
}

const useStyles = makeStyles(({ space }) => ({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  subtitle: { flexShrink: 1 },
}))
