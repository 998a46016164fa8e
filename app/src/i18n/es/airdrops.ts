import type { airdropsRefusals as refusals } from '@stamp/core/refusals/airdrops'
import type { airdrops as english } from '../en/airdrops'
import type { RefusalTexts, Translation } from '../types'

export const airdrops: Translation<typeof english> = {}

export const airdropsRefusals: RefusalTexts<typeof refusals> = {}
