import type { OutputOf } from '@stamp/core/contract/index'
import { CURRENCIES, minRankToBuy, PRICE, splitPrice, type Currency } from '@stamp/core/rules/market'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import {
  Banner,
  Button,
  ChoiceField,
  NumberField,
  Row,
  Screen,
  Section,
  Text,
  Tray,
  useAppForm,
} from '../../components'
import { ItemRow } from '../../components/art'
import { StaleNote } from '../../components/Loaded'
import { haptic } from '../../device/haptics'
import { formatDate, itemName, t } from '../../i18n'
import { go } from '../../navigation/go'
import { act, toast, useRead } from '../../state'
import { ItemChooser } from './ItemChooser'
import { ItemHeading, unitFacts } from './ItemHeading'
import { CancelListingButton } from './ListingActions'
import { Price, priceText } from './Price'
import { Proceeds } from './Proceeds'
import { Unavailable } from './Unavailable'

type Sale = OutputOf<'GET /items/:id/sale'>

function SellForm({ sale: { item, recentSales } }: { sale: Sale }): ReactElement {
  const form = useAppForm<{ currency: Currency; price: number | null }>({ currency: 'gold', price: null })
  const [currency, typed] = useWatch({ control: form.control, name: ['currency', 'price'] })
  const price = typed !== null && typed >= PRICE.min && typed <= PRICE.max ? typed : null
  const minRank = minRankToBuy(item.rarity)

  const list = form.submit(async () => {
    if (price === null) return undefined
    const result = await act('POST /listings', { itemInstanceId: item.id, currency, price }, { quiet: true })
    if (result.ok) {
      haptic('success')
      toast(t('market.listed', { name: itemName(item) }))
    }
    return result
  })
  // The net is on the button too, since the keyboard can cover the sum above it.
  const label =
    price === null
      ? t('market.list')
      : t('market.listAndReceive', { net: priceText({ currency, price: splitPrice(price).net }) })

  return (
    <Screen title={t('market.sell')} form={form} footer={<Button label={label} onPress={list} />}>
      <ItemRow item={item} subtitle={unitFacts(item).join(' · ')} />
      <ChoiceField
        form={form}
        name="currency"
        label={t('market.currency')}
        options={CURRENCIES.map((value) => ({ value, label: t(`currency.${value}`) }))}
      />
      <NumberField
        form={form}
        name="price"
        label={t('market.price')}
        {...PRICE}
        required
        onSubmitEditing={list}
      />
      <Proceeds currency={currency} price={price} />
      {minRank > 0 && <Banner tone="muted" icon="lock" message={t('market.buyersNeedRank', { minRank })} />}
      <Text variant="caption">
        {t('market.whileListed')} {item.type === 'coupon' && t('market.codeChanges')}
      </Text>
      {recentSales.length > 0 && (
        <Section title={t('market.recentSales')}>
          <Tray>
            {recentSales.map((sold) => (
              <Row key={sold.id} title={formatDate(sold.at)} trailing={<Price {...sold} />} />
            ))}
          </Tray>
        </Section>
      )}
    </Screen>
  )
}

export function SellScreen({ itemId }: { itemId: string }): ReactElement {
  const read = useRead('GET /items/:id/sale', { id: itemId })
  if (!read.data) return <Unavailable title={t('market.sell')} read={read} tab="Inventory" />
  const { listing } = read.data
  if (!listing) return <SellForm sale={read.data} />
  // Done lies where List was, so that a second tap does not cancel.
  const footer = (
    <>
      <CancelListingButton listing={listing} />
      <Button label={t('common.done')} onPress={go.back} />
    </>
  )
  return (
    <Screen title={t('market.onSale')} onRefresh={read.refetch} footer={footer}>
      <StaleNote read={read} />
      <ItemHeading item={listing.item} />
      <Proceeds currency={listing.currency} price={listing.price} />
      <Text variant="caption">{t('market.whileListed')}</Text>
    </Screen>
  )
}

export function ChooseSaleScreen(): ReactElement {
  return <ItemChooser title={t('market.sellAnItem')} onChoose={(itemId) => go.replace('Sell', { itemId })} />
}
