// expo-location's watch drops errors on the web and can mix up its watch ids, so this asks the browser.
import type { Fix } from '@stamp/core/rules/position'
import type { LocationAccess } from './location-access'

export function watchLocation(
  onAccess: (access: LocationAccess) => void,
  onFix: (fix: Fix) => void,
): () => void {
  const id = navigator.geolocation.watchPosition(
    ({ coords }) => {
      onAccess('precise')
      onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy })
    },
    // Any other error is a gap in the signal, and the watch carries on.
    (error) => error.code === error.PERMISSION_DENIED && onAccess('denied'),
    { enableHighAccuracy: true, maximumAge: 0 },
  )
  return () => navigator.geolocation.clearWatch(id)
}

export const openLocationSettings = null
