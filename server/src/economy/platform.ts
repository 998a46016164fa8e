import { PLATFORM_ITEMS, type PlatformItem, type PlatformKey } from '@stamp/core/rules/platform-items'
import { v5 } from 'uuid'
import type { Database } from '../db/database'
import { insertRow, json, sql } from '../db/sql'
import type { Template } from './templates'

/** Stored items hold ids made from this, so it never changes. */
const ID_NAMESPACE = '5f0c7a52-3d0e-4b6f-9a41-6c1d2e8b7f30'
const CREATED_AT = '2027-01-01T00:00:00.000Z'

const idOf = (key: string): string => v5(key, ID_NAMESPACE)

function toTemplate(key: string, item: PlatformItem): Template {
  const pool = item.pool && Object.entries(item.pool)
  return {
    id: idOf(key),
    platformKey: key,
    merchantId: null,
    merchantName: null,
    type: item.type,
    name: item.name,
    description: item.description,
    terms: '',
    imageUrl: null,
    rarity: item.rarity,
    supply: null,
    issued: 0,
    reserved: 0,
    freeSerials: [],
    expiresAt: null,
    validDays: null,
    effect: item.effect ?? null,
    stampCost: null,
    gachaPool: pool?.map(([prize, weight]) => ({ templateId: idOf(prize), weight })) ?? null,
    guarantee: null,
    transferable: item.transferable ?? true,
    onOffer: false,
    staffCanGrant: false,
    createdAt: CREATED_AT,
    retiredAt: null,
  }
}

const TEMPLATES = Object.fromEntries(
  Object.entries<PlatformItem>(PLATFORM_ITEMS).map(([key, item]) => [key, toTemplate(key, item)]),
) as Record<PlatformKey, Template>

/** Comes from memory, so paying a streak's bonus needs no read. */
export function platformTemplate(key: PlatformKey): Template {
  return TEMPLATES[key]
}

export function storePlatformTemplates(db: Database): Promise<void> {
  return db.transaction((tx) => {
    for (const template of Object.values(TEMPLATES)) {
      const { id, platformKey, type, name, description, rarity, effect, transferable, createdAt } = template
      const gachaPool = template.gachaPool && json(template.gachaPool)
      const row = {
        id,
        platformKey,
        type,
        name,
        description,
        rarity,
        effect,
        gachaPool,
        transferable,
        createdAt,
      }
      tx.write(sql`${insertRow('templates', row)} ON CONFLICT DO NOTHING`)
    }
    return Promise.resolve()
  })
}
