import { randomInt } from 'node:crypto'
import { CODE_ALPHABET } from '@stamp/core/rules/codes'
import type { Person } from '../../src/stand-in/client'
import type { Shop, World } from './world'

export function poolOf(weights: Record<string, number>) {
  return Object.entries(weights).map(([templateId, weight]) => ({ templateId, weight }))
}

export async function giveOne(world: World, person: Person, template: string) {
  const [id] = await world.give(person, template)
  return id!
}

/** Mints a gacha at 3 stamps a play. `seat` gives a new player its pass and some stamps. */
export async function machine(
  world: World,
  shop: Shop,
  weights: Record<string, number>,
  fields: object = {},
) {
  const stamp = await shop.mint('stamp')
  const templateId = await shop.mint('gacha', { stampCost: 3, gachaPool: poolOf(weights), ...fields })
  async function seat(stamps: number) {
    const player = await world.player()
    const id = await giveOne(world, player, templateId)
    await world.give(player, stamp, stamps)
    return {
      player,
      id,
      offer: () => player.call('GET /items/:id/draw', { id }),
      play: (oddsVersion?: string) => player.send('POST /items/:id/play', { id, oddsVersion }),
    }
  }
  return { templateId, seat }
}

/** Random characters for codes, but always the last ticket of a draw: the commonest prize of the lowest rarity. */
export function unlucky(below: number) {
  return below === CODE_ALPHABET.length ? randomInt(below) : below - 1
}
