import { z } from 'zod'
import { instant, nothing } from './fields'
import type { RouteTable } from './route'

export const systemRoutes = {
  'GET /health': {
    summary: 'Succeeds while the server can reach its database.',
    access: 'anyone',
    input: nothing,
    output: z.object({ status: z.literal('ok') }),
  },
  'GET /config': {
    summary: 'What the app needs to know about this server.',
    access: 'anyone',
    input: nothing,
    output: z.object({
      mode: z.enum(['real', 'stand-in', 'demo']),
      now: instant,
      /** Where printed links point, when the operator has set it. */
      publicUrl: z.string().nullable(),
      /** Street tiles for the web build's map, when the operator has set them. */
      mapTiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
    }),
  },
} satisfies RouteTable
