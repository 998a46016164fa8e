import { id } from '@stamp/core/contract/fields'
import type { Notice } from '@stamp/core/contract/inbox'
import type { ItemSummary } from '@stamp/core/contract/shapes'
import { plannedOnceLimit, readCursor, toPage } from '../../db/paging'
import { NO_SQL, sql, type Sql } from '../../db/sql'
import { notBlocked } from '../../db/visibility'
import { ITEM_SUMMARY_COLUMNS } from '../../economy/templates'
import type { Handler } from '../../http/feature'

function shownTo(userId: string): Sql {
  return sql`n.user_id = ${userId} AND ${notBlocked(userId, sql`n.from_user_id`)}`
}

export const listNotices: Handler<'GET /inbox'> = async ({ db, caller, input }) => {
  const before = readCursor(input.cursor, id)
  const rows = await db.rows<Notice & ItemSummary>(sql`
    SELECT n.id, n.kind, n.at, n.unread, n.currency, n.net, u.handle AS from_handle, ${ITEM_SUMMARY_COLUMNS}
    FROM notices n JOIN templates t ON t.id = n.template_id LEFT JOIN merchants m ON m.id = t.merchant_id
      LEFT JOIN users u ON u.id = n.from_user_id AND u.status = 'active'
    WHERE ${shownTo(caller.userId)} ${before ? sql`AND n.id < ${before}` : NO_SQL}
    ORDER BY n.id DESC ${plannedOnceLimit(input.limit)}`)
  return toPage(
    rows.map((row) => ({ ...row, item: row })),
    input.limit,
    (row) => row.id,
  )
}

export const summarise: Handler<'GET /inbox/summary'> = async ({ db, caller }) => {
  const unread = await db.row(sql`SELECT FROM notices n WHERE ${shownTo(caller.userId)} AND n.unread LIMIT 1`)
  return { hasUnread: unread !== undefined }
}

export const markRead: Handler<'POST /inbox/read'> = ({ command, caller, input }) =>
  command(async (tx) => {
    await tx.rows(
      sql`UPDATE notices SET unread = false WHERE user_id = ${caller.userId} AND unread AND id <= ${input.upToId}`,
    )
    return {}
  })
