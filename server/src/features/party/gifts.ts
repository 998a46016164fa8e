import { insertRow } from '../../db/sql'
import { alreadyHeld, readItem, requireOwned, transferItem, usableItem } from '../../economy/items'
import { activityItemOf, summaryOf } from '../../economy/templates'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { refuse } from '../../refusal'
import { readParty, requireFellowMember } from './members'

export const recipients: Handler<'GET /items/:id/recipients'> = async ({ db, caller, input, now }) => {
  const [item, party] = await Promise.all([
    readItem(db, caller.userId, input.id, now),
    readParty(db, caller.userId),
  ])
  requireOwned(item, now)
  const { id, serial, expiresAt, template } = item
  if (!template.transferable) refuse('not-transferable')
  const fellows = party?.members.filter((member) => member.id !== caller.userId) ?? []
  return {
    item: { ...summaryOf(template), id, serial, expiresAt },
    inParty: party !== null,
    recipients: await Promise.all(
      fellows.map(async (member) => ({
        ...member,
        alreadyHeld: (await alreadyHeld(db, member.id, [template], now)).size > 0,
      })),
    ),
  }
}

export const gift: Handler<'POST /items/:id/gift'> = ({ command, caller, input }) =>
  command(async (tx) => {
    // Joining and leaving take the player's own lock, so neither membership can change from here on.
    const [giver, receiver] = await tx.lockPair(caller.userId, input.toUserId)
    const item = await usableItem(tx, giver, input.id)
    await requireFellowMember(tx, giver, receiver.id)
    await transferItem(tx, item, receiver, 'gift')
    const at = tx.now.toISOString()
    const record = { id: newId(), fromId: giver.id, toId: receiver.id, itemInstanceId: item.id, at }
    tx.write(insertRow('gifts', record))
    const given = activityItemOf(item.template)
    tx.report(giver, { kind: 'gifted', item: given, toUserId: receiver.id })
    tx.report(receiver, {
      kind: 'gift-received',
      item: given,
      itemId: item.id,
      fromUserId: giver.id,
      fromHandle: giver.handle,
    })
    return record
  })
