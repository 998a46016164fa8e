import { lazy, Suspense, type ReactElement } from 'react'
import type { MapCanvasProps } from './types'

export const HAS_MAP = true

// Several screens show a map, and a module that they shared would load before sign-in.
const LeafletMap = lazy(() => import('./LeafletMap'))

export function MapCanvas(props: MapCanvasProps): ReactElement {
  return (
    <Suspense>
      <LeafletMap {...props} />
    </Suspense>
  )
}
