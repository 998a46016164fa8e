import type { DayFigures } from '@stamp/core/contract/analytics'
import type { Metric } from '@stamp/core/rules/analytics'
import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Line, Path } from 'react-native-svg'
import { Card, Text } from '../../components'
import { formatDate, formatNumber, t } from '../../i18n'
import { makeStyles, useTheme } from '../../theme'

const HEIGHT = 84
const BAR_SHARE = 0.7
const MOST_LABELLED_BARS = 7
const UNDER_A_BAR = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.4 }

/** One path for all the bars, so that a year draws as quickly as a week. */
function Bars({ values }: { values: number[] }): ReactElement {
  const { color } = useTheme()
  const [width, setWidth] = useState(0)
  const slot = width / values.length
  const scale = HEIGHT / Math.max(1, ...values)
  const path = values.map((value, index) => `M${(index + 0.5) * slot} ${HEIGHT}v${-value * scale}`).join('')
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={HEIGHT + 1}>
        <Line x2="100%" y1={HEIGHT + 0.5} y2={HEIGHT + 0.5} stroke={color.track} />
        <Path d={path} stroke={color.accent} strokeWidth={slot * BAR_SHARE} />
      </Svg>
    </View>
  )
}

export function DayChart({ metric, days }: { metric: Metric; days: DayFigures[] }): ReactNode {
  const styles = useStyles()
  const [first, last] = [days[0], days.at(-1)]
  if (!first || !last) return null
  const values = days.map((day) => day[metric])
  const busiest = days.reduce((best, day) => (day[metric] >= best[metric] ? day : best))
  const peak = busiest[metric]
  const total = values.reduce((sum, value) => sum + value)
  const dateStyle = first.day.slice(0, 4) === last.day.slice(0, 4) ? 'day' : 'full'
  const span = {
    metric: t(`analytics.metric.${metric}`),
    from: formatDate(first.day, dateStyle),
    to: formatDate(last.day, dateStyle),
  }
  const spoken =
    peak === 0
      ? t('analytics.emptyChart', span)
      : t('analytics.chart', { ...span, peak, peakDay: formatDate(busiest.day, dateStyle) })
  const peakText = t('analytics.peak', { count: peak })
  // A visitor who came on two days is in both bars, so their sum would mislead.
  const isSummable = metric !== 'visitors'
  const isLabelled = days.length <= MOST_LABELLED_BARS

  return (
    <Card style={styles.card}>
      <View style={styles.ends}>
        <Text variant="section">{span.metric}</Text>
        <Text variant="strong" tone="accent">
          {isSummable || peak === 0 ? t('analytics.total', { count: total }) : peakText}
        </Text>
      </View>
      <View accessible role="img" aria-label={spoken} style={styles.plot}>
        {isSummable && !isLabelled && peak > 0 && <Text variant="caption">{peakText}</Text>}
        <Bars values={values} />
        {isLabelled ? (
          <View style={styles.labels}>
            {days.map((day) => (
              <View key={day.day} style={styles.label}>
                <Text variant="label" {...UNDER_A_BAR}>
                  {formatNumber(day[metric])}
                </Text>
                <Text variant="caption" {...UNDER_A_BAR}>
                  {formatDate(day.day, 'weekdayShort')}
                </Text>
              </View>
            ))}
          </View>
        ) : (
          <View style={styles.ends}>
            <Text variant="caption">{span.from}</Text>
            <Text variant="caption">{span.to}</Text>
          </View>
        )}
      </View>
    </Card>
  )
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.md },
  plot: { gap: space.xs },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  labels: { flexDirection: 'row' },
  label: { flex: 1, alignItems: 'center' },
}))
