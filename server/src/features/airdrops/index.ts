import type { Feature } from '../../http/feature'

export const airdrops: Feature = { handlers: {} }
