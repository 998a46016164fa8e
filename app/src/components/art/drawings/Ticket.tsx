import type { ReactElement } from 'react'
import { G, Path } from 'react-native-svg'
import type { DrawingProps } from '../Canvas'
import { circlePath, starPath } from '../geometry'
import { Line } from './Line'
import { Solid } from './Solid'

const TICKET =
  'M10 25h80a6 6 0 0 1 6 6v11a7 7 0 0 0 0 14v11a6 6 0 0 1-6 6H10a6 6 0 0 1-6-6V56a7 7 0 0 0 0-14V31a6 6 0 0 1 6-6Z'
const PERCENT = `${circlePath(31, 42, 4.5)}${circlePath(49, 56, 4.5)}M48 37L32 61`
const FRAME = 'M19 30.5h42a2 2 0 0 1 2 2v33a2 2 0 0 1-2 2H19a2 2 0 0 1-2-2v-33a2 2 0 0 1 2-2Z'
const STAR = starPath(5, 7.5, 3.4, 79, 49)

export function Ticket({ paint }: DrawingProps): ReactElement {
  return (
    <>
      {paint.level > 1 && <Path d={TICKET} fill={paint.dark} transform="rotate(9 50 50)" />}
      <G transform="rotate(-12 50 50)">
        <Solid d={TICKET} paint={paint} />
        {paint.level > 0 && <Line d={FRAME} color={paint.dark} width={1.4} />}
        <Line d={PERCENT} color={paint.deep} width={3.6} />
        <Line d="M69 29v41" color={paint.deep} width={2} dash="2 4.4" />
        <Path d={STAR} fill={paint.level > 2 ? paint.deep : paint.dark} />
      </G>
    </>
  )
}
