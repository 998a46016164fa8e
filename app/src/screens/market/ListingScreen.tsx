import type { Listing, ListingDetail } from '@stamp/core/contract/market'
import { useState, type ReactElement } from 'react'
import { Button, Card, Row, Screen, Section, Text, Tray } from '../../components'
import { StaleNote } from '../../components/Loaded'
import { itemDescription, itemName, t } from '../../i18n'
import { go } from '../../navigation/go'
import { useMe, useRead } from '../../state'
import { OddsList } from '../draws/OddsList'
import { ItemHeading } from './ItemHeading'
import { ListingActions } from './ListingActions'
import { Price, priceText } from './Price'
import { Unavailable } from './Unavailable'

function Facts({ listing }: { listing: ListingDetail }): ReactElement {
  const me = useMe()
  const { item, terms, currency, price, sellerId, sellerHandle } = listing
  const { merchantId, merchantName } = item
  const description = itemDescription({ ...listing, platformKey: item.platformKey })
  return (
    <>
      {description !== '' && <Text center>{description}</Text>}
      <Tray>
        <Row
          icon="tag"
          title={t('market.price')}
          subtitle={t('market.youHave', { balance: priceText({ currency, price: me[currency] }) })}
          trailing={<Price currency={currency} price={price} />}
        />
        <Row
          icon="user"
          title={sellerHandle}
          subtitle={t('market.seller')}
          onPress={() => go.to('Player', { userId: sellerId })}
        />
        {merchantId && merchantName && (
          <Row
            icon="map-pin"
            title={merchantName}
            subtitle={t('market.shop')}
            onPress={() => go.to('Merchant', { merchantId })}
          />
        )}
      </Tray>
      {terms !== '' && (
        <Section title={t('market.terms')}>
          <Card>
            <Text>{terms}</Text>
          </Card>
        </Section>
      )}
      {(item.type === 'mystery-box' || item.type === 'gacha') && <OddsList templateId={item.templateId} />}
    </>
  )
}

function Reports({ listing: { item, sellerId, sellerHandle } }: { listing: Listing }): ReactElement {
  return (
    <Tray>
      {item.merchantId && (
        <Row
          icon="alert-triangle"
          tone="muted"
          title={t('market.reportItem')}
          onPress={() =>
            go.to('Report', { targetKind: 'item', targetId: item.templateId, name: itemName(item) })
          }
        />
      )}
      <Row
        icon="alert-triangle"
        tone="muted"
        title={t('market.reportSeller')}
        onPress={() => go.to('Report', { targetKind: 'user', targetId: sellerId, name: sellerHandle })}
      />
    </Tray>
  )
}

export function ListingScreen({ listingId }: { listingId: string }): ReactElement {
  const me = useMe()
  const read = useRead('GET /listings/:id', { id: listingId })
  const [paid, setPaid] = useState(false)
  const listing = read.data
  const title = t('market.listing')
  if (!listing) return <Unavailable title={title} read={read} tab="Market" />

  // The server's word covers a payment whose reply was lost.
  if (paid || listing.boughtByCaller) {
    const footer = (
      <>
        <Button
          label={t('market.seeItem')}
          onPress={() => go.replace('Item', { itemId: listing.itemInstanceId })}
        />
        <Button variant="outline" label={t('market.goTo.Market')} onPress={() => go.to('Market')} />
      </>
    )
    return (
      <Screen title={title} footer={footer}>
        <ItemHeading item={listing.item} cheer={t('market.bought')} />
      </Screen>
    )
  }
  return (
    <Screen
      title={title}
      onRefresh={read.refetch}
      footer={<ListingActions listing={listing} onBought={() => setPaid(true)} />}
    >
      <StaleNote read={read} />
      <ItemHeading item={listing.item} />
      <Facts listing={listing} />
      {listing.sellerId !== me.id && <Reports listing={listing} />}
    </Screen>
  )
}
