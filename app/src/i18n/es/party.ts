import type { partyRefusals as refusals } from '@stamp/core/refusals/party'
import type { party as english } from '../en/party'
import type { RefusalTexts, Translation } from '../types'

export const party: Translation<typeof english> = {}

export const partyRefusals: RefusalTexts<typeof refusals> = {}
