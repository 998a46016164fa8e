import { useEffect } from 'react'
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { useIsVisible } from '../../state'

/**
 * Runs evenly from 0 to 1, once, and rests there. It jumps to the end when the screen is covered
 * and under reduced motion, so whatever it drives must look right at 1.
 */
export function useTimeline(durationMs: number, delayMs = 0): SharedValue<number> {
  const reduced = useReducedMotion()
  const still = !useIsVisible() || reduced
  const time = useSharedValue(still ? 1 : 0)
  useEffect(() => {
    if (still) time.set(1)
    else if (time.get() < 1)
      time.set(withDelay(delayMs, withTiming(1, { duration: durationMs, easing: Easing.linear })))
  }, [still, time, durationMs, delayMs])
  return time
}
