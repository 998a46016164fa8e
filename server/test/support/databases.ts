import { randomUUID } from 'node:crypto'
import { PGlite } from '@electric-sql/pglite'
import pg from 'pg'
import { embeddedDatabase } from '../../src/db/embedded'
import { openPostgres } from '../../src/db/postgres'
import { upgraded } from '../../src/open-database'

/** Makes an empty database on the test cluster, and gives its address. */
export async function newPostgresUrl(clusterUrl = process.env.TEST_DATABASE_URL) {
  if (!clusterUrl) throw new Error('This test needs a throwaway PostgreSQL in TEST_DATABASE_URL')
  const name = `test_${randomUUID().replaceAll('-', '')}`
  const admin = new pg.Client(clusterUrl)
  await admin.connect()
  await admin.query(`CREATE DATABASE ${name}`)
  await admin.end()
  return Object.assign(new URL(clusterUrl), { pathname: name }).href
}

let warm: Promise<PGlite> | undefined

async function startWarm() {
  const pglite = await PGlite.create()
  await upgraded(embeddedDatabase(pglite))
  return pglite
}

/** An empty, upgraded database: on PostgreSQL when TEST_DATABASE_URL is set, and otherwise embedded. */
export async function newDatabase() {
  if (process.env.TEST_DATABASE_URL) return upgraded(openPostgres(await newPostgresUrl(), () => undefined))
  return embeddedDatabase(await (await (warm ??= startWarm())).clone())
}

/** A database with no tables at all, of the same kind. */
export async function newBlankDatabase() {
  if (process.env.TEST_DATABASE_URL) return openPostgres(await newPostgresUrl(), () => undefined)
  return embeddedDatabase(await PGlite.create())
}
