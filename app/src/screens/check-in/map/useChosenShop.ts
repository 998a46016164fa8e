import { NavigationContext } from '@react-navigation/native'
import type { Pin } from '@stamp/core/contract/check-in'
import { use, useEffect, useEffectEvent, useRef, useState } from 'react'
import { toast, useIsVisible, useRead } from '../../../state'
import { openShops, toShop, type Shop, type Surroundings } from '../surroundings'

export interface Choice {
  shop: Shop | null
  /** The last pin that was chosen for the player rather than by them, which the map brings into view. */
  spotlight: Pin | null
  choose: (pin: Pin) => void
  clear: () => void
}

/** The pin whose sheet is open: one that was tapped, linked to, or offered on arriving at a shop. */
export function useChosenShop(around: Surroundings, linkedId: string | undefined): Choice {
  const [pin, choose] = useState<Pin | null>(null)
  const [spotlight, setSpotlight] = useState<Pin | null>(null)
  const hasLinkInView = useIsVisible(linkedId !== undefined)
  const known = around.shops.find(({ id }) => id === pin?.id)
  const shop = known ?? (pin && toShop(pin, around.fix, around.today))

  function present(presented: Pin): void {
    choose(presented)
    setSpotlight({ ...presented })
  }

  // Each shop is offered once a day, so that a closed sheet stays closed, also in a street full of shops.
  const offered = useRef(new Set<string>())
  const lastOffer = useRef<Pin>(null)
  const open = openShops(around)
  const nameOf = ({ id }: Pin): string => `${around.today?.today} ${id}`
  const offer = useEffectEvent(() => {
    const fresh = open.find((candidate) => !offered.current.has(nameOf(candidate)))
    for (const candidate of open) offered.current.add(nameOf(candidate))
    // An offer never takes the place of a shop that the player asked to see.
    const isFree = !shop || shop.state === 'visited' || (shop.state === 'far' && pin === lastOffer.current)
    if (!fresh || !isFree || linkedId) return
    lastOffer.current = fresh
    present(fresh)
  })
  const openNames = open.map(nameOf).sort().join()
  useEffect(() => offer(), [openNames])

  // The screen's own handle, since a link that opens the app is followed before `go` is ready.
  const navigation = use(NavigationContext)
  const nearbyLink = around.shops.find(({ id }) => id === linkedId)
  const link = useRead('GET /branches/:id/pin', linkedId && !nearbyLink ? { id: linkedId } : null)
  const linked = nearbyLink ?? link.data
  const followLink = useEffectEvent(() => {
    if (linked) present(linked)
    else if (link.error) toast(link.error.message, 'error')
    navigation?.setParams({ branchId: undefined })
  })
  const hasLinkSettled = hasLinkInView && (linked ?? link.error) !== undefined
  useEffect(() => {
    if (hasLinkSettled) followLink()
  }, [hasLinkSettled])

  return { shop, spotlight, choose, clear: () => choose(null) }
}
