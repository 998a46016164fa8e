import type { Feature } from '../../http/feature'

export const market: Feature = { handlers: {} }
