import { chromium, type Browser } from 'playwright-core'
import { findChromium } from '../../scripts/chromium'

export function launchChromium(args: string[] = []): Promise<Browser> {
  // No name resolves, so a stray request is recorded as a fault and goes nowhere.
  const noOtherHosts = '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'
  // With no graphics card Chromium emulates one, which costs far more than drawing without it.
  return chromium.launch({ executablePath: findChromium(), args: [noOtherHosts, '--disable-gpu', ...args] })
}
