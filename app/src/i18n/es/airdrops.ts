import type { airdropsRefusals as refusals } from '@stamp/core/refusals/airdrops'
import type { airdrops as english } from '../en/airdrops'
import type { RefusalTexts, Translation } from '../types'

export const airdrops: Translation<typeof english> = {}

export const airdropsRefusals: RefusalTexts<typeof refusals> = {
  'airdrop-sent-today': 'Hoy ya has enviado un airdrop. El siguiente puede salir mañana.',
  'airdrop-of-stamps': 'Los sellos solo se dan en caja. Elige otro objeto.',
  'airdrop-over-supply': 'De este objeto solo puedes repartir {{left}} más.',
  'airdrop-claimed': 'Ya has reclamado este airdrop.',
  'airdrop-ended': 'Este airdrop ha terminado.',
  'share-with-self': 'Elige una tienda que no sea la tuya.',
  'share-waiting': 'Esta tienda aún no ha respondido a tu última propuesta.',
  'share-closed': 'Esta propuesta ya no está abierta.',
  'share-sender-busy': 'Esa tienda ya ha enviado un airdrop hoy. Acepta la propuesta mañana.',
  'share-sender-short': 'Esa tienda no puede repartir este objeto ahora mismo.',
}
