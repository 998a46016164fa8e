import type { Person } from '../../src/stand-in/client'
import type { Shop } from './world'

/** Checks in from the shop's doorstep, and gives the reply whatever its status. */
export function checkInAt(person: Person, shop: Shop, idempotencyKey?: string) {
  return person.send('POST /check-ins', { branchId: shop.branchId, ...shop.place }, { idempotencyKey })
}
