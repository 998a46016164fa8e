import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import { searchShops } from '../merchants/search'
import { claimAirdrop, listOpenAirdrops } from './claim'
import { listOwnAirdrops, sendAirdrop } from './send'
import { acceptShare, declineShare, listShareRequests, proposeShare, withdrawShare } from './sharing'

export const airdrops: Feature = {
  handlers: {
    'POST /merchants/:id/airdrops': sendAirdrop,
    'GET /merchants/:id/airdrops': listOwnAirdrops,
    'GET /merchants/:id/partners': async ({ db, caller, input }) => ({
      items: await searchShops(db, input.search, caller.userId),
    }),
    'POST /merchants/:id/shares': proposeShare,
    'POST /merchants/:id/shares/:airdropId/withdraw': withdrawShare,
    'GET /merchants/:id/share-requests': listShareRequests,
    'POST /merchants/:id/share-requests/:airdropId/accept': acceptShare,
    'POST /merchants/:id/share-requests/:airdropId/decline': declineShare,
    'GET /airdrops': listOpenAirdrops,
    'POST /airdrops/:id/claim': claimAirdrop,
  },
  rateLimits: { 'POST /merchants/:id/shares': { by: 'caller', tries: 30, perSeconds: 3600 } },
  audit: {
    "An airdrop's claims differ from the units that left it": sql`
      SELECT a.id FROM airdrops a LEFT JOIN reservations r ON r.id = a.reservation_id
      LEFT JOIN airdrop_claims c ON c.airdrop_id = a.id
      GROUP BY a.id, r.units HAVING count(c.user_id) <> coalesce(a.quantity - r.units, 0)`,
  },
}
