import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import * as Brightness from 'expo-brightness'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { Linking, Platform } from 'react-native'
import { DeviceTill } from '../src/screens/till/DeviceTill'
import { ProfileCodeCard } from '../src/screens/till/ProfileCodeCard'
import { renderScreen, type Sent } from './support'

let mockPermission: object = { granted: true }
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [mockPermission, jest.fn(), jest.fn()],
}))
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }))
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}))

const HANDLES: Record<string, string> = { RG70K1M4TX: 'marlow', RG11112222: 'juniper' }
const stamp = { templateId: 'stamp', type: 'stamp', name: 'Stamp', rarity: 'common' }
const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms))

async function openTill() {
  const progress = { stamps: 0, card: null }
  const { sent } = renderScreen(<DeviceTill />, {
    'GET /devices/me': { branchId: 'quay' },
    'GET /till': {
      branchId: 'quay',
      branchName: 'Quay Street',
      category: 'cafe',
      deviceLabel: 'Counter',
      stamp,
    },
    'GET /till/log': { items: [] },
    'POST /till/lookup': ({ input: { code } }: Sent) => ({
      ...progress,
      kind: 'profile',
      code,
      handle: HANDLES[String(code)],
    }),
    'POST /till/grants': ({ input }: Sent) => ({
      ...progress,
      kind: 'grant',
      item: stamp,
      quantity: 1,
      handle: HANDLES[String(input.profileCode)],
    }),
  })
  await pass()
  await pass()
  return (route: string) => sent.filter((request) => request.route === route).length
}

async function holdUp(data: string, frames: number) {
  for (let frame = 0; frame < frames; frame += 1) {
    await act(async () => screen.root.findByType('CameraView' as never).props.onBarcodeScanned({ data }))
    await pass()
  }
}

test('a code reported 20 times a second is one card and one stamp, and the next customer scans', async () => {
  const count = await openTill()
  await holdUp('RG70K1M4TX ', 20)
  const give = screen.getByText('Give stamp')
  await act(async () => [1, 2].forEach(() => fireEvent.press(give)))
  await holdUp('RG70K1M4TX ', 80)
  expect(screen.getByText('Gave 1 stamp to @marlow')).toBeTruthy()
  expect([count('POST /till/lookup'), count('POST /till/grants')]).toEqual([1, 1])

  await holdUp('RG11112222 ', 2)
  expect(screen.getByText('@juniper')).toBeTruthy()
  await holdUp('https://example.com/menu', 2)
  expect(screen.getByText(/not one of our codes/)).toBeTruthy()
  expect(count('POST /till/lookup')).toBe(2)
})

test('once the phone will not ask for the camera again, the button opens its settings', async () => {
  mockPermission = { granted: false, status: 'denied', canAskAgain: false }
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
  await openTill()
  await act(async () => fireEvent.press(screen.getByText('Allow camera')))
  expect(openSettings).toHaveBeenCalledTimes(1)
})

test('a shown code keeps the screen bright and awake, gives way when it is spent, and puts the screen back', async () => {
  const endingIn = (ms: number) => new Date(Date.now() + ms).toISOString()
  const items = [
    { code: 'RG70K1M4TX', expiresAt: endingIn(4000), used: false },
    { code: 'RG11112222', expiresAt: endingIn(60_000), used: false },
  ]
  const { unmount } = renderScreen(<ProfileCodeCard />, { 'GET /me/profile-codes': { items } })
  await pass()
  await pass()
  expect(screen.getByText('RG 70K1 M4TX')).toBeTruthy()
  expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(1)
  await pass(5000)
  expect(screen.getByText('RG 1111 2222')).toBeTruthy()

  unmount()
  await pass()
  expect(deactivateKeepAwake).toHaveBeenLastCalledWith(jest.mocked(activateKeepAwakeAsync).mock.lastCall?.[0])
  if (Platform.OS === 'android') expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1)
  else expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.3)
})
