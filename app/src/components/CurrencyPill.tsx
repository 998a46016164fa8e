import type { ReactElement } from 'react'
import { formatNumber, t } from '../i18n'
import { Pill } from './Pill'
import type { PressHandler } from './usePress'

interface CurrencyPillProps {
  currency: 'gold' | 'silver'
  amount: number
  onPress?: PressHandler
}

export function CurrencyPill({ currency, amount, onPress }: CurrencyPillProps): ReactElement {
  return (
    <Pill
      icon="disc"
      label={formatNumber(amount)}
      spokenLabel={t(`common.${currency}`, { amount })}
      tone={amount < 0 ? 'error' : 'accent'}
      onPress={onPress}
    />
  )
}
