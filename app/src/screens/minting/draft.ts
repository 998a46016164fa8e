// The minter's form values, and their way to and from the server.
import type { OutputOf } from '@stamp/core/contract/index'
import type { ItemTemplate, TemplateFields } from '@stamp/core/contract/minting'
import type { Effect, ItemType, Rarity } from '@stamp/core/rules/items'
import {
  canBeOffered,
  canEdit,
  defaultSwitches,
  poolProblems,
  templateProblems,
  typeHas,
  type Problem,
  type TemplateRules,
} from '@stamp/core/rules/minting'

export type StoredTemplate = OutputOf<'GET /merchants/:id/templates/:templateId'>

export const EXPIRY_KINDS = ['never', 'date', 'days'] as const

export interface DraftPrize {
  template: ItemTemplate
  /** NaN while its text is no number. */
  weight: number
}

/** It keeps what was typed for every type, so changing the type and back loses nothing. */
export interface Draft {
  type: ItemType
  name: string
  description: string
  terms: string
  imageUrl: string | null
  rarity: Rarity
  supply: number | null
  expiry: (typeof EXPIRY_KINDS)[number]
  expiresAt: string
  validDays: number | null
  effect: Effect
  stampCost: number | null
  gachaPool: DraftPrize[]
  guarantee: Rarity | 'none'
  withinPlays: number | null
  transferable: boolean
  onOffer: boolean
  staffCanGrant: boolean
}

export function newDraft(type: ItemType): Draft {
  return {
    type,
    name: '',
    description: '',
    terms: '',
    imageUrl: null,
    rarity: 'common',
    supply: null,
    expiry: 'never',
    expiresAt: '',
    validDays: 30,
    effect: 'double-stamps',
    stampCost: 3,
    gachaPool: [],
    guarantee: 'none',
    withinPlays: 10,
    staffCanGrant: false,
    ...defaultSwitches(type),
  }
}

export function draftOf(stored: StoredTemplate): Draft {
  const { type, name, description, terms, imageUrl, rarity, supply, stampCost, expiresOn, validDays } = stored
  const { transferable, onOffer, staffCanGrant } = stored
  const blank = newDraft(type)
  return {
    ...{ type, name, description, terms, imageUrl, rarity, supply, stampCost },
    ...{ transferable, onOffer, staffCanGrant },
    expiry: expiresOn ? 'date' : validDays ? 'days' : 'never',
    expiresAt: expiresOn ?? '',
    validDays: validDays ?? blank.validDays,
    effect: stored.effect ?? blank.effect,
    gachaPool: (stored.gachaPool ?? []).flatMap(({ templateId, weight }) =>
      stored.prizes.filter((prize) => prize.id === templateId).map((template) => ({ template, weight })),
    ),
    guarantee: stored.guarantee?.rarity ?? 'none',
    withinPlays: stored.guarantee?.withinPlays ?? blank.withinPlays,
  }
}

export function rulesOf(draft: Draft): TemplateRules {
  const { type, supply, guarantee, withinPlays } = draft
  const guaranteed = typeHas(type, 'guarantee') && guarantee !== 'none' && withinPlays !== null
  return {
    type,
    supply,
    expiresAt: draft.expiry === 'date' ? draft.expiresAt : null,
    validDays: draft.expiry === 'days' ? draft.validDays : null,
    effect: typeHas(type, 'effect') ? draft.effect : null,
    stampCost: typeHas(type, 'stampCost') ? draft.stampCost : null,
    gachaPool: typeHas(type, 'gachaPool')
      ? draft.gachaPool.map(({ template, weight }) => ({ templateId: template.id, weight }))
      : null,
    guarantee: guaranteed ? { rarity: guarantee, withinPlays } : null,
    onOffer: draft.onOffer && canBeOffered(type),
  }
}

export function problemsOf(draft: Draft): Problem[] {
  const rules = rulesOf(draft)
  const prizes = rules.gachaPool
    ? draft.gachaPool.map(({ template, weight }) => ({ ...template, weight }))
    : []
  return [...templateProblems(rules), ...poolProblems(prizes, rules.guarantee)]
}

export function fieldsOf(draft: Draft): Required<TemplateFields> & Pick<Draft, 'type'> {
  const { name, description, imageUrl, rarity, transferable, staffCanGrant } = draft
  const terms = draft.type === 'coupon' ? draft.terms : ''
  return { ...rulesOf(draft), name, description, terms, imageUrl, rarity, transferable, staffCanGrant }
}

/** Only what the owner changed, so that an exact expiry time or another device's edit is not overwritten. */
export function changesOf(draft: Draft, opened: StoredTemplate): TemplateFields {
  const before: Record<string, unknown> = fieldsOf(draftOf(opened))
  const changed = Object.entries(fieldsOf(draft)).filter(
    ([field, value]) => canEdit(opened, field) && JSON.stringify(value) !== JSON.stringify(before[field]),
  )
  return Object.fromEntries(changed)
}
