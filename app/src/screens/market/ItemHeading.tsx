import type { ReceivedItem } from '@stamp/core/contract/shapes'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../../components'
import { ItemArt, RarityTag } from '../../components/art'
import { Confetti, PopIn, Rays } from '../../components/motion'
import { formatDate, itemName, t } from '../../i18n'
import { makeStyles } from '../../theme'
import { serialText } from '../inventory/captions'

/** What tells one unit from the next: its serial, its shop and its expiry. */
export function unitFacts({ serial, supply, merchantName, expiresAt }: ReceivedItem): string[] {
  return [
    serialText({ serial, supply }),
    merchantName,
    expiresAt && t('market.expires', { date: formatDate(expiresAt) }),
  ].filter((fact) => fact !== null)
}

interface ItemHeadingProps {
  item: ReceivedItem
  /** Celebrates an item that has just changed hands, with this line. */
  cheer?: string
}

export function ItemHeading({ item, cheer }: ItemHeadingProps): ReactElement {
  const styles = useStyles()
  const art = <ItemArt item={item} size={cheer ? 180 : 150} glow />
  return (
    <View style={[styles.heading, cheer !== undefined && styles.celebration]}>
      {cheer === undefined ? (
        art
      ) : (
        <View style={styles.stage}>
          <Rays size={280} hue={item.rarity} />
          <PopIn>{art}</PopIn>
          <Confetti />
        </View>
      )}
      <RarityTag rarity={item.rarity} />
      <Text variant="name" center>
        {itemName(item)}
      </Text>
      <Text tone="muted" center>
        {[t(`itemType.${item.type}`), ...unitFacts(item)].join(' · ')}
      </Text>
      {cheer !== undefined && (
        <Text role="alert" variant="button" tone="accent" center style={styles.cheer}>
          {cheer}
        </Text>
      )}
    </View>
  )
}

const useStyles = makeStyles(({ space }) => ({
  heading: { alignItems: 'center', gap: space.xs },
  celebration: { flexGrow: 1, justifyContent: 'center' },
  stage: { width: 280, height: 280, alignItems: 'center', justifyContent: 'center' },
  cheer: { marginTop: space.md },
}))
