import type { mintingRefusals as refusals } from '@stamp/core/refusals/minting'
import type { minting as english } from '../en/minting'
import type { RefusalTexts, Translation } from '../types'

export const minting: Translation<typeof english> = {}

export const mintingRefusals: RefusalTexts<typeof refusals> = {}
