import type { merchantsRefusals as refusals } from '@stamp/core/refusals/merchants'
import type { merchants as english } from '../en/merchants'
import type { RefusalTexts, Translation } from '../types'

export const merchants: Translation<typeof english> = {}

export const merchantsRefusals: RefusalTexts<typeof refusals> = {
  'shop-exists': 'Esta cuenta ya tiene una tienda.',
  'branch-limit': 'Mejora tu plan: el tuyo no admite más sucursales (límite: {{limit}}).',
}
