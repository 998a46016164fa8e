import path from 'node:path'
import express, { Router } from 'express'
import { contentSecurityPolicy } from 'helmet'
import type { WebSettings } from '../settings'

/** Serves the exported web app. Its own pages live under `/app/`, clear of the API's routes. */
export function webApp(webDir: string, { MAP_TILE_URL }: WebSettings): Router {
  const tiles = MAP_TILE_URL ? [new URL(MAP_TILE_URL.replace('{s}', '*')).origin] : []
  const policy = contentSecurityPolicy({
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:', ...tiles],
      connectSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'blob:'],
      workerSrc: ["'self'", 'blob:'],
      // A phone on the same network reaches the server over plain HTTP.
      upgradeInsecureRequests: null,
    },
  })
  const router = Router()
  router.get(['/', '/app{/*page}'], policy, (_request, response) => {
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webDir })
  })
  // Metro puts a content hash in the name of every file in these folders.
  for (const folder of ['_expo', 'assets']) {
    router.use(`/${folder}`, express.static(path.join(webDir, folder), { immutable: true, maxAge: '1y' }))
  }
  return router.use(express.static(webDir, { index: false }))
}
