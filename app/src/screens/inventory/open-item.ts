import type { ItemState, ItemType } from '@stamp/core/rules/items'
import { go } from '../../navigation/go'

/** A coupon that can be spent opens straight on its code. */
export function openItem({
  id,
  type,
  state = 'owned',
}: {
  id: string
  type: ItemType
  state?: ItemState
}): void {
  go.to(type === 'coupon' && state === 'owned' ? 'Coupon' : 'Item', { itemId: id })
}
