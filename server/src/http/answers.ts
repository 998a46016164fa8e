import type { OutgoingHttpHeaders, ServerResponse } from 'node:http'
import { remembered } from '@stamp/core/rules/remembered'
import type { Refusal } from '../refusal'

/** Any origin is safe: a request carries a bearer token or nothing, never a cookie. */
export const EXPOSED_HEADERS = 'Date,Retry-After'

/** Written out, because helmet, cors and `response.json` together took a tenth of a check-in's time. */
const HEADERS: OutgoingHttpHeaders = {
  'Content-Type': 'application/json; charset=utf-8',
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
  'Strict-Transport-Security': 'max-age=31536000; includeSubDomains',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': EXPOSED_HEADERS,
}

const httpDate = remembered((second: number) => new Date(second * 1000).toUTCString())

/** The app sets its own clock by the Date header. */
export function sendJson(response: ServerResponse, status: number, text: string, now: Date): void {
  response
    .writeHead(status, {
      ...HEADERS,
      Date: httpDate(Math.floor(now.getTime() / 1000)),
      'Content-Length': Buffer.byteLength(text),
    })
    .end(text)
}

export function sendRefusal(response: ServerResponse, { status, body, details }: Refusal, now: Date): void {
  if (status === 429 && typeof details.seconds === 'number')
    response.setHeader('Retry-After', details.seconds)
  sendJson(response, status, JSON.stringify(body), now)
}
