import { once } from 'node:events'
import { request } from 'node:http'
import { Readable } from 'node:stream'
import { json } from 'node:stream/consumers'
import { gzipSync } from 'node:zlib'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { newPostgresUrl } from '../support/databases'
import { startProcess } from '../support/processes'

test('with a small heap, bodies that never end and pictures past the limit are refused while they arrive', async () => {
  const server = await startProcess({
    DATABASE_URL: await newPostgresUrl(),
    NODE_OPTIONS: '--max-old-space-size=128',
  })
  const owner = await server.signIn('owner@example.com')
  await owner.call('POST /merchants', { name: 'Harbour Roasters' })

  /** Sends the chunks and leaves the request open, so only an early answer can end the wait. */
  async function refusalOf(path: string, chunks: Buffer[], headers = {}) {
    const sending = request(server.url + path, {
      method: 'POST',
      headers: { authorization: `Bearer ${owner.token}`, ...headers },
    })
    Readable.from(chunks).pipe(sending, { end: 'content-encoding' in headers })
    const [response] = await once(sending, 'response')
    const { message } = await json(response)
    sending.destroy()
    return message
  }
  const megabytes = (count: number) => Array(count).fill(Buffer.alloc(1_000_000, ' '))
  const bomb = [gzipSync(Buffer.concat(megabytes(90)))]

  const refusals = await Promise.all([
    ...Array.from({ length: 20 }, () => refusalOf('/parties', megabytes(1))),
    ...Array.from({ length: 20 }, () => refusalOf('/parties', bomb, { 'content-encoding': 'gzip' })),
    refusalOf('/parties', megabytes(1), { 'content-length': 5e9 }),
  ])
  expect(new Set(refusals)).toEqual(new Set(['That is too large. The limit is 100 kB.']))
  expect(await refusalOf('/pictures', megabytes(16))).toBe('That is too large. The limit is 15 MB.')

  const huge = sharp({ create: { width: 9000, height: 8000, channels: 3, background: 'teal' } })
  const picture = await huge.png({ compressionLevel: 1 }).toBuffer()
  expect((await owner.send('POST /pictures', {}, { picture })).body.message).toContain('64')
  expect((await server.api.send('GET /health')).status).toBe(200)
})
