import { currentLanguage } from '../../i18n'
import { act, type Outcome } from '../../state'

export interface SentCode {
  email: string
  /** On the phone's clock. */
  resendAt: number
}

/** Being told to wait means that a code is already on its way, so that counts as sent. */
export async function sendCode(email: string): Promise<Outcome<SentCode>> {
  const outcome = await act('POST /auth/code', { email, language: currentLanguage() }, { quiet: true })
  if (!outcome.ok && outcome.code !== 'resend-too-soon') return outcome
  const seconds = outcome.ok ? outcome.data.resendAfterSeconds : Number(outcome.details.seconds)
  return { ok: true, data: { email, resendAt: Date.now() + seconds * 1000 } }
}
