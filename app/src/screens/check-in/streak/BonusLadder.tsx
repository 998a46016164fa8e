import type { Standing } from '@stamp/core/contract/check-in'
import { CHECK_IN_XP, STREAK_XP, streakXp } from '@stamp/core/rules/bonuses'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card, Section, Text } from '../../../components'
import { t } from '../../../i18n'
import { makeStyles } from '../../../theme'

const TOP_DAY = STREAK_XP.cap / STREAK_XP.perDay + 1
const DAYS = Array.from({ length: TOP_DAY }, (_, index) => index + 1)
const LOWEST_STEP = 6

export function BonusLadder({ streakDays }: Standing): ReactElement {
  const styles = useStyles()
  const nextDay = Math.min(TOP_DAY, streakDays + 1)
  const { cap } = STREAK_XP
  return (
    <Section title={t('checkIn.streak.ladder')}>
      <Card>
        <View
          accessible
          role="img"
          aria-label={t('checkIn.streak.ladderSpoken', { xp: streakXp(nextDay), cap })}
          style={styles.ladder}
        >
          {DAYS.map((day) => (
            <View key={day} style={styles.step}>
              <Text variant="label" tone={day <= nextDay ? 'accent' : 'muted'} maxFontSizeMultiplier={1}>
                {streakXp(day)}
              </Text>
              <View
                style={[
                  styles.bar,
                  { height: LOWEST_STEP + streakXp(day) },
                  day === nextDay && styles.next,
                  day <= streakDays && styles.reached,
                ]}
              />
              <Text variant="caption" maxFontSizeMultiplier={1}>
                {day === TOP_DAY ? `${day}+` : day}
              </Text>
            </View>
          ))}
        </View>
        <Text variant="caption">{t('checkIn.streak.ladderHint', { base: CHECK_IN_XP, cap })}</Text>
      </Card>
    </Section>
  )
}

const useStyles = makeStyles(({ color, space }) => ({
  ladder: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  step: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { alignSelf: 'stretch', borderRadius: 4, backgroundColor: color.track },
  next: { borderWidth: 2, borderColor: color.accent, backgroundColor: color.card },
  reached: { backgroundColor: color.accent },
}))
