import type { merchantsRefusals as refusals } from '@stamp/core/refusals/merchants'
import type { merchants as english } from '../en/merchants'
import type { RefusalTexts, Translation } from '../types'

export const merchants: Translation<typeof english> = {}

export const merchantsRefusals: RefusalTexts<typeof refusals> = {}
