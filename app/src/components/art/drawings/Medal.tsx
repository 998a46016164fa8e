import type { PlatformKey } from '@stamp/core/rules/platform-items'
import type { ReactElement } from 'react'
import { G, Path } from 'react-native-svg'
import type { DrawingProps } from '../Canvas'
import { circlePath, placed, scallopPath, starPath } from '../geometry'
import { Fire } from './Fire'
import { Line } from './Line'
import { Solid } from './Solid'

const PLATES = [
  circlePath(50, 42, 32),
  starPath(3, 37, 37, 50, 42),
  'M50 6c9 6 20 8 32 8v28c0 19-14 32-32 39c-18-7-32-20-32-39V14c12 0 23-2 32-8Z',
  scallopPath(12, 32, 50, 42),
  starPath(12, 39, 31, 50, 42),
]
const RIBBONS = 'M32 62l18 8l-11 27l-6-10l-12 2ZM68 62l-18 8l11 27l6-10l12 2Z'
const WING = 'M24 30C14 30 6 26 0 19c0 9 2 15 7 19l-4 1c2 6 6 10 11 11l-3 2c4 5 10 7 17 6Z'
const STAR = starPath(5, 17, 7.5, 50, 43)

/** What an achievement's badge bears in place of the star. */
const EMBLEMS: Partial<Record<string, string>> = {
  'honour-footsteps':
    'M37 45c-4-12 1-14 4-14s7 3 4 14ZM37 48h8v3a4 4 0 0 1-8 0ZM55 41c-3-11 1-14 4-14s8 2 4 14ZM55 44h8v3a4 4 0 0 1-8 0Z',
  'honour-stamps': 'M46 38a7 7 0 1 1 8 0v5h7a3 3 0 0 1 3 3v5H36v-5a3 3 0 0 1 3-3h7ZM38 53h24v3H38Z',
  'honour-quests': 'M38 27h4v2h23l-6 9l6 9H42v11h-4Z',
  'honour-collector': 'M50 25l16 10H34ZM37 37h5v13h-5ZM47.5 37h5v13h-5ZM58 37h5v13h-5ZM35 52h30v4H35Z',
  'honour-overlord': 'M33 31l10 8l7-13l7 13l10-8l-4 18H37ZM37 51h26v4H37Z',
} satisfies Partial<Record<PlatformKey, string>>

/** Pen strokes on a 7 × 12 cell, so that a number needs no font. */
const DIGITS: Record<string, string> = {
  0: 'M0 3.5a3.5 3.5 0 0 1 7 0v5a3.5 3.5 0 0 1-7 0Z',
  1: 'M1.5 2l3-2v12',
  3: 'M0.5 0h6L3 4.6a3.7 3.7 0 1 1-2.9 6',
  5: 'M6.5 0H1L0.6 5.2a3.8 3.8 0 1 1-0.3 5.6',
  6: `M4.8 0L0.5 6.8${circlePath(3.5, 8.5, 3.5)}`,
  7: 'M0 0h7L2.5 12',
}

function StreakFace({ paint, days }: DrawingProps & { days: string }): ReactElement {
  return (
    <>
      <G transform={placed(0.21, 50, 31)}>
        <Fire tones={paint.of('flame')} />
      </G>
      {[...days].map((digit, index) => (
        <G key={index} transform={`translate(${51.5 - days.length * 5 + index * 10} 45)`}>
          <Line d={DIGITS[digit] ?? ''} color={paint.shine} width={2.4} />
        </G>
      ))}
    </>
  )
}

/** A badge. The platform's own each have their own face. */
export function Medal({ paint, platformKey = '' }: DrawingProps & { platformKey?: string }): ReactElement {
  const days = /^streak-badge-(\d+)$/.exec(platformKey)?.[1]
  return (
    <>
      <Path d={RIBBONS} fill={paint.dark} />
      <Line d="M40 72l-5 11M60 72l5 11" color={paint.light} width={2} />
      {paint.level > 2 && (
        <>
          <Path d={WING} fill={paint.dark} />
          <Path d={WING} fill={paint.dark} transform="translate(100 0) scale(-1 1)" />
        </>
      )}
      <Solid d={PLATES[paint.level] ?? ''} paint={paint} />
      <Path d={circlePath(50, 42, 24)} fill={paint.deep} />
      {days ? (
        <StreakFace paint={paint} days={days} />
      ) : (
        <Path d={EMBLEMS[platformKey] ?? STAR} fill={paint.body} />
      )}
    </>
  )
}
