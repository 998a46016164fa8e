// No platform code here: the phone, the browser's live scanner and the benchmark all run it.
import jsQR from 'jsqr'

/** Four bytes to a pixel: red, green, blue, alpha. */
export interface Pixels {
  data: Uint8ClampedArray
  width: number
  height: number
}

/** `orInverted` also reads white on black, as a phone with inverted colours shows it, at twice the cost. */
export function readPixels({ data, width, height }: Pixels, orInverted = false): string | null {
  // jsQR keeps the options of its last call, and can "find" a code with no text in noise.
  const found = jsQR(data, width, height, { inversionAttempts: orInverted ? 'attemptBoth' : 'dontInvert' })
  return found?.data || null
}
