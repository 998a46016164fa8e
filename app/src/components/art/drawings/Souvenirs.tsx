// The prizes of the seasonal events.
import type { ReactElement } from 'react'
import { G, Path, Rect } from 'react-native-svg'
import type { DrawingProps } from '../Canvas'
import { circlePath, sparklePath, starPath } from '../geometry'
import { Line } from './Line'
import { Solid } from './Solid'

const LEAF = 'M50 44C36 35 29 27 32 17c3-9 15-9 18 0c3-9 15-9 18 0c3 10-4 18-18 27Z'

export function Sparkler({ paint }: DrawingProps): ReactElement {
  const gold = paint.of('legendary')
  return (
    <>
      <Path d="M52 42l5 4L21 96a3.2 3.2 0 0 1-5-4Z" fill={paint.of('common').dark} />
      <Path d={starPath(8, 37, 13, 58, 38)} fill={paint.body} />
      <Path d={starPath(8, 21, 8, 58, 38)} fill={gold.base} transform="rotate(22.5 58 38)" />
      <Path d={circlePath(58, 38, 6)} fill={gold.light} />
      <Path d={`${sparklePath(16, 50, 7)}${sparklePath(76, 82, 7)}`} fill={gold.base} />
    </>
  )
}

export function Mask({ paint }: DrawingProps): ReactElement {
  const gold = paint.of('legendary')
  return (
    <>
      {[-32, 32, 0].map((angle) => (
        <Path
          key={angle}
          d="M50 52C38 38 40 18 50 6c10 12 12 32 0 46Z"
          fill={angle === 0 ? gold.base : gold.dark}
          transform={`rotate(${angle} 50 54)`}
        />
      ))}
      <Solid
        d="M3 40c16 8 32 2 47 10c15-8 31-2 47-10c0 26-10 42-27 42c-9 0-14-8-20-8s-11 8-20 8C13 82 3 66 3 40Z"
        paint={paint}
      />
      <Path d="M18 58c9-4 19-2 24 8c-9 5-20 3-24-8ZM82 58c-9-4-19-2-24 8c9 5 20 3 24-8Z" fill={paint.deep} />
      <Path d={circlePath(50, 53, 5)} fill={gold.light} />
    </>
  )
}

export function Clover({ paint }: DrawingProps): ReactElement {
  const green = paint.of('uncommon')
  return (
    <>
      <Solid d="M20 3h60a8 8 0 0 1 8 8v75a8 8 0 0 1-8 8H20a8 8 0 0 1-8-8V11a8 8 0 0 1 8-8Z" paint={paint} />
      <Rect x={18} y={9} width={64} height={79} rx={4} fill={paint.deep} />
      <G transform="translate(10 9) scale(0.8)">
        <Path d="M48 46h4c0 18 3 30 11 41l-4 3C50 78 48 64 48 46Z" fill={green.dark} />
        {[45, 135, 225, 315].map((angle) => (
          <Path key={angle} d={LEAF} fill={green.base} transform={`rotate(${angle} 50 46)`} />
        ))}
      </G>
    </>
  )
}

export function Bell({ paint }: DrawingProps): ReactElement {
  const brass = paint.of('legendary')
  return (
    <>
      <Path d="M50 2c7 0 10 6 8 13l-3 19H45l-3-19c-2-7 1-13 8-13Z" fill={paint.body} />
      <Path d={circlePath(50, 88, 9)} fill={brass.dark} />
      <Path
        d="M50 31c16 0 23 11 24 25c1 11 4 17 11 23H15c7-6 10-12 11-23c1-14 8-25 24-25Z"
        fill={brass.base}
      />
      <Line d="M35 58c0-9 3-15 9-18" color={brass.light} width={4} />
      <Rect x={11} y={77} width={78} height={9} rx={4.5} fill={brass.dark} />
    </>
  )
}

export function Compass({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Path d={circlePath(50, 11, 10)} fill={paint.dark} />
      <Path d={circlePath(50, 10, 4.5)} fill={paint.deep} />
      <Solid d={circlePath(50, 56, 39)} paint={paint} />
      <Path d={circlePath(50, 56, 31)} fill={paint.deep} />
      <Line d="M50 29v4M50 79v4M23 56h4M73 56h4" color={paint.light} width={2.5} />
      <G transform="rotate(40 50 56)">
        <Path d="M50 30l8 26H42Z" fill={paint.of('flame').base} />
        <Path d="M50 82l8-26H42Z" fill={paint.light} />
      </G>
      <Path d={circlePath(50, 56, 3)} fill={paint.deep} />
    </>
  )
}

export function HouseNumber({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Solid d="M50 6l42 30v48a7 7 0 0 1-7 7H15a7 7 0 0 1-7-7V36Z" paint={paint} />
      <Path d="M50 16l34 24v43H16V40Z" fill={paint.deep} />
      <Path d="M29 49l10-7h6v33h-7V51l-6 4ZM52 42h22v6L62 75h-8l12-26H52Z" fill={paint.light} />
      <Path d={circlePath(50, 28, 3)} fill={paint.base} />
    </>
  )
}

export function Moon({ paint }: DrawingProps): ReactElement {
  const gold = paint.of('legendary')
  return (
    <>
      <Solid d="M52 8a42 42 0 1 0 40 56A35 35 0 0 1 52 8Z" paint={paint} />
      <Line d="M13 36l25 5M13 64l30-8M34 87l19-22M66 88l1-19" color={paint.dark} width={1.6} />
      <Path d={starPath(5, 16, 7.5, 72, 34)} fill={gold.base} />
    </>
  )
}

export function SnowGlobe({ paint }: DrawingProps): ReactElement {
  const glass = paint.of('rare')
  const snow = [circlePath(30, 30, 2), circlePath(50, 16, 2), circlePath(68, 27, 2), circlePath(77, 44, 2)]
  return (
    <>
      <Path d={circlePath(50, 43, 40)} fill={glass.light} />
      <Path d={circlePath(50, 43, 36)} fill={glass.deep} />
      <Path d="M25 68V52l8-8l8 8v16ZM59 68V50l8-7l8 7v18Z" fill={paint.dark} />
      <Path d="M39 68V40l11-11l11 11v28Z" fill={paint.body} />
      <Path d="M46 43h8v8h-8ZM30 54h5v6h-5ZM65 53h5v6h-5Z" fill={paint.of('legendary').base} />
      <Path d={`M22 66c18-4 38-4 56 0a36 36 0 0 1-56 0Z${snow.join('')}`} fill={glass.light} />
      <Solid d="M25 76h50l8 18H17Z" paint={paint} />
    </>
  )
}
