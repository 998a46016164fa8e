import { routes } from '@stamp/core/contract/index'
import { REFUSALS } from '@stamp/core/refusals/index'
import { LIMITS } from '@stamp/core/rules/limits'
import { io } from 'socket.io-client'
import { expect, onTestFinished, test, vi } from 'vitest'
import { arrange, SERVER_ROUTES } from '../../bench/routes/scenarios'
import { sql } from '../src/db/sql'
import { sweep } from '../src/housekeeping'
import { useStage } from './support/stage'

const { world, stage, fingerprint } = useStage()

const cursorOf = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url')
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000'
const ODD_VALUES = [
  ...[undefined, null, true, -1, 0.5, 2 ** 31, 1e308, [], [null], { toString: 1 }],
  ...['', 'a\0b', '\ud800', "'; DROP TABLE users; --%\\", 'x'.repeat(2001), UNKNOWN_ID, '0000-02-30'],
]
const ODD_CURSORS = [
  '%',
  ...[null, 1e30, -1, 'a\0', [], ['0000-01-01', UNKNOWN_ID], ['a\0', UNKNOWN_ID]].map(cursorOf),
]

function expectRefusal({ status, body }, what: string) {
  expect(status, what).toBeLessThan(500)
  expect(REFUSALS[body.code]?.[0], what).toBe(status)
  expect(body.message, what).not.toMatch(/{{|undefined(?<!received undefined)/)
}

async function sendRaw(method: string, path: string, body: string, headers = {}) {
  const authorization = `Bearer ${stage.player.token}`
  const response = await fetch(world.url + path, { method, body, headers: { authorization, ...headers } })
  return { status: response.status, body: await response.json() }
}

test.each(SERVER_ROUTES)(
  '%s meets odd values with success or a reason, and a refusal changes nothing',
  async (key) => {
    const isRead = key.startsWith('GET')
    let [caller, input, options] = await arrange(stage, key)
    for (const [field, schema] of Object.entries(routes[key].input.shape)) {
      const values = field === 'cursor' ? ODD_CURSORS : ODD_VALUES
      // A query or a path carries only text.
      const isText = isRead || key.includes(`:${field}`)
      const sendable = isText
        ? values
            .filter((value) => typeof value !== 'object')
            .map(String)
            .filter((value) => value && value.isWellFormed())
        : values
      const [wellFormed, malformed] = [true, false].map((fits) =>
        sendable.filter((value) => schema.safeParse(value).success === fits),
      )
      let before = isRead || (await fingerprint())

      // The schema stops these, so two of them show that it is applied. What it lets through gets every value.
      for (const value of [...malformed.slice(0, 1), ...malformed.slice(-1), ...wellFormed]) {
        const what = `${field} = ${JSON.stringify(value)?.slice(0, 40)}`
        const reply = await caller.send(key, { ...input, [field]: value }, options)
        if (reply.status >= 400 || malformed.includes(value)) {
          expectRefusal(reply, what)
          if (!isRead) expect(await fingerprint(), what).toEqual(before)
        } else if (!isRead) {
          ;[caller, input, options] = await arrange(stage, key)
          before = await fingerprint()
        }
      }
    }
  },
)

test.each([
  ['broken JSON', '{"name":', {}, 'malformed-request'],
  ['a list', '[]', {}, 'malformed-request'],
  ['a bare word', 'null', {}, 'malformed-request'],
  ['deep nesting', `{"name":${'['.repeat(40_000)}${']'.repeat(40_000)}}`, {}, 'invalid-input'],
  ['a body past the limit', JSON.stringify({ name: 'x'.repeat(LIMITS.jsonBytes) }), {}, 'too-large'],
  [
    'an unknown character set',
    '{}',
    { 'content-type': 'application/json; charset=koi9' },
    'malformed-request',
  ],
  ['false compression', '{}', { 'content-encoding': 'gzip' }, 'malformed-request'],
  ['a key with spaces', '{"name":"Crew"}', { 'idempotency-key': 'two words' }, 'invalid-input'],
])('%s is refused by name', async (_, body, headers, code) => {
  expect((await sendRaw('POST', '/parties', body, headers)).body.code).toBe(code)
})

test('a broken path and an unknown method are refused', async () => {
  expect((await sendRaw('POST', '/items/%E0%A4%A/use', '{}')).body.code).toBe('malformed-request')
  expect((await sendRaw('PUT', '/me', '{}')).body.code).toBe('not-found')
})

test('a socket meets odd tokens and events with a reason, and changes nothing', async () => {
  const connect = (token: unknown) => {
    const socket = io(world.url, { auth: { token }, transports: ['websocket'], reconnection: false })
    onTestFinished(() => void socket.close())
    return socket
  }
  const before = await fingerprint()
  for (const token of ODD_VALUES) {
    const error = await new Promise((resolve) => connect(token).on('connect_error', resolve))
    expect(error).toMatchObject({ data: { code: 'signed-out' } })
  }
  const socket = connect(stage.friend.token)
  for (const value of ODD_VALUES) {
    socket.emit('unknown', value).emit('reaction', value, value)
    const refusal = await socket.emitWithAck('reaction', { eventId: value, emoji: '🎉' })
    expect(REFUSALS[refusal.code][0]).toBeLessThan(500)
  }
  socket.emit('reaction', 'x'.repeat(LIMITS.jsonBytes + 1))
  await vi.waitUntil(() => !socket.connected, { timeout: 60_000 })
  expect(await fingerprint()).toEqual(before)
})

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await fetch(`${world.url}/openapi.json`)).json()
  for (const key of SERVER_ROUTES) {
    const [method, path] = key.split(' ')
    expect(paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBe(routes[key].summary)
  }
  expect(paths['/check-ins'].post.requestBody.content['application/json'].schema.required).toEqual([
    'branchId',
    'lat',
    'lng',
  ])
})

test('expired codes, sessions and idempotency records are cleared away', async () => {
  await stage.player.call('POST /me/profile-code', {}, { idempotencyKey: 'old' })
  await world.setClock('2028-01-01')
  await sweep(world.server.services)
  const left = sql`SELECT FROM sign_ins UNION ALL SELECT FROM sessions UNION ALL SELECT FROM idempotency_keys
    UNION ALL SELECT FROM profile_codes UNION ALL SELECT FROM pairing_codes`
  expect(await world.db.rows(left)).toEqual([])
})
