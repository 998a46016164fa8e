import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'pino'
import type { z } from 'zod'
import type { CommandServices } from '../command/run'
import { isOutage } from '../db/errors'
import { Refusal } from '../refusal'
import { sendRefusal } from './answers'
import { tooLarge } from './bodies'

export function invalidInput(error: z.ZodError): Refusal {
  const [issue] = error.issues
  return new Refusal('invalid-input', {
    field: issue?.path.join('.') || 'the request',
    reason: issue?.message ?? '',
  })
}

/** Whatever went wrong, as something safe to send. Only the server's own faults are logged. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error
  // Express and its body parsers mark the client's mistakes with a status.
  const { status, limit } = Object(error) as { status?: unknown; limit?: number }
  if (status === 413) return tooLarge(limit ?? 0)
  if (status === 404) return new Refusal('not-found')
  if (typeof status === 'number' && status >= 400 && status < 500) return new Refusal('malformed-request')
  log.error({ err: error }, 'request failed')
  return new Refusal(isOutage(error) ? 'unavailable' : 'server-error')
}

export function answerFailures({ log, ports }: CommandServices): ErrorRequestHandler {
  return (error: unknown, _request, response, next) =>
    response.headersSent ? next(error) : sendRefusal(response, toRefusal(error, log), ports.clock())
}
