import type { profileRefusals as refusals } from '@stamp/core/refusals/profile'
import type { profile as english } from '../en/profile'
import type { RefusalTexts, Translation } from '../types'

export const profile: Translation<typeof english> = {}

export const profileRefusals: RefusalTexts<typeof refusals> = {}
