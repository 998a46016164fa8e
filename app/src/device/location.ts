import type { Fix } from '@stamp/core/rules/position'
import * as Location from 'expo-location'
import { Linking, Platform } from 'react-native'
import type { LocationAccess } from './location-access'

const WATCH: Location.LocationOptions = {
  // The default accuracy is as wide as the check-in radius.
  accuracy: Location.Accuracy.High,
  distanceInterval: 3,
  timeInterval: 2000,
  // Android's dialog pauses the app, which restarts the watch, which would show the dialog again.
  mayShowUserSettingsDialog: false,
}

async function currentAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off'
  let permission = await Location.getForegroundPermissionsAsync()
  if (permission.status === Location.PermissionStatus.UNDETERMINED) {
    permission = await Location.requestForegroundPermissionsAsync()
  }
  if (!permission.granted) return 'denied'
  const isRough = permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse'
  return isRough ? 'approximate' : 'precise'
}

/** Asks for permission the first time, then reports each new position. Returns the way to stop. */
export function watchLocation(
  onAccess: (access: LocationAccess) => void,
  onFix: (fix: Fix) => void,
): () => void {
  let stopped = false
  let subscription: Location.LocationSubscription | undefined

  async function start(): Promise<void> {
    const access = await currentAccess()
    if (stopped) return
    onAccess(access)
    if (access === 'denied' || access === 'off') return
    subscription = await Location.watchPositionAsync(WATCH, ({ coords, mocked }) =>
      onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? undefined, mocked }),
    )
    if (stopped) subscription.remove()
  }

  start().catch(() => stopped || onAccess('off'))
  return () => {
    stopped = true
    subscription?.remove()
  }
}

/** Null where an app cannot open the settings, as in a browser. */
export const openLocationSettings: ((access: LocationAccess) => Promise<void>) | null = (access) =>
  access === 'off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings()
