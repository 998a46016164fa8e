import { MINUTE_MS } from '@stamp/core/rules/dates'
import { useEffect, useState } from 'react'
import { currentStatus, useStatus } from './store'
import { useIsVisible } from './visibility'

/** The time on the server's clock, which decides everything. */
export function serverNow(): Date {
  return new Date(Date.now() + currentStatus().clockOffsetMs)
}

/** `serverNow`, drawn again at an interval while the screen can be seen. */
export function useNow(everyMs: number = MINUTE_MS): Date {
  const visible = useIsVisible()
  const offsetMs = useStatus((status) => status.clockOffsetMs)
  const [phoneTime, setPhoneTime] = useState(Date.now)

  useEffect(() => {
    if (!visible) return
    const tick = (): void => setPhoneTime(Date.now())
    const catchUp = setTimeout(tick)
    const timer = setInterval(tick, everyMs)
    return () => {
      clearTimeout(catchUp)
      clearInterval(timer)
    }
  }, [visible, everyMs, offsetMs])

  return new Date(phoneTime + offsetMs)
}
