import type { ReactElement } from 'react'
import { G, Path, Rect } from 'react-native-svg'
import type { Hue } from '../../../theme/art'
import type { DrawingProps } from '../Canvas'
import { circlePath, placed } from '../geometry'
import { Line } from './Line'

const GLOBE = circlePath(50, 35, 28)
const CAPSULES: [hue: Hue, x: number, y: number, tilt: number][] = [
  ['rare', 35, 44, -30],
  ['lime', 50, 51, 15],
  ['epic', 65, 44, 40],
  ['legendary', 50, 35, -15],
  ['uncommon', 37, 28, 50],
  ['flame', 63, 28, -50],
]

export function MachineGlobe({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Path d={GLOBE} fill={paint.deep} />
      <Line d={GLOBE} color={paint.base} width={2.5} />
    </>
  )
}

export function MachineCapsules({ paint }: DrawingProps): ReactElement {
  return (
    <>
      {CAPSULES.slice(0, Math.max(4, paint.level + 3)).map(([hue, x, y, tilt]) => (
        <G key={hue} transform={`rotate(${tilt} ${x} ${y})`}>
          <Path d={circlePath(x, y, 7.8)} fill={paint.of(hue).base} />
          <Path d={`M${x - 7.8} ${y}a7.8 7.8 0 0 1 15.6 0Z`} fill={paint.of(hue).light} />
        </G>
      ))}
    </>
  )
}

export function MachineBody({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Line d="M29 24a24 24 0 0 1 11-10.5" color={paint.shine} width={2.4} opacity={0.85} />
      <Path d="M37 10a13 8 0 0 1 26 0Z" fill={paint.body} />
      <Path d="M29 61h42l6 31H23Z" fill={paint.body} />
      <Rect x={26} y={57} width={48} height={7} rx={3.5} fill={paint.dark} />
      <Rect x={19} y={91} width={62} height={7} rx={3.5} fill={paint.dark} />
      <Path d="M42 91v-2a5 5 0 0 1 5-5h6a5 5 0 0 1 5 5v2Z" fill={paint.deep} />
      {paint.level > 1 && (
        <Line d="M34 70l-2.5 16M66 70l2.5 16" color={paint.deep} width={2.4} dash="0.1 5" />
      )}
    </>
  )
}

/** Drawn around the middle of its square, so that turning the square turns the crank. */
export function MachineCrank({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Path d={circlePath(50, 50, 8)} fill={paint.deep} />
      <Line d="M45.5 50h9" color={paint.light} width={3.4} />
    </>
  )
}

/** How far below the middle of the machine its crank sits, as a share of its height. */
export const CRANK_DROP = 0.24

export function Machine({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <MachineGlobe paint={paint} />
      <MachineCapsules paint={paint} />
      <MachineBody paint={paint} />
      <G transform={placed(1, 50, 50 + CRANK_DROP * 100)}>
        <MachineCrank paint={paint} />
      </G>
    </>
  )
}

export function CapsuleTop({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M10 50a40 40 0 0 1 80 0Z" fill={paint.light} />
      <Line d="M22 38a31 31 0 0 1 17-17" color={paint.shine} width={5} />
    </>
  )
}

export function CapsuleBottom({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M10 50a40 40 0 0 0 80 0Z" fill={paint.base} />
      <Rect x={7} y={47} width={86} height={8} rx={4} fill={paint.dark} />
    </>
  )
}
