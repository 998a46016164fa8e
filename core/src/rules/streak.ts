import { daysBetween, type LocalDate } from './dates'
import type { PlayerState } from './player'
import { dateIn } from './zones'

type StreakHolder = Pick<PlayerState, 'timeZone' | 'streak' | 'powerUps'>

/** A player's day only moves forward, even when they travel west. */
export function playerDay(player: Pick<PlayerState, 'timeZone' | 'streak'>, now: Date): LocalDate {
  const local = dateIn(now, player.timeZone)
  const last = player.streak.last?.day
  return last && last > local ? last : local
}

/** The streak to show: 0 once it can no longer be continued. */
export function streakAt(player: StreakHolder, now: Date): number {
  const { last, days } = player.streak
  return last && daysBetween(last.day, playerDay(player, now)) <= 1 ? days : 0
}
