import { z } from 'zod'
import { PLANS } from '../rules/plans'
import { byId, id, localDate, queryNumber } from './fields'
import type { RouteTable } from './route'

const figures = z.object({ checkIns: z.int(), redemptions: z.int(), visitors: z.int() })
export type Figures = z.infer<typeof figures>

const dayFigures = figures.extend({ day: localDate })
export type DayFigures = z.infer<typeof dayFigures>

export const analyticsRoutes = {
  'GET /merchants/:id/dashboard': {
    summary: "Today's figures, each branch by its own clock, and how far the shop's set-up has come.",
    access: 'owner',
    input: byId,
    output: z.object({ today: figures, hasStampCard: z.boolean(), hasGivenStamp: z.boolean() }),
  },
  'GET /merchants/:id/analytics': {
    summary:
      'Check-ins, redemptions and unique visitors by day, oldest first, cut to the history of the plan.',
    access: 'owner',
    input: z.object({
      id,
      branchId: id.optional(),
      days: queryNumber(z.int().min(1)).default(PLANS.free.analyticsDays),
    }),
    output: z.object({
      days: z.array(dayFigures),
      historyDays: z.int(),
      /** What customers hold and have not used, across all branches. */
      outstanding: z.object({ stamps: z.int(), coupons: z.int() }),
    }),
  },
} satisfies RouteTable
