export const METRICS = ['checkIns', 'redemptions', 'visitors'] as const
export type Metric = (typeof METRICS)[number]

/** Counting what customers still hold stops here, so that the count stays quick for the largest shop. */
export const OUTSTANDING_CEILING = 100_000
