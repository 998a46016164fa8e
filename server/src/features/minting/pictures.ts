import { DAY_MS, laterBy } from '@stamp/core/rules/dates'
import { LIMITS } from '@stamp/core/rules/limits'
import type { Router } from 'express'
import type { Command } from '../../command/command'
import { insertRow, sql } from '../../db/sql'
import type { Handler, Services } from '../../http/feature'
import { newSecret } from '../../ids'
import { refuse } from '../../refusal'

const STORED_SIDE = 640
const FILE_NAME = /^[\w-]+\.jpg$/
const RASTER_LOADERS = ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`)

/** Upright, small and without metadata. sharp is loaded here because it would slow every start. */
async function reencode(bytes: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp')
  // Other formats, SVG above all, are never even parsed.
  sharp.block({ operation: ['VipsForeignLoad'] })
  sharp.unblock({ operation: RASTER_LOADERS })
  const unreadable = (): never => refuse('picture-unreadable')
  if (bytes.length === 0) unreadable()
  const picture = sharp(bytes, { limitInputPixels: false, failOn: 'error' })
  const { width, height } = await picture.metadata().catch(unreadable)
  if (width * height > LIMITS.picturePixels) {
    refuse('too-large', { limit: `${LIMITS.picturePixels / 1e6} megapixels` })
  }
  return picture
    .autoOrient()
    .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(unreadable)
}

export const storePicture: Handler<'POST /pictures'> = async ({ picture, caller, command }) => {
  const jpeg = await reencode(picture)
  return command((tx) => {
    const url = `/pictures/${newSecret()}.jpg`
    tx.write(insertRow('pictures', { url, uploaderId: caller.userId, jpeg, touchedAt: tx.now }))
    return Promise.resolve({ url })
  })
}

/** Call before storing an `imageUrl` or `logoUrl`: it accepts only a picture that this user sent here. */
export async function requirePicture(
  tx: Command,
  userId: string,
  url: string | null | undefined,
  field: string,
): Promise<void> {
  if (url === null || url === undefined) return
  const kept = await tx.row(sql`UPDATE pictures SET touched_at = ${tx.now}
    WHERE url = ${url} AND uploader_id = ${userId} RETURNING url`)
  if (!kept) refuse('picture-unknown', { field })
}

export function servePictures(router: Router, { db }: Services): void {
  router.get('/pictures/:file', async (request, response) => {
    const { file } = request.params
    if (!FILE_NAME.test(file)) refuse('not-found')
    const picture = await db.row<{ jpeg: Uint8Array }>(
      sql`SELECT jpeg FROM pictures WHERE url = ${`/pictures/${file}`}`,
    )
    if (!picture) refuse('not-found')
    response.type('jpeg').set('Cache-Control', 'public, max-age=31536000, immutable').send(picture.jpeg)
  })
}

export function sweepPictures({ db }: Services, now: Date): Promise<unknown> {
  return db.rows(sql`DELETE FROM pictures p WHERE touched_at < ${laterBy(now, -DAY_MS)}
    AND NOT EXISTS (SELECT FROM templates WHERE image_url = p.url)
    AND NOT EXISTS (SELECT FROM merchants WHERE logo_url = p.url)
    AND NOT EXISTS (SELECT FROM reports WHERE target_image_url = p.url AND state = 'open')`)
}
