import type { Currency } from '@stamp/core/rules/market'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../../components'
import { Coin } from '../../components/art'
import { formatNumber, t } from '../../i18n'
import { makeStyles } from '../../theme'

interface Amount {
  currency: Currency
  price: number
}

/** "80 gold". */
export function priceText({ currency, price }: Amount): string {
  return t(`common.${currency}`, { amount: price })
}

/** It wraps where a pill would cut it short, since a price must be read whole. */
export function Price(amount: Amount): ReactElement {
  const styles = useStyles()
  return (
    <View accessible role="img" aria-label={priceText(amount)} style={styles.price}>
      <Coin currency={amount.currency} size={20} />
      <Text variant="button" tone={amount.currency} style={styles.amount}>
        {formatNumber(amount.price)}
      </Text>
    </View>
  )
}

const useStyles = makeStyles(() => ({
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, maxWidth: '100%' },
  amount: { flexShrink: 1 },
}))
