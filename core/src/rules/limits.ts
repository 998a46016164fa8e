/** Sizes past which input is refused. Forms and the server read the same numbers. */
export const LIMITS = {
  jsonBytes: 100_000,
  pictureBytes: 15_000_000,
  picturePixels: 64_000_000,
  name: 80,
  address: 200,
  description: 2000,
  email: 254,
  poolPrizes: 100,
  questSteps: 20,
  pageRows: 100,
} as const
