function property(error: unknown, name: string): string {
  const value: unknown = error instanceof Error ? Reflect.get(error, name) : undefined
  return typeof value === 'string' ? value : ''
}

/** The name of the constraint or unique index that a write broke, or ''. */
export function brokenConstraint(error: unknown): string {
  return property(error, 'constraint')
}

export function isDeadlock(error: unknown): boolean {
  return property(error, 'code') === '40P01'
}

/** The database is down, restarting or overloaded, so the same request may work later. */
export function isOutage(error: unknown): boolean {
  return (
    /^(08|53|57|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/.test(property(error, 'code')) ||
    // pg gives these no code.
    /Connection terminated|not queryable|timeout exceeded when trying to connect/.test(
      property(error, 'message'),
    )
  )
}
