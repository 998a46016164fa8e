/** What saved data must look like. `[shape]` is a list; an object names only the fields to check. */
export type Shape = 'string' | 'number' | 'boolean' | readonly [Shape] | { readonly [field: string]: Shape }

function hasShape(value: unknown, shape: Shape): boolean {
  if (typeof shape === 'string') return typeof value === shape
  if (Array.isArray(shape)) return Array.isArray(value) && value.every((item) => hasShape(item, shape[0]))
  if (typeof value !== 'object' || value === null) return false
  return Object.entries(shape).every(([field, inner]) => hasShape(Reflect.get(value, field), inner))
}

/** Null for text that is missing, damaged, or written by a build that kept another shape. */
export function parseSaved<Value>(text: string | null, shape: Shape): Value | null {
  try {
    const value: unknown = JSON.parse(text ?? '')
    return hasShape(value, shape) ? (value as Value) : null
  } catch {
    return null
  }
}
