import type { Feature } from '../../http/feature'

export const billing: Feature = { handlers: {} }
