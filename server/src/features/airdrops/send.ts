import { airdropEnd, canAirdrop } from '@stamp/core/rules/airdrops'
import type { LocalDate } from '@stamp/core/rules/dates'
import { quotaPerUnit } from '@stamp/core/rules/plans'
import { dateIn, endOfDate } from '@stamp/core/rules/zones'
import { z } from 'zod'
import type { Command } from '../../command/command'
import type { Reader } from '../../db/database'
import { readCursor, toPage } from '../../db/paging'
import { insertRow, NO_SQL, sql, type SqlValue } from '../../db/sql'
import { lockPlan, requireQuota } from '../../economy/quota'
import { setAside } from '../../economy/reservations'
import { lockTemplate, requireAvailable, unitsLeft, type Template } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { merchantRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'
import { shopZone } from '../minting/shop-time'
import { readAirdrop, SELECT_AIRDROPS, toAirdrop, type AirdropRow } from './read'

interface Units {
  merchantId: string
  templateId: string
  quantity: number
}

/** Locks the item and the merchant, and refuses unless the merchant can give out that many now. */
export async function lockUnits(tx: Command, { merchantId, templateId, quantity }: Units): Promise<Template> {
  const template = await lockTemplate(tx, templateId)
  if (template.merchantId !== merchantId) refuse('not-found')
  if (!canAirdrop(template)) refuse('airdrop-of-stamps', { field: 'templateId' })
  requireAvailable(template, 1, tx.now)
  const left = unitsLeft(template) ?? quantity
  if (quantity > left) refuse('airdrop-over-supply', { left, field: 'quantity' })
  requireQuota(await lockPlan(tx, merchantId), quantity * quotaPerUnit(template))
  return template
}

interface SendingDay {
  today: LocalDate
  /** Null when the merchant can send now. */
  nextSendAt: string | null
}

async function readSendingDay(db: Reader, merchantId: string, now: Date): Promise<SendingDay> {
  const [timeZone, last] = await Promise.all([
    shopZone(db, merchantId),
    db.row<{ day: LocalDate | null }>(
      sql`SELECT max(sent_day) AS day FROM airdrops WHERE merchant_id = ${merchantId}`,
    ),
  ])
  const today = dateIn(now, timeZone)
  return {
    today,
    nextSendAt: last?.day && last.day >= today ? endOfDate(last.day, timeZone).toISOString() : null,
  }
}

/** Sets the units aside under the quota and the daily limit, and gives the fields of a sent airdrop. */
export async function launch(tx: Command, units: Units): Promise<Record<string, SqlValue>> {
  const template = await lockUnits(tx, units)
  const { today, nextSendAt } = await readSendingDay(tx, units.merchantId, tx.now)
  if (nextSendAt) refuse('airdrop-sent-today', { nextSendAt })
  const endsAt = airdropEnd(template, tx.now)
  const reservationId = setAside(tx, template, units.quantity, endsAt)
  return { state: 'sent', reservationId, sentAt: tx.now, sentDay: today, endsAt }
}

/** Writes nothing for any user: each finds the airdrop when they look. */
export const sendAirdrop: Handler<'POST /merchants/:id/airdrops'> = ({ command, input }) =>
  command(async (tx) => {
    const { id: merchantId, templateId, quantity } = input
    const units = { merchantId, templateId, quantity }
    const id = newId()
    tx.write(insertRow('airdrops', { id, audience: 'all', ...units, ...(await launch(tx, units)) }))
    tx.changed(merchantRoom(merchantId))
    return readAirdrop(tx, id, tx.now)
  })

export const listOwnAirdrops: Handler<'GET /merchants/:id/airdrops'> = async ({ db, input, now }) => {
  const before = readCursor(input.cursor, z.guid())
  const [rows, { nextSendAt }] = await Promise.all([
    db.rows<AirdropRow>(sql`${SELECT_AIRDROPS}
      WHERE a.merchant_id = ${input.id} AND a.audience = ${input.audience}
        ${before ? sql`AND a.id < ${before}` : NO_SQL}
      ORDER BY a.id DESC LIMIT ${input.limit + 1}`),
    readSendingDay(db, input.id, now),
  ])
  const airdrops = rows.map((row) => toAirdrop(row, now))
  return { ...toPage(airdrops, input.limit, (airdrop) => airdrop.id), nextSendAt }
}
