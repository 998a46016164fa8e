import type { ReactElement, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useTimeline } from './useTimeline'

const POP_MS = 380

interface PopInProps {
  children: ReactNode
  delayMs?: number
  /** The scale it starts at. Above 1 it comes down like a stamp. */
  from?: number
  style?: StyleProp<ViewStyle>
}

/** Brings its child in with a small overshoot. Give it a new `key` to play it again. */
export function PopIn({ children, delayMs, from = 0.5, style }: PopInProps): ReactElement {
  const time = useTimeline(POP_MS, delayMs)
  const popping = useAnimatedStyle(() => {
    const left = time.get() - 1
    const eased = 1 + 2.7 * left ** 3 + 1.7 * left ** 2
    return { opacity: Math.min(1, time.get() * 3), transform: [{ scale: from + (1 - from) * eased }] }
  })
  return <Animated.View style={[style, popping]}>{children}</Animated.View>
}
