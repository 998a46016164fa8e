import type { ActivePowerUps } from '@stamp/core/contract/inventory'
import type { ShopSummary } from '@stamp/core/contract/merchants'
import { LIMITS } from '@stamp/core/rules/limits'
import type { Walker } from '@stamp/core/rules/player'
import { activate } from '@stamp/core/rules/power-ups'
import { standingAt } from '@stamp/core/rules/standing'
import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { isTrading } from '../../db/visibility'
import { setItemState, usableItem } from '../../economy/items'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { readWalker } from '../check-in/history'
import { countExpiringSoon } from './list'
import { SHOP_COLUMNS } from './stacks'

async function activePowerUps(db: Reader, player: Walker, now: Date): Promise<ActivePowerUps> {
  const { freezesReady, doubleXpArmed, extraCheckIn } = standingAt(player, now)
  const doubleStampsAt = await db.rows<ShopSummary>(sql`
    SELECT ${SHOP_COLUMNS} FROM merchants m
    WHERE m.id = ANY(${player.powerUps.doubleStampsAt}::uuid[]) AND m.status = 'active'
    ORDER BY m.name LIMIT ${LIMITS.pageRows}`)
  return { freezes: freezesReady, doubleXp: doubleXpArmed, extraCheckIn, doubleStampsAt }
}

export const showOverview: Handler<'GET /inventory/overview'> = async ({ db, caller, now }) => {
  const [player, expiringSoon] = await Promise.all([
    readWalker(db, caller.userId),
    countExpiringSoon(db, caller.userId, now),
  ])
  return { powerUps: await activePowerUps(db, player, now), expiringSoon }
}

export const useConsumable: Handler<'POST /items/:id/use'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(caller.userId)
    const item = await usableItem(tx, player, input.id, 'consumable')
    const { merchantId } = item
    const effect = item.template.effect ?? refuse('wrong-item-type')
    const activation = activate(player, { effect, merchantId }, tx.now)
    if (activation.refusal) refuse(activation.refusal)
    if (effect === 'double-stamps' && !(await isTrading(tx, merchantId))) refuse('shop-not-trading')
    player.powerUps = activation.powerUps
    setItemState(tx, [item], 'used', { reason: 'use' })
    tx.report(player, { kind: 'used', effect, merchantId })
    const progress = await tx.settle()
    return { powerUps: await activePowerUps(tx, player, tx.now), progress }
  })
