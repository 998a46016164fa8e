import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']

/** The browser that the tests drive: CHROMIUM_PATH, or the first one on PATH. */
export function findChromium(): string | undefined {
  const dirs = (process.env.PATH ?? '').split(delimiter)
  const candidates = NAMES.flatMap((name) => dirs.map((dir) => join(dir, name)))
  return process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file))
}
