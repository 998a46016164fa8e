import { t } from '../../i18n'
import { act, toast, useRead } from '../../state'

/** The way to arm a freeze that the player holds, or null when they hold none or `wanted` is off. */
export function useHeldFreeze(wanted: boolean): (() => Promise<void>) | null {
  const held = useRead('GET /inventory', wanted ? { type: 'consumable' } : null)
  const freeze = held.data?.items.find(({ effect, state }) => effect === 'streak-freeze' && state === 'owned')
  if (!wanted || !freeze) return null
  return async () => {
    if ((await act('POST /items/:id/use', { id: freeze.id })).ok) toast(t('checkIn.notice.armed'))
  }
}
