// Renders the app's icons and splash pictures from app/assets/mark.svg.
import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'

const ASSETS = new URL('../app/assets/', import.meta.url)
const LIME = '#CBFF00'
const BLACK = '#000000'
const WHITE = '#FFFFFF'

const PICTURES = [
  { file: 'icon.png', size: 1024, mark: 680, colour: LIME, ground: BLACK },
  // Android masks this one, and only promises to show a circle of 61% of its width.
  { file: 'adaptive-icon.png', size: 1024, mark: 440, colour: LIME },
  { file: 'notification-icon.png', size: 96, mark: 88, colour: WHITE },
  { file: 'splash-dark.png', size: 512, mark: 512, colour: LIME },
  { file: 'splash-light.png', size: 512, mark: 512, colour: BLACK },
  { file: 'favicon.png', size: 48, mark: 42, colour: LIME, ground: BLACK },
]

const svg = await readFile(new URL('mark.svg', ASSETS), 'utf8')

for (const { file, size, mark, colour, ground } of PICTURES) {
  const margin = (size - mark) / 2
  await sharp(Buffer.from(svg.replace('currentColor', colour)))
    .resize(mark)
    .flatten(ground ? { background: ground } : false)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: ground ?? 'transparent' })
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(file, ASSETS)))
}
