import { z } from 'zod'
import { id, instant, listOf, nothing, paging } from './fields'
import type { RouteTable } from './route'
import { itemSummary } from './shapes'

const common = { id: z.string(), at: instant, unread: z.boolean(), item: itemSummary }

const notice = z.discriminatedUnion('kind', [
  z.object({ ...common, kind: z.literal('gift'), fromHandle: z.string().nullable() }),
  z.object({ ...common, kind: z.literal('sale'), currency: z.enum(['gold', 'silver']), net: z.int() }),
])
export type Notice = z.infer<typeof notice>

type Named = Pick<Notice['item'], 'name' | 'platformKey'>

/** What a push carries. The receiver words it, in its own language. */
export type PushMessage =
  | { kind: 'gift'; item: Named; fromHandle: string }
  | { kind: 'sale'; item: Named; currency: 'gold' | 'silver'; net: number }

const pushSettings = z.object({ gift: z.boolean(), sale: z.boolean() })

export const inboxRoutes = {
  'GET /inbox': {
    summary: 'Gifts received and sales made in the last 90 days, newest first.',
    access: 'user',
    input: z.object(paging),
    output: listOf(notice),
  },
  'GET /inbox/summary': {
    summary: 'Whether the inbox has an unread notice.',
    access: 'user',
    input: nothing,
    output: z.object({ hasUnread: z.boolean() }),
  },
  'POST /inbox/read': {
    summary: 'Mark this notice and all earlier ones as read.',
    access: 'user',
    input: z.object({ upToId: id }),
    output: nothing,
  },
  'GET /me/notifications': {
    summary: 'Which notices are also pushed.',
    access: 'user',
    input: nothing,
    output: pushSettings,
  },
  'PATCH /me/notifications': {
    summary: 'Choose which notices are also pushed. The inbox gets them all.',
    access: 'user',
    input: pushSettings.partial(),
    output: pushSettings,
  },
} satisfies RouteTable
