import { existsSync } from 'node:fs'
import path from 'node:path'
import { Server } from 'socket.io'
import type { CommandServices } from '../command/run'
import type { Database } from '../db/database'
import { migrate } from '../db/migrate'
import { features } from '../features/index'
import { createLog } from '../log'
import { connectDatabase } from '../open-database'
import { realPorts } from '../real-server'
import { Realtime } from '../realtime/rooms'
import { readSettings, serverSettings, type ServerSettings } from '../settings'
import { SetupError } from '../setup-error'

/** Opens the database that the server would open. A mistyped folder is an error, unless `mayCreate` is set. */
export async function withDatabase(
  work: (db: Database, settings: ServerSettings) => Promise<void>,
  { mayCreate = false } = {},
): Promise<void> {
  const settings = readSettings(serverSettings, process.env)
  if (!mayCreate && !settings.DATABASE_URL && !existsSync(settings.DATA_DIR)) {
    throw new SetupError(
      `There is no data in ${path.resolve(settings.DATA_DIR)}. Set DATA_DIR or DATABASE_URL.`,
    )
  }
  const db = await connectDatabase(settings, createLog('warn'))
  try {
    await work(db, settings)
  } finally {
    await db.close()
  }
}

/** What a command needs, without listening for requests. */
export function withServices(work: (services: CommandServices) => Promise<void>): Promise<void> {
  return withDatabase(async (db, settings) => {
    await migrate(db)
    const log = createLog('warn')
    await work({
      db,
      ports: await realPorts(settings, log),
      log,
      features,
      realtime: new Realtime(new Server()),
    })
  })
}
