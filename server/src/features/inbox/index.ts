import { DAY_MS, laterBy } from '@stamp/core/rules/dates'
import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import { deliverNotices, readPushSettings } from './deliver'
import { listNotices, markRead, summarise } from './notices'

const KEPT_FOR_MS = 90 * DAY_MS

export const inbox: Feature = {
  handlers: {
    'GET /inbox': listNotices,
    'GET /inbox/summary': summarise,
    'POST /inbox/read': markRead,
    'GET /me/notifications': ({ db, caller }) => readPushSettings(db, caller.userId),
    'PATCH /me/notifications': ({ command, caller, input }) =>
      command(async (tx) => {
        const [, before] = await Promise.all([
          tx.lockPlayer(caller.userId),
          readPushSettings(tx, caller.userId),
        ])
        const { gift, sale } = { ...before, ...input }
        tx.write(sql`INSERT INTO push_settings (user_id, gift, sale) VALUES (${caller.userId}, ${gift}, ${sale})
          ON CONFLICT (user_id) DO UPDATE SET gift = excluded.gift, sale = excluded.sale`)
        return { gift, sale }
      }),
  },
  onActivity: deliverNotices,
  onAccountDeleted(tx, player) {
    tx.write(sql`DELETE FROM notices WHERE user_id = ${player.id}`)
    tx.write(sql`DELETE FROM push_settings WHERE user_id = ${player.id}`)
  },
  sweep: ({ db }, now) => db.rows(sql`DELETE FROM notices WHERE at < ${laterBy(now, -KEPT_FOR_MS)}`),
}
