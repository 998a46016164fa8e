import type { Pin } from '@stamp/core/contract/check-in'
import { LIMITS } from '@stamp/core/rules/limits'
import { useDeferredValue, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import {
  EmptyState,
  Icon,
  IconButton,
  List,
  Row,
  Screen,
  SearchField,
  Segmented,
  Text,
} from '../../../components'
import { ShopLogo } from '../../../components/art'
import type { Offer } from '../../../components/Banner'
import { t } from '../../../i18n'
import { go } from '../../../navigation/go'
import { useMe, usePagedRead } from '../../../state'
import { makeStyles } from '../../../theme'
import { DemoButton, DemoInvitation } from '../../demo/DemoButton'
import { toShop, type Shop, type Surroundings } from '../surroundings'
import { whereabouts } from '../words'
import { HeaderActions } from './HeaderActions'
import { Notices } from './Notices'

export type ListKind = 'nearby' | 'city'

interface ShopListProps {
  around: Surroundings
  kind: ListKind
  onKind: (kind: ListKind) => void
  /** Absent when there is no map to go back to. */
  onMap?: () => void
  onChoose: (pin: Pin) => void
}

type Entry = Shop & { heading?: string }

export function useAddShop(): Offer {
  const { merchantId } = useMe()
  return { label: t('checkIn.map.addShop'), onPress: () => go.to(merchantId ? 'Dashboard' : 'ShopSetup') }
}

function withCityHeadings(shops: Shop[]): Entry[] {
  return shops.map((shop, index) => {
    const isSameCity = shops[index - 1]?.city.localeCompare(shop.city, 'en', { sensitivity: 'base' }) === 0
    return isSameCity ? shop : { ...shop, heading: shop.city }
  })
}

function ShopRow({ shop, onPress }: { shop: Entry; onPress: () => void }): ReactElement {
  const styles = useStyles()
  return (
    <>
      {shop.heading !== undefined && (
        <Text variant="section" style={styles.city}>
          {shop.heading}
        </Text>
      )}
      <Row
        title={shop.merchantName}
        subtitle={
          shop.state === 'far'
            ? whereabouts(shop)
            : `${whereabouts(shop)} · ${t(`checkIn.map.state.${shop.state}`)}`
        }
        leading={<ShopLogo logoUrl={shop.logoUrl} category={shop.category} />}
        trailing={shop.state === 'visited' ? <Icon name="check" /> : undefined}
        highlighted={shop.state === 'near'}
        onPress={onPress}
      />
    </>
  )
}

/** The shops as rows: by choice, when location is denied, or on a phone that cannot show a map. */
export function ShopList({ around, kind, onKind, onMap, onChoose }: ShopListProps): ReactElement {
  const styles = useStyles()
  const addShop = useAddShop()
  const [typed, setTyped] = useState('')
  const city = useDeferredValue(typed).trim().slice(0, LIMITS.name) || undefined
  const isByCity = kind === 'city'
  const byCity = usePagedRead('GET /branches', isByCity ? { city } : null, { keepPrevious: true })
  const { fix, today } = around

  const views = [
    { value: 'nearby', label: t('checkIn.map.title') },
    { value: 'city', label: t('checkIn.map.byCity') },
  ] as const
  const search = <SearchField label={t('checkIn.map.searchCity')} value={typed} onChange={setTyped} />
  const header = (
    <>
      <Notices around={around} />
      {!fix && <DemoInvitation />}
      <View style={styles.tools}>
        <View style={styles.wide}>
          {fix ? (
            <Segmented label={t('checkIn.map.view')} options={views} value={kind} onChange={onKind} />
          ) : (
            search
          )}
        </View>
        {onMap ? <IconButton icon="map" label={t('checkIn.map.showMap')} onPress={onMap} /> : <DemoButton />}
      </View>
      {fix && isByCity && search}
    </>
  )
  const empty = !isByCity ? (
    <EmptyState
      icon="map-pin"
      title={t('checkIn.map.empty')}
      message={t('checkIn.map.emptyHint')}
      action={addShop}
    />
  ) : city ? (
    <EmptyState icon="search" title={t('checkIn.map.noCity')} message={t('checkIn.map.noCityHint')} />
  ) : (
    <EmptyState
      icon="map-pin"
      title={t('checkIn.map.noShops')}
      message={t('checkIn.map.noShopsHint')}
      action={addShop}
    />
  )

  return (
    <Screen scroll={false}>
      <View style={styles.tools}>
        <Text variant="title" numberOfLines={1} style={styles.wide}>
          {t('checkIn.map.shops')}
        </Text>
        <HeaderActions today={today} />
      </View>
      <List<Entry>
        read={isByCity ? byCity : around.nearby}
        items={isByCity ? withCityHeadings(byCity.items.map((pin) => toShop(pin, fix, today))) : around.shops}
        keyOf={(shop) => shop.id}
        renderItem={(shop) => <ShopRow shop={shop} onPress={() => onChoose(shop)} />}
        header={header}
        empty={empty}
      />
    </Screen>
  )
}

const useStyles = makeStyles(({ space }) => ({
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1 },
  city: { marginTop: space.xs, marginBottom: space.sm },
}))
