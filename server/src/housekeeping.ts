import { HOUR_MS } from '@stamp/core/rules/dates'
import type { Services } from './http/feature'

/** Clears away what has expired. Several servers may do so at once. */
export async function sweep(services: Services): Promise<void> {
  const { db, ports, features, log } = services
  for (const feature of features) {
    await feature
      .sweep?.(services, ports.clock())
      .catch((err: unknown) => log.error({ err }, 'a sweep failed'))
  }
  // The embedded database has no autovacuum.
  if (!db.pool) await db.raw({ text: 'VACUUM ANALYZE', values: [] })
}

/** Returns the function that stops it. */
export function startHousekeeping(services: Services): () => Promise<void> {
  let running = Promise.resolve()
  const timer = setInterval(() => {
    running = running.then(() => sweep(services)).catch((err: unknown) => services.log.error({ err }))
  }, HOUR_MS / 4)
  return () => {
    clearInterval(timer)
    return running
  }
}
