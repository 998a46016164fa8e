import type { ReactElement } from 'react'
import { G } from 'react-native-svg'
import { useTheme } from '../../theme'
import { Canvas } from './Canvas'
import { Fire, FIRE, FIRE_HEART } from './drawings/Fire'
import { Line } from './drawings/Line'
import { placed } from './geometry'

/** The streak's flame. Unlit, it is an empty outline. */
export function Flame({
  size,
  lit = true,
  glow,
}: {
  size: number
  lit?: boolean
  glow?: boolean
}): ReactElement {
  const { color } = useTheme()
  return (
    <Canvas size={size} hue="flame" glow={glow && lit}>
      {(paint) => (
        <G transform={placed(glow ? 0.72 : 1)}>
          {lit ? <Fire tones={paint} /> : <Line d={FIRE + FIRE_HEART} color={color.muted} width={5} />}
        </G>
      )}
    </Canvas>
  )
}
