import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import { draw } from './draw'
import { listDraws, listUnseen, markSeen } from './history'
import { showOdds, showOffer } from './offer'

export const draws: Feature = {
  handlers: {
    'GET /templates/:id/odds': showOdds,
    'GET /items/:id/draw': showOffer,
    'POST /items/:id/open': ({ command, caller, input }) =>
      command((tx) => draw(tx, caller.userId, 'mystery-box', input)),
    'POST /items/:id/play': ({ command, caller, input }) =>
      command((tx) => draw(tx, caller.userId, 'gacha', input)),
    'GET /draws': listDraws,
    'GET /draws/unseen': listUnseen,
    'POST /draws/:id/seen': markSeen,
  },
  constraints: { draws_box_once: 'already-used' },
  audit: {
    'A draw did not take its price and give one prize': sql`
      SELECT d.id FROM draws d LEFT JOIN ledger l ON l.command_id = d.id AND l.reason = d.kind GROUP BY d.id
      HAVING count(*) FILTER (WHERE l.amount = 1 AND l.item_id = d.prize_item_id) <> 1
        OR count(*) FILTER (WHERE l.amount = -1) <> greatest(d.stamps_paid, 1)`,
  },
}
