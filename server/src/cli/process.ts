import type { RunningServer } from '../serve'
import { SetupError } from '../setup-error'

/** Words for the person at the terminal go to stderr, so that stdout holds only the log or the result. */
export function say(message: string): void {
  process.stderr.write(`${message}\n`)
}

export function exitWith(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error)
  process.exit(1)
}

export function closeOnSignal(server: RunningServer): void {
  let closing: Promise<void> | undefined
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      closing ??= server.close().then(() => process.exit(0), exitWith)
    })
  }
}
