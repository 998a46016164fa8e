import type { RouteKey } from '@stamp/core/contract/index'
import type { Route } from '@stamp/core/contract/route'
import compression from 'compression'
import cors from 'cors'
import express, { type Express, type RequestHandler } from 'express'
import helmet from 'helmet'
import type { Logger } from 'pino'
import { refuse } from '../refusal'
import { dispatch, type AnyHandler } from './dispatch'
import { answerFailures } from './failures'
import type { Services } from './feature'
import { openApiDocument } from './openapi'
import { webApp } from './web-app'

/** Logs the route's pattern and never the address, which can hold coordinates and codes. */
function logRequests(log: Logger): RequestHandler {
  return (_request, response, next) => {
    const start = performance.now()
    response.once('finish', () => {
      const { route, refusal } = response.locals as { route?: string; refusal?: string }
      if (!route) return
      log.info({ route, status: response.statusCode, refusal, ms: Math.round(performance.now() - start) })
    })
    next()
  }
}

function mountRoutes(app: Express, services: Services, routes: Record<string, Route>): void {
  // `/parties/join` must be tried before `/parties/:id`.
  const literalsFirst = Object.entries(routes).sort(([a], [b]) => a.split(':').length - b.split(':').length)
  for (const [key, route] of literalsFirst) {
    const routeKey = key as RouteKey
    const feature = services.features.find(({ handlers }) => routeKey in handlers)
    if (!feature) continue
    const [method = '', path = ''] = key.split(' ')
    const handler = feature.handlers[routeKey] as AnyHandler
    app[method.toLowerCase() as 'get'](
      path,
      dispatch(services, key, route, handler, feature.rateLimits?.[routeKey]),
    )
  }
}

export function createApp(services: Services, routes: Record<string, Route>, webDir?: string): Express {
  const { settings, log, features } = services
  const app = express()
  app.set('etag', false)
  app.set('trust proxy', settings.TRUST_PROXY)
  app.use(logRequests(log))
  app.use(
    helmet({
      contentSecurityPolicy: false,
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      // Browsers complain of these two over plain HTTP on a local network.
      crossOriginOpenerPolicy: false,
      originAgentCluster: false,
    }),
  )
  // Any origin is safe: a request carries a bearer token or nothing, never a cookie.
  app.use(cors({ maxAge: 3600, exposedHeaders: ['Date', 'Retry-After'] }))
  // What a write answers is too small to be worth compressing.
  const compress = compression()
  app.use((request, response, next) =>
    request.method === 'GET' ? compress(request, response, next) : next(),
  )

  mountRoutes(app, services, routes)
  for (const feature of features) feature.mount?.(app, services)
  let document: object | undefined
  app.get('/openapi.json', (_request, response) => void response.json((document ??= openApiDocument(routes))))
  if (webDir) app.use(webApp(webDir, settings))
  app.use(() => refuse('not-found'))
  app.use(answerFailures(log))
  return app
}
