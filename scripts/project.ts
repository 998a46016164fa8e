import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('..', import.meta.url))
export const APP_DIR = join(ROOT, 'app')
export const CACHE_DIR = join(ROOT, '.cache')

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

export function toolPath(name: string): string {
  return join(ROOT, 'node_modules', '.bin', name)
}

/**
 * Runs an installed tool, and ends this process if it fails. Its output goes to stderr, which leaves stdout
 * to callers such as `npm pack --json`.
 */
export async function runTool(name: string, args: string[], cwd = ROOT): Promise<void> {
  const tool = spawn(toolPath(name), args, {
    cwd,
    env: { ...process.env, ...EXPO_ENV },
    stdio: ['ignore', 2, 2],
  })
  const stop = (signal: NodeJS.Signals): void => {
    tool.kill(signal)
    process.exit(1)
  }
  process.on('SIGINT', stop).on('SIGTERM', stop)
  await once(tool, 'exit')
  process.off('SIGINT', stop).off('SIGTERM', stop)
  if (tool.exitCode !== 0) process.exit(tool.exitCode ?? 1)
}

/** Runs an entry point in this very process, so that signals reach it and no child can be orphaned. */
export async function runEntry(path: string, args: string[]): Promise<void> {
  const entry = join(ROOT, path)
  process.argv = [process.execPath, entry, ...args]
  await import(entry)
}
