import { hash } from 'node:crypto'
import type { RouteKey } from '@stamp/core/contract/index'
import type { Route } from '@stamp/core/contract/route'
import { remembered } from '@stamp/core/rules/remembered'
import type { Request, RequestHandler, Response } from 'express'
import { z } from 'zod'
import { runCommand, type CommandOptions, type Work } from '../command/run'
import { hashOf } from '../ids'
import { originOf } from '../realtime/sockets'
import { refuse, type Refusal } from '../refusal'
import { sendJson, sendRefusal } from './answers'
import { readJson, readPicture } from './bodies'
import { admit, standAtTill, type DeviceCaller, type UserCaller } from './callers'
import { invalidInput, toRefusal } from './failures'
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

function keyOf(request: Request): string | undefined {
  const key = request.get('Idempotency-Key')
  if (key === undefined || KEY_PATTERN.test(key)) return key
  refuse('invalid-input', { field: 'Idempotency-Key', reason: 'use 1 to 128 visible ASCII characters' })
}

/** Applies one route's contract around its handler: who may call, what comes in and what goes out. */
export function dispatch(
  services: Services,
  routeKey: string,
  route: Route,
  handler: AnyHandler,
  rateLimit: RateLimit | undefined,
): RequestHandler {
  const { db, ports, log, authenticate } = services
  const limited = rateLimit && (rateLimit.by === 'caller' || services.mode === 'real')
  const limiter = limited ? createLimiter(db, routeKey, rateLimit) : undefined

  let compiled: Route | undefined

  async function answerText(request: Request, response: Response, now: Date): Promise<string> {
    // On first use, so that the server starts quickly.
    const schemas = (compiled ??= {
      ...route,
      input: z.compile(route.input),
      output: z.compile(route.output),
    })
    const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1]
    const identity = route.access === 'anyone' ? null : await authenticate(token)
    if (identity) admit(identity, route.access, request.params.id)
    const callerId = identity ? idOf(identity) : undefined
    // A command stores its answer before it is sent.
    const textOf = remembered((output: unknown) => JSON.stringify(schemas.output.parse(output)))

    const answer = async (): Promise<unknown> => {
      const input = await readInput(schemas, request, response)
      const picture = route.takesPicture && Buffer.isBuffer(request.body) ? request.body : NO_PICTURE
      const caller =
        identity && route.access === 'till'
          ? await standAtTill(db, identity, String(input.branchId))
          : identity
      const command = (work: Work<unknown>, options?: CommandOptions): Promise<unknown> => {
        const content = routeKey + JSON.stringify(input) + (route.takesPicture ? hash('sha256', picture) : '')
        const key = callerId && !route.secret ? keyOf(request) : undefined
        const idempotency =
          callerId && key ? { callerId, key, requestHash: hashOf(content), textOf } : undefined
        const origin = identity ? originOf(identity, request.get('Socket-Id')) : undefined
        return runCommand(services, work, { callerId, idempotency, origin, shares: options?.shares })
      }
      return handler({ input, caller, now, db, command, picture, services })
    }

    if (!limiter) return textOf(await answer())
    const who = (rateLimit?.by === 'caller' ? callerId : undefined) ?? (request.ip ?? '').slice(0, 64)
    return textOf(await limiter(who, answer))
  }

  return async (request, response) => {
    const [start, now] = [performance.now(), ports.clock()]
    let refusal: Refusal | undefined
    try {
      sendJson(response, 200, await answerText(request, response, now), now)
    } catch (error) {
      refusal = toRefusal(error, log)
      sendRefusal(response, refusal, now)
    }
    // The route's pattern and never the address, which can hold coordinates and codes.
    const ms = Math.round(performance.now() - start)
    log.info({ route: routeKey, status: response.statusCode, refusal: refusal?.code, ms })
  }
}
