import { newCode } from '@stamp/core/rules/codes'
import { isHeldOnce, stateAt, type ItemSource, type ItemState, type ItemType } from '@stamp/core/rules/items'
import type { Command } from '../command/command'
import type { Player } from '../command/player'
import type { Reader } from '../db/database'
import { insertRow, insertRows, sql, type Sql } from '../db/sql'
import { refuse } from '../refusal'
import type { Cause } from './ledger'
import { selectTemplates, type Template } from './templates'

/** A row of `items`. `state` is as stored; `stateAt` adds expiry. */
export interface Item {
  id: string
  templateId: string
  ownerId: string
  merchantId: string | null
  type: ItemType
  state: ItemState
  code: string | null
  serial: number | null
  source: ItemSource
  note: string | null
  acquiredAt: string
  changedAt: string
  expiresAt: string | null
}

export interface ItemWithTemplate extends Item {
  /** Not locked: to issue from it, use `lockTemplate`. */
  template: Template
}

type StoredState = ItemState | 'revoked'

const isHeld = (state: StoredState): boolean => state === 'owned' || state === 'listed'

export function recordItems(
  tx: Command,
  items: Item[],
  state: StoredState,
  amount: number,
  cause: Cause,
): void {
  const entries = items.map((item) => ({
    commandId: tx.id,
    at: tx.now,
    userId: item.ownerId,
    asset: 'item',
    amount,
    reason: cause.reason,
    branchId: cause.branchId ?? null,
    itemId: item.id,
    itemType: item.type,
    itemState: state,
    merchantId: item.merchantId,
  }))
  tx.write(insertRows('ledger', entries))
}

/** One of a user's items, in any state. Someone else's is refused as if it did not exist. */
export async function readItem(
  db: Reader,
  ownerId: string,
  itemId: string,
  now: Date,
): Promise<ItemWithTemplate> {
  const [item, template] = await Promise.all([
    db.row<Item>(
      sql`SELECT * FROM items WHERE id = ${itemId} AND owner_id = ${ownerId} AND state <> 'revoked'`,
    ),
    db.row<Template>(
      sql`${selectTemplates(now)} WHERE t.id = (SELECT template_id FROM items WHERE id = ${itemId})`,
    ),
  ])
  return item && template ? { ...item, template } : refuse('item-not-found')
}

export function requireOwned(item: Item, now: Date): void {
  const state = stateAt(item, now)
  if (state === 'listed') refuse('item-listed')
  if (state === 'expired') refuse('expired')
  if (state !== 'owned') refuse('already-used')
}

/** An item that the locked player can act on now; of the given type, if one is given. */
export async function usableItem(
  tx: Command,
  player: Player,
  itemId: string,
  type?: ItemType,
): Promise<ItemWithTemplate> {
  const item = await readItem(tx, player.id, itemId, tx.now)
  if (type && item.type !== type) refuse('wrong-item-type')
  requireOwned(item, tx.now)
  return item
}

/** True when the user holds an unexpired unit, listed or not. The order keeps it on the index items_in_stack. */
export function holds(userId: string, templateId: Sql, now: Date): Sql {
  return sql`((SELECT true FROM items held WHERE held.owner_id = ${userId} AND held.template_id = ${templateId}
    AND held.state IN ('owned', 'listed') AND coalesce(held.expires_at, 'infinity') > ${now}
    ORDER BY held.state LIMIT 1) IS NOT NULL)`
}

export async function heldAmong(
  db: Reader,
  userId: string,
  templateIds: string[],
  now: Date,
): Promise<Set<string>> {
  if (templateIds.length === 0) return new Set()
  const rows = await db.rows<{ id: string }>(
    sql`SELECT id FROM unnest(${templateIds}::uuid[]) wanted (id) WHERE ${holds(userId, sql`wanted.id`, now)}`,
  )
  return new Set(rows.map((row) => row.id))
}

/** The ids among these badges and gacha passes that the user cannot receive again. Other types are ignored. */
export function alreadyHeld(
  db: Reader,
  userId: string,
  templates: Template[],
  now: Date,
): Promise<Set<string>> {
  const ids = templates.filter((template) => isHeldOnce(template.type)).map((template) => template.id)
  return heldAmong(db, userId, ids, now)
}

export async function requireNotHeld(tx: Command, player: Player, template: Template): Promise<void> {
  if ((await alreadyHeld(tx, player.id, [template], tx.now)).size > 0) refuse('already-held')
}

/** Whoever saw the old code, such as a seller with a screenshot, can no longer spend the coupon. */
function replaceCode(tx: Command, item: Item): void {
  if (item.code === null) return
  item.code = newCode(tx.ports.randomInt)
  tx.write(insertRow('codes', { code: item.code, itemId: item.id }))
  tx.write(sql`UPDATE items SET code = ${item.code} WHERE id = ${item.id}`)
}

/** Moves items that share one state to another. The caller holds their owner's lock. */
export function setItemState(tx: Command, items: Item[], state: StoredState, cause: Cause): void {
  const [first] = items
  if (!first) return
  const ids = items.map((item) => item.id)
  tx.write(sql`UPDATE items SET state = ${state}, changed_at = ${tx.now} WHERE id = ANY(${ids}::uuid[])`)
  recordItems(tx, items, state, Number(isHeld(state)) - Number(isHeld(first.state)), cause)
  const listedOrUnlisted = isHeld(state) && isHeld(first.state)
  for (const item of items) {
    if (listedOrUnlisted) replaceCode(tx, item)
    if (state !== 'revoked') item.state = state
  }
}

/**
 * Hands an owned or listed item to another player, without the shop's note, which was meant for the first.
 * The caller holds both players' locks.
 */
export async function transferItem(
  tx: Command,
  item: ItemWithTemplate,
  receiver: Player,
  source: 'gift' | 'trade',
): Promise<void> {
  if (!item.template.transferable) refuse('not-transferable')
  await requireNotHeld(tx, receiver, item.template)
  recordItems(tx, [item], item.state, -1, { reason: source })
  Object.assign(item, { ownerId: receiver.id, state: 'owned', source, note: null } satisfies Partial<Item>)
  tx.write(sql`UPDATE items SET owner_id = ${receiver.id}, state = 'owned', source = ${source}, note = NULL,
    acquired_at = ${tx.now}, changed_at = ${tx.now} WHERE id = ${item.id}`)
  replaceCode(tx, item)
  recordItems(tx, [item], 'owned', 1, { reason: source })
}
