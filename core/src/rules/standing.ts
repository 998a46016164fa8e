import type { Payout, Standing, StripDay } from '../contract/check-in'
import { bonusOn, CHECK_IN_XP, MAX_ARMED_FREEZES, paysAnything, streakXp } from './bonuses'
import { addDays, isoTime, type LocalDate } from './dates'
import type { Walker } from './player'
import { perksForRank, rankForXp } from './ranks'
import { runAt, type Run } from './streak'
import { endOfDate } from './zones'

export const STRIP = { days: 7, mostPastDays: 5 } as const

function payout(streakDays: number, firstOfDay: boolean, doubled: boolean, best: number): Payout {
  const onTop = firstOfDay ? streakXp(streakDays) : 0
  const doubledXp = doubled ? CHECK_IN_XP + onTop : 0
  return {
    streakDays,
    baseXp: CHECK_IN_XP,
    streakXp: onTop,
    doubledXp,
    xp: CHECK_IN_XP + onTop + doubledXp,
    bonus: firstOfDay ? bonusOn(streakDays, best) : { silver: 0, items: [] },
  }
}

export function visitedOn({ streak }: Walker, day: LocalDate): string[] {
  return streak.last?.day === day ? streak.last.branchIds : []
}

export function allowanceOn({ xp, powerUps }: Walker, day: LocalDate): number {
  return perksForRank(rankForXp(xp)).dailyCheckIns + (powerUps.extraCheckInDay === day ? 1 : 0)
}

/** What a check-in would pay now. The offer and the payment both come from here. */
export function nextPayout(player: Walker, run: Run): Payout {
  const { streak, powerUps } = player
  const firstOfDay = streak.last?.day !== run.day
  const doubled = powerUps.doubleXpArmed && powerUps.doubleXpDay !== run.day
  return payout(run.days + (firstOfDay ? 1 : 0), firstOfDay, doubled, streak.best)
}

/** Seven days that always hold today and tomorrow, and never start with days before the player came. */
function weekStrip(player: Walker, run: Run, streakToday: number): StripDay[] {
  const marks = [...player.streak.recent, ...run.covered]
  const earliest = addDays(run.day, -STRIP.mostPastDays)
  const first = marks.find(({ day }) => day >= earliest)?.day ?? run.day
  const days = Array.from({ length: STRIP.days }, (_, index) => addDays(first, index))
  const todayIndex = days.indexOf(run.day)
  return days.map((day, index) => {
    const ahead = index - todayIndex
    const mark = marks.find((marked) => marked.day === day)?.mark
    const state = mark ?? (ahead < 0 ? 'missed' : ahead === 0 ? 'open' : 'ahead')
    const toCome = state === 'open' || state === 'ahead'
    return { day, state, gift: toCome && paysAnything(bonusOn(streakToday + ahead, player.streak.best)) }
  })
}

/** All that the streak screen and the map show, as a branch in `timeZone` would find it now. */
export function standingAt(player: Walker, now: Date, timeZone = player.timeZone): Standing {
  const { streak, powerUps } = player
  const run = runAt(player, now, timeZone)
  const visitedBranchIds = visitedOn(player, run.day)
  const checkedInToday = visitedBranchIds.length > 0
  const allowance = allowanceOn(player, run.day)
  const next = nextPayout(player, run)
  return {
    now: isoTime(now.getTime()),
    today: run.day,
    timeZone,
    endsAt: isoTime(endOfDate(run.day, timeZone).getTime()),
    streakDays: run.days,
    best: streak.best,
    totalDays: streak.totalDays,
    checkedInToday,
    visitedBranchIds,
    allowance,
    checkInsLeft: Math.max(0, allowance - visitedBranchIds.length),
    freezesReady: powerUps.freezesArmedAt.length - run.freezesNeeded,
    canArmFreeze: powerUps.freezesArmedAt.length < MAX_ARMED_FREEZES,
    doubleXpArmed: powerUps.doubleXpArmed,
    extraCheckIn: powerUps.extraCheckInDay === run.day,
    lost: run.lost,
    week: weekStrip(player, run, next.streakDays),
    next,
    tomorrow: payout(next.streakDays + 1, true, checkedInToday && powerUps.doubleXpArmed, streak.best),
  }
}
