// The app's own decoding steps, with sharp in place of the phone's image library. No browser is needed.
import { expect, test } from 'vitest'
import { readQrInPhoto } from '../app/src/device/qr/decode'
import { openPhoto } from '../bench/sharp-photo'
import { photoOfCode } from './support/qr-pictures'

const CODE = 'RG70K1M4TX'

test.each([
  ['sharp, 4032 × 3024', { width: 4032, height: 3024 }, CODE],
  ['upright and tilted', { width: 960, height: 1280, tilt: 40 }, CODE],
  ['upside down', { tilt: 183 }, CODE],
  ['small in the frame', { size: 0.15 }, CODE],
  ['filling the frame', { size: 0.98, tilt: 0 }, CODE],
  ['at the edge', { size: 0.4, across: 0.18 }, CODE],
  ['a little soft', { blur: 0.3 }, CODE],
  ['white on black', { inverted: true }, CODE],
  ['blurred', { blur: 1.5 }, null],
  ['a few pixels wide', { width: 8, height: 6, tilt: 0 }, null],
])('a photo that is %s', async (_, scene, expected) => {
  expect(await readQrInPhoto(await openPhoto(await photoOfCode(CODE, scene)))).toBe(expected)
})
