import type { PlanTier } from './plans'

export type PaidTier = Exclude<PlanTier, 'free'>

export type Product =
  { kind: 'gold'; gold: number } | { kind: 'plan'; tier: PaidTier } | { kind: 'quota'; units: number }

/** By the id that each has in the app stores. Prices are set there. */
export const PRODUCTS = {
  'gold-100': { kind: 'gold', gold: 100 },
  'gold-350': { kind: 'gold', gold: 350 },
  'gold-600': { kind: 'gold', gold: 600 },
  'gold-1300': { kind: 'gold', gold: 1300 },
  'gold-3000': { kind: 'gold', gold: 3000 },
  'plan-basic': { kind: 'plan', tier: 'basic' },
  'plan-pro': { kind: 'plan', tier: 'pro' },
  'quota-500': { kind: 'quota', units: 500 },
  'quota-2500': { kind: 'quota', units: 2500 },
  'quota-10000': { kind: 'quota', units: 10_000 },
} as const satisfies Record<string, Product>

export type ProductId = keyof typeof PRODUCTS
export const PRODUCT_IDS = Object.keys(PRODUCTS) as ProductId[]

type ProductOf<Kind> = Extract<Product, { kind: Kind }> & { id: ProductId }

export function productsOfKind<Kind extends Product['kind']>(kind: Kind): ProductOf<Kind>[] {
  return PRODUCT_IDS.map((id): Product & { id: ProductId } => ({ id, ...PRODUCTS[id] })).filter(
    (product): product is ProductOf<Kind> => product.kind === kind,
  )
}
