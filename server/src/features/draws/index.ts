import type { Feature } from '../../http/feature'

export const draws: Feature = { handlers: {} }
