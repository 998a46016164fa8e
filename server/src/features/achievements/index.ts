import type { Feature } from '../../http/feature'

export const achievements: Feature = { handlers: {} }
