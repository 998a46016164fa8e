import type { ItemTemplate } from '@stamp/core/contract/minting'
import { formatDate, t, joinFacts } from '../../i18n'

type Stocked = Pick<ItemTemplate, 'supply' | 'unitsLeft'>

export function stockText({ supply, unitsLeft }: Stocked): string {
  if (supply === null) return t('minting.fact.unlimited')
  if (unitsLeft === null) return t('minting.fact.edition', { supply })
  return t('draws.left', { left: unitsLeft, supply })
}

export function expiryText({
  expiresOn,
  validDays,
}: Pick<ItemTemplate, 'expiresOn' | 'validDays'>): string | null {
  if (expiresOn) return t('minting.fact.until', { date: formatDate(expiresOn) })
  return validDays ? t('minting.fact.validDays', { count: validDays }) : null
}

/** One line that tells a merchant's items apart. */
export function templateLine(template: ItemTemplate): string {
  return joinFacts(
    t(`itemType.${template.type}`),
    template.supply !== null && stockText(template),
    template.retiredAt ? t('minting.fact.retired') : expiryText(template),
  )
}
