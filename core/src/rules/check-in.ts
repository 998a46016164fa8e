import type { LostRun, Payout } from '../contract/check-in'
import { MAX_ARMED_FREEZES, type Bonus } from './bonuses'
import { isoTime, type LocalDate } from './dates'
import type { Point } from './distance'
import type { MarkedDay, PowerUps, Walker } from './player'
import { positionProblem, type Fix, type PositionProblem } from './position'
import { allowanceOn, nextPayout, STRIP, visitedOn } from './standing'
import { runAt, type Run } from './streak'
import { endOfDate } from './zones'

export interface Place extends Point {
  id: string
  timeZone: string
}

interface DayIsDone {
  code: 'already-checked-in' | 'allowance-spent'
  details: { opensAt: string; timeZone: string; allowance: number }
}

export interface RefusedCheckIn {
  refusal: PositionProblem | DayIsDone
  /**
   * Set when the attempt proves that the player has changed zone. Without it, someone who flies east over
   * the date line and back would lose their streak to a date that they never lived.
   */
  timeZone?: string
}

export interface AcceptedCheckIn {
  refusal?: undefined
  day: LocalDate
  firstOfDay: boolean
  payout: Payout
  /** The payout's bonus, less a freeze that armed itself. */
  toIssue: Bonus
  freezeArmed: boolean
  usedExtraCheckIn: boolean
  covered: MarkedDay[]
  lost: LostRun | null
  /** XP is not here: the economy pays it. */
  changes: Omit<Walker, 'xp'>
}

function dayIsDone(player: Walker, branch: Place, day: LocalDate): DayIsDone | null {
  const visited = visitedOn(player, day)
  const allowance = allowanceOn(player, day)
  const wasHere = visited.includes(branch.id)
  if (!wasHere && visited.length < allowance) return null
  return {
    code: wasHere ? 'already-checked-in' : 'allowance-spent',
    details: { opensAt: endOfDate(day, branch.timeZone).toISOString(), timeZone: branch.timeZone, allowance },
  }
}

function accept(player: Walker, branch: Place, run: Run, now: Date): AcceptedCheckIn {
  const { streak } = player
  const { day, covered, lost } = run
  const visited = visitedOn(player, day)
  const firstOfDay = visited.length === 0
  const payout = nextPayout(player, run)
  const at = isoTime(now.getTime())

  const freezesLeft = player.powerUps.freezesArmedAt.slice(run.freezesNeeded)
  const freezeArmed = payout.bonus.items.includes('streak-freeze') && freezesLeft.length < MAX_ARMED_FREEZES
  const powerUps: PowerUps = {
    ...player.powerUps,
    freezesArmedAt: freezeArmed ? [...freezesLeft, at] : freezesLeft,
    ...(payout.doubledXp > 0 && { doubleXpArmed: false, doubleXpDay: day }),
  }

  const { id, lat, lng, timeZone } = branch
  return {
    day,
    firstOfDay,
    payout,
    toIssue: {
      silver: payout.bonus.silver,
      items: payout.bonus.items.filter((key) => !(freezeArmed && key === 'streak-freeze')),
    },
    freezeArmed,
    usedExtraCheckIn: powerUps.extraCheckInDay === day && visited.length + 1 === allowanceOn(player, day),
    covered,
    lost,
    changes: {
      timeZone,
      powerUps,
      streak: {
        days: payout.streakDays,
        best: Math.max(streak.best, payout.streakDays),
        totalDays: streak.totalDays + (firstOfDay ? 1 : 0),
        last: { day, at, place: { lat, lng }, timeZone, branchIds: [...visited, id] },
        recent: firstOfDay
          ? [...[...streak.recent, ...covered].slice(-STRIP.mostPastDays), { day, mark: 'checked' }]
          : streak.recent,
      },
    },
  }
}

/** Decides from the player's row and the branch alone, so the cost never grows with history. */
export function decideCheckIn(
  player: Walker,
  branch: Place,
  fix: Fix,
  now: Date,
): AcceptedCheckIn | RefusedCheckIn {
  const misplaced = positionProblem(fix, branch, player.streak.last, now)
  if (misplaced) return { refusal: misplaced }

  const run = runAt(player, now, branch.timeZone)
  const refusal = dayIsDone(player, branch, run.day)
  if (!refusal) return accept(player, branch, run, now)
  return branch.timeZone === player.timeZone ? { refusal } : { refusal, timeZone: branch.timeZone }
}
