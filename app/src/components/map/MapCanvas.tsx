import { EARTH_RADIUS_M } from '@stamp/core/rules/distance'
import { CHECK_IN_RADIUS_M } from '@stamp/core/rules/position'
import Constants from 'expo-constants'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps'
import { t } from '../../i18n'
import { useTheme, withAlpha } from '../../theme'
import { MeDot } from './MeDot'
import { MARKER_SIZE, type Camera, type MapCanvasProps, type MapMarker } from './types'

/** Google's map crashes an Android build that has no key. */
export const HAS_MAP: boolean =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapKey === true

const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180
const CENTRE = { x: 0.5, y: 0.5 }
const DRAWING_MS = 600
const PADDING_MS = 80

function coordinate({ lat, lng }: Camera['centre']): LatLng {
  return { latitude: lat, longitude: lng }
}

function region({ centre, radiusM }: Camera): Region {
  const latitudeDelta = (2 * radiusM) / METRES_PER_DEGREE
  const longitudeDelta = Math.min(180, latitudeDelta / Math.cos((centre.lat * Math.PI) / 180))
  return { ...coordinate(centre), latitudeDelta, longitudeDelta }
}

/** Android runs a command before the props of the same frame, and new padding stops a moving camera. */
function afterPadding(move: () => void): () => void {
  const timer = setTimeout(move, PADDING_MS)
  return () => clearTimeout(timer)
}

/** Android redraws a tracked marker on every frame, so tracking stops once the view has been drawn. */
function StillMarker({ point, label, view, layer, onPress }: Omit<MapMarker, 'id' | 'look'>): ReactElement {
  const [isDrawing, setDrawing] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), DRAWING_MS)
    return () => clearTimeout(timer)
  }, [])

  return (
    <Marker
      coordinate={coordinate(point)}
      anchor={CENTRE}
      zIndex={layer}
      tracksViewChanges={isDrawing}
      accessibilityLabel={label}
      accessibilityRole={onPress ? 'button' : 'image'}
      onPress={onPress}
      stopPropagation
    >
      <View collapsable={false} style={styles.marker}>
        {view}
      </View>
    </Marker>
  )
}

export function MapCanvas({ camera, me, markers, reveal, inset, onPress }: MapCanvasProps): ReactElement {
  const theme = useTheme()
  const map = useRef<MapView>(null)
  const [isReady, setReady] = useState(false)

  const { lat, lng } = reveal ?? {}
  useEffect(() => {
    if (lat === undefined || lng === undefined) return
    return afterPadding(() => map.current?.animateCamera({ center: coordinate({ lat, lng }) }))
  }, [lat, lng, inset?.top, inset?.bottom])

  useEffect(() => {
    if (isReady) return afterPadding(() => map.current?.animateToRegion(region(camera)))
  }, [camera, isReady])

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={region(camera)}
      // Google's map throws when given padding before it is ready.
      mapPadding={isReady && inset ? { ...inset, left: 0, right: 0 } : undefined}
      userInterfaceStyle={theme.name}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setReady(true)}
      onPress={({ nativeEvent: { action, coordinate: pressed } }) => {
        if (action !== 'marker-press') onPress?.({ lat: pressed.latitude, lng: pressed.longitude })
      }}
    >
      {me && (
        <Circle
          center={coordinate(me)}
          radius={CHECK_IN_RADIUS_M}
          strokeColor={withAlpha(theme.color.accent, 0.6)}
          fillColor={withAlpha(theme.color.accentFill, 0.12)}
        />
      )}
      {me && <StillMarker point={me} label={t('checkIn.map.you')} view={<MeDot />} layer={0} />}
      {markers.map(({ id, look, ...marker }) => (
        <StillMarker key={`${id} ${look} ${theme.name}`} {...marker} />
      ))}
    </MapView>
  )
}

const styles = StyleSheet.create({
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
})
