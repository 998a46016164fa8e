import type { partyRefusals as refusals } from '@stamp/core/refusals/party'
import type { party as english } from '../en/party'
import type { RefusalTexts, Translation } from '../types'

export const party: Translation<typeof english> = {}

export const partyRefusals: RefusalTexts<typeof refusals> = {
  'invite-unknown': 'Ningún grupo tiene ese código. Revísalo e inténtalo de nuevo.',
  'party-full': 'Ese grupo está lleno: tiene {{max}} miembros.',
  'already-in-party': 'Ya estás en un grupo. Sal de él primero.',
  'no-party': 'No estás en ningún grupo.',
  'not-fellow-member': 'Ese jugador no es otro miembro de tu grupo.',
}
