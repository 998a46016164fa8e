import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import { Canvas } from './Canvas'
import { Line } from './drawings/Line'
import { Solid } from './drawings/Solid'
import { circlePath, starPath } from './geometry'

/** The two coins differ in their mark as well as their colour. */
const MARKS = {
  gold: 'M29 62l-3-27l14 11l10-18l10 18l14-11l-3 27Z',
  silver: starPath(4, 26, 10, 50, 48),
}

export function Coin({ currency, size }: { currency: 'gold' | 'silver'; size: number }): ReactElement {
  return (
    <Canvas size={size} hue={currency === 'gold' ? 'legendary' : 'common'}>
      {(paint) => (
        <>
          <Solid d={circlePath(50, 48, 46)} paint={paint} />
          <Line d={circlePath(50, 48, 36)} color={paint.dark} width={4} />
          <Path d={MARKS[currency]} fill={paint.deep} />
        </>
      )}
    </Canvas>
  )
}
