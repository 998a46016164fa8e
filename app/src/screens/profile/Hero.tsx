import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Card, Text } from '../../components'
import { rankName, t } from '../../i18n'
import { makeStyles, useTheme } from '../../theme'
import { BadgeSlots } from '../inventory/BadgeSlots'

interface HeroProps {
  player: { id: string; handle: string; rankIndex: number }
  children?: ReactNode
}

/** Who a player is: handle, rank and chosen badges. */
export function Hero({ player: { id, handle, rankIndex }, children }: HeroProps): ReactElement {
  const styles = useStyles()
  const { art } = useTheme()
  return (
    <Card style={styles.hero}>
      <View style={styles.identity}>
        <LinearGradient aria-hidden colors={[art.lime, art.limeDeep]} style={styles.avatar}>
          <Text variant="title" tone="onAccent" maxFontSizeMultiplier={1}>
            {[...handle][0]?.toUpperCase()}
          </Text>
        </LinearGradient>
        <View style={styles.names}>
          <Text variant="name">@{handle}</Text>
          <Text variant="strong" tone="accent">
            {t('common.rank', { index: rankIndex, name: rankName(rankIndex) })}
          </Text>
        </View>
      </View>
      {children}
      <BadgeSlots userId={id} />
    </Card>
  )
}

const useStyles = makeStyles(({ radius, space }) => ({
  hero: { gap: space.md, padding: space.lg, borderRadius: radius.tray },
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  avatar: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  names: { flex: 1 },
}))
