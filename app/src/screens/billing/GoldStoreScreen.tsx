import { productsOfKind } from '@stamp/core/rules/products'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Banner, Card, Row, Screen, Text, Tray } from '../../components'
import { Coin } from '../../components/art'
import { formatNumber, refusalText, t } from '../../i18n'
import { go } from '../../navigation/go'
import { useMe } from '../../state'
import { makeStyles } from '../../theme'
import { ProductRow } from './ProductRow'
import { StoreFront } from './StoreFront'

const COIN = { size: 28, step: 8 }

function CoinPile({ coins }: { coins: number }): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.pile}>
      {Array.from({ length: coins }, (_, index) => (
        <View key={index} style={index > 0 && styles.overlapping}>
          <Coin currency="gold" size={COIN.size} />
        </View>
      ))}
    </View>
  )
}

export function GoldStoreScreen(): ReactElement {
  const styles = useStyles()
  const { gold } = useMe()
  return (
    <Screen title={t('billing.goldStore')}>
      <Card accessible role="img" aria-label={t('billing.youHave', { amount: gold })} style={styles.balance}>
        <Coin currency="gold" size={56} />
        <View style={styles.figures}>
          <Text variant="figure" tone={gold < 0 ? 'error' : 'accent'}>
            {formatNumber(gold)}
          </Text>
          <Text variant="caption">{t('billing.yourGold')}</Text>
        </View>
      </Card>
      {gold < 0 && <Banner tone="error" message={refusalText('gold-owed')} />}
      <StoreFront otherwise={t('billing.goldOtherwise')}>
        {(store) => (
          <Tray>
            {productsOfKind('gold').map(({ id }, index) => (
              <ProductRow key={id} store={store} productId={id} leading={<CoinPile coins={index + 1} />} />
            ))}
          </Tray>
        )}
      </StoreFront>
      <Row
        leading={<Coin currency="silver" size={COIN.size} />}
        title={t('billing.silverTitle')}
        subtitle={t('billing.silverHint')}
        onPress={() => go.to('Achievements')}
      />
    </Screen>
  )
}

const useStyles = makeStyles(({ space }) => ({
  balance: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg },
  figures: { flex: 1 },
  pile: { flexDirection: 'row', justifyContent: 'center', width: COIN.size + 4 * COIN.step },
  overlapping: { marginLeft: COIN.step - COIN.size },
}))
