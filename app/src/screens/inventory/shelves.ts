import type { Stack, StampBook } from '@stamp/core/contract/inventory'
import type { ItemType } from '@stamp/core/rules/items'

/** One line of the inventory's list. */
export type Line =
  | { kind: 'heading'; key: string; type: ItemType; firstShopId?: string }
  | { kind: 'card'; key: string; book: StampBook; stacks: Stack[] }
  | { kind: 'tiles'; key: string; stacks: Stack[] }

export const TILES_PER_LINE = 2

/** Lays stacks out under their types' headings: a line for each shop's stamps, and tiles in pairs for the rest. */
export function toLines(stacks: readonly Stack[]): Line[] {
  const lines: Line[] = []
  const stampsByShop = new Map<string, Stack[]>()
  const placed = new Set<string>()
  let shelf: ItemType | undefined
  for (const stack of stacks) {
    const key = `${stack.templateId} ${stack.state}`
    // A stack whose place changed between two pages comes twice.
    if (placed.has(key)) continue
    placed.add(key)
    if (stack.type !== shelf)
      lines.push({
        kind: 'heading',
        key: stack.type,
        type: stack.type,
        firstShopId: stack.merchantId ?? undefined,
      })
    shelf = stack.type

    const book = stack.state === 'owned' ? stack.stampBook : undefined
    const last = lines.at(-1)
    if (book) {
      const ofShop = stampsByShop.get(book.shop.id) ?? []
      if (ofShop.length === 0) lines.push({ kind: 'card', key: book.shop.id, book, stacks: ofShop })
      ofShop.push(stack)
      stampsByShop.set(book.shop.id, ofShop)
    } else if (last?.kind === 'tiles' && last.stacks.length < TILES_PER_LINE) last.stacks.push(stack)
    else lines.push({ kind: 'tiles', key, stacks: [stack] })
  }
  return lines
}
