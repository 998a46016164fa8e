import type { ReadKey } from '@stamp/core/contract/index'
import { readAccountTexts, writeAccountText } from './account-storage'
import { parseSaved, type Shape } from './shape'

interface OfflineRule {
  shape: Shape
  /** How many different inputs to keep answers for. */
  keep?: number
  /** The last answer stands in for any input, as the pins do wherever the player has walked to. */
  anyInput?: true
}

/** The only reads that reach the disk. */
export type OfflineReads = Partial<Record<ReadKey, OfflineRule>>

interface Entry {
  route: ReadKey
  body: unknown
  size: number
}

/** Android gives an app 6 MB of this storage in all. */
const TOTAL_CHARACTERS = 1_500_000
const DEFAULT_KEEP = 20

/** `entries` runs from the least to the most recently saved. */
let open: { userId: string; rules: OfflineReads; entries: Map<string, Entry> } | null = null

function entryName(route: ReadKey, input: object, rule: OfflineRule): string {
  const fields = rule.anyInput ? {} : input
  return `read/${route}|${JSON.stringify(fields, Object.keys(fields).sort())}`
}

export async function openOfflineCache(userId: string, rules: OfflineReads): Promise<void> {
  const entries = new Map<string, Entry>()
  open = { userId, rules, entries }
  const found: (Entry & { name: string; savedAt: number })[] = []
  for (const [name, text] of await readAccountTexts(userId, 'read/')) {
    const route = name.slice('read/'.length, name.indexOf('|')) as ReadKey
    const shape = rules[route]?.shape
    const saved =
      shape && parseSaved<{ savedAt: number; body: unknown }>(text, { savedAt: 'number', body: shape })
    if (saved) found.push({ ...saved, name, route, size: text.length })
    else void writeAccountText(userId, name, '')
  }
  for (const entry of found.sort((a, b) => a.savedAt - b.savedAt)) entries.set(entry.name, entry)
}

export function closeOfflineCache(): void {
  open = null
}

export function savedAnswer(route: ReadKey, input: object): unknown {
  const rule = open?.rules[route]
  return rule && open?.entries.get(entryName(route, input, rule))?.body
}

/** Without a body, it forgets the answer. */
export function saveAnswer(route: ReadKey, input: object, body?: unknown): void {
  const rule = open?.rules[route]
  if (!open || !rule || savedAnswer(route, input) === body) return
  const { userId, entries } = open
  const forget = (name: string): void => {
    entries.delete(name)
    void writeAccountText(userId, name, '')
  }

  const name = entryName(route, input, rule)
  const text = JSON.stringify({ savedAt: Date.now(), body })
  if (body === undefined || text.length > TOTAL_CHARACTERS) return forget(name)
  entries.delete(name)
  entries.set(name, { route, body, size: text.length })

  let size = 0
  let ofRoute = 0
  for (const [otherName, entry] of [...entries].reverse()) {
    const isSurplus = entry.route === route && ++ofRoute > (rule.keep ?? DEFAULT_KEEP)
    if (isSurplus || size + entry.size > TOTAL_CHARACTERS) forget(otherName)
    else size += entry.size
  }
  void writeAccountText(userId, name, text)
}
