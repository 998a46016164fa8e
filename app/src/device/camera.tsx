import { CameraView, useCameraPermissions } from 'expo-camera'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react'
import { AppState, Linking, StyleSheet } from 'react-native'
import { prepareLiveScanner } from './qr/live-scanner'

prepareLiveScanner()

interface CameraAccess {
  state: 'unknown' | 'unasked' | 'denied' | 'granted'
  /** Asks, or opens the phone's settings once it may no longer ask. */
  request: () => Promise<unknown>
}

export function useCameraAccess(): CameraAccess {
  const [permission, ask, check] = useCameraPermissions()
  useEffect(() => {
    // The answer may have been changed in the phone's settings.
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void check())
    return () => subscription.remove()
  }, [check])

  const request = permission?.canAskAgain === false ? () => Linking.openSettings() : ask
  if (!permission) return { state: 'unknown', request }
  if (permission.granted) return { state: 'granted', request }
  return { state: permission.status === 'denied' ? 'denied' : 'unasked', request }
}

export interface Shutter {
  /** Gives the address of a temporary file. */
  takePhoto: () => Promise<string | undefined>
}

interface CameraProps {
  ref?: Ref<Shutter>
  /** Called over and over while a QR code is in sight. Without it, nothing is scanned. */
  onQr?: (text: string) => void
  onBroken: () => void
}

/** A preview that fills its parent. The camera is on for as long as this is rendered. */
export function Camera({ ref, onQr, onBroken }: CameraProps): ReactElement {
  const view = useRef<CameraView>(null)
  // On the web, expo-camera keeps calling its first callback, even for a frame that it finishes once unmounted.
  const latest = useRef(onQr)
  useEffect(() => {
    latest.current = onQr
    return () => (latest.current = undefined)
  })
  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await view.current?.takePictureAsync({ shutterSound: false }))?.uri,
  }))
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={onQr && (({ data }) => latest.current?.(data))}
      onMountError={onBroken}
    />
  )
}

/** A copy of a picture that the user chose, such as a screenshot sent with a delivery order. */
export async function choosePhoto(): Promise<string | undefined> {
  return (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri
}
