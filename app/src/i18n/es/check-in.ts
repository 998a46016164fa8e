import type { checkInRefusals as refusals } from '@stamp/core/refusals/check-in'
import type { checkIn as english } from '../en/check-in'
import type { RefusalTexts, Translation } from '../types'

export const checkIn: Translation<typeof english> = {}

export const checkInRefusals: RefusalTexts<typeof refusals> = {}
