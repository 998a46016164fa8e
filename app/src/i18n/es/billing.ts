import type { billingRefusals as refusals } from '@stamp/core/refusals/billing'
import type { billing as english } from '../en/billing'
import type { RefusalTexts, Translation } from '../types'

export const billing: Translation<typeof english> = {
  goldStore: 'Tienda de oro',
  yourGold: 'Tu oro, para gastar en el mercado',
  youHave: 'Tienes {{amount}} de oro',
  silverTitle: 'La plata se gana, no se compra',
  silverHint: 'Viene de rachas, logros y ventas.',
  goldOtherwise: 'Aún puedes ganar oro vendiendo objetos.',
  planOtherwise: 'Quien lo administra puede dar a tu tienda un plan o un paquete.',
  testStore: 'Esta es una tienda de prueba. No se cobra nada.',
  buyFor: 'Comprar {{name}} por {{price}}',
  verdict: {
    granted: 'Confirmado: {{name}}',
    pending: 'Recibirás {{name}} cuando se complete el pago.',
    refunded: 'Esta compra se reembolsó: {{name}}',
  },
  unconfirmed_one: '{{count}} compra espera confirmación. Está guardada, así que no la repitas.',
  unconfirmed_other: '{{count}} compras esperan confirmación. Están guardadas, así que no las repitas.',
  storeFailed: 'La tienda de aplicaciones no respondió.',
  restore: 'Restaurar compras',
  restored_one: '{{count}} compra restaurada',
  restored_other: '{{count}} compras restauradas',
  nothingToRestore: 'No había nada que restaurar.',
  plan: 'Plan y cuota',
  tier: {
    free: 'Gratis',
    basic: 'Básico',
    pro: 'Pro',
  },
  planName: 'Plan {{tier}}',
  onPlan: 'Tienes el plan {{tier}}',
  paidUntil: 'Pagado hasta el {{date}}',
  lapsed:
    'Tu plan de pago terminó el {{date}}. Lo que creaste sigue funcionando, y lo nuevo sigue los límites del plan Gratis.',
  quotaUsed: '{{used}} de {{total}} de cuota usada',
  quotaLeft_one: 'Queda {{count}}',
  quotaLeft_other: 'Quedan {{count}}',
  overdrawn: '{{units}} por encima de tu cuota',
  limit: {
    maxRarity: 'Rareza máxima',
    branches: 'Sucursales',
    devicesPerBranch: 'Dispositivos por sucursal',
    analyticsDays: 'Historial de estadísticas',
    includedQuota: 'Cuota de emisión incluida',
  },
  upgrade: 'Mejorar plan',
  subscribe: 'Suscribirse',
  monthly: 'Al mes',
  renewalTerms:
    'Un plan se renueva cada mes hasta que lo canceles en las suscripciones de tu tienda de aplicaciones, donde también puedes pasar a uno inferior.',
  quotaPacks: 'Paquetes de cuota',
  quotaPack: '{{units}} de cuota',
  neverExpires: 'Un solo pago, no caduca',
  noShop: 'Los planes son para tiendas',
  setUpShop: 'Configurar mi tienda',
}

export const billingRefusals: RefusalTexts<typeof refusals> = {
  'purchases-not-set-up': 'Las compras no están configuradas en este servidor.',
  'receipt-invalid': 'La tienda de aplicaciones no confirmó esta compra.',
  'receipt-used': 'Esta compra pertenece a otra cuenta.',
  'purchase-needs-shop': 'Configura tu tienda antes de comprar un plan o un paquete de cuota.',
  'store-unreachable': 'La tienda de aplicaciones no respondió. Tu compra se guarda y se enviará de nuevo.',
}
