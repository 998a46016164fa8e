import { toBuffer } from 'qrcode'
import sharp from 'sharp'

interface Scene {
  width?: number
  height?: number
  /** The code's side, as a share of the picture's shorter side. */
  size?: number
  /** Where its middle is, as a share of the width. */
  across?: number
  tilt?: number
  /** In modules. A code is unreadable from about one. */
  blur?: number
  inverted?: boolean
}

/** A JPEG of a picture lying on a grey counter. */
export async function photoOf(picture: Buffer, scene: Scene = {}) {
  const {
    width = 1280,
    height = 960,
    size = 0.5,
    across = 0.5,
    tilt = 7,
    blur = 0.05,
    inverted = false,
  } = scene
  const side = Math.round(Math.min(width, height) * size)
  const background = '#77726B'
  const drawn = await sharp(picture).removeAlpha().negate(inverted).resize(side).toBuffer()
  const { data, info } = await sharp(drawn)
    .rotate(tilt, { background })
    .blur(Math.max(0.3, (blur * side) / 33))
    .toBuffer({ resolveWithObject: true })
  const [left, top] = [Math.round(width * across - info.width / 2), (height - info.height) >> 1]
  return sharp({ create: { width, height, channels: 3, background } })
    .composite([{ input: data, left, top }])
    .jpeg({ quality: 80, chromaSubsampling: '4:2:0', optimiseCoding: false })
    .toBuffer()
}

export async function photoOfCode(code: string, scene?: Scene) {
  return photoOf(await toBuffer(code, { version: 2, errorCorrectionLevel: 'H', scale: 16 }), scene)
}
