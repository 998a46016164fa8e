import { afterAll, beforeAll, expect, test } from 'vitest'
import type { Reader } from '../../src/db/database'
import { sql } from '../../src/db/sql'
import { readTemplates } from '../../src/economy/templates'
import { listOpenAirdrops } from '../../src/features/airdrops/claim'
import { readHistory } from '../../src/features/check-in/history'
import { readPool } from '../../src/features/draws/pool'
import type { Person } from '../../src/stand-in/client'
import { drop } from '../support/shops'
import { START, World, type Shop } from '../support/world'

const HISTORY = 600
const FEW_ROWS = 60
const ROWS_READ = sql`SELECT sum(seq_tup_read + coalesce(idx_tup_fetch, 0))::int AS rows FROM pg_stat_xact_user_tables`

// The history is written straight into the tables, so this world is not audited.
const world = new World()
let shop: Shop
let player: Person

beforeAll(async () => {
  await (await world.start()).setClock(START)
  shop = await world.shop()
  player = await world.player()
})
afterAll(() => world.server.close())

/** The most rows read under either plan that a prepared statement may end up with. */
function rowsReadBy(read: (db: Reader) => Promise<unknown>) {
  return world.db.transaction(async (tx) => {
    const soFar = async () => (await tx.row<{ rows: number }>(ROWS_READ))?.rows ?? NaN
    let most = 0
    for (const mode of ['force_custom_plan', 'force_generic_plan']) {
      await tx.rows(sql`SELECT set_config('plan_cache_mode', ${mode}, true)`)
      const before = await soFar()
      await read(tx)
      most = Math.max(most, (await soFar()) - before)
    }
    return most
  })
}

// First, while the tables are still small.
test('issuing an item reads few others, also by a plan that was made when there were none', async () => {
  const template = await shop.mint('stamp')
  await world.give(player, template)
  await world.db.rows(sql`VACUUM ANALYZE`)
  const issue = (state: string, count: number) => sql`
    INSERT INTO items (id, template_id, owner_id, type, state, source, acquired_at, changed_at)
    SELECT gen_random_uuid(), ${template}, ${shop.owner.id}, 'stamp', ${state}, 'till', now(), now()
    FROM generate_series(1, ${count}::int)`
  const rowsRead = await world.db.transaction(async (tx) => {
    await tx.rows(sql`SET LOCAL plan_cache_mode = force_generic_plan`)
    await tx.rows(issue('owned', 1))
    await tx.rows(issue('used', HISTORY))
    const before = await tx.row(ROWS_READ)
    await tx.rows(issue('owned', 1))
    return (await tx.row(ROWS_READ)).rows - before.rows
  })
  expect(rowsRead).toBeLessThan(FEW_ROWS)
})

test('holds that were given up cost nothing to those who read the stock', async () => {
  const templateId = await shop.mint('collectible', { supply: 5 })
  await world.db.rows(sql`INSERT INTO reservations
    SELECT gen_random_uuid(), ${templateId}, ${shop.merchantId}, 0, 0, '2028-01-01' FROM generate_series(1, ${HISTORY}::int)`)
  await world.db.rows(sql`ANALYZE`)
  expect(await rowsReadBy((db) => readTemplates(db, [templateId], world.now))).toBeLessThan(FEW_ROWS)
})

test('the open airdrops are found with one plan, which reads neither ended ones nor all that the player holds', async () => {
  await world.give(player, await shop.mint('coupon'), HISTORY)
  await world.db.rows(sql`
    WITH past AS (
      SELECT gen_random_uuid() AS id, ${shop.merchantId}::uuid AS merchant_id,
        ${world.now}::timestamptz - day * interval '1 day' AS at
      FROM generate_series(1, ${HISTORY}::int) day),
    minted AS (INSERT INTO templates (id, merchant_id, type, name, rarity, transferable, created_at)
      SELECT id, merchant_id, 'coupon', 'Past', 'common', true, at FROM past),
    held AS (INSERT INTO reservations SELECT id, id, merchant_id, 1, 1, at FROM past)
    INSERT INTO airdrops (id, merchant_id, template_id, quantity, audience, state, reservation_id, ends_at)
    SELECT id, merchant_id, id, 1, 'all', 'sent', id, at FROM past`)
  await drop(shop, await shop.mint('badge'), 5)
  await world.db.rows(sql`ANALYZE`)

  const list = async (db: Reader) => {
    const call = { db, caller: { userId: player.id }, input: { limit: 50 }, now: world.now }
    expect((await listOpenAirdrops(call)).items).toHaveLength(1)
  }
  const timesPlanned = await world.db.transaction(async (tx) => {
    for (let call = 0; call < 20; call += 1) await list(tx)
    return tx.row(
      sql`SELECT max(custom_plans) AS times FROM pg_prepared_statements WHERE statement ~ 'airdrop_[c]laims'`,
    )
  })
  // PostgreSQL always plans the first five afresh.
  expect(timesPlanned).toEqual({ times: 5 })
  expect(await rowsReadBy(list)).toBeLessThan(FEW_ROWS)
})

test('a page of check-ins reads no more than itself, although most players have only one', async () => {
  await world.db.rows(sql`
    WITH crowd AS (
      INSERT INTO users SELECT (jsonb_populate_record(u, jsonb_build_object(
        'id', gen_random_uuid(), 'email', n || '@example.com', 'handle', 'n' || n, 'handle_key', 'n' || n))).*
      FROM users u, generate_series(1, ${10 * HISTORY}::int) n WHERE u.id = ${player.id} RETURNING id)
    INSERT INTO check_ins (id, user_id, branch_id, merchant_id, day, at, xp_awarded)
    SELECT gen_random_uuid(), id, ${shop.branchId}, ${shop.merchantId}, date '2027-03-01' - ago, now(), 10
    FROM (SELECT id, 0 AS ago FROM crowd UNION ALL SELECT ${player.id}, generate_series(1, ${HISTORY}::int)) days`)
  await world.db.rows(sql`ANALYZE`)
  const page = async (db: Reader) => {
    expect(
      (await readHistory({ db, caller: { userId: player.id }, input: { limit: 5 } })).items,
    ).toHaveLength(5)
  }
  expect(await rowsReadBy(page)).toBeLessThan(FEW_ROWS)
})

test('the first draw from a box does not search the draws from others', async () => {
  const gachaPool = [{ templateId: await shop.mint('coupon'), weight: 1 }]
  const [usual, untried] = [
    await shop.mint('mystery-box', { gachaPool }),
    await shop.mint('mystery-box', { gachaPool }),
  ]
  const [itemId] = await world.give(player, usual)
  await world.db.rows(sql`
    INSERT INTO draws (id, user_id, kind, item_id, template_id, prize_item_id, stamps_paid, odds, guaranteed, misses,
      new_to_collection, at)
    SELECT gen_random_uuid(), ${player.id}, 'gacha', ${itemId}, ${usual}, ${itemId}, 0, '[]', false, 0, false, now()
    FROM generate_series(1, ${HISTORY}::int)`)
  await world.db.rows(sql`ANALYZE`)
  const box = (await readTemplates(world.db, [untried], world.now)).get(untried)
  const pool = (db: Reader) => readPool(db, player.id, box, Promise.resolve(new Map()), world.now)
  expect(await rowsReadBy(pool)).toBeLessThan(FEW_ROWS)
})
