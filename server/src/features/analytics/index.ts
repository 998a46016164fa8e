import type { Feature } from '../../http/feature'

export const analytics: Feature = { handlers: {} }
