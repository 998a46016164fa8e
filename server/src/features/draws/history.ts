import type { Draw } from '@stamp/core/contract/draws'
import { totalWeight } from '@stamp/core/rules/draws'
import { z } from 'zod'
import type { Reader } from '../../db/database'
import { readCursor, toPage } from '../../db/paging'
import { NO_SQL, sql, type Sql } from '../../db/sql'
import { readTemplates, summaryOf } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'

const UNSEEN_AT_ONCE = 5

type PlacedDraw = Draw & { position: number }

interface DrawRow extends Omit<PlacedDraw, 'from' | 'prize' | 'chance'> {
  templateId: string
  prizeItemId: string
  prizeTemplateId: string
  serial: number | null
  expiresAt: string | null
}

/** `rest` continues the WHERE clause over `d`. */
async function readDraws(db: Reader, userId: string, now: Date, rest: Sql): Promise<PlacedDraw[]> {
  const rows = await db.rows<DrawRow>(sql`
    SELECT d.*, i.template_id AS prize_template_id, i.serial, i.expires_at
    FROM draws d JOIN items i ON i.id = d.prize_item_id WHERE d.user_id = ${userId} ${rest}`)
  if (rows.length === 0) return []
  const ids = rows.flatMap((row) => [row.templateId, row.prizeTemplateId])
  const templates = await readTemplates(db, ids, now)
  const summary = (id: string): Draw['from'] => summaryOf(templates.get(id) ?? refuse('not-found'))
  return rows.map(({ templateId, prizeItemId, prizeTemplateId, serial, expiresAt, ...draw }) => ({
    ...draw,
    from: summary(templateId),
    prize: { ...summary(prizeTemplateId), id: prizeItemId, serial, expiresAt },
    chance:
      totalWeight(draw.odds.filter((entry) => entry.templateId === prizeTemplateId)) / totalWeight(draw.odds),
  }))
}

export async function readDraw(db: Reader, userId: string, drawId: string, now: Date): Promise<Draw> {
  const [draw] = await readDraws(db, userId, now, sql`AND d.id = ${drawId}`)
  return draw ?? refuse('not-found')
}

export const listDraws: Handler<'GET /draws'> = async ({ db, caller, input, now }) => {
  const before = readCursor(input.cursor, z.int())
  const rest = sql`${input.templateId ? sql`AND d.template_id = ${input.templateId}` : NO_SQL}
    ${before === undefined ? NO_SQL : sql`AND d.position < ${before}`}
    ORDER BY d.position DESC LIMIT ${input.limit + 1}`
  return toPage(await readDraws(db, caller.userId, now, rest), input.limit, (draw) => draw.position)
}

export const listUnseen: Handler<'GET /draws/unseen'> = async ({ db, caller, now }) => ({
  items: await readDraws(
    db,
    caller.userId,
    now,
    sql`AND NOT d.seen ORDER BY d.position LIMIT ${UNSEEN_AT_ONCE}`,
  ),
})

export const markSeen: Handler<'POST /draws/:id/seen'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const marked = await tx.row(
      sql`UPDATE draws SET seen = true WHERE id = ${input.id} AND user_id = ${caller.userId} RETURNING id`,
    )
    return marked ? {} : refuse('not-found')
  })
