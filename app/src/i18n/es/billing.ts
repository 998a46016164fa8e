import type { billingRefusals as refusals } from '@stamp/core/refusals/billing'
import type { billing as english } from '../en/billing'
import type { RefusalTexts, Translation } from '../types'

export const billing: Translation<typeof english> = {}

export const billingRefusals: RefusalTexts<typeof refusals> = {
  'purchases-not-set-up': 'Las compras no están configuradas en este servidor.',
  'receipt-invalid': 'La tienda de aplicaciones no confirmó esta compra.',
  'receipt-used': 'Esta compra pertenece a otra cuenta.',
  'purchase-needs-shop': 'Configura tu tienda antes de comprar un plan o un paquete de cuota.',
  'store-unreachable': 'La tienda de aplicaciones no respondió. Tu compra se guarda y se enviará de nuevo.',
}
