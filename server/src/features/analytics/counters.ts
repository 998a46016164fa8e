import type { Activity } from '@stamp/core/rules/activity'
import { isoTime, type LocalDate } from '@stamp/core/rules/dates'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import type { BulkWrite } from '../../db/bulk'
import { sql, type Sql } from '../../db/sql'
import { merchantRoom } from '../../realtime/rooms'

const SHARDS = 8

interface AtBranch {
  merchantId: string
  branchId: string
  branchDay: LocalDate
}

/** An id ends in random digits. */
function shardOf(userId: string): number {
  return parseInt(userId.slice(-2), 16) % SHARDS
}

/** No read, because this runs inside every check-in. Rows are locked in one order, so that none can deadlock. */
const CHECK_INS: BulkWrite = {
  waitsForCommit: true,
  statement: (rows) => sql`
    WITH seen AS (
      SELECT * FROM json_to_recordset(${rows})
        AS seen (user_id uuid, merchant_id uuid, branch_id uuid, day date, shard smallint, at timestamptz)),
    visit AS (
      INSERT INTO visitors AS v (user_id, merchant_id, last_at, last_day)
      SELECT user_id, merchant_id, at, day FROM seen
      ON CONFLICT (user_id, merchant_id) DO UPDATE
        SET last_at = excluded.last_at, last_day = excluded.last_day, day_before = v.last_day
      RETURNING user_id, day_before IS DISTINCT FROM last_day AS has_arrived)
    INSERT INTO daily_figures AS f (merchant_id, day, branch_id, shard, check_ins, arrivals)
    SELECT merchant_id, day, branch_id, shard, count(*),
      count(*) FILTER (WHERE user_id = ANY(ARRAY(SELECT user_id FROM visit WHERE has_arrived)))
    FROM seen GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4
    ON CONFLICT (merchant_id, day, branch_id, shard) DO UPDATE
      SET check_ins = f.check_ins + excluded.check_ins, arrivals = f.arrivals + excluded.arrivals`,
}

function countCheckIn(tx: Command, userId: string, { merchantId, branchId, branchDay }: AtBranch): void {
  const [shard, at] = [shardOf(userId), isoTime(tx.now.getTime())]
  tx.writeRow(CHECK_INS, {
    user_id: userId,
    merchant_id: merchantId,
    branch_id: branchId,
    day: branchDay,
    shard,
    at,
  })
}

function countRedemption(userId: string, { merchantId, branchId, branchDay }: AtBranch, change: number): Sql {
  return sql`
    INSERT INTO daily_figures AS f (merchant_id, day, branch_id, shard, redemptions)
    VALUES (${merchantId}, ${branchDay}, ${branchId}, ${shardOf(userId)}, ${change})
    ON CONFLICT (merchant_id, day, branch_id, shard) DO UPDATE
      SET redemptions = f.redemptions + excluded.redemptions`
}

export function countActivities(tx: Command, player: Player, activities: Activity[]): void {
  for (const activity of activities) {
    if (activity.kind === 'checked-in') {
      countCheckIn(tx, player.id, activity)
      tx.changed(merchantRoom(activity.merchantId))
    } else if (activity.kind === 'coupon-redeemed') {
      tx.write(countRedemption(player.id, activity, activity.undoes ? -1 : 1))
      tx.changed(merchantRoom(activity.merchantId))
    } else if (activity.kind === 'card-redeemed') {
      tx.changed(merchantRoom(activity.merchantId))
    }
  }
}
