import type { StoryEvent } from '@stamp/core/contract/inventory'
import { stateAt } from '@stamp/core/rules/items'
import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { notBlocked } from '../../db/visibility'
import { readItem } from '../../economy/items'
import { summaryOf } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { readParty } from '../party/members'
import { shownUnit, type StoredUnit } from './list'
import { unitCount, unitsOfStack } from './stacks'

const STORY_EVENTS = 30
const OTHER_UNITS = 20

/** Earlier holders appear only as they received the item, and never with where they stood. */
function readStory(db: Reader, itemId: string, viewerId: string): Promise<StoryEvent[]> {
  return db.rows<StoryEvent>(sql`
    SELECT l.id, l.at, l.reason, l.amount > 0 AND l.reason <> 'undo' AS arrived, l.user_id = ${viewerId} AS mine,
      (SELECT json_build_object('id', u.id, 'handle', u.handle) FROM users u
        WHERE u.id = l.user_id AND u.status = 'active' AND ${notBlocked(viewerId, sql`u.id`)}) AS holder,
      (SELECT b.name FROM branches b WHERE b.id = l.branch_id AND l.user_id = ${viewerId}) AS branch_name
    FROM ledger l WHERE l.item_id = ${itemId} AND (l.amount > 0 AND l.reason <> 'undo'
      OR l.user_id = ${viewerId} AND l.reason NOT IN ('gift', 'trade'))
    ORDER BY l.id DESC LIMIT ${STORY_EVENTS}`)
}

export const showItem: Handler<'GET /items/:id'> = async ({ db, caller: { userId }, input, now }) => {
  const { template, ...item } = await readItem(db, userId, input.id, now)
  const unlisted = sql`s.owner_id = ${userId} AND s.template_id = ${template.id} AND s.state = 'owned'`
  const [stack, units, story, party] = await Promise.all([
    db.row<{ count: number; onProfile: boolean }>(
      sql`SELECT ${unitCount(now)} AS count, s.profile_slot IS NOT NULL AS on_profile FROM stacks s WHERE ${unlisted}`,
    ),
    db.rows<StoredUnit>(
      sql`SELECT unit.* FROM stacks s, LATERAL (${unitsOfStack(now)} LIMIT ${OTHER_UNITS}) unit WHERE ${unlisted}`,
    ),
    readStory(db, item.id, userId),
    readParty(db, userId),
  ])
  const state = stateAt(item, now)
  const { description, terms, transferable, stampCost } = template
  return {
    ...summaryOf(template),
    ...shownUnit(item, state === 'owned'),
    state,
    description,
    terms,
    transferable,
    stampCost,
    count: stack?.count ?? 0,
    others: units.filter((unit) => unit.id !== item.id).map((unit) => shownUnit(unit, true)),
    story,
    hasPartyMate: party !== null && party.members.length > 1,
    onProfile: state === 'owned' && stack?.onProfile === true,
  }
}
