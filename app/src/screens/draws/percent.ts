import { percentOf } from '@stamp/core/rules/draws'
import { currentLanguage, t } from '../../i18n'

export function formatChance(chance: number): string {
  const percent = percentOf(chance).toLocaleString(currentLanguage(), { maximumFractionDigits: 10 })
  return t('draws.percent', { percent })
}
