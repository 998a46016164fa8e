import type { questsRefusals as refusals } from '@stamp/core/refusals/quests'
import type { quests as english } from '../en/quests'
import type { RefusalTexts, Translation } from '../types'

export const quests: Translation<typeof english> = {}

export const questsRefusals: RefusalTexts<typeof refusals> = {}
