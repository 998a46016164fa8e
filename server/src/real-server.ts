import { randomInt } from 'node:crypto'
import { routes } from '@stamp/core/contract/index'
import type { Logger } from 'pino'
import { features } from './features/index'
import { createLog } from './log'
import { connectDatabase, upgraded } from './open-database'
import type { Ports } from './ports/index'
import { smtpMailer, terminalMailer } from './ports/mail'
import { loggedPush } from './ports/push'
import { loadReceiptVerifier } from './ports/receipts'
import { randomSignInCodes } from './ports/sign-in-codes'
import { serve, type RunningServer } from './serve'
import type { ServerSettings } from './settings'

export async function realPorts(settings: ServerSettings, log: Logger): Promise<Ports> {
  return {
    clock: () => new Date(),
    randomInt,
    signInCodes: randomSignInCodes,
    mail: settings.SMTP_URL ? smtpMailer(settings.SMTP_URL, settings.MAIL_FROM) : terminalMailer,
    push: loggedPush(log),
    receipts: settings.RECEIPT_VERIFIER ? await loadReceiptVerifier(settings.RECEIPT_VERIFIER) : null,
  }
}

export async function startRealServer(settings: ServerSettings, webDir?: string): Promise<RunningServer> {
  const log = createLog(settings.LOG_LEVEL)
  const ports = await realPorts(settings, log)
  const db = await upgraded(await connectDatabase(settings, log))
  return serve({ mode: 'real', settings, db, ports, log, features, routes, webDir })
}
