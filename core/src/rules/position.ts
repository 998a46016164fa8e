import { HOUR_MS } from './dates'
import { distanceM, type Point } from './distance'
import type { LastCheckIn } from './player'

export const CHECK_IN_RADIUS_M = 100
export const VAGUEST_FIX_M = 100

const JUMP = { overM: 50_000, fasterThanMPerHour: 1_200_000 } as const

/** A position as the phone reports it. */
export interface Fix extends Point {
  accuracyM?: number
  mocked?: boolean
}

export type PositionProblem =
  | { code: 'position-mocked' | 'position-jumped'; details?: undefined }
  | { code: 'position-vague'; details: { accuracyM: number } }
  | { code: 'too-far'; details: { distanceM: number; closerByM: number } }

function hasJumped(fix: Fix, last: Pick<LastCheckIn, 'at' | 'place'>, now: Date): boolean {
  const travelled = distanceM(last.place, fix)
  const hours = Math.abs(now.getTime() - Date.parse(last.at)) / HOUR_MS
  return travelled > JUMP.overM && travelled > hours * JUMP.fasterThanMPerHour
}

/** Why this fix does not place the player at the branch. The radius is never widened for a vague fix. */
export function positionProblem(
  fix: Fix,
  branch: Point,
  last: LastCheckIn | null,
  now: Date,
): PositionProblem | null {
  const { accuracyM = 0, mocked } = fix
  if (mocked) return { code: 'position-mocked' }
  if (accuracyM > VAGUEST_FIX_M)
    return { code: 'position-vague', details: { accuracyM: Math.ceil(accuracyM) } }
  if (last && hasJumped(fix, last, now)) return { code: 'position-jumped' }

  const distance = distanceM(fix, branch)
  if (distance <= CHECK_IN_RADIUS_M) return null
  const shown = Math.max(CHECK_IN_RADIUS_M + 1, Math.round(distance))
  return { code: 'too-far', details: { distanceM: shown, closerByM: shown - CHECK_IN_RADIUS_M } }
}
