import { rarityLevel, type ItemType, type Rarity } from './items'

export const PLAN_TIERS = ['free', 'basic', 'pro'] as const
export type PlanTier = (typeof PLAN_TIERS)[number]

export interface PlanLimits {
  maxRarity: Rarity
  branches: number
  devicesPerBranch: number
  analyticsDays: number
  includedQuota: number
}

export const PLANS: Record<PlanTier, PlanLimits> = {
  free: { maxRarity: 'uncommon', branches: 1, devicesPerBranch: 1, analyticsDays: 7, includedQuota: 200 },
  basic: { maxRarity: 'rare', branches: 5, devicesPerBranch: 3, analyticsDays: 90, includedQuota: 2000 },
  pro: {
    maxRarity: 'legendary',
    branches: 25,
    devicesPerBranch: 10,
    analyticsDays: 365,
    includedQuota: 20_000,
  },
}

/** A paid plan past its end counts as the free one. */
export function tierInForce(plan: { planTier: PlanTier; planExpiresAt: string | null }, now: Date): PlanTier {
  const lapsed = plan.planExpiresAt !== null && Date.parse(plan.planExpiresAt) <= now.getTime()
  return lapsed ? 'free' : plan.planTier
}

export function allowsRarity(tier: PlanTier, rarity: Rarity): boolean {
  return rarityLevel(rarity) <= rarityLevel(PLANS[tier].maxRarity)
}

interface Charged {
  type: ItemType
  supply: number | null
}

/** A limited template pays for its whole supply up front. */
export function quotaToMint(template: Charged): number {
  return template.supply ?? 1
}

/** Till stamps and gacha passes are free, and a limited template has already paid. */
export function quotaPerUnit(template: Charged): number {
  return template.supply !== null || template.type === 'stamp' || template.type === 'gacha' ? 0 : 1
}
