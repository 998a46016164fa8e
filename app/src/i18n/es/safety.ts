import type { safetyRefusals as refusals } from '@stamp/core/refusals/safety'
import type { safety as english } from '../en/safety'
import type { RefusalTexts, Translation } from '../types'

export const safety: Translation<typeof english> = {
  block: 'Bloquear',
  blockTitle: '¿Bloquear a {{name}}?',
  blockUserEffect: 'Dejaréis de veros y no podréis intercambiar ni haceros regalos. No se avisa a nadie.',
  blockShopEffect: 'Dejarás de ver sus sucursales, misiones y airdrops. Tus objetos siguen siendo válidos.',
  blocked: 'Has bloqueado a {{name}}.',
  blockedTitle: 'Bloqueados',
  blockedOn: 'Desde el {{date}}',
  unblock: 'Desbloquear',
  unblocked: 'Has desbloqueado a {{name}}.',
  noBlocks: 'No has bloqueado a nadie',
  noBlocksHint: 'Para bloquear a un jugador o una tienda, abre su página.',
  report: 'Denunciar',
  reportIntro: 'Informa a los moderadores sobre {{name}}. Solo ellos ven quién lo envía.',
  whatIsWrong: '¿Qué ocurre?',
  category: { spam: 'Spam', offensive: 'Ofensivo', fraud: 'Fraude', other: 'Otra cosa' },
  details: 'Detalles',
  alsoBlock: 'Bloquear también',
  alsoBlockShop: 'Bloquear también la tienda que lo creó',
  sendReport: 'Enviar denuncia',
  reported: 'Gracias. Un moderador lo revisará.',
  moderation: 'Moderación',
  view: { open: 'Abiertas', closed: 'Cerradas', suspended: 'Suspendidos' },
  target: { user: 'Jugador', merchant: 'Tienda', item: 'Objeto' },
  account: 'Cuenta: @{{handle}}',
  reportedBy: 'Denuncia de @{{handle}} · {{date}}',
  dismiss: 'Descartar',
  suspend: 'Suspender',
  suspendTitle: '¿Suspender a @{{handle}}?',
  suspendEffect:
    'Su sesión se cierra al instante, y sus anuncios y su tienda se ocultan hasta que restaures la cuenta.',
  suspended: 'Has suspendido a @{{handle}}.',
  restore: 'Restaurar',
  restored: 'Has restaurado la cuenta de @{{handle}}.',
  outcome: { dismissed: 'Descartada', upheld: 'Acabó en suspensión' },
  noReports: 'No hay denuncias',
  noReportsHint: {
    open: 'Las nuevas esperan aquí, por orden de llegada.',
    closed: 'Las denuncias pasan aquí una vez resueltas.',
  },
  noSuspensions: 'No hay cuentas suspendidas',
  noSuspensionsHint: 'Suspende una cuenta desde una denuncia contra ella.',
}

export const safetyRefusals: RefusalTexts<typeof refusals> = {
  'target-is-own': 'No puedes bloquear ni denunciar tu propia cuenta o tienda.',
  'reason-needed': 'Cuenta qué ocurre.',
  'platform-item': 'Este objeto es del juego, así que no hay tienda que denunciar.',
  'moderator-protected': 'No se puede suspender a un moderador. Quítale antes el rol.',
}
