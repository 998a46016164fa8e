import type { z } from 'zod'
import { accountRoutes } from './account'
import { achievementsRoutes } from './achievements'
import { airdropsRoutes } from './airdrops'
import { analyticsRoutes } from './analytics'
import { billingRoutes } from './billing'
import { checkInRoutes } from './check-in'
import { drawsRoutes } from './draws'
import { inboxRoutes } from './inbox'
import { inventoryRoutes } from './inventory'
import { marketRoutes } from './market'
import { merchantsRoutes } from './merchants'
import { mintingRoutes } from './minting'
import { partyRoutes } from './party'
import { profileRoutes } from './profile'
import { questsRoutes } from './quests'
import { safetyRoutes } from './safety'
import { tillRoutes } from './till'
import type { standInRoutes } from './stand-in'
import { systemRoutes } from './system'

/** Every route of the real server, by `METHOD /path`. Express tries them in order, so the busiest are first. */
export const routes = {
  ...systemRoutes,
  ...checkInRoutes,
  ...accountRoutes,
  ...tillRoutes,
  ...safetyRoutes,
  ...questsRoutes,
  ...profileRoutes,
  ...partyRoutes,
  ...mintingRoutes,
  ...merchantsRoutes,
  ...marketRoutes,
  ...inventoryRoutes,
  ...inboxRoutes,
  ...drawsRoutes,
  ...billingRoutes,
  ...analyticsRoutes,
  ...airdropsRoutes,
  ...achievementsRoutes,
}

export type Contract = typeof routes & typeof standInRoutes
export type RouteKey = keyof Contract
export type ReadKey = Extract<RouteKey, `GET ${string}`>
export type WriteKey = Exclude<RouteKey, ReadKey>

/** What a client sends. */
export type InputOf<Key extends RouteKey> = z.input<Contract[Key]['input']>
/** What a handler receives, after cleaning and defaults. */
export type ParsedInputOf<Key extends RouteKey> = z.output<Contract[Key]['input']>
export type OutputOf<Key extends RouteKey> = z.output<Contract[Key]['output']>
