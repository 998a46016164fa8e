/** When each part of the result comes in, and the gap between two lines of one part. */
export const BEATS_MS = { day: 350, xp: 600, bar: 1000, gains: 1200, line: 140 } as const
