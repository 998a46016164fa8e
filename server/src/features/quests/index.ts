import type { Feature } from '../../http/feature'

export const quests: Feature = { handlers: {} }
