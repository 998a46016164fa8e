import { useId, type ReactElement, type ReactNode } from 'react'
import Svg, { Circle, Defs, G, LinearGradient, RadialGradient, Stop } from 'react-native-svg'
import { SHINE, TONES, type Hue, type Tones } from '../../theme/art'

/** All that a drawing may colour with, so that one drawing serves every rarity and the outline. */
export interface Paint extends Tones {
  /** The lit face of a shape. */
  body: string
  shine: string
  /** 0 for common to 4 for legendary. Drawings add detail as it rises. */
  level: number
  /** Another hue's tones, for a detail that is not tinted. */
  of: (hue: Hue) => Tones
}

export interface DrawingProps {
  paint: Paint
}

interface CanvasProps {
  size: number
  hue: Hue
  level?: number
  glow?: boolean
  /** Draws only the edges of the shapes. */
  outline?: { line: string; fill: string }
  children: (paint: Paint) => ReactNode
}

function blankPaint(fill: string, level: number): Paint {
  const tones = { light: fill, base: fill, dark: fill, deep: fill }
  return { ...tones, body: fill, shine: 'none', level, of: () => tones }
}

export function Canvas({ size, hue, level = 0, glow, outline, children }: CanvasProps): ReactElement {
  // On the web all ids share one document, and a gradient on a hidden screen paints nothing.
  const id = useId().replace(/\W/g, '')
  const tones = TONES[hue]
  const paint: Paint = { ...tones, body: `url(#${id}b)`, shine: SHINE, level, of: (other) => TONES[other] }
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {outline ? (
        <G stroke={outline.line} strokeWidth={2} strokeLinejoin="round">
          {children(blankPaint(outline.fill, level))}
        </G>
      ) : (
        <>
          <Defs>
            <LinearGradient id={`${id}b`} x1="0" y1="0" x2="0.7" y2="1">
              <Stop offset="0" stopColor={tones.light} />
              <Stop offset="0.45" stopColor={tones.base} />
              <Stop offset="1" stopColor={tones.base} />
            </LinearGradient>
            {glow && (
              <RadialGradient id={`${id}g`}>
                <Stop offset="0.3" stopColor={tones.base} stopOpacity={0.3 + level * 0.06} />
                <Stop offset="1" stopColor={tones.base} stopOpacity={0} />
              </RadialGradient>
            )}
          </Defs>
          {glow && <Circle cx={50} cy={50} r={50} fill={`url(#${id}g)`} />}
          {children(paint)}
        </>
      )}
    </Svg>
  )
}
