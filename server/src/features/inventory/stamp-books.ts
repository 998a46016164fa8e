import type { StampBook, StampEvent } from '@stamp/core/contract/inventory'
import type { ShopSummary } from '@stamp/core/contract/merchants'
import type { ItemSummary } from '@stamp/core/contract/shapes'
import { redeemableUntil, STAMP_CARD } from '@stamp/core/rules/stamp-cards'
import { z } from 'zod'
import type { Reader } from '../../db/database'
import { readCursor, toPage } from '../../db/paging'
import { sql } from '../../db/sql'
import { issueItems } from '../../economy/issue'
import { requireNotHeld } from '../../economy/items'
import { spendStamps } from '../../economy/stamps'
import { activityItemOf, ITEM_SUMMARY_COLUMNS, lockTemplate } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { isRedeemable } from '../minting/cards'
import { shelfOf, SHOP_COLUMNS, shopKnownTo, unitCount } from './stacks'

/** Room for every running card, and as many retired ones. */
const CARDS_PER_SHOP = 2 * STAMP_CARD.maxRunning
/** The ledger has a row for each stamp. This many make a page of history, and far exceed any one event. */
const LEDGER_ROWS_PER_PAGE = 500

interface CardRow extends ItemSummary {
  id: string
  stampsRequired: number
  retiredAt: string | null
}

export async function readStampBooks(
  db: Reader,
  userId: string,
  merchantIds: string[],
  now: Date,
): Promise<Map<string, StampBook>> {
  if (merchantIds.length === 0) return new Map()
  const [shops, cards] = await Promise.all([
    db.rows<ShopSummary & { stamps: number }>(sql`
      SELECT ${SHOP_COLUMNS}, (SELECT coalesce(sum(${unitCount(now)}), 0) FROM stacks s
        WHERE s.owner_id = ${userId} AND s.merchant_id = m.id AND s.shelf = ${shelfOf('stamp')} AND s.state = 'owned') AS stamps
      FROM merchants m WHERE m.id = ANY(${merchantIds}::uuid[]) AND ${shopKnownTo(userId)}`),
    db.rows<CardRow>(sql`
      SELECT card.* FROM merchants m, LATERAL (
        SELECT c.id, c.stamps_required, c.retired_at, ${ITEM_SUMMARY_COLUMNS}
        FROM stamp_cards c JOIN templates t ON t.id = c.reward_template_id
        WHERE c.merchant_id = m.id AND ${isRedeemable(now)}
        ORDER BY c.retired_at DESC NULLS FIRST, c.id LIMIT ${CARDS_PER_SHOP}) card
      WHERE m.id = ANY(${merchantIds}::uuid[]) AND m.status = 'active'`),
  ])
  const books = new Map(
    shops.map(({ stamps, ...shop }): [string, StampBook] => [shop.id, { shop, stamps, cards: [] }]),
  )
  for (const { id, stampsRequired, retiredAt, ...reward } of cards) {
    const endsAt = redeemableUntil({ retiredAt })
    books.get(reward.merchantId ?? '')?.cards.push({ id, stampsRequired, reward, endsAt })
  }
  return books
}

export const showStampBook: Handler<'GET /merchants/:id/stamp-book'> = async ({ db, caller, input, now }) =>
  (await readStampBooks(db, caller.userId, [input.id], now)).get(input.id) ?? refuse('not-found')

export const listStampHistory: Handler<'GET /merchants/:id/stamp-book/history'> = async ({
  db,
  caller,
  input,
}) => {
  const before = readCursor(input.cursor, z.int()) ?? Number.MAX_SAFE_INTEGER
  // Listing and unlisting change the balance though the player keeps the stamp; its sale then does not.
  const events = await db.rows<StampEvent & { entries: number }>(sql`
    SELECT min(l.id) AS id, l.at, l.reason, b.name AS branch_name, count(*) AS entries,
      sum(CASE l.reason WHEN 'listing' THEN -1 WHEN 'unlisting' THEN 1
        ELSE l.amount * (l.item_state <> 'listed')::int END) AS change
    FROM (SELECT * FROM ledger WHERE user_id = ${caller.userId} AND merchant_id = ${input.id}
      AND item_type = 'stamp' AND id < ${before} ORDER BY id DESC LIMIT ${LEDGER_ROWS_PER_PAGE}) l
    LEFT JOIN branches b ON b.id = l.branch_id
    GROUP BY l.command_id, l.at, l.reason, b.name ORDER BY 1 DESC`)
  const lastMayBeCut = events.reduce((sum, event) => sum + event.entries, 0) === LEDGER_ROWS_PER_PAGE
  const [only] = events
  if (lastMayBeCut && only && events.length === 1) return toPage([only, only], 1, (event) => event.id)
  return toPage(events, Math.min(input.limit, events.length - Number(lastMayBeCut)), (event) => event.id)
}

interface CardToRedeem {
  merchantId: string
  stampsRequired: number
  rewardTemplateId: string
  redeemable: boolean
  trading: boolean
}

export const redeemCard: Handler<'POST /stamp-cards/:id/redeem'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const [player, card] = await Promise.all([
      tx.lockPlayer(caller.userId),
      tx.row<CardToRedeem>(sql`
        SELECT c.merchant_id, c.stamps_required, c.reward_template_id, ${isRedeemable(tx.now)} AS redeemable,
          m.status = 'active' AS trading
        FROM stamp_cards c JOIN merchants m ON m.id = c.merchant_id WHERE c.id = ${input.id}`),
    ])
    if (!card) refuse('not-found')
    if (!card.redeemable) refuse('card-ended')
    if (!card.trading) refuse('shop-not-trading')
    const { merchantId } = card
    await spendStamps(tx, player, merchantId, card.stampsRequired, { reason: 'stamp-card' })
    const reward = await lockTemplate(tx, card.rewardTemplateId)
    await requireNotHeld(tx, player, reward)
    const [item = refuse('sold-out')] = issueItems(tx, player, reward, { source: 'stamp-card' })
    tx.report(player, { kind: 'card-redeemed', merchantId, cardId: input.id, reward: activityItemOf(reward) })
    return { item, progress: await tx.settle() }
  })
