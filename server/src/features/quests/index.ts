import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import { endQuest, ownQuests, startQuest } from './builder'
import { followActivity } from './listener'
import { abandonQuest, acceptQuest, claimQuest } from './play'
import { dropProgress, readProgress, UNCLAIMED } from './progress'
import { activeQuests, availableQuests, oneQuest, shopQuests } from './reads'

export const quests: Feature = {
  handlers: {
    'GET /quests/active': activeQuests,
    'GET /quests/available': availableQuests,
    'GET /quests/:id': oneQuest,
    'POST /quests/:id/accept': acceptQuest,
    'POST /quests/:id/abandon': abandonQuest,
    'POST /quests/:id/claim': claimQuest,
    'GET /merchants/:id/quests': shopQuests,
    'GET /merchants/:id/quests/all': ownQuests,
    'POST /merchants/:id/quests': startQuest,
    'POST /merchants/:id/quests/:questId/end': endQuest,
  },
  constraints: { quest_progress_once: 'quest-accepted' },
  onActivity: followActivity,
  async onAccountDeleted(tx, player) {
    for (const progress of await readProgress(tx, player.id, tx.now, UNCLAIMED))
      dropProgress(tx, player, progress)
    tx.write(sql`DELETE FROM quest_progress WHERE user_id = ${player.id}`)
  },
  audit: {
    "A player's count of quests differs from the quests they are on": sql`
      SELECT u.id FROM users u LEFT JOIN (
        SELECT user_id, jsonb_object_agg(merchant_id, taken) AS counts FROM (
          SELECT user_id, merchant_id, count(*) AS taken FROM quest_progress WHERE claimed_at IS NULL
          GROUP BY user_id, merchant_id) t GROUP BY user_id) p ON p.user_id = u.id
      WHERE coalesce(u.counters::jsonb -> 'quests', '{}') <> coalesce(p.counts, '{}')`,
    "A player's XP from quests differs from their claims": sql`
      SELECT u.id FROM (
        SELECT user_id, amount FROM ledger WHERE asset = 'xp' AND reason = 'quest'
        UNION ALL SELECT user_id, -xp_paid FROM quest_progress) x
      JOIN users u ON u.id = x.user_id AND u.status <> 'deleted' GROUP BY u.id HAVING sum(amount) <> 0`,
  },
}
