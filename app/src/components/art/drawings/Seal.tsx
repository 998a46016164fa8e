import type { Category } from '@stamp/core/rules/merchants'
import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import type { DrawingProps } from '../Canvas'
import { circlePath, scallopPath, starPath } from '../geometry'
import { Line } from './Line'
import { Solid } from './Solid'

const RIM = scallopPath(16, 42, 50, 49)
const STAR = starPath(5, 20, 9, 50, 50)

/** Each is a filled part and a drawn part. */
const GLYPHS: Record<Category, [fill: string, line: string]> = {
  cafe: [
    'M33 43h28v10a12 12 0 0 1-12 12h-4a12 12 0 0 1-12-12Z',
    'M61 46h3a5 5 0 0 1 0 10h-4M42 33v5M52 33v5',
  ],
  food: ['M63 31c-7 3-9 12-9 21h9Z', 'M36 33v9a6 6 0 0 0 12 0v-9M42 33v33M61.5 50v16'],
  bar: ['M32 35h36L50 55Z', 'M50 53v12M42 66h16M56 36l5-6'],
  books: [
    'M48.5 39c-5-4-11-4-17-3v25c6-1 12-1 17 3ZM51.5 39c5-4 11-4 17-3v25c-6-1-12-1-17 3Z',
    'M35 66c5-1 10 0 15 3c5-3 10-4 15-3',
  ],
  beauty: [
    circlePath(50, 48, 3),
    `${circlePath(40, 60, 5.5)}${circlePath(60, 60, 5.5)}M44 56l16-24M56 56L40 32`,
  ],
  fitness: ['M35 37h7v24h-7ZM58 37h7v24h-7Z', 'M31 43v12M69 43v12M31 49h38'],
  music: [`${circlePath(38, 61, 6)}${circlePath(57, 57, 6)}M42 35l20-5v9l-20 5Z`, 'M42.4 60V36M61.4 56V32'],
  shop: ['M35 42h30l2 23H33Z', 'M43 43v-4a7 7 0 0 1 14 0v4'],
}

export function Seal({ paint, category }: DrawingProps & { category?: Category }): ReactElement {
  const [fill, line] = category ? GLYPHS[category] : [STAR, STAR]
  return (
    <>
      <Solid d={RIM} paint={paint} />
      {paint.level > 1 && <Line d={circlePath(50, 49, 37)} color={paint.dark} width={1.5} />}
      <Line d={circlePath(50, 49, 31)} color={paint.deep} width={2.2} dash="0.1 5.31" />
      <Path d={fill} fill={paint.deep} />
      <Line d={line} color={paint.deep} width={3.2} />
    </>
  )
}
