import type { Activity } from './activity'
import { DAY_MS } from './dates'

export const QUEST = {
  xp: { min: 10, max: 200 },
  stepCount: { min: 1, max: 100 },
  /** The most XP that one merchant's quests give a player from Monday to Sunday. */
  weeklyXp: 500,
  /** How long a limited reward stays set aside after accepting. */
  holdMs: 30 * DAY_MS,
  maxRunning: 20,
} as const

export const STEP_KINDS = ['checkin', 'collect', 'redeem'] as const
export type StepKind = (typeof STEP_KINDS)[number]

export interface Step {
  kind: StepKind
  /** A branch, an item or a coupon. Null means any of the merchant's branches, stamps or coupons. */
  targetId: string | null
  count: number
}

/** Why a running quest cannot be accepted. Each is also its refusal. */
export const QUEST_OBSTACLES = ['quest-reward-gone', 'quest-step-impossible', 'quest-paused'] as const
export type QuestObstacle = (typeof QUEST_OBSTACLES)[number]

/** An activity as a quest sees it. */
export interface Deed {
  kind: StepKind
  merchantId: string
  targetId: string
  /** Whether a step with no target counts it. */
  countsAsAny: boolean
  amount: number
  undoes?: string
}

export function deedOf(activity: Activity): Deed | null {
  const { undoes } = activity
  switch (activity.kind) {
    case 'checked-in': {
      const { merchantId, branchId } = activity
      return { kind: 'checkin', merchantId, targetId: branchId, countsAsAny: true, amount: 1, undoes }
    }
    case 'collected': {
      const { merchantId, templateId, type } = activity.item
      if (merchantId === null) return null
      const countsAsAny = type === 'stamp'
      return {
        kind: 'collect',
        merchantId,
        targetId: templateId,
        countsAsAny,
        amount: activity.count,
        undoes,
      }
    }
    case 'coupon-redeemed': {
      const { merchantId, item } = activity
      return { kind: 'redeem', merchantId, targetId: item.templateId, countsAsAny: true, amount: 1, undoes }
    }
    default:
      return null
  }
}

/** Counts run on past their goal, so that undoing a surplus leaves the step done. */
export function countsAfter(steps: Step[], counts: number[], deed: Deed): number[] {
  return steps.map((step, index) => {
    const fits =
      step.kind === deed.kind && (step.targetId ? step.targetId === deed.targetId : deed.countsAsAny)
    const change = deed.undoes ? -deed.amount : deed.amount
    return Math.max(0, (counts[index] ?? 0) + (fits ? change : 0))
  })
}

/** All steps as one bar. The quest is finished when `value` reaches `goal`. */
export function overall(steps: Step[], counts: number[]): { value: number; goal: number } {
  return {
    value: steps.reduce((sum, step, index) => sum + Math.min(step.count, counts[index] ?? 0), 0),
    goal: steps.reduce((sum, step) => sum + step.count, 0),
  }
}

export function payableXp(xp: number, isOwnShop: boolean, paidThisWeek: number): number {
  return isOwnShop ? 0 : Math.max(0, Math.min(xp, QUEST.weeklyXp - paidThisWeek))
}

/** The index of the first step that repeats an earlier one, or -1. Twins would fill together. */
export function repeatedStep(steps: Pick<Step, 'kind' | 'targetId'>[]): number {
  return steps.findIndex((step, index) =>
    steps.slice(0, index).some(({ kind, targetId }) => kind === step.kind && targetId === step.targetId),
  )
}
