import { perksForRank, type Perks } from '@stamp/core/rules/ranks'
import { t } from '../../i18n'

const ALL_PERKS = ['dailyCheckIns', 'questSlots', 'marketTier'] as const

/** Such as "2 check-ins a day · 3 quest slots". */
export function describePerks(rankIndex: number, which: readonly (keyof Perks)[] = ALL_PERKS): string {
  const perks = perksForRank(rankIndex)
  return which.map((perk) => t(`perk.${perk}`, { count: perks[perk] })).join(' · ')
}
