import type { OutputOf } from '@stamp/core/contract/index'
import type { PushMessage } from '@stamp/core/contract/inbox'
import type { Activity } from '@stamp/core/rules/activity'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import type { Reader } from '../../db/database'
import { insertRow, sql } from '../../db/sql'
import { newId } from '../../ids'
import { userRoom } from '../../realtime/rooms'

type PushSettings = OutputOf<'GET /me/notifications'>

export async function readPushSettings(db: Reader, userId: string): Promise<PushSettings> {
  const chosen = await db.row<PushSettings>(
    sql`SELECT gift, sale FROM push_settings WHERE user_id = ${userId}`,
  )
  return chosen ?? { gift: true, sale: true }
}

/** Files the notice that an activity calls for, and gives the push to go with it. */
function fileNotice(tx: Command, userId: string, activity: Activity): PushMessage[] {
  const isSale = activity.kind === 'traded' && activity.role === 'seller'
  if (activity.kind !== 'gift-received' && !isSale) return []
  const { templateId, name, platformKey } = activity.item
  const item = { name, platformKey }
  const notice = { id: newId(), userId, templateId, at: tx.now }
  if (activity.kind === 'gift-received') {
    tx.write(insertRow('notices', { ...notice, kind: 'gift', fromUserId: activity.fromUserId }))
    return [{ kind: 'gift', item, fromHandle: activity.fromHandle }]
  }
  const { currency, net } = activity
  tx.write(insertRow('notices', { ...notice, kind: 'sale', currency, net }))
  return [{ kind: 'sale', item, currency, net }]
}

export async function deliverNotices(tx: Command, player: Player, activities: Activity[]): Promise<void> {
  const messages = activities.flatMap((activity) => fileNotice(tx, player.id, activity))
  if (messages.length === 0) return
  const wanted = await readPushSettings(tx, player.id)
  for (const message of messages.filter(({ kind }) => wanted[kind])) {
    tx.afterCommit((realtime) => {
      realtime.io.to(userRoom(player.id)).emit('push', message)
      return tx.ports.push(player.id, message)
    })
  }
}
