import type { User } from '@stamp/core/contract/account'
import { createContext, use } from 'react'
import { forgetLink } from '../device/links'
import { readSecret, writeSecret } from '../device/secrets'
import { wipeAccountStorage } from './account-storage'
import { api } from './api'
import { closeOfflineCache } from './offline-cache'
import { restorePreferences } from './preferences'
import { request } from './request'
import { parseSaved } from './shape'
import { statusChanged, type Session } from './status'
import { currentStatus, store, watchStatus } from './store'

const SECRET_NAME = 'session'

/** However a session ends, nothing of it stays in memory or on disk. */
function eraseSession(): void {
  closeOfflineCache()
  store.dispatch(api.util.resetApiState())
  forgetLink()
  void wipeAccountStorage()
  if (!currentStatus().session) void writeSecret(SECRET_NAME, null)
}

export async function restoreSession(): Promise<void> {
  // A keychain restored onto another phone cannot be read, which means signing in again.
  const [saved] = await Promise.all([readSecret(SECRET_NAME).catch(() => null), restorePreferences()])
  const session = parseSaved<Session>(saved, { kind: 'string', token: 'string' })
  if (!session) void wipeAccountStorage()
  store.dispatch(statusChanged({ restored: true, session }))
  watchStatus(
    (status) => status.session,
    (_, before) => before && eraseSession(),
  )
}

export async function startSession(session: Session): Promise<void> {
  store.dispatch(statusChanged({ session, endedBy: null }))
  await writeSecret(SECRET_NAME, JSON.stringify(session))
}

/** Forgets the session on this phone, without telling the server. */
export function endSession(): void {
  store.dispatch(statusChanged({ session: null }))
}

/** Ends the session at once, with or without a connection, and revokes its token if it can. */
export function signOut(): void {
  if (currentStatus().session?.kind === 'user')
    void request(store, { route: 'POST /auth/sign-out', input: {} })
  endSession()
}

export const MeContext = createContext<User | null>(null)

/** The signed-in user, always fresh. Every screen behind the sign-in has one. */
export function useMe(): User {
  const me = use(MeContext)
  if (!me) throw new Error('useMe needs a signed-in user')
  return me
}
