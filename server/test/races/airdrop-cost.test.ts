import { expect, test, vi } from 'vitest'
import { sql } from '../../src/db/sql'
import { drop } from '../support/shops'
import { useWorld } from '../support/world'

const world = useWorld()

/** PostgreSQL's own count of the table scans made and the rows read or written on this connection. */
const WORK_DONE = sql`SELECT
  sum(seq_scan + coalesce(idx_scan, 0))::int AS scans,
  sum(seq_tup_read + coalesce(idx_tup_fetch, 0))::int AS rows_read,
  sum(n_tup_ins + n_tup_upd + n_tup_del)::int AS rows_written
  FROM pg_stat_xact_user_tables`

interface Work {
  scans: number
  rowsRead: number
  rowsWritten: number
}

async function growTo(users: number) {
  await world.db.rows(sql`
    INSERT INTO users (id, handle, theme, language, created_at, time_zone, streak, power_ups)
    SELECT gen_random_uuid(), 'crowd', 'dark', 'en', ${world.now}, 'UTC', '{}', '{}'
    FROM generate_series((SELECT count(*) + 1 FROM users), ${users})`)
  await world.db.rows(sql`ANALYZE users`)
}

async function workOf(request: () => Promise<{ status: number }>) {
  const { db } = world
  const transaction = db.transaction.bind(db)
  const total: Work = { scans: 0, rowsRead: 0, rowsWritten: 0 }
  const spy = vi.spyOn(db, 'transaction').mockImplementation((work) =>
    transaction(async (tx) => {
      const before = await tx.row<Work>(WORK_DONE)
      const result = await work(tx)
      const after = await tx.row<Work>(WORK_DONE)
      for (const key of ['scans', 'rowsRead', 'rowsWritten'] as const) {
        total[key] += (after?.[key] ?? NaN) - (before?.[key] ?? NaN)
      }
      return result
    }),
  )
  expect((await request()).status).toBe(200)
  spy.mockRestore()
  return total
}

test('sending an airdrop costs the same with 1,000 users as with 100,000', async () => {
  const [first, second] = [await world.shop(), await world.shop()]
  const coupons = [await first.mint('coupon'), await second.mint('coupon')] as const
  await growTo(1000)
  const withFew = await workOf(() => drop(first, coupons[0], 10_000))
  await growTo(100_000)
  const withMany = await workOf(() => drop(second, coupons[1], 10_000))

  expect([withFew.rowsWritten, withMany.rowsWritten]).toEqual([2, 2])
  // The second send also passes the first one's two rows, and the planner may choose differently.
  for (const { scans, rowsRead } of [withFew, withMany]) {
    expect(scans).toBeGreaterThan(0)
    expect(scans + rowsRead).toBeLessThan(100)
  }
})
