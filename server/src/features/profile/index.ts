import type { Feature } from '../../http/feature'
import { deleteAccount } from './delete-account'
import { readHistory, readPlayer } from './reads'

export const profile: Feature = {
  handlers: { 'GET /players/:id': readPlayer, 'GET /me/history': readHistory, 'DELETE /me': deleteAccount },
}
