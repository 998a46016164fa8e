import { z } from 'zod'
import { LANGUAGES } from '../rules/account'
import { MEASURES } from '../rules/achievements/measures'
import { PERIODS } from '../rules/achievements/periods'
import { instant, listOf, localDate, nothing } from './fields'
import type { RouteTable } from './route'
import { itemSummary, paidReward } from './shapes'

const names = z.record(z.enum(LANGUAGES), z.string())

const achievement = z.object({
  id: z.string(),
  period: z.enum(PERIODS),
  names,
  metric: z.enum(MEASURES),
  goal: z.int(),
  rewardXp: z.int(),
  rewardSilver: z.int(),
  rewardTemplateId: z.string().nullable(),
  rewardItem: itemSummary.nullable(),
  seasonEnds: instant.nullable(),
  value: z.int().describe('Progress in the present period, up to the goal.'),
  completedAt: instant.nullable().describe('When it was last finished.'),
  unclaimed: z.int().describe('How many times it was finished and not yet claimed, past periods included.'),
})
export type AchievementView = z.infer<typeof achievement>

const achievementList = listOf(achievement).extend({
  endsAt: instant.nullable().describe('When the present day, week or seasonal event ends for this player.'),
  season: z
    .object({ names, firstDay: localDate, lastDay: localDate })
    .describe('The event that is running, or else the next.'),
})
export type AchievementList = z.infer<typeof achievementList>

export const achievementsRoutes = {
  'GET /achievements': {
    summary: 'All achievements of a period: first those to claim, then the nearest, then the claimed.',
    access: 'user',
    input: z.object({ period: z.enum(PERIODS) }),
    output: achievementList,
  },
  'GET /achievements/summary': {
    summary: 'How many achievements the player has ever finished, and how many wait to be claimed.',
    access: 'user',
    input: nothing,
    output: z.object({
      earned: z.int(),
      total: z.int(),
      claimable: z.int(),
      claimableByPeriod: z.record(z.enum(PERIODS), z.int()),
    }),
  },
  'POST /achievements/:id/claim': {
    summary: 'Claim an achievement’s reward, once for each period in which it was finished.',
    access: 'user',
    input: z.object({ id: z.string().max(100) }),
    output: paidReward,
  },
} satisfies RouteTable
