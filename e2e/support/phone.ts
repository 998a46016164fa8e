import type { Language, ThemeName } from '@stamp/core/rules/account'
import type { Point } from '@stamp/core/rules/distance'
import type { Browser, Page } from 'playwright-core'
import type { Person } from '../../server/src/stand-in/client'

export interface PhoneOptions {
  /** A page under `/app/`, such as `items/123`. */
  path?: string
  theme?: ThemeName
  language?: Language
  /** Without a position, location is denied. */
  position?: Point & { accuracy?: number }
  permissions?: string[]
  viewport?: { width: number; height: number }
  timeZone?: string
  /** A JPEG named `.mjpeg`, which the camera then sees. */
  camera?: string
  /** Animations are off unless asked for. */
  motion?: boolean
  /** The text size setting, where 1 is the usual. Only text grows, as on a phone. */
  fontScale?: number
  /** Runs before the app loads, for what must not miss its first moments. */
  prepare?: (page: Page) => Promise<unknown>
}

export type Holder = Person | { deviceToken: string } | null

/** What Chromium itself logs for a refusal or a dropped connection, which tests cause on purpose. */
const NETWORK_LOG =
  /^Failed to load resource: (net::ERR_|the server responded with a status of 4)|^WebSocket connection to .* failed/

function sessionOf(holder: Holder) {
  if (!holder) return null
  if ('deviceToken' in holder) return { kind: 'device', token: holder.deviceToken }
  return { kind: 'user', token: holder.token, userId: holder.id }
}

/** Opens the app at a phone's size. Console errors and requests to other hosts are added to `faults`. */
export async function openPhone(
  browser: Browser,
  url: string,
  holder: Holder,
  options: PhoneOptions,
  faults: string[],
): Promise<Page> {
  const { path, theme = 'dark', language = 'en', position, permissions = [], camera } = options
  const stored = { preferences: { theme, language }, session: sessionOf(holder) }
  const context = await browser.newContext({
    baseURL: url,
    viewport: options.viewport ?? { width: 390, height: 844 },
    hasTouch: true,
    locale: language,
    timezoneId: options.timeZone ?? 'Europe/Lisbon',
    reducedMotion: options.motion ? 'no-preference' : 'reduce',
    geolocation: position && {
      latitude: position.lat,
      longitude: position.lng,
      accuracy: position.accuracy ?? 10,
    },
    permissions: [...permissions, ...(position ? ['geolocation'] : []), ...(camera ? ['camera'] : [])],
    storageState: {
      cookies: [],
      origins: [
        {
          origin: new URL(url).origin,
          localStorage: Object.entries(stored).map(([name, value]) => ({
            name,
            value: JSON.stringify(value),
          })),
        },
      ],
    },
  })
  context.setDefaultTimeout(60_000)
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`))
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) faults.push(message.text())
  })
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url())
    if (protocol.startsWith('http') && hostname !== new URL(url).hostname)
      faults.push(`Left the machine: ${request.url()}`)
  })

  const page = await context.newPage()
  if (options.fontScale) {
    const devTools = await context.newCDPSession(page)
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * options.fontScale } })
  }
  await options.prepare?.(page)
  await page.goto(path ? `/app/${path}` : '/')
  return page
}
