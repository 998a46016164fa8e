import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import type { DrawingProps } from '../Canvas'
import { pointAt, sparklePath, starPath } from '../geometry'

/** A stone's outline, and its facets by how much light they catch. */
interface Cut {
  outline: string
  lit: string
  shaded: string
  table: string
  glint: string
}

function starFacets(side: number): string {
  return [0, 1, 2, 3, 4]
    .map((point) => `M50 54L${pointAt(50, point / 5, 50, 54)}L${pointAt(25, point / 5 + side / 10, 50, 54)}Z`)
    .join('')
}

/** The rarer the stone, the finer its cut. */
const CUTS: Cut[] = [
  {
    outline: 'M50 10l35 20v40L50 90L15 70V30Z',
    lit: 'M50 10v20L32 40L15 30Z',
    shaded: 'M85 30v40L50 90L15 70l17-10l18 10l18-10V40Z',
    table: 'M50 30l18 10v20L50 70L32 60V40Z',
    glint: sparklePath(33, 40, 6),
  },
  {
    outline: 'M34 8h32l16 16v52L66 92H34L18 76V24Z',
    lit: 'M34 8h32l-7 16H41ZM18 24l15 8v36l-15 8Z',
    shaded: 'M82 24v52L66 92H34l7-16h18l8-8V32Z',
    table: 'M41 24h18l8 8v36l-8 8H41l-8-8V32Z',
    glint: sparklePath(38, 28, 8),
  },
  {
    outline: 'M50 4l24 28l10 28l-11 25l-23 10l-23-10l-11-25l10-28Z',
    lit: 'M50 4v26L26 32ZM26 32l8 28H16ZM50 30l24 2l-8 28Z',
    shaded: 'M74 32l10 28H66ZM84 60L73 85l-23-7ZM73 85L50 95L27 85l23-7ZM27 85l7-25l16 18Z',
    table: 'M50 30l16 30l-16 18l-16-18Z',
    glint: sparklePath(41, 44, 9),
  },
  {
    outline: 'M26 16h48l21 25l-45 52L5 41Z',
    lit: 'M26 16l6 25H5ZM50 16l18 25H32Z',
    shaded: 'M74 16l21 25H68ZM68 41h27L50 93ZM5 41l45 52l-31-44Z',
    table: 'M32 41h36L50 93Z',
    glint: sparklePath(32, 41, 10),
  },
  {
    outline: starPath(5, 50, 25, 50, 54),
    lit: starFacets(-1),
    shaded: starFacets(1),
    table: starPath(5, 27, 13.5, 50, 54),
    glint: sparklePath(41, 41, 11),
  },
]

export function Gem({ paint }: DrawingProps): ReactElement | null {
  const cut = CUTS[paint.level]
  if (!cut) return null
  return (
    <>
      <Path d={cut.outline} fill={paint.base} />
      <Path d={cut.lit} fill={paint.light} />
      <Path d={cut.shaded} fill={paint.dark} />
      <Path d={cut.table} fill={paint.body} />
      <Path d={cut.glint} fill={paint.shine} stroke="none" />
    </>
  )
}
