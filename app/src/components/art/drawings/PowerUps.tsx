import type { ReactElement } from 'react'
import { G, Path, Rect } from 'react-native-svg'
import type { DrawingProps } from '../Canvas'
import { circlePath, scallopPath, starPath } from '../geometry'
import { Line } from './Line'
import { Solid } from './Solid'

const ICE = starPath(3, 45, 45, 50, 48)
const ICE_FACE = starPath(3, 36, 36, 50, 48)
const BACK_SEAL = scallopPath(14, 29, 36, 36)
const FRONT_SEAL = scallopPath(14, 32, 60, 58)

export function Freeze({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Solid d={ICE} paint={paint} />
      <Path d={ICE_FACE} fill={paint.dark} />
      {[0, 60, 120].map((angle) => (
        <G key={angle} transform={`rotate(${angle} 50 48)`}>
          <Line d="M50 21v54M43 26l7 7l7-7M43 70l7-7l7 7" color={paint.shine} width={3.4} />
        </G>
      ))}
    </>
  )
}

export function Potion({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={42} y={3} width={16} height={13} rx={3} fill={paint.of('copper').base} />
      <Solid d="M40 16h20v15a32 32 0 1 1-20 0Z" paint={paint} />
      <Rect x={35} y={12} width={30} height={8} rx={4} fill={paint.dark} />
      <Path d={circlePath(50, 61.5, 26)} fill={paint.deep} />
      <Path d="M55 40L37 65h11l-3 18l18-26H52Z" fill={paint.of('lime').base} />
      <Line d="M30 55a21 21 0 0 1 8-11" color={paint.shine} width={2.4} opacity={0.7} />
    </>
  )
}

export function ExtraPin({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M26 90a24 7 0 1 0 48 0a24 7 0 1 0-48 0Z" fill={paint.dark} opacity={0.45} />
      <Solid d="M50 88C36 73 18 57 18 37a32 32 0 0 1 64 0c0 20-18 36-32 51Z" paint={paint} />
      <Path d={circlePath(50, 37, 21)} fill={paint.deep} />
      <Line d="M50 27v20M40 37h20" color={paint.shine} width={6} />
    </>
  )
}

export function TwinSeals({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Path d={BACK_SEAL} fill={paint.dark} />
      <Line d={circlePath(36, 36, 21)} color={paint.light} width={2} dash="0.1 5" />
      <Solid d={FRONT_SEAL} paint={paint} />
      <Path d={circlePath(60, 58, 24)} fill={paint.deep} />
      <Line d="M45 55l9 9M54 55l-9 9M61 53a6 6 0 1 1 10.5 4L61 68h13" color={paint.shine} width={3.6} />
    </>
  )
}
