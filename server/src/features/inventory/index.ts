import type { Feature } from '../../http/feature'
import { showAlbum } from './album'
import { chooseBadges, showBadges } from './badges'
import { showItem } from './detail'
import { announceGrants } from './grants'
import { listPast, listShops, listStacks, markSeen } from './list'
import { claimOffer, listOffers } from './offers'
import { showOverview, useConsumable } from './power-ups'
import { listStampHistory, redeemCard, showStampBook } from './stamp-books'
import { clearInventory, INVENTORY_CHECKS, sweepInventory } from './upkeep'

export const inventory: Feature = {
  handlers: {
    'GET /inventory': listStacks,
    'GET /inventory/overview': showOverview,
    'GET /inventory/shops': listShops,
    'GET /inventory/past': listPast,
    'POST /inventory/seen': markSeen,
    'GET /items/:id': showItem,
    'POST /items/:id/use': useConsumable,
    'GET /merchants/:id/stamp-book': showStampBook,
    'GET /merchants/:id/stamp-book/history': listStampHistory,
    'POST /stamp-cards/:id/redeem': redeemCard,
    'GET /users/:id/badges': showBadges,
    'POST /me/badges': chooseBadges,
    'GET /album': showAlbum,
    'GET /merchants/:id/offers': listOffers,
    'POST /offers/:id/claim': claimOffer,
  },
  constraints: { offer_claims_once: 'offer-claimed' },
  onActivity: announceGrants,
  onAccountDeleted: clearInventory,
  sweep: sweepInventory,
  audit: INVENTORY_CHECKS,
}
