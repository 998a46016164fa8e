import type { Merchant } from '@stamp/core/contract/merchants'
import type { ReactElement } from 'react'
import { EmptyState, Loaded, Screen } from '../../components'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { useMe, useRead } from '../../state'

/** A shop as its owner is sent it, with the plan and quota. */
export type Shop = Required<Merchant>

interface OwnShopProps {
  /** The title of the screen that stands in until the shop has loaded. */
  title: string
  children: (shop: Shop) => ReactElement
}

/** Opens an owner's screen once their shop has loaded, and leads anyone without a shop to set one up. */
export function OwnShop({ title, children }: OwnShopProps): ReactElement {
  const { merchantId } = useMe()
  const shop = useRead('GET /merchants/:id', merchantId ? { id: merchantId } : null)
  if (shop.data) return children(shop.data as Shop)
  return (
    <Screen title={title}>
      {merchantId ? (
        <Loaded read={shop}>{() => null}</Loaded>
      ) : (
        <EmptyState
          icon="shopping-bag"
          title={t('merchants.noShop')}
          message={t('merchants.noShopHint')}
          action={{ label: t('merchants.setup.title'), onPress: () => go.replace('ShopSetup') }}
        />
      )}
    </Screen>
  )
}
