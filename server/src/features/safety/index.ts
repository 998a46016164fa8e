import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import { addBlock, liftBlock, listBlocks } from './blocks'
import { dismissReport, fileReport, listReports } from './reports'
import { listSuspensions, restoreUser, suspendUser } from './suspensions'

export const safety: Feature = {
  handlers: {
    'POST /blocks': addBlock,
    'GET /blocks': listBlocks,
    'DELETE /blocks/:id': liftBlock,
    'POST /reports': fileReport,
    'GET /reports': listReports,
    'POST /reports/:id/dismiss': dismissReport,
    'GET /suspensions': listSuspensions,
    'POST /users/:id/suspend': suspendUser,
    'POST /users/:id/restore': restoreUser,
  },
  rateLimits: { 'POST /reports': { by: 'caller', tries: 30, perSeconds: 3600 } },
  onAccountDeleted(tx, { id, merchantId }) {
    tx.write(sql`DELETE FROM blocks WHERE blocker_id = ${id} OR target_id IN (${id}, ${merchantId})`)
    tx.write(sql`DELETE FROM reports WHERE account_id = ${id}`)
  },
}
