import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import { claimAchievement } from './claim'
import { followActivity } from './listener'
import { listAchievements, summarise } from './reads'

export const achievements: Feature = {
  handlers: {
    'GET /achievements': listAchievements,
    'GET /achievements/summary': summarise,
    'POST /achievements/:id/claim': claimAchievement,
  },
  onActivity: followActivity,
  onAccountDeleted(tx, player) {
    tx.write(sql`DELETE FROM achievement_progress WHERE user_id = ${player.id}`)
    player.counters = {}
  },
}
