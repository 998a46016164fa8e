import type { AlbumEntry } from '@stamp/core/contract/inventory'
import { useState, type ReactElement } from 'react'
import {
  Button,
  Card,
  ChipRow,
  Dialog,
  EmptyState,
  List,
  ProgressBar,
  Screen,
  Text,
  Tile,
} from '../../components'
import { ItemArt, ItemTile, RarityTag } from '../../components/art'
import { itemName, t } from '../../i18n'
import { go } from '../../navigation/go'
import { usePagedRead } from '../../state'
import { albumProgress, serialText } from './captions'

function Entry({ entry, onMissing }: { entry: AlbumEntry; onMissing: () => void }): ReactElement {
  const { held, supply, count } = entry
  if (held) {
    const caption = serialText({ serial: held.serial, supply }) ?? undefined
    return (
      <ItemTile
        item={entry}
        caption={caption}
        count={count}
        onPress={() => go.to('Item', { itemId: held.id })}
      />
    )
  }
  return (
    <Tile
      picture={<ItemArt item={entry} size={92} outline />}
      title={itemName(entry)}
      caption={t(entry.obtainable ? 'inventory.album.missing' : 'inventory.album.tradeOnly')}
      onPress={onMissing}
    >
      <RarityTag rarity={entry.rarity} />
    </Tile>
  )
}

function WhereToFind({ entry, onClose }: { entry: AlbumEntry; onClose: () => void }): ReactElement {
  const { merchantId, obtainable } = entry
  const leaveFor = (open: () => void) => (): void => {
    onClose()
    open()
  }
  // These cannot be traded, so the market never has one.
  if (entry.platformKey?.startsWith('souvenir-')) {
    return (
      <Dialog title={itemName(entry)} onClose={onClose}>
        <Text>{t('inventory.album.hintSeason')}</Text>
        <Button label={t('inventory.album.achievements')} onPress={leaveFor(() => go.to('Achievements'))} />
      </Dialog>
    )
  }
  return (
    <Dialog title={itemName(entry)} onClose={onClose}>
      <Text>{t(`inventory.album.${obtainable ? (merchantId ? 'hintShop' : 'hintTown') : 'hintTrade'}`)}</Text>
      {merchantId !== null && obtainable && (
        <Button
          label={t('inventory.item.visitShop')}
          onPress={leaveFor(() => go.to('Merchant', { merchantId }))}
        />
      )}
      <Button
        variant="outline"
        label={t('inventory.album.market')}
        onPress={leaveFor(() => go.to('Market'))}
      />
    </Dialog>
  )
}

/** Without a shop, it is the platform's own album. */
export function AlbumScreen({ merchantId }: { merchantId?: string }): ReactElement {
  const album = usePagedRead('GET /album', { merchantId })
  const held = usePagedRead('GET /inventory/shops', { type: 'collectible' })
  const [wanted, setWanted] = useState<AlbumEntry>()
  const shop = album.data?.shop
  const shops = shop && !held.items.some(({ id }) => id === shop.id) ? [shop, ...held.items] : held.items

  const progress = album.data && album.data.total > 0 && (
    <Card highlighted={album.data.found === album.data.total}>
      <Text variant="name">{shop?.name ?? t('inventory.album.town')}</Text>
      <Text variant="strong" tone="accent">
        {albumProgress(album.data)}
      </Text>
      <ProgressBar value={album.data.found} goal={album.data.total} label={albumProgress(album.data)} />
    </Card>
  )

  return (
    <Screen title={t('inventory.album.title')} scroll={false}>
      {shops.length > 0 && (
        <ChipRow
          label={t('inventory.filter.shop')}
          options={[
            { value: undefined, label: t('inventory.album.town') },
            ...shops.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={merchantId}
          onChange={(id) => go.setParams<'Album'>({ merchantId: id })}
        />
      )}
      <List
        key={merchantId}
        read={album}
        items={album.items}
        columns={2}
        keyOf={(entry) => entry.templateId}
        renderItem={(entry) => <Entry entry={entry} onMissing={() => setWanted(entry)} />}
        header={progress}
        empty={
          <EmptyState
            icon="book-open"
            title={t('inventory.album.empty')}
            message={t('inventory.album.emptyHint')}
          />
        }
      />
      {wanted && <WhereToFind entry={wanted} onClose={() => setWanted(undefined)} />}
    </Screen>
  )
}
