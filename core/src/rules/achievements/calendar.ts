import { addDays, type LocalDate } from '../dates'
import { remembered } from '../remembered'
import { mondayOf } from '../weeks'
import { SEASONS, type Season } from './seasons'

/** One run of a track: a day, a week, one year's event, or all time. */
export interface Round {
  track: string
  /** Names its totals in a player's counters. A round that ends has a space and its first day in it. */
  key: string
  lastDay: LocalDate | null
}

export interface SeasonRun {
  season: Season
  firstDay: LocalDate
  lastDay: LocalDate
}

/** The event that is running on this day, or else the next to start. */
export function seasonFrom(day: LocalDate): SeasonRun {
  const year = Number(day.slice(0, 4))
  const runs = SEASONS.map((season) => {
    const endYear = day.slice(5) <= season.to ? year : year + 1
    const startYear = season.from <= season.to ? endYear : endYear - 1
    return { season, firstDay: `${startYear}-${season.from}`, lastDay: `${endYear}-${season.to}` }
  })
  return runs.reduce((soonest, run) => (run.lastDay < soonest.lastDay ? run : soonest))
}

function round(track: string, firstDay: LocalDate, lastDay: LocalDate): Round {
  return { track, key: `${track} ${firstDay}`, lastDay }
}

export const roundsOn = remembered((day: LocalDate): readonly Round[] => {
  const monday = mondayOf(day)
  const { season, firstDay, lastDay } = seasonFrom(day)
  return [
    round('daily', day, day),
    round('weekly', monday, addDays(monday, 6)),
    { track: 'milestone', key: 'milestone', lastDay: null },
    ...(firstDay <= day ? [round(season.key, firstDay, lastDay)] : []),
  ]
})
