import type { Feature } from '../../http/feature'

export const checkIn: Feature = { handlers: {} }
