/// <reference lib="dom" />

declare global {
  interface Window {
    watcher: {
      atRest: () => Promise<void>
      stopAwaiting: (url: string) => void
    }
  }
}

/** Runs in the page before the app does, so it can use nothing outside itself. */
export function watchPage(): void {
  const PATIENCE_MS = 60_000
  // Taken now, since a test may replace the page's clock.
  const { fetch: send, requestAnimationFrame: onFrame, requestIdleCallback: onIdle } = window
  const { now } = Date
  const awaited = new Set<{ url: string }>()
  let sent = 0

  window.fetch = async (input, init) => {
    const request = { url: new URL(input instanceof Request ? input.url : input, location.href).href }
    sent += 1
    awaited.add(request)
    try {
      const response = await send(input, init)
      await response.clone().arrayBuffer()
      return response
    } finally {
      awaited.delete(request)
    }
  }

  window.watcher = {
    async atRest() {
      const deadline = now() + PATIENCE_MS
      // An answer is drawn in the next frame, and what is drawn may ask for more.
      for (let quietFrames = 0; quietFrames < 2;) {
        if (now() > deadline) throw new Error(`Still waiting for ${JSON.stringify([...awaited])}`)
        const [wasQuiet, sentBefore] = [awaited.size === 0, sent]
        await new Promise((drawn) => onFrame(() => onIdle(drawn, { timeout: 250 })))
        quietFrames = wasQuiet && sent === sentBefore ? quietFrames + 1 : 0
      }
    },
    stopAwaiting(url) {
      for (const request of awaited) if (request.url === url) awaited.delete(request)
    },
  }

  // A toast leaves by the clock, so a copy of each is kept until the next tap.
  const copies = Object.assign(document.createElement('div'), { id: 'toasts', hidden: true })
  let shown: string[] = []
  new MutationObserver(() => {
    const before = shown
    shown = [...document.querySelectorAll('[role=status] [dir]')].map((line) => line.textContent)
    for (const textContent of shown.filter((line) => !before.includes(line))) {
      copies.append(Object.assign(document.createElement('p'), { textContent }))
      document.documentElement.append(copies)
    }
  }).observe(document, { subtree: true, childList: true, characterData: true })
  addEventListener('pointerdown', () => copies.replaceChildren(), { capture: true })
}
