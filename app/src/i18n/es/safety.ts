import type { safetyRefusals as refusals } from '@stamp/core/refusals/safety'
import type { safety as english } from '../en/safety'
import type { RefusalTexts, Translation } from '../types'

export const safety: Translation<typeof english> = {}

export const safetyRefusals: RefusalTexts<typeof refusals> = {}
