import { FEE_PERCENT, splitPrice, type Currency } from '@stamp/core/rules/market'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Card, Text } from '../../components'
import { Coin } from '../../components/art'
import { t } from '../../i18n'
import { makeStyles } from '../../theme'
import { priceText } from './Price'

/** What a sale pays its seller. With no price yet, it shows dashes. */
export function Proceeds({ currency, price }: { currency: Currency; price: number | null }): ReactElement {
  const styles = useStyles()
  const split = price === null ? null : splitPrice(price)
  const show = (amount: number | null | undefined): string =>
    typeof amount === 'number' ? priceText({ currency, price: amount }) : '–'
  return (
    <Card>
      <View accessible style={styles.line}>
        <Text tone="muted" style={styles.name}>
          {t('market.buyerPays')}
        </Text>
        <Text>{show(price)}</Text>
      </View>
      <View accessible style={styles.line}>
        <Text tone="muted" style={styles.name}>
          {t('market.fee', { percent: FEE_PERCENT })}
        </Text>
        <Text>{show(split?.fee)}</Text>
      </View>
      <View accessible aria-live="polite" style={[styles.line, styles.total]}>
        <Text variant="strong" style={styles.name}>
          {t('market.youReceive')}
        </Text>
        <Coin currency={currency} size={22} />
        <Text variant="name" tone="accent">
          {show(split?.net)}
        </Text>
      </View>
    </Card>
  )
}

const useStyles = makeStyles(({ color, space }) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderColor: color.outline },
}))
