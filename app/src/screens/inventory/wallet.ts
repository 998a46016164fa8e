// What the phone keeps of the inventory for a shop with no signal. It has its own file and its own
// budget, so that no amount of browsing can push a coupon out of the cache.
import type { Stack } from '@stamp/core/contract/inventory'
import { hasExpired } from '@stamp/core/rules/items'
import { LIMITS } from '@stamp/core/rules/limits'
import { useEffect, useMemo, useSyncExternalStore } from 'react'
import { accountFile, useMe, useRead } from '../../state'
import { useStatus } from '../../state/store'

/** At three bytes a character, this and the cache of other reads stay under Android's 6 MB. */
export const WALLET_CHARACTERS = 400_000

const file = accountFile<Stack[]>('wallet', [
  {
    id: 'string',
    type: 'string',
    name: 'string',
    rarity: 'string',
    count: 'number',
    spares: [{ id: 'string' }],
  },
])

let kept: { userId: string; stacks: Stack[] } | undefined
const listeners = new Set<() => void>()

function keep(next: typeof kept): void {
  kept = next
  listeners.forEach((listener) => listener())
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/** Coupons, then stamp cards, then the rest, for as long as there is room. */
export function packWallet(stacks: readonly Stack[]): Stack[] {
  const distinct = [...new Map(stacks.map((stack) => [`${stack.templateId} ${stack.state}`, stack])).values()]
  const urgency = ({ type }: Stack): number => ['stamp', 'coupon'].indexOf(type)
  let room = WALLET_CHARACTERS - 1
  return distinct
    .sort((a, b) => urgency(b) - urgency(a))
    .filter((stack) => {
      const size = JSON.stringify(stack).length + 1
      if (size > room) return false
      room -= size
      return true
    })
}

/** Drops the units that have expired since the wallet was saved. */
export function unexpired(stacks: readonly Stack[], now: Date): Stack[] {
  return stacks.flatMap((stack) => {
    if (!hasExpired(stack, now)) return stack
    const [first, ...spares] = stack.spares.filter((unit) => !hasExpired(unit, now))
    const lost = stack.spares.length - spares.length
    return first ? { ...stack, ...first, spares, count: stack.count - lost } : []
  })
}

/** Undefined until something has been saved for this account, and while it is not needed. */
export function useWallet(isNeeded = true): Stack[] | undefined {
  const userId = useStatus(({ session }) => session?.kind === 'user' && session.userId)
  return useSyncExternalStore(subscribe, () =>
    isNeeded && kept?.userId === userId ? kept.stacks : undefined,
  )
}

/** Keeps the wallet up to date from any screen, so that a coupon works offline before it was ever opened. */
export function useWalletKeeper(): void {
  const { id: userId } = useMe()
  const limit = LIMITS.pageRows
  const first = useRead('GET /inventory', { limit }).data
  const overflows = first?.next !== undefined
  const coupons = useRead('GET /inventory', overflows ? { type: 'coupon', sort: 'expiry', limit } : null).data
  const stamps = useRead('GET /inventory', overflows ? { type: 'stamp', limit } : null).data

  const fresh = useMemo(() => {
    if (!first || (overflows && !(coupons && stamps))) return undefined
    return packWallet([coupons, stamps, first].flatMap((page) => page?.items ?? []))
  }, [first, overflows, coupons, stamps])

  useEffect(() => {
    let isSignedIn = true
    void file.read(userId).then((stacks) => stacks && isSignedIn && !kept && keep({ userId, stacks }))
    return () => {
      isSignedIn = false
      keep(undefined)
    }
  }, [userId])

  useEffect(() => {
    if (!fresh) return
    keep({ userId, stacks: fresh })
    void file.write(userId, fresh)
  }, [fresh, userId])
}
