import type { Quest, QuestTerms, StepView } from '@stamp/core/contract/quests'
import { formatDate, itemName, t, joinFacts } from '../../i18n'

export function stepText({ kind, targetName, count }: StepView): string {
  if (targetName === null) return t(`quests.step.${kind}Any`, { count })
  return t(`quests.step.${kind}`, { count, name: targetName })
}

export function xpText(amount: number): string {
  return `+${t('common.xp', { amount })}`
}

export function endText({ ended, lastDay }: QuestTerms): string | null {
  if (ended) return t('quests.ended')
  return lastDay && t('quests.endsOn', { date: formatDate(lastDay, 'day') })
}

/** Where the player stands, or what the quest offers, in a few words. */
export function standingText({ state, steps, stepCounts, reward, payableXp }: Quest): string {
  if (state === 'completed') return t('quests.ready')
  if (state !== 'active') return joinFacts(itemName(reward), payableXp > 0 && xpText(payableXp))
  const [first] = steps
  if (first && steps.length === 1) {
    const value = stepCounts[0] ?? 0
    if (first.kind === 'checkin') return t('quests.tally.checkin', { value, count: first.count })
    return joinFacts(stepText(first), t('quests.outOf', { value, goal: first.count }))
  }
  const done = steps.filter((step, index) => stepCounts[index] === step.count).length
  return t('quests.tally.steps', { value: done, count: steps.length })
}
