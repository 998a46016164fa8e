interface Line {
  ids: () => string[]
  /** Returns the way to leave. */
  join: (id: string) => () => void
  subscribe: (listener: () => void) => () => void
}

/** Components in the order in which they joined. */
export function createLine(): Line {
  let ids: string[] = []
  const listeners = new Set<() => void>()

  function setIds(next: string[]): void {
    ids = next
    listeners.forEach((listener) => listener())
  }

  return {
    ids: () => ids,
    join(id) {
      setIds([...ids, id])
      return () => setIds(ids.filter((other) => other !== id))
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
