import type { achievementsRefusals as refusals } from '@stamp/core/refusals/achievements'
import type { achievements as english } from '../en/achievements'
import type { RefusalTexts, Translation } from '../types'

export const achievements: Translation<typeof english> = {}

export const achievementsRefusals: RefusalTexts<typeof refusals> = {}
