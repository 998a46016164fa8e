import { readdirSync, readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { gunzipSync } from 'node:zlib'
import { expect, onTestFinished, test } from 'vitest'
import { restoreBackup } from '../src/backup/restore'
import { upgraded } from '../src/open-database'
import { signIn } from '../src/stand-in/client'
import { contentsOf } from './support/contents'
import { newBlankDatabase } from './support/databases'
import { World } from './support/world'

// Add one for each release with `npx tsx server/test/releases/record.ts`, and never change an old one.
const FOLDER = fileURLToPath(new URL('releases/', import.meta.url))
const RELEASES = readdirSync(FOLDER).flatMap((name) => /^(.*)\.backup\.gz$/.exec(name)?.[1] ?? [])

test('this release has a backup', () => {
  expect(RELEASES).toContain(
    JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8')).version,
  )
})

test.each(RELEASES)('data stored by %s opens whole, and its player carries on', async (release) => {
  const file = `${FOLDER}${release}.backup.gz`
  const { now, email, me, inventory, checkIn } = JSON.parse(readFileSync(`${FOLDER}${release}.json`, 'utf8'))
  const db = await newBlankDatabase()
  await restoreBackup(db, file)

  const saved: Record<string, number> = {}
  for (const line of gunzipSync(readFileSync(file)).toString().trim().split('\n').slice(1)) {
    const { table, rows } = JSON.parse(line)
    saved[table] = (saved[table] ?? 0) + rows.length
  }
  const restored = Object.entries(await contentsOf(db)).map(([table, rows]) => [table, rows.length])
  expect(Object.fromEntries(restored)).toMatchObject(saved)

  const world = await new World().start({ db: await upgraded(db) })
  onTestFinished(() => world.server.close())
  await world.setClock(now)
  const player = await signIn(world.url, email)
  expect(await player.call('GET /me')).toMatchObject(me)
  expect((await player.call('GET /inventory', { limit: 100 })).items).toMatchObject(inventory)
  expect((await player.call('POST /check-ins', checkIn)).streakDays).toBe(me.streakDays + 1)
  await world.expectCleanAudit()
})
