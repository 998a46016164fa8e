// Only the server loads the catalogue. The app is sent the part that it shows.
import type { Language } from '../account'
import type { PlatformKey } from '../platform-items'
import { PRIZES, type Goals } from './goal'
import type { Measure } from './measures'
import { MILESTONES } from './milestones'
import type { Period } from './periods'
import { DAILY, WEEKLY } from './recurring'
import { SEASONS } from './seasons'

export interface Achievement {
  id: string
  period: Period
  /** The counter that it reads: its period, or its seasonal event's key. */
  track: string
  measure: Measure
  goal: number
  names: Record<Language, string>
  xp: number
  silver: number
  item: PlatformKey | null
}

function expand(period: Period, goals: Goals, track: string = period): Achievement[] {
  return (Object.keys(goals) as Measure[]).flatMap((measure) =>
    (goals[measure] ?? []).map(([goal, size, en, es, item = null]) => ({
      id: `${track}-${measure}-${goal}`,
      period,
      track,
      measure,
      goal,
      names: { en, es },
      ...PRIZES[size],
      item,
    })),
  )
}

export const ACHIEVEMENTS: readonly Achievement[] = [
  ...expand('daily', DAILY),
  ...expand('weekly', WEEKLY),
  ...expand('milestone', MILESTONES),
  ...SEASONS.flatMap((season) => expand('seasonal', season.goals, season.key)),
]

const byTrack = new Map<string, Map<Measure, Achievement[]>>()
for (const achievement of ACHIEVEMENTS) {
  const { track, measure } = achievement
  const byMeasure = byTrack.get(track) ?? new Map<Measure, Achievement[]>()
  byTrack.set(track, byMeasure.set(measure, [...(byMeasure.get(measure) ?? []), achievement]))
}

export function achievementsOver(track: string, measure: Measure): Achievement[] | undefined {
  return byTrack.get(track)?.get(measure)
}
