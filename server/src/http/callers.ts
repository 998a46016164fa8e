import type { Access } from '@stamp/core/contract/route'
import type { Reader } from '../db/database'
import { sql } from '../db/sql'
import { hashOf, newSecret } from '../ids'
import { refuse } from '../refusal'
import { sessionFinder, type UserCaller } from './sessions'

export type { UserCaller }

export interface DeviceCaller {
  kind: 'device'
  deviceId: string
  branchId: string
  merchantId: string
}

/** Whoever stands at a branch's till: its owner, or one of its devices. */
export interface TillCaller {
  deviceId: string | null
  ownerUserId: string
  merchantId: string
  branchId: string
  branchName: string
  timeZone: string
}

export interface CallerByAccess {
  anyone: null
  user: UserCaller
  moderator: UserCaller
  owner: UserCaller & { merchantId: string }
  device: DeviceCaller
  till: TillCaller
}

const TOKEN_PREFIX = { user: 'u_', device: 'd_' } as const

export function newToken(kind: keyof typeof TOKEN_PREFIX): { token: string; tokenHash: string } {
  const token = TOKEN_PREFIX[kind] + newSecret()
  return { token, tokenHash: hashOf(token) }
}

function findDevice(db: Reader, tokenHash: string): Promise<(DeviceCaller & { status: string }) | undefined> {
  return db.row(sql`
    SELECT 'device' AS kind, d.id AS device_id, d.branch_id, b.merchant_id, m.status
    FROM devices d JOIN branches b ON b.id = d.branch_id JOIN merchants m ON m.id = b.merchant_id
    WHERE d.token_hash = ${tokenHash} AND d.revoked_at IS NULL AND b.closed_at IS NULL AND m.status <> 'closed'`)
}

export type Authenticate = (token: string | undefined) => Promise<UserCaller | DeviceCaller>

export function authenticator(db: Reader, clock: () => Date): Authenticate {
  const findUser = sessionFinder(db, clock)
  return async (token) => {
    if (!token) refuse('signed-out')
    const tokenHash = hashOf(token)
    const caller = await (token.startsWith(TOKEN_PREFIX.device)
      ? findDevice(db, tokenHash)
      : findUser(tokenHash))
    if (!caller) refuse('signed-out')
    if (caller.status === 'suspended') refuse('suspended')
    return caller
  }
}

/** The part of the access rule that needs no input, so a stranger is turned away before the body is read. */
export function admit(caller: UserCaller | DeviceCaller, access: Access, merchantId: unknown): void {
  const isUser = caller.kind === 'user'
  const allowed: Record<Access, boolean> = {
    anyone: true,
    user: isUser,
    moderator: isUser && caller.roles.includes('moderator'),
    owner: isUser && caller.merchantId === String(merchantId).toLowerCase(),
    device: !isUser,
    till: caller.merchantId !== null,
  }
  if (!allowed[access]) refuse('not-allowed')
}

export async function standAtTill(
  db: Reader,
  caller: UserCaller | DeviceCaller,
  branchId: string,
): Promise<TillCaller> {
  if (caller.kind === 'device' && caller.branchId !== branchId) refuse('not-allowed')
  const branch = await db.row<Omit<TillCaller, 'deviceId'>>(sql`
    SELECT m.owner_user_id, b.merchant_id, b.id AS branch_id, b.name AS branch_name, b.time_zone
    FROM branches b JOIN merchants m ON m.id = b.merchant_id
    WHERE b.id = ${branchId} AND b.merchant_id = ${caller.merchantId} AND b.closed_at IS NULL`)
  return { ...(branch ?? refuse('not-allowed')), deviceId: caller.kind === 'device' ? caller.deviceId : null }
}
