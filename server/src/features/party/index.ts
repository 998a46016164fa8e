import type { Feature } from '../../http/feature'

export const party: Feature = { handlers: {} }
