import type { ReactElement, ReactNode } from 'react'
import { G, Path } from 'react-native-svg'
import type { DrawingProps } from '../Canvas'
import { circlePath, placed, sparklePath, starPath } from '../geometry'
import { Line } from './Line'

const SPARKLES = [
  sparklePath(86, 15, 8),
  sparklePath(12, 80, 6),
  sparklePath(14, 17, 5),
  sparklePath(89, 79, 5.5),
  sparklePath(73, 6, 3.5),
  sparklePath(5, 31, 3),
]
const SPARKLES_BY_LEVEL = [0, 1, 2, 4, 6].map((count) => SPARKLES.slice(0, count).join(''))
const SUNBURST = starPath(16, 50, 33)
const HALO = circlePath(50, 50, 46)

/** What rarity adds around any drawing: more sparkles at each step, then a halo, then a sunburst. */
export function Finery({ paint, children }: DrawingProps & { children: ReactNode }): ReactElement {
  return (
    <>
      {paint.level === 3 && <Line d={HALO} color={paint.base} width={2} dash="0.1 6.47" opacity={0.8} />}
      {paint.level === 4 && <Path d={SUNBURST} fill={paint.base} opacity={0.28} />}
      <G transform={placed(0.9)}>{children}</G>
      {paint.level > 0 && <Path d={SPARKLES_BY_LEVEL[paint.level]} fill={paint.base} />}
    </>
  )
}
