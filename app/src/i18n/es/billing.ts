import type { billingRefusals as refusals } from '@stamp/core/refusals/billing'
import type { billing as english } from '../en/billing'
import type { RefusalTexts, Translation } from '../types'

export const billing: Translation<typeof english> = {}

export const billingRefusals: RefusalTexts<typeof refusals> = {}
