import { expect, test } from 'vitest'
import { START, useWorld } from './support/world'

const world = useWorld()

test.each([
  ['a success', '/health', 200],
  ['a refusal', '/me', 401],
  ['an unknown address', '/nowhere', 404],
])('%s is JSON that no cache keeps, any origin may read, and tells the time', async (_, path, status) => {
  const reply = await fetch(world.url + path, { headers: { origin: 'https://app.example' } })
  expect(reply.status).toBe(status)
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-type': 'application/json; charset=utf-8',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Date,Retry-After',
    date: new Date(START).toUTCString(),
  })
  expect(reply.headers.has('x-powered-by')).toBe(false)
})

test('a page on another origin may send a write with its own headers', async () => {
  const wanted = 'authorization,idempotency-key,socket-id'
  const reply = await fetch(`${world.url}/check-ins`, {
    method: 'OPTIONS',
    headers: {
      origin: 'https://app.example',
      'access-control-request-method': 'POST',
      'access-control-request-headers': wanted,
    },
  })
  expect(reply.status).toBe(204)
  expect(reply.headers.get('access-control-allow-headers')).toBe(wanted)
})

test('a long answer to a read is compressed, and arrives whole', async () => {
  const { token } = await world.player()
  const reply = await fetch(`${world.url}/achievements?period=milestone`, {
    headers: { authorization: `Bearer ${token}`, 'accept-encoding': 'gzip' },
  })
  expect(reply.headers.get('content-encoding')).toBe('gzip')
  expect((await reply.json()).items.length).toBeGreaterThan(10)
})
