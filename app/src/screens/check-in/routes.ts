import type { Area, NoParams } from '../../navigation/area'
import { MapScreen } from './map/MapScreen'
import { ReminderKeeper } from './reminder/ReminderKeeper'
import { HistoryScreen } from './streak/HistoryScreen'
import { StreakScreen } from './streak/StreakScreen'

export interface CheckInScreens {
  Map: { branchId?: string }
  Streak: NoParams
  CheckInHistory: NoParams
}

const PINS = { items: [{ id: 'string', merchantName: 'string', lat: 'number', lng: 'number' }] } as const
const PAYOUT = { xp: 'number', streakDays: 'number', bonus: { items: ['string'] } } as const

export const checkInArea: Area<CheckInScreens> = {
  screens: {
    Map: { screen: () => MapScreen, path: 'map' },
    Streak: { screen: () => StreakScreen, path: 'streak' },
    CheckInHistory: { screen: () => HistoryScreen, path: 'streak/history' },
  },
  offline: {
    'GET /branches/nearby': { shape: PINS, anyInput: true },
    'GET /branches': { shape: PINS, keep: 3 },
    'GET /streak': {
      shape: {
        today: 'string',
        endsAt: 'string',
        visitedBranchIds: ['string'],
        week: [{ day: 'string', state: 'string' }],
        next: PAYOUT,
        tomorrow: PAYOUT,
      },
      anyInput: true,
    },
  },
  overlay: () => ReminderKeeper,
}
