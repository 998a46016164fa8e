import { fileURLToPath } from 'node:url'
import { AxeBuilder } from '@axe-core/playwright'
import type { Browser, Locator, Page, Route } from 'playwright-core'
import { afterAll, afterEach, expect } from 'vitest'
import { WEB_DIR } from '../../server/src/paths'
import type { StandInOptions } from '../../server/src/stand-in/start'
import { useWorld } from '../../server/test/support/world'
import { launchChromium } from './launch'
import { openPhone, type Holder, type PhoneOptions } from './phone'
import { watchPage } from './watch-page'

const SCREENSHOTS_DIR = fileURLToPath(new URL('../../screenshots', import.meta.url))

function launch(camera: string | undefined): Promise<Browser> {
  const fakeCamera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${camera}`]
  return launchChromium(camera ? fakeCamera : [])
}

/**
 * One stand-in that serves the exported app, and one browser, for the file. A test fails on any
 * console error and on any request to another host.
 */
export function useApp(options: StandInOptions = {}) {
  const world = useWorld({ webDir: WEB_DIR, ...options })
  const browsers = new Map<string | undefined, Promise<Browser>>()
  const pages: Page[] = []
  const faults: string[] = []

  async function open(holder: Holder, phone: PhoneOptions = {}): Promise<Page> {
    const browser = browsers.get(phone.camera) ?? launch(phone.camera)
    browsers.set(phone.camera, browser)
    async function prepare(page: Page) {
      pages.push(page)
      await page.addInitScript(watchPage)
      await phone.prepare?.(page)
    }
    return openPhone(await browser, world.url, holder, { ...phone, prepare }, faults)
  }

  afterEach(async ({ task }) => {
    const found = faults.splice(0)
    for (const [index, page] of pages.splice(0).entries()) {
      if (task.result?.state === 'fail' && !page.isClosed())
        await save(page, `failed-${task.name.replace(/\W+/g, '-').slice(0, 60)}-${index}`)
      await page.context().close()
    }
    faults.length = 0
    expect(found).toEqual([])
  })
  afterAll(async () => {
    for (const browser of browsers.values()) await (await browser).close()
  })

  return { world, open }
}

/** Covered screens and tabs stay in the page, hidden from screen readers. This leaves them out. */
export function text(page: Page, wanted: string | RegExp): Locator {
  const uncovered = page.locator('xpath=//*[not(ancestor::*[@aria-hidden="true"])]')
  return page.getByText(wanted, { exact: true }).and(uncovered).filter({ visible: true })
}

/** Waits until no answer is on its way and the last one is drawn. Every step below does so. */
export function atRest(page: Page): Promise<void> {
  return page.evaluate(() => window.watcher.atRest())
}

/** For a route handler that keeps a request waiting, so that the page can be at rest without its answer. */
export function leaveWaiting(route: Route): Promise<void> {
  const request = route.request()
  return request.frame().evaluate((url) => window.watcher.stopAwaiting(url), request.url())
}

/** No request gets through, but the page itself still loads, as an installed app does. */
export function loseSignal(page: Page) {
  return page.route('**/*', (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.fallback(),
  )
}

/** The toasts since the last tap, also those that have gone. */
export function toast(page: Page, wanted: string | RegExp): Locator {
  return page.locator('#toasts').getByText(wanted, { exact: true })
}

/** Waits until this whole text, or a match of the pattern, is on the screen in view or was in a toast. */
export async function see(page: Page, wanted: string | RegExp): Promise<void> {
  // First, so that a text on the screen that is being left never counts.
  await atRest(page)
  await text(page, wanted).or(toast(page, wanted)).first().waitFor({ state: 'attached' })
  await atRest(page)
}

/** Comes after a step that shows the right screen, since any text is missing from one that is still loading. */
export async function seeNo(page: Page, unwanted: string | RegExp): Promise<void> {
  await atRest(page)
  await text(page, unwanted).first().waitFor({ state: 'detached' })
  await atRest(page)
}

/** Taps the first control with this role that has this name or shows this whole text. A dialog hides the rest. */
export async function tap(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  const top = page.locator('body > div:not(:has(~ div [aria-modal]))')
  const named = top.getByRole(role, { name, exact: true })
  const showing = top.getByRole(role).filter({ has: page.getByText(name, { exact: true }) })
  // A busy button ignores taps.
  const control = named.or(showing).first().and(page.locator('[role]:not([aria-busy=true])'))
  await control.waitFor()
  await atRest(page)
  await control.click()
}

export async function fill(page: Page, label: string, value: string): Promise<void> {
  const field = page.getByRole('textbox', { name: label, exact: true })
  await field.waitFor()
  await atRest(page)
  await field.fill(value)
}

/** Types into the field that the app has given the focus. */
export async function type(page: Page, keys: string): Promise<void> {
  await atRest(page)
  await page.locator('input:focus').waitFor()
  await page.keyboard.type(keys)
}

export async function save(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: `${SCREENSHOTS_DIR}/${name}.png` })
}

/** Saves a picture under /screenshots when SCREENSHOTS=1. */
export async function shot(page: Page, name: string): Promise<void> {
  if (process.env.SCREENSHOTS !== '1') return
  await page.waitForTimeout(400)
  await save(page, name)
}

export async function axeViolations(page: Page): Promise<string[]> {
  await atRest(page)
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, so axe needs no second page to join their results.
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`))
}

export async function expectAccessible(page: Page): Promise<void> {
  expect(await axeViolations(page)).toEqual([])
}
