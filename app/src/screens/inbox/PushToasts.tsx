import { useEffect } from 'react'
import { push, raisePush } from '../../device/push'
import { toast } from '../../state'
import { useSocket } from '../../state/socket'
import { describe } from './wording'

/** Shows each push as a toast. With no push service, the socket is what brings them. */
export function PushToasts(): null {
  const socket = useSocket()
  useEffect(() => {
    void push.register()
    socket.on('push', raisePush)
    const stopListening = push.onMessage((message) => toast(describe(message), 'info'))
    return () => {
      socket.off('push', raisePush)
      stopListening()
    }
  }, [socket])
  return null
}
