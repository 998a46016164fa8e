import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest'
import { runCommand } from '../src/command/run'
import { sharing } from '../src/db/shared-transactions'
import { sql } from '../src/db/sql'
import { useWorld } from './support/world'

const world = useWorld()
beforeAll(() => world.db.rows(sql`CREATE TABLE notes (id serial, text text UNIQUE)`))
beforeEach(() => world.db.rows(sql`DELETE FROM notes`))
afterAll(() => world.db.rows(sql`DROP TABLE notes`))

const note = (text: string) => sql`INSERT INTO notes (text) VALUES (${text})`
const notes = async () =>
  (await world.db.rows(sql`SELECT text FROM notes ORDER BY id`)).map((row) => row.text)
const transactionOf = (rowId: string) =>
  world.db.sharedTransaction(rowId, async (tx) => (await tx.row(sql`SELECT txid_current() AS id`)).id)

test('work of one moment shares a transaction, unless it is on the same row', async () => {
  const [a, b, c, againA] = await Promise.all(['a', 'b', 'c', 'a'].map(transactionOf))
  expect(b).toBe(c)
  expect([a, againA]).toContain(b)
  expect(a).not.toBe(againA)
})

test('work starts in the order of its rows, and bulk rows share a statement, at a read or at the commit', async () => {
  const joined = (rows) =>
    sql`INSERT INTO notes (text) SELECT string_agg(row ->> 'text', '+') FROM jsonb_array_elements(${rows}) row`
  const [early, late] = [{ statement: joined }, { statement: joined, waitsForCommit: true }]
  await Promise.all(
    ['c', 'a', 'b'].map((rowId) =>
      world.db.sharedTransaction(rowId, async (tx) => {
        tx.writeRow(late, { text: `late ${rowId}` })
        tx.writeRow(early, { text: `early ${rowId}` })
        await Promise.resolve()
        await tx.rows(note(rowId))
      }),
    ),
  )
  expect(await notes()).toEqual(['early a+early b+early c', 'a', 'b', 'c', 'late a+late b+late c'])
})

test.each([
  ['throws', () => Promise.reject(new Error('No'))],
  ['breaks a constraint', async (tx) => tx.write(note('b'))],
])('when one %s, nothing of it is kept, and the others commit once', async (_, fail) => {
  const results = await Promise.allSettled(
    ['a', 'b', 'c'].map((rowId) =>
      world.db.sharedTransaction(rowId, async (tx) => {
        await tx.rows(note(rowId))
        if (rowId === 'b') await fail(tx)
        return rowId
      }),
    ),
  )
  expect(results.map((result) => result.value ?? result.status)).toEqual(['a', 'rejected', 'c'])
  expect((await notes()).sort()).toEqual(['a', 'c'])
})

test('nothing runs again after a lost connection, since its commit may have happened', async () => {
  const transaction = vi.fn(() => Promise.reject(new Error('Connection terminated unexpectedly')))
  const share = sharing(transaction)
  const results = await Promise.allSettled(['a', 'b'].map((rowId) => share(rowId, async () => rowId)))
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected'])
  expect(transaction).toHaveBeenCalledTimes(1)
})

test('a command that shares may lock its caller and nothing else', async () => {
  const [caller, other] = [await world.player(), await world.player()]
  const shared = (work) => runCommand(world.server.services, work, { callerId: caller.id, shares: true })
  expect(await shared(async (tx) => (await tx.lockPlayer(caller.id)).id)).toBe(caller.id)
  await expect(shared((tx) => tx.lockPlayer(other.id))).rejects.toThrow('may lock only its caller')
  await expect(shared((tx) => tx.rows(sql`SELECT FROM merchants FOR UPDATE`))).rejects.toThrow(
    'may lock only',
  )
})
