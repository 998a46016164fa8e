import type { Point } from '@stamp/core/rules/distance'
import { NEARBY_RADIUS_M } from '@stamp/core/rules/distance'
import { CHECK_IN_RADIUS_M } from '@stamp/core/rules/position'
import { circle, latLng, layerGroup, type Map as Leaflet } from 'leaflet'
import { useEffect, type ReactElement } from 'react'
import { formatDistance } from '../../i18n'
import { useTheme } from '../../theme'
import { Text } from '../Text'
import { LeafletMarker } from './LeafletMarker'

const RINGS_M = [CHECK_IN_RADIUS_M, 250, 500, 1000, 2000, NEARBY_RADIUS_M]
const SMALLEST_LABELLED_PX = 44

interface LeafletRingsProps {
  map: Leaflet
  centre: Point
  /** Only a player has a reach, which fills the first ring. */
  isPlayer: boolean
  zoom: number
}

/** Distance rings, which give scale to a map that has no street tiles. */
export function LeafletRings({ map, centre: { lat, lng }, isPlayer, zoom }: LeafletRingsProps): ReactElement {
  const { color } = useTheme()

  useEffect(() => {
    const reach = { color: color.accent, opacity: 0.5, dashArray: '4 5', fillColor: color.accentFill }
    const rings = RINGS_M.map((radius) =>
      circle([lat, lng], {
        radius,
        weight: 1,
        interactive: false,
        ...(isPlayer && radius === CHECK_IN_RADIUS_M
          ? { ...reach, fillOpacity: 0.1 }
          : { color: color.muted, opacity: 0.3, fill: false }),
      }),
    )
    const group = layerGroup(rings).addTo(map)
    return () => void group.remove()
  }, [map, lat, lng, isPlayer, color])

  const middle = map.project([lat, lng], zoom)
  return (
    <>
      {RINGS_M.map((radius) => {
        const south = latLng(lat, lng)
          .toBounds(2 * radius)
          .getSouth()
        const foot = map.project([south, lng], zoom)
        if (foot.y - middle.y < SMALLEST_LABELLED_PX) return null
        return (
          <LeafletMarker
            key={radius}
            map={map}
            point={map.unproject(foot.subtract([0, 12]), zoom)}
            layer={-1}
          >
            <Text aria-hidden variant="caption">
              {formatDistance(radius)}
            </Text>
          </LeafletMarker>
        )
      })}
    </>
  )
}
