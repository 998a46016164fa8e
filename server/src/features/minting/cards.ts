import { id } from '@stamp/core/contract/fields'
import type { ParsedInputOf } from '@stamp/core/contract/index'
import type { StampCard } from '@stamp/core/contract/minting'
import { rangeProblems } from '@stamp/core/rules/minting'
import {
  canBeCardReward,
  redeemableUntil,
  retiredCardCutoff,
  STAMP_CARD,
} from '@stamp/core/rules/stamp-cards'
import type { Command } from '../../command/command'
import type { Reader } from '../../db/database'
import { readCursor, toPage } from '../../db/paging'
import { insertRow, NO_SQL, sql, type Sql } from '../../db/sql'
import { lockPlan } from '../../economy/quota'
import { ITEM_SUMMARY_COLUMNS } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { merchantRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'
import { hasStamp, readOwnTemplates } from './catalogue'
import { requireNoProblems, requireStillGiven } from './checks'
import { mint } from './mint'

type CardRow = StampCard['reward'] & Pick<StampCard, 'id' | 'stampsRequired' | 'createdAt' | 'retiredAt'>

/** True for a row of `stamp_cards` aliased `c` that is running, or retired but still redeemable. */
export function isRedeemable(now: Date): Sql {
  return sql`(c.retired_at IS NULL OR c.retired_at > ${retiredCardCutoff(now)})`
}

/** `rest` continues the WHERE clause over `c`. */
async function readCards(db: Reader, merchantId: string, rest: Sql): Promise<StampCard[]> {
  const rows = await db.rows<CardRow>(sql`
    SELECT c.id, c.stamps_required, c.created_at, c.retired_at, ${ITEM_SUMMARY_COLUMNS}
    FROM stamp_cards c JOIN templates t ON t.id = c.reward_template_id JOIN merchants m ON m.id = c.merchant_id
    WHERE c.merchant_id = ${merchantId} ${rest}`)
  return rows.map(({ id, stampsRequired, createdAt, retiredAt, ...reward }) => ({
    id,
    merchantId,
    stampsRequired,
    rewardTemplateId: reward.templateId,
    reward,
    createdAt,
    retiredAt,
    redeemableUntil: redeemableUntil({ retiredAt }),
  }))
}

async function readCard(db: Reader, merchantId: string, cardId: string): Promise<StampCard> {
  const [card] = await readCards(db, merchantId, sql`AND c.id = ${cardId}`)
  return card ?? refuse('not-found')
}

export async function isCardReward(tx: Command, merchantId: string, templateId: string): Promise<boolean> {
  const paysIt = sql`AND c.reward_template_id = ${templateId} AND ${isRedeemable(tx.now)} LIMIT 1`
  return (await readCards(tx, merchantId, paysIt)).length > 0
}

async function rewardFor(
  tx: Command,
  { id: merchantId, rewardTemplateId, newReward }: ParsedInputOf<'POST /merchants/:id/stamp-cards'>,
): Promise<string> {
  const field = 'rewardTemplateId'
  if (newReward && !rewardTemplateId)
    return mint(tx, merchantId, { ...newReward, type: 'coupon', rarity: 'common' })
  if (newReward || !rewardTemplateId) refuse('card-reward-needed', { field })
  const [reward] = await readOwnTemplates(tx, merchantId, [rewardTemplateId], tx.now)
  if (!reward) refuse('not-your-item', { field })
  if (!canBeCardReward(reward)) refuse('card-reward-unfit', { field })
  requireStillGiven(reward, field, tx.now)
  return reward.id
}

export const startCard: Handler<'POST /merchants/:id/stamp-cards'> = ({ command, input }) =>
  command(async (tx) => {
    const { id: merchantId, stampsRequired, stampName } = input
    requireNoProblems(rangeProblems('stampsRequired', stampsRequired, STAMP_CARD.stampsRequired))
    const [, running] = await Promise.all([
      lockPlan(tx, merchantId),
      readCards(tx, merchantId, sql`AND c.retired_at IS NULL`),
    ])
    if (running.length >= STAMP_CARD.maxRunning) refuse('too-many-cards', { limit: STAMP_CARD.maxRunning })
    if (stampName && !(await hasStamp(tx, merchantId, tx.now))) {
      await mint(tx, merchantId, { type: 'stamp', rarity: 'common', name: stampName })
    }
    const card = { id: newId(), merchantId, stampsRequired, rewardTemplateId: await rewardFor(tx, input) }
    tx.write(insertRow('stamp_cards', { ...card, createdAt: tx.now }))
    tx.changed(merchantRoom(merchantId))
    return readCard(tx, merchantId, card.id)
  })

export const listCards: Handler<'GET /merchants/:id/stamp-cards'> = async ({ db, input, now }) => {
  const before = readCursor(input.cursor, id)
  const rest = sql`AND ${isRedeemable(now)} ${before ? sql`AND c.id < ${before}` : NO_SQL}
    ORDER BY c.id DESC LIMIT ${input.limit + 1}`
  return toPage(await readCards(db, input.id, rest), input.limit, (card) => card.id)
}

export const retireCard: Handler<'POST /merchants/:id/stamp-cards/:cardId/retire'> = ({ command, input }) =>
  command((tx) => {
    tx.write(sql`UPDATE stamp_cards SET retired_at = ${tx.now}
      WHERE id = ${input.cardId} AND merchant_id = ${input.id} AND retired_at IS NULL`)
    tx.changed(merchantRoom(input.id))
    return readCard(tx, input.id, input.cardId)
  })
