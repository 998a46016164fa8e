import type { Feature } from '../../http/feature'

export const profile: Feature = { handlers: {} }
