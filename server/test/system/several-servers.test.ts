import { randomUUID } from 'node:crypto'
import sharp from 'sharp'
import { io } from 'socket.io-client'
import { expect, onTestFinished, test, vi } from 'vitest'
import { Api, type Person } from '../../src/stand-in/client'
import { newPostgresUrl } from '../support/databases'
import { runCli, startProcess } from '../support/processes'
import { LISBON } from '../support/world'

const PATIENT = { timeout: 60_000 }

test('three servers on one PostgreSQL act as one, also when one is killed', async () => {
  const env = { DATABASE_URL: await newPostgresUrl(), LOG_LEVEL: 'silent' }
  // They start together on an empty database, so they race to migrate it.
  const servers = await Promise.all([startProcess(env), startProcess(env), startProcess(env)])
  const on = (index: number, person: Person) => new Api(servers[index].url, person.token)

  const [owner, player] = [
    await servers[0].signIn('owner@example.com'),
    await servers[1].signIn('player@example.com'),
  ]
  const { id } = await owner.call('POST /merchants', { name: 'Harbour Roasters' })
  const branch = await owner.call('POST /merchants/:id/branches', {
    id,
    name: 'Quay',
    address: '1',
    city: 'Lisbon',
    ...LISBON,
  })
  const stamp = await owner.call('POST /merchants/:id/templates', {
    id,
    type: 'stamp',
    name: 'Stamp',
    rarity: 'common',
  })
  const { code: profileCode } = await player.call('POST /me/profile-code')
  const grant = { branchId: branch.id, profileCode, templateId: stamp.id, quantity: 1 }

  const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer()
  const { url } = await owner.call('POST /pictures', {}, { picture })
  expect((await fetch(servers[2].url + url)).headers.get('content-type')).toMatch(/^image\//)

  const heard: string[] = []
  const socket = io(servers[2].url, { auth: { token: player.token }, transports: ['websocket'] })
  onTestFinished(() => void socket.close())
  socket.onAny((event) => heard.push(event))
  await vi.waitUntil(() => socket.connected, PATIENT)
  await owner.call('POST /till/grants', grant)
  await vi.waitUntil(() => heard.includes('changed'), PATIENT)

  const keys = Array.from({ length: 40 }, () => randomUUID())
  const firstTries = keys.map((idempotencyKey) =>
    on(0, owner).send('POST /till/grants', grant, { idempotencyKey }),
  )
  await Promise.any(firstTries)
  await Promise.all([servers[0].stop('SIGKILL'), Promise.allSettled(firstTries)])
  await Promise.all(
    keys.map((idempotencyKey, index) =>
      on(1 + (index % 2), owner).call('POST /till/grants', grant, { idempotencyKey }),
    ),
  )
  expect((await player.call('GET /inventory')).items).toMatchObject([
    { type: 'stamp', count: 1 + keys.length },
  ])

  await player.call('POST /auth/sign-out')
  await vi.waitUntil(() => heard.includes('signed-out') && !socket.connected, PATIENT)

  const asks = Array.from({ length: 60 }, (_, index) =>
    servers[1 + (index % 2)].api.send('POST /auth/code', { email: `n${index}@example.com` }),
  )
  const refused = (await Promise.all(asks)).filter((reply) => reply.body.code === 'too-many-requests')
  expect(refused, 'the two sign-ins above used two of the 60 tries').toHaveLength(2)
  expect((await runCli(['audit'], env)).status).toBe(0)
})
