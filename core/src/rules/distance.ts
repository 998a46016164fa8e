export interface Point {
  lat: number
  lng: number
}

export const EARTH_RADIUS_M = 6_371_008.8
export const NEARBY_RADIUS_M = 5000

const RADIANS = Math.PI / 180

/** Great-circle distance by the haversine formula. */
export function distanceM(from: Point, to: Point): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2
  const haversine = northward + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)))
}
