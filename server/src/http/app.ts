import type { RouteKey } from '@stamp/core/contract/index'
import type { Route } from '@stamp/core/contract/route'
import compression from 'compression'
import cors from 'cors'
import express, { type Express } from 'express'
import helmet from 'helmet'
import { refuse } from '../refusal'
import { EXPOSED_HEADERS } from './answers'
import { dispatch, type AnyHandler } from './dispatch'
import { answerFailures } from './failures'
import type { Services } from './feature'
import { openApiDocument } from './openapi'
import { webApp } from './web-app'

function mountRoutes(app: Express, services: Services, routes: Record<string, Route>): void {
  // `/parties/join` must be tried before `/parties/:id`.
  const literalsFirst = Object.entries(routes).sort(([a], [b]) => a.split(':').length - b.split(':').length)
  for (const [key, route] of literalsFirst) {
    const routeKey = key as RouteKey
    const feature = services.features.find(({ handlers }) => routeKey in handlers)
    if (!feature) continue
    const [method = '', path = ''] = key.split(' ')
    const handler = feature.handlers[routeKey] as AnyHandler
    const answer = dispatch(services, key, route, handler, feature.rateLimits?.[routeKey])
    // What a write answers is too small to be worth compressing.
    if (method === 'GET') app.get(path, compression(), answer)
    else app[method.toLowerCase() as 'post'](path, answer)
  }
}

export function createApp(services: Services, routes: Record<string, Route>, webDir?: string): Express {
  const { settings, features } = services
  const app = express()
  app.set('etag', false)
  app.set('trust proxy', settings.TRUST_PROXY)
  app.disable('x-powered-by')
  mountRoutes(app, services, routes)

  app.use(
    helmet({
      contentSecurityPolicy: false,
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      // Browsers complain of these two over plain HTTP on a local network.
      crossOriginOpenerPolicy: false,
      originAgentCluster: false,
    }),
  )
  app.use(cors({ maxAge: 3600, exposedHeaders: EXPOSED_HEADERS }))
  app.use(compression())
  for (const feature of features) feature.mount?.(app, services)
  let document: object | undefined
  app.get('/openapi.json', (_request, response) => void response.json((document ??= openApiDocument(routes))))
  if (webDir) app.use(webApp(webDir, settings))
  app.use(() => refuse('not-found'))
  app.use(answerFailures(services))
  return app
}
