import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import type { RouteKey } from '@stamp/core/contract/index'
import type { Language, ThemeName } from '@stamp/core/rules/account'

export type Session = { kind: 'user'; token: string; userId: string } | { kind: 'device'; token: string }

export interface Preferences {
  theme: ThemeName
  language: Language
}

export type SessionEnd = 'signed-out' | 'suspended'

export interface Status {
  /** False until the saved session and preferences have been read. */
  restored: boolean
  session: Session | null
  /** Why the server ended the last session, for the sign-in screen to say. */
  endedBy: SessionEnd | null
  preferences: Preferences
  /** Whether the server answered the last request. */
  online: boolean
  inForeground: boolean
  /** Grows whenever the server's data may have changed. A read from an earlier epoch is stale. */
  epoch: number
  /** Grows when only this route's answers may have changed. */
  routeEpochs: Partial<Record<RouteKey, number>>
  clockOffsetMs: number
  /** Sent with writes, so that the socket does not repeat what their replies have said. */
  socketId?: string
}

const initialState: Status = {
  restored: false,
  session: null,
  endedBy: null,
  preferences: { theme: 'dark', language: 'en' },
  online: true,
  inForeground: true,
  epoch: 0,
  routeEpochs: {},
  clockOffsetMs: 0,
}

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged: (status, { payload }: PayloadAction<Partial<Status>>) => Object.assign(status, payload),
    wentStale(status) {
      status.epoch += 1
    },
    routeWentStale({ routeEpochs }, { payload: route }: PayloadAction<RouteKey>) {
      routeEpochs[route] = (routeEpochs[route] ?? 0) + 1
    },
    serverReached(status, { payload: reached }: PayloadAction<boolean>) {
      if (reached && !status.online) status.epoch += 1
      status.online = reached
    },
    /** The `Date` header has whole seconds and arrives late, so small differences are noise. */
    clockRead(status, { payload: offsetMs }: PayloadAction<number>) {
      if (Math.abs(offsetMs - status.clockOffsetMs) > 3000) status.clockOffsetMs = offsetMs
    },
    /** The server refused the session's token. */
    sessionRefused(status, { payload: reason }: PayloadAction<SessionEnd>) {
      status.session = null
      status.endedBy = reason
    },
  },
})

export const { statusChanged, wentStale, routeWentStale, serverReached, clockRead, sessionRefused } =
  statusSlice.actions
