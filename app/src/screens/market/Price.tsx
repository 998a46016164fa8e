import type { Currency } from '@stamp/core/rules/market'
import type { ReactElement } from 'react'
import { Pill } from '../../components'
import { Coin } from '../../components/art'
import { formatNumber, t } from '../../i18n'

interface Amount {
  currency: Currency
  price: number
}

/** "80 gold". */
export function priceText({ currency, price }: Amount): string {
  return t(`common.${currency}`, { amount: price })
}

export function Price(amount: Amount): ReactElement {
  return (
    <Pill
      leading={<Coin currency={amount.currency} size={18} />}
      label={formatNumber(amount.price)}
      spokenLabel={priceText(amount)}
      tone={amount.currency}
    />
  )
}
