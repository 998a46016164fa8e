import type { ReactElement, ReactNode } from 'react'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useTimeline } from './useTimeline'

const BOB_MS = 4600
const BOBS = 2

/** Floats and tilts its child for a few seconds, then sets it down. */
export function Bob({ children }: { children: ReactNode }): ReactElement {
  const time = useTimeline(BOB_MS * BOBS)
  const floating = useAnimatedStyle(() => {
    const angle = time.get() * BOBS * 2 * Math.PI
    return {
      transform: [{ translateY: 4 * (Math.cos(2 * angle) - 1) }, { rotate: `${3 * Math.sin(angle)}deg` }],
    }
  })
  return <Animated.View style={floating}>{children}</Animated.View>
}
