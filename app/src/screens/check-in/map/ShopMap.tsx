import { useState, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import {
  Banner,
  Button,
  Card,
  EmptyState,
  IconButton,
  Pill,
  Text,
  useBottomClearance,
} from '../../../components'
import { CATEGORY_ICONS } from '../../../components/art'
import { MapCanvas } from '../../../components/map/MapCanvas'
import { PinDisc } from '../../../components/map/PinDisc'
import type { MapMarker } from '../../../components/map/types'
import { useFontScale } from '../../../device/text-size'
import { t } from '../../../i18n'
import { useOnline } from '../../../state'
import { makeStyles, useTheme } from '../../../theme'
import { DemoButton, DemoInvitation } from '../../demo/DemoButton'
import type { Shop, Surroundings } from '../surroundings'
import { whereabouts } from '../words'
import { HeaderActions } from './HeaderActions'
import { Notices } from './Notices'
import { useAddShop, type ListKind } from './ShopList'
import { useCamera } from './useCamera'
import type { Choice } from './useChosenShop'

/** On a shorter screen, or with larger text, a notice and a sheet together would leave no map. */
const SHORTEST_FOR_BOTH = 660
/** Kept clear for a sheet, which is shorter until its quests have loaded. */
const USUAL_SHEET_HEIGHT = 320
const LOOKS = { near: 'solid', far: 'outline', visited: 'quiet' } as const
const LAYERS = { visited: 1, far: 2, near: 3, chosen: 4 }

interface ShopMapProps {
  around: Surroundings
  choice: Choice
  sheetHeight: number
  onList: (kind: ListKind) => void
}

function markerOf(shop: Shop, choice: Choice): MapMarker {
  const { id, state, category, merchantName: name } = shop
  const chosen = id === choice.shop?.id
  return {
    id,
    point: shop,
    label: t('checkIn.map.pin', { name, place: whereabouts(shop), state: t(`checkIn.map.state.${state}`) }),
    view: (
      <PinDisc
        icon={state === 'visited' ? 'check' : CATEGORY_ICONS[category]}
        look={LOOKS[state]}
        chosen={chosen}
      />
    ),
    look: `${state} ${chosen}`,
    layer: LAYERS[chosen ? 'chosen' : state],
    onPress: () => choice.choose(shop),
  }
}

export function ShopMap({ around, choice, sheetHeight, onList }: ShopMapProps): ReactElement {
  const styles = useStyles()
  const { size, space } = useTheme()
  const { top } = useSafeAreaInsets()
  const clearance = useBottomClearance()
  const isShort = useWindowDimensions().height / useFontScale() < SHORTEST_FOR_BOTH
  const [headHeight, setHeadHeight] = useState<number>(size.touch)
  const isOnline = useOnline()
  const addShop = useAddShop()
  const [camera, recentre] = useCamera(around, choice.spotlight)
  const { fix, shops, nearby } = around
  const linked = choice.shop && !shops.includes(choice.shop) ? [choice.shop] : []
  const browse = { label: t('checkIn.map.browse'), onPress: () => onList('city') }

  return (
    <>
      {camera && (
        <MapCanvas
          camera={camera}
          me={fix}
          markers={[...shops, ...linked].map((shop) => markerOf(shop, choice))}
          inset={{
            top: top + space.lg + headHeight,
            bottom: choice.shop ? Math.max(sheetHeight, USUAL_SHEET_HEIGHT) : clearance,
          }}
          reveal={choice.shop}
          onPress={choice.clear}
        />
      )}
      <View style={[styles.controls, { paddingTop: top + space.lg, paddingBottom: clearance }]}>
        <View
          style={styles.head}
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeadHeight(layout.height)}
        >
          <View style={styles.header}>
            <Text variant="title" numberOfLines={1} style={styles.title}>
              {t('checkIn.map.title')}
            </Text>
            <HeaderActions today={around.today} />
          </View>
          {!(choice.shop && isShort) && <Notices around={around} />}
          {isOnline && nearby.error && !nearby.fetching && (
            <Banner
              tone="error"
              message={nearby.error.message}
              action={{ label: t('common.retry'), onPress: nearby.refetch }}
            />
          )}
        </View>
        <View style={styles.badges}>
          <DemoButton />
          {camera && !fix && <Pill tone="muted" icon="navigation" label={t('checkIn.map.locating')} />}
          {!isOnline && <Pill tone="muted" icon="wifi-off" label={t('common.offline')} />}
          {nearby.hasMore && <Pill icon="plus" label={t('checkIn.map.morePins')} onPress={nearby.loadMore} />}
        </View>
        {!camera && (
          <View style={styles.middle}>
            <EmptyState
              icon="navigation"
              title={t('checkIn.map.locating')}
              message={t('checkIn.map.locatingHint')}
              action={browse}
            />
            <DemoInvitation />
          </View>
        )}
        {!choice.shop && (
          <View style={styles.tools}>
            {fix && <IconButton icon="crosshair" label={t('checkIn.map.recentre')} onPress={recentre} />}
            <IconButton icon="list" label={t('checkIn.map.showList')} onPress={() => onList('nearby')} />
          </View>
        )}
        {nearby.data?.items.length === 0 && !choice.shop && (
          <Card style={styles.empty}>
            <Text variant="section">{t('checkIn.map.empty')}</Text>
            <Text tone="muted">{t('checkIn.map.emptyHint')}</Text>
            <Button {...browse} />
            <Button variant="quiet" {...addShop} />
          </Card>
        )}
      </View>
    </>
  )
}

const useStyles = makeStyles(({ color, space }) => ({
  controls: { flex: 1, gap: space.sm, paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  head: { gap: space.sm, pointerEvents: 'box-none' },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, pointerEvents: 'box-none' },
  // The halo keeps it readable over a phone's street map.
  title: { flex: 1, textShadowColor: color.page, textShadowRadius: 6 },
  tools: { flexDirection: 'row', alignSelf: 'flex-end', gap: space.sm, marginTop: 'auto' },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, justifyContent: 'center' },
  empty: { padding: space.lg, paddingBottom: space.sm },
}))
