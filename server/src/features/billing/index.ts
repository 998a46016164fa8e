import { once } from 'node:events'
import { LIMITS } from '@stamp/core/rules/limits'
import express from 'express'
import type { z } from 'zod'
import { sql } from '../../db/sql'
import { readPlan } from '../../economy/quota'
import type { Feature, Services } from '../../http/feature'
import { storeTransaction, type ReceiptVerifier } from '../../ports/receipts'
import { refuse } from '../../refusal'
import { claimTransaction, hearFromStore } from './transactions'

/** Shorter than the app's own wait, so that the app hears why. */
const STORE_TIMEOUT_MS = 10_000

/** The verifier is the operator's code: its answer is checked, and its failure is never taken for a bad receipt. */
async function askVerifier<Answer>(
  { ports, log }: Services,
  shape: z.ZodType<Answer>,
  ask: (verifier: ReceiptVerifier, signal: AbortSignal) => Promise<unknown>,
): Promise<Answer | null> {
  const verifier = ports.receipts ?? refuse('purchases-not-set-up')
  const signal = AbortSignal.timeout(STORE_TIMEOUT_MS)
  try {
    const answer = await Promise.race([ask(verifier, signal), once(signal, 'abort')])
    signal.throwIfAborted()
    return shape.nullable().parse(answer)
  } catch (err) {
    log.error({ err }, 'the receipt verifier failed')
    return refuse('store-unreachable')
  }
}

export const billing: Feature = {
  handlers: {
    'GET /purchases/status': ({ services }) => Promise.resolve({ setUp: services.ports.receipts !== null }),
    'POST /purchases/verify': async ({ command, caller, input, services }) => {
      const transaction = await askVerifier(services, storeTransaction, (verifier, signal) =>
        verifier.verify(input.receipt, signal),
      )
      if (transaction?.productId !== input.productId) refuse('receipt-invalid')
      return command((tx) => claimTransaction(tx, caller.userId, transaction))
    },
    'GET /merchants/:id/subscription': ({ db, caller, now }) => readPlan(db, caller.merchantId, now),
  },
  rateLimits: {
    'POST /purchases/verify': { by: 'caller', tries: 30, perSeconds: 600, onlyFailures: ['receipt-invalid'] },
  },
  mount(router, services) {
    // The bytes go to the verifier untouched, since a store's signature covers them.
    const readBytes = express.raw({ limit: LIMITS.jsonBytes, type: () => true })
    router.post('/purchases/notices', readBytes, async (request, response) => {
      const body = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0)
      const transactions = await askVerifier(services, storeTransaction.array(), (verifier, signal) =>
        verifier.readNotice({ headers: request.headers, body }, signal),
      )
      for (const transaction of transactions ?? refuse('not-allowed'))
        await hearFromStore(services, transaction)
      response.json({})
    })
  },
  audit: {
    "A player's bought gold differs from their granted purchases": sql`
      SELECT u.id FROM users u JOIN (
        SELECT user_id, amount FROM ledger WHERE asset = 'gold' AND reason IN ('purchase', 'refund')
        UNION ALL
        SELECT user_id, -amount FROM purchases WHERE state = 'granted' AND merchant_id IS NULL) gold
        ON gold.user_id = u.id
      WHERE u.status <> 'deleted' GROUP BY u.id HAVING sum(gold.amount) <> 0`,
    "A merchant's pack quota differs from its granted packs": sql`
      SELECT m.id FROM merchants m LEFT JOIN purchases p ON p.merchant_id = m.id AND p.state = 'granted'
      GROUP BY m.id HAVING m.pack_quota <> coalesce(sum(p.amount), 0)`,
  },
}
