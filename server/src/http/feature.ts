import type { Contract, OutputOf, ParsedInputOf, RouteKey } from '@stamp/core/contract/index'
import type { ClientEvents, ServerEvents } from '@stamp/core/contract/realtime'
import type { Router } from 'express'
import type { Socket } from 'socket.io'
import type { CommandHooks, CommandOptions, CommandServices, Work } from '../command/run'
import type { Reader } from '../db/database'
import type { Sql } from '../db/sql'
import type { WebSettings } from '../settings'
import type { Authenticate, CallerByAccess, UserCaller } from './callers'
import type { RateLimit } from './rate-limits'

export interface Services extends CommandServices {
  features: readonly Feature[]
  authenticate: Authenticate
  settings: WebSettings
  mode: 'real' | 'stand-in' | 'demo'
}

export interface Call<Key extends RouteKey> {
  input: ParsedInputOf<Key>
  caller: CallerByAccess[Contract[Key]['access']]
  now: Date
  /** For reads outside a command. Inside one, read through its `tx`. */
  db: Reader
  /** Runs the route's write. Its result is the answer, which a repeated `Idempotency-Key` gets again. */
  command: (work: Work<OutputOf<Key>>, options?: Pick<CommandOptions, 'shares'>) => Promise<OutputOf<Key>>
  /** The body of a route that takes a picture. */
  picture: Buffer
  services: Services
}

export type Handler<Key extends RouteKey> = (call: Call<Key>) => Promise<OutputOf<Key>>
export type Handlers = { [Key in RouteKey]?: Handler<Key> }

export type AppSocket = Socket<ClientEvents, ServerEvents>

/** One area of the product, as the rest of the server sees it. */
export interface Feature extends CommandHooks {
  handlers: Handlers
  rateLimits?: { [Key in RouteKey]?: RateLimit }
  /** Routes that answer with something other than JSON. */
  mount?: (router: Router, services: Services) => void
  onSocket?: (socket: AppSocket, caller: UserCaller, services: Services) => void
  /** Clears away what has expired. No rule may depend on it having run. */
  sweep?: (services: Services, now: Date) => Promise<unknown>
  /** Each fault by name, with a query for the ids of the rows that have it. */
  audit?: Record<string, Sql>
}
