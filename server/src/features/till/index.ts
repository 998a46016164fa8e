import type { Feature } from '../../http/feature'

export const till: Feature = { handlers: {} }
