import { afterEach, beforeEach, jest } from '@jest/globals'
import type { User } from '@stamp/core/contract/account'
import type { RouteKey } from '@stamp/core/contract/index'
import { REFUSALS, refusalMessage, type RefusalCode, type RefusalDetails } from '@stamp/core/refusals/index'
import { cleanup, render } from '@testing-library/react-native'
import type { ReactElement, ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Provider } from 'react-redux'
import { ConfirmHost } from '../../src/components/confirm'
import { ToastHost } from '../../src/components/ToastHost'
import { api } from '../../src/state/api'
import { MeContext } from '../../src/state/session'
import { createSocket, SocketContext } from '../../src/state/socket'
import { statusChanged } from '../../src/state/status'
import { store } from '../../src/state/store'
import { dismissToast } from '../../src/state/toasts'

export const ME: User = {
  id: 'user-1',
  email: 'marlow@example.com',
  handle: 'marlow',
  roles: ['player'],
  xp: 0,
  rankIndex: 0,
  silver: 0,
  gold: 0,
  streakDays: 0,
  lastCheckInDate: null,
  theme: 'dark',
  language: 'en',
  timeZone: 'Europe/Lisbon',
  createdAt: '2027-03-01T12:00:00.000Z',
  status: 'active',
  dailyCheckIns: 1,
  questSlots: 2,
  marketTier: 0,
  onboarded: true,
  merchantId: null,
  partyId: null,
}

export interface Sent {
  route: string
  /** The query and the JSON body. */
  input: Record<string, unknown>
  headers: Record<string, string>
}

/** An answer, or a function that gives one. A function that throws is a dropped connection. */
export type Answers = Partial<Record<RouteKey, object | ((sent: Sent) => unknown)>>

class Refused {
  constructor(
    readonly code: RefusalCode,
    readonly details: RefusalDetails,
  ) {}
}

export function refusal(code: RefusalCode, details: RefusalDetails = {}) {
  return new Refused(code, details)
}

/** Answers the app's requests in place of a server, and gives the list of those sent. */
export function answerWith(answers: Answers): Sent[] {
  const log: Sent[] = []
  const fakeFetch = async (address: string, init: RequestInit) => {
    const url = new URL(address)
    const asked = `${init.method} ${url.pathname}`
    const [route, answer] = Object.entries(answers).find(([key]) =>
      new RegExp(`^${key.replace(/:\w+/g, '[^/]+')}$`).test(asked),
    ) ?? [asked, refusal('not-found')]
    const input = {
      ...Object.fromEntries(url.searchParams),
      ...(typeof init.body === 'string' && JSON.parse(init.body)),
    }
    const sent = { route, input, headers: init.headers as Sent['headers'] }
    log.push(sent)
    const given: unknown = typeof answer === 'function' ? await answer(sent) : answer
    if (!(given instanceof Refused)) return { ok: true, headers: new Headers(), json: async () => given }
    const { code, details } = given
    const body = { code, message: refusalMessage(code, details), ...details }
    return { ok: false, status: REFUSALS[code][0], headers: new Headers(), json: async () => body }
  }
  Object.assign(globalThis, { fetch: fakeFetch })
  return log
}

/** Renders a screen or a part as a signed-in user sees it, without a navigator. */
export function renderScreen(element: ReactElement, answers: Answers = {}, me: Partial<User> = {}) {
  const sent = answerWith(answers)
  const user = { ...ME, ...me }
  const socket = createSocket('token')
  store.dispatch(
    statusChanged({
      restored: true,
      online: true,
      session: { kind: 'user', token: 'token', userId: user.id },
    }),
  )
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SocketContext value={socket}>
          <MeContext value={user}>{children}</MeContext>
        </SocketContext>
        <ConfirmHost />
        <ToastHost />
      </GestureHandlerRootView>
    </Provider>
  )
  return { ...render(element, { wrapper }), sent }
}

// Real timers would keep Jest waiting for the cache to expire.
beforeEach(() => void jest.useFakeTimers({ now: new Date(2027, 2, 10, 12) }))

afterEach(() => {
  cleanup()
  dismissToast()
  store.dispatch(api.util.resetApiState())
  jest.runOnlyPendingTimers()
})
