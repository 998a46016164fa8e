import type { drawsRefusals as refusals } from '@stamp/core/refusals/draws'
import type { draws as english } from '../en/draws'
import type { RefusalTexts, Translation } from '../types'

export const draws: Translation<typeof english> = {}

export const drawsRefusals: RefusalTexts<typeof refusals> = {}
