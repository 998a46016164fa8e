import type { Feature } from '../../http/feature'

export const merchants: Feature = { handlers: {} }
