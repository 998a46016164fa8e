import type { Feature } from '../../http/feature'
import { addBranch, closeBranch, editBranch } from './branches'
import { closeShop, editShop, openShop, readMerchant } from './profile'

export const merchants: Feature = {
  handlers: {
    'POST /merchants': openShop,
    'GET /merchants/:id': ({ db, input, caller, now }) => readMerchant(db, input.id, caller.userId, now),
    'PATCH /merchants/:id': editShop,
    'POST /merchants/:id/branches': addBranch,
    'PATCH /merchants/:id/branches/:branchId': editBranch,
    'DELETE /merchants/:id/branches/:branchId': closeBranch,
  },
  onAccountDeleted: closeShop,
}
