import timeZoneAt from '@photostructure/tz-lookup'
import { movedBy } from '@stamp/core/rules/coordinates'
import { wallClock } from '@stamp/core/rules/zones'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'
import { readBranches } from './branches'

const RINGS_M = [0, 10_000, 40_000, 150_000, 400_000]
const BEARINGS = Array.from({ length: 12 }, (_, step) => (step * Math.PI) / 6)

/** The look-up errs only near borders, so the right zone is always one of the neighbours. */
export const listNearbyZones: Handler<'GET /merchants/:id/branches/:branchId/time-zones'> = async (call) => {
  const { db, input, now } = call
  const branch =
    (await readBranches(db, input.id)).find(({ id }) => id === input.branchId) ?? refuse('not-found')
  const onLand = RINGS_M.flatMap((metres) =>
    BEARINGS.map((bearing) => movedBy(branch, metres * Math.cos(bearing), metres * Math.sin(bearing))),
  )
    .map(({ lat, lng }) => timeZoneAt(lat, lng))
    .filter((zone) => !zone.startsWith('Etc/'))
  const zones = [...new Set([...onLand, branch.timeZone])]
  return { items: zones.map((timeZone) => ({ timeZone, wallClock: wallClock(now, timeZone) })) }
}
