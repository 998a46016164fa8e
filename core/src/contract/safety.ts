import { z } from 'zod'
import { REPORT_CATEGORIES, REPORT_STATES, REPORT_TARGETS } from '../rules/safety'
import { byId, description, id, instant, listOf, nothing, paging } from './fields'
import type { RouteTable } from './route'

const block = z.object({
  targetId: z.string(),
  kind: z.enum(['user', 'merchant']),
  name: z.string(),
  at: instant,
})

const report = z.object({
  id: z.string(),
  targetKind: z.enum(REPORT_TARGETS),
  targetId: z.string(),
  /** The name and description as they were when reported. */
  targetName: z.string(),
  targetText: z.string(),
  targetImageUrl: z.string().nullable(),
  /** The account behind the target: the user, or the owner of the shop or of the item's shop. */
  accountId: z.string(),
  accountHandle: z.string(),
  reporterHandle: z.string(),
  category: z.enum(REPORT_CATEGORIES),
  reason: z.string(),
  state: z.enum(REPORT_STATES),
  at: instant,
})
export type Report = z.infer<typeof report>

export const safetyRoutes = {
  'POST /blocks': {
    summary: 'Block a user or a merchant. A block between users works both ways.',
    access: 'user',
    input: z.object({ userId: id.optional(), merchantId: id.optional() }),
    output: nothing,
  },
  'GET /blocks': {
    summary: 'The users and merchants that the caller has blocked.',
    access: 'user',
    input: z.object(paging),
    output: listOf(block),
  },
  'DELETE /blocks/:id': {
    summary: "Lift the caller's block on this user or merchant.",
    access: 'user',
    input: byId,
    output: nothing,
  },
  'POST /reports': {
    summary: "Report a user, a merchant or an item. Reporting it again replaces the caller's open report.",
    access: 'user',
    input: z.object({
      targetKind: z.enum(REPORT_TARGETS),
      /** For an item, the id of its template or of one unit. */
      targetId: id,
      category: z.enum(REPORT_CATEGORIES).default('other'),
      reason: description.default(''),
      /** Also blocks the user, the merchant, or the merchant that made the item. */
      block: z.boolean().default(false),
    }),
    output: nothing,
  },
  'GET /reports': {
    summary: 'Open reports, oldest first, or closed ones, newest first.',
    access: 'moderator',
    input: z.object({ state: z.enum(['open', 'closed']).default('open'), ...paging }),
    output: listOf(report),
  },
  'POST /reports/:id/dismiss': {
    summary: 'Close a report without acting on it.',
    access: 'moderator',
    input: byId,
    output: nothing,
  },
  'GET /suspensions': {
    summary: 'The suspended accounts.',
    access: 'moderator',
    input: z.object(paging),
    output: listOf(z.object({ id: z.string(), handle: z.string(), merchantName: z.string().nullable() })),
  },
  'POST /users/:id/suspend': {
    summary: 'Suspend an account and its merchant at once, and close the reports against it.',
    access: 'moderator',
    input: byId,
    output: nothing,
  },
  'POST /users/:id/restore': {
    summary: 'End a suspension.',
    access: 'moderator',
    input: byId,
    output: nothing,
  },
} satisfies RouteTable
