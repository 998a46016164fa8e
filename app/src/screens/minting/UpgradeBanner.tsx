import type { MintAllowance } from '@stamp/core/contract/minting'
import type { Rarity } from '@stamp/core/rules/items'
import { allowsRarity, PLANS } from '@stamp/core/rules/plans'
import type { ReactElement } from 'react'
import { Banner } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'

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

export function UpgradeBanner({ reason }: { reason: string }): ReactElement {
  const action = { label: t('minting.quota.upgrade'), onPress: () => go.to('Plan') }
  return <Banner icon="lock" message={reason} action={action} />
}
