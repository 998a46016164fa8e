// The movements that the box and the capsule share.
import { rarityLevel, type Rarity } from '@stamp/core/rules/items'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useTimeline } from '../../components/motion/useTimeline'
import { TONES } from '../../theme/art'
import { BURST_MS, PULSE_MS } from './useBuildUp'

export const STAGE_SIZE = 220

/** A ring of the tier's colour that spreads from the middle and fades. */
export function Shockwave({ tier }: { tier: Rarity }): ReactElement {
  const time = useTimeline(PULSE_MS)
  const reach = 0.7 + rarityLevel(tier) * 0.3
  const spreading = useAnimatedStyle(() => ({
    opacity: 1 - time.get(),
    transform: [{ scale: 0.6 + reach * (1 - (1 - time.get()) ** 3) }],
  }))
  return <Animated.View style={[styles.layer, styles.ring, { borderColor: TONES[tier].base }, spreading]} />
}

interface FlyOffProps {
  /** How far it travels, as a share of the stage, and how many degrees it turns. */
  x: number
  y: number
  turn: number
  children: ReactNode
}

export function FlyOff({ x, y, turn, children }: FlyOffProps): ReactElement {
  const time = useTimeline(BURST_MS)
  const flying = useAnimatedStyle(() => {
    const flown = 1 - (1 - time.get()) ** 2
    return {
      opacity: Math.min(1, (1 - time.get()) * 2.5),
      transform: [
        { translateX: x * STAGE_SIZE * flown },
        { translateY: y * STAGE_SIZE * flown },
        { rotate: `${turn * flown}deg` },
      ],
    }
  })
  return <Animated.View style={[styles.layer, flying]}>{children}</Animated.View>
}

/** The light that the prize steps out of. */
export function Flash({ tier }: { tier: Rarity }): ReactElement {
  const time = useTimeline(BURST_MS)
  const swelling = useAnimatedStyle(() => ({
    opacity: Math.sin(time.get() * Math.PI) * 0.9,
    transform: [{ scale: 0.15 + time.get() * 1.3 }],
  }))
  return (
    <Animated.View style={[styles.layer, styles.disc, { backgroundColor: TONES[tier].light }, swelling]} />
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: STAGE_SIZE, height: STAGE_SIZE },
  ring: { borderRadius: STAGE_SIZE / 2, borderWidth: 3 },
  disc: { borderRadius: STAGE_SIZE / 2 },
})

export const LAYER = styles.layer
