import { dateIn } from '@stamp/core/rules/zones'
import { readItem, setItemState } from '../../economy/items'
import { activityItemOf } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { lockCode } from './codes'
import { logEntry } from './entries'

export const redeem: Handler<'POST /till/redemptions'> = ({
  command,
  caller: till,
  input: { code, method },
}) =>
  command(async (tx) => {
    const { merchantId, branchId, timeZone } = till
    const [player, found] = await lockCode(tx, till, code)
    if (found.kind !== 'coupon') refuse('not-a-coupon')
    const coupon = await readItem(tx, player.id, found.item.id, tx.now)

    setItemState(tx, [coupon], 'redeemed', { reason: 'redemption', branchId })
    const item = activityItemOf(coupon.template)
    tx.report(player, {
      kind: 'coupon-redeemed',
      item,
      merchantId,
      branchId,
      branchDay: dateIn(tx.now, timeZone),
    })
    const entry = await logEntry(tx, till, {
      kind: 'redemption',
      userId: player.id,
      templateId: coupon.templateId,
      itemIds: [coupon.id],
      method,
    })
    return { ...entry, itemInstanceId: coupon.id }
  })
