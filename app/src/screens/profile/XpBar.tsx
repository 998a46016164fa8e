import { RANKS } from '@stamp/core/rules/ranks'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ProgressBar, Text } from '../../components'
import { rankName, t } from '../../i18n'
import { makeStyles } from '../../theme'

export function XpBar({ xp, rankIndex }: { xp: number; rankIndex: number }): ReactElement {
  const styles = useStyles()
  const from = RANKS[rankIndex]?.xp ?? 0
  const goal = RANKS[rankIndex + 1]?.xp
  return (
    <View style={styles.bar}>
      <View style={styles.line}>
        <Text variant="strong">
          {goal ? t('profile.xpOf', { xp, goal }) : t('common.xp', { amount: xp })}
        </Text>
        <Text variant="caption">
          {goal
            ? t('profile.toNextRank', { missing: goal - xp, rank: rankName(rankIndex + 1) })
            : t('profile.topRank')}
        </Text>
      </View>
      <ProgressBar label={t('profile.rankProgress')} value={xp - from} goal={(goal ?? xp) - from} />
    </View>
  )
}

const useStyles = makeStyles(({ space }) => ({
  bar: { gap: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}))
