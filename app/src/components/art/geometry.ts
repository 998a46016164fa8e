// Every drawing sits on a 100 × 100 square.

export function pointAt(radius: number, turn: number, cx = 50, cy = 50): string {
  const angle = turn * 2 * Math.PI
  return `${(cx + radius * Math.sin(angle)).toFixed(2)} ${(cy - radius * Math.cos(angle)).toFixed(2)}`
}

/** Points alternate between the two radii, starting at the top. */
export function starPath(points: number, outer: number, inner: number, cx = 50, cy = 50): string {
  const corners = Array.from({ length: points * 2 }, (_, index) =>
    pointAt(index % 2 === 0 ? outer : inner, index / (points * 2), cx, cy),
  )
  return `M${corners.join('L')}Z`
}

/** A circle with a rim of round bumps, like a wax seal. */
export function scallopPath(bumps: number, radius: number, cx = 50, cy = 50): string {
  const bump = (radius * Math.sin(Math.PI / bumps) * 1.2).toFixed(2)
  const arcs = Array.from(
    { length: bumps },
    (_, index) => `A${bump} ${bump} 0 0 1 ${pointAt(radius, (index + 1) / bumps, cx, cy)}`,
  )
  return `M${pointAt(radius, 0, cx, cy)}${arcs.join('')}Z`
}

export function circlePath(cx: number, cy: number, r: number): string {
  return `M${cx - r} ${cy}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`
}

export function sparklePath(x: number, y: number, r: number): string {
  const pinch = `Q${x} ${y} `
  return `M${x} ${y - r}${pinch}${x + r} ${y}${pinch}${x} ${y + r}${pinch}${x - r} ${y}${pinch}${x} ${y - r}Z`
}

/** A transform that shrinks or grows a drawing around its centre and puts that centre at `x`, `y`. */
export function placed(scale: number, x = 50, y = 50): string {
  return `translate(${x - 50 * scale} ${y - 50 * scale}) scale(${scale})`
}
