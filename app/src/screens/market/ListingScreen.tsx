import type { Listing, ListingDetail } from '@stamp/core/contract/market'
import { useState, type ReactElement } from 'react'
import { Button, Card, CurrencyPill, Row, Screen, Section, Text, Tray } from '../../components'
import { StaleNote } from '../../components/Loaded'
import { formatDate, itemDescription, itemName, t } from '../../i18n'
import { go } from '../../navigation/go'
import { useMe, useRead } from '../../state'
import { OddsList } from '../draws/OddsList'
import { ItemHeading } from './ItemHeading'
import { ListingActions } from './ListingActions'
import { Price } from './Price'
import { Unavailable } from './Unavailable'

function Facts({ listing }: { listing: ListingDetail }): ReactElement {
  const { item, terms, sellerId, sellerHandle } = listing
  const { merchantId, merchantName } = item
  const description = itemDescription({ ...listing, platformKey: item.platformKey })
  return (
    <>
      {description !== '' && <Text center>{description}</Text>}
      <Tray>
        <Row
          icon="tag"
          title={t('market.price')}
          subtitle={t('market.listedOn', { date: formatDate(listing.createdAt) })}
          trailing={<Price currency={listing.currency} price={listing.price} />}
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
          icon="flag"
          tone="muted"
          title={t('market.reportItem')}
          onPress={() =>
            go.to('Report', { targetKind: 'item', targetId: item.templateId, name: itemName(item) })
          }
        />
      )}
      <Row
        icon="flag"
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
  const [bought, setBought] = useState<Listing>()
  const listing = bought ?? read.data
  const title = t('market.listing')
  if (!listing) return <Unavailable title={title} read={read} tab="Market" />

  const balance = <CurrencyPill currency={listing.currency} amount={me[listing.currency]} />
  if (bought || !read.data) {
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
      <Screen title={title} action={balance} footer={footer}>
        <ItemHeading item={listing.item} cheer={t('market.bought')} />
      </Screen>
    )
  }
  return (
    <Screen
      title={title}
      action={balance}
      onRefresh={read.refetch}
      footer={<ListingActions listing={read.data} onBought={setBought} />}
    >
      <StaleNote read={read} />
      <ItemHeading item={listing.item} />
      <Facts listing={read.data} />
      {listing.sellerId !== me.id && <Reports listing={listing} />}
    </Screen>
  )
}
