import type { Listing } from '@stamp/core/contract/market'
import { RARITIES, type ItemType, type Rarity } from '@stamp/core/rules/items'
import { CURRENCIES, splitPrice, type Currency } from '@stamp/core/rules/market'
import { useState, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import {
  Button,
  ChipRow,
  CurrencyPill,
  EmptyState,
  Icon,
  List,
  Screen,
  Segmented,
  Text,
} from '../../components'
import { ItemTile } from '../../components/art'
import { useFontScale } from '../../device/text-size'
import { t } from '../../i18n'
import { go } from '../../navigation/go'
import { useMe, usePagedRead } from '../../state'
import { makeStyles } from '../../theme'
import { TypeChips } from './ItemChooser'
import { unitFacts } from './ItemHeading'
import { Price, priceText } from './Price'

type Shelf = 'all' | Currency | 'mine'

/** Both balances fit beside the title up to this amount, on a screen at least this wide. */
const HEADER_FITS = { amount: 9999, width: 360 }

function ListingTile({ listing }: { listing: Listing }): ReactElement {
  const styles = useStyles()
  const me = useMe()
  const { id, item, currency, price, minRank, state } = listing
  const isMine = listing.sellerId === me.id
  const net = priceText({ currency, price: splitPrice(price).net })
  const ownCaption = state === 'sold' ? t('market.soldFor', { net }) : t('market.yours')
  return (
    <ItemTile
      item={item}
      caption={isMine ? ownCaption : (unitFacts(item)[0] ?? t(`itemType.${item.type}`))}
      onPress={() => go.to('Listing', { listingId: id })}
      footer={
        <View style={styles.wrapping}>
          <Price currency={currency} price={price} />
          {!isMine && me.rankIndex < minRank && (
            <View accessible role="img" aria-label={t('market.lockedUntil', { minRank })} style={styles.lock}>
              <Icon name="lock" size={14} tone="muted" />
              <Text variant="caption">{t('market.rank', { minRank })}</Text>
            </View>
          )}
        </View>
      }
    />
  )
}

export function MarketScreen(): ReactElement {
  const styles = useStyles()
  const { width } = useWindowDimensions()
  const fontScale = useFontScale()
  const me = useMe()
  const [shelf, setShelf] = useState<Shelf>('all')
  const [{ type, rarity }, setFilters] = useState<{ type?: ItemType; rarity?: Rarity }>({})
  const isMine = shelf === 'mine'
  const currency = CURRENCIES.find((name) => name === shelf)
  const onSale = usePagedRead('GET /listings', isMine ? null : { type, rarity, currency })
  const mine = usePagedRead('GET /me/listings', isMine ? {} : null)
  const read = isMine ? mine : onSale
  const sell = { label: t('market.sellAnItem'), onPress: () => go.to('ChooseSale') }

  const balances = CURRENCIES.map((name) => (
    <CurrencyPill key={name} currency={name} amount={me[name]} onPress={() => go.to('GoldStore')} />
  ))
  const inHeader =
    width / fontScale >= HEADER_FITS.width && Math.max(me.gold, me.silver) <= HEADER_FITS.amount

  const header = (
    <>
      {!inHeader && <View style={styles.wrapping}>{balances}</View>}
      <Segmented<Shelf>
        label={t('tab.Market')}
        value={shelf}
        onChange={setShelf}
        options={[
          { value: 'all', label: t('common.all') },
          ...CURRENCIES.map((value) => ({ value, label: t(`currency.${value}`) })),
          { value: 'mine', label: t('market.mine') },
        ]}
      />
      {isMine && mine.items.length > 0 && <Button variant="outline" icon="tag" {...sell} />}
      {!isMine && <TypeChips value={type} onChange={(type) => setFilters({ type, rarity })} />}
      {!isMine && (
        <ChipRow<Rarity | undefined>
          label={t('market.rarity')}
          value={rarity}
          onChange={(rarity) => setFilters({ type, rarity })}
          options={[
            { value: undefined, label: t('market.anyRarity') },
            ...RARITIES.map((value) => ({ value, label: t(`rarity.${value}`) })),
          ]}
        />
      )}
    </>
  )
  const empty =
    !isMine && (type || rarity) ? (
      <EmptyState
        icon="filter"
        title={t('market.noMatch')}
        action={{ label: t('market.clearFilters'), onPress: () => setFilters({}) }}
      />
    ) : (
      <EmptyState
        icon="shopping-bag"
        title={t(isMine ? 'market.noneOfMine' : 'market.empty')}
        message={t('market.emptyHint')}
        action={sell}
      />
    )

  return (
    <Screen title={t('tab.Market')} scroll={false} action={inHeader && balances}>
      <List
        read={read}
        items={read.items}
        columns={2}
        keyOf={(listing) => listing.id}
        renderItem={(listing) => <ListingTile listing={listing} />}
        header={header}
        empty={empty}
      />
    </Screen>
  )
}

const useStyles = makeStyles(({ space }) => ({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  lock: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}))
