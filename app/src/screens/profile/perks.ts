import { perksForRank, type Perks } from '@stamp/core/rules/ranks'
import { t } from '../../i18n'

const ALL_PERKS = ['dailyCheckIns', 'questSlots', 'marketTier'] as const

/** Such as "2 check-ins a day · 3 quest slots". */
export function describePerks(rankIndex: number, which: readonly (keyof Perks)[] = ALL_PERKS): string {
  const perks = perksForRank(rankIndex)
  const texts = which.map((perk) => t(`perk.${perk}`, { count: perks[perk] }))
  // A line breaks between two perks rather than inside one.
  return texts.map((text) => text.replaceAll(' ', '\u00a0')).join(' · ')
}
