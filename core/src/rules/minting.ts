import type { RefusalCode, RefusalDetails } from '../refusals/index'
import { rarityLevel, type Effect, type ItemType, type Rarity } from './items'
import { LIMITS } from './limits'

export interface Range {
  min: number
  max: number
}

export const MINT_RANGES = {
  supply: { min: 1, max: 1_000_000 },
  validDays: { min: 1, max: 3650 },
  stampCost: { min: 1, max: 100 },
  weight: { min: 1, max: 1_000_000 },
  withinPlays: { min: 2, max: 100 },
} as const satisfies Record<string, Range>

export interface PoolEntry {
  templateId: string
  weight: number
}

/** A prize of this rarity or better comes at least once in every `withinPlays` plays. */
export interface Guarantee {
  rarity: Rarity
  withinPlays: number
}

/** The parts of a template that decide how it behaves. */
export interface TemplateRules {
  type: ItemType
  supply: number | null
  expiresAt: string | null
  validDays: number | null
  effect: Effect | null
  stampCost: number | null
  gachaPool: PoolEntry[] | null
  guarantee: Guarantee | null
  onOffer: boolean
}

/** A broken rule: the server refuses with it, and the form shows it beside the field. */
export interface Problem {
  field: string
  code: RefusalCode
  details?: RefusalDetails
}

const TYPE_FIELDS = {
  effect: ['consumable'],
  stampCost: ['gacha'],
  gachaPool: ['mystery-box', 'gacha'],
  guarantee: ['gacha'],
} as const satisfies Record<string, readonly ItemType[]>
type TypeField = keyof typeof TYPE_FIELDS

export function typeHas(type: ItemType, field: TypeField): boolean {
  return TYPE_FIELDS[field].some((holder) => holder === type)
}

export function needsSupply(type: ItemType): boolean {
  return type === 'collectible'
}

/** New stamps stand for purchases, so they come only from the till. */
export function canBeOffered(type: ItemType): boolean {
  return type !== 'stamp'
}

export function canBePrize(type: ItemType): boolean {
  return type !== 'stamp' && !typeHas(type, 'gachaPool')
}

export function defaultSwitches(type: ItemType): { transferable: boolean; onOffer: boolean } {
  return { transferable: type !== 'badge', onOffer: type === 'gacha' }
}

export function rangeProblems(field: string, value: number | null, { min, max }: Range): Problem[] {
  const fits = value === null || (Number.isInteger(value) && value >= min && value <= max)
  return fits ? [] : [{ field, code: 'whole-number-needed', details: { min, max } }]
}

function problemIf(broken: boolean, field: string, code: RefusalCode): Problem[] {
  return broken ? [{ field, code }] : []
}

/** What is wrong with a template on its own. `poolProblems` adds what depends on its prizes. */
export function templateProblems(rules: TemplateRules): Problem[] {
  const { type } = rules
  const foreignFields = (Object.keys(TYPE_FIELDS) as TypeField[]).filter(
    (field) => rules[field] !== null && !typeHas(type, field),
  )
  return [
    ...foreignFields.map((field): Problem => ({ field, code: 'not-for-this-type', details: { field } })),
    ...problemIf(needsSupply(type) && rules.supply === null, 'supply', 'supply-needed'),
    ...rangeProblems('supply', rules.supply, MINT_RANGES.supply),
    ...problemIf(rules.expiresAt !== null && rules.validDays !== null, 'validDays', 'two-expiries'),
    ...rangeProblems('validDays', rules.validDays, MINT_RANGES.validDays),
    ...problemIf(typeHas(type, 'effect') && rules.effect === null, 'effect', 'effect-needed'),
    ...problemIf(typeHas(type, 'stampCost') && rules.stampCost === null, 'stampCost', 'stamp-cost-needed'),
    ...rangeProblems('stampCost', rules.stampCost, MINT_RANGES.stampCost),
    ...problemIf(typeHas(type, 'gachaPool') && !rules.gachaPool?.length, 'gachaPool', 'pool-empty'),
    ...rangeProblems('withinPlays', rules.guarantee?.withinPlays ?? null, MINT_RANGES.withinPlays),
    ...problemIf(rules.onOffer && !canBeOffered(type), 'onOffer', 'stamps-only-at-till'),
  ]
}

export interface PoolPrize extends PoolEntry {
  type: ItemType
  rarity: Rarity
  supply: number | null
}

export function meetsGuarantee(rarity: Rarity, guarantee: Pick<Guarantee, 'rarity'>): boolean {
  return rarityLevel(rarity) >= rarityLevel(guarantee.rarity)
}

export function poolProblems(prizes: readonly PoolPrize[], guarantee: Guarantee | null): Problem[] {
  if (prizes.length === 0) return []
  const field = 'gachaPool'
  const distinct = new Set(prizes.map((prize) => prize.templateId)).size
  const unkept = guarantee !== null && !prizes.some((prize) => meetsGuarantee(prize.rarity, guarantee))
  return [
    ...(prizes.length > LIMITS.poolPrizes
      ? [{ field, code: 'pool-too-large', details: { limit: LIMITS.poolPrizes } } as const]
      : []),
    ...problemIf(distinct < prizes.length, field, 'pool-repeats-prize'),
    ...problemIf(!prizes.every((prize) => canBePrize(prize.type)), field, 'pool-wrong-type'),
    ...prizes.flatMap((prize) => rangeProblems(field, prize.weight, MINT_RANGES.weight)),
    ...problemIf(!prizes.some((prize) => prize.supply === null), field, 'pool-needs-unlimited'),
    ...problemIf(unkept, 'guarantee', 'guarantee-without-prize'),
  ]
}

const ALWAYS_EDITABLE = ['name', 'imageUrl', 'description', 'onOffer', 'staffCanGrant']

/** What a player holds keeps its terms. A box's pool is sealed when it is minted. */
export function canEdit(template: { type: ItemType; termsFixed: boolean }, field: string): boolean {
  if (field === 'gachaPool') return template.type === 'gacha'
  return !template.termsFixed || ALWAYS_EDITABLE.includes(field)
}
