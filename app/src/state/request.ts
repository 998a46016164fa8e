import type { UnknownAction } from '@reduxjs/toolkit'
import type { RouteKey } from '@stamp/core/contract/index'
import { REFUSALS, type RefusalBody } from '@stamp/core/refusals/index'
import { SERVER_ADDRESS } from '../device/server-address'
import { failure, type Failure, type Outcome } from './outcome'
import { clockRead, serverReached, sessionRefused, type Status } from './status'

const TIMEOUT_MS = 15_000
const UPLOAD_TIMEOUT_MS = 60_000
const SAME_ROUND_MS = 500

export interface Call<Key extends RouteKey = RouteKey> {
  route: Key
  input: object
  idempotencyKey?: string
  picture?: Uint8Array<ArrayBuffer>
}

interface StoreAccess {
  getState: () => unknown
  dispatch: (action: UnknownAction) => unknown
}

export function statusIn(store: StoreAccess): Status {
  return (store.getState() as { status: Status }).status
}

/** Makes a path that the server gave, such as a picture's, into a whole address. */
export function serverUrl(path: string): string {
  return path.startsWith('/') ? SERVER_ADDRESS.replace(/\/$/, '') + path : path
}

/** Splits one flat input into the path, the query and the body. */
function prepare(
  { route, input, idempotencyKey, picture }: Call,
  { session, socketId }: Status,
): [string, RequestInit] {
  const [method, pattern = ''] = route.split(' ')
  const fields = new Map(Object.entries(input).filter(([, value]) => value !== undefined))
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(fields.get(name))
    fields.delete(name)
    return encodeURIComponent(value)
  })
  const sendsJson = method !== 'GET' && !picture
  const query = sendsJson
    ? ''
    : new URLSearchParams([...fields].map(([name, value]) => [name, String(value)])).toString()
  const headers = {
    ...(session && { Authorization: `Bearer ${session.token}` }),
    ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    ...(method !== 'GET' && socketId && { 'Socket-Id': socketId }),
    ...(method !== 'GET' && { 'Content-Type': picture ? 'application/octet-stream' : 'application/json' }),
  }
  const body = sendsJson ? JSON.stringify(Object.fromEntries(fields)) : picture
  return [serverUrl(path) + (query && `?${query}`), { method, headers, body }]
}

function refusalIn(body: RefusalBody): Failure {
  const { code, message, ...details } = body
  // A newer server may refuse for a reason that this build has no text for.
  return code in REFUSALS ? failure(code, details) : { ...failure('not-allowed', details), message }
}

/** A proxy's or a captive portal's page is not the server answering, so it counts as offline. */
async function exchange(
  call: Call,
  status: Status,
): Promise<{ outcome: Outcome<unknown>; date?: string | null }> {
  const [url, init] = prepare(call, status)
  const abort = new AbortController()
  const timer = setTimeout(() => abort.abort(), call.picture ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS)
  try {
    const response = await fetch(url, { ...init, signal: abort.signal })
    const body: unknown = await response.json()
    const outcome = response.ok ? { ok: true as const, data: body } : refusalIn(body as RefusalBody)
    return { outcome, date: response.headers.get('Date') }
  } catch {
    return { outcome: failure(abort.signal.aborted ? 'timeout' : 'offline') }
  } finally {
    clearTimeout(timer)
  }
}

let wentOfflineAt = 0

/**
 * Coming back online reads everything again. Answers from the round that lost a request must not count as
 * that, or one route that keeps failing would have them all repeated without a pause.
 */
function noteReach(store: StoreAccess, reached: boolean, sentAt: number): void {
  if (!reached && statusIn(store).online) wentOfflineAt = Date.now()
  const isSameRound = sentAt < wentOfflineAt + SAME_ROUND_MS && wentOfflineAt <= Date.now()
  if (!reached || !isSameRound) store.dispatch(serverReached(reached))
}

/** The one place where the app talks to the server over HTTP. */
export async function request(store: StoreAccess, call: Call): Promise<Outcome<unknown>> {
  const token = statusIn(store).session?.token
  const sentAt = Date.now()
  const { outcome, date } = await exchange(call, statusIn(store))
  // A reply that outlives its session must not reach whoever is signed in now.
  if (statusIn(store).session?.token !== token) return failure('signed-out')

  const code = outcome.ok ? null : outcome.code
  if (code !== 'timeout') noteReach(store, code !== 'offline', sentAt)
  if (date) store.dispatch(clockRead(Date.parse(date) + 500 - Date.now()))
  if (token && (code === 'signed-out' || code === 'suspended')) store.dispatch(sessionRefused(code))
  return outcome
}
