import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import { countActivities } from './counters'
import { readAnalytics, readDashboard } from './reports'

export const analytics: Feature = {
  handlers: {
    'GET /merchants/:id/dashboard': readDashboard,
    'GET /merchants/:id/analytics': readAnalytics,
  },
  onActivity: countActivities,
  onAccountDeleted: (tx, player) => tx.write(sql`DELETE FROM visitors WHERE user_id = ${player.id}`),
  audit: {
    "A day's figures are impossible": sql`
      SELECT merchant_id AS id FROM daily_figures WHERE redemptions < 0 OR arrivals > check_ins`,
  },
}
