import type { InputOf } from '@stamp/core/contract/index'
import type { Stack } from '@stamp/core/contract/inventory'
import { expiresSoon, matchesSearch, searchForm, type InventorySort } from '@stamp/core/rules/inventory'
import { ITEM_TYPES, rarityLevel } from '@stamp/core/rules/items'
import { PLATFORM_ITEMS } from '@stamp/core/rules/platform-items'
import { itemName } from '../../i18n'

type Input = InputOf<'GET /inventory'>

export type Filters = Pick<Input, 'rarity' | 'merchantId' | 'only' | 'sort'>
export type Query = Filters & Pick<Input, 'type' | 'search'>

const NEVER = '9999'

const SORT_KEYS: Record<InventorySort, (stack: Stack) => string | number> = {
  newest: (stack) => -Date.parse(stack.acquiredAt),
  name: (stack) => searchForm(itemName(stack)),
  rarity: (stack) => -rarityLevel(stack.rarity),
  expiry: (stack) => stack.expiresAt ?? NEVER,
}

export function hasAny(choices: Query): boolean {
  return Object.values(choices).some(Boolean)
}

/** The server knows the platform's items only by their English names. */
export function toInput(query: Query): Input {
  const { search } = query
  if (!search) return query
  const keys = Object.entries(PLATFORM_ITEMS)
    .filter(([platformKey, { name }]) => matchesSearch(itemName({ name, platformKey }), search))
    .map(([key]) => key)
  return { ...query, orPlatformKeys: keys.join(',') || undefined }
}

/** Answers a query from the stacks saved on the phone, as the server would. */
export function selectStacks(stacks: readonly Stack[], query: Query, now: Date): Stack[] {
  const { type, rarity, merchantId, only, search = '', sort = 'newest' } = query
  const keyOf = SORT_KEYS[sort]
  return stacks
    .filter(
      (stack) =>
        (!type || stack.type === type) &&
        (!rarity || stack.rarity === rarity) &&
        (!merchantId || stack.merchantId === merchantId) &&
        (only !== 'listed' || stack.state === 'listed') &&
        (only !== 'expiring' || expiresSoon(stack, now)) &&
        matchesSearch(`${itemName(stack)} ${stack.merchantName ?? ''}`, search),
    )
    .sort(
      (a, b) =>
        ITEM_TYPES.indexOf(a.type) - ITEM_TYPES.indexOf(b.type) ||
        Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)) ||
        Number(a.templateId > b.templateId) - Number(a.templateId < b.templateId),
    )
}
