import { RARITIES, type Rarity } from '@stamp/core/rules/items'
import { t } from '../../i18n'

/** "Epic or better". Nothing is better than the top rarity. */
export function rarityFloor(rarity: Rarity): string {
  const name = t(`rarity.${rarity}`)
  return rarity === RARITIES.at(-1) ? name : t('draws.orBetter', { rarity: name })
}
