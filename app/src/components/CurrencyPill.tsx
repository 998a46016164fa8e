import type { ReactElement } from 'react'
import { formatNumber, t } from '../i18n'
import { Coin } from './art/Coin'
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
      leading={<Coin currency={currency} size={18} />}
      label={formatNumber(amount)}
      spokenLabel={t(`common.${currency}`, { amount })}
      tone={amount < 0 ? 'error' : 'accent'}
      onPress={onPress}
    />
  )
}
