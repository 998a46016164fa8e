import { id } from '@stamp/core/contract/fields'
import type { Report } from '@stamp/core/contract/safety'
import { lacksReason } from '@stamp/core/rules/safety'
import { readCursor, toPage } from '../../db/paging'
import { insertRow, NO_SQL, sql } from '../../db/sql'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { refuse } from '../../refusal'
import { blockTarget } from './blocks'
import { findTarget } from './targets'

export const fileReport: Handler<'POST /reports'> = ({ command, caller, input }) =>
  command(async (tx) => {
    if (lacksReason(input)) refuse('reason-needed', { field: 'reason' })
    const target = await findTarget(tx, caller.userId, input.targetKind, input.targetId)
    if (input.block) await blockTarget(tx, caller.userId, target)
    const insert = insertRow('reports', {
      id: newId(),
      reporterId: caller.userId,
      targetKind: input.targetKind,
      targetId: target.id,
      targetName: target.name,
      targetText: target.text,
      targetImageUrl: target.imageUrl,
      accountId: target.accountId,
      category: input.category,
      reason: input.reason,
      at: tx.now,
    })
    tx.write(sql`${insert} ON CONFLICT (reporter_id, target_id) WHERE state = 'open'
      DO UPDATE SET category = excluded.category, reason = excluded.reason`)
    return {}
  })

export const listReports: Handler<'GET /reports'> = async ({ db, input }) => {
  const after = readCursor(input.cursor, id)
  const selection =
    input.state === 'open'
      ? sql`r.state = 'open' ${after ? sql`AND r.id > ${after}` : NO_SQL} ORDER BY r.id`
      : sql`r.state <> 'open' ${after ? sql`AND r.id < ${after}` : NO_SQL} ORDER BY r.id DESC`
  const rows = await db.rows<Report>(sql`
    SELECT r.*, account.handle AS account_handle, reporter.handle AS reporter_handle
    FROM reports r JOIN users account ON account.id = r.account_id JOIN users reporter ON reporter.id = r.reporter_id
    WHERE ${selection} LIMIT ${input.limit + 1}`)
  return toPage(rows, input.limit, (row) => row.id)
}

export const dismissReport: Handler<'POST /reports/:id/dismiss'> = ({ command, caller, input }) =>
  command(async (tx) => {
    if (!(await tx.row(sql`SELECT FROM reports WHERE id = ${input.id}`))) refuse('not-found')
    tx.write(sql`UPDATE reports SET state = 'dismissed', closed_by = ${caller.userId}, closed_at = ${tx.now}
      WHERE id = ${input.id} AND state = 'open'`)
    return {}
  })
