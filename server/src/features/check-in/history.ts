import type { CalendarDay, PastCheckIn } from '@stamp/core/contract/check-in'
import { id } from '@stamp/core/contract/fields'
import { addDays } from '@stamp/core/rules/dates'
import type { MarkedDay, Walker } from '@stamp/core/rules/player'
import { standingAt } from '@stamp/core/rules/standing'
import { wallClock } from '@stamp/core/rules/zones'
import { z } from 'zod'
import type { Reader } from '../../db/database'
import { readCursor, toPage } from '../../db/paging'
import { sql, type Sql } from '../../db/sql'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'

/** A month, and the days after it whose check-in may have covered its last days. */
const CALENDAR_SPAN_DAYS = 31 + 5

const historyCursor = z.tuple([z.iso.date().startsWith('2'), id])

type Row = PastCheckIn & { covered: MarkedDay[] }

async function readCheckIns(db: Reader, userId: string, rest: Sql): Promise<Row[]> {
  const rows = await db.rows<Omit<Row, 'localTime'>>(sql`
    SELECT c.*, b.name AS branch_name, b.time_zone, m.name AS merchant_name
    FROM (SELECT * FROM check_ins WHERE user_id = ${userId} ${rest}) c
    JOIN branches b ON b.id = c.branch_id JOIN merchants m ON m.id = c.merchant_id
    ORDER BY c.day DESC, c.id DESC`)
  return rows.map((row) => ({ ...row, localTime: wallClock(new Date(row.at), row.timeZone) }))
}

export async function readWalker(db: Reader, userId: string): Promise<Walker> {
  const query = sql`SELECT xp, time_zone, streak, power_ups FROM users WHERE id = ${userId}`
  return (await db.row<Walker>(query)) ?? refuse('signed-out')
}

export const readStanding: Handler<'GET /streak'> = async ({ db, caller, input, now }) =>
  standingAt(await readWalker(db, caller.userId), now, input.timeZone)

export const readCalendar: Handler<'GET /streak/calendar'> = async ({ db, caller, input: { month } }) => {
  const first = `${month}-01`
  const span = sql`AND day >= ${first} AND day < ${addDays(first, CALENDAR_SPAN_DAYS)}`
  const days = new Map<string, CalendarDay>()
  for (const row of (await readCheckIns(db, caller.userId, span)).reverse()) {
    for (const covered of row.covered) days.set(covered.day, { ...covered, checkIns: [] })
    days.set(row.day, {
      day: row.day,
      mark: 'checked',
      checkIns: [...(days.get(row.day)?.checkIns ?? []), row],
    })
  }
  return { items: [...days.values()].filter(({ day }) => day.startsWith(month)) }
}

export const readHistory: Handler<'GET /check-ins'> = async ({ db, caller, input: { cursor, limit } }) => {
  const after = readCursor(cursor, historyCursor)
  // Whole days, in the index's own order: sorting by id too would make a cached plan read all of the history.
  const newestFirst = sql`ORDER BY day DESC FETCH FIRST (${limit + 1}::int) ROWS WITH TIES`
  const rest = after ? sql`AND (day, id) < (${after[0]}, ${after[1]}) ${newestFirst}` : newestFirst
  return toPage(await readCheckIns(db, caller.userId, rest), limit, (row) => [row.day, row.id])
}
