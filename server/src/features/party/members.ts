import type { Party } from '@stamp/core/contract/party'
import { randomCharacters } from '@stamp/core/rules/codes'
import { PARTY } from '@stamp/core/rules/party'
import { rankForXp } from '@stamp/core/rules/ranks'
import type { Command } from '../../command/command'
import type { Player } from '../../command/player'
import type { Reader } from '../../db/database'
import { insertRow, sql, updateRow, type Sql } from '../../db/sql'
import { notBlocked } from '../../db/visibility'
import type { Handler } from '../../http/feature'
import { newId } from '../../ids'
import { userRoom } from '../../realtime/rooms'
import { refuse } from '../../refusal'

export const partyRoom = (partyId: string): string => `party:${partyId}`

/** An expression for the id of a user's party, or null. */
export function partyIdOf(userId: string): Sql {
  return sql`(SELECT party_id FROM party_members WHERE user_id = ${userId})`
}

/** The viewer's party, without the members whom the viewer may not see. */
export async function readParty(db: Reader, viewerId: string): Promise<Party | null> {
  const [party, everyone] = await Promise.all([
    db.row<Pick<Party, 'id' | 'name' | 'inviteCode' | 'ownerId'>>(
      sql`SELECT id, name, invite_code, owner_id FROM parties WHERE id = ${partyIdOf(viewerId)}`,
    ),
    db.rows<{ id: string; handle: string; xp: number; visible: boolean }>(sql`
      SELECT u.id, u.handle, u.xp, u.status = 'active' AND ${notBlocked(viewerId, sql`u.id`)} AS visible
      FROM party_members p JOIN users u ON u.id = p.user_id
      WHERE p.party_id = ${partyIdOf(viewerId)} ORDER BY p.join_id`),
  ])
  if (!party) return null
  const members = everyone
    .filter((member) => member.visible)
    .map(({ id, handle, xp }) => ({ id, handle, rankIndex: rankForXp(xp) }))
  return { ...party, members, memberIds: members.map((member) => member.id), placesTaken: everyone.length }
}

async function requireParty(tx: Command, player: Player): Promise<Party> {
  return (await readParty(tx, player.id)) ?? refuse('no-party')
}

/** The locked player's party, which must hold this other member in plain sight. */
export async function requireFellowMember(tx: Command, player: Player, otherId: string): Promise<void> {
  const party = await readParty(tx, player.id)
  if (otherId === player.id || !party?.memberIds.includes(otherId)) refuse('not-fellow-member')
}

function lockParty(tx: Command, matching: Sql): Promise<{ id: string; ownerId: string } | undefined> {
  return tx.row(sql`SELECT id, owner_id FROM parties WHERE ${matching} FOR NO KEY UPDATE`)
}

/** Those who can still play come first, then by standing. */
async function memberIdsOf(tx: Command, partyId: string): Promise<string[]> {
  const members = await tx.rows<{ id: string }>(sql`
    SELECT u.id FROM party_members p JOIN users u ON u.id = p.user_id
    WHERE p.party_id = ${partyId} ORDER BY u.status <> 'active', p.join_id`)
  return members.map((member) => member.id)
}

function tellMembers(tx: Command, memberIds: string[]): void {
  for (const id of memberIds) tx.changed(userRoom(id))
}

function admit(tx: Command, player: Player, partyId: string): Promise<Party> {
  player.partyId = partyId
  tx.write(insertRow('party_members', { partyId, userId: player.id, joinId: newId() }))
  tx.afterCommit(({ io }) => io.in(userRoom(player.id)).socketsJoin(partyRoom(partyId)))
  tx.report(player, { kind: 'joined-party' })
  return requireParty(tx, player)
}

export const create: Handler<'POST /parties'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(caller.userId)
    if (player.partyId) refuse('already-in-party')
    const id = newId()
    const inviteCode = randomCharacters(PARTY.codeLength, tx.ports.randomInt)
    tx.write(
      insertRow('parties', { id, name: input.name, inviteCode, ownerId: player.id, createdAt: tx.now }),
    )
    return admit(tx, player, id)
  })

export const join: Handler<'POST /parties/join'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(caller.userId)
    if (player.partyId) refuse('already-in-party')
    const party = await lockParty(tx, sql`invite_code = ${input.inviteCode}`)
    if (!party) refuse('invite-unknown', { field: 'inviteCode' })
    const memberIds = await memberIdsOf(tx, party.id)
    if (memberIds.length >= PARTY.maxMembers)
      refuse('party-full', { field: 'inviteCode', max: PARTY.maxMembers })
    tellMembers(tx, memberIds)
    return admit(tx, player, party.id)
  })

/** The last member to leave ends the party. Its feed is left to the sweep. */
export async function leaveParty(tx: Command, player: Player): Promise<void> {
  const party = (await lockParty(tx, sql`id = ${player.partyId}`)) ?? refuse('no-party')
  player.partyId = null
  tx.write(sql`DELETE FROM party_members WHERE user_id = ${player.id}`)
  const remaining = await memberIdsOf(tx, party.id)
  const [heir] = remaining
  if (!heir) tx.write(sql`DELETE FROM parties WHERE id = ${party.id}`)
  else if (party.ownerId === player.id) tx.write(updateRow('parties', party.id, { ownerId: heir }))
  tx.afterCommit(({ io }) => io.in(userRoom(player.id)).socketsLeave(partyRoom(party.id)))
  tellMembers(tx, remaining)
}

export const handOver: Handler<'POST /party/hand-over'> = ({ command, caller, input }) =>
  command(async (tx) => {
    const player = await tx.lockPlayer(caller.userId)
    const party = (await lockParty(tx, sql`id = ${player.partyId}`)) ?? refuse('no-party')
    if (party.ownerId !== player.id) refuse('not-allowed')
    await requireFellowMember(tx, player, input.userId)
    tx.write(updateRow('parties', party.id, { ownerId: input.userId }))
    tellMembers(tx, await memberIdsOf(tx, party.id))
    return requireParty(tx, player)
  })
