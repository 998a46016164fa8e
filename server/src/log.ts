import { destination, pino, stdTimeFunctions, type Logger } from 'pino'

/** Drivers attach queries and their values to errors, so only these three fields reach the log. */
function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { message: String(error) }
  return { message: error.message, code: Reflect.get(error, 'code'), stack: error.stack }
}

export function createLog(level: string): Logger {
  return pino(
    { level, base: undefined, timestamp: stdTimeFunctions.isoTime, serializers: { err: describeError } },
    // A write for each line would cost a busy server a twentieth of its time.
    destination({ sync: false, minLength: 8192, periodicFlush: 200 }),
  )
}
