import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { expect, onTestFinished, test, vi } from 'vitest'
import { freePort, startCluster } from '../../../scripts/postgres'
import type { Person } from '../../src/stand-in/client'
import { newPostgresUrl } from '../support/databases'
import { runCli, scratchFolder, startProcess } from '../support/processes'
import { LISBON } from '../support/world'

const KILLS = Number(process.env.CRASH_KILLS ?? 3)
const TIMEOUT_MS = 300_000 + KILLS * 30_000
const CUSTOMERS = 6
const STAMPS_PER_GRANT = 3
const STAMPS_PER_CARD = 4

/** Customers who are stamped and redeem cards without pause, and who retry as the app does: with the same key. */
async function startQueue(server: Awaited<ReturnType<typeof startProcess>>) {
  const owner = await server.signIn('owner@example.com')
  const { id } = await owner.call('POST /merchants', { name: 'Harbour Roasters' })
  const branch = await owner.call('POST /merchants/:id/branches', {
    id,
    name: 'Quay',
    address: '1',
    city: 'Lisbon',
    ...LISBON,
  })
  const mint = (type: string) =>
    owner.call('POST /merchants/:id/templates', { id, type, name: type, rarity: 'common' })
  const [stamp, reward] = [await mint('stamp'), await mint('coupon')]
  const card = await owner.call('POST /merchants/:id/stamp-cards', {
    id,
    stampsRequired: STAMPS_PER_CARD,
    rewardTemplateId: reward.id,
  })
  const tally = { answered: 0, interrupted: 0 }
  let stopping = false

  async function persist(person: Person, route: string, input?: object) {
    const idempotencyKey = randomUUID()
    for (let attempt = 0; ; attempt++) {
      const reply = await person.send(route, input, { idempotencyKey }).catch(() => undefined)
      if (reply && reply.status !== 503) {
        expect(reply, route).toMatchObject({ status: 200 })
        tally.answered++
        return reply.body
      }
      if (attempt === 0) tally.interrupted++
      await sleep(50)
    }
  }

  async function visit(customer: Person) {
    const held = { stamp: 0, coupon: 0 }
    while (!stopping) {
      const { code: profileCode } = await persist(customer, 'POST /me/profile-code')
      const grant = { branchId: branch.id, profileCode, templateId: stamp.id, quantity: STAMPS_PER_GRANT }
      await persist(owner, 'POST /till/grants', grant)
      held.stamp += STAMPS_PER_GRANT
      if (held.stamp < STAMPS_PER_CARD) continue
      await persist(customer, 'POST /stamp-cards/:id/redeem', { id: card.id })
      held.stamp -= STAMPS_PER_CARD
      held.coupon += 1
    }
    return held
  }

  const customers: Person[] = []
  while (customers.length < CUSTOMERS) customers.push(await server.signIn(`c${customers.length}@example.com`))
  const visits = Promise.all(customers.map(visit))

  return {
    tally,
    async busyAgain(answers: number) {
      const goal = tally.answered + answers
      await Promise.race([
        visits,
        vi.waitUntil(() => tally.answered >= goal, { timeout: 100_000, interval: 3 }),
      ])
    },
    async expectNothingLostOrDoubled() {
      stopping = true
      for (const [index, expected] of (await visits).entries()) {
        const held = { stamp: 0, coupon: 0 }
        let cursor: string | undefined
        do {
          const page = await customers[index].call('GET /inventory', { cursor })
          for (const { type, count } of page.items) held[type] += count
          cursor = page.next
        } while (cursor)
        expect(held).toEqual(expected)
      }
    },
  }
}

test.each([
  ['the embedded database', async () => ({ DATA_DIR: scratchFolder() })],
  ['PostgreSQL', async () => ({ DATABASE_URL: await newPostgresUrl() })],
])(
  `${KILLS} kills in the middle of writes lose nothing on %s`,
  async (_, database) => {
    const env = { ...(await database()), PORT: String(await freePort()), LOG_LEVEL: 'silent' }
    let server = await startProcess(env)
    const queue = await startQueue(server)
    for (let kill = 0; kill < KILLS; kill++) {
      await queue.busyAgain(20 + (kill % 7))
      await server.stop('SIGKILL')
      server = await startProcess(env)
    }
    await queue.expectNothingLostOrDoubled()
    expect(queue.tally.interrupted).toBeGreaterThanOrEqual(KILLS)
    await server.stop()
    expect(await runCli(['audit'], env)).toMatchObject({ status: 0, stdout: 'The audit found no faults.\n' })
  },
  TIMEOUT_MS,
)

test('the server outlives a restart and a crash of PostgreSQL under load, and still stops cleanly', async () => {
  const cluster = await startCluster({ fsync: false })
  onTestFinished(() => cluster.stop())
  const env = { DATABASE_URL: cluster.url, LOG_LEVEL: 'silent' }
  const server = await startProcess(env)
  const queue = await startQueue(server)
  for (const mode of ['fast', 'immediate'] as const) {
    await queue.busyAgain(30)
    await cluster.restart(mode)
  }
  await queue.busyAgain(30)
  await queue.expectNothingLostOrDoubled()
  expect(queue.tally.interrupted).toBeGreaterThan(0)
  expect(await server.stop()).toBe(0)
  expect((await runCli(['audit'], env)).status).toBe(0)
})
