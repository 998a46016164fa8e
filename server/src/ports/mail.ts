import { createTransport } from 'nodemailer'

export interface Mail {
  to: string
  subject: string
  text: string
}

export type Mailer = (mail: Mail) => Promise<void>

/** Short enough that the app hears of a failure before its own 15 s run out. */
const SMTP_TIMEOUT_MS = 6000

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: 2 * SMTP_TIMEOUT_MS,
  })
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from, to: { name: '', address: to }, subject, text })
  }
}

/** Prints beside the log, not into it, so that the log never holds a code. */
export const terminalMailer: Mailer = ({ to, subject }) => {
  process.stderr.write(`\n  Mail for ${to}: ${subject}\n\n`)
  return Promise.resolve()
}
