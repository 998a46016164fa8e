import { useId, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg'
import { TONES, type Hue } from '../../theme/art'
import { pointAt } from '../art/geometry'
import { useTimeline } from './useTimeline'

const RAYS = 12
const TURN_MS = 5600
const WEDGES = Array.from(
  { length: RAYS },
  (_, ray) => `M50 50L${pointAt(50, (ray - 0.2) / RAYS)}L${pointAt(50, (ray + 0.2) / RAYS)}Z`,
).join('')

/** Rays behind the middle of the parent view. They turn, slow down and stay. */
export function Rays({ size, hue = 'lime' }: { size: number; hue?: Hue }): ReactElement {
  const id = useId().replace(/\W/g, '')
  const time = useTimeline(TURN_MS)
  const turning = useAnimatedStyle(() => ({
    opacity: Math.min(1, time.get() * 14),
    transform: [{ rotate: `${150 * (1 - (1 - time.get()) ** 2)}deg` }],
  }))
  return (
    <Animated.View
      aria-hidden
      style={[styles.rays, { width: size, height: size, margin: -size / 2 }, turning]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id={id} cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={TONES[hue].base} stopOpacity={0.6} />
            <Stop offset="1" stopColor={TONES[hue].base} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={WEDGES} fill={`url(#${id})`} />
      </Svg>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  rays: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
})
