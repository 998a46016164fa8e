import type { ReactElement } from 'react'
import { Path, Rect } from 'react-native-svg'
import type { DrawingProps } from '../Canvas'
import { circlePath, sparklePath } from '../geometry'
import { Line } from './Line'

const PATTERN = [
  sparklePath(26, 57, 4),
  sparklePath(74, 57, 4),
  sparklePath(26, 79, 4),
  sparklePath(74, 79, 4),
]

export function BoxBase({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M16 42h68v45a7 7 0 0 1-7 7H23a7 7 0 0 1-7-7Z" fill={paint.dark} />
      <Path d="M16 49h68v35a7 7 0 0 1-7 7H23a7 7 0 0 1-7-7Z" fill={paint.base} />
      <Rect x={43} y={42} width={14} height={52} fill={paint.deep} />
      {paint.level > 1 && <Path d={PATTERN.join('')} fill={paint.light} />}
      <Path d={circlePath(50, 69, 15)} fill={paint.deep} />
      {paint.level > 2 && <Line d={circlePath(50, 69, 15)} color={paint.light} width={1.6} />}
      <Line d="M45 65a5 5 0 1 1 7.5 4.3c-1.7 1-2.5 1.7-2.5 3M50 77.5v0.1" color={paint.shine} width={3.2} />
    </>
  )
}

export function BoxLid({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <Path
        d="M50 28C44 10 26 2 24 15c-1 9 12 13 26 13ZM50 28C56 10 74 2 76 15c1 9-12 13-26 13Z"
        fill={paint.dark}
      />
      <Path d="M46 25C41 16 32 12 31 16s6 8 15 9ZM54 25c5-9 14-13 15-9s-6 8-15 9Z" fill={paint.deep} />
      <Rect x={10} y={27} width={80} height={18} rx={5} fill={paint.body} />
      <Rect x={41} y={27} width={18} height={18} fill={paint.deep} />
      <Rect x={44} y={20} width={12} height={10} rx={4} fill={paint.base} />
      <Line d="M16 32h14" color={paint.shine} width={2.2} opacity={0.8} />
    </>
  )
}

export function Box({ paint }: DrawingProps): ReactElement {
  return (
    <>
      <BoxBase paint={paint} />
      <BoxLid paint={paint} />
    </>
  )
}
