import { useEffect } from 'react'
import { useIsVisible, useMe, useOnline } from '../../state'
import { resendUnconfirmed } from './purchases'

/** Sends unconfirmed receipts at launch, on a return to the app and when the connection comes back. */
export function ReceiptResender(): null {
  const { id } = useMe()
  const online = useOnline()
  const visible = useIsVisible()
  useEffect(() => {
    if (online && visible) void resendUnconfirmed(id)
  }, [id, online, visible])
  return null
}
