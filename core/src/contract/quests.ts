import { z } from 'zod'
import { LIMITS } from '../rules/limits'
import { QUEST, QUEST_OBSTACLES, STEP_KINDS } from '../rules/quests'
import {
  byId,
  id,
  instant,
  latitude,
  listOf,
  localDate,
  longitude,
  name,
  nothing,
  paging,
  queryNumber,
} from './fields'
import { shopSummary } from './merchants'
import { dateOrInstant } from './minting'
import type { RouteTable } from './route'
import { itemSummary, paidReward } from './shapes'

const step = z.object({
  kind: z.enum(STEP_KINDS),
  targetId: z.string().nullable(),
  targetName: z.string().nullable(),
  count: z.int(),
})
export type StepView = z.infer<typeof step>

const questTerms = z.object({
  id: z.string(),
  merchantId: z.string(),
  shop: shopSummary,
  title: z.string(),
  steps: z.array(step),
  rewardTemplateId: z.string(),
  reward: itemSummary,
  rewardsLeft: z.int().nullable().describe('Null when the reward is unlimited.'),
  xp: z.int(),
  endsAt: instant.nullable(),
  lastDay: localDate.nullable().describe('The day of `endsAt` at the shop.'),
  ended: z.boolean(),
  obstacle: z.enum(QUEST_OBSTACLES).nullable().describe('Why no one can accept it just now.'),
})
export type QuestTerms = z.infer<typeof questTerms>

const quest = questTerms.extend({
  state: z.enum(['available', 'active', 'completed', 'claimed']),
  stepCounts: z.array(z.int()),
  payableXp: z
    .int()
    .describe('What a claim would pay now, after the weekly limit and the owner’s exclusion.'),
  rewardHeld: z.boolean().describe('The reward is a badge or a pass that the player already holds.'),
  heldUntil: instant.nullable().describe('Until when a limited reward is set aside for the player.'),
})
export type Quest = z.infer<typeof quest>

const ownQuest = questTerms.extend({ acceptedCount: z.int(), claimedCount: z.int() })
export type OwnQuest = z.infer<typeof ownQuest>

const within = ({ min, max }: { min: number; max: number }): z.ZodInt => z.int().min(min).max(max)

const newStep = z.object({
  kind: z.enum(STEP_KINDS),
  targetId: id
    .nullable()
    .default(null)
    .describe('A branch, an item or a coupon. Without it, any of the shop’s branches, stamps or coupons.'),
  count: within(QUEST.stepCount),
})

export const questsRoutes = {
  'GET /quests/active': {
    summary: 'Accepted quests that are not yet claimed, and the slots that they use.',
    access: 'user',
    input: nothing,
    output: listOf(quest).extend({ slots: z.int(), slotsUsed: z.int() }),
  },
  'GET /quests/available': {
    summary:
      'Quests to accept, newest first, from shops visited lately or near the position or the last check-in.',
    access: 'user',
    input: z.object({
      lat: queryNumber(latitude).optional(),
      lng: queryNumber(longitude).optional(),
      ...paging,
    }),
    output: listOf(quest),
  },
  'GET /quests/:id': {
    summary: 'One quest, with the player’s progress.',
    access: 'user',
    input: byId,
    output: quest,
  },
  'POST /quests/:id/accept': {
    summary: 'Take a quest into a free slot. A limited reward is set aside.',
    access: 'user',
    input: byId,
    output: quest,
  },
  'POST /quests/:id/abandon': {
    summary: 'Give up a quest and its progress. It can be accepted again.',
    access: 'user',
    input: byId,
    output: nothing,
  },
  'POST /quests/:id/claim': {
    summary: 'Claim a finished quest, once. It pays no item if the reward is already held or has gone.',
    access: 'user',
    input: byId,
    output: paidReward,
  },
  'GET /merchants/:id/quests': {
    summary: 'The shop’s quests that the player is on or can accept.',
    access: 'user',
    input: byId,
    output: listOf(quest),
  },
  'GET /merchants/:id/quests/all': {
    summary: 'Every quest that the shop has run, newest first.',
    access: 'owner',
    input: byId.extend(paging),
    output: listOf(ownQuest),
  },
  'POST /merchants/:id/quests': {
    summary: 'Start a quest. Without `endsAt` it runs until it is ended or its reward expires.',
    access: 'owner',
    input: z.object({
      id,
      title: name,
      steps: z.array(newStep).min(1).max(LIMITS.questSteps),
      rewardTemplateId: id,
      xp: within(QUEST.xp),
      endsAt: dateOrInstant.nullish(),
    }),
    output: ownQuest,
  },
  'POST /merchants/:id/quests/:questId/end': {
    summary: 'End a quest now. Players who have finished it can still claim.',
    access: 'owner',
    input: z.object({ id, questId: id }),
    output: ownQuest,
  },
} satisfies RouteTable
