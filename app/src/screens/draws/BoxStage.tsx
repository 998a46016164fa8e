import { rarityLevel, type Rarity } from '@stamp/core/rules/items'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { ArtPart } from '../../components/art'
import { PopIn } from '../../components/motion'
import { useTimeline } from '../../components/motion/useTimeline'
import { TONES } from '../../theme/art'
import { FlyOff, LAYER, STAGE_SIZE } from './stage-motion'
import { PULSE_MS, type Beat } from './useBuildUp'

interface BoxProps {
  /** The box's own colour. */
  rarity: Rarity
  tier: Rarity
}

/** The box jumps and rattles, and the light inside lifts its lid a little further each time. */
function StrainingBox({ rarity, tier }: BoxProps): ReactElement {
  const time = useTimeline(PULSE_MS)
  const force = 1 + rarityLevel(tier) * 0.5
  const jumping = useAnimatedStyle(() => {
    const swell = Math.sin(time.get() * Math.PI)
    return {
      transform: [
        { translateY: -10 * force * swell },
        { rotate: `${3 * force * swell * Math.sin(time.get() * 7 * Math.PI)}deg` },
        { scale: 1 + 0.04 * force * swell },
      ],
    }
  })
  const lifting = useAnimatedStyle(() => ({
    transform: [{ translateY: -11 * force * Math.sin(time.get() * Math.PI) }],
  }))
  const light = useAnimatedStyle(() => ({
    transform: [{ scaleY: (0.1 + 0.3 * force) * Math.sin(time.get() * Math.PI) }],
  }))
  const { light: core, base } = TONES[tier]
  return (
    <Animated.View style={[LAYER, jumping]}>
      <Animated.View
        style={[styles.light, { backgroundColor: core, boxShadow: `0 0 32px 12px ${base}` }, light]}
      />
      <View style={LAYER}>
        <ArtPart part="box-base" rarity={rarity} size={STAGE_SIZE} />
      </View>
      <Animated.View style={[LAYER, lifting]}>
        <ArtPart part="box-lid" rarity={rarity} size={STAGE_SIZE} />
      </Animated.View>
    </Animated.View>
  )
}

export function BoxStage({ phase, tier, rarity }: Beat & BoxProps): ReactElement {
  const base = <ArtPart part="box-base" rarity={rarity} size={STAGE_SIZE} />
  const lid = <ArtPart part="box-lid" rarity={rarity} size={STAGE_SIZE} />
  if (phase === 'pulse') return <StrainingBox key={tier} rarity={rarity} tier={tier} />
  if (phase === 'intro') {
    return (
      <PopIn from={0.7} style={LAYER}>
        {base}
        <View style={LAYER}>{lid}</View>
      </PopIn>
    )
  }
  return (
    <>
      <FlyOff x={0} y={0.3} turn={0}>
        {base}
      </FlyOff>
      <FlyOff x={0.3} y={-0.9} turn={40}>
        {lid}
      </FlyOff>
    </>
  )
}

const styles = StyleSheet.create({
  light: {
    position: 'absolute',
    left: '18%',
    width: '64%',
    top: '30%',
    height: '14%',
    transformOrigin: 'bottom',
  },
})
