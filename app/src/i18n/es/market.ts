import type { marketRefusals as refusals } from '@stamp/core/refusals/market'
import type { market as english } from '../en/market'
import type { RefusalTexts, Translation } from '../types'

export const market: Translation<typeof english> = {}

export const marketRefusals: RefusalTexts<typeof refusals> = {}
