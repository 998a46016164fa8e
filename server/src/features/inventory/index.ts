import type { Feature } from '../../http/feature'

export const inventory: Feature = { handlers: {} }
