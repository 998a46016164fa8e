import type { ProductId } from '@stamp/core/rules/products'
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { Banner, Button, Loaded, Spinner } from '../../components'
import type { StoreProduct } from '../../device/billing'
import { refusalText, t } from '../../i18n'
import { toast, useMe, useRead } from '../../state'
import { useStatus } from '../../state/store'
import { billingFor, buy, restore, unconfirmedReceipts } from './purchases'

export interface Store {
  /** Undefined for what cannot be bought here. */
  priceOf: (productId: ProductId) => string | undefined
  buy: (productId: ProductId) => Promise<void>
}

interface StoreFrontProps {
  /** Added to the note that purchases are not set up. */
  otherwise: string
  children: (store: Store) => ReactNode
}

function OpenStore(props: StoreFrontProps & { setUp: boolean; isStandIn: boolean }): ReactElement {
  const { setUp, isStandIn, otherwise, children } = props
  const { id: userId } = useMe()
  const billing = useMemo(() => billingFor(userId, isStandIn), [userId, isStandIn])
  // Moves on whenever reads go stale, as they do when a receipt is settled.
  const epoch = useStatus((status) => status.epoch)
  const [products, setProducts] = useState<StoreProduct[] | 'failed'>()
  const [unconfirmed, setUnconfirmed] = useState(0)
  const [tries, setTries] = useState(0)
  const [running, setRunning] = useState(0)

  useEffect(() => {
    billing.listProducts().then(setProducts, () => setProducts('failed'))
  }, [billing, tries])
  useEffect(() => {
    // A receipt on its first way to the server is no news, and a note would move the buttons under the thumb.
    if (running === 0) void unconfirmedReceipts(userId).then((receipts) => setUnconfirmed(receipts.length))
  }, [userId, epoch, running])

  async function inStore(work: Promise<void>): Promise<void> {
    setRunning((count) => count + 1)
    await work.catch(() => toast(t('billing.storeFailed'), 'error'))
    setRunning((count) => count - 1)
  }

  if (products === undefined) return <Spinner />
  if (products === 'failed') {
    const retry = { label: t('common.retry'), onPress: () => setTries(tries + 1) }
    return <Banner tone="error" message={t('billing.storeFailed')} action={retry} />
  }
  const onSale = setUp ? products : []
  const restoreAll = (): Promise<void> => inStore(restore(billing, userId))
  return (
    <>
      {onSale.length === 0 && <Banner message={`${refusalText('purchases-not-set-up')} ${otherwise}`} />}
      {onSale.length > 0 && isStandIn && <Banner tone="muted" message={t('billing.testStore')} />}
      {unconfirmed > 0 && (
        <Banner
          icon="clock"
          message={t('billing.unconfirmed', { count: unconfirmed })}
          action={{ label: t('common.retry'), onPress: restoreAll }}
        />
      )}
      {children({
        priceOf: (productId) => onSale.find((product) => product.productId === productId)?.price,
        buy: (productId) => inStore(buy(billing, userId, productId)),
      })}
      {onSale.length > 0 && <Button variant="quiet" label={t('billing.restore')} onPress={restoreAll} />}
    </>
  )
}

/** Frames what is for sale with the store's own states, and with Restore. */
export function StoreFront(props: StoreFrontProps): ReactElement {
  const config = useRead('GET /config')
  const status = useRead('GET /purchases/status')
  return (
    <Loaded read={config} inline>
      {({ mode }) => (
        <Loaded read={status} inline>
          {({ setUp }) => <OpenStore {...props} setUp={setUp} isStandIn={mode !== 'real'} />}
        </Loaded>
      )}
    </Loaded>
  )
}
