import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { routes } from '@stamp/core/contract/index'
import { SMTPServer } from 'smtp-server'
import { expect, onTestFinished, test } from 'vitest'
import { features } from '../src/features/index'
import { createLog } from '../src/log'
import { realPorts } from '../src/real-server'
import { serve } from '../src/serve'
import { readSettings, serverSettings } from '../src/settings'
import { Api } from '../src/stand-in/client'
import { newDatabase } from './support/databases'
import { runCli, scratchFolder, startProcess } from './support/processes'
import { LISBON } from './support/world'

async function startWith(env: Record<string, string>) {
  const settings = readSettings(serverSettings, { PORT: '0', HOST: '127.0.0.1', ...env })
  const log = createLog('silent')
  const ports = { ...(await realPorts(settings, log)), ...(!env.SMTP_URL && { mail: async () => undefined }) }
  const server = await serve({
    mode: 'real',
    settings,
    log,
    ports,
    features,
    routes,
    db: await newDatabase(),
  })
  onTestFinished(() => server.close())
  return new Api(server.url)
}

test('a restart keeps everything, a second copy is refused, and the log holds no secrets', async () => {
  const env = { DATA_DIR: scratchFolder() }
  const first = await startProcess(env)
  expect(first.url).toContain('127.0.0.1')
  const owner = await first.signIn('owner@example.com')
  const { id } = await owner.call('POST /merchants', { name: 'Harbour Roasters' })
  const branch = await owner.call('POST /merchants/:id/branches', {
    id,
    name: 'Quay',
    address: '1',
    city: 'Lisbon',
    ...LISBON,
  })
  await owner.call('GET /branches/nearby', LISBON)
  await owner.call('POST /check-ins', { branchId: branch.id, ...LISBON })

  const second = await runCli([], env)
  expect(second).toMatchObject({ status: 1, stderr: expect.stringContaining('in use by another copy') })
  expect(await first.stop()).toBe(0)

  const log = first.printed.stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
  expect(log).toContainEqual(expect.objectContaining({ route: 'POST /check-ins', status: 200 }))
  const code = /: (\d{6}) /.exec(first.printed.stderr)[1]
  for (const secret of [owner.token, 'owner@example.com', String(LISBON.lat)]) {
    expect(first.printed.stdout).not.toContain(secret)
  }
  // Six digits can be part of a timestamp by chance.
  expect(first.printed.stdout).not.toMatch(new RegExp(`\\b${code}\\b`))

  const again = await startProcess(env)
  expect(await new Api(again.url, owner.token).call('GET /me')).toMatchObject({ xp: 10, merchantId: id })
})

test('a code goes out over SMTP and signs in', async () => {
  const inbox: { to: string[]; message: string }[] = []
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, { envelope }, done) =>
      void text(stream).then((message) => {
        inbox.push({ to: envelope.rcptTo.map(({ address }) => address), message })
        done()
      }),
  })
  await once(smtp.listen(0, '127.0.0.1'), 'listening')
  const api = await startWith({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'cafe@example.com',
  })

  await api.call('POST /auth/code', { email: ' Ada@Example.com' })
  expect(inbox).toEqual([
    { to: ['ada@example.com'], message: expect.stringContaining('From: cafe@example.com') },
  ])
  const code = /code is (\d{6})/.exec(inbox[0].message)[1]
  expect((await api.call('POST /auth/verify', { email: 'ada@example.com', code })).user.email).toBe(
    'ada@example.com',
  )

  await new Promise((resolve) => smtp.close(resolve))
  expect((await api.send('POST /auth/code', { email: 'bob@example.com' })).body.code).toBe('mail-failed')
})

test("the stand-in's code and routes do not work", async () => {
  const api = await startWith({})
  const guess = () => api.send('POST /auth/verify', { email: 'ada@example.com', code: '123456' })
  expect((await guess()).status).toBe(401)
  await api.call('POST /auth/code', { email: 'ada@example.com' })
  expect((await guess()).status).toBe(401)
  expect((await api.send('POST /stand-in/clock', { now: '2030-01-01T00:00:00Z' })).status).toBe(404)
})

test.each([
  ['ignores a forwarded address when no proxy is declared', {}, 429],
  ['follows the forwarded address behind a declared proxy', { TRUST_PROXY: '1' }, 200],
])('the limit by address %s', async (_, env, statusFromElsewhere) => {
  const api = await startWith(env)
  let asked = 0
  const askFrom = (addresses: string) =>
    api.send(
      'POST /auth/code',
      { email: `n${++asked}@example.com` },
      { headers: { 'X-Forwarded-For': addresses } },
    )
  while (asked < 60) expect((await askFrom('192.0.2.1')).status).toBe(200)
  expect((await askFrom('192.0.2.77, 192.0.2.1')).body).toMatchObject({ code: 'too-many-requests' })
  expect((await askFrom('192.0.2.2')).status).toBe(statusFromElsewhere)
})

test.each([
  [{ PORT: 'eighty' }, 'PORT: must be a number from 0 to 65535'],
  [
    { DATABASE_URL: 'mysql://root:hunter2@db/stamps' },
    'DATABASE_URL: must be an address such as postgres://',
  ],
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL: must be an address such as smtps://'],
  [{ TRUST_PROXY: 'yes' }, 'TRUST_PROXY: must be the number of proxies'],
])('the settings %j are refused by name', (env, message) => {
  expect(() => readSettings(serverSettings, env)).toThrow(message)
  expect(() => readSettings(serverSettings, env)).not.toThrow('hunter2')
})
