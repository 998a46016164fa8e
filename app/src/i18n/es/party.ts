import type { partyRefusals as refusals } from '@stamp/core/refusals/party'
import type { party as english } from '../en/party'
import type { RefusalTexts, Translation } from '../types'

export const party: Translation<typeof english> = {
  title: 'Grupo',
  intro:
    'Juega con amigos, hasta {{max}} en total, con regalos y ánimos. Los miembros ven dónde haces check-in.',
  way: {
    join: 'Unirme a uno',
    create: 'Crear uno',
  },
  submit: {
    join: 'Unirme al grupo',
    create: 'Crear grupo',
  },
  name: 'Nombre del grupo',
  inviteCode: 'Código de invitación',
  inviteHint: 'Cualquier miembro lo encuentra en Miembros.',
  codeLength: 'Un código de invitación tiene {{length}} letras y cifras.',
  share: 'Compartir el código de invitación',
  invitation: 'Únete a {{name}}, mi grupo en Loyalty Stamp, con el código {{inviteCode}}',
  copied: 'Invitación copiada',
  view: {
    feed: 'Actividad',
    members: 'Miembros',
  },
  places: '{{taken}} de {{max}} miembros',
  you: 'Tú',
  owner: 'Líder',
  makeOwner: 'Hacer líder a {{handle}}',
  handOver: 'Ceder',
  handOverMessage: 'Seguirás en el grupo como miembro.',
  leave: 'Salir del grupo',
  leaveTitle: '¿Salir de este grupo?',
  leaveMessage: {
    member: 'Conservas tus objetos y puedes volver con el código de invitación.',
    owner: 'Conservas tus objetos. El miembro más antiguo pasará a ser líder.',
    last: 'Eres el último miembro, así que el grupo y su actividad desaparecen.',
  },
  quiet: 'No ha pasado nada últimamente',
  quietHint: 'Haz check-in o envía un regalo y aparecerá aquí.',
  reactTo: 'Reaccionar: {{sentence}}',
  event: {
    'joined-party': '{{handle}} se unió al grupo',
    'checked-in_one': '{{handle}} hizo check-in en {{shop}}',
    'checked-in_other': '{{handle}} hizo check-in en {{shop}}, con {{count}} días de racha',
    'ranked-up': '{{handle}} alcanzó el rango {{rank}}',
    drew: '{{handle}} ganó {{item}}',
    'card-redeemed': '{{handle}} completó una tarjeta de sellos y recibió {{item}}',
    'quest-claimed': '{{handle}} completó la misión {{title}}',
    'achievement-claimed': '{{handle}} consiguió un logro',
    gifted: '{{handle}} regaló {{item}} a {{to}}',
  },
  gift: 'Regalar',
  sendGift: 'Enviar un regalo a {{handle}}',
  chooseGift: 'Elige un regalo',
  whoFor: '¿Para quién es?',
  hasOne: 'Ya tiene uno',
  chooseMember: 'Elige un miembro',
  giveTo: 'Regalar a {{handle}}',
  noTakingBack: 'Un regalo no se puede recuperar.',
  sent: 'Enviado a {{handle}}',
  nobodyToGift: 'Los regalos son para tu grupo',
  joinFirst: 'Únete a un grupo, o crea uno e invita a alguien.',
  inviteFirst: 'Comparte tu código de invitación para que alguien se una.',
  open: 'Ir a Grupo',
}

export const partyRefusals: RefusalTexts<typeof refusals> = {
  'invite-unknown': 'Ningún grupo tiene ese código. Revísalo e inténtalo de nuevo.',
  'party-full': 'Ese grupo está lleno: tiene {{max}} miembros.',
  'already-in-party': 'Ya estás en un grupo. Sal de él primero.',
  'no-party': 'No estás en ningún grupo.',
  'not-fellow-member': 'Ese jugador no es otro miembro de tu grupo.',
}
