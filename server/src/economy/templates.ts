import type { ItemSummary } from '@stamp/core/contract/shapes'
import type { ActivityItem } from '@stamp/core/rules/activity'
import { hasExpired, type Rarity } from '@stamp/core/rules/items'
import type { Command } from '../command/command'
import type { Reader } from '../db/database'
import { sql, type Sql } from '../db/sql'
import { refuse } from '../refusal'

export interface Template extends Omit<ItemSummary, 'templateId'> {
  id: string
  description: string
  terms: string
  /** Units in players' hands or spent. Counted only when there is a supply. */
  issued: number
  /** Units of the supply set aside for quests and airdrops. */
  reserved: number
  freeSerials: number[]
  expiresAt: string | null
  validDays: number | null
  stampCost: number | null
  gachaPool: { templateId: string; weight: number }[] | null
  guarantee: { rarity: Rarity; withinPlays: number } | null
  transferable: boolean
  onOffer: boolean
  staffCanGrant: boolean
  createdAt: string
  retiredAt: string | null
}

/** The columns of an `ItemSummary`, from `templates t LEFT JOIN merchants m`. */
export const ITEM_SUMMARY_COLUMNS = sql`t.id AS template_id, t.type, t.name, t.rarity, t.image_url, t.effect,
  t.supply, t.merchant_id, m.name AS merchant_name, t.platform_key`

/** True once a unit of `templates t` has been issued. The order keeps it on the index items_by_template. */
export const WAS_ISSUED = sql`(SELECT true FROM items WHERE template_id = t.id ORDER BY template_id LIMIT 1) IS NOT NULL`

/** True while `templates t` is neither retired nor past its date. */
export function isCurrent(now: Date): Sql {
  return sql`(t.retired_at IS NULL AND (t.expires_at IS NULL OR t.expires_at > ${now}))`
}

/** Selects whole `Template` rows. Follow it with a WHERE clause over `t` and `m`. */
export function selectTemplates(now: Date): Sql {
  return sql`SELECT t.*, m.name AS merchant_name,
      CASE WHEN t.supply IS NULL THEN 0 ELSE (SELECT coalesce(sum(r.units), 0) FROM reservations r
        WHERE r.template_id = t.id AND r.units > 0 AND r.expires_at > ${now}) END AS reserved
    FROM templates t LEFT JOIN merchants m ON m.id = t.merchant_id`
}

export async function readTemplates(db: Reader, ids: string[], now: Date): Promise<Map<string, Template>> {
  const rows = await db.rows<Template>(sql`${selectTemplates(now)} WHERE t.id = ANY(${ids}::uuid[])`)
  return new Map(rows.map((template) => [template.id, template]))
}

/** Reads templates to issue from, locking those that have a supply. */
export async function lockTemplates(tx: Command, ids: string[]): Promise<Map<string, Template>> {
  // Two statements, because only one that starts after the lock sees the reservations made before it.
  const [, templates] = await Promise.all([
    tx.rows(sql`SELECT FROM templates WHERE id = ANY(${ids}::uuid[]) AND supply IS NOT NULL
      ORDER BY id FOR NO KEY UPDATE`),
    readTemplates(tx, ids, tx.now),
  ])
  return templates
}

export async function lockTemplate(tx: Command, id: string): Promise<Template> {
  return (await lockTemplates(tx, [id])).get(id) ?? refuse('not-found')
}

/** Null when the template is unlimited. A clock that steps back revives ended holds, hence the floor. */
export function unitsLeft({ supply, issued, reserved }: Template): number | null {
  return supply === null ? null : Math.max(0, supply - issued - reserved)
}

export function requireStock(template: Template, count: number): void {
  const left = unitsLeft(template)
  if (left !== null && left < count) refuse('sold-out', { left })
}

/** For what a merchant starts. What a player has already earned is issued even from a retired template. */
export function requireAvailable(template: Template, count: number, now: Date): void {
  if (template.retiredAt) refuse('item-retired')
  if (hasExpired(template, now)) refuse('expired')
  requireStock(template, count)
}

export function summaryOf(template: Template): ItemSummary {
  const { imageUrl, effect, supply, merchantName } = template
  return { ...activityItemOf(template), imageUrl, effect, supply, merchantName }
}

export function activityItemOf({ id, merchantId, type, rarity, name, platformKey }: Template): ActivityItem {
  return { templateId: id, merchantId, type, rarity, name, platformKey }
}
