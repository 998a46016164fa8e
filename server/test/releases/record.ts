// Saves a small backup in this release's format, and what its player sees, for releases.test.ts.
import { readFileSync, writeFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { arrange, SERVER_ROUTES } from '../../../bench/routes/scenarios'
import { Stage } from '../../../bench/routes/stage'
import { writeBackup } from '../../src/backup/write'
import { startStandIn } from '../../src/stand-in/start'

const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url), 'utf8'))
const path = fileURLToPath(new URL(version, import.meta.url))
const stage = await new Stage(await startStandIn()).set()
const { player, shop, server } = stage
const checkIn = { branchId: shop.branchId, ...shop.place }

// Every write leaves its kind of row behind.
for (const key of SERVER_ROUTES.filter((key) => !key.startsWith('GET'))) {
  const [caller, input, options] = await arrange(stage, key)
  await caller.call(key, input, { ...options, idempotencyKey: key.replace(' ', '') })
}
for (let day = 0; day < 12; day++) {
  await player.call('POST /check-ins', checkIn)
  await stage.nextDay()
}

const me = await player.call('GET /me')
const inventory = (await player.call('GET /inventory', { limit: 100 })).items.map(
  ({ id, templateId, name, state, count, code }) => ({ id, templateId, name, state, count, code }),
)
await writeBackup(server.services.db, `${path}.backup.gz`)
writeFileSync(`${path}.json`, JSON.stringify({ now: stage.now, email: player.email, me, inventory, checkIn }))
await server.close()
