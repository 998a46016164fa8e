import type { Feature } from '../../http/feature'

export const inbox: Feature = { handlers: {} }
