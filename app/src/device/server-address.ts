import Constants from 'expo-constants'

// In development the server runs on the computer that runs Metro.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost'

export const SERVER_ADDRESS: string =
  process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3050}`
