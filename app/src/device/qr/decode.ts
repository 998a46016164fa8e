// No platform code here: the phone, the browser's live scanner and the benchmark all run it.
import { decode } from 'jpeg-js'
import jsQR from 'jsqr'

/** Four bytes to a pixel: red, green, blue, alpha. */
interface Pixels {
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

export interface Size {
  width: number
  height: number
}

export interface Crop extends Size {
  originX: number
  originY: number
}

export interface Photo extends Size {
  /** Cuts out a part, scales it and gives it as JPEG bytes. This is the only step that a platform supplies. */
  cutOut: (crop: Crop, size: Size) => Promise<Uint8Array>
}

export const JPEG_QUALITY = 0.9

interface Step {
  /** How much of the photo's width and height to keep, around its middle. */
  share: number
  longSide: number
  orInverted?: true
}

/**
 * Likeliest and cheapest first. jsQR takes seconds on a whole photo and mostly fails, since shrinking
 * is what removes noise and a screen's moire. The list is short so that a useless photo fails quickly.
 */
const STEPS: Step[] = [
  { share: 0.7, longSide: 400, orInverted: true },
  { share: 1, longSide: 400 },
  { share: 0.4, longSide: 400 },
  { share: 1, longSide: 600 },
  { share: 1, longSide: 800 },
]

function scaled({ width, height }: Size, by: number): Size {
  return { width: Math.max(1, Math.round(width * by)), height: Math.max(1, Math.round(height * by)) }
}

async function pixelsFor(photo: Photo, { share, longSide }: Step): Promise<Pixels> {
  const part = scaled(photo, share)
  const crop = {
    ...part,
    originX: Math.floor((photo.width - part.width) / 2),
    originY: Math.floor((photo.height - part.height) / 2),
  }
  const jpeg = await photo.cutOut(crop, scaled(part, longSide / Math.max(part.width, part.height)))
  const { data, width, height } = decode(jpeg, { useTArray: true })
  return { data: new Uint8ClampedArray(data.buffer), width, height }
}

/** The text of the QR code in a photo, or null when none can be read. */
export async function readQrInPhoto(photo: Photo): Promise<string | null> {
  for (const step of STEPS) {
    const text = readPixels(await pixelsFor(photo, step), step.orInverted)
    if (text !== null) return text
  }
  return null
}
