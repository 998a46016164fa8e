import { nextRankWithPerk, perksGainedAt, RANKS } from '@stamp/core/rules/ranks'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card, Row, Screen, Text, Tray } from '../../components'
import { rankName, t } from '../../i18n'
import { useMe } from '../../state'
import { makeStyles } from '../../theme'
import { describePerks } from './perks'
import { XpBar } from './XpBar'

function RankRow({ index, xp, myRank }: { index: number; xp: number; myRank: number }): ReactElement {
  const styles = useStyles()
  const reached = index <= myRank
  const gained = perksGainedAt(index)
  return (
    <Row
      highlighted={index === myRank}
      leading={
        <View style={[styles.disc, reached && styles.reached]}>
          <Text variant="strong" tone={reached ? 'onAccent' : 'muted'} maxFontSizeMultiplier={1.3}>
            {index}
          </Text>
        </View>
      }
      title={index === myRank ? t('profile.yourRank', { rank: rankName(index) }) : rankName(index)}
      subtitle={
        index === 0
          ? describePerks(0)
          : gained.length > 0
            ? describePerks(index, gained)
            : t('profile.samePerks')
      }
      value={t('common.xp', { amount: xp })}
    />
  )
}

export function RanksScreen(): ReactElement {
  const { xp, rankIndex } = useMe()
  const next = nextRankWithPerk(rankIndex)
  return (
    <Screen title={t('profile.ranksTitle')}>
      <Card>
        <Text variant="name">{t('common.rank', { index: rankIndex, name: rankName(rankIndex) })}</Text>
        <Text>{describePerks(rankIndex)}</Text>
        <XpBar xp={xp} rankIndex={rankIndex} />
        {next !== null && (
          <Text variant="caption">
            {t('profile.nextPerk', { rank: rankName(next), perks: describePerks(next, perksGainedAt(next)) })}
          </Text>
        )}
      </Card>
      <Tray>
        {RANKS.map((rank, index) => (
          <RankRow key={rank.key} index={index} xp={rank.xp} myRank={rankIndex} />
        ))}
      </Tray>
    </Screen>
  )
}

const useStyles = makeStyles(({ color, radius }) => ({
  disc: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.tray,
  },
  reached: { backgroundColor: color.accentFill },
}))
