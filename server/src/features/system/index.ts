import { forgetOldAnswers } from '../../command/idempotency'
import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'

export const system: Feature = {
  handlers: {
    'GET /health': async ({ db }) => {
      await db.row(sql`SELECT 1`)
      return { status: 'ok' }
    },
    'GET /config': ({ services: { mode, settings }, now }) =>
      Promise.resolve({
        mode,
        now: now.toISOString(),
        publicUrl: settings.PUBLIC_URL?.replace(/\/+$/, '') ?? null,
        mapTiles: settings.MAP_TILE_URL
          ? { url: settings.MAP_TILE_URL, attribution: settings.MAP_TILE_ATTRIBUTION }
          : null,
      }),
  },
  constraints: { codes_once: 'retry', items_held_once: 'already-held' },
  async sweep({ db }, now) {
    await db.rows(forgetOldAnswers(now))
    // The rate limiter keeps the machine's time, not the server's clock.
    await db.rows(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`)
  },
}
