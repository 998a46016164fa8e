import type { Draw } from '@stamp/core/contract/draws'
import { useEffect, type ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { Pill, Text } from '../../components'
import { RarityTag } from '../../components/art'
import { PopIn } from '../../components/motion'
import { itemName, t, joinFacts } from '../../i18n'
import { act } from '../../state'
import { makeStyles } from '../../theme'
import { formatChance } from './percent'

const LONG_NAME = 24

/** Names the prize. Only now does it count as seen, so a reveal that was cut short plays at the next launch. */
export function PrizeDetails({ draw }: { draw: Draw }): ReactElement {
  const styles = useStyles()
  const { id, prize } = draw
  const { serial, supply } = prize
  const name = itemName(prize)

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('draws.youWon', { name }))
    void act('POST /draws/:id/seen', { id }, { quiet: true })
  }, [id, name])

  const origin = joinFacts(
    serial !== null && supply !== null && t('draws.serial', { serial, supply }),
    prize.merchantName,
  )
  const luck = draw.guaranteed
    ? t('draws.byGuarantee')
    : t('draws.chance', { percent: formatChance(draw.chance) })
  return (
    <PopIn from={0.9} delayMs={120} style={styles.details}>
      <RarityTag rarity={prize.rarity} />
      <Text variant={name.length > LONG_NAME ? 'title' : 'hero'} center style={styles.name}>
        {name}
      </Text>
      {origin !== '' && (
        <Text tone="muted" center>
          {origin}
        </Text>
      )}
      <View style={styles.pills}>
        {draw.newToCollection && <Pill icon="star" label={t('draws.newToCollection')} />}
        <Pill tone="muted" label={luck} />
      </View>
    </PopIn>
  )
}

const useStyles = makeStyles(({ space }) => ({
  details: { alignItems: 'center', gap: space.xs },
  name: { alignSelf: 'stretch' },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.sm,
  },
}))
