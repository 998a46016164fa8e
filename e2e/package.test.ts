import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest'
import { freePort } from '../scripts/postgres'
import { ROOT } from '../scripts/project'
import { WEB_DIR } from '../server/src/paths'

const run = promisify(execFile)
const home = mkdtempSync(join(tmpdir(), 'stamp-package-'))
const installed = join(home, 'node_modules', 'location-loyalty-stamp')
const command = join(home, 'node_modules', '.bin', 'loyalty-stamp')

beforeAll(async () => {
  await run('npm', ['pack', '--pack-destination', home], { cwd: ROOT })
  const [tarball] = readdirSync(home)
  writeFileSync(join(home, 'package.json'), '{}')
  await run('npm', ['install', '--prefix', home, '--prefer-offline', '--no-audit', `./${tarball}`], {
    cwd: home,
  })
}, 600_000)

afterAll(() => rmSync(home, { recursive: true }))

test('the installed command serves the API and the web app, and stops cleanly', async () => {
  const port = await freePort()
  const server = spawn(command, {
    cwd: home,
    env: { PATH: process.env.PATH, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  onTestFinished(() => void server.kill('SIGKILL'))
  const origin = `http://127.0.0.1:${port}`
  await vi.waitFor(async () => expect((await fetch(`${origin}/health`)).ok).toBe(true), {
    timeout: 100_000,
    interval: 250,
  })

  const post = (path: string, body: object) =>
    fetch(origin + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: 'ada@example.com', ...body }),
    })
  expect((await post('/auth/code', {})).ok).toBe(true)
  expect((await post('/auth/verify', { code: '123456' })).status).toBe(401)

  const page = await (await fetch(origin, { headers: { accept: 'text/html' } })).text()
  const script = await fetch(new URL(/<script src="([^"]+)"/.exec(page)![1]!, origin))
  expect(script.headers.get('content-type')).toContain('javascript')
  await script.body?.cancel()

  server.kill('SIGTERM')
  expect(await once(server, 'exit')).toEqual([0, null])
})

test('the package holds the whole web export, fonts included', () => {
  const list = (dir: string) => readdirSync(dir, { recursive: true }).sort()
  expect(list(join(installed, 'app', 'dist'))).toEqual(list(WEB_DIR))
})

test('the stand-in is not in the bundle', () => {
  const sources = readFileSync(command, 'utf8').match(/(?<=#region )server\/src\/\S+/g)
  expect(sources).toContain('server/src/cli/main.ts')
  expect(sources?.filter((path) => path.includes('/stand-in/'))).toEqual([])
})
