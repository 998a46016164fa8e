// The server serves the built app itself; in development Metro serves it from another port.
const pageServer = __DEV__
  ? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3050}`
  : location.origin

export const SERVER_ADDRESS: string = process.env.EXPO_PUBLIC_API_URL || pageServer
