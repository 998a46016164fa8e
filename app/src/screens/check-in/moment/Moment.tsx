import { rankForXp } from '@stamp/core/rules/ranks'
import { LinearGradient } from 'expo-linear-gradient'
import { memo, useEffect, useState, type ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { Button, Card, Layer, Screen, Text } from '../../../components'
import { Flame } from '../../../components/art'
import { InTabsContext } from '../../../components/insets'
import { Confetti, PopIn, Rays } from '../../../components/motion'
import { haptic } from '../../../device/haptics'
import { t } from '../../../i18n'
import { Focus } from '../../../state/visibility'
import { makeStyles, useTheme, withAlpha } from '../../../theme'
import type { Success } from '../useCheckIn'
import { WeekStrip } from '../WeekStrip'
import { BEATS_MS } from './beats'
import { Gains } from './Gains'
import { XpCard } from './XpCard'

function headline({ firstOfDay, streakDays }: Success['result']): string {
  if (!firstOfDay) return t('checkIn.moment.again')
  return streakDays === 1 ? t('checkIn.moment.first') : t('checkIn.moment.streak', { count: streakDays })
}

/** The result of a check-in. Everything in it has already been paid. */
export const Moment = memo(function Moment({
  result,
  shopName,
  onClose,
}: Success & { onClose: () => void }): ReactElement {
  const styles = useStyles()
  const { color } = useTheme()
  const [isSkipped, setSkipped] = useState(false)
  const { xp, xpAwarded, streakDays, firstOfDay, reward, freezeArmed } = result
  const rankedUp = rankForXp(xp) > rankForXp(xp - xpAwarded)
  const isSpecial = rankedUp || freezeArmed || reward.silver > 0 || reward.items.length > 0
  const summary = t('checkIn.moment.spoken', { name: shopName, xp: xpAwarded, days: streakDays })

  useEffect(() => {
    haptic('success')
    AccessibilityInfo.announceForAccessibility(summary)
    const stamp = setTimeout(() => haptic('thump'), BEATS_MS.day + BEATS_MS.line)
    return () => clearTimeout(stamp)
  }, [summary])

  // Any touch skips to the end, since animations stop in a part that has lost the focus.
  function skip(): boolean {
    setSkipped(true)
    return false
  }

  return (
    <Layer label={summary} onClose={onClose}>
      <View style={styles.page} onStartShouldSetResponderCapture={skip}>
        <View style={styles.column}>
          <InTabsContext value={false}>
            <Focus value={!isSkipped}>
              <Screen footer={<Button label={t('checkIn.moment.done')} onPress={onClose} />}>
                <View style={[styles.hero, isSpecial && styles.shortHero]}>
                  <Rays size={isSpecial ? 280 : 380} hue="flame" />
                  <LinearGradient colors={[color.page, withAlpha(color.page, 0)]} style={styles.fade} />
                  <PopIn>
                    <Flame size={isSpecial ? 110 : 140} />
                  </PopIn>
                  {isSpecial && <Confetti />}
                </View>
                <View>
                  <Text variant="hero" center>
                    {headline(result)}
                  </Text>
                  <Text tone="muted" center>
                    {t('checkIn.moment.at', { name: shopName })}
                  </Text>
                </View>
                <Card>
                  <WeekStrip
                    week={result.week}
                    today={result.day}
                    fillAfterMs={firstOfDay ? BEATS_MS.day : undefined}
                  />
                </Card>
                <XpCard result={result} />
                <Gains result={result} rankedUp={rankedUp} onLeave={onClose} />
              </Screen>
            </Focus>
          </InTabsContext>
        </View>
      </View>
    </Layer>
  )
})

const useStyles = makeStyles(({ color, size }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: color.page },
  column: { flex: 1, width: '100%', maxWidth: size.column },
  hero: { height: 200, alignItems: 'center', justifyContent: 'center' },
  shortHero: { height: 130 },
  fade: { position: 'absolute', top: 0, left: -16, right: -16, height: 56 },
}))
