import { cleanCode, CODE_BODY_LENGTH, CODE_PATTERN, CODE_PREFIX } from './codes'
import { DAY_MS, MINUTE_MS } from './dates'
import { isHeldOnce, type ItemType } from './items'

export const TILL = {
  maxQuantity: 10,
  noteLength: 200,
  undoMs: 10 * MINUTE_MS,
  /** Of codes that are not the shop's. A cashier's slips stay far below it, and guessing is hopeless at it. */
  failedLookUpsPerMinute: 20,
} as const

export const PROFILE_CODE = {
  lifeMs: 7 * DAY_MS,
  /** How long a code goes on working at the branch that first used it. */
  graceMs: 2 * MINUTE_MS,
  /** How many the app holds, for shops with no signal. */
  inHand: 5,
  /** The app replaces a code that has less than this left. */
  renewWithinMs: 3 * DAY_MS,
  /** Past this many, an account's oldest codes stop working. */
  perAccount: 100,
} as const

export const PAIRING = { codeLength: 8, lifeMs: 10 * MINUTE_MS } as const

export const ENTRY_METHODS = ['scan', 'type', 'photo'] as const
export type EntryMethod = (typeof ENTRY_METHODS)[number]

const CODE_LENGTH = CODE_PREFIX.length + CODE_BODY_LENGTH

export type CodeProblem = 'code-length' | 'code-format'

/** What is wrong with a code as it was typed or scanned, or null when it is worth looking up. */
export function codeProblem(typed: string): CodeProblem | null {
  const code = cleanCode(typed)
  if (CODE_PATTERN.test(code)) return null
  return /^[A-Z0-9]*$/.test(code) && code.length !== CODE_LENGTH ? 'code-length' : 'code-format'
}

export function isUnfinishedCode(typed: string): boolean {
  const code = cleanCode(typed)
  return code.startsWith(CODE_PREFIX) && code.length < CODE_LENGTH
}

export interface ProfileCodeUse {
  expiresAt: string
  usedAt: string | null
  usedAtBranchId: string | null
}

export function profileCodeState(
  code: ProfileCodeUse,
  branchId: string,
  now: Date,
): 'usable' | 'spent' | 'expired' {
  if (code.usedAt === null) return now.getTime() < Date.parse(code.expiresAt) ? 'usable' : 'expired'
  const inGrace = now.getTime() < Date.parse(code.usedAt) + PROFILE_CODE.graceMs
  return inGrace && code.usedAtBranchId === branchId ? 'usable' : 'spent'
}

interface HeldCode {
  code: string
  expiresAt: string
  used: boolean
}

export function codesToTopUp(hand: HeldCode[], now: Date): number {
  const lasting = hand.filter(
    (held) => !held.used && Date.parse(held.expiresAt) - now.getTime() > PROFILE_CODE.renewWithinMs,
  )
  return Math.max(0, PROFILE_CODE.inHand - lasting.length)
}

/**
 * With no signal the phone cannot know which codes a till has used, so it shows the one that it showed
 * longest ago, or never. `shown` runs from the earliest to the latest.
 */
export function codeToShow(hand: HeldCode[], shown: string[]): string | undefined {
  const unused = hand.filter((held) => !held.used).map((held) => held.code)
  return unused.sort((one, other) => shown.indexOf(one) - shown.indexOf(other))[0]
}

/** What a staff device may give without the owner opening it to them. */
export const STAFF_TYPES: readonly ItemType[] = ['stamp', 'badge']

export function maxQuantity(type: ItemType): number {
  return isHeldOnce(type) ? 1 : TILL.maxQuantity
}

export function canStillUndo(entry: { at: string; undoneAt: string | null }, now: Date): boolean {
  return entry.undoneAt === null && now.getTime() <= Date.parse(entry.at) + TILL.undoMs
}

/** A code that has been out of the camera's sight for this long counts as shown anew. */
const OUT_OF_SIGHT_MS = 2500

export interface Sighting {
  text: string
  seenAt: number
}

/** A camera reports a code many times a second for as long as it is held up; only the first is a scan. */
export function isNewSighting(last: Sighting | null, next: Sighting): boolean {
  return last?.text !== next.text || next.seenAt - last.seenAt > OUT_OF_SIGHT_MS
}
