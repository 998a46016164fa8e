import { useEffect, useRef } from 'react'
import { useIsVisible, useMe, useOnline } from '../../state'
import { resendUnconfirmed } from './purchases'

/** A send that drops while other requests succeed looks like a reconnection, which would send it again at once. */
const PAUSE_MS = 5000

/** Sends unconfirmed receipts at launch, on a return to the app and when the connection comes back. */
export function ReceiptResender(): null {
  const { id } = useMe()
  const online = useOnline()
  const visible = useIsVisible()
  const nextAt = useRef(0)
  useEffect(() => {
    if (!online || !visible) return undefined
    const timer = setTimeout(
      () => {
        nextAt.current = performance.now() + PAUSE_MS
        void resendUnconfirmed(id)
      },
      Math.max(0, nextAt.current - performance.now()),
    )
    return () => clearTimeout(timer)
  }, [id, online, visible])
  return null
}
