import { afterAll, beforeAll, expect, jest, test } from '@jest/globals'
import { act, render, screen, waitFor } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { App } from '../App'
import { SCREENS } from '../src/navigation/areas'
import { go, isTab, navigator } from '../src/navigation/go'
import { endSession, startSession } from '../src/state'
import { pretendPosition } from '../src/state/position'
import { restoreSession } from '../src/state/session'
import { store } from '../src/state/store'
import { startDemoServer } from './support/demo-server'

jest.mock('../src/device/reminders', () => ({ ...require('../src/device/reminders.web'), CAN_REMIND: true }))
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { hasAndroidMapKey: true } } },
}))
jest.mock('expo-camera', () => {
  const access = [{ granted: true }, jest.fn(), jest.fn()]
  return { CameraView: 'CameraView', useCameraPermissions: () => access }
})

/** The bottom sheet's, since Jest has no native views. */
const NO_NATIVE_VIEWS = "Couldn't find the scrollable node handle id!"

let demo: Awaited<ReturnType<typeof startDemoServer>>
beforeAll(async () => {
  demo = await startDemoServer()
})
afterAll(() => {
  endSession()
  demo.stop()
})

function openLink(url: string) {
  for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) listener({ url })
}

/** Until the answers are drawn, and those of any reads that they led to. */
async function settle() {
  let before
  do {
    before = store.getState()
    await act(() => new Promise((resolve) => setTimeout(resolve, 40)))
  } while (demo.traffic.inFlight > 0 || store.getState() !== before)
}

/** A browser draws these, and a phone does not. */
function textsOutsideText() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && !/Text/.test(type)).flatMap(
    function loose(node): string[] {
      return node.children.flatMap((child) => {
        if (typeof child === 'string') return child
        return typeof child.type === 'string' ? [] : loose(child)
      })
    },
  )
}

test('every screen opens from its link and draws the server’s data, with no warning', async () => {
  const complaints: unknown[] = []
  const complain = (...words: unknown[]) => void (words[0] === NO_NATIVE_VIEWS || complaints.push(words))
  for (const level of ['error', 'warn'] as const) jest.spyOn(console, level).mockImplementation(complain)
  const opened: string[] = []
  pretendPosition({ ...demo.place, accuracyM: 10 })
  await restoreSession()
  render(<App />)

  for (const { person, paths } of demo.rounds) {
    await act(() => startSession({ kind: 'user', token: person.token, userId: person.id }))
    await waitFor(() => expect(navigator.isReady()).toBe(true), { timeout: 100_000 })
    await settle()
    for (const [name, path] of Object.entries(paths)) {
      await act(async () => openLink(`loyaltystamp://app/${path}`))
      await settle()
      expect({
        screen: navigator.getCurrentRoute()?.name,
        stillLoading: screen.queryAllByLabelText('Loading').length,
        looseTexts: textsOutsideText(),
        refused: demo.traffic.refused,
        complaints,
      }).toEqual({ screen: name, stillLoading: 0, looseTexts: [], refused: [], complaints: [] })
      opened.push(name)
      if (!isTab(name)) await act(async () => go.home())
    }
  }
  expect(opened.sort()).toEqual(SCREENS.map(({ name }) => name).sort())
})
