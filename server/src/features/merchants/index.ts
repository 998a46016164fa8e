import type { Feature } from '../../http/feature'
import { addBranch, closeBranch, editBranch } from './branches'
import { closeShop, editShop, openShop, readMerchant } from './profile'
import { listNearbyZones } from './time-zones'

export const merchants: Feature = {
  handlers: {
    'POST /merchants': openShop,
    'GET /merchants/:id': ({ db, input, caller, now }) => readMerchant(db, input.id, caller.userId, now),
    'PATCH /merchants/:id': editShop,
    'POST /merchants/:id/branches': addBranch,
    'PATCH /merchants/:id/branches/:branchId': editBranch,
    'DELETE /merchants/:id/branches/:branchId': closeBranch,
    'GET /merchants/:id/branches/:branchId/time-zones': listNearbyZones,
  },
  onAccountDeleted: closeShop,
}
