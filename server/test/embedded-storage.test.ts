import { spawn } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest'
import { openEmbeddedStorage } from '../src/db/embedded-storage'
import { SetupError } from '../src/setup-error'

const folder = fs.mkdtempSync(join(tmpdir(), 'stamp-storage-'))

// Every test runs on a folder whose first start died while it was writing the cluster's files.
beforeAll(async () => {
  fs.mkdirSync(join(folder, 'postgres.new'))
  fs.writeFileSync(join(folder, 'postgres.new', 'PG_VERSION'), '19\n')
  const storage = await openEmbeddedStorage(folder, {})
  await storage.pglite.exec('create table notes (text text)')
  await storage.close()
})

afterAll(() => fs.rmSync(folder, { recursive: true }))

test('a commit syncs the write-ahead log before it is acknowledged', async () => {
  const storage = await openEmbeddedStorage(folder, {})
  onTestFinished(() => storage.close())
  const fsync = vi.spyOn(fs, 'fsyncSync')
  onTestFinished(() => fsync.mockRestore())

  await storage.pglite.query("insert into notes values ('synced')")

  const logDir = join(folder, 'postgres', 'pg_wal')
  const logFiles = fs.readdirSync(logDir).map((name) => fs.statSync(join(logDir, name)).ino)
  expect(fsync.mock.calls.some(([file]) => logFiles.includes(fs.fstatSync(file).ino))).toBe(true)
})

test('the lock holds while its owner is suspended, and a kill frees it without losing a commit', async () => {
  const script = `
    const { openEmbeddedStorage } = await import('${new URL('../src/db/embedded-storage.ts', import.meta.url).href}')
    const { pglite } = await openEmbeddedStorage(process.argv[1], {})
    await pglite.query("insert into notes values ('acknowledged')")
    process.stdin.resume()
    console.log('ready')`
  const owner = spawn(process.execPath, ['--import=tsx', '--input-type=module', '-e', script, folder], {
    stdio: ['pipe', 'pipe', 'inherit'],
  })
  onTestFinished(() => void owner.kill('SIGKILL'))
  await once(owner.stdout, 'data')

  owner.kill('SIGSTOP')
  await expect(openEmbeddedStorage(folder, {})).rejects.toThrow(`${folder} is in use by another copy`)

  owner.kill('SIGKILL')
  await once(owner, 'exit')
  const storage = await openEmbeddedStorage(folder, {})
  onTestFinished(() => storage.close())
  const { rows } = await storage.pglite.query("select from notes where text = 'acknowledged'")
  expect(rows).toHaveLength(1)
})

test('a path that cannot be a folder is refused in plain words', async () => {
  await expect(openEmbeddedStorage(join(folder, 'lock', 'data'), {})).rejects.toThrow(SetupError)
})
