import { DAY_MS, MINUTE_MS } from '@stamp/core/rules/dates'
import { describe, expect, test } from 'vitest'
import { sql } from '../src/db/sql'
import { sweep } from '../src/housekeeping'
import { Api } from '../src/stand-in/client'
import { outcomes, useWorld } from './support/world'

const sent: string[] = []
let drawn = 48_212
const world = useWorld({
  ports: {
    signInCodes: { draw: () => `0${++drawn}`, standing: '123456' },
    mail: async ({ to, subject }) => {
      if (to.startsWith('bounce')) throw new Error('The mail server said no')
      sent.push(subject.slice(0, 6))
    },
  },
})

async function askCode(email: string) {
  await world.api.call('POST /auth/code', { email })
  return sent.at(-1)
}
const verify = (email: string, code: string) => world.api.send('POST /auth/verify', { email, code })

describe('sign-in', () => {
  test('a new account starts empty, whatever the case and spaces of its address and code', async () => {
    const code = await askCode('  New@Example.COM ')
    const { body } = await verify('new@example.com', `${code.slice(0, 3)} ${code.slice(3)}`)
    expect(body.user).toMatchObject({
      email: 'new@example.com',
      xp: 0,
      rankIndex: 0,
      gold: 0,
      onboarded: false,
    })
    expect(await new Api(world.url, body.token).call('GET /me')).toEqual(body.user)
  })

  test('a code works once, and neither it nor the token is stored as it is', async () => {
    const code = await askCode('once@example.com')
    expect(JSON.stringify(await world.db.rows(sql`SELECT * FROM sign_ins`))).not.toContain(code)
    const replies = await Promise.all([verify('once@example.com', code), verify('once@example.com', code)])
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 401])
    const { token } = replies.find((reply) => reply.status === 200).body
    expect(JSON.stringify(await world.db.rows(sql`SELECT * FROM sessions`))).not.toContain(token)
  })

  test('a code expires after 10 minutes', async () => {
    const code = await askCode('slow@example.com')
    await world.advance(10 * MINUTE_MS)
    expect(await verify('slow@example.com', code)).toMatchObject({
      status: 401,
      body: { code: 'code-expired' },
    })
  })

  test('a resend waits 60 s, voids the old code and keeps the failure count', async () => {
    const old = await askCode('again@example.com')
    await verify('again@example.com', '000000')
    await world.advance(59_000)
    expect(await world.api.send('POST /auth/code', { email: 'again@example.com' })).toMatchObject({
      status: 429,
      body: { code: 'resend-too-soon', seconds: 1, retryAt: '2027-03-10T12:01:00.000Z' },
    })
    await world.advance(1000)
    const fresh = await askCode('again@example.com')
    expect((await verify('again@example.com', old)).body).toMatchObject({
      message: 'Code incorrect.',
      triesLeft: 3,
    })
    expect((await verify('again@example.com', fresh)).status).toBe(200)
  })

  test('five wrong codes, even at once, lock sign-in for 15 minutes and leave sessions open', async () => {
    const person = await world.player()
    const code = await askCode(person.email)
    const guesses = Array.from({ length: 8 }, () => verify(person.email, '000000'))
    expect(await outcomes(guesses)).toEqual([
      ...Array(4).fill('code-incorrect'),
      ...Array(4).fill('sign-in-locked'),
    ])
    expect(await verify(person.email, code)).toMatchObject({
      status: 429,
      body: { lockedUntil: '2027-03-10T12:15:00.000Z' },
    })
    expect((await person.send('GET /me')).status).toBe(200)
    await world.advance(15 * MINUTE_MS)
    expect((await verify(person.email, await askCode(person.email))).status).toBe(200)
  })

  test('a failed mail is reported and can be tried again at once', async () => {
    const ask = async () =>
      (await world.api.send('POST /auth/code', { email: 'bounce@example.com' })).body.code
    expect([await ask(), await ask()]).toEqual(['mail-failed', 'mail-failed'])
  })

  test.each(['', 'plain', 'a@b', 'a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com'])(
    'the address %j is refused',
    async (email) => {
      expect((await world.api.send('POST /auth/code', { email })).body.code).toBe('email-invalid')
    },
  )
})

describe('sessions', () => {
  test('last 90 days from their last use, and are then swept away', async () => {
    const person = await world.player()
    for (const days of [89, 89]) {
      await world.advance(days * DAY_MS)
      expect((await person.send('GET /me')).status).toBe(200)
    }
    await world.advance(90 * DAY_MS)
    expect((await person.send('GET /me')).body.code).toBe('signed-out')
    await sweep(world.server.services)
    expect(await world.db.rows(sql`SELECT FROM sessions UNION ALL SELECT FROM sign_ins`)).toEqual([])
  })

  test('signing out ends only that session', async () => {
    const person = await world.player()
    const other = new Api(world.url, (await verify(person.email, '123456')).body.token)
    await person.call('POST /auth/sign-out')
    expect([(await person.send('GET /me')).status, (await other.send('GET /me')).status]).toEqual([401, 200])
  })
})

describe('handles', () => {
  test.each([
    [' @Zoë_9 ', 'Zoë_9'],
    ['नमस्ते', 'नमस्ते'],
    ['山田太郎', '山田太郎'],
  ])('%j is kept as %j', async (typed, handle) => {
    expect(await (await world.player()).call('PATCH /me', { handle: typed })).toMatchObject({ handle })
  })

  test.each([
    ['ab', 'handle-length'],
    ['a'.repeat(21), 'handle-length'],
    ['two words', 'handle-characters'],
    ['<b>x</b>', 'handle-characters'],
  ])('%j is refused as %s', async (handle, code) => {
    expect((await (await world.player()).send('PATCH /me', { handle })).body.code).toBe(code)
  })

  test('are unique without case', async () => {
    await world.player({ handle: 'Straße' })
    expect((await (await world.player()).send('PATCH /me', { handle: 'STRASSE' })).body.code).toBe(
      'handle-taken',
    )
  })
})

describe('an Idempotency-Key', () => {
  test('repeats the first answer and does nothing, for its own caller and body only', async () => {
    const [person, other] = [await world.player(), await world.player()]
    const once = { idempotencyKey: 'k1' }
    const first = await person.call('PATCH /me', { theme: 'light' }, once)
    await person.call('PATCH /me', { theme: 'dark' })
    expect(await person.call('PATCH /me', { theme: 'light' }, once)).toEqual(first)
    expect((await person.call('GET /me')).theme).toBe('dark')
    expect((await person.send('PATCH /me', { language: 'es' }, once)).body.code).toBe('key-reused')
    expect(await other.call('PATCH /me', { theme: 'light' }, once)).toMatchObject({
      id: other.id,
      theme: 'light',
    })
  })
})

test('balances and items move through the ledger, and the audit notices when they do not', async () => {
  const person = await world.player({ xp: 300, gold: 7 })
  const [item] = await world.give(person, 'double-xp', 3)
  expect(await person.call('GET /me')).toMatchObject({ rankIndex: 2, dailyCheckIns: 2, gold: 7 })
  await world.db.rows(sql`UPDATE users SET gold = 8 WHERE id = ${person.id}`)
  await expect(world.expectCleanAudit()).rejects.toThrow()
  await world.db.rows(sql`UPDATE users SET gold = 7 WHERE id = ${person.id}`)
  await world.db.rows(sql`UPDATE items SET state = 'used' WHERE id = ${item}`)
  await expect(world.expectCleanAudit()).rejects.toThrow()
  await world.db.rows(sql`UPDATE items SET state = 'owned' WHERE id = ${item}`)
})

test('a lock that was sat out does not come back when the clock steps back', async () => {
  const email = 'patient@example.com'
  for (let tries = 0; tries < 5; tries += 1) await verify(email, '000000')
  await world.advance(15 * MINUTE_MS)
  expect((await verify(email, await askCode(email))).status).toBe(200)
  await world.advance(-DAY_MS)
  expect((await world.api.send('POST /auth/code', { email })).status).toBe(200)
})
