import { useRef, useState } from 'react'

export type PressHandler = () => unknown

/** Runs a handler once at a time: taps are ignored until the promise that it returns has settled. */
export function usePress(handler: PressHandler | undefined): { press: () => void; pending: boolean } {
  const [pending, setPending] = useState(false)
  // A second tap can land before the next render.
  const running = useRef(false)

  function press(): void {
    if (running.current) return
    const work = handler?.()
    if (!(work instanceof Promise)) return
    running.current = true
    setPending(true)
    void work.finally(() => {
      running.current = false
      setPending(false)
    })
  }

  return { press, pending }
}
