import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Pill, Row, Screen, Section, Text, Tray } from '../../components'
import { ItemArt, RarityTag } from '../../components/art'
import { Bob } from '../../components/motion'
import { itemName, t, joinFacts } from '../../i18n'
import { go } from '../../navigation/go'
import { useRead } from '../../state'
import { makeStyles } from '../../theme'
import { issuerName, serialText } from './captions'
import { ExpiryRow, ItemTexts, LoadedItem, SharingButtons, SharingNote } from './item-parts'
import { MainAction } from './MainAction'
import { PowerUpPills } from './PowerUpPills'
import { useItem, type KnownItem } from './reads'
import { Story } from './Story'

function Hero({ item }: { item: KnownItem }): ReactElement {
  const styles = useStyles()
  const { state, count } = item
  const art = <ItemArt item={item} size={190} glow />
  return (
    <View style={styles.hero}>
      {state === 'owned' || state === 'listed' ? <Bob>{art}</Bob> : <View style={styles.spent}>{art}</View>}
      <RarityTag rarity={item.rarity} />
      <Text variant="title" center>
        {itemName(item)}
      </Text>
      <Text tone="muted" center>
        {joinFacts(serialText(item), issuerName(item))}
      </Text>
      {state !== 'owned' && <Pill tone="muted" label={t(`inventory.state.${state}`)} />}
      {state === 'owned' && count > 1 && <Pill label={t('inventory.item.held', { count })} />}
    </View>
  )
}

/** What is already active of this item's own effect. */
function AlreadyActive({ item: { effect, merchantId } }: { item: KnownItem }): ReactElement | null {
  const active = useRead('GET /inventory/overview').data?.powerUps
  if (!active) return null
  const powerUps = {
    freezes: effect === 'streak-freeze' ? active.freezes : 0,
    doubleXp: effect === 'double-xp' && active.doubleXp,
    extraCheckIn: effect === 'extra-check-in' && active.extraCheckIn,
    doubleStampsAt: active.doubleStampsAt.filter(({ id }) => effect === 'double-stamps' && id === merchantId),
  }
  return <PowerUpPills powerUps={powerUps} />
}

/** Numbered copies differ, so the player can pick the one to part with. */
function OtherCopies({ item: { type, others, supply } }: { item: KnownItem }): ReactElement | null {
  if (type !== 'collectible' || supply === null || others.length === 0) return null
  return (
    <Section title={t('inventory.item.otherCopies')}>
      <Tray>
        {others.map(({ id, serial }) => (
          <Row
            key={id}
            icon="hash"
            title={serialText({ serial, supply }) ?? ''}
            onPress={() => go.replace('Item', { itemId: id })}
          />
        ))}
      </Tray>
    </Section>
  )
}

function Details({ item }: { item: KnownItem }): ReactElement {
  const { effect, merchantId } = item
  return (
    <>
      <Hero item={item} />
      {effect && merchantId !== null && <Row icon="zap" title={t(`inventory.powerUp.effect.${effect}`)} />}
      <ItemTexts item={item} />
      {effect && <AlreadyActive item={item} />}
      <ExpiryRow item={item} />
      <SharingNote item={item} />
      <OtherCopies item={item} />
      <Story events={item.story} />
      {merchantId !== null && (
        <>
          <Row
            icon="map-pin"
            title={issuerName(item)}
            subtitle={t('inventory.item.visitShop')}
            onPress={() => go.to('Merchant', { merchantId })}
          />
          <Row
            icon="alert-triangle"
            tone="muted"
            title={t('inventory.item.report')}
            onPress={() =>
              go.to('Report', { targetKind: 'item', targetId: item.templateId, name: item.name })
            }
          />
        </>
      )}
    </>
  )
}

export function ItemScreen({ itemId }: { itemId: string }): ReactElement {
  const read = useItem(itemId)
  const item = read.data
  const actions = (item?.state === 'owned' || item?.state === 'listed') && (
    <>
      {item.state === 'owned' && <MainAction item={item} />}
      <SharingButtons item={item} />
    </>
  )
  return (
    <Screen
      title={item ? t(`itemType.${item.type}`) : t('tab.Inventory')}
      footer={actions}
      onRefresh={read.refetch}
    >
      <LoadedItem read={read}>{(loaded) => <Details item={loaded} />}</LoadedItem>
    </Screen>
  )
}

const useStyles = makeStyles(({ space }) => ({
  hero: { alignItems: 'center', gap: space.xs, paddingBottom: space.xs },
  spent: { opacity: 0.4 },
}))
