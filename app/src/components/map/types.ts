import type { Point } from '@stamp/core/rules/distance'
import type { ReactElement } from 'react'

export const MARKER_SIZE = 56

export interface MapMarker {
  id: string
  point: Point
  label: string
  /** Drawn centred in a square of `MARKER_SIZE`. */
  view: ReactElement
  /** Changes whenever `view` looks different, since a phone draws each marker once. */
  look: string
  /** A higher one is drawn over a lower one. */
  layer: number
  onPress?: () => void
}

export interface Camera {
  centre: Point
  /** How far from the centre must be in view. */
  radiusM: number
}

export interface MapCanvasProps {
  /** The map moves whenever this is a new object. */
  camera: Camera
  /** The player, with the check-in radius round them. */
  me: Point | null
  markers: MapMarker[]
  /** Brought out from under the covered edges whenever it or they change. */
  reveal?: Point | null
  /** The edges that other parts cover. */
  inset?: { top: number; bottom: number }
  onPress?: (point: Point) => void
}
