import type { ItemSummary } from '@stamp/core/contract/shapes'
import type { Effect, ItemType } from '@stamp/core/rules/items'
import type { Category } from '@stamp/core/rules/merchants'
import type { PlatformKey } from '@stamp/core/rules/platform-items'
import type { ComponentType, ReactElement } from 'react'
import type { DrawingProps } from '../Canvas'
import { Box } from './Box'
import { Gem } from './Gem'
import { Cobblestone, Key, Lantern, Weathervane } from './Keepsakes'
import { Machine } from './Machine'
import { Medal } from './Medal'
import { ExtraPin, Freeze, Potion, TwinSeals } from './PowerUps'
import { Seal } from './Seal'
import { Bell, Clover, Compass, HouseNumber, Mask, Moon, SnowGlobe, Sparkler } from './Souvenirs'
import { Ticket } from './Ticket'

export const DRAWN_FIELDS = ['type', 'rarity', 'imageUrl', 'effect', 'platformKey'] as const

/** An `ItemSummary` fits, and so does a form's unsaved draft. */
export type Drawable = Pick<ItemSummary, 'type' | 'rarity'> &
  Partial<Pick<ItemSummary, (typeof DRAWN_FIELDS)[number]>>

interface Details extends DrawingProps {
  category?: Category
  platformKey?: string
}

const BY_TYPE: Record<ItemType, ComponentType<Details>> = {
  stamp: Seal,
  badge: Medal,
  coupon: Ticket,
  collectible: Gem,
  'mystery-box': Box,
  gacha: Machine,
  consumable: Potion,
}

const BY_EFFECT: Record<Effect, ComponentType<Details>> = {
  'streak-freeze': Freeze,
  'double-xp': Potion,
  'extra-check-in': ExtraPin,
  'double-stamps': TwinSeals,
}

const BY_KEY: Partial<Record<string, ComponentType<Details>>> = {
  'keepsake-cobblestone': Cobblestone,
  'keepsake-lantern': Lantern,
  'keepsake-weathervane': Weathervane,
  'keepsake-key': Key,
  'souvenir-fresh-start': Sparkler,
  'souvenir-carnival': Mask,
  'souvenir-green-trail': Clover,
  'souvenir-market-days': Bell,
  'souvenir-grand-tour': Compass,
  'souvenir-home-again': HouseNumber,
  'souvenir-lantern-nights': Moon,
  'souvenir-shop-small': SnowGlobe,
} satisfies Partial<Record<PlatformKey, ComponentType<Details>>>

export function ItemDrawing({ item, paint, category }: Details & { item: Drawable }): ReactElement {
  const key = item.platformKey ?? ''
  const byKind = item.type === 'consumable' && item.effect ? BY_EFFECT[item.effect] : BY_TYPE[item.type]
  const Drawing = BY_KEY[key] ?? byKind
  return <Drawing paint={paint} category={category} platformKey={key} />
}
