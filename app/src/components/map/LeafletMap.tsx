import {
  control,
  latLng,
  map as createMap,
  tileLayer,
  type FitBoundsOptions,
  type Map as Leaflet,
} from 'leaflet'
import 'leaflet/dist/leaflet.css'
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { t } from '../../i18n'
import { useIsVisible, useRead } from '../../state'
import { useTheme } from '../../theme'
import { LeafletMarker, nearestCopy } from './LeafletMarker'
import { LeafletRings } from './LeafletRings'
import { MeDot } from './MeDot'
import { MARKER_SIZE, type Camera, type MapCanvasProps } from './types'

const OPTIONS = { zoomControl: false, attributionControl: false, zoomSnap: 0, maxZoom: 19, minZoom: 2 }
const SMALLEST_VIEW_PX = 120
const MARKER_PANE = '.leaflet-marker-pane'

export default function LeafletMap({
  camera,
  me,
  markers,
  reveal,
  inset,
  onPress,
}: MapCanvasProps): ReactElement {
  const theme = useTheme()
  const tiles = useRead('GET /config').data?.mapTiles
  const [map, setMap] = useState<Leaflet | null>(null)
  const [zoom, setZoom] = useState(0)
  const { top = 0, bottom = 0 } = inset ?? {}

  const mount = useCallback((element: HTMLDivElement) => {
    // Leaflet's zoom animation throws when its map is removed half-way through.
    const created = createMap(element, { ...OPTIONS, zoomAnimation: false }).setView([0, 0], OPTIONS.minZoom)
    created.on('zoomend', () => setZoom(created.getZoom()))
    // A covered screen has no size, and the map must not take that for its own.
    const sizes = new ResizeObserver(() => element.clientHeight > 0 && created.invalidateSize())
    sizes.observe(element)
    setMap(created)
    return () => {
      sizes.disconnect()
      created.remove()
    }
  }, [])

  function clearOfEdges(shown: Leaflet, margin: number): FitBoundsOptions {
    const below = Math.min(bottom, shown.getSize().y - top - SMALLEST_VIEW_PX)
    return {
      paddingTopLeft: [margin, top + margin],
      paddingBottomRight: [margin, below + margin],
      animate: false,
    }
  }

  // The covered edges count when the camera moves, but a sheet that opens must not undo the player's own zoom.
  const frame = useEffectEvent((shown: Leaflet) =>
    shown.fitBounds(latLng(camera.centre).toBounds(2 * camera.radiusM), clearOfEdges(shown, 0)),
  )
  const isVisible = useIsVisible()
  const framed = useRef<Camera>(null)
  useEffect(() => {
    if (!map || !isVisible || framed.current === camera) return
    framed.current = camera
    frame(map.invalidateSize())
  }, [map, camera, isVisible])

  const uncover = useEffectEvent(
    () => reveal && map?.panInside(nearestCopy(map, reveal), clearOfEdges(map, MARKER_SIZE)),
  )
  useEffect(() => void uncover(), [reveal?.lat, reveal?.lng, top, bottom])

  const press = useEffectEvent((lat: number, lng: number) => onPress?.({ lat, lng }))
  useEffect(() => {
    map?.on('click', ({ latlng, originalEvent: { target } }) => {
      const { lat, lng } = latlng.wrap()
      if (!(target instanceof Element && target.closest(MARKER_PANE))) press(lat, lng)
    })
  }, [map])

  useEffect(() => {
    if (!map || !tiles) return
    const streets = tileLayer(tiles.url, { maxZoom: OPTIONS.maxZoom }).addTo(map)
    const credit = control
      .attribution({ prefix: false, position: 'bottomleft' })
      .addAttribution(tiles.attribution)
      .addTo(map)
    credit.getContainer()?.style.setProperty('margin-bottom', `${bottom}px`)
    return () => {
      streets.remove()
      credit.remove()
    }
  }, [map, tiles, bottom])

  return (
    <View style={styles.frame}>
      <div
        ref={mount}
        role="group"
        aria-label={t('tab.Map')}
        style={{ flex: 1, background: theme.color.page }}
      />
      {map && <LeafletRings map={map} centre={me ?? camera.centre} isPlayer={me !== null} zoom={zoom} />}
      {map && me && (
        <LeafletMarker map={map} point={me} layer={0}>
          <View role="img" aria-label={t('checkIn.map.you')}>
            <MeDot />
          </View>
        </LeafletMarker>
      )}
      {map &&
        markers.map(({ id, point, layer, label, view, onPress: choose }) => (
          <LeafletMarker key={id} map={map} point={point} layer={layer}>
            {choose ? (
              <Pressable
                role="button"
                aria-label={label}
                onPress={choose}
                style={({ pressed }) => [styles.marker, pressed && theme.pressed]}
              >
                {view}
              </Pressable>
            ) : (
              <View role="img" aria-label={label} style={styles.marker}>
                {view}
              </View>
            )}
          </LeafletMarker>
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  // Its own stacking context keeps Leaflet's panes under the screen's controls.
  frame: { position: 'absolute', inset: 0, zIndex: 0 },
  marker: {
    minWidth: 44,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'auto',
  },
})
