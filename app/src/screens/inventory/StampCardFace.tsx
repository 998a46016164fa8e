import type { ShopSummary } from '@stamp/core/contract/merchants'
import { LinearGradient } from 'expo-linear-gradient'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Icon, Text } from '../../components'
import { ShopLogo, StampSeal } from '../../components/art'
import { Confetti, PopIn } from '../../components/motion'
import { formatNumber, t } from '../../i18n'
import { makeStyles, useTheme } from '../../theme'

const FIRST_LANDING_MS = 150
const NEXT_LANDING_MS = 110
const MOST_TILT_DEGREES = 12
const LONG_NAME = 24

interface StampCardFaceProps {
  shop: Pick<ShopSummary, 'name' | 'logoUrl' | 'category'>
  stamps: number
  stampsRequired: number
  /** How many of the stamps have just been given, and so come down onto the card. */
  landing?: number
}

/** Rows as even as the number allows, with places that never grow huge or shrink to dots. */
function columnsFor(places: number): number {
  if (places <= 6) return Math.max(5, places)
  if (places <= 14) return Math.ceil(places / 2)
  return places <= 36 ? 6 : 10
}

/** No hand presses two stamps alike. */
function tiltOf(place: number): string {
  return `${((place * 17) % (2 * MOST_TILT_DEGREES)) - MOST_TILT_DEGREES}deg`
}

export function StampCardFace({
  shop,
  stamps,
  stampsRequired,
  landing = 0,
}: StampCardFaceProps): ReactElement {
  const styles = useStyles()
  const { art, space } = useTheme()
  const [width, setWidth] = useState(0)
  const columns = columnsFor(stampsRequired)
  const gap = columns > 7 ? space.xs : space.sm
  const size = Math.max(0, Math.floor((width - gap * (columns - 1)) / columns))
  const filled = Math.min(stamps, stampsRequired)
  const firstLanding = stamps - landing

  function drawPlace(place: number): ReactElement {
    const stamp = (
      <View style={[styles.stamp, { width: size, height: size, transform: [{ rotate: tiltOf(place) }] }]}>
        <StampSeal size={size * 0.82} category={shop.category} />
      </View>
    )
    const delayMs = FIRST_LANDING_MS + (place - firstLanding) * NEXT_LANDING_MS
    return (
      <View key={place} style={{ width: size, height: size }}>
        <View style={styles.place}>
          {place === stampsRequired - 1 && <Icon name="gift" size={size * 0.4} tone="onAccent" />}
        </View>
        {place < filled &&
          (place < firstLanding ? (
            stamp
          ) : (
            <PopIn from={2.4} delayMs={delayMs}>
              {stamp}
            </PopIn>
          ))}
      </View>
    )
  }

  return (
    <LinearGradient
      accessible
      role="img"
      aria-label={`${shop.name}: ${t('inventory.card.progress', { stamps: filled, required: stampsRequired })}`}
      colors={[art.lime, art.limeDeep]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.header}>
        <ShopLogo logoUrl={shop.logoUrl} category={shop.category} />
        <Text
          variant={shop.name.length > LONG_NAME ? 'strong' : 'name'}
          tone="onAccent"
          numberOfLines={3}
          style={styles.name}
        >
          {shop.name}
        </Text>
        <Text variant="button" tone="onAccent" style={styles.count}>
          {`${formatNumber(filled)} / ${formatNumber(stampsRequired)}`}
        </Text>
      </View>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={[styles.places, { gap }]}>
        {size > 0 && Array.from({ length: stampsRequired }, (_, place) => drawPlace(place))}
      </View>
      {firstLanding < stampsRequired && stamps >= stampsRequired && <Confetti />}
    </LinearGradient>
  )
}

const useStyles = makeStyles(({ art, radius, space }) => ({
  card: { gap: space.lg, padding: space.lg, borderRadius: radius.tray },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
  count: { flexShrink: 0 },
  places: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  place: {
    position: 'absolute',
    inset: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: art.black,
  },
  stamp: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: art.black,
  },
}))
