import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { PGlite } from '@electric-sql/pglite'
import sharp from 'sharp'
import { expect, onTestFinished, test } from 'vitest'
import { writeBackup } from '../../src/backup/write'
import { embeddedDatabase } from '../../src/db/embedded'
import { openPostgres } from '../../src/db/postgres'
import { upgraded } from '../../src/open-database'
import { Api } from '../../src/stand-in/client'
import { contentsOf } from '../support/contents'
import { newPostgresUrl } from '../support/databases'
import { runCli, scratchFolder, startProcess } from '../support/processes'
import { World } from '../support/world'

test('a backup moves everything from the embedded database to PostgreSQL and back', async () => {
  const folder = scratchFolder()
  const [first, second, third] = ['first.gz', 'second.gz', 'third.gz'].map((name) => join(folder, name))
  const world = await new World().start({
    demo: true,
    db: await upgraded(embeddedDatabase(await PGlite.create())),
  })
  onTestFinished(() => world.server.close())
  const { owner, mint } = await world.shop({ name: 'Quote " comma, (brace} \\ ☕' })
  const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .png()
    .toBuffer()
  await mint('badge', {
    imageUrl: (await owner.call('POST /pictures', {}, { picture })).url,
    description: 'a\nNULL',
  })
  await owner.call('POST /stand-in/sample-player')
  await writeBackup(world.db, first)

  const onPostgres = { DATABASE_URL: await newPostgresUrl() }
  expect(await runCli(['restore', first], onPostgres)).toMatchObject({ status: 0 })
  const restored = openPostgres(onPostgres.DATABASE_URL, () => undefined)
  onTestFinished(() => restored.close())
  expect(await contentsOf(restored)).toEqual(await contentsOf(world.db))

  const server = await startProcess(onPostgres)
  const sameOwner = new Api(server.url, owner.token)
  const [consumable] = (await sameOwner.call('GET /inventory', { type: 'consumable' })).items
  await sameOwner.call('POST /items/:id/use', { id: consumable.id })
  expect(await runCli(['backup', second], onPostgres)).toMatchObject({ status: 0 })

  const embedded = { DATA_DIR: join(folder, 'data') }
  expect(await runCli(['restore', second], embedded)).toMatchObject({ status: 0 })
  expect(await runCli(['audit'], embedded)).toMatchObject({ status: 0 })
  expect(await runCli(['backup', third], embedded)).toMatchObject({ status: 0 })
})

test('a damaged file, a used database and a taken name are refused, and change nothing', async () => {
  const folder = scratchFolder()
  const [good, cut, foreign] = ['good.gz', 'cut.gz', 'foreign.gz'].map((name) => join(folder, name))
  const world = await new World().start()
  onTestFinished(() => world.server.close())
  await world.player({ gold: 5 })
  await writeBackup(world.db, good)
  writeFileSync(cut, readFileSync(good).subarray(0, -20))
  writeFileSync(foreign, gzipSync('{"hello":1}\n'))
  const env = { DATABASE_URL: await newPostgresUrl() }
  const refusal = (words: string) => ({ status: 1, stderr: expect.stringContaining(words) })

  expect(await runCli(['restore', cut], env)).toMatchObject(refusal('Nothing was restored'))
  expect(await runCli(['restore', foreign], env)).toMatchObject(refusal('not a Loyalty Stamp backup'))
  expect(await runCli(['restore', good], env)).toMatchObject({ status: 0 })
  expect(await runCli(['restore', good], env)).toMatchObject(refusal('already in use'))
  expect(await runCli(['backup', good], env)).toMatchObject(refusal('already exists'))
  expect(await runCli(['audit'], { DATA_DIR: join(folder, 'typo') })).toMatchObject(
    refusal('There is no data in'),
  )
})
