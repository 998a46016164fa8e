import { randomUUID } from 'node:crypto'
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest'
import { runCommand } from '../src/command/run'
import { bulkRead } from '../src/db/bulk'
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
    sql`INSERT INTO notes (text) SELECT string_agg(row ->> 'text', '+') FROM json_array_elements(${rows}) row`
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

test('questions of one moment share a statement, and each gets its own row or none', async () => {
  const [one, other] = [await world.player(), await world.player()]
  const handles = vi.fn(bulkRead(['user_id'], sql`SELECT handle FROM users WHERE id = question.user_id`))
  const found = await Promise.all(
    [other.id, randomUUID(), one.id, other.id].map((id, index) =>
      world.db.sharedTransaction(String(index), (tx) => tx.readRow(handles, { user_id: id })),
    ),
  )
  expect(found.map((row) => row?.handle)).toEqual([other.handle, undefined, one.handle, other.handle])
  expect(handles).toHaveBeenCalledTimes(1)
})

test('a read at the commit sees later writes, and undoes them if it fails', async () => {
  const readThenWrite = (query, text) =>
    world.db.transaction(async (tx) => {
      const rows = tx.rowsAtCommit(query)
      tx.write(note(text))
      return rows
    })
  expect(await readThenWrite(sql`SELECT text FROM notes`, 'kept')).toEqual([{ text: 'kept' }])
  await expect(readThenWrite(sql`SELECT 1 / 0`, 'lost')).rejects.toThrow('division by zero')
  expect(await notes()).toEqual(['kept'])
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
