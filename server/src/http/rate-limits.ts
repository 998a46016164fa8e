import type { RefusalCode } from '@stamp/core/refusals/index'
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible'
import type { Database } from '../db/database'
import { Refusal, refuse } from '../refusal'

export interface RateLimit {
  tries: number
  perSeconds: number
  /** The stand-in applies no limit by address. */
  by: 'address' | 'caller'
  /** Count only these refusals, so that honest use never meets the limit. */
  onlyFailures?: readonly RefusalCode[]
  /** Routes that name the same bucket share their tries. */
  bucket?: string
}

export type Limiter = <Result>(who: string, attempt: () => Promise<Result>) => Promise<Result>

function refuseUntilReset(usage: RateLimiterRes): never {
  refuse('too-many-requests', { seconds: Math.max(1, Math.ceil(usage.msBeforeNext / 1000)) })
}

/** Counts in the database, so every server shares one limit. */
export function createLimiter(db: Database, routeKey: string, limit: RateLimit): Limiter {
  const counter = new RateLimiterPostgres({
    storeClient: { query: (statement: Parameters<Database['raw']>[0]) => db.raw(statement) },
    storeType: 'client',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.bucket ?? routeKey,
    points: limit.tries,
    duration: limit.perSeconds,
  })
  const { onlyFailures } = limit

  return async (who, attempt) => {
    if (!onlyFailures) {
      const usage = await counter.penalty(who)
      return usage.consumedPoints > limit.tries ? refuseUntilReset(usage) : attempt()
    }
    const usage = await counter.get(who)
    if (usage && usage.consumedPoints >= limit.tries) refuseUntilReset(usage)
    try {
      return await attempt()
    } catch (error) {
      if (error instanceof Refusal && onlyFailures.includes(error.code)) await counter.penalty(who)
      throw error
    }
  }
}
