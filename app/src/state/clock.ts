import { MINUTE_MS } from '@stamp/core/rules/dates'
import { useCallback, useState } from 'react'
import { currentStatus, useStatus } from './store'
import { useWhileVisible } from './visibility'

/** The time on the server's clock, which decides everything. */
export function serverNow(): Date {
  return new Date(Date.now() + currentStatus().clockOffsetMs)
}

/** `serverNow`, drawn again at an interval while the screen can be seen. */
export function useNow(everyMs: number = MINUTE_MS): Date {
  const offsetMs = useStatus((status) => status.clockOffsetMs)
  const [read, setRead] = useState(() => ({ phoneTime: Date.now(), offsetMs }))

  useWhileVisible(
    useCallback(() => {
      const leftMs = offsetMs === read.offsetMs ? read.phoneTime + everyMs - Date.now() : 0
      const timer = setTimeout(() => setRead({ phoneTime: Date.now(), offsetMs }), Math.min(leftMs, everyMs))
      return () => clearTimeout(timer)
    }, [read, everyMs, offsetMs]),
  )

  return new Date(read.phoneTime + offsetMs)
}
