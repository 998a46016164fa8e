import type { Grant } from '@stamp/core/contract/inventory'
import { useEffect, useState, type ReactElement } from 'react'
import { haptic } from '../../device/haptics'
import { navigator } from '../../navigation/go'
import { readOnce } from '../../state'
import { useSocket } from '../../state/socket'
import { ArrivalDialog, type Arrival } from './ArrivalDialog'
import { useWalletKeeper } from './wallet'

/** The card's own screen lands its stamps itself. */
function isOnItsCard({ item }: Grant): boolean {
  const route = navigator.getCurrentRoute()
  return (
    item.type === 'stamp' &&
    route?.name === 'StampCard' &&
    Reflect.get(route.params ?? {}, 'merchantId') === item.merchantId
  )
}

async function readArrival({
  id,
  item: { type, merchantId, templateId },
  count,
}: Grant): Promise<Arrival | undefined> {
  const newest = await readOnce('GET /inventory', { type, merchantId: merchantId ?? undefined, limit: 10 })
  const stack =
    newest.ok && newest.data.items.find((held) => held.templateId === templateId && held.state === 'owned')
  return stack ? { id, stack, count } : undefined
}

/** Over every screen: keeps the wallet, and shows what a till gives as it is given. */
export function InventoryOverlay(): ReactElement | null {
  useWalletKeeper()
  const socket = useSocket()
  const [arrival, setArrival] = useState<Arrival>()

  useEffect(() => {
    async function land(grant: Grant): Promise<void> {
      if (!isOnItsCard(grant)) setArrival(await readArrival(grant))
      haptic(grant.item.type === 'stamp' ? 'slam' : 'success')
    }
    socket.on('granted', land)
    return () => void socket.off('granted', land)
  }, [socket])

  return arrival ? <ArrivalDialog arrival={arrival} onClose={() => setArrival(undefined)} /> : null
}
