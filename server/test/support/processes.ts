import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { inject, onTestFinished, vi } from 'vitest'
import { Api, Person } from '../../src/stand-in/client'

const PATIENT = { timeout: 100_000, interval: 20 }

type Env = Record<string, string>

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'stamp-test-'))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

function launch(args: string[], env: Env) {
  const child = spawn(process.execPath, [inject('command'), ...args], { env: { PORT: '0', ...env } })
  const printed = { stdout: '', stderr: '' }
  child.stdout.on('data', (text) => (printed.stdout += text))
  child.stderr.on('data', (text) => (printed.stderr += text))
  const exited = once(child, 'close').then(([status]) => status as number | null)
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited)
  onTestFinished(async () => void (await stop('SIGKILL')))
  return { child, printed, exited, stop }
}

/** Runs the `loyalty-stamp` command to its end. */
export async function runCli(args: string[], env: Env) {
  const { printed, exited } = launch(args, env)
  return { status: await exited, ...printed }
}

/** Starts the real server as its own process. */
export async function startProcess(env: Env) {
  const { child, printed, stop } = launch([], env)
  await vi.waitUntil(() => printed.stderr.includes('running at') || child.exitCode !== null, PATIENT)
  const url = /running at (\S+)/.exec(printed.stderr)?.[1]
  if (!url) throw new Error(`The server did not start: ${printed.stderr}`)
  const api = new Api(url)

  /** Signs in with the code that the server prints when it has no mail server. */
  async function signIn(email: string) {
    const before = printed.stderr.length
    await api.call('POST /auth/code', { email })
    const code = await vi.waitUntil(
      () => new RegExp(`${email}: (\\d{6})`).exec(printed.stderr.slice(before))?.[1],
      PATIENT,
    )
    const { token, user } = await api.call('POST /auth/verify', { email, code })
    return new Person(url, token, user)
  }
  return { url, api, printed, stop, signIn }
}
