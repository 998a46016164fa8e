import { z } from 'zod'
import { cleanCode } from '../rules/codes'
import { CATEGORIES } from '../rules/merchants'
import { ENTRY_METHODS, TILL } from '../rules/till'
import { byId, id, instant, listOf, localDate, name, nothing, paging, text } from './fields'
import type { RouteTable } from './route'
import { itemSummary } from './shapes'

/** As it was typed or scanned. The handler says what is wrong with one that has the wrong form. */
const typedCode = z.string().max(200).overwrite(cleanCode)
const atTill = z.object({ branchId: id })
const ownBranch = byId.extend({ branchId: id })

const profileCode = z.object({
  code: z.string(),
  expiresAt: instant,
  used: z.boolean().describe('A till has given to it, so it works only there and only briefly.'),
})
export type ProfileCode = z.infer<typeof profileCode>

const place = z.object({
  branchId: z.string(),
  branchName: z.string(),
  merchantId: z.string(),
  merchantName: z.string(),
  logoUrl: z.string().nullable(),
  category: z.enum(CATEGORIES),
})
export type Place = z.infer<typeof place>

const tillSetup = place.extend({
  /** Null on the owner's own phone. */
  deviceLabel: z.string().nullable(),
  /** The stamp that one tap gives. Null until the shop has made one. */
  stamp: itemSummary.nullable(),
})
export type TillSetup = z.infer<typeof tillSetup>

const stampProgress = z.object({
  stamps: z.int(),
  /** The shop's card that this balance is working towards, or has filled. */
  card: z.object({ stampsRequired: z.int(), rewardName: z.string() }).nullable(),
})
export type StampProgress = z.infer<typeof stampProgress>

const foundCoupon = z.object({
  kind: z.literal('coupon'),
  code: z.string(),
  handle: z.string(),
  itemName: z.string(),
  item: itemSummary,
  description: z.string(),
  terms: z.string(),
  expiresAt: instant.nullable(),
})
export type FoundCoupon = z.infer<typeof foundCoupon>

const foundProfile = stampProgress.extend({
  kind: z.literal('profile'),
  code: z.string(),
  handle: z.string(),
  /** The next grant of stamps here counts twice. */
  doubleStamps: z.boolean(),
  /** This branch gave something to this code a moment ago. */
  justServed: z.boolean(),
})
export type FoundProfile = z.infer<typeof foundProfile>

const tillEntry = z.object({
  id: z.string(),
  kind: z.enum(['grant', 'redemption']),
  branchId: z.string(),
  deviceId: z.string().nullable(),
  deviceLabel: z.string().nullable(),
  handle: z.string(),
  item: itemSummary,
  /** The units given, after any doubling. */
  quantity: z.int(),
  doubled: z.boolean(),
  method: z.enum(ENTRY_METHODS).nullable(),
  at: instant,
  undoneAt: instant.nullable(),
})
export type TillEntry = z.infer<typeof tillEntry>

/** One device's work on one day, without what was undone. */
const deviceTotals = z.object({
  deviceId: z.string().nullable(),
  label: z.string().nullable(),
  stamps: z.int(),
  otherItems: z.int(),
  redemptions: z.int(),
})
export type DeviceTotals = z.infer<typeof deviceTotals>

const device = z.object({ id: z.string(), branchId: z.string(), label: z.string(), linkedAt: instant })
export type Device = z.infer<typeof device>

const printedLink = place.extend({ url: z.string() })
export type PrintedLink = z.infer<typeof printedLink>

export const tillRoutes = {
  'POST /me/profile-code': {
    summary: 'A new code that a till can give stamps and items to. It can only receive.',
    access: 'user',
    input: nothing,
    output: profileCode,
  },
  'GET /me/profile-codes': {
    summary: 'The newest few unused profile codes, and any that a till is still using.',
    access: 'user',
    input: nothing,
    output: listOf(profileCode),
  },
  'POST /me/profile-codes': {
    summary: 'Top up the profile codes in hand, replacing those that end soon.',
    access: 'user',
    input: nothing,
    output: nothing,
  },
  'GET /merchants/:id/tills': {
    summary: 'The open branches, each of which has a till.',
    access: 'owner',
    input: byId,
    output: listOf(z.object({ branchId: z.string(), name: z.string(), address: z.string() })),
  },
  'GET /till': {
    summary: 'A branch’s till, with its shop’s stamp.',
    access: 'till',
    input: atTill,
    output: tillSetup,
  },
  'GET /till/items': {
    summary: 'What the caller may give from this till, by type.',
    access: 'till',
    input: atTill.extend(paging),
    output: listOf(itemSummary),
  },
  'POST /till/lookup': {
    summary: 'Say what a coupon’s or a player’s code is. It changes nothing.',
    access: 'till',
    input: atTill.extend({ code: typedCode }),
    output: z.discriminatedUnion('kind', [foundCoupon, foundProfile]),
  },
  'POST /till/grants': {
    summary: 'Give stamps or another item to the player who showed a profile code.',
    access: 'till',
    input: atTill.extend({
      profileCode: typedCode,
      templateId: id,
      quantity: z.int().min(1).max(TILL.maxQuantity).default(1),
      note: text(TILL.noteLength).optional(),
    }),
    output: tillEntry.extend(stampProgress.shape),
  },
  'POST /till/redemptions': {
    summary: 'Confirm a coupon, once.',
    access: 'till',
    input: atTill.extend({ code: typedCode, method: z.enum(ENTRY_METHODS) }),
    output: tillEntry.extend({ itemInstanceId: z.string() }),
  },
  'POST /till/entries/:id/undo': {
    summary: 'Reverse a grant or a redemption of the last ten minutes.',
    access: 'till',
    input: atTill.extend({ id }),
    output: tillEntry,
  },
  'GET /till/log': {
    summary: 'Today’s grants and redemptions at a branch, newest first.',
    access: 'till',
    input: atTill.extend(paging),
    output: listOf(tillEntry),
  },
  'GET /merchants/:id/branches/:branchId/till-log': {
    summary: 'One day of a branch’s till, from every device or from one. The owner’s phone is `owner`.',
    access: 'owner',
    input: ownBranch.extend({
      day: z.iso.date().startsWith('2').optional(),
      device: z.union([id, z.literal('owner')]).optional(),
      ...paging,
    }),
    output: listOf(tillEntry).extend({
      day: localDate,
      today: localDate,
      devices: z.array(deviceTotals),
    }),
  },
  'GET /merchants/:id/branches/:branchId/devices': {
    summary: 'The staff devices of a branch, and how many the plan allows.',
    access: 'owner',
    input: ownBranch,
    output: listOf(device).extend({ branchName: z.string(), limit: z.int() }),
  },
  'POST /merchants/:id/branches/:branchId/pairing-codes': {
    summary: 'A code that pairs one staff device within ten minutes. It voids the branch’s last one.',
    access: 'owner',
    secret: true,
    input: ownBranch.extend({ label: name }),
    output: z.object({ code: z.string(), expiresAt: instant }),
  },
  'PATCH /merchants/:id/devices/:deviceId': {
    summary: 'Change a device’s label.',
    access: 'owner',
    input: byId.extend({ deviceId: id, label: name }),
    output: device,
  },
  'DELETE /merchants/:id/devices/:deviceId': {
    summary: 'Revoke a device at once. Its entries stay in the log.',
    access: 'owner',
    input: byId.extend({ deviceId: id }),
    output: nothing,
  },
  'POST /devices/pair': {
    summary: 'Trade a pairing code for a token that can use one branch’s till and nothing else.',
    access: 'anyone',
    secret: true,
    input: z.object({ code: typedCode }),
    output: z.object({ token: z.string(), device }),
  },
  'GET /devices/me': {
    summary: 'The branch that the calling device is paired with.',
    access: 'device',
    input: nothing,
    output: z.object({ branchId: z.string() }),
  },
  'POST /devices/unpair': {
    summary: 'Revoke the calling device, which frees its place.',
    access: 'device',
    input: nothing,
    output: nothing,
  },
  'GET /merchants/:id/branches/:branchId/qr': {
    summary: 'The signed link for a branch’s printed QR code.',
    access: 'owner',
    input: ownBranch,
    output: printedLink,
  },
  'POST /merchants/:id/branches/:branchId/qr/renew': {
    summary: 'Sign the link with a new secret, which retires every older print.',
    access: 'owner',
    input: ownBranch,
    output: printedLink,
  },
  'GET /branches/:branchId/counter': {
    summary: 'The shop that a printed link names, if its signature holds.',
    access: 'user',
    input: atTill.extend({ signature: z.string().max(100) }),
    output: place,
  },
} satisfies RouteTable
