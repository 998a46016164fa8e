import type { InputOf } from '@stamp/core/contract/index'
import type { Person } from '../../src/stand-in/client'
import type { Shop } from './world'

type QuestFields = Partial<InputOf<'POST /merchants/:id/quests'>>

/** Unless told otherwise: one check-in, for 40 XP and a new coupon. */
export async function offerQuest(shop: Shop, fields: QuestFields = {}) {
  return shop.owner.send('POST /merchants/:id/quests', {
    id: shop.merchantId,
    title: 'Morning regular',
    steps: [{ kind: 'checkin', count: 1 }],
    xp: 40,
    ...fields,
    rewardTemplateId: fields.rewardTemplateId ?? (await shop.mint('coupon', { name: 'Free flat white' })),
  })
}

/** Starts a quest, has these players accept it, and gives its id. */
export async function startQuest(shop: Shop, fields: QuestFields = {}, ...takers: Person[]) {
  const { status, body } = await offerQuest(shop, fields)
  if (status >= 400) throw new Error(JSON.stringify(body))
  for (const taker of takers) await taker.call('POST /quests/:id/accept', { id: body.id })
  return body.id
}

export const accept = (player: Person, id: string) => player.send('POST /quests/:id/accept', { id })
export const claim = (player: Person, id: string) => player.send('POST /quests/:id/claim', { id })
export const questOf = (player: Person, id: string) => player.call('GET /quests/:id', { id })
export const claimAchievement = (player: Person, id: string) =>
  player.send('POST /achievements/:id/claim', { id })
