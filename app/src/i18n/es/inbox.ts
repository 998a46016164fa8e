import type { inboxRefusals as refusals } from '@stamp/core/refusals/inbox'
import type { inbox as english } from '../en/inbox'
import type { RefusalTexts, Translation } from '../types'

export const inbox: Translation<typeof english> = {
  title: 'Buzón',
  withNews: 'Buzón, hay novedades',
  new: 'Nuevo',
  empty: 'Aún no hay regalos ni ventas',
  emptyHint: 'Aquí llegan los regalos de tu grupo, tus ventas y los airdrops de las tiendas.',
  gift: '@{{handle}} te ha regalado {{item}}',
  giftFromNobody: 'Te han regalado {{item}}',
  sale: 'Has vendido {{item}} y recibido {{net}}',
  test: 'Así se ve una notificación.',
  pushGifts: 'Regalos',
  pushSales: 'Ventas en el mercado',
  sendTest: 'Mostrar una notificación de prueba',
  pushHint: 'Los regalos y las ventas avisan con la app abierta, y siempre llegan al buzón.',
}

export const inboxRefusals: RefusalTexts<typeof refusals> = {}
