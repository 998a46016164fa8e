import type { OutputOf, ParsedInputOf } from '@stamp/core/contract/index'
import { missesAfter, pickPrize, type DrawKind } from '@stamp/core/rules/draws'
import type { Command } from '../../command/command'
import { insertRow, json } from '../../db/sql'
import { issueItems } from '../../economy/issue'
import { setItemState, usableItem } from '../../economy/items'
import { spendStamps } from '../../economy/stamps'
import { activityItemOf, lockTemplates } from '../../economy/templates'
import { merchantRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'
import { readDraw } from './history'
import { isPaused, prizeIdsOf, readPool } from './pool'

/** Pays, draws and issues the prize in one transaction, before the app shows anything. */
export async function draw(
  tx: Command,
  userId: string,
  kind: DrawKind,
  request: ParsedInputOf<'POST /items/:id/play'>,
): Promise<OutputOf<'POST /items/:id/play'>> {
  const player = await tx.lockPlayer(userId)
  const item = await usableItem(tx, player, request.id, kind)
  const { template: source, merchantId } = item
  const [pool, paused] = await Promise.all([
    readPool(tx, userId, source, lockTemplates(tx, prizeIdsOf(source)), tx.now),
    isPaused(tx, source, tx.now),
  ])
  if (paused) refuse('machine-paused')
  const prize = pickPrize(pool.odds, tx.ports.randomInt) ?? refuse('nothing-to-win')
  const { oddsVersion } = pool
  if ((request.oddsVersion ?? oddsVersion) !== oddsVersion) refuse('odds-changed', { oddsVersion })

  const stampsPaid = source.stampCost ?? 0
  if (kind === 'gacha' && merchantId) await spendStamps(tx, player, merchantId, stampsPaid, { reason: kind })
  else setItemState(tx, [item], 'used', { reason: kind })
  const [won] = issueItems(tx, player, prize, { source: kind })
  tx.write(
    insertRow('draws', {
      id: tx.id,
      userId,
      kind,
      itemId: item.id,
      templateId: source.id,
      prizeItemId: won?.id,
      stampsPaid,
      odds: json(pool.weights),
      guaranteed: pool.odds.playsToGuarantee === 1,
      misses: missesAfter(prize.rarity, pool.setting),
      newToCollection: !prize.inCollection,
      at: tx.now,
    }),
  )
  tx.report(player, { kind: 'drew', from: kind, prize: activityItemOf(prize) })
  if (merchantId) tx.changed(merchantRoom(merchantId))
  const progress = await tx.settle()
  return { ...(await readDraw(tx, userId, tx.id, tx.now)), progress }
}
