// The server's answers, with the wallet standing in while there is none.
import type { OutputOf } from '@stamp/core/contract/index'
import type { ItemDetail, Stack, StampBook } from '@stamp/core/contract/inventory'
import { stateAt } from '@stamp/core/rules/items'
import { useMemo } from 'react'
import {
  isUnanswered,
  serverNow,
  useNow,
  useOnline,
  usePagedRead,
  useRead,
  type PagedRead,
  type Read,
} from '../../state'
import { selectStacks, toInput, type Query } from './query'
import { unexpired, useWallet } from './wallet'

/** Without the server, an item has no story. */
export type KnownItem = Omit<ItemDetail, 'story' | 'hasPartyMate' | 'onProfile'> & Partial<ItemDetail>

function useWalletFor(read: Read<unknown>): Stack[] | undefined {
  return useWallet(!useOnline() || read.data === undefined)
}

/** Offline, the wallet wins even over an earlier answer: it was kept fresh while that screen was covered. */
function useOrSaved<Data>(read: Read<Data>, saved: Data | undefined): Data | undefined {
  const online = useOnline()
  if (read.error && !isUnanswered(read.error)) return read.data
  return online ? (read.data ?? saved) : (saved ?? read.data)
}

export function useStacks(query: Query): PagedRead<OutputOf<'GET /inventory'>> {
  const read = usePagedRead('GET /inventory', toInput(query), { keepPrevious: true })
  const wallet = useWalletFor(read)
  const online = useOnline()
  const saved = useMemo(() => {
    if (!wallet) return undefined
    const now = serverNow()
    const items = selectStacks(unexpired(wallet, now), query, now)
    // While the server may still answer, an empty selection proves nothing.
    return items.length > 0 || !online ? { items } : undefined
  }, [wallet, online, query])
  const data = useOrSaved(read, saved)
  return data && data === saved ? { ...read, data, items: data.items, hasMore: false } : read
}

function savedItem(wallet: Stack[] | undefined, itemId: string): KnownItem | undefined {
  for (const stack of wallet ?? []) {
    const units = [stack, ...stack.spares]
    const unit = units.find(({ id }) => id === itemId)
    if (unit) return { ...stack, ...unit, others: units.filter((other) => other !== unit) }
  }
  return undefined
}

export function useItem(itemId: string): Read<KnownItem> {
  const read = useRead('GET /items/:id', { id: itemId })
  const saved = savedItem(useWalletFor(read), itemId)
  const item = useOrSaved<KnownItem>(read, saved && { ...read.data, ...saved })
  const now = useNow()
  return { ...read, data: item && { ...item, state: stateAt(item, now) } }
}

export function useStampBook(merchantId: string): Read<StampBook> {
  const read = useRead('GET /merchants/:id/stamp-book', { id: merchantId })
  const saved = useWalletFor(read)?.find((stack) => stack.stampBook?.shop.id === merchantId)?.stampBook
  return { ...read, data: useOrSaved(read, saved) }
}
