import type { Activity } from '@stamp/core/rules/activity'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import { userRoom } from '../../realtime/rooms'

/** Lets what a till gives land on the player's screen while they still stand there. */
export function announceGrants(tx: Command, player: Player, activities: Activity[]): void {
  for (const activity of activities) {
    if (activity.kind !== 'collected' || activity.source !== 'till') continue
    if (activity.undoes || activity.branchId === null) continue
    const grant = { id: tx.id, item: activity.item, count: activity.count }
    tx.afterCommit((realtime) => realtime.io.to(userRoom(player.id)).emit('granted', grant))
  }
}
