import { insertRow, sql } from '../../src/db/sql'
import type { Person } from '../../src/stand-in/client'
import type { World } from './world'

export async function holdingOf(world: World, itemId: string) {
  const item = await world.db.row<{ ownerId: string; state: string; code: string | null }>(
    sql`SELECT owner_id, state, code FROM items WHERE id = ${itemId}`,
  )
  if (!item) throw new Error(`There is no item ${itemId}`)
  return item
}

export async function block(world: World, blocker: Person, targetId: string) {
  await world.db.rows(insertRow('blocks', { blockerId: blocker.id, targetId, at: world.now }))
}

/** Changes only the account's status, so an open socket stays open. */
export async function suspend(world: World, person: Person) {
  await world.db.rows(sql`UPDATE users SET status = 'suspended' WHERE id = ${person.id}`)
}

/** A new party. Its first member owns it. */
export async function partyOf(owner: Person, ...others: Person[]) {
  const party = await owner.call('POST /parties', { name: 'Quayside Crew' })
  for (const member of others) await member.call('POST /parties/join', { inviteCode: party.inviteCode })
  return party
}

export async function moderatorOf(world: World) {
  const person = await world.player()
  await world.db.rows(sql`UPDATE users SET roles = '{player,moderator}' WHERE id = ${person.id}`)
  return person
}
