import type { z } from 'zod'
import { accountRoutes } from './account'
import type { standInRoutes } from './stand-in'
import { systemRoutes } from './system'

/** Every route of the real server, by `METHOD /path`. */
export const routes = {
  ...systemRoutes,
  ...accountRoutes,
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
