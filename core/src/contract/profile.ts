import { z } from 'zod'
import { BALANCES, LEDGER_REASONS } from '../rules/ledger'
import { byId, instant, listOf, nothing, paging } from './fields'
import type { RouteTable } from './route'

const balanceEntry = z.object({
  id: z.string(),
  at: instant,
  amount: z.int(),
  reason: z.enum(LEDGER_REASONS),
})
export type BalanceEntry = z.infer<typeof balanceEntry>

export const profileRoutes = {
  'GET /players/:id': {
    summary: 'What any player may see of another. Not found across a block, or when suspended.',
    access: 'user',
    input: byId,
    output: z.object({
      id: z.string(),
      handle: z.string(),
      rankIndex: z.int(),
      xp: z.int(),
      streakDays: z.int(),
      bestStreak: z.int(),
      createdAt: instant,
    }),
  },
  'GET /me/history': {
    summary: 'The changes to one balance, newest first.',
    access: 'user',
    input: z.object({ balance: z.enum(BALANCES), ...paging }),
    output: listOf(balanceEntry),
  },
  'DELETE /me': {
    summary: 'Delete the account for good: its identity, items, listings and shop.',
    access: 'user',
    input: nothing,
    output: nothing,
  },
} satisfies RouteTable
