import { id } from '@stamp/core/contract/fields'
import { feedEvent, type FeedEvent, type FeedHappening, type ReactionInput } from '@stamp/core/contract/party'
import type { Activity } from '@stamp/core/rules/activity'
import { z } from 'zod'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { plannedOnceLimit, readCursor, toPage } from '../../db/paging'
import { insertRow, json, NO_SQL, sql, type Sql } from '../../db/sql'
import { notBlocked } from '../../db/visibility'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { userRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'
import { partyIdOf, partyRoom } from './members'

const shownEvent = z.compile(feedEvent)

type Story = FeedHappening & { toUserId?: string }

function storyOf(activity: Activity): Story | null {
  switch (activity.kind) {
    case 'joined-party':
    case 'achievement-claimed':
      return { kind: activity.kind, payload: {} }
    case 'checked-in':
      return {
        kind: activity.kind,
        payload: { merchantName: activity.merchantName, streakDays: activity.streakDays },
      }
    case 'ranked-up':
      return { kind: activity.kind, payload: { rankIndex: activity.rankIndex } }
    case 'drew':
      return { kind: activity.kind, payload: { item: activity.prize } }
    case 'card-redeemed':
      return { kind: activity.kind, payload: { item: activity.reward } }
    case 'quest-claimed':
      return { kind: activity.kind, payload: { title: activity.title } }
    case 'gifted':
      return { kind: activity.kind, payload: { item: activity.item }, toUserId: activity.toUserId }
    default:
      return null
  }
}

/**
 * The rooms of the members who may hear of something that names these users: none suspended or behind a block.
 * Asking the database makes this hold whatever sockets another server still has, or will have, in the party's room.
 */
function audienceFor(tx: Command, partyId: string, named: string[]): () => string[] {
  const users = tx.rowsAtCommit<{ id: string }>(sql`
    SELECT u.id FROM party_members p JOIN users u ON u.id = p.user_id
    WHERE p.party_id = ${partyId} AND u.status = 'active' AND NOT EXISTS (
      SELECT FROM unnest(${named}::uuid[]) named_id WHERE NOT ${notBlocked(sql`u.id`, sql`named_id`)})`)
  return () => users.map((user) => userRoom(user.id))
}

export async function postToFeed(tx: Command, player: Player, activities: Activity[]): Promise<void> {
  const { id: userId, handle, partyId } = player
  if (partyId === null) return
  const stories = activities.flatMap((activity) => (activity.undoes ? [] : (storyOf(activity) ?? [])))
  if (stories.length === 0) return
  const audience = audienceFor(tx, partyId, [userId, ...stories.flatMap((story) => story.toUserId ?? [])])
  for (const { kind, payload, toUserId } of stories) {
    const row = { id: newId(), partyId, userId, kind, at: tx.now.toISOString() }
    tx.write(insertRow('feed_events', { ...row, toUserId, payload: json(payload) }))
    // A gift's receiver is already locked, so this reads nothing.
    const toHandle = toUserId ? (await tx.lockPlayer(toUserId)).handle : null
    const event = shownEvent.parse({ ...row, payload, handle, toHandle, reactions: [] })
    tx.afterCommit((realtime) =>
      realtime.tell({ rooms: [partyRoom(partyId)], audience: audience(), message: ['feed:new', event] }),
    )
  }
}

/** The events `e` of the viewer's party in which the viewer may see both the author `u` and any receiver `r`. */
function eventsSeenBy(viewerId: string): Sql {
  return sql`feed_events e JOIN users u ON u.id = e.user_id LEFT JOIN users r ON r.id = e.to_user_id
    WHERE e.party_id = ${partyIdOf(viewerId)} AND u.status = 'active' AND ${notBlocked(viewerId, sql`u.id`)}
      AND (r.id IS NULL OR (r.status = 'active' AND ${notBlocked(viewerId, sql`r.id`)}))`
}

export const readFeed: Handler<'GET /party/feed'> = async ({ db, caller, input }) => {
  const before = readCursor(input.cursor, id)
  const events = await db.rows<FeedEvent>(sql`
    SELECT e.id, e.party_id, e.user_id, u.handle, r.handle AS to_handle, e.kind, e.payload, e.at, (
      SELECT coalesce(jsonb_agg(jsonb_build_object('userId', f.user_id, 'emoji', f.emoji)), '[]')
      FROM feed_reactions f JOIN users reactor ON reactor.id = f.user_id
      WHERE f.event_id = e.id AND f.emoji IS NOT NULL AND reactor.status = 'active'
        AND ${notBlocked(caller.userId, sql`f.user_id`)}) AS reactions
    FROM ${eventsSeenBy(caller.userId)} ${before ? sql`AND e.id < ${before}` : NO_SQL}
    ORDER BY e.id DESC ${plannedOnceLimit(input.limit)}`)
  return toPage(events, input.limit, (event) => event.id)
}

export async function react(tx: Command, userId: string, { eventId, emoji }: ReactionInput): Promise<void> {
  const player = await tx.lockPlayer(userId)
  if (player.status !== 'active') refuse('suspended')
  const event = await tx.row<{ partyId: string; named: string[]; reactedBefore: boolean }>(sql`
    SELECT e.party_id, array_remove(ARRAY[e.user_id, e.to_user_id], NULL)::text[] AS named,
      EXISTS (SELECT FROM feed_reactions WHERE event_id = e.id AND user_id = ${userId}) AS reacted_before
    FROM ${eventsSeenBy(userId)} AND e.id = ${eventId}`)
  if (!event) refuse('not-found')
  if (!event.reactedBefore && emoji === null) return
  tx.write(sql`${insertRow('feed_reactions', { eventId, userId, emoji })}
    ON CONFLICT (event_id, user_id) DO UPDATE SET emoji = excluded.emoji`)
  if (!event.reactedBefore) tx.report(player, { kind: 'reacted' })
  const audience = audienceFor(tx, event.partyId, [userId, ...event.named])
  tx.afterCommit((realtime) =>
    realtime.tell({
      rooms: [partyRoom(event.partyId)],
      audience: audience(),
      message: ['feed:reaction', { eventId, userId, emoji }],
    }),
  )
}
