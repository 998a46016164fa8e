import { z } from 'zod'
import { DRAW_KINDS, OUT_REASONS } from '../rules/draws'
import { ITEM_STATES } from '../rules/items'
import { byId, id, instant, listOf, nothing, paging } from './fields'
import { guarantee } from './minting'
import type { RouteTable } from './route'
import { itemSummary, progressNote, receivedItem } from './shapes'

const prizeOdds = itemSummary.extend({
  /** From 0 to 1, for the caller's next draw. */
  chance: z.number(),
  unitsLeft: z.int().nullable(),
  out: z.enum(OUT_REASONS).nullable(),
  inCollection: z.boolean(),
})
export type PrizeOdds = z.infer<typeof prizeOdds>

const drawOdds = z.object({
  oddsVersion: z.string(),
  stampCost: z.int().nullable(),
  prizes: z.array(prizeOdds),
  /** `playsLeft` is null while nothing in stock meets it. */
  guarantee: guarantee.extend({ playsLeft: z.int().nullable() }).nullable(),
})
export type DrawOdds = z.infer<typeof drawOdds>

const drawOffer = z.object({
  kind: z.enum(DRAW_KINDS),
  item: itemSummary.extend({ description: z.string() }),
  /** The unit to draw with: the one asked for, or another like it once that one is spent. */
  itemId: z.string(),
  state: z.enum(ITEM_STATES),
  /** Units of this template that the caller can use now. */
  usable: z.int(),
  stamps: z.int(),
  /** The size of the shop's shortest running stamp card. */
  cardStamps: z.int().nullable(),
  paused: z.boolean(),
  odds: drawOdds,
})
export type DrawOffer = z.infer<typeof drawOffer>

const draw = z.object({
  id: z.string(),
  kind: z.enum(DRAW_KINDS),
  from: itemSummary,
  prize: receivedItem,
  /** The player held none of these before. */
  newToCollection: z.boolean(),
  stampsPaid: z.int(),
  /** The guarantee narrowed this draw. */
  guaranteed: z.boolean(),
  /** The odds that it was drawn with. */
  odds: z.array(z.object({ templateId: z.string(), weight: z.int() })),
  chance: z.number(),
  at: instant,
})
export type Draw = z.infer<typeof draw>

const drawRequest = byId.extend({ oddsVersion: z.string().max(64).optional() })
const drawAnswer = draw.extend({ progress: z.array(progressNote) })

export const drawsRoutes = {
  'GET /templates/:id/odds': {
    summary: "The odds of the caller's next draw from a box or a gacha, whether or not they hold it",
    access: 'user',
    input: byId,
    output: drawOdds,
  },
  'GET /items/:id/draw': {
    summary: 'A held box or gacha pass, with its odds, its cost and what the caller has to pay with',
    access: 'user',
    input: byId,
    output: drawOffer,
  },
  'POST /items/:id/open': {
    summary: 'Open a mystery box',
    access: 'user',
    input: drawRequest,
    output: drawAnswer,
  },
  'POST /items/:id/play': {
    summary: 'Play a gacha, paying in stamps',
    access: 'user',
    input: drawRequest,
    output: drawAnswer,
  },
  'GET /draws': {
    summary: "The caller's draws, newest first",
    access: 'user',
    input: z.object({ templateId: id.optional(), ...paging }),
    output: listOf(draw),
  },
  'GET /draws/unseen': {
    summary: 'The oldest prizes that the app has not shown yet',
    access: 'user',
    input: nothing,
    output: listOf(draw),
  },
  'POST /draws/:id/seen': {
    summary: 'Record that a prize was shown',
    access: 'user',
    input: byId,
    output: nothing,
  },
} satisfies RouteTable
