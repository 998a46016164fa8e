import { z } from 'zod'
import { cleanCode } from '../rules/codes'
import { ITEM_TYPES, RARITIES } from '../rules/items'
import { REACTIONS } from '../rules/party'
import { byId, id, instant, listOf, name, nothing, paging, text } from './fields'
import type { RouteTable } from './route'
import { receivedItem } from './shapes'

const member = z.object({ id: z.string(), handle: z.string(), rankIndex: z.int() })
export type PartyMember = z.infer<typeof member>

const party = z.object({
  id: z.string(),
  name: z.string(),
  inviteCode: z.string(),
  ownerId: z.string(),
  /** Oldest first. Members who are suspended, or behind a block, are left out of both lists. */
  memberIds: z.array(z.string()),
  members: z.array(member),
  placesTaken: z.int(),
})
export type Party = z.infer<typeof party>

const emoji = z.enum(REACTIONS)
const item = z.object({
  name: z.string(),
  type: z.enum(ITEM_TYPES),
  rarity: z.enum(RARITIES),
  platformKey: z.string().nullable(),
})

const happening = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('joined-party'), payload: nothing }),
  z.object({
    kind: z.literal('checked-in'),
    payload: z.object({ merchantName: z.string(), streakDays: z.int() }),
  }),
  z.object({ kind: z.literal('ranked-up'), payload: z.object({ rankIndex: z.int() }) }),
  z.object({ kind: z.literal('drew'), payload: z.object({ item }) }),
  z.object({ kind: z.literal('card-redeemed'), payload: z.object({ item }) }),
  z.object({ kind: z.literal('quest-claimed'), payload: z.object({ title: z.string() }) }),
  z.object({ kind: z.literal('achievement-claimed'), payload: nothing }),
  z.object({ kind: z.literal('gifted'), payload: z.object({ item }) }),
])
export type FeedHappening = z.infer<typeof happening>

export const feedEvent = z
  .object({
    id: z.string(),
    partyId: z.string(),
    userId: z.string(),
    handle: z.string(),
    /** Who received a gift. */
    toHandle: z.string().nullable(),
    reactions: z.array(z.object({ userId: z.string(), emoji })),
    at: instant,
  })
  .and(happening)
export type FeedEvent = z.infer<typeof feedEvent>

/** Null takes the member's reaction back. */
export const reactionInput = z.object({ eventId: id, emoji: emoji.nullable() })
export type ReactionInput = z.infer<typeof reactionInput>

export const partyRoutes = {
  'POST /parties': {
    summary: 'Start a party. A player is in at most one.',
    access: 'user',
    input: z.object({ name }),
    output: party,
  },
  'POST /parties/join': {
    summary: 'Join a party by its invite code, in any case and with any spacing.',
    access: 'user',
    input: z.object({ inviteCode: text(100, 1).overwrite(cleanCode) }),
    output: party,
  },
  'GET /party': {
    summary: "The caller's party, if they are in one.",
    access: 'user',
    input: nothing,
    output: z.object({ party: party.nullable() }),
  },
  'POST /party/leave': {
    summary: "Leave the party. An owner's place goes to the member of longest standing.",
    access: 'user',
    input: nothing,
    output: nothing,
  },
  'POST /party/hand-over': {
    summary: "Make another member the party's owner.",
    access: 'user',
    input: z.object({ userId: id }),
    output: party,
  },
  'GET /party/feed': {
    summary: "What the members of the caller's party did, newest first.",
    access: 'user',
    input: z.object(paging),
    output: listOf(feedEvent),
  },
  'POST /party/reactions': {
    summary: 'React to a feed event, as the socket event `reaction` does.',
    access: 'user',
    input: reactionInput,
    output: nothing,
  },
  'GET /items/:id/recipients': {
    summary: "One of the caller's items, and the fellow members to whom it could be gifted.",
    access: 'user',
    input: byId,
    output: z.object({
      item: receivedItem,
      inParty: z.boolean(),
      recipients: z.array(member.extend({ alreadyHeld: z.boolean() })),
    }),
  },
  'POST /items/:id/gift': {
    summary: 'Give an unlisted item to a fellow party member.',
    access: 'user',
    input: byId.extend({ toUserId: id }),
    output: z.object({
      id: z.string(),
      fromId: z.string(),
      toId: z.string(),
      itemInstanceId: z.string(),
      at: instant,
    }),
  },
} satisfies RouteTable
