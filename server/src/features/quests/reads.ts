import { id } from '@stamp/core/contract/fields'
import type { Quest } from '@stamp/core/contract/quests'
import { addDays, DAY_MS, laterBy, type LocalDate } from '@stamp/core/rules/dates'
import { NEARBY_RADIUS_M, type Point } from '@stamp/core/rules/distance'
import { payableXp } from '@stamp/core/rules/quests'
import { perksForRank, rankForXp } from '@stamp/core/rules/ranks'
import { playerDay } from '@stamp/core/rules/streak'
import { mondayOf } from '@stamp/core/rules/weeks'
import type { Player } from '../../command/player'
import type { Reader } from '../../db/database'
import { readCursor, toPage } from '../../db/paging'
import { NO_SQL, sql, type Sql } from '../../db/sql'
import { merchantVisibleTo } from '../../db/visibility'
import { alreadyHeld } from '../../economy/items'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { distanceFrom, inBoxes } from '../check-in/pins'
import { isRunning, readProgress, UNCLAIMED, usesSlot } from './progress'
import { readTerms, type Terms } from './terms'

const NEAREST_BRANCHES = 200
const VISITED_WITHIN_DAYS = 90
/** A week, and the two days by which time zones can stretch one. */
const LONGEST_WEEK_MS = 9 * DAY_MS

type Viewer = Pick<Player, 'id' | 'xp' | 'merchantId' | 'timeZone' | 'streak'>

async function readViewer(db: Reader, userId: string): Promise<Viewer> {
  const query = sql`SELECT id, xp, merchant_id, time_zone, streak FROM users WHERE id = ${userId}`
  return (await db.row<Viewer>(query)) ?? refuse('signed-out')
}

export function weekOf(viewer: Viewer, now: Date): LocalDate {
  return mondayOf(playerDay(viewer, now))
}

export function slotsOf(viewer: Viewer): number {
  return perksForRank(rankForXp(viewer.xp)).questSlots
}

async function xpPaidThisWeek(
  db: Reader,
  viewer: Viewer,
  quests: Terms[],
  now: Date,
): Promise<Map<string, number>> {
  const rows = await db.rows<{ merchantId: string; paid: number }>(sql`
    SELECT merchant_id, sum(xp_paid) AS paid FROM quest_progress
    WHERE user_id = ${viewer.id} AND merchant_id = ANY(${quests.map((quest) => quest.merchantId)}::uuid[])
      AND claimed_at > ${laterBy(now, -LONGEST_WEEK_MS)} AND claimed_week >= ${weekOf(viewer, now)}
    GROUP BY merchant_id`)
  return new Map(rows.map((row) => [row.merchantId, row.paid]))
}

/** Adds where the player stands in each quest, and what it would pay them. */
async function withStanding(db: Reader, viewer: Viewer, quests: Terms[], now: Date): Promise<Quest[]> {
  if (quests.length === 0) return []
  const ids = quests.map((quest) => quest.id)
  const rewards = quests.map((quest) => quest.rewardTemplate)
  const [progress, paid, held] = await Promise.all([
    readProgress(db, viewer.id, now, sql`p.quest_id = ANY(${ids}::uuid[])`),
    xpPaidThisWeek(db, viewer, quests, now),
    alreadyHeld(db, viewer.id, rewards, now),
  ])
  return quests.map(({ rewardTemplate, ...quest }) => {
    const mine = progress.find(({ questId }) => questId === quest.id)
    const heldUntil = mine?.state === 'claimed' ? null : (mine?.heldUntil ?? null)
    return {
      ...quest,
      ended: mine?.ended ?? quest.ended,
      state: mine?.state ?? 'available',
      stepCounts: quest.steps.map((step, index) => Math.min(step.count, mine?.stepCounts[index] ?? 0)),
      payableXp: payableXp(quest.xp, quest.merchantId === viewer.merchantId, paid.get(quest.merchantId) ?? 0),
      rewardHeld: held.has(rewardTemplate.id),
      heldUntil: heldUntil !== null && Date.parse(heldUntil) > now.getTime() ? heldUntil : null,
    }
  })
}

function isOn(viewer: Viewer): Sql {
  return sql`EXISTS (SELECT FROM quest_progress p WHERE p.user_id = ${viewer.id} AND p.quest_id = q.id)`
}

/** A quest of a hidden shop stays readable by those who took it, so that they can claim or clear it. */
export async function readQuest(db: Reader, viewer: Viewer, questId: string, now: Date): Promise<Quest> {
  const terms = await readTerms(
    db,
    now,
    sql`q.id = ${questId} AND (${merchantVisibleTo(viewer.id)} OR ${isOn(viewer)})`,
  )
  const [quest] = await withStanding(db, viewer, terms, now)
  return quest ?? refuse('not-found')
}

function unclaimedIds(viewer: Viewer): Sql {
  return sql`SELECT quest_id FROM quest_progress p WHERE p.user_id = ${viewer.id} AND ${UNCLAIMED}`
}

const STATE_ORDER: Quest['state'][] = ['completed', 'active', 'available']

function mostPressingFirst(a: Quest, b: Quest): number {
  return STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state) || Number(a.ended) - Number(b.ended)
}

export const oneQuest: Handler<'GET /quests/:id'> = async ({ db, caller, input, now }) =>
  readQuest(db, await readViewer(db, caller.userId), input.id, now)

export const activeQuests: Handler<'GET /quests/active'> = async ({ db, caller, now }) => {
  const viewer = await readViewer(db, caller.userId)
  const terms = await readTerms(db, now, sql`q.id IN (${unclaimedIds(viewer)}) ORDER BY q.id DESC`)
  const items = (await withStanding(db, viewer, terms, now)).sort(mostPressingFirst)
  return { items, slots: slotsOf(viewer), slotsUsed: items.filter(usesSlot).length }
}

export const shopQuests: Handler<'GET /merchants/:id/quests'> = async ({ db, caller, input, now }) => {
  const viewer = await readViewer(db, caller.userId)
  const running = sql`SELECT id FROM quests q WHERE q.merchant_id = ${input.id} AND ${isRunning(now)}`
  const terms = await readTerms(
    db,
    now,
    sql`q.id = ANY(ARRAY(${running} UNION ${unclaimedIds(viewer)} AND p.merchant_id = ${input.id}))
      AND ${merchantVisibleTo(viewer.id)} ORDER BY q.id DESC`,
  )
  const quests = await withStanding(db, viewer, terms, now)
  const isOpen = (quest: Quest): boolean => quest.state === 'available' && !quest.obstacle
  return { items: quests.filter((quest) => usesSlot(quest) || isOpen(quest)).sort(mostPressingFirst) }
}

function shopsInReach(viewer: Viewer, place: Point | undefined, now: Date): Sql {
  const visited = sql`SELECT merchant_id FROM check_ins
    WHERE user_id = ${viewer.id} AND day >= ${addDays(playerDay(viewer, now), -VISITED_WITHIN_DAYS)}`
  if (!place) return visited
  return sql`${visited} UNION (SELECT merchant_id FROM branches
    WHERE closed_at IS NULL AND ${inBoxes(place, NEARBY_RADIUS_M)} AND ${distanceFrom(place)} <= ${NEARBY_RADIUS_M}
    ORDER BY ${distanceFrom(place)} LIMIT ${NEAREST_BRANCHES})`
}

export const availableQuests: Handler<'GET /quests/available'> = async ({ db, caller, input, now }) => {
  const { lat, lng, limit } = input
  const before = readCursor(input.cursor, id)
  const viewer = await readViewer(db, caller.userId)
  const place = lat !== undefined && lng !== undefined ? { lat, lng } : viewer.streak.last?.place
  const running = sql`SELECT id FROM quests q
    WHERE q.merchant_id = ANY(ARRAY(${shopsInReach(viewer, place, now)})) AND ${isRunning(now)}`
  const terms = await readTerms(
    db,
    now,
    sql`q.id = ANY(ARRAY(${running})) AND ${merchantVisibleTo(viewer.id)} AND NOT ${isOn(viewer)}
      ${before ? sql`AND q.id < ${before}` : NO_SQL} ORDER BY q.id DESC LIMIT ${limit + 1}`,
  )
  const page = toPage(terms, limit, (quest) => quest.id)
  const open = page.items.filter((quest) => !quest.obstacle)
  return { ...page, items: await withStanding(db, viewer, open, now) }
}
