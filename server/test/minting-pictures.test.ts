import { crc32 } from 'node:zlib'
import { DAY_MS } from '@stamp/core/rules/dates'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { sweepPictures } from '../src/features/minting/pictures'
import type { Person } from '../src/stand-in/client'
import { useWorld } from './support/world'

const world = useWorld()

const plain = (width: number, height: number, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } })
const send = (person: Person, bytes: Buffer) =>
  person.send('POST /pictures', {}, { picture: new Uint8Array(bytes) })
const stored = async (url: string) => Buffer.from(await (await fetch(world.url + url)).arrayBuffer())

async function colourAt(picture: Buffer, left: number, top: number) {
  const pixel = await sharp(picture).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()
  return [...pixel].map((channel) => Math.round(channel / 255))
}

test('a JPEG with orientation 6 and GPS tags is stored upright, small and without them', async () => {
  const photo = await plain(1600, 800)
    .composite([{ input: await plain(800, 800, 'blue').png().toBuffer(), left: 800, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 27/1' } })
    .jpeg()
    .toBuffer()
  expect(await sharp(photo).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) as Buffer })

  const { url } = (await send(await world.player(), photo)).body
  const picture = await stored(url)
  const { width, height, exif, xmp, orientation } = await sharp(picture).metadata()
  expect({ width, height, exif, xmp, orientation }).toEqual({ width: 320, height: 640 })
  expect(await colourAt(picture, 160, 50)).toEqual([1, 0, 0])
  expect(await colourAt(picture, 160, 590)).toEqual([0, 0, 1])
  const { headers } = await fetch(world.url + url)
  expect(headers.get('content-type')).toBe('image/jpeg')
  expect(headers.get('cache-control')).toContain('immutable')
})

test('the clear parts of a PNG turn white, and WebP and GIF are read', async () => {
  const person = await world.player()
  const { url } = (await send(person, await plain(8, 8, 'transparent').png().toBuffer())).body
  expect(await colourAt(await stored(url), 4, 4)).toEqual([1, 1, 1])
  for (const format of ['webp', 'gif'] as const) {
    expect((await send(person, await plain(8, 8).toFormat(format).toBuffer())).status).toBe(200)
  }
})

test('what is no raster picture, or is past a limit, is refused with the reason', async () => {
  const person = await world.player()
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>'
  const jpeg = await plain(300, 300).jpeg().toBuffer()
  for (const bytes of [Buffer.alloc(0), Buffer.from('hello'), Buffer.from(svg), jpeg.subarray(0, 100)]) {
    expect((await send(person, bytes)).body.code).toBe('picture-unreadable')
  }
  // Only the header says 8,001 by 8,000, so this passes only if the size is checked before decoding.
  const vast = await plain(8, 8).png().toBuffer()
  vast.writeUInt32BE(8001, 16)
  vast.writeUInt32BE(8000, 20)
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29)
  expect((await send(person, vast)).body.message).toContain('64 megapixels')
  expect((await send(person, Buffer.alloc(15_000_001))).body.message).toContain('15 MB')
  expect((await fetch(`${world.url}/pictures/none%00.jpg`)).status).toBe(404)
})

test('sending pictures is rate-limited', async () => {
  const person = await world.player()
  for (let tries = 0; tries < 60; tries += 1) await send(person, Buffer.alloc(0))
  expect((await send(person, Buffer.alloc(0))).status).toBe(429)
})

test("only the owner's own pictures can be used, and unused ones are swept after a day", async () => {
  const shop = await world.shop()
  const bytes = await plain(8, 8).png().toBuffer()
  const upload = async (person = shop.owner) => (await send(person, bytes)).body.url
  const [item, logo, unused, foreign] = [
    await upload(),
    await upload(),
    await upload(),
    await upload(await world.player()),
  ]
  await shop.mint('coupon', { imageUrl: item })
  await shop.owner.call('PATCH /merchants/:id', { id: shop.merchantId, logoUrl: logo })
  await expect(shop.mint('coupon', { imageUrl: foreign })).rejects.toThrow('picture-unknown')

  await world.advance(DAY_MS + 1)
  const recent = await upload()
  await sweepPictures(world.server.services, world.now)
  const statuses = [item, logo, recent, unused].map(async (url) => (await fetch(world.url + url)).status)
  expect(await Promise.all(statuses)).toEqual([200, 200, 200, 404])
})

test('a reported picture that its shop takes down is kept until a moderator has looked', async () => {
  const [shop, player] = [await world.shop(), await world.player()]
  const id = shop.merchantId
  const logoUrl = (await send(shop.owner, await plain(8, 8).png().toBuffer())).body.url
  await shop.owner.call('PATCH /merchants/:id', { id, logoUrl })
  await player.call('POST /reports', { targetKind: 'merchant', targetId: id, category: 'offensive' })
  await shop.owner.call('PATCH /merchants/:id', { id, logoUrl: null })
  await world.advance(2 * DAY_MS)
  await sweepPictures(world.server.services, world.now)
  expect((await fetch(world.url + logoUrl)).status).toBe(200)
})
