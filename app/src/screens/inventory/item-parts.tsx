// What the item's screen and the coupon's screen share.
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Banner, Button, Card, EmptyState, Loaded, Row, Text } from '../../components'
import { formatDate, itemDescription, t } from '../../i18n'
import { go } from '../../navigation/go'
import { serverNow, type Read } from '../../state'
import { makeStyles } from '../../theme'
import { expiryText, issuerName } from './captions'
import type { KnownItem } from './reads'

/** An item that has left the player is no error to retry. */
export function LoadedItem({
  read,
  children,
}: {
  read: Read<KnownItem>
  children: (item: KnownItem) => ReactNode
}): ReactElement {
  if (read.error?.code !== 'item-not-found') return <Loaded read={read}>{children}</Loaded>
  return (
    <EmptyState
      icon="send"
      title={t('inventory.item.gone')}
      message={t('inventory.item.goneHint')}
      action={{ label: t('inventory.item.toInventory'), onPress: () => go.to('Inventory') }}
    />
  )
}

/** What the issuer wrote: the offer, a note to this player, and the terms. */
export function ItemTexts({ item }: { item: KnownItem }): ReactElement | null {
  const description = itemDescription(item)
  const { note, terms } = item
  if (!description && !note && !terms) return null
  return (
    <Card>
      {description ? <Text>{description}</Text> : null}
      {note ? (
        <View>
          <Text variant="label" tone="accent">
            {t('inventory.item.noteFrom', { shop: issuerName(item) })}
          </Text>
          <Text>{note}</Text>
        </View>
      ) : null}
      {terms ? (
        <View>
          <Text variant="label">{t('inventory.item.terms')}</Text>
          <Text variant="caption">{terms}</Text>
        </View>
      ) : null}
    </Card>
  )
}

export function ExpiryRow({ item: { expiresAt, state } }: { item: KnownItem }): ReactElement | null {
  if (expiresAt === null || state === 'used' || state === 'redeemed') return null
  // An item lasts until just before this instant, which is often a midnight.
  const lastMoment = new Date(Date.parse(expiresAt) - 1)
  if (state === 'expired')
    return <Row icon="clock" title={t('inventory.item.expiredOn', { date: formatDate(lastMoment) })} />
  return (
    <Row
      icon="clock"
      title={expiryText(expiresAt, serverNow())}
      subtitle={formatDate(lastMoment, 'dayAndTime')}
    />
  )
}

/** Says why Gift or Sell is missing. */
export function SharingNote({ item }: { item: KnownItem }): ReactElement | null {
  if (item.state === 'listed') return <Banner icon="tag" message={t('inventory.item.listedWhy')} />
  if (item.state !== 'owned') return null
  if (!item.transferable)
    return <Banner tone="muted" icon="lock" message={t('inventory.item.notTransferable')} />
  if (item.hasPartyMate !== false) return null
  const toParty = { label: t('inventory.item.toParty'), onPress: () => go.to('Party') }
  return <Banner tone="muted" icon="users" message={t('inventory.item.noMate')} action={toParty} />
}

export function SharingButtons({ item }: { item: KnownItem }): ReactElement | null {
  const styles = useStyles()
  const params = { itemId: item.id }
  if (item.state === 'listed')
    return <Button label={t('inventory.item.manageListing')} onPress={() => go.to('Sell', params)} />
  if (item.state !== 'owned' || !item.transferable) return null
  return (
    <View style={styles.buttons}>
      {item.hasPartyMate && (
        <Button
          variant="outline"
          label={t('inventory.item.gift')}
          style={styles.button}
          onPress={() => go.to('Gift', params)}
        />
      )}
      <Button
        variant="outline"
        label={t('inventory.item.sell')}
        style={styles.button}
        onPress={() => go.to('Sell', params)}
      />
    </View>
  )
}

const useStyles = makeStyles(({ space }) => ({
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
}))
