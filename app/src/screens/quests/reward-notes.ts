import type { Quest } from '@stamp/core/contract/quests'
import { QUEST } from '@stamp/core/rules/quests'
import { t } from '../../i18n'

/** Why a claim would pay less than the quest promises. */
export function shortfalls(quest: Quest, ownMerchantId: string | null): string[] {
  const { xp, payableXp: payable, state } = quest
  if (state === 'claimed' || (quest.ended && state !== 'completed')) return []
  const notes: string[] = []
  if (quest.merchantId === ownMerchantId) notes.push(t('quests.ownShop'))
  else if (payable < xp) notes.push(t('quests.weeklyLimit', { limit: QUEST.weeklyXp, payable, xp }))
  if (quest.rewardHeld) notes.push(t('quests.rewardHeld'))
  else if (state !== 'available' && quest.rewardsLeft === 0 && !quest.heldUntil)
    notes.push(t('quests.rewardGone'))
  return notes
}
