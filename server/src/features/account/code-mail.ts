import { SIGN_IN, type Language } from '@stamp/core/rules/account'
import { MINUTE_MS } from '@stamp/core/rules/dates'
import type { Mail } from '../../ports/mail'

const MINUTES = SIGN_IN.codeLifeMs / MINUTE_MS

export function codeMail(to: string, code: string, language: Language): Mail {
  const wording: Record<Language, Omit<Mail, 'to'>> = {
    en: {
      subject: `${code} is your Loyalty Stamp code`,
      text: `Your sign-in code is ${code}. It works once, for ${MINUTES} minutes.\n\nIf you did not ask for it, ignore this message.\n`,
    },
    es: {
      subject: `${code} es tu código de Loyalty Stamp`,
      text: `Tu código de acceso es ${code}. Sirve una sola vez, durante ${MINUTES} minutos.\n\nSi no lo has pedido, ignora este mensaje.\n`,
    },
  }
  return { to, ...wording[language] }
}
