import type { CommandServices } from '../command/run'
import { features } from '../features/index'
import { createLog } from '../log'
import { connectDatabase, upgraded } from '../open-database'
import { realPorts } from '../real-server'
import { Realtime } from '../realtime/rooms'
import { readSettings, serverSettings } from '../settings'
import { Server } from 'socket.io'

/** Opens what the server would open, without listening. */
export async function withServices(work: (services: CommandServices) => Promise<void>): Promise<void> {
  const settings = readSettings(serverSettings, process.env)
  const log = createLog('warn')
  const ports = await realPorts(settings, log)
  const db = await upgraded(await connectDatabase(settings, log))
  try {
    await work({ db, ports, log, features, realtime: new Realtime(new Server()) })
  } finally {
    await db.close()
  }
}
