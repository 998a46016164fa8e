import { z } from 'zod'
import { PLAN_TIERS } from '../rules/plans'
import { PRODUCT_IDS } from '../rules/products'
import { byId, instant, nothing } from './fields'
import type { RouteTable } from './route'

export const productId = z.enum(PRODUCT_IDS)
export const receipt = z.string().min(1)

const purchase = z.object({
  id: z.string(),
  productId,
  state: z.enum(['pending', 'granted', 'refunded']),
  /** False when an earlier request had already brought the purchase to this state. */
  isNew: z.boolean(),
})
export type Purchase = z.infer<typeof purchase>

export const billingRoutes = {
  'GET /purchases/status': {
    summary: 'Whether this server can verify purchases.',
    access: 'user',
    input: nothing,
    output: z.object({ setUp: z.boolean() }),
  },
  'POST /purchases/verify': {
    summary: 'Check a store receipt and grant what it paid for. Sending it again grants nothing more.',
    access: 'user',
    input: z.object({ productId, receipt }),
    output: purchase,
  },
  'GET /merchants/:id/subscription': {
    summary: 'The plan in force and the mint quota.',
    access: 'owner',
    input: byId,
    output: z.object({
      planTier: z.enum(PLAN_TIERS),
      /** In the past after a lapse. */
      planExpiresAt: instant.nullable(),
      mintQuotaTotal: z.int(),
      mintedCount: z.int(),
      quotaLeft: z.int(),
    }),
  },
} satisfies RouteTable
