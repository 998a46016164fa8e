import { z } from 'zod'
import { EFFECTS, ITEM_TYPES, RARITIES } from '../rules/items'
import { PLAN_TIERS } from '../rules/plans'
import { byId, description, id, instant, listOf, localDate, name, nothing, paging, text } from './fields'
import type { RouteTable } from './route'
import { itemSummary } from './shapes'

/** The `url` that `POST /pictures` answered with. */
export const picturePath = text(200)

/** A date means the end of that day at the merchant's first branch. An instant is taken as it is. */
export const dateOrInstant = z.union([z.iso.date(), z.iso.datetime({ offset: true })], {
  error: 'use a date such as 2027-06-30, or an ISO time with its zone',
})

const poolEntry = z.object({ templateId: id, weight: z.number() })
export const guarantee = z.object({ rarity: z.enum(RARITIES), withinPlays: z.number() })

// The ranges of the numbers are in `rules/minting`, which the form checks too.
const templateFields = z
  .object({
    name,
    rarity: z.enum(RARITIES),
    description,
    terms: description,
    imageUrl: picturePath.nullable(),
    supply: z.number().nullable(),
    expiresAt: dateOrInstant.nullable(),
    validDays: z.number().nullable(),
    effect: z.enum(EFFECTS).nullable(),
    stampCost: z.number().nullable(),
    gachaPool: z.array(poolEntry).nullable(),
    guarantee: guarantee.nullable(),
    transferable: z.boolean(),
    onOffer: z.boolean(),
    staffCanGrant: z.boolean(),
  })
  .partial()
export type TemplateFields = z.infer<typeof templateFields>

const newTemplate = templateFields.extend({ type: z.enum(ITEM_TYPES), name, rarity: z.enum(RARITIES) })
export type NewTemplate = z.infer<typeof newTemplate>

const itemTemplate = itemSummary.extend({
  id: z.string(),
  description: z.string(),
  terms: z.string(),
  /** The supply less what is issued or set aside. Null when unlimited. */
  unitsLeft: z.int().nullable(),
  expiresAt: instant.nullable(),
  /** The last day on which it is valid, at the merchant's first branch. */
  expiresOn: localDate.nullable(),
  validDays: z.int().nullable(),
  stampCost: z.int().nullable(),
  gachaPool: z.array(poolEntry).nullable(),
  guarantee: guarantee.nullable(),
  transferable: z.boolean(),
  onOffer: z.boolean(),
  staffCanGrant: z.boolean(),
  /** True once a unit has been issued or is set aside. */
  termsFixed: z.boolean(),
  createdAt: instant,
  retiredAt: instant.nullable(),
})
export type ItemTemplate = z.infer<typeof itemTemplate>

const stampCard = z.object({
  id: z.string(),
  merchantId: z.string(),
  stampsRequired: z.int(),
  rewardTemplateId: z.string(),
  reward: itemSummary,
  createdAt: instant,
  retiredAt: instant.nullable(),
  redeemableUntil: instant.nullable(),
})
export type StampCard = z.infer<typeof stampCard>

const mintAllowance = z.object({
  planTier: z.enum(PLAN_TIERS),
  mintQuotaTotal: z.int(),
  quotaLeft: z.int(),
  /** Whether the till has a stamp to give. */
  hasStamp: z.boolean(),
  /** Today at the merchant's first branch. */
  today: localDate,
})
export type MintAllowance = z.infer<typeof mintAllowance>

const byTemplateId = byId.extend({ templateId: id })

export const mintingRoutes = {
  'POST /merchants/:id/templates': {
    summary: 'Mint an item',
    access: 'owner',
    input: newTemplate.extend({ id }),
    output: itemTemplate,
  },
  'GET /merchants/:id/templates': {
    summary: "The merchant's items, newest first. `current` leaves out the retired and the expired",
    access: 'owner',
    input: byId.extend({
      type: z.enum(ITEM_TYPES).optional(),
      status: z.enum(['current', 'past']).optional(),
      ...paging,
    }),
    output: listOf(itemTemplate),
  },
  'GET /merchants/:id/templates/:templateId': {
    summary: 'One item, with the prizes of its pool',
    access: 'owner',
    input: byTemplateId,
    output: itemTemplate.extend({ prizes: z.array(itemTemplate) }),
  },
  'PATCH /merchants/:id/templates/:templateId': {
    summary: 'Edit an item. Its terms are fixed once a unit is issued',
    access: 'owner',
    input: templateFields.extend(byTemplateId.shape),
    output: itemTemplate,
  },
  'POST /merchants/:id/templates/:templateId/retire': {
    summary: 'Stop giving an item out. Players keep what they hold',
    access: 'owner',
    input: byTemplateId,
    output: itemTemplate,
  },
  'GET /merchants/:id/mint-allowance': {
    summary: 'What the plan lets the merchant mint now',
    access: 'owner',
    input: byId,
    output: mintAllowance,
  },
  'POST /merchants/:id/stamp-cards': {
    summary: 'Start a stamp card. `newReward` mints its coupon too, and `stampName` a stamp if there is none',
    access: 'owner',
    input: byId.extend({
      stampsRequired: z.number(),
      rewardTemplateId: id.optional(),
      newReward: templateFields.pick({ terms: true, validDays: true }).extend({ name }).optional(),
      stampName: name.optional(),
    }),
    output: stampCard,
  },
  'GET /merchants/:id/stamp-cards': {
    summary: 'The cards that can still be redeemed, newest first',
    access: 'owner',
    input: byId.extend(paging),
    output: listOf(stampCard),
  },
  'POST /merchants/:id/stamp-cards/:cardId/retire': {
    summary: 'Retire a card. It stays redeemable for 30 days',
    access: 'owner',
    input: byId.extend({ cardId: id }),
    output: stampCard,
  },
  'POST /pictures': {
    summary: 'Store a picture for an item or a logo. The body is its bytes',
    access: 'user',
    takesPicture: true,
    input: nothing,
    output: z.object({ url: z.string() }),
  },
} satisfies RouteTable
