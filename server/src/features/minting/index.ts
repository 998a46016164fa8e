import type { Feature } from '../../http/feature'

export const minting: Feature = { handlers: {} }
