import type { Pin } from '@stamp/core/contract/check-in'
import { distanceM, NEARBY_RADIUS_M, type Point } from '@stamp/core/rules/distance'
import { useState } from 'react'
import type { Camera } from '../../../components/map/types'
import type { Surroundings } from '../surroundings'

const CLOSEST_VIEW_M = 260
const SHOPS_IN_VIEW = 3
/** A shorter walk leaves the map where the player has dragged it. */
const FOLLOW_AFTER_M = 150

interface Framing {
  camera: Camera
  from: Point
  nearestId: string | undefined
  spotlight: Pin | null
}

function viewFrom(centre: Point, pins: Point[]): Camera {
  const reach = Math.max(...pins.slice(0, SHOPS_IN_VIEW).map((pin) => distanceM(centre, pin)), 0)
  return { centre, radiusM: Math.min(NEARBY_RADIUS_M, Math.max(CLOSEST_VIEW_M, reach * 1.2)) }
}

/** Keeps the player and the nearest shops in view, and moves only when there is a reason. */
export function useCamera(
  { fix, shops }: Surroundings,
  spotlight: Pin | null,
): [Camera | undefined, () => void] {
  const [framing, setFraming] = useState<Framing | null>(null)
  const from = fix ?? shops[0] ?? spotlight
  const nearestId = shops[0]?.id

  function frame(target: Pin | null): void {
    if (!from) return
    const isElsewhere = target && distanceM(from, target) > CLOSEST_VIEW_M
    const camera = isElsewhere ? viewFrom(target, []) : viewFrom(from, target ? [] : shops)
    setFraming({ camera, from, nearestId, spotlight })
  }

  if (!framing || framing.spotlight !== spotlight) frame(spotlight)
  else if (from && distanceM(framing.from, from) > FOLLOW_AFTER_M) frame(null)
  else if (nearestId && !shops.some(({ id }) => id === framing.nearestId)) frame(spotlight)

  return [framing?.camera, () => frame(null)]
}
