import { z } from 'zod'
import { LIMITS } from '../rules/limits'
import { CATEGORIES } from '../rules/merchants'
import { PLAN_TIERS } from '../rules/plans'
import {
  byId,
  description,
  id,
  instant,
  latitude,
  listOf,
  longitude,
  name,
  nothing,
  text,
  timeZone,
} from './fields'
import { picturePath } from './minting'
import type { RouteTable } from './route'

export const branch = z.object({
  id: z.string(),
  merchantId: z.string(),
  name: z.string(),
  address: z.string(),
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
})
export type Branch = z.infer<typeof branch>

/** All that a screen needs to draw and name a shop. */
export const shopSummary = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(CATEGORIES),
  logoUrl: z.string().nullable(),
})
export type ShopSummary = z.infer<typeof shopSummary>

const ownerOnly = z.object({
  /** The tier in force: `free` after a lapse. */
  planTier: z.enum(PLAN_TIERS),
  planExpiresAt: instant.nullable(),
  mintQuotaTotal: z.int(),
  mintedCount: z.int(),
})

const merchant = shopSummary.extend({
  ownerUserId: z.string(),
  description: z.string(),
  /** The open ones, oldest first. */
  branches: z.array(branch),
  ...ownerOnly.partial().shape,
})
export type Merchant = z.infer<typeof merchant>

const profile = z.object({
  name,
  description: description.optional(),
  category: z.enum(CATEGORIES).optional(),
})

const branchFields = z.object({
  name,
  address: text(LIMITS.address, 1),
  city: name,
  lat: latitude,
  lng: longitude,
  timeZone: timeZone.optional(),
})

export const merchantsRoutes = {
  'POST /merchants': {
    summary: 'Open a shop on the free plan. An account has at most one.',
    access: 'user',
    input: profile,
    output: merchant,
  },
  'GET /merchants/:id': {
    summary: 'A shop and its open branches. Only its owner is sent the plan and quota.',
    access: 'user',
    input: byId,
    output: merchant,
  },
  'PATCH /merchants/:id': {
    summary: 'Change the name, description, category or logo.',
    access: 'owner',
    input: profile.partial().extend({ id, logoUrl: picturePath.nullable().optional() }),
    output: merchant,
  },
  'POST /merchants/:id/branches': {
    summary: 'Add a branch, up to the limit of the plan. Its time zone comes from its position unless given.',
    access: 'owner',
    input: branchFields.extend({ id }),
    output: branch,
  },
  'PATCH /merchants/:id/branches/:branchId': {
    summary: 'Change a branch. A move into another time zone changes its zone, unless one is given.',
    access: 'owner',
    input: branchFields.partial().extend({ id, branchId: id }),
    output: branch,
  },
  'DELETE /merchants/:id/branches/:branchId': {
    summary: 'Close a branch for good. Its devices are signed out, and its history stays.',
    access: 'owner',
    input: z.object({ id, branchId: id }),
    output: nothing,
  },
  'GET /merchants/:id/branches/:branchId/time-zones': {
    summary: "A branch's time zone and those around it, each with its present time, for correcting it.",
    access: 'owner',
    input: z.object({ id, branchId: id }),
    output: listOf(z.object({ timeZone: z.string(), wallClock: z.string() })),
  },
} satisfies RouteTable
