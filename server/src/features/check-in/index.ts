import { NO_POWER_UPS, NO_STREAK } from '@stamp/core/rules/player'
import { sql } from '../../db/sql'
import type { Feature } from '../../http/feature'
import { postCheckIn } from './check-in'
import { readCalendar, readHistory, readStanding } from './history'
import { nearbyPins, onePin, pinsByCity } from './pins'

export const checkIn: Feature = {
  handlers: {
    'GET /branches/nearby': nearbyPins,
    'GET /branches': pinsByCity,
    'GET /branches/:id/pin': onePin,
    'POST /check-ins': postCheckIn,
    'GET /check-ins': readHistory,
    'GET /streak': readStanding,
    'GET /streak/calendar': readCalendar,
  },
  constraints: { check_ins_once_a_day: 'already-checked-in' },
  onAccountDeleted(tx, player) {
    tx.write(sql`DELETE FROM check_ins WHERE user_id = ${player.id}`)
    player.streak = NO_STREAK
    player.powerUps = NO_POWER_UPS
  },
}
