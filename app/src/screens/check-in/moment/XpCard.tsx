import type { CheckInResult } from '@stamp/core/contract/check-in'
import { rankForXp, RANKS } from '@stamp/core/rules/ranks'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { Card, Text } from '../../../components'
import { PopIn } from '../../../components/motion'
import { useTimeline } from '../../../components/motion/useTimeline'
import { formatNumber, rankName, t } from '../../../i18n'
import { makeStyles } from '../../../theme'
import { BEATS_MS } from './beats'

const BAR_MS = 700

function xpLines({ payout }: CheckInResult): { label: string; xp: number }[] {
  return [
    { label: t('checkIn.moment.base'), xp: payout.baseXp },
    { label: t('checkIn.moment.bonus', { day: payout.streakDays }), xp: payout.streakXp },
    { label: t('checkIn.moment.doubled'), xp: payout.doubledXp },
  ].filter(({ xp }) => xp > 0)
}

export function XpCard({ result }: { result: CheckInResult }): ReactElement {
  const styles = useStyles()
  const { xp, xpAwarded } = result
  const index = rankForXp(xp)
  const floor = RANKS[index]?.xp ?? 0
  const goal = RANKS[index + 1]?.xp
  const share = (total: number): number => (goal ? Math.max(0, total - floor) / (goal - floor) : 1)
  const [from, to] = [share(xp - xpAwarded), share(xp)]
  const time = useTimeline(BAR_MS, BEATS_MS.bar)
  const filling = useAnimatedStyle(() => ({ width: `${100 * (to - (to - from) * (1 - time.get()) ** 3)}%` }))

  return (
    <Card>
      {xpLines(result).map((line, order) => (
        <PopIn key={line.label} from={0.9} delayMs={BEATS_MS.xp + order * BEATS_MS.line} style={styles.line}>
          <Text style={styles.label}>{line.label}</Text>
          <Text variant="strong" tone="accent">
            {t('checkIn.moment.plusXp', { xp: line.xp })}
          </Text>
        </PopIn>
      ))}
      <View style={[styles.line, styles.rank]}>
        <Text variant="strong" style={styles.label}>
          {t('common.rank', { index, name: rankName(index) })}
        </Text>
        <Text variant="strong" tone="accent">
          {goal ? `${formatNumber(xp)} / ${formatNumber(goal)}` : t('common.xp', { amount: xp })}
        </Text>
      </View>
      <View aria-hidden style={styles.track}>
        <Animated.View style={[styles.fill, filling]} />
      </View>
    </Card>
  )
}

const useStyles = makeStyles(({ color, radius, space }) => ({
  line: { flexDirection: 'row', gap: space.sm },
  label: { flex: 1 },
  rank: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: color.outline },
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: color.track },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: color.accent },
}))
