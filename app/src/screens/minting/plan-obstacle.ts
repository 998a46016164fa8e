import type { MintAllowance } from '@stamp/core/contract/minting'
import type { Rarity } from '@stamp/core/rules/items'
import { allowsRarity, PLANS } from '@stamp/core/rules/plans'
import { t } from '../../i18n'

/** Why the plan does not allow this, if it does not. */
export function planObstacle(
  { planTier, quotaLeft }: MintAllowance,
  cost: number,
  rarity?: Rarity,
): string | null {
  if (rarity && !allowsRarity(planTier, rarity)) {
    return t('minting.quota.rarity', {
      rarity: t(`rarity.${rarity}`),
      max: t(`rarity.${PLANS[planTier].maxRarity}`),
    })
  }
  const left = Math.max(0, quotaLeft)
  return cost > left ? t('minting.quota.spent', { cost, left }) : null
}
