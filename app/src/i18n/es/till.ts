import type { tillRefusals as refusals } from '@stamp/core/refusals/till'
import type { till as english } from '../en/till'
import type { RefusalTexts, Translation } from '../types'

export const till: Translation<typeof english> = {}

export const tillRefusals: RefusalTexts<typeof refusals> = {}
