// Stand-ins for the native modules that every screen touches. A test adds its own for the rest.
import { jest } from '@jest/globals'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }))
jest.mock('expo-crypto', () => ({ getRandomBytes: require('node:crypto').randomBytes }))
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }))
jest.mock('expo-linking', () => ({ createURL: (path: string) => `loyaltystamp:/${path}` }))

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>()
  return {
    getItemAsync: async (name: string) => keychain.get(name) ?? null,
    setItemAsync: async (name: string, value: string) => void keychain.set(name, value),
    deleteItemAsync: async (name: string) => void keychain.delete(name),
  }
})

jest.mock('socket.io-client', () => ({
  io: () => Object.assign(new (require('node:events'))(), { connect() {}, disconnect() {} }),
}))

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}))

jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react')
  class MapView extends Component {
    animateToRegion() {}
    animateCamera() {}
    fitToCoordinates() {}
    render() {
      return createElement('MapView', this.props)
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', Circle: 'Circle' }
})

// Of `Intl`, Hermes has only Collator, DateTimeFormat and NumberFormat.
for (const missing of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
])
  Reflect.deleteProperty(Intl, missing)
