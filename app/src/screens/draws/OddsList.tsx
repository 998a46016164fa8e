import type { DrawOdds, PrizeOdds } from '@stamp/core/contract/draws'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card, Loaded, ProgressBar, Section, Text, Tray } from '../../components'
import { ItemRow } from '../../components/art'
import { t, joinFacts } from '../../i18n'
import { useRead } from '../../state'
import { makeStyles } from '../../theme'
import { stockText } from '../minting/facts'
import { formatChance } from './percent'
import { rarityFloor } from './rarity-floor'

function prizeNote(prize: PrizeOdds): string {
  if (prize.out) return t(`draws.out.${prize.out}`)
  return joinFacts(prize.supply !== null && stockText(prize), prize.inCollection && t('draws.inCollection'))
}

function GuaranteeMeter({
  rarity,
  withinPlays,
  playsLeft,
}: NonNullable<DrawOdds['guarantee']>): ReactElement {
  const styles = useStyles()
  const promise = t('draws.guaranteed', { floor: rarityFloor(rarity) })
  return (
    <Card highlighted={playsLeft === 1}>
      <View style={styles.promise}>
        <Text>{promise}</Text>
        <Text variant="strong" tone={playsLeft === null ? 'muted' : 'accent'}>
          {playsLeft === null ? t('draws.guaranteeOut') : t('draws.within', { count: playsLeft })}
        </Text>
      </View>
      {playsLeft !== null && (
        <ProgressBar label={promise} value={withinPlays - playsLeft} goal={withinPlays - 1} />
      )}
    </Card>
  )
}

/** The true odds of the viewer's next draw, with what is left of each prize. */
export function OddsTable({ odds }: { odds: DrawOdds }): ReactElement {
  return (
    <Section title={t('draws.prizesAndOdds')}>
      {odds.guarantee && <GuaranteeMeter {...odds.guarantee} />}
      <Tray>
        {odds.prizes.map((prize) => (
          <ItemRow
            key={prize.templateId}
            item={prize}
            subtitle={prizeNote(prize)}
            tone={prize.out ? 'muted' : undefined}
            trailing={
              <Text variant="button" tone={prize.out ? 'muted' : 'accent'}>
                {formatChance(prize.chance)}
              </Text>
            }
          />
        ))}
      </Tray>
    </Section>
  )
}

/** The odds of a box or a gacha that the viewer need not hold, as on a listing or an offer. */
export function OddsList({ templateId }: { templateId: string }): ReactElement {
  const read = useRead('GET /templates/:id/odds', { id: templateId })
  return (
    <Loaded read={read} inline>
      {(odds) => (
        <>
          <OddsTable odds={odds} />
          {odds.stampCost !== null && (
            <Text variant="caption">{t('draws.costs', { count: odds.stampCost })}</Text>
          )}
        </>
      )}
    </Loaded>
  )
}

const useStyles = makeStyles(({ space }) => ({
  promise: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
}))
