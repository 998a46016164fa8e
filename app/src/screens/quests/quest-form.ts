import type { Step, StepKind } from '@stamp/core/rules/quests'

/** Each kind keeps its own target, so that changing the kind and back loses nothing. */
export interface StepValues {
  kind: StepKind
  /** For collecting and redeeming: any stamp or coupon counts. */
  any: boolean
  targets: Record<StepKind, string | null>
  count: number | null
}

export interface QuestValues {
  title: string
  steps: StepValues[]
  rewardTemplateId: string | null
  xp: number | null
  endsAt: string
}

export function newStep(kind: StepKind): StepValues {
  return { kind, any: true, targets: { checkin: null, collect: null, redeem: null }, count: 1 }
}

export function toStep({ kind, any, targets, count }: StepValues): Step {
  return { kind, targetId: any && kind !== 'checkin' ? null : targets[kind], count: count ?? 0 }
}

/** The form's field for one that the server names. */
export function formField(serverField: string, steps: StepValues[]): string {
  return serverField.replace(
    /^steps\.(\d+)\.targetId$/,
    (_, index: string) => `steps.${index}.targets.${steps[Number(index)]?.kind}`,
  )
}
