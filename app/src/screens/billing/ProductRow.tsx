import type { ProductId } from '@stamp/core/rules/products'
import type { ReactElement } from 'react'
import { Button, Row } from '../../components'
import type { RowProps } from '../../components/Row'
import { t } from '../../i18n'
import { makeStyles } from '../../theme'
import { productName } from './purchases'
import type { Store } from './StoreFront'

interface ProductRowProps extends Pick<RowProps, 'icon' | 'leading' | 'subtitle'> {
  store: Store
  productId: ProductId
}

export function ProductRow({ store, productId, ...row }: ProductRowProps): ReactElement {
  const styles = useStyles()
  const name = productName(productId)
  const price = store.priceOf(productId)
  const action = price !== undefined && (
    <Button
      small
      label={price}
      spokenLabel={t('billing.buyFor', { name, price })}
      onPress={() => store.buy(productId)}
      style={styles.price}
    />
  )
  return <Row {...row} title={name} action={action} />
}

const useStyles = makeStyles(() => ({ price: { minWidth: 84 } }))
