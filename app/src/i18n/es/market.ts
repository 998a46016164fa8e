import type { marketRefusals as refusals } from '@stamp/core/refusals/market'
import type { market as english } from '../en/market'
import type { RefusalTexts, Translation } from '../types'

export const market: Translation<typeof english> = {}

export const marketRefusals: RefusalTexts<typeof refusals> = {
  'listing-closed': 'Este anuncio ya no está disponible.',
  'listing-sold': 'Este objeto ya se ha vendido.',
  'own-listing': 'No puedes comprar tu propio anuncio.',
  'rank-too-low': 'Alcanza el rango {{minRank}} para comprar este objeto.',
  'gold-owed': 'Un reembolso dejó tu oro por debajo de cero. Recárgalo para volver a comprar en el mercado.',
  'shop-not-trading': 'La tienda de este objeto no está abierta, así que no se puede vender.',
}
