import type { inventoryRefusals as refusals } from '@stamp/core/refusals/inventory'
import type { inventory as english } from '../en/inventory'
import type { RefusalTexts, Translation } from '../types'

export const inventory: Translation<typeof english> = {}

export const inventoryRefusals: RefusalTexts<typeof refusals> = {}
