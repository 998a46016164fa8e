import type { ExpoConfig } from 'expo/config'

const APP_ID = process.env.APP_ID ?? 'com.example.loyaltystamp'
const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY
const publicUrl = process.env.PUBLIC_URL ? new URL(process.env.PUBLIC_URL) : undefined
// Phones only hand verified HTTPS addresses to an app.
const linkHost = publicUrl?.protocol === 'https:' ? publicUrl.hostname : undefined

const DARK_PAGE = '#000000'
const LIGHT_PAGE = '#F4F6FB'

const permissionTexts = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location shows the shops near you and confirms that you are at one when you check in. We keep the shop you visited, never your position.',
    NSCameraUsageDescription: 'The camera scans and photographs coupon and customer codes at the till.',
    NSPhotoLibraryUsageDescription:
      'Choose a picture for your shop’s logo or an item, or a picture of a code to read at the till.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Tu ubicación muestra las tiendas cercanas y confirma que estás en una al registrar tu visita. Guardamos la tienda que visitaste, nunca tu posición.',
    NSCameraUsageDescription: 'La cámara escanea y fotografía códigos de cupones y de clientes en la caja.',
    NSPhotoLibraryUsageDescription:
      'Elige una imagen para el logo de tu tienda o para un objeto, o la imagen de un código para leerlo en la caja.',
  },
}

const config: ExpoConfig = {
  name: 'Loyalty Stamp',
  slug: 'loyalty-stamp',
  scheme: 'loyaltystamp',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: DARK_PAGE,
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, es: { ios: permissionTexts.es } },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: permissionTexts.en,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: DARK_PAGE,
    },
    // Libraries and Expo's template ask for these; the app uses none of them.
    blockedPermissions: [
      'ACCESS_BACKGROUND_LOCATION',
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
      'WRITE_SETTINGS',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/app/' },
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: DARK_PAGE },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: LIGHT_PAGE,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_PAGE },
      },
    ],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
  ],
  extra: { hasAndroidMapKey: Boolean(androidMapKey) },
}

export default config
