import { rarityLevel, type Rarity } from '@stamp/core/rules/items'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated'
import { ArtPart, CRANK_DROP } from '../../components/art'
import { useTimeline } from '../../components/motion/useTimeline'
import { FlyOff, LAYER, STAGE_SIZE } from './stage-motion'
import { INTRO_MS, PULSE_MS, type Beat } from './useBuildUp'

const CAPSULE_SCALE = 0.78
/** The shares of the intro at which the crank stops and the capsule has left the chute. */
const CRANKED = 0.55
const DROPPED = 0.72

function Capsule({ tier }: { tier: Rarity }): ReactElement {
  return (
    <>
      <ArtPart part="capsule-top" rarity={tier} size={STAGE_SIZE} />
      <View style={LAYER}>
        <ArtPart part="capsule-bottom" rarity={tier} size={STAGE_SIZE} />
      </View>
    </>
  )
}

/** The crank turns, the globe tumbles, and one capsule drops from the chute and rolls forward. */
function CrankingMachine({ rarity }: { rarity: Rarity }): ReactElement {
  const time = useTimeline(INTRO_MS.gacha)
  const receding = useAnimatedStyle(() => ({
    opacity: interpolate(time.get(), [DROPPED, 0.92], [1, 0], 'clamp'),
    transform: [{ scale: interpolate(time.get(), [0, 0.1, DROPPED, 1], [1, 1.2, 1.2, 0.9]) }],
  }))
  const turning = useAnimatedStyle(() => ({
    transform: [
      { translateY: STAGE_SIZE * CRANK_DROP },
      { rotate: `${interpolate(time.get(), [0, 0.22, 0.3, CRANKED], [0, 180, 180, 360], 'clamp')}deg` },
    ],
  }))
  const tumbling = useAnimatedStyle(() => ({
    transformOrigin: '50% 37%',
    transform: [{ rotate: `${720 * (1 - (1 - Math.min(1, time.get() / DROPPED)) ** 2)}deg` }],
  }))
  const rolling = useAnimatedStyle(() => {
    const steps = [CRANKED, DROPPED, 0.9, 1]
    return {
      opacity: time.get() < CRANKED ? 0 : 1,
      transform: [
        { translateY: STAGE_SIZE * interpolate(time.get(), steps, [0.45, 0.66, -0.08, 0], 'clamp') },
        { scale: interpolate(time.get(), steps, [0.14, 0.24, 0.7, CAPSULE_SCALE], 'clamp') },
        { rotate: `${interpolate(time.get(), [CRANKED, 1], [-360, 0], 'clamp')}deg` },
      ],
    }
  })
  return (
    <>
      <Animated.View style={[LAYER, receding]}>
        <ArtPart part="machine-globe" rarity={rarity} size={STAGE_SIZE} />
        <Animated.View style={[LAYER, tumbling]}>
          <ArtPart part="machine-capsules" rarity={rarity} size={STAGE_SIZE} />
        </Animated.View>
        <View style={LAYER}>
          <ArtPart part="machine-body" rarity={rarity} size={STAGE_SIZE} />
        </View>
        <Animated.View style={[LAYER, turning]}>
          <ArtPart part="machine-crank" rarity={rarity} size={STAGE_SIZE} />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[LAYER, rolling]}>
        <Capsule tier="common" />
      </Animated.View>
    </>
  )
}

/** The capsule takes the tier's colour with a jolt, then rocks to rest. */
function RockingCapsule({ tier }: { tier: Rarity }): ReactElement {
  const time = useTimeline(PULSE_MS)
  const force = 1 + rarityLevel(tier) * 0.4
  const rocking = useAnimatedStyle(() => {
    const left = 1 - time.get()
    const rock = left * Math.sin(time.get() * 4 * Math.PI)
    return {
      transform: [
        { translateX: 12 * force * rock },
        { rotate: `${16 * force * rock}deg` },
        { scale: CAPSULE_SCALE + 0.1 * (force - 1) * left ** 2 },
      ],
    }
  })
  return (
    <Animated.View style={[LAYER, rocking]}>
      <Capsule tier={tier} />
    </Animated.View>
  )
}

export function GachaStage({ phase, tier, rarity }: Beat & { rarity: Rarity }): ReactElement {
  if (phase === 'intro') return <CrankingMachine rarity={rarity} />
  if (phase === 'pulse') return <RockingCapsule key={tier} tier={tier} />
  return (
    <View style={[LAYER, { transform: [{ scale: CAPSULE_SCALE }] }]}>
      <FlyOff x={-0.6} y={-0.7} turn={-70}>
        <ArtPart part="capsule-top" rarity={tier} size={STAGE_SIZE} />
      </FlyOff>
      <FlyOff x={0.6} y={0.7} turn={-40}>
        <ArtPart part="capsule-bottom" rarity={tier} size={STAGE_SIZE} />
      </FlyOff>
    </View>
  )
}
