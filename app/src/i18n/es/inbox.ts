import type { inboxRefusals as refusals } from '@stamp/core/refusals/inbox'
import type { inbox as english } from '../en/inbox'
import type { RefusalTexts, Translation } from '../types'

export const inbox: Translation<typeof english> = {}

export const inboxRefusals: RefusalTexts<typeof refusals> = {}
