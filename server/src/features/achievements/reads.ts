import type { AchievementView } from '@stamp/core/contract/achievements'
import { roundsOn, seasonFrom } from '@stamp/core/rules/achievements/calendar'
import { ACHIEVEMENTS } from '@stamp/core/rules/achievements/catalogue'
import type { Period } from '@stamp/core/rules/achievements/periods'
import type { PlayerState } from '@stamp/core/rules/player'
import { playerDay } from '@stamp/core/rules/streak'
import { endOfDate } from '@stamp/core/rules/zones'
import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { platformTemplate } from '../../economy/platform'
import { summaryOf } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'

interface Finished {
  achievementId: string
  completedAt: string
  unclaimed: number
}

async function readFinished(db: Reader, userId: string): Promise<Map<string, Finished>> {
  const rows =
    await db.rows<Finished>(sql`SELECT achievement_id, completed_at, completions - claims AS unclaimed
    FROM achievement_progress WHERE user_id = ${userId} AND completions > 0`)
  return new Map(rows.map((row) => [row.achievementId, row]))
}

/** Lowest first: those to claim, then the nearest, then the claimed. */
function placeOf({ unclaimed, value, goal }: AchievementView): number {
  if (unclaimed > 0) return -1
  return value === goal ? 2 : 1 - value / goal
}

export const listAchievements: Handler<'GET /achievements'> = async ({ db, caller, input, now }) => {
  const [player, finished] = await Promise.all([
    db.row<PlayerState>(sql`SELECT time_zone, streak, counters FROM users WHERE id = ${caller.userId}`),
    readFinished(db, caller.userId),
  ])
  if (!player) refuse('signed-out')
  const today = playerDay(player, now)
  const { season, firstDay, lastDay } = seasonFrom(today)
  const runningTrack = input.period === 'seasonal' ? season.key : input.period
  const round = roundsOn(today).find(({ track }) => track === runningTrack)
  const endsAt = round?.lastDay ? endOfDate(round.lastDay, player.timeZone).toISOString() : null

  const items = ACHIEVEMENTS.flatMap(({ id, period, track, names, measure, goal, xp, silver, item }) => {
    const isRunning = track === round?.track
    const { unclaimed = 0, completedAt = null } = finished.get(id) ?? {}
    if (period !== input.period || !(isRunning || unclaimed > 0)) return []
    const rewardItem = item && summaryOf(platformTemplate(item))
    return {
      id,
      period,
      names,
      metric: measure,
      goal,
      rewardXp: xp,
      rewardSilver: silver,
      rewardTemplateId: rewardItem?.templateId ?? null,
      rewardItem,
      seasonEnds: isRunning && period === 'seasonal' ? endsAt : null,
      value: isRunning ? Math.min(goal, player.counters[round.key]?.[measure] ?? 0) : goal,
      completedAt,
      unclaimed,
    }
  })
  items.sort((a, b) => placeOf(a) - placeOf(b) || a.rewardXp - b.rewardXp)
  return { items, endsAt, season: { names: season.names, firstDay, lastDay } }
}

export const summarise: Handler<'GET /achievements/summary'> = async ({ db, caller }) => {
  const finished = await readFinished(db, caller.userId)
  const waiting = ACHIEVEMENTS.filter(({ id }) => finished.get(id)?.unclaimed)
  const claimableByPeriod: Record<Period, number> = { daily: 0, weekly: 0, milestone: 0, seasonal: 0 }
  for (const { period } of waiting) claimableByPeriod[period] += 1
  return { earned: finished.size, total: ACHIEVEMENTS.length, claimable: waiting.length, claimableByPeriod }
}
