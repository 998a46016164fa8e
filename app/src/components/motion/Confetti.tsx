import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { TONES } from '../../theme/art'
import { useTimeline } from './useTimeline'

const BURST_MS = 1700
const COLORS = [TONES.lime, TONES.legendary, TONES.rare, TONES.epic, TONES.uncommon].map(
  (tones) => tones.base,
)
/** Steps of this angle never line up, so the pieces scatter with no random source. */
const GOLDEN_ANGLE = 2.39996

function Piece({
  index,
  reach,
  time,
}: {
  index: number
  reach: number
  time: SharedValue<number>
}): ReactElement {
  const angle = index * GOLDEN_ANGLE
  const distance = reach * (0.4 + ((index * 7) % 10) / 15)
  const flying = useAnimatedStyle(() => {
    const t = time.get()
    const flown = distance * (1 - (1 - t) ** 4)
    return {
      opacity: Math.min(1, t * 20, (1 - t) * 3),
      transform: [
        { translateX: Math.cos(angle) * flown },
        { translateY: Math.sin(angle) * flown + reach * 0.6 * t * t },
        { rotate: `${angle + t * (index % 2 === 0 ? 9 : -7)}rad` },
      ],
    }
  })
  return <Animated.View style={[styles.piece, { backgroundColor: COLORS[index % COLORS.length] }, flying]} />
}

/** One burst from the middle of the parent view. Give it a new `key` for another. */
export function Confetti({ pieces = 28, reach = 170 }: { pieces?: number; reach?: number }): ReactElement {
  const time = useTimeline(BURST_MS)
  return (
    <View aria-hidden style={styles.origin}>
      {Array.from({ length: pieces }, (_, index) => (
        <Piece key={index} index={index} reach={reach} time={time} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
})
