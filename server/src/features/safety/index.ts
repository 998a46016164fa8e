import type { Feature } from '../../http/feature'

export const safety: Feature = { handlers: {} }
