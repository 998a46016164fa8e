import { wentStale } from './status'
import { store } from './store'

export { accountFile } from './account-storage'
export { act, useAction } from './actions'
export { serverNow, useNow } from './clock'
export { failure, isUnanswered, type Failure, type FailureCode, type Outcome } from './outcome'
export { setPreferences, usePreferences } from './preferences'
export { readOnce, usePagedRead, useRead, type PagedRead, type Read } from './reads'
export { serverUrl } from './request'
export { endSession, signOut, startSession, useMe } from './session'
export { toast } from './toasts'
export { useIsVisible, useOnline, useWhileVisible } from './visibility'

/** Reads again whatever can be seen now, and the rest when it is next seen. */
export function refreshReads(): void {
  store.dispatch(wentStale())
}
