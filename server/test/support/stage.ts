import { beforeAll } from 'vitest'
import { Stage } from '../../../bench/routes/stage'
import { dataTables } from '../../src/backup/format'
import { identifier, joinSql, sql } from '../../src/db/sql'
import { useWorld } from './world'

/** Counting a failure is not a change to anyone's data. */
const BOOKKEEPING = ['rate_limits', 'sign_ins', 'sessions', 'socket_io_attachments']

/** A world with the stage on which every route has a call that succeeds. */
export function useStage() {
  const world = useWorld()
  const stage = new Stage(undefined)
  let everyVersion
  beforeAll(async () => {
    await Object.assign(stage, { server: world.server }).set()
    const tables = (await dataTables(world.db)).filter(({ name }) => !BOOKKEEPING.includes(name))
    // A row's xmin changes with every write to it, so this is a cheap fingerprint of the whole database.
    const versions = tables.map(
      ({ name }) =>
        sql`(SELECT count(*) || ':' || coalesce(sum(xmin::text::bigint), 0) FROM ${identifier(name)}) AS ${identifier(name)}`,
    )
    everyVersion = sql`SELECT ${joinSql(versions, ', ')}`
  })
  return { world, stage, fingerprint: () => world.db.row(everyVersion) }
}
