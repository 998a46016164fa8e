import type { OutputOf, ReadKey, WriteKey } from '@stamp/core/contract/index'
import { MINUTE_MS } from '@stamp/core/rules/dates'
import { getRandomBytes } from 'expo-crypto'
import { useCallback, useState } from 'react'
import { isUnanswered, type FailureCode, type Outcome } from './outcome'
import type { InputArgs } from './reads'
import { request, type Call } from './request'
import { routeWentStale, wentStale } from './status'
import { currentStatus, store } from './store'
import { toast } from './toasts'

/** After this long, the same input is a new wish rather than a retry. */
const RETRY_WINDOW_MS = 10 * MINUTE_MS
/** The few writes that are known to change little. Any other makes every read stale. */
const CHANGES_ONLY: Partial<Record<WriteKey, ReadKey[]>> = {
  // A POST only so that the code stays out of addresses and logs.
  'POST /till/lookup': [],
  'POST /inventory/seen': ['GET /inventory'],
  'POST /me/profile-codes': ['GET /me/profile-codes'],
}

interface ActionOptions {
  /** No toast for any failure, or for these, because the caller shows them. */
  quiet?: boolean | readonly FailureCode[]
  /** The body of a route that takes a picture. */
  picture?: Uint8Array<ArrayBuffer>
  /** What makes two tries the same, when the input holds something that drifts, such as a position. */
  sameAs?: string
}

interface Attempt {
  call: Call
  startedAt: number
  inFlight?: Promise<Outcome<unknown>>
}

/** The writes that are in flight or got no verdict. A retry sends the very same call, key included. */
const attempts = new Map<string, Attempt>()

// Browsers offer `randomUUID` only over HTTPS, but random bytes everywhere.
function newKey(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('')
}

function send(route: WriteKey, input: object, { picture, sameAs }: ActionOptions): Promise<Outcome<unknown>> {
  for (const [name, { startedAt }] of attempts) {
    if (Date.now() - startedAt > RETRY_WINDOW_MS) attempts.delete(name)
  }
  const name = JSON.stringify([currentStatus().session?.token, route, sameAs ?? input, picture?.length])
  const attempt = attempts.get(name) ?? {
    call: { route, input, picture, idempotencyKey: newKey() },
    startedAt: Date.now(),
  }
  attempts.set(name, attempt)
  return (attempt.inFlight ??= request(store, attempt.call).then((outcome) => {
    attempt.inFlight = undefined
    if (outcome.ok || !isUnanswered(outcome)) attempts.delete(name)
    // A refusal often means that the screen was out of date, and a timeout may hide a success.
    if (outcome.ok || outcome.code !== 'offline') {
      for (const action of CHANGES_ONLY[route]?.map((read) => routeWentStale(read)) ?? [wentStale()])
        store.dispatch(action)
    }
    return outcome
  }))
}

/** Sends a write, once however often it is tapped, and toasts its failure. */
export async function act<Key extends WriteKey>(
  route: Key,
  ...[input, options = {}]: InputArgs<Key, never, ActionOptions>
): Promise<Outcome<OutputOf<Key>>> {
  const outcome = await send(route, input ?? {}, options)
  // The sign-in screen says why a session ended.
  if (!outcome.ok && outcome.code !== 'signed-out') {
    const { quiet = false } = options
    const isQuiet = typeof quiet === 'boolean' ? quiet : quiet.includes(outcome.code)
    if (!isQuiet) toast(outcome.message, 'error')
  }
  return outcome as Outcome<OutputOf<Key>>
}

interface Action<Key extends WriteKey> {
  run: (...args: InputArgs<Key, never, ActionOptions>) => Promise<Outcome<OutputOf<Key>>>
  busy: boolean
}

/** `act` for a screen that shows more than one button's spinner while it runs. */
export function useAction<Key extends WriteKey>(route: Key): Action<Key> {
  const [running, setRunning] = useState(0)
  const run = useCallback<Action<Key>['run']>(
    async (...args) => {
      setRunning((count) => count + 1)
      const outcome = await act(route, ...args)
      setRunning((count) => count - 1)
      return outcome
    },
    [route],
  )
  return { run, busy: running > 0 }
}
