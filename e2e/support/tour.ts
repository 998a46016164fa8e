// Walks through screens in one page and checks each. SCREENSHOTS=1 makes every pass and saves pictures.
import { readdirSync, readFileSync } from 'node:fs'
import type { Page } from 'playwright-core'
import { expect } from 'vitest'
import { applyLanguage } from '../../app/src/i18n/translate'
import { sql } from '../../server/src/db/sql'
import type { World } from '../../server/test/support/world'
import { atRest, axeViolations, save } from '.'
import { layoutFaults } from './layout-faults'
import type { PhoneOptions } from './phone'

/** The app's words, in the language of the pass under way. */
export { t } from '../../app/src/i18n/translate'

export interface Pass {
  name: string
  phone: PhoneOptions
  /** The tour calls `lengthenNames` for this pass, which comes last because it cannot be undone. */
  longNames?: true
  offline?: true
}

export interface Stop {
  screen: string
  params?: Record<string, string>
  /** Tells apart several stops at one screen. */
  state?: string
  /** Brings the screen into that state. Left out when there is no network. */
  act?: (page: Page) => Promise<unknown>
}

export const TAKES_PICTURES = process.env.SCREENSHOTS === '1'
const SMALL = { width: 320, height: 640 }

const HARDEST: Pass = { name: 'light-es-320', phone: { theme: 'light', language: 'es', viewport: SMALL } }
const OTHERS: Pass[] = [
  { name: 'dark-en-390', phone: {} },
  { name: 'light-en-390', phone: { theme: 'light' } },
  { name: 'dark-es-desktop', phone: { language: 'es', viewport: { width: 1280, height: 800 } } },
  { name: 'large-text', phone: { language: 'es', fontScale: 2 } },
  { name: 'offline', phone: {}, offline: true },
  { name: 'long-names', phone: { viewport: SMALL }, longNames: true },
]
export const PASSES = TAKES_PICTURES ? [HARDEST, ...OTHERS] : [HARDEST]

/** Each screen's link path. The registries import React Native, so they are read as text. */
function readRegistries(): Map<string, string> {
  const folder = new URL('../../app/src/screens/', import.meta.url)
  const source = readdirSync(folder)
    .map((area) => readFileSync(new URL(`${area}/routes.ts`, folder), 'utf8'))
    .join('\n')
  const entries = [...source.matchAll(/(\w+): \{\s*screen: [^}]*path: '([^']+)'/g)]
  expect(entries).toHaveLength(source.split('screen: ').length - 1)
  return new Map(entries.map(([, name = '', path = '']) => [name, path]))
}

const PATHS = readRegistries()

/** Every screen is on one side or the other, so a new one fails a tour until it has a stop. */
export function expectEveryScreen(side: 'player' | 'shop', stops: Stop[]): void {
  const wanted = [...PATHS].filter(([, path]) => /^(shop|till)\b/.test(path) === (side === 'shop'))
  const visited = new Set(stops.map(({ screen }) => screen))
  expect(wanted.map(([name]) => name).filter((name) => !visited.has(name))).toEqual([])
}

function linkTo({ screen, params }: Stop): string {
  const query = new URLSearchParams(params)
  const pattern = PATHS.get(screen)
  if (pattern === undefined) throw new Error(`There is no screen ${screen}`)
  const path = pattern.replace(/:(\w+)/g, (_, name: string) => {
    query.delete(name)
    return params?.[name] ?? ''
  })
  return `/app/${path}${query.size > 0 ? `?${query.toString()}` : ''}`
}

/** Makes every name as long as it may be. */
export async function lengthenNames({ db }: World): Promise<void> {
  const tail = ' of the Old Fishermen’s Quarter by the Northern Lighthouse and Customs House Steps'
  await db.rows(sql`UPDATE merchants SET name = left(name || ${tail}, 80)`)
  await db.rows(sql`UPDATE branches SET name = left(name || ${tail}, 80)`)
  await db.rows(sql`UPDATE templates SET name = left(name || ${tail}, 80) WHERE merchant_id IS NOT NULL`)
  await db.rows(sql`UPDATE quests SET title = left(title || ${tail}, 80)`)
  await db.rows(sql`UPDATE parties SET name = left(name || ${tail}, 80)`)
  await db.rows(sql`UPDATE users SET handle = rpad(handle, 20, '_WanderingMammoth')`)
}

/** Waits until no answer is awaited and nothing spins. */
async function loaded(page: Page): Promise<void> {
  const spinners = page.locator('[role=progressbar]:not([aria-valuenow]):not([aria-hidden=true] *)')
  await atRest(page)
  await spinners.filter({ visible: true }).first().waitFor({ state: 'detached' })
  await atRest(page)
}

/** Saves the screen, and one more picture for each further screenful, up to three. */
async function photograph(page: Page, name: string): Promise<void> {
  for (const suffix of ['', '+1', '+2']) {
    await page.waitForTimeout(200)
    await save(page, name + suffix)
    const hasMore = await page.evaluate(() => {
      let box = document.elementFromPoint(innerWidth / 2, innerHeight * 0.55)
      while (box && getComputedStyle(box).overflowY !== 'auto') box = box.parentElement
      if (!box || box.scrollHeight - box.scrollTop - box.clientHeight < 40) return false
      box.scrollTop += box.clientHeight - 90
      return true
    })
    if (!hasMore) return
  }
}

/** What is wrong with the screen in view. Its pictures are saved under this name. */
export async function inspect(page: Page, name: string): Promise<string[]> {
  const faults = [...(await page.evaluate(layoutFaults)), ...(await axeViolations(page))]
  if (TAKES_PICTURES) await photograph(page, name)
  return faults.map((fault) => `${name}: ${fault}`)
}

/** Starts from an open tab, and follows a link inside the app to each stop. */
export async function walk(page: Page, tour: string, pass: Pass, stops: Stop[]): Promise<void> {
  applyLanguage(pass.phone.language ?? 'en')
  await page.getByRole('tablist').last().waitFor()
  await loaded(page)
  if (pass.offline) await page.context().setOffline(true)

  const faults: string[] = []
  for (const stop of stops.filter(({ act }) => !(act && pass.offline))) {
    await page.evaluate((link) => {
      history.replaceState(null, '', link)
      dispatchEvent(new PopStateEvent('popstate'))
    }, linkTo(stop))
    await loaded(page)
    expect(new URL(page.url()).pathname).toBe(linkTo(stop).split('?')[0])
    if (stop.act) await stop.act(page).then(() => loaded(page))
    const name = [stop.screen, stop.state].filter(Boolean).join('-')
    faults.push(...(await inspect(page, `${tour}/${pass.name}/${name}`)))
    if ((await page.getByRole('dialog').count()) > 0) await page.keyboard.press('Escape')
  }
  expect(faults).toEqual([])
}
