import type { RefusalCode } from '@stamp/core/refusals/index'
import type { Logger } from 'pino'
import type { Database, Transaction } from '../db/database'
import { brokenConstraint, isDeadlock } from '../db/errors'
import type { Ports } from '../ports/index'
import type { Origin, Realtime } from '../realtime/rooms'
import { Refusal } from '../refusal'
import { Command, type Listeners, type Scope } from './command'
import { firstAnswer, rememberAnswer, type IdempotencyKey } from './idempotency'

const ATTEMPTS = 4

export interface CommandHooks extends Listeners {
  /** What a broken unique constraint means: a refusal, or a random value to draw again. */
  constraints?: Record<string, RefusalCode | 'retry'>
}

export interface CommandServices {
  db: Database
  ports: Ports
  realtime: Realtime
  log: Logger
  features: readonly CommandHooks[]
}

/** Throwing a refusal undoes the writes. Returning one keeps them, which is how failures are counted. */
export type Work<Result> = (tx: Command) => Promise<Result | Refusal>

export interface CommandOptions extends Scope {
  idempotency?: IdempotencyKey
  origin?: Origin
}

async function commitOnce<Result>(
  { db, ports, features, realtime, log }: CommandServices,
  work: Work<Result>,
  { callerId, idempotency, origin, shares }: CommandOptions,
): Promise<Result> {
  const perform = async (transaction: Transaction): Promise<{ tx: Command; result: Result | Refusal }> => {
    const tx = new Command(transaction, ports, features, { callerId, shares })
    const result = await work(tx)
    await tx.finish()
    if (idempotency && !(result instanceof Refusal)) tx.write(rememberAnswer(idempotency, result, tx.now))
    return { tx, result }
  }
  const { tx, result } = await (shares && callerId
    ? db.sharedTransaction(callerId, perform)
    : db.transaction(perform))
  for (const effect of tx.effects) {
    Promise.resolve()
      .then(() => effect(realtime, origin))
      .catch((err: unknown) => log.error({ err }, 'an effect failed after its commit'))
  }
  if (result instanceof Refusal) throw result
  return result
}

export async function runCommand<Result>(
  services: CommandServices,
  work: Work<Result>,
  options: CommandOptions = {},
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await commitOnce(services, work, options)
    } catch (error) {
      const constraint = brokenConstraint(error)
      // A repeat is either refused or stopped by the key's constraint, so a first try never pays for this read.
      if (options.idempotency && (error instanceof Refusal || constraint)) {
        const answer = await firstAnswer(services.db, options.idempotency)
        if (answer !== undefined) return answer as Result
      }
      const meaning = services.features.map((feature) => feature.constraints?.[constraint]).find(Boolean)
      if (meaning && meaning !== 'retry') throw new Refusal(meaning)
      if (attempt === ATTEMPTS || !(meaning || isDeadlock(error))) throw error
    }
  }
}
