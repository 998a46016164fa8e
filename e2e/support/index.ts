import { fileURLToPath } from 'node:url'
import { AxeBuilder } from '@axe-core/playwright'
import type { Browser, Locator, Page } from 'playwright-core'
import { afterAll, afterEach, expect } from 'vitest'
import { WEB_DIR } from '../../server/src/paths'
import type { StandInOptions } from '../../server/src/stand-in/start'
import { useWorld } from '../../server/test/support/world'
import { launchChromium } from './launch'
import { openPhone, type Holder, type PhoneOptions } from './phone'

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
    const page = await openPhone(await browser, world.url, holder, phone, faults)
    pages.push(page)
    return page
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

/** Waits until this whole text, or a match of the pattern, is on the screen in view. */
export function see(page: Page, wanted: string | RegExp): Promise<void> {
  return text(page, wanted).first().waitFor()
}

export function seeNo(page: Page, unwanted: string | RegExp): Promise<void> {
  return text(page, unwanted).first().waitFor({ state: 'detached' })
}

/** Taps the control with this role whose name contains the text. An open dialog hides the rest. */
export async function tap(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
): Promise<void> {
  const dialog = page.getByRole('dialog').last()
  const scope = (await dialog.count()) > 0 ? dialog : page
  const exact = scope.getByRole(role, { name, exact: true })
  await ((await exact.count()) > 0 ? exact : scope.getByRole(role, { name })).first().click()
}

export function fill(page: Page, label: string, value: string): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(value)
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
