import type { ReactElement } from 'react'
import { G, Path, Rect } from 'react-native-svg'
import type { DrawingProps } from '../Canvas'
import { circlePath, placed, starPath } from '../geometry'
import { Fire } from './Fire'
import { Line } from './Line'
import { Solid } from './Solid'

const STONE =
  'M30 16c14-4 32-3 45 2c10 4 15 14 16 28c1 15-2 27-13 32c-15 6-40 6-55 0C12 73 8 62 9 47c1-16 7-27 21-31Z'
const LEAF = 'M50 48C41 42 37 37 39 31c2-5 9-5 11 0c2-5 9-5 11 0c2 6-2 11-11 17Z'
const KEY_BOW = `${circlePath(50, 9, 12)}${circlePath(36, 24, 12)}${circlePath(64, 24, 12)}${circlePath(50, 26, 14)}`

export function Cobblestone({ paint }: DrawingProps): ReactElement {
  const stone = paint.of('common')
  return (
    <>
      <Path d={STONE} fill={stone.dark} transform="translate(0 7)" />
      <Path d={STONE} fill={stone.base} />
      <Line d="M17 40c2-9 6-14 14-17" color={stone.light} width={3.5} />
      <Line d="M84 58l-8 3l-2 7M24 68h0.1M75 28h0.1" color={stone.dark} width={2.4} />
      <Line d="M50 48c0 12 2 19 7 25" color={paint.deep} width={3} />
      {[45, 135, 225, 315].map((angle) => (
        <Path
          key={angle}
          d={LEAF}
          fill={angle % 180 === 45 ? paint.dark : paint.deep}
          transform={`rotate(${angle} 50 48)`}
        />
      ))}
    </>
  )
}

export function Lantern({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Line d={circlePath(50, 9, 6)} color={paint.dark} width={3} />
      <Path d="M25 34h50l-9 46H34Z" fill={paint.dark} />
      <Path d="M30 36h40l-8 41H38Z" fill={paint.deep} />
      <G transform={placed(0.32, 50, 59)}>
        <Fire tones={paint.of('flame')} />
      </G>
      <Path d="M43 14h14l22 18H21Z" fill={paint.body} />
      <Rect x={17} y={30} width={66} height={7} rx={3.5} fill={paint.base} />
      <Path d="M43 83h14l-3 13h-8Z" fill={paint.dark} />
      <Rect x={29} y={77} width={42} height={8} rx={4} fill={paint.body} />
    </>
  )
}

export function Weathervane({ paint }: DrawingProps): ReactElement {
  const copper = paint.of('copper')
  return (
    <>
      <Rect x={48} y={48} width={4} height={42} fill={copper.dark} />
      <Path d="M31 97a19 12 0 0 1 38 0Z" fill={paint.body} />
      <Path d="M3 63l15-8v6h58l7-7h13l-7 9l7 9H83l-7-7H18v6Z" fill={copper.base} />
      <Path d={circlePath(50, 76, 5)} fill={paint.body} />
      <Path
        d="M58 34C56 16 70 5 84 13c-6 1-9 3-11 6c6-2 12 0 15 6c-6-1-10 0-13 3c5 1 8 5 8 10c-7-4-13-2-19 3Z"
        fill={paint.body}
      />
      <Path
        d={`${circlePath(29, 10, 3.5)}${circlePath(34, 7, 4)}${circlePath(39, 10, 3.5)}${circlePath(27, 25, 3)}`}
        fill={paint.base}
      />
      <Path
        d="M20 19l7-3c2-7 14-7 15 2c1 8 4 12 11 12c5 0 9-1 13-3c2 15-5 25-18 25S27 43 28 31l-1-10Z"
        fill={copper.base}
      />
      <Path d="M39 35c6 2 13 2 20 0c-1 12-17 14-20 0Z" fill={copper.dark} />
      <Path d={circlePath(33, 17, 1.7)} fill={copper.deep} />
    </>
  )
}

export function Key({ paint }: DrawingProps): ReactElement {
  return (
    <G transform="rotate(40 50 50)">
      <Solid d="M45 36h10v38h15v8h-7v5h7v8H55v3a5 5 0 0 1-10 0Z" paint={paint} />
      <Solid d={KEY_BOW} paint={paint} />
      <Rect x={39} y={43} width={22} height={6} rx={3} fill={paint.dark} />
      <Path d={circlePath(50, 20, 11)} fill={paint.deep} />
      <Path d={starPath(4, 8.5, 3.5, 50, 20)} fill={paint.of('lime').base} />
    </G>
  )
}
