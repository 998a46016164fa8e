import type { Rarity } from '@stamp/core/rules/items'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { t } from '../../i18n'
import { makeStyles, useTheme } from '../../theme'
import { Text } from '../Text'

/** A rarity's colour never stands without its word. */
export function RarityTag({ rarity }: { rarity: Rarity }): ReactElement {
  const { color } = useTheme()
  const styles = useStyles()
  return (
    <View style={styles.tag}>
      <View style={[styles.diamond, { backgroundColor: color[rarity] }]} />
      <Text variant="tag">{t(`rarity.${rarity}`)}</Text>
    </View>
  )
}

const useStyles = makeStyles(() => ({
  tag: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  diamond: { width: 8, height: 8, marginLeft: 1, borderRadius: 2, transform: [{ rotate: '45deg' }] },
}))
