import type { Pin } from '@stamp/core/contract/check-in'
import { id } from '@stamp/core/contract/fields'
import { EARTH_RADIUS_M, NEARBY_RADIUS_M, type Point } from '@stamp/core/rules/distance'
import { z } from 'zod'
import { readCursor, toPage } from '../../db/paging'
import { NO_SQL, sql, type Sql } from '../../db/sql'
import { merchantVisibleTo } from '../../db/visibility'
import type { Handler } from '../../http/feature'
import { refuse } from '../../refusal'

/** In a dense city a page fills within this distance, and the rest of the 5 km is never read. */
const FIRST_LOOK_M = 750
const RADIANS = Math.PI / 180

const PIN_COLUMNS = sql`b.id, b.merchant_id, b.name, b.address, b.city, b.lat, b.lng, b.time_zone,
  m.name AS merchant_name, m.category, m.logo_url`
const CITY_KEY = sql`search_form(b.city) COLLATE "C"`

const nearbyCursor = z.tuple([z.number().min(0).max(NEARBY_RADIUS_M), id])
const cityCursor = z.tuple([z.string().regex(/^[^\0]*$/), id])

type NearPin = Pin & { distanceM: number }

export function openBranch(branchId: string | Sql, viewerId: string | Sql): Sql {
  return sql`branches b JOIN merchants m ON m.id = b.merchant_id
    WHERE b.id = ${branchId} AND b.closed_at IS NULL AND ${merchantVisibleTo(viewerId)}`
}

/** The box round a circle, and the same box a turn away for the part beyond the antimeridian. */
export function inBoxes({ lat, lng }: Point, radiusM: number): Sql {
  const angle = (radiusM + 1) / EARTH_RADIUS_M
  const high = angle / RADIANS
  const reachesPole = Math.abs(lat) + high >= 90
  const wide = reachesPole ? 180 : Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS
  const box = (middle: number): Sql =>
    sql`point(lng, lat) <@ box(point(${middle - wide}, ${lat - high}), point(${middle + wide}, ${lat + high}))`
  return sql`(${box(lng)} OR ${box(lng > 0 ? lng - 360 : lng + 360)})`
}

export function distanceFrom({ lat, lng }: Point): Sql {
  return sql`${2 * EARTH_RADIUS_M} * asin(least(1, sqrt(sin(radians(lat - ${lat}) / 2) ^ 2
    + ${Math.cos(lat * RADIANS)} * cos(radians(lat)) * sin(radians(lng - ${lng}) / 2) ^ 2)))`
}

export const nearbyPins: Handler<'GET /branches/nearby'> = async ({ db, caller, input }) => {
  const after = readCursor(input.cursor, nearbyCursor)
  // Sorting first lets the join and the block checks stop as soon as the page is full.
  const within = (radiusM: number): Promise<NearPin[]> =>
    db.rows(sql`
      SELECT ${PIN_COLUMNS}, b.distance_m
      FROM (
        SELECT id, merchant_id, name, address, city, lat, lng, time_zone, ${distanceFrom(input)} AS distance_m
        FROM branches WHERE closed_at IS NULL AND ${inBoxes(input, radiusM)} ORDER BY distance_m, id
      ) b JOIN merchants m ON m.id = b.merchant_id
      WHERE b.distance_m <= ${radiusM} AND ${merchantVisibleTo(caller.userId)}
        ${after ? sql`AND (b.distance_m, b.id) > (${after[0]}, ${after[1]})` : NO_SQL}
      ORDER BY b.distance_m, b.id LIMIT ${input.limit + 1}`)

  const closest = await within(Math.min(NEARBY_RADIUS_M, (after?.[0] ?? 0) + FIRST_LOOK_M))
  const rows = closest.length > input.limit ? closest : await within(NEARBY_RADIUS_M)
  const page = toPage(rows, input.limit, (pin) => [pin.distanceM, pin.id])
  return { ...page, items: page.items.map((pin) => ({ ...pin, distanceM: Math.round(pin.distanceM) })) }
}

export const pinsByCity: Handler<'GET /branches'> = async ({ db, caller, input }) => {
  const after = readCursor(input.cursor, cityCursor)
  const typed = sql`search_form(${input.city ?? ''})`
  const rows = await db.rows<Pin & { cityKey: string }>(sql`
    SELECT ${PIN_COLUMNS}, ${CITY_KEY} AS city_key FROM branches b JOIN merchants m ON m.id = b.merchant_id
    WHERE b.closed_at IS NULL AND ${merchantVisibleTo(caller.userId)}
      AND ${CITY_KEY} BETWEEN ${typed} AND ${typed} || chr(1114111)
      ${after ? sql`AND (${CITY_KEY}, b.id) > (${after[0]}, ${after[1]})` : NO_SQL}
    ORDER BY ${CITY_KEY}, b.id LIMIT ${input.limit + 1}`)
  return toPage(rows, input.limit, (pin) => [pin.cityKey, pin.id])
}

export const onePin: Handler<'GET /branches/:id/pin'> = async ({ db, caller, input }) =>
  (await db.row<Pin>(sql`SELECT ${PIN_COLUMNS} FROM ${openBranch(input.id, caller.userId)}`)) ??
  refuse('branch-not-found')
