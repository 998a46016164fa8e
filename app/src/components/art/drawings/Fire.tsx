import type { ReactElement } from 'react'
import { Path } from 'react-native-svg'
import type { Tones } from '../../../theme/art'

export const FIRE =
  'M53 4c1 17 13 24 22 36c6 8 9 15 9 23c0 19-15 33-34 33S16 82 16 63c0-11 5-20 13-27c1 6 3 10 7 12C35 30 41 14 53 4Z'
export const FIRE_HEART = 'M51 55c2 9 15 14 15 26c0 8-7 15-16 15s-16-7-16-15c0-11 12-15 17-26Z'

export function Fire({ tones }: { tones: Tones }): ReactElement {
  return (
    <>
      <Path d={FIRE} fill={tones.dark} />
      <Path
        d="M53 30c3 14 23 23 23 42c0 14-12 24-26 24S24 86 24 72c0-5 2-10 5-14c2 4 6 6 10 6c0-14 5-25 14-34Z"
        fill={tones.base}
      />
      <Path d={FIRE_HEART} fill={tones.light} />
    </>
  )
}
