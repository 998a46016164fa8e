import { beforeEach, describe, expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Standing } from '@stamp/core/contract/check-in'
import { act, fireEvent, screen } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { AccessibilityInfo, Linking, Platform } from 'react-native'
import { CheckInOffer } from '../src/screens/check-in/CheckInOffer'
import { MapScreen } from '../src/screens/check-in/map/MapScreen'
import { ReminderKeeper } from '../src/screens/check-in/reminder/ReminderKeeper'
import { ReminderRows } from '../src/screens/check-in/reminder/ReminderRows'
import { endSession, refreshReads } from '../src/state'
import { refusal, renderScreen, type Answers } from './support'

const HERE = { latitude: 38.708, longitude: -9.1365, accuracy: 12 }
const PRECISE = { status: 'granted', granted: true }
let mockPhone: { isOn: boolean; permission: object; location?: object }
const mockStopWatching = jest.fn()

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: async () => mockPhone.isOn,
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: async () => mockPhone.permission,
  watchPositionAsync: async (_: object, report: (location: object) => void) => {
    if (mockPhone.location) report(mockPhone.location)
    return { remove: mockStopWatching }
  },
}))
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  cancelAllScheduledNotificationsAsync: async () => void mockScheduled.splice(0),
  scheduleNotificationAsync: async (request: never) => mockScheduled.push(request),
}))
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }))
const mockScheduled: { content: { title: string }; trigger: { date: Date } }[] = []

const payout = {
  streakDays: 6,
  baseXp: 10,
  streakXp: 25,
  doubledXp: 0,
  xp: 35,
  bonus: { silver: 0, items: [] },
}
const STANDING: Standing = {
  now: new Date(2027, 2, 10, 12).toISOString(),
  today: '2027-03-10',
  timeZone: 'Europe/Lisbon',
  endsAt: new Date(2027, 2, 11).toISOString(),
  streakDays: 5,
  best: 5,
  totalDays: 5,
  checkedInToday: false,
  visitedBranchIds: [],
  allowance: 1,
  checkInsLeft: 1,
  freezesReady: 0,
  canArmFreeze: true,
  doubleXpArmed: false,
  extraCheckIn: false,
  lost: null,
  week: [{ day: '2027-03-10', state: 'open', gift: false }],
  next: payout,
  tomorrow: payout,
}
const RESULT = {
  ...{ day: '2027-03-10', xp: 135, xpAwarded: 35, streakDays: 6, firstOfDay: true, payout, tomorrow: payout },
  ...{ reward: { xp: 0, silver: 0, items: [] }, covered: [], lost: null, week: [], progress: [] },
}
const PIN = {
  ...{
    id: 'quay',
    merchantId: 'roasters',
    name: 'Quay Street',
    merchantName: 'Harbour Roasters',
    city: 'Lisbon',
  },
  ...{ lat: 38.7077, lng: -9.1365, timeZone: 'Europe/Lisbon', category: 'cafe', logoUrl: null },
}
const SERVER: Answers = {
  'GET /branches/nearby': { items: [PIN] },
  'GET /branches': { items: [PIN] },
  'GET /streak': STANDING,
  'POST /check-ins': RESULT,
}

async function pass(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms))
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(50))
}

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await pass()
}

async function openMap(answers: Answers = {}) {
  const { sent } = renderScreen(<MapScreen />, { ...SERVER, ...answers })
  await pass()
  return () => sent.filter(({ route }) => route === 'POST /check-ins')
}

beforeEach(async () => {
  jest.setSystemTime(new Date(STANDING.now))
  jest.clearAllMocks()
  mockPhone = { isOn: true, permission: PRECISE, location: { coords: HERE } }
  await AsyncStorage.clear()
})

describe('the map on a phone', () => {
  test('is a list on Android without a map key, and offers the check-in either way', async () => {
    await openMap()
    expect(screen.UNSAFE_queryAllByType('MapView' as never)).toHaveLength(Platform.OS === 'ios' ? 1 : 0)
    await press('Check in · +35 XP')
    expect(screen.getByText('6-day streak')).toBeTruthy()
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Checked in at Harbour Roasters. Plus 35 XP. Day 6 of your streak.',
    )
    screen.unmount()
    expect(mockStopWatching).toHaveBeenCalled()
  })

  test('works with approximate location, and asks for precise location at check-in', async () => {
    const rough =
      Platform.OS === 'ios' ? { ios: { accuracy: 'reduced' } } : { android: { accuracy: 'coarse' } }
    mockPhone.permission = { ...PRECISE, ...rough }
    mockPhone.location = { coords: { ...HERE, accuracy: 3000 } }
    const checkIns = await openMap()
    expect(screen.queryByText(/Location is not allowed/)).toBeNull()
    fireEvent.press(
      Platform.OS === 'ios'
        ? screen.getByLabelText(/^Harbour Roasters/)
        : screen.getByText('Harbour Roasters'),
    )
    await pass()
    await press('Check in')
    expect(screen.getByText('Check-in needs your precise location.')).toBeTruthy()
    await press('Open Settings')
    expect(Linking.openSettings).toHaveBeenCalled()
    expect(checkIns()).toEqual([])
  })

  test('says when the phone’s location is off, and opens the right settings', async () => {
    mockPhone.isOn = false
    await openMap()
    expect(screen.getByText(/location is switched off/)).toBeTruthy()
    await press('Open Settings')
    expect(Platform.OS === 'ios' ? Linking.openSettings : Linking.sendIntent).toHaveBeenCalled()
  })

  test('tells the server when the position is simulated', async () => {
    mockPhone.location = { coords: HERE, mocked: true }
    const checkIns = await openMap({ 'POST /check-ins': refusal('position-mocked') })
    await press('Check in · +35 XP')
    expect(checkIns()[0]?.input).toMatchObject({ mocked: true, accuracyM: 12 })
    expect(screen.getByText(/reports a simulated location/)).toBeTruthy()
  })

  test('gives up on a fix that does not come, and sends no old one', async () => {
    await openMap()
    screen.unmount()
    mockPhone.location = undefined
    const checkIns = await openMap()
    await press('Check in · +35 XP')
    await pass(12_000)
    expect(screen.getByText('Your position is taking too long.')).toBeTruthy()
    expect(checkIns()).toEqual([])
  })
})

test('the offer at a stamp shows only for the shop that the player stands in', async () => {
  const onDone = jest.fn()
  const offers = ['elsewhere', 'roasters'].map((id) => (
    <CheckInOffer key={id} merchantId={id} onDone={onDone} />
  ))
  renderScreen(<>{offers}</>, SERVER)
  await pass()
  await press('Check in · +35 XP')
  await press('Keep exploring')
  expect(onDone).toHaveBeenCalledTimes(1)
})

describe('the reminder', () => {
  const scheduled = () =>
    mockScheduled.map(
      ({ content, trigger: { date } }) =>
        `${date.getDate()} ${date.toTimeString().slice(0, 5)} ${content.title}`,
    )

  async function turnOn(answer: () => Standing) {
    renderScreen(
      <>
        <ReminderKeeper />
        <ReminderRows />
      </>,
      { 'GET /streak': answer },
    )
    await pass()
    expect(scheduled()).toEqual([])
    await press(/Daily reminder/, 'switch')
  }

  test('comes at the chosen time, is withdrawn by a check-in, and ends with the session', async () => {
    let standing = STANDING
    await turnOn(() => standing)
    await press('Later')
    expect(scheduled().slice(0, 2)).toEqual([
      '10 18:30 Keep your 5-day streak',
      '11 18:30 A shop nearby is waiting',
    ])

    standing = { ...STANDING, checkedInToday: true, streakDays: 6 }
    act(refreshReads)
    await pass()
    expect(scheduled().slice(0, 2)).toEqual([
      '11 18:30 Keep your 6-day streak',
      '12 18:30 A shop nearby is waiting',
    ])

    act(endSession)
    screen.unmount()
    await pass()
    expect(scheduled()).toEqual([])
  })

  test('stays off, and says why, when notifications are refused', async () => {
    jest.mocked(Notifications.requestPermissionsAsync).mockResolvedValueOnce({ granted: false } as never)
    await turnOn(() => STANDING)
    expect(screen.getByText(/Allow notifications for this app/)).toBeTruthy()
    expect(scheduled()).toEqual([])
  })
})
