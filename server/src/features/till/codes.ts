// What a code means at one till. Look-ups, grants and redemptions all decide here, so they cannot disagree.
import type { ItemState } from '@stamp/core/rules/items'
import { codeProblem, profileCodeState, type ProfileCodeUse } from '@stamp/core/rules/till'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import type { Reader } from '../../db/database'
import { sql } from '../../db/sql'
import { merchantVisibleTo } from '../../db/visibility'
import { requireOwned, type Item } from '../../economy/items'
import type { TillCaller } from '../../http/callers'
import { refuse } from '../../refusal'

interface Holder {
  userId: string
  handle: string
}

interface CouponCode extends Holder {
  kind: 'coupon'
  item: Item
}

interface ProfileCode extends Holder {
  kind: 'profile'
  doubleStamps: boolean
  justServed: boolean
}

type CouponRow = Omit<Item, 'state'> & {
  state: ItemState | 'revoked'
  handle: string
  holderIsActive: boolean
}
type ProfileRow = Omit<ProfileCode, 'kind' | 'justServed'> & ProfileCodeUse

async function refuseAsUsed(db: Reader, itemId: string): Promise<never> {
  const redemption = await db.row<{ redeemedAt: string; branchName: string }>(sql`
    SELECT e.at AS redeemed_at, b.name AS branch_name FROM till_entries e JOIN branches b ON b.id = e.branch_id
    WHERE e.item_ids[1] = ${itemId} AND e.kind = 'redemption' AND e.undone_at IS NULL`)
  return refuse('already-used', redemption)
}

async function judgeCoupon(db: Reader, row: CouponRow, code: string, now: Date): Promise<CouponCode> {
  const { handle, holderIsActive, state, ...rest } = row
  if (state === 'revoked' || row.code !== code) refuse('no-longer-valid')
  if (state === 'redeemed') await refuseAsUsed(db, row.id)
  if (!holderIsActive) refuse('no-longer-valid')
  const item = { ...rest, state }
  requireOwned(item, now)
  return { kind: 'coupon', userId: item.ownerId, handle, item }
}

function judgeProfile(row: ProfileRow, till: TillCaller, now: Date): ProfileCode {
  const state = profileCodeState(row, till.branchId, now)
  if (state === 'expired') refuse('expired')
  if (state === 'spent') refuse('profile-code-spent')
  if (row.userId === till.ownerUserId) refuse('own-account')
  const { userId, handle, doubleStamps, usedAt } = row
  return { kind: 'profile', userId, handle, doubleStamps, justServed: usedAt !== null }
}

/** Another shop's coupon, a blocked player's code and a code that was never issued all get the same refusal. */
export async function readCode(
  db: Reader,
  till: TillCaller,
  code: string,
  now: Date,
): Promise<CouponCode | ProfileCode> {
  const problem = codeProblem(code)
  if (problem) refuse(problem, { length: code.length })
  const [coupon, profile] = await Promise.all([
    db.row<CouponRow>(sql`
      SELECT i.*, u.handle, u.status = 'active' AS holder_is_active
      FROM codes c JOIN items i ON i.id = c.item_id JOIN users u ON u.id = i.owner_id
      WHERE c.code = ${code} AND i.merchant_id = ${till.merchantId}`),
    db.row<ProfileRow>(sql`
      SELECT p.user_id, p.expires_at, p.used_at, p.used_at_branch_id, u.handle,
        u.power_ups::jsonb -> 'doubleStampsAt' @> to_jsonb(m.id) AS double_stamps
      FROM profile_codes p JOIN users u ON u.id = p.user_id, merchants m
      WHERE p.code = ${code} AND u.status = 'active' AND m.id = ${till.merchantId} AND ${merchantVisibleTo(sql`u.id`)}`),
  ])
  if (coupon) return judgeCoupon(db, coupon, code, now)
  return judgeProfile(profile ?? refuse('not-valid-here'), till, now)
}

/** Locks the code's holder and reads it again, since only under that lock does the answer stay true. */
export async function lockCode(
  tx: Command,
  till: TillCaller,
  code: string,
): Promise<[Player, CouponCode | ProfileCode]> {
  const { userId } = await readCode(tx, till, code, tx.now)
  const player = await tx.lockPlayer(userId)
  return [player, await readCode(tx, till, code, tx.now)]
}
