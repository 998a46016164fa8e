import type { CheckInResult, Pin } from '@stamp/core/contract/check-in'
import type { ParsedInputOf } from '@stamp/core/contract/index'
import { decideCheckIn, type AcceptedCheckIn, type Place } from '@stamp/core/rules/check-in'
import { isoTime } from '@stamp/core/rules/dates'
import { standingAt } from '@stamp/core/rules/standing'
import { wallClock } from '@stamp/core/rules/zones'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { bulkInsert, bulkRead } from '../../db/bulk'
import { sql } from '../../db/sql'
import { adjustBalance } from '../../economy/balances'
import { payReward } from '../../economy/issue'
import { platformTemplate } from '../../economy/platform'
import type { Handler } from '../../http/feature'
import { Refusal } from '../../refusal'
import { openBranch } from './pins'

type Branch = Place & Pick<Pin, 'merchantId' | 'merchantName'>

const BRANCHES = bulkRead(
  ['branch_id', 'user_id'],
  sql`SELECT b.id, b.lat, b.lng, b.time_zone, b.merchant_id, m.name AS merchant_name
    FROM ${openBranch(sql`question.branch_id`, sql`question.user_id`)}`,
)

const CHECK_INS = bulkInsert('check_ins', [
  'id',
  'user_id',
  'branch_id',
  'merchant_id',
  'day',
  'at',
  'xp_awarded',
  'streak_days',
  'covered',
])

async function record(
  tx: Command,
  player: Player,
  branch: Branch,
  accepted: AcceptedCheckIn,
): Promise<CheckInResult> {
  const { day, firstOfDay, payout, toIssue, freezeArmed, usedExtraCheckIn, covered, lost } = accepted
  const { xp, streakDays } = payout
  const { id: branchId, merchantId, merchantName } = branch

  Object.assign(player, accepted.changes)
  tx.writeRow(CHECK_INS, {
    id: tx.id,
    user_id: player.id,
    branch_id: branchId,
    merchant_id: merchantId,
    day,
    at: isoTime(tx.now.getTime()),
    xp_awarded: xp,
    streak_days: streakDays,
    covered,
  })
  const clock = wallClock(tx.now, branch.timeZone)
  tx.report(player, {
    kind: 'checked-in',
    merchantId,
    branchId,
    merchantName,
    branchDay: clock.slice(0, 10),
    branchHour: Number(clock.slice(11, 13)),
    firstOfDay,
    streakDays,
  })
  // The ledger outlives the account, so it is not told where the player stood.
  adjustBalance(tx, player, 'xp', xp, { reason: 'check-in' })
  const bonus = { silver: toIssue.silver, items: toIssue.items.map(platformTemplate) }
  const reward = payReward(tx, player, bonus, 'streak')

  const progress = await tx.settle()
  const { now: at, week, checkInsLeft, tomorrow } = standingAt(player, tx.now)
  return {
    id: tx.id,
    userId: player.id,
    branchId,
    at,
    day,
    xpAwarded: xp,
    streakDays,
    firstOfDay,
    payout,
    reward,
    freezeArmed,
    usedExtraCheckIn,
    covered,
    lost,
    xp: player.xp,
    week,
    checkInsLeft,
    tomorrow,
    progress,
  }
}

async function checkIn(
  tx: Command,
  userId: string,
  input: ParsedInputOf<'POST /check-ins'>,
): Promise<CheckInResult | Refusal> {
  const [player, branch] = await Promise.all([
    tx.lockPlayer(userId),
    tx.readRow<Branch>(BRANCHES, { branch_id: input.branchId, user_id: userId }),
  ])
  if (!branch) {
    tx.leaveAlone(player)
    return new Refusal('branch-not-found')
  }

  const decision = decideCheckIn(player, branch, input, tx.now)
  if (!decision.refusal) return record(tx, player, branch, decision)

  if (decision.timeZone) player.timeZone = decision.timeZone
  else tx.leaveAlone(player)
  return new Refusal(decision.refusal.code, decision.refusal.details)
}

/** Round trips: the session, the lock with the branch, the listeners' reads if any, the writes with the commit. */
export const postCheckIn: Handler<'POST /check-ins'> = ({ command, caller, input }) =>
  command((tx) => checkIn(tx, caller.userId, input), { shares: true })
