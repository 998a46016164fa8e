import { afterEach, expect, onTestFinished, test, vi } from 'vitest'
import { simulate } from '../../../bench/simulation/run'
import { openPostgres } from '../../src/db/postgres'
import { upgraded } from '../../src/open-database'
import { readSettings, webSettings } from '../../src/settings'
import { startStandIn } from '../../src/stand-in/start'
import { newPostgresUrl } from '../support/databases'

const sabotage = vi.hoisted(() => ({ fee: false, lock: false }))
afterEach(() => Object.assign(sabotage, { fee: false, lock: false }))

vi.mock('@stamp/core/rules/market', async (original) => {
  const market = await original()
  // Rounding up is the smallest way to get it wrong, and the ledger still adds up.
  const roundingUp = (price: number) => ({ fee: Math.ceil(price / 20), net: price - Math.ceil(price / 20) })
  return { ...market, splitPrice: (price: number) => (sabotage.fee ? roundingUp : market.splitPrice)(price) }
})

vi.mock('../../src/db/sql', async (original) => {
  const module = await original()
  return {
    ...module,
    compile(query) {
      const statement = module.compile(query)
      if (sabotage.lock)
        statement.text = statement.text.replace(/(FROM users WHERE .*) FOR NO KEY UPDATE/, '$1')
      return statement
    },
  }
})

async function run(actions: number) {
  const db = await upgraded(openPostgres(await newPostgresUrl(), () => undefined))
  const settings = readSettings(webSettings, { PORT: '0', LOG_LEVEL: sabotage.lock ? 'silent' : 'error' })
  const server = await startStandIn({ db, settings })
  onTestFinished(() => server.close())
  return simulate(server, { seed: 1, players: 20, shops: 2, actions, daysBetweenChecks: 2 })
}

test('three weeks of repeated, lost and simultaneous requests leave the audit and the model in agreement', async () => {
  const outcome = await run(3000)
  expect(outcome.faults).toEqual([])
  expect(outcome.succeeded.size, 'kinds of action that succeeded').toBeGreaterThanOrEqual(19)
})

test('it catches a fee that is rounded the wrong way', async () => {
  sabotage.fee = true
  expect((await run(3000)).faults).toContainEqual(expect.stringMatching(/of (gold|silver), but should have/))
})

test("it catches the removal of the player's lock", async () => {
  sabotage.lock = true
  expect((await run(3000)).faults).toContainEqual(expect.stringMatching(/but should have|differs from/))
})
