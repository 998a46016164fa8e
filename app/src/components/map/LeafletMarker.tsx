import type { Point } from '@stamp/core/rules/distance'
import { divIcon, marker, type Map as Leaflet } from 'leaflet'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { createPortal } from 'react-dom'
import { MARKER_SIZE } from './types'

interface LeafletMarkerProps {
  map: Leaflet
  point: Point
  layer: number
  children: ReactNode
}

/** Across the antimeridian, the nearest copy of a longitude is a whole turn away. */
export function nearestCopy(map: Leaflet, { lat, lng }: Point): Point {
  return { lat, lng: lng + 360 * Math.round((map.getCenter().lng - lng) / 360) }
}

/** Lets Leaflet place an element that React draws. */
export function LeafletMarker({ map, point, layer, children }: LeafletMarkerProps): ReactElement {
  const [{ element, placed }] = useState(() => {
    const html = document.createElement('div')
    html.style.cssText = 'height:100%;display:flex;align-items:center;justify-content:center'
    const icon = divIcon({ html, className: '', iconSize: [MARKER_SIZE, MARKER_SIZE] })
    return { element: html, placed: marker(point, { icon, keyboard: false, interactive: false }) }
  })

  useEffect(() => {
    placed.addTo(map)
    return () => void placed.remove()
  }, [map, placed])

  useEffect(() => {
    placed.setLatLng(nearestCopy(map, point)).setZIndexOffset(layer * 1000)
  })

  return createPortal(children, element)
}
