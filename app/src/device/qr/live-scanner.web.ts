/** Frames take turns at these widths: the first suits a code held close, the second one further off. */
const WIDTHS = [400, 720]

/** The part of the browser's `BarcodeDetector` that expo-camera calls. */
class QrDetector {
  private frames = 0
  private readonly canvas = document.createElement('canvas')

  async detect(frame: ImageBitmap): Promise<object[]> {
    const { readPixels } = await import('./decode')
    const width = Math.min(frame.width, WIDTHS[this.frames++ % WIDTHS.length] ?? 0)
    const height = Math.round((frame.height * width) / frame.width)
    const context = Object.assign(this.canvas, { width, height }).getContext('2d', {
      willReadFrequently: true,
    })
    if (!context) return []
    context.imageSmoothingQuality = 'high'
    context.drawImage(frame, 0, 0, width, height)
    const rawValue = readPixels(context.getImageData(0, 0, width, height))
    return rawValue ? [{ format: 'qr_code', rawValue, boundingBox: new DOMRect(), cornerPoints: [] }] : []
  }
}

/** Without a detector of ours, expo-camera would fetch one from a third party's server. */
export function prepareLiveScanner(): void {
  Object.assign(globalThis, { BarcodeDetector: QrDetector })
}
