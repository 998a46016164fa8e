import type { Activity } from '@stamp/core/rules/activity'
import type { LocalDate } from '@stamp/core/rules/dates'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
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

function rowOrder(userId: string, { branchId, branchDay }: AtBranch): string {
  return `${branchId} ${branchDay} ${shardOf(userId)}`
}

/** One statement and no read, because this runs inside every check-in. */
function countCheckIn(userId: string, { merchantId, branchId, branchDay }: AtBranch, now: Date): Sql {
  return sql`
    WITH visit AS (
      INSERT INTO visitors AS v (user_id, merchant_id, last_at, last_day)
      VALUES (${userId}, ${merchantId}, ${now}, ${branchDay})
      ON CONFLICT (user_id, merchant_id) DO UPDATE
        SET last_at = excluded.last_at, last_day = excluded.last_day, day_before = v.last_day
      RETURNING (day_before IS DISTINCT FROM last_day)::int AS arrivals)
    INSERT INTO daily_figures AS f (merchant_id, day, branch_id, shard, check_ins, arrivals)
    VALUES (${merchantId}, ${branchDay}, ${branchId}, ${shardOf(userId)}, 1, (SELECT arrivals FROM visit))
    ON CONFLICT (merchant_id, day, branch_id, shard) DO UPDATE
      SET check_ins = f.check_ins + 1, arrivals = f.arrivals + excluded.arrivals`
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
      tx.writeLast(rowOrder(player.id, activity), countCheckIn(player.id, activity, tx.now))
      tx.changed(merchantRoom(activity.merchantId))
    } else if (activity.kind === 'coupon-redeemed') {
      tx.writeLast(
        rowOrder(player.id, activity),
        countRedemption(player.id, activity, activity.undoes ? -1 : 1),
      )
      tx.changed(merchantRoom(activity.merchantId))
    } else if (activity.kind === 'card-redeemed') {
      tx.changed(merchantRoom(activity.merchantId))
    }
  }
}
