import { hash } from 'node:crypto'
import type { RouteKey } from '@stamp/core/contract/index'
import type { Route } from '@stamp/core/contract/route'
import type { Request, RequestHandler, Response } from 'express'
import type { IdempotencyKey } from '../command/idempotency'
import { runCommand, type Work } from '../command/run'
import { originOf } from '../realtime/sockets'
import { refuse } from '../refusal'
import { readJson, readPicture } from './bodies'
import { admit, authenticate, standAtTill, type DeviceCaller, type UserCaller } from './callers'
import { invalidInput } from './failures'
import type { Call, Services } from './feature'
import { createLimiter, type RateLimit } from './rate-limits'

/** A handler with its route's types erased; the contract's schemas check both ends at run time. */
export type AnyHandler = (call: Record<keyof Call<RouteKey>, unknown>) => Promise<unknown>

const NO_PICTURE = Buffer.alloc(0)
const KEY_PATTERN = /^[\x21-\x7e]{1,128}$/

async function readInput(
  route: Route,
  request: Request,
  response: Response,
): Promise<Record<string, unknown>> {
  const hasJson = request.method !== 'GET' && !route.takesPicture
  if (hasJson) await readJson(request, response)
  if (route.takesPicture) await readPicture(request, response)
  const fields = (hasJson ? request.body : request.query) as object | undefined
  if (Array.isArray(fields)) refuse('malformed-request')
  const parsed = route.input.safeParse({ ...fields, ...request.params })
  if (parsed.success) return parsed.data
  const inPath = parsed.error.issues.some((issue) => String(issue.path[0]) in request.params)
  if (inPath) refuse('not-found')
  throw invalidInput(parsed.error)
}

function idOf(caller: UserCaller | DeviceCaller): string {
  return caller.kind === 'user' ? caller.userId : caller.deviceId
}

function idempotencyKey(request: Request, callerId: string, content: string): IdempotencyKey | undefined {
  const key = request.get('Idempotency-Key')
  if (key === undefined) return undefined
  if (!KEY_PATTERN.test(key)) {
    refuse('invalid-input', { field: 'Idempotency-Key', reason: 'use 1 to 128 visible ASCII characters' })
  }
  return { callerId, key, requestHash: hash('sha256', content, 'base64url') }
}

/** Applies one route's contract around its handler: who may call, what comes in and what goes out. */
export function dispatch(
  services: Services,
  routeKey: string,
  route: Route,
  handler: AnyHandler,
  rateLimit: RateLimit | undefined,
): RequestHandler {
  const { db, ports } = services
  const limited = rateLimit && (rateLimit.by === 'caller' || services.mode === 'real')
  const limiter = limited ? createLimiter(db, routeKey, rateLimit) : undefined

  return async (request, response) => {
    response.locals.route = routeKey
    const now = ports.clock()
    // The app sets its own clock by this header.
    response.setHeader('Date', now.toUTCString()).setHeader('Cache-Control', 'no-store')
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1]
    const identity = route.access === 'anyone' ? null : await authenticate(db, token, now)
    if (identity) admit(identity, route.access, request.params.id)
    const callerId = identity ? idOf(identity) : undefined

    const answer = async (): Promise<unknown> => {
      const input = await readInput(route, request, response)
      const picture = route.takesPicture && Buffer.isBuffer(request.body) ? request.body : NO_PICTURE
      const caller =
        identity && route.access === 'till'
          ? await standAtTill(db, identity, String(input.branchId))
          : identity
      const command = (work: Work<unknown>): Promise<unknown> => {
        const content = routeKey + JSON.stringify(input) + (route.takesPicture ? hash('sha256', picture) : '')
        const idempotency = callerId && !route.secret ? idempotencyKey(request, callerId, content) : undefined
        const origin = identity ? originOf(identity, request.get('Socket-Id')) : undefined
        return runCommand(services, work, { callerId, idempotency, origin })
      }
      return handler({ input, caller, now, db, command, picture, services })
    }

    const who = (rateLimit?.by === 'caller' ? callerId : undefined) ?? (request.ip ?? '').slice(0, 64)
    const output = await (limiter ? limiter(who, answer) : answer())
    response.json(route.output.parse(output))
  }
}
