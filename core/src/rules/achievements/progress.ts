import type { Activity } from '../activity'
import { addDays, type LocalDate } from '../dates'
import type { PlayerState } from '../player'
import { remembered } from '../remembered'
import { playerDay } from '../streak'
import { dateIn } from '../zones'
import { roundsOn } from './calendar'
import { achievementsOver, type Achievement } from './catalogue'
import { addReading, readingsOf } from './measures'

type Achiever = Pick<PlayerState, 'timeZone' | 'streak' | 'counters'> & { merchantId: string | null }

/** A goal that an activity reached, or that an undo fell back under. */
export interface Crossing {
  achievement: Achievement
  roundKey: string
}

/** The player's day at an earlier instant, which a check-in since then may have moved on. */
function dayAt(player: Achiever, instant: Date): LocalDate {
  const { last } = player.streak
  return last && Date.parse(last.at) > instant.getTime()
    ? dateIn(instant, player.timeZone)
    : playerDay(player, instant)
}

/** Yesterday's rounds stay for an undo just after midnight, and tomorrow's for a player who has gone west. */
const roundsKeptOn = remembered(
  (today: LocalDate) =>
    new Set([-1, 0, 1].flatMap((days) => roundsOn(addDays(today, days)).map(({ key }) => key))),
)

function dropPastRounds(player: Achiever, today: LocalDate): void {
  for (const key of Object.keys(player.counters)) {
    if (key.includes(' ') && !roundsKeptOn(today).has(key)) delete player.counters[key]
  }
}

/** Moves the player's counters, in place, and gives the goals that they crossed. */
export function countActivity(player: Achiever, activity: Activity, now: Date): Crossing[] {
  const readings = readingsOf(activity, player.merchantId)
  if (readings.length === 0) return []
  const { undoes } = activity
  const day = undoes ? dayAt(player, new Date(undoes)) : playerDay(player, now)
  if (!undoes && !player.counters[`daily ${day}`]) dropPastRounds(player, day)

  const crossings: Crossing[] = []
  for (const { track, key } of roundsOn(day)) {
    for (const [measure, amount] of readings) {
      const achievements = achievementsOver(track, measure)
      if (!achievements) continue
      const totals = (player.counters[key] ??= {})
      const before = totals[measure] ?? 0
      const after = addReading(measure, before, undoes ? -amount : amount)
      totals[measure] = after
      for (const achievement of achievements) {
        if (before >= achievement.goal !== after >= achievement.goal)
          crossings.push({ achievement, roundKey: key })
      }
    }
  }
  return crossings
}
