import type { analyticsRefusals as refusals } from '@stamp/core/refusals/analytics'
import type { analytics as english } from '../en/analytics'
import type { RefusalTexts, Translation } from '../types'

export const analytics: Translation<typeof english> = {}

export const analyticsRefusals: RefusalTexts<typeof refusals> = {}
