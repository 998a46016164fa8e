import type { RefusalCode, RefusalDetails } from '@stamp/core/refusals/index'
import { refusalText, t } from '../i18n'

export type FailureCode = RefusalCode | 'offline' | 'timeout'

export interface Failure {
  ok: false
  code: FailureCode
  details: RefusalDetails
  /** In the user's language, ready to show. */
  message: string
}

/** Every way that a request can end. Nothing is thrown. */
export type Outcome<Data> = { ok: true; data: Data } | Failure

export function failure(code: FailureCode, details: RefusalDetails = {}): Failure {
  if (code === 'offline') return { ok: false, code, details, message: t('common.connect') }
  if (code === 'timeout') return { ok: false, code, details, message: t('common.timeout') }
  return { ok: false, code, details, message: refusalText(code, details) }
}

/** The server gave no verdict, so a write may or may not have happened. */
export function isUnanswered({ code }: Failure): boolean {
  return code === 'offline' || code === 'timeout' || code === 'server-error' || code === 'unavailable'
}
